import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {FlagLabel} from '../../../components/results/FlagLabel';
import {PreliminaryLabel} from '../../../components/results/PreliminaryLabel';
import {SectionPanel} from '../../../components/SectionPanel';
import {Touchable} from '../../../components/Touchable';
import {MIN_TARGET_SIZE, radii, spacing} from '../../../theme/spacing';
import {usePalette} from '../../../theme/ToneProvider';
import {RemedyButton} from '../RemedyButton';
import {EvidenceRows, EvidenceSummary} from './EvidenceList';

function EvidenceToggle({conclusion, isExpanded, onToggle}) {
  const {t} = useTranslation();
  const showKey = conclusion.tally ? 'showVotes' : 'showDetails';
  const label = t(`results.conclusions.${isExpanded ? 'hideDetails' : showKey}`);
  return (
    <Touchable
      aria-label={t('results.conclusions.detailsOf', {action: label, topic: conclusion.topic})}
      aria-expanded={isExpanded}
      pressedColor="primary"
      onPress={onToggle}
      style={styles.toggle}>
      <AppText variant="caption" weight={600} color="primary">
        {label}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
    </Touchable>
  );
}

/** One verbal criterion: its finding and the values and votes behind it, or what it lacks. */
export const ConclusionCard = memo(function ConclusionCard({conclusion, rowsById, getRemedy, onOpenMeasurement}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const {id, topic, isAvailable, title, text, evidence, tally = []} = conclusion;
  const remedy = getRemedy(conclusion.unavailable);
  const hasEvidence = evidence.length > 0;
  return (
    <SectionPanel testID={`conclusion-${id}`} isMuted={!isAvailable} style={styles.panel}>
      <View style={styles.wrappingLine}>
        <AppText variant="overline" color="textSecondary" role="heading" style={styles.topic}>
          {topic}
        </AppText>
        <View style={[styles.wrappingLine, styles.tally]}>
          {tally.map(({vote, label, count}) => (
            <FlagLabel key={vote} flag={vote} label={t('results.conclusions.tally', {count, label})} />
          ))}
        </View>
      </View>
      <AppText variant="heading" color={isAvailable ? 'textPrimary' : 'textSecondary'}>
        {title}
      </AppText>
      {Boolean(text) && (
        <AppText variant="small" color={isAvailable ? 'textPrimary' : 'textSecondary'}>
          {text}
        </AppText>
      )}
      {hasEvidence && (
        <View style={[styles.evidence, {borderColor: palette.divider}]}>
          {isExpanded ? (
            <EvidenceRows evidence={evidence} rowsById={rowsById} onOpen={onOpenMeasurement} />
          ) : (
            <EvidenceSummary evidence={evidence} />
          )}
        </View>
      )}
      <View style={[styles.wrappingLine, styles.footer]}>
        <PreliminaryLabel color={isAvailable ? 'warning' : 'textSecondary'} style={styles.preliminary} />
        {remedy && <RemedyButton remedy={remedy} subject={topic} />}
        {hasEvidence && (
          <EvidenceToggle conclusion={conclusion} isExpanded={isExpanded} onToggle={() => setIsExpanded(!isExpanded)} />
        )}
      </View>
    </SectionPanel>
  );
});

const styles = StyleSheet.create({
  panel: {gap: spacing.tiny, paddingTop: 14, paddingBottom: 0, paddingHorizontal: 14},
  wrappingLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 2},
  topic: {flexGrow: 1, flexShrink: 1},
  tally: {flexShrink: 1},
  evidence: {marginTop: 6, paddingTop: 10, borderTopWidth: 1},
  footer: {
    justifyContent: 'space-between',
    columnGap: spacing.tiny,
    alignContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginTop: -spacing.tiny,
  },
  preliminary: {flexGrow: 1, flexBasis: 140, paddingVertical: spacing.small},
  toggle: {flexDirection: 'row', alignItems: 'center', gap: 2, borderRadius: radii.label},
});
