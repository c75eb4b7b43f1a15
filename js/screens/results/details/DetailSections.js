import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FlagLabel} from '../../../components/results/FlagLabel';
import {radii, spacing} from '../../../theme/spacing';
import {usePalette} from '../../../theme/ToneProvider';

export function DetailSection({title, children}) {
  return (
    <View style={styles.section}>
      <AppText variant="overline" color="textSecondary" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** What a high and a low value mean. The one that applies to this patient is tinted. */
export function MeaningSection({row}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const directions = [
    {flag: 'above', label: t('results.details.high'), text: row.high},
    {flag: 'below', label: t('results.details.low'), text: row.low},
  ];
  const renderDirection = ({flag, label, text}) => {
    const backgroundColor = flag === row.flag ? palette.primaryContainer : palette.surfaceVariant;
    return (
      <View key={flag} style={[styles.direction, {backgroundColor}]}>
        <FlagLabel flag={flag} label={label} />
        <AppText variant="small">{text}</AppText>
      </View>
    );
  };
  const hasOwnMeaning = row.meaning !== null && row.meaning !== row.high && row.meaning !== row.low;
  return (
    <DetailSection title={t('results.details.meaning')}>
      {hasOwnMeaning && <AppText>{row.meaning}</AppText>}
      <View style={styles.directions}>{directions.filter(({text}) => text).map(renderDirection)}</View>
    </DetailSection>
  );
}

/** Where the norm comes from and what limits it, or nothing for a row with neither a norm nor a note. */
export function SourceSection({row: {norm, note}}) {
  const {t} = useTranslation();
  const texts = [
    norm && [norm.label, norm.text, norm.sourceText].filter(Boolean).join(' · '),
    norm?.isIndicative && t('results.details.indicative'),
    norm?.note,
    note,
  ].filter(Boolean);
  if (texts.length === 0) {
    return null;
  }
  return (
    <DetailSection title={t('results.details.source')}>
      {[...new Set(texts)].map((text) => (
        <AppText key={text} variant="small" color="textSecondary">
          {text}
        </AppText>
      ))}
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.tiny, marginTop: spacing.tiny},
  directions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, marginTop: 2},
  direction: {flexGrow: 1, flexBasis: 150, gap: 2, padding: spacing.medium, borderRadius: radii.chip},
});
