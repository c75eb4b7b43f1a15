import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getLandmark} from '../../../catalog/landmarks';
import {findChangedConclusion, getTypicalMistake, measureEffect} from '../../../catalog/practice';
import {AppText} from '../../../components/AppText';
import {describeFeedback} from '../../../components/practice/attemptTexts';
import {GradeBadge} from '../../../components/practice/GradeBadge';
import {getFractionDigits} from '../../../core/norms/rounding';
import {subtractRounded} from '../../../core/practice/compareAnalyses';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/spacing';
import {SketchRow} from './SketchRow';

function Figure({label, text, color, style}) {
  return (
    <View accessible style={[styles.figure, style]}>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <AppText variant="label" color={color} isTabular maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

/** The effect of the point on a measurement or, where there is none to show, the landmark's definition. */
function Effect({sample, attempt}) {
  const {t} = useTranslation();
  const {formatQuantity, decimalSeparator} = useFormat();
  const {hasLargeText} = useLayout();
  const effect = useMemo(() => measureEffect(sample, attempt), [sample, attempt]);
  // Two full analyses would delay the feedback, so they follow its first frame.
  const deferredAttempt = useDeferredValue(attempt, null);
  const conclusion = useMemo(
    () => deferredAttempt && findChangedConclusion(sample, deferredAttempt, {decimalSeparator}),
    [sample, deferredAttempt, decimalSeparator],
  );
  if (!effect) {
    return (
      <View style={styles.effect}>
        <AppText variant="overline" color="textSecondary">
          {t('practice.round.definition')}
        </AppText>
        <AppText variant="small">{getLandmark(attempt.code).description}</AppText>
      </View>
    );
  }
  const {measurement, value, referenceValue} = effect;
  const {unit, shortName} = measurement;
  const formatValue = (number, hasPlusSign) =>
    formatQuantity(number, unit, {hasPlusSign, fractionDigits: getFractionDigits(unit)});
  return (
    <View testID="practiceEffect" style={styles.effect}>
      <View style={styles.figures}>
        <Figure
          label={t('practice.round.effect', {name: shortName})}
          text={formatValue(subtractRounded(value, referenceValue, unit), true)}
          color="highlight"
          style={hasLargeText ? styles.wideFigure : styles.mainFigure}
        />
        <Figure label={t('practice.figure.reference')} text={formatValue(referenceValue)} />
        <Figure label={t('practice.figure.learner')} text={formatValue(value)} />
      </View>
      {conclusion && (
        <AppText variant="caption" color="highlight">
          {t('practice.round.changedConclusion', {title: conclusion.title, referenceTitle: conclusion.referenceTitle})}
        </AppText>
      )}
    </View>
  );
}

/** Explains a scored attempt: how far off and in which direction, the typical mistake, and the effect on a value. */
export function Feedback({sample, attempt}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormat();
  const {isTablet} = useLayout();
  const {title, detail} = describeFeedback(attempt, {t, formatQuantity});
  useAnnouncement(`${t(`practice.grades.${attempt.grade}`)}. ${title}. ${detail}`);
  return (
    <>
      <View testID="practiceFeedback" role="status" aria-live="polite">
        <View style={styles.titleRow}>
          <AppText variant="title" weight={700} role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
            {title}
          </AppText>
          <GradeBadge grade={attempt.grade} />
        </View>
        <AppText variant="small" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <SketchRow sample={sample} code={attempt.code} size={88}>
        <AppText variant="overline" color="textSecondary">
          {t(attempt.grade === 'onTarget' ? 'practice.round.watchFor' : 'practice.typicalMistake')}
        </AppText>
        <AppText variant={isTablet ? 'body' : 'small'}>{getTypicalMistake(attempt.code)}</AppText>
      </SketchRow>
      <Effect sample={sample} attempt={attempt} />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tiny,
  },
  title: {flexShrink: 1},
  effect: {
    gap: spacing.tiny,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.darkSurfaceVariant,
  },
  figures: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.small},
  figure: {flexGrow: 1},
  mainFigure: {flexBasis: 88, flexGrow: 2},
  wideFigure: {width: '100%'},
});
