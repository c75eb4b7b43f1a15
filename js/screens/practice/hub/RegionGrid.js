import {memo, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ATLAS} from '../../../catalog/anatomy';
import {PRACTICE_REGIONS} from '../../../catalog/practice';
import {AtlasSketch} from '../../../components/anatomy/AtlasSketch';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import {TileGrid} from '../../../components/TileGrid';
import {getCropAround} from '../../../core/anatomy/sketchView';
import {buildCircleData, mergePaths} from '../../../core/diagram/shapes';
import {countOnTarget} from '../../../core/practice/schedule';
import {useLayout} from '../../../hooks/useLayout';
import {colors} from '../../../theme/colors';
import {spacing} from '../../../theme/spacing';

const SKETCH_SIZES = {phone: {width: 136, height: 88}, tablet: {width: 164, height: 132}};
const FIRST_FRAME_TILE_COUNT = 4;
const DOT_STYLE = {fill: colors.primary, stroke: colors.background, strokeWidth: 0.75};

const RegionSketch = memo(function RegionSketch({codes, size}) {
  const points = codes.map((code) => ATLAS.points[code]);
  const buildDots = ({toView}) =>
    mergePaths(
      points.map((point) => buildCircleData(toView(point), 2.75)),
      DOT_STYLE,
    );
  return (
    <View style={styles.sketch}>
      <AtlasSketch
        {...size}
        crop={getCropAround(points, {marginMm: 7, minSizeMm: 30})}
        landmarkCodes={codes}
        buildShapes={buildDots}
      />
    </View>
  );
});

/** One tile for each anatomical region. Pressing one calls `onStart(codes)`. */
export function RegionGrid({schedule, onStart}) {
  const {t} = useTranslation();
  const {isTablet, isLandscape, hasLargeText} = useLayout();
  const columnCount = (isTablet || isLandscape ? 4 : 2) / (hasLargeText ? 2 : 1);
  const tileCount = useDeferredValue(PRACTICE_REGIONS.length, FIRST_FRAME_TILE_COUNT);
  const renderRegion = ({id, name, codes}) => {
    const onTargetCount = countOnTarget(schedule, codes);
    return (
      <Card key={id} onPress={() => onStart(codes)} style={styles.tile}>
        <RegionSketch codes={codes} size={SKETCH_SIZES[isTablet ? 'tablet' : 'phone']} />
        <View style={styles.texts}>
          <AppText variant="small" weight={600} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('practice.hub.regionProgress', {onTargetCount, total: codes.length})}
          </AppText>
          <ProgressBar fraction={onTargetCount / codes.length} style={styles.bar} />
        </View>
      </Card>
    );
  };
  return <TileGrid columnCount={columnCount}>{PRACTICE_REGIONS.slice(0, tileCount).map(renderRegion)}</TileGrid>;
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1},
  sketch: {alignItems: 'center', paddingTop: spacing.small},
  texts: {flexGrow: 1, padding: spacing.medium, paddingTop: spacing.small},
  name: {flexGrow: 1},
  bar: {marginTop: 6},
});
