import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../hooks/useLayout';
import {colors} from '../theme/colors';
import {radii, shadows, spacing} from '../theme/spacing';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** The bottom padding that keeps scrolled content clear of an AddButton. */
export const ADD_BUTTON_CLEARANCE = 88;

/** The one orange floating action of a light screen. */
export function AddButton({label, ...props}) {
  const {margin} = useLayout();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom + spacing.small, margin);
  return (
    <Touchable aria-label={label} style={[styles.button, {right: insets.right + margin, bottom}]} {...props}>
      <Icon name="plus" size={24} />
      <AppText variant="heading" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: 56,
    paddingLeft: 18,
    paddingRight: spacing.huge,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    ...shadows.addButton,
  },
});
