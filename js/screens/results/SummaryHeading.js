import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PreliminaryLabel} from '../../components/results/PreliminaryLabel';
import {spacing} from '../../theme/spacing';
import {FlagCounts} from './FlagCounts';

const MAX_FONT_SCALE = 1.3;

/** The tablet's one-line finding, which stays above all three tabs. */
export const SummaryHeading = memo(function SummaryHeading({summary}) {
  return (
    <View testID="resultsSummary" style={styles.heading}>
      <View style={styles.finding}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {summary.title}
        </AppText>
        {Boolean(summary.detail) && (
          <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {summary.detail}
          </AppText>
        )}
      </View>
      <View style={styles.qualifiers}>
        <FlagCounts flagCounts={summary.flagCounts} />
        <PreliminaryLabel />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.large},
  finding: {flexGrow: 1, flexShrink: 1, flexBasis: 220},
  qualifiers: {alignItems: 'flex-end', gap: 6, maxWidth: '100%'},
});
