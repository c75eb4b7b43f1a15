import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ATLAS} from '../../../catalog/anatomy';
import {AtlasSketch} from '../../../components/anatomy/AtlasSketch';
import {AppText} from '../../../components/AppText';
import {SectionPanel} from '../../../components/SectionPanel';
import {ATLAS_CROPS} from '../../../core/anatomy/sketchView';
import {buildMapLabelShapes, buildStatusShapes} from '../../../core/practice/progressShapes';
import {useLayout} from '../../../hooks/useLayout';
import {useMeasuredSize} from '../../../hooks/useMeasuredSize';
import {lightPalette} from '../../../theme/colors';
import {spacing} from '../../../theme/spacing';
import {StatusMark} from './StatusMark';

const HEIGHTS = {phone: 236, phoneLandscape: 220, tablet: 400};
const MARK_SIZE = 12;
const CROWDED_MARK_SIZE = 8;
const CROWDED_COUNT = 40;

function Count({count, isOnTarget, label}) {
  return (
    <View accessible>
      <AppText variant="display" isTabular maxFontSizeMultiplier={1.4}>
        {count}
      </AppText>
      <View style={styles.legend}>
        <StatusMark isOnTarget={isOnTarget} />
        <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

/** The practised landmarks on the atlas, with the ones to practise next named. */
export function AccuracyMap({progress: {landmarks, nextLandmarks}}) {
  const {t} = useTranslation();
  const {isTablet, isLandscape, hasLargeText} = useLayout();
  const [size, measureProps] = useMeasuredSize();
  const codes = landmarks.map(({code}) => code);
  const onTargetCount = landmarks.filter(({isOnTarget}) => isOnTarget).length;
  const weakCount = landmarks.length - onTargetCount;
  const hasNeck = codes.some((code) => ATLAS.anchors[code].group === 'spine');
  const isCrowded = !isTablet && landmarks.length > CROWDED_COUNT;
  const isStacked = (isCrowded && !isLandscape) || hasLargeText;
  const phoneClass = isLandscape ? 'phoneLandscape' : 'phone';
  const buildMarks = ({toView}) => {
    const marks = landmarks.map(({code, isOnTarget}) => ({code, isOnTarget, center: toView(ATLAS.points[code])}));
    const namedCodes = nextLandmarks.map(({code}) => code);
    return [
      ...buildStatusShapes(marks, isCrowded ? CROWDED_MARK_SIZE : MARK_SIZE, lightPalette),
      ...buildMapLabelShapes(marks, namedCodes, {viewport: size, palette: lightPalette}),
    ];
  };
  return (
    <SectionPanel style={[styles.panel, !isStacked && styles.row]}>
      <View style={[styles.counts, isStacked && styles.row]}>
        <Count count={onTargetCount} isOnTarget label={t('practice.grades.onTarget')} />
        <Count count={weakCount} isOnTarget={false} label={t('practice.progress.needWork')} />
      </View>
      <View {...measureProps} style={[styles.map, {height: HEIGHTS[isTablet ? 'tablet' : phoneClass]}]}>
        {size && (
          <AtlasSketch
            {...size}
            crop={hasNeck ? ATLAS_CROPS.faceAndNeck : ATLAS_CROPS.face}
            landmarkCodes={codes}
            buildShapes={buildMarks}
            label={t('practice.progress.map', {onTargetCount, weakCount})}
            style={styles.sketch}
          />
        )}
      </View>
    </SectionPanel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.small, padding: spacing.small},
  row: {flexDirection: 'row'},
  counts: {justifyContent: 'center', gap: spacing.large, paddingLeft: spacing.small},
  legend: {flexDirection: 'row', alignItems: 'center', gap: spacing.tiny},
  map: {flexGrow: 1},
  sketch: {position: 'absolute'},
});
