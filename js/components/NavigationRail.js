import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/spacing';
import {ToneProvider} from '../theme/ToneProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export const RAIL_WIDTH = 104;

export function RailItem({icon, label, isSelected, ...props}) {
  const color = isSelected ? 'onSelectedContainer' : 'onPrimary';
  return (
    <Touchable aria-label={label} pressedColor={color} style={[styles.item, isSelected && styles.selected]} {...props}>
      <Icon name={icon} size={26} color={color} />
      <AppText variant="caption" weight={600} color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The tablet's right-hand menu: Back, then the RailItem children, with the `footer` items at the bottom. */
export function NavigationRail({onBack, footer, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const insetStyle = {paddingTop: insets.top + spacing.medium, paddingBottom: insets.bottom + spacing.medium};
  return (
    <ToneProvider tone="light">
      <View style={[styles.rail, {width: RAIL_WIDTH + insets.right, paddingRight: insets.right}]}>
        <ScrollView contentContainerStyle={[styles.items, insetStyle]} showsVerticalScrollIndicator={false}>
          <RailItem icon="arrow-left" label={t('common.back')} onPress={onBack ?? (() => navigation.goBack())} />
          <View style={styles.divider} />
          {children}
          <View style={styles.spacer} />
          {footer}
        </ScrollView>
      </View>
    </ToneProvider>
  );
}

const styles = StyleSheet.create({
  rail: {backgroundColor: colors.primary},
  items: {flexGrow: 1, alignItems: 'center', gap: 6},
  item: {alignItems: 'center', justifyContent: 'center', gap: 4, width: 84, minHeight: 66, borderRadius: radii.card},
  selected: {backgroundColor: colors.selectedContainer},
  label: {textAlign: 'center'},
  divider: {width: 56, height: 1, backgroundColor: colors.background, opacity: 0.3},
  spacer: {flex: 1},
});
