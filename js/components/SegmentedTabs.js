import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** A pill of exclusive `options` (`{value, label}`). `role` is "tab" for views and "radio" for a form value. */
export function SegmentedTabs({options, value, onChange, role = 'tab', label, style}) {
  const palette = usePalette();
  const trackColor = palette.isDark ? palette.surface : palette.surfaceVariant;
  const stateProp = role === 'tab' ? 'aria-selected' : 'aria-checked';
  const renderOption = (option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role={role}
        {...{[stateProp]: isSelected}}
        onPress={() => onChange(option.value)}
        style={styles.option}>
        <View style={[styles.thumb, isSelected && {backgroundColor: palette.primary}]}>
          <AppText
            variant="label"
            weight={isSelected ? 600 : 500}
            color={isSelected ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
            style={styles.label}>
            {option.label}
          </AppText>
        </View>
      </Touchable>
    );
  };
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, {backgroundColor: trackColor}, style]}>
      {options.map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radii.pill},
  option: {flexGrow: 1, flexShrink: 1, padding: 3, borderRadius: radii.pill},
  thumb: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.small, borderRadius: radii.pill},
  label: {textAlign: 'center'},
});
