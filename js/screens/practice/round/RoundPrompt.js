import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {getLandmark} from '../../../catalog/landmarks';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {PillButton} from '../../../components/PillButton';
import {LandmarkHeading} from '../../../components/viewer/LandmarkHeading';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useLayout} from '../../../hooks/useLayout';
import {selectSettings} from '../../../state/settings';
import {spacing} from '../../../theme/spacing';
import {SketchRow} from './SketchRow';
import {useIsCompactPanel} from './useIsCompactPanel';

function GestureHint() {
  const {t} = useTranslation();
  const tool = useSelector(selectSettings).inputMode === 'stylus' ? 'stylus' : 'finger';
  return (
    <View style={styles.gestureHint}>
      <Icon name={tool === 'stylus' ? 'pen' : 'gesture-tap'} size={20} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.gestureText}>
        {t(`practice.round.gestures.${tool}`)}
      </AppText>
    </View>
  );
}

/** Asks for a landmark. The sketch and definition of one that the learner already knows appear only on request. */
export function RoundPrompt({step: {sample, code, isKnown}, isRetry}) {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const isCompact = useIsCompactPanel();
  const [isHintShown, setIsHintShown] = useState(!isKnown);
  useAnnouncement(getLandmark(code).name);
  return (
    <>
      <View aria-live="polite">
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {t(isRetry ? 'practice.round.retry' : 'practice.round.find')}
        </AppText>
        <LandmarkHeading code={code} />
      </View>
      {isHintShown ? (
        <SketchRow sample={sample} code={code} size={124}>
          <AppText variant={isCompact ? 'small' : 'body'}>{getLandmark(code).description}</AppText>
        </SketchRow>
      ) : (
        <View style={styles.recall}>
          <AppText variant={isCompact ? 'small' : 'body'}>{t('practice.round.fromMemory')}</AppText>
          <PillButton
            variant="tonal"
            isCompact
            icon="lightbulb-outline"
            label={t('practice.round.showHint')}
            onPress={() => setIsHintShown(true)}
          />
        </View>
      )}
      {(!isCompact || isLandscape) && <GestureHint />}
    </>
  );
}

const styles = StyleSheet.create({
  recall: {alignItems: 'flex-start', gap: spacing.small},
  gestureHint: {flexDirection: 'row', alignItems: 'center', gap: 10},
  gestureText: {flex: 1},
});
