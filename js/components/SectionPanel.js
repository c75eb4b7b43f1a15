import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {AppText} from './AppText';

/** An outlined panel. `isMuted` replaces the teal outline with a grey one. */
export function SectionPanel({title, isMuted, style, children, ...viewProps}) {
  const palette = usePalette();
  return (
    <View style={[styles.panel, {borderColor: isMuted ? palette.divider : palette.outline}, style]} {...viewProps}>
      {Boolean(title) && (
        <AppText variant="label" color="primary" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.small, padding: spacing.large, borderWidth: 1.5, borderRadius: radii.panel},
});
