import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getFractionDigits} from '../../core/norms/rounding';
import {compareConclusions, compareValues} from '../../core/practice/compareAnalyses';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';
import {AppText} from '../AppText';
import {VerdictRow} from '../practice/VerdictRow';
import {describeUnavailable} from '../results/rowTexts';

const MISSING_TEXT = '–';
const TEXT_PROPS = {maxFontSizeMultiplier: 1.5};

/** A name and three figures, each `{text, color}`. With large text the figures take a line of their own. */
function Cells({name, figures, ...textProps}) {
  const {hasLargeText} = useLayout();
  return (
    <View style={styles.cells}>
      <AppText
        variant="small"
        weight={500}
        style={hasLargeText ? styles.wideName : styles.name}
        {...TEXT_PROPS}
        {...textProps}>
        {name}
      </AppText>
      {figures.map(({text, color}, index) => (
        <AppText
          key={index}
          variant="small"
          color={color}
          isTabular
          {...TEXT_PROPS}
          style={[styles.figure, hasLargeText && styles.wideFigure]}
          {...textProps}>
          {text}
        </AppText>
      ))}
    </View>
  );
}

function ValueRow({row, referenceRow, difference, isFlagChanged}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const fractionDigits = getFractionDigits(row.unit);
  const differenceText =
    difference === null ? MISSING_TEXT : formatNumber(difference, {hasPlusSign: true, fractionDigits});
  const getFlagName = ({flag}) => t(`results.flags.${flag}`);
  const figures = [
    {text: row.valueText},
    {text: referenceRow.valueText, color: 'primary'},
    {text: differenceText, color: isFlagChanged ? 'warning' : 'textSecondary'},
  ];
  const values = {
    name: row.name,
    value: row.valueText,
    referenceValue: referenceRow.valueText,
    difference: differenceText,
  };
  return (
    <View testID={`comparedValue-${row.measurementId}`} style={styles.row}>
      <View accessible aria-label={t('practice.comparison.valueRow', values)}>
        <Cells name={row.shortName} figures={figures} />
      </View>
      {row.unavailable && (
        <AppText variant="caption" color="textSecondary" {...TEXT_PROPS}>
          {describeUnavailable(row.unavailable, t)}
        </AppText>
      )}
      {isFlagChanged && (
        <AppText variant="caption" color="warning" {...TEXT_PROPS}>
          {t('practice.comparison.flagChanged', {flag: getFlagName(row), referenceFlag: getFlagName(referenceRow)})}
        </AppText>
      )}
    </View>
  );
}

/** The learner's values and conclusions beside those of the reference tracing. */
export function ValueTable({analysis, referenceAnalysis}) {
  const {t} = useTranslation();
  const conclusions = compareConclusions(analysis, referenceAnalysis);
  const headings = ['practice.comparison.yours', 'practice.comparison.reference', 'practice.comparison.difference'];
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <Cells
          name={t('practice.comparison.measurement')}
          figures={headings.map((key) => ({text: t(key)}))}
          variant="caption"
          color="textSecondary"
        />
      </View>
      {compareValues(analysis, referenceAnalysis).map((comparison) => (
        <ValueRow key={comparison.row.measurementId} {...comparison} />
      ))}
      {conclusions.length > 0 && (
        <AppText variant="overline" role="heading" color="textSecondary" style={styles.heading}>
          {t('practice.comparison.conclusions')}
        </AppText>
      )}
      {conclusions.map(({id, topic, isSame, ...titles}) => (
        <VerdictRow
          key={id}
          topic={topic}
          isCorrect={isSame}
          text={t(isSame ? 'practice.comparison.same' : 'practice.comparison.different', titles)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingVertical: spacing.small, borderBottomWidth: 1, borderColor: colors.darkDivider},
  cells: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  name: {flex: 1},
  wideName: {width: '100%'},
  figure: {width: '22%', textAlign: 'right'},
  wideFigure: {width: '33%'},
  heading: {marginTop: spacing.large, marginBottom: spacing.tiny},
});
