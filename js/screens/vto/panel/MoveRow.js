import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/PillButton';
import {describeUnavailable} from '../../../components/results/rowTexts';
import {FIELD_UNITS, describeDirection} from '../../../components/vto/vtoTexts';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {Stepper} from './Stepper';

const STEP_SIZES = {dxMm: 0.5, dyMm: 0.5, rotDeg: 1};
const CONTROL_WIDTH = 178;

/** Returns null when `field` of `segment` can be edited, or else `{caption, label, icon, onPress}`: what it lacks. */
function findRequirement({setup, segment, field, remedies}, t) {
  const {canRotate, canTranslate, missingCodes, missingTranslationCodes} = setup.segments[segment];
  const isRotation = field === 'rotDeg';
  if (isRotation ? canRotate : canTranslate) {
    return null;
  }
  const codes = isRotation ? missingCodes : missingTranslationCodes;
  if (codes.length === 0) {
    const caption = t('vto.needs.calibration');
    return {caption, label: t('vto.needs.calibrate'), icon: 'ruler', onPress: remedies.openCalibration};
  }
  return {
    caption: describeUnavailable({reason: 'missing', landmarkCodes: codes}, t),
    label: t('vto.needs.placePoints', {count: codes.length}),
    icon: 'crosshairs',
    onPress: remedies.placeLandmarks && (() => remedies.placeLandmarks(codes)),
  };
}

function describeReference({setup, segment, field}, t) {
  return t({dxMm: `vto.axes.${setup.axis.id}`, dyMm: 'vto.acrossAxis', rotDeg: `vto.pivots.${segment}`}[field]);
}

/** One `field` of a segment's move: its stepper, or the offer to supply what that field needs. */
export const MoveRow = memo(function MoveRow(props) {
  const {segment, field, value, onChange, onType} = props;
  const {t} = useTranslation();
  const {formatQuantity} = useFormat();
  const {hasLargeText} = useLayout();
  const requirement = findRequirement(props, t);
  const name = t(requirement && field === 'dxMm' ? 'vto.fields.translation' : `vto.fields.${field}`);
  return (
    <View style={hasLargeText ? styles.stack : styles.row}>
      <View style={!hasLargeText && styles.texts}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" color={requirement ? 'warning' : 'textSecondary'}>
          {requirement?.caption ?? describeReference(props, t)}
        </AppText>
      </View>
      <View style={!hasLargeText && styles.control}>
        {requirement?.onPress ? (
          <PillButton
            variant="outlined"
            isCompact
            icon={requirement.icon}
            label={requirement.label}
            onPress={requirement.onPress}
          />
        ) : (
          <Stepper
            testID={`vtoValue-${field}`}
            name={name}
            valueText={formatQuantity(value, FIELD_UNITS[field])}
            direction={value === 0 ? null : describeDirection(segment, field, value, t)}
            disabled={requirement !== null}
            onStep={(sign) => onChange(field, value + sign * STEP_SIZES[field])}
            onType={() => onType(field)}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  stack: {gap: spacing.tiny},
  texts: {flex: 1},
  control: {width: CONTROL_WIDTH},
});
