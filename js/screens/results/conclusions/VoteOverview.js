import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PreliminaryLabel} from '../../../components/results/PreliminaryLabel';
import {useLayout} from '../../../hooks/useLayout';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/spacing';
import {ToneProvider} from '../../../theme/ToneProvider';
import {RemedyButton} from '../RemedyButton';

function Finding({conclusion: {topic, title, isAvailable}, remedy}) {
  const {hasLargeText} = useLayout();
  return (
    <View style={[styles.finding, !hasLargeText && styles.line, (hasLargeText || !remedy) && styles.padded]}>
      <AppText variant="small" color="textSecondary" style={styles.topic}>
        {topic}
      </AppText>
      {remedy ? (
        <RemedyButton remedy={remedy} subject={topic} />
      ) : (
        <AppText variant="label" color={isAvailable ? 'textPrimary' : 'textSecondary'} style={styles.title}>
          {title}
        </AppText>
      )}
    </View>
  );
}

/** One line for each of `conclusions`, above their cards: its finding, or the way to supply what it lacks. */
export function VoteOverview({conclusions, getRemedy}) {
  return (
    <ToneProvider tone="dark">
      <View testID="voteOverview" style={styles.card}>
        {conclusions.map((conclusion) => (
          <Finding key={conclusion.id} conclusion={conclusion} remedy={getRemedy(conclusion.unavailable)} />
        ))}
        <PreliminaryLabel color="textSecondary" style={styles.preliminary} />
      </View>
    </ToneProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.large,
    paddingTop: spacing.tiny,
    backgroundColor: colors.darkBackground,
    borderRadius: radii.panel,
  },
  finding: {borderBottomWidth: 1, borderColor: colors.darkSurfaceVariant},
  line: {flexDirection: 'row', alignItems: 'center', columnGap: spacing.medium},
  padded: {paddingVertical: spacing.small},
  topic: {minWidth: 100},
  title: {flexShrink: 1},
  preliminary: {paddingVertical: 10},
});
