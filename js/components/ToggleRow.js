import {StyleSheet, View} from 'react-native';
import {radii} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

const ICON_NAMES = {
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
};

function SwitchIndicator({isOn}) {
  const palette = usePalette();
  const trackStyle = isOn
    ? {alignItems: 'flex-end', backgroundColor: palette.primary, borderColor: palette.primary}
    : {backgroundColor: palette.surfaceVariant, borderColor: palette.textSecondary};
  const thumbStyle = isOn
    ? {backgroundColor: palette.onPrimary}
    : [styles.offThumb, {backgroundColor: palette.textSecondary}];
  return (
    <View style={[styles.track, trackStyle]}>
      <View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A list row that is one control as a whole. `role` is "switch", "checkbox" or "radio". */
export function ToggleRow({role = 'switch', isOn, onChange, ...rowProps}) {
  const indicator =
    role === 'switch' ? (
      <SwitchIndicator isOn={isOn} />
    ) : (
      <Icon name={ICON_NAMES[role][isOn ? 'on' : 'off']} size={24} color={isOn ? 'primary' : 'textSecondary'} />
    );
  return <ListRow role={role} aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={indicator} {...rowProps} />;
}

const styles = StyleSheet.create({
  track: {justifyContent: 'center', width: 48, height: 30, padding: 2, borderWidth: 1.5, borderRadius: radii.pill},
  thumb: {width: 23, height: 23, borderRadius: radii.pill},
  offThumb: {width: 16, height: 16, marginLeft: 3},
});
