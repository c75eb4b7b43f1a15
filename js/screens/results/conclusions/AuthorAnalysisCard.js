import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PreliminaryLabel} from '../../../components/results/PreliminaryLabel';
import {radii, spacing} from '../../../theme/spacing';
import {usePalette} from '../../../theme/ToneProvider';

/** A provisional system is not the author's own protocol, so its text is not headed as the author's analysis. */
export function AuthorAnalysisCard({authorAnalysis, isProvisional}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {heading, paragraphs} = authorAnalysis;
  return (
    <View testID="authorAnalysis" style={[styles.card, {backgroundColor: palette.surfaceVariant}]}>
      <AppText variant="overline" color="textSecondary" role="heading">
        {isProvisional ? heading : t('results.conclusions.authorAnalysis', {heading})}
      </AppText>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      <PreliminaryLabel />
    </View>
  );
}

const styles = StyleSheet.create({card: {gap: 10, padding: spacing.large, borderRadius: radii.panel}});
