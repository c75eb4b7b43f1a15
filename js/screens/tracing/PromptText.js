import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {getLandmark} from '../../catalog/landmarks';
import {AppText} from '../../components/AppText';
import {LandmarkHeading} from '../../components/viewer/LandmarkHeading';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {selectSystem} from '../../state/tracingSelectors';
import {spacing} from '../../theme/spacing';

const TEXT_PROPS = {maxFontSizeMultiplier: 1.4};

/** The prompt's position and status above the landmark's name and code. */
export function PromptTitle({session, maxLargeTitleLength}) {
  const {t} = useTranslation();
  const {code, codes, requiredCodes, statuses, landmarks} = session;
  const sourceSystem = useSelector((state) => landmarks[code] && selectSystem(state, landmarks[code].systemId));
  const status = statuses[code] === 'missing' && !requiredCodes.includes(code) ? 'optional' : statuses[code];
  useAnnouncement(getLandmark(code).name);
  return (
    <View aria-live="polite" style={styles.texts}>
      <View style={styles.statusRow}>
        <AppText variant="caption" color="textSecondary" {...TEXT_PROPS}>
          {t('tracing.position', {number: codes.indexOf(code) + 1, total: codes.length})}
        </AppText>
        {status !== 'missing' && (
          <AppText
            variant="caption"
            weight={600}
            color={status === 'suspect' ? 'flagAbove' : 'primary'}
            style={styles.shrinking}
            {...TEXT_PROPS}>
            {t(`tracing.promptStatus.${status}`, {system: sourceSystem?.name})}
          </AppText>
        )}
      </View>
      <LandmarkHeading code={code} maxLargeTitleLength={maxLargeTitleLength} />
    </View>
  );
}

export function PromptDescription({code, isLarge}) {
  return (
    <AppText variant={isLarge ? 'body' : 'small'} style={styles.description}>
      {getLandmark(code).description}
    </AppText>
  );
}

const styles = StyleSheet.create({
  texts: {flexShrink: 1, gap: 2},
  statusRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small},
  shrinking: {flexShrink: 1},
  description: {marginTop: spacing.tiny, marginRight: spacing.tiny},
});
