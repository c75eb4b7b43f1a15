import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {analyzeCase} from '../../catalog/analysis';
import {getMeasurement} from '../../catalog/measurements';
import {AppText} from '../../components/AppText';
import {FlagLabel, FlagMark} from '../../components/results/FlagLabel';
import {hasMark} from '../../core/diagram/marks';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme/spacing';

export const LARGE_VALUES_HEIGHT = 54;
const TEXT_PROPS = {numberOfLines: 1, maxFontSizeMultiplier: 1.2};

/** Returns the rows that have a value. While points are being placed, those of the latest point come first. */
function listRows(analysis, {landmarks, selectedCode, code}) {
  const rows = analysis.groups.flatMap((group) => group.rows).filter((row) => row.value !== null);
  const getRecency = (row) => {
    const {landmarkCodes} = getMeasurement(row.measurementId);
    return selectedCode
      ? Number(landmarkCodes.includes(selectedCode))
      : Math.max(0, ...landmarkCodes.map((rowCode) => Date.parse(landmarks[rowCode]?.placedAt) || 0));
  };
  return code === null && !selectedCode ? rows : rows.sort((first, second) => getRecency(second) - getRecency(first));
}

function describeRow({shortName, valueText, flag}, t) {
  return [shortName, valueText, hasMark(flag) && t(`results.flags.${flag}`)].filter(Boolean).join(', ');
}

/** Up to `count` of the measurements that the placed points already give. */
export function LiveValues({session, count, isLarge}) {
  const {t} = useTranslation();
  const {decimalSeparator} = useFormat();
  const {system, tracedCase} = session;
  // Not a selector: a store subscription would run the analysis before the placed point is drawn.
  const analysis = useMemo(
    () => analyzeCase(system, tracedCase, {decimalSeparator}),
    [system, tracedCase, decimalSeparator],
  );
  const rows = listRows(analysis, session).slice(0, count);
  const renderRow = ({measurementId, shortName, valueText, flag}) => (
    <View
      key={measurementId}
      accessible
      role="group"
      aria-label={describeRow({shortName, valueText, flag}, t)}
      style={{width: `${100 / count}%`, paddingRight: spacing.tiny}}>
      <AppText variant="caption" color="textSecondary" {...TEXT_PROPS}>
        {shortName}
      </AppText>
      <View style={styles.value}>
        <AppText variant={isLarge ? 'heading' : 'label'} isTabular {...TEXT_PROPS}>
          {valueText}
        </AppText>
        {!isLarge && <FlagMark kind={flag} />}
      </View>
      {isLarge && <FlagLabel flag={flag} {...TEXT_PROPS} />}
    </View>
  );
  return (
    <View testID="liveValues" style={[styles.values, isLarge && styles.largeValues]}>
      {rows.map(renderRow)}
      {rows.length === 0 && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.empty}>
          {t('tracing.values.empty')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  values: {flexDirection: 'row'},
  largeValues: {minHeight: LARGE_VALUES_HEIGHT},
  value: {flexDirection: 'row', alignItems: 'center', gap: 5},
  empty: {flex: 1, alignSelf: 'center'},
});
