import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {getAtlasPoint, getConstructionSketch} from '../../catalog/sketches';
import {AtlasSketch} from '../../components/anatomy/AtlasSketch';
import {GuideSketch} from '../../components/anatomy/GuideSketch';
import {ATLAS_CROPS, getCropAround} from '../../core/anatomy/sketchView';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/spacing';
import {buildConstructionShapes} from './buildConstructionShapes';

const FACE = ATLAS_CROPS.face;
const FACE_CORNERS = [FACE, {x: FACE.x + FACE.width, y: FACE.y + FACE.height}];

function buildMarker(code, {toView}) {
  const {x, y} = toView(getAtlasPoint(code));
  return {type: 'circle', cx: x, cy: y, r: 4.5, fill: colors.highlight, stroke: colors.textPrimary, strokeWidth: 1.2};
}

/** A close-up of a glossary `entry`: on its structure, or with the lines that construct it. */
export const PointSketch = memo(function PointSketch({entry: {code, isConstructed}, ...canvasProps}) {
  if (!isConstructed) {
    return <GuideSketch code={code} {...canvasProps} />;
  }
  const {crop, landmarkCodes} = getConstructionSketch(code);
  const {width, height = width} = canvasProps;
  return (
    <AtlasSketch
      {...canvasProps}
      crop={crop}
      landmarkCodes={landmarkCodes}
      buildShapes={(view) => [...buildConstructionShapes(code, view, {width, height}), buildMarker(code, view)]}
      style={styles.tile}
    />
  );
});

/** The position of a glossary `entry` in the whole head. */
export const PointOverview = memo(function PointOverview({entry: {code}, ...canvasProps}) {
  return (
    <AtlasSketch
      {...canvasProps}
      crop={getCropAround([...FACE_CORNERS, getAtlasPoint(code)], {marginMm: 8})}
      landmarkCodes={[code]}
      strokeWidth={1}
      buildShapes={(view) => [buildMarker(code, view)]}
      style={styles.tile}
    />
  );
});

const styles = StyleSheet.create({
  tile: {borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.surfaceVariant},
});
