import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PreliminaryLabel} from '../../../components/results/PreliminaryLabel';
import {radii, spacing} from '../../../theme/spacing';
import {usePalette} from '../../../theme/ToneProvider';

export function AuthorAnalysisCard({authorAnalysis}) {
  const palette = usePalette();
  return (
    <View testID="authorAnalysis" style={[styles.card, {backgroundColor: palette.surfaceVariant}]}>
      <AppText variant="overline" color="textSecondary" role="heading">
        {authorAnalysis.heading}
      </AppText>
      {authorAnalysis.paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      <PreliminaryLabel />
    </View>
  );
}

const styles = StyleSheet.create({card: {gap: 10, padding: spacing.large, borderRadius: radii.panel}});
