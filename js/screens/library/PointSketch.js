import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {getConstructionSketch} from '../../catalog/sketches';
import {AtlasSketch} from '../../components/anatomy/AtlasSketch';
import {GuideSketch} from '../../components/anatomy/GuideSketch';
import {buildGeometryShapes} from '../../core/sketch/buildGeometryShapes';
import {colors, lightPalette} from '../../theme/colors';
import {radii} from '../../theme/spacing';

/** Shows where a glossary `entry` lies: on its structure, or among the landmarks that it is constructed from. */
export const PointSketch = memo(function PointSketch({entry, ...canvasProps}) {
  if (!entry.isConstructed) {
    return <GuideSketch code={entry.code} {...canvasProps} />;
  }
  const {geometry, crop, landmarkCodes, point} = getConstructionSketch(entry.code);
  const buildShapes = (view) => {
    const {x, y} = view.toView(point);
    const marker = {type: 'circle', cx: x, cy: y, r: 4.5, fill: colors.highlight, stroke: colors.textPrimary};
    return [...buildGeometryShapes(geometry, view, lightPalette), marker];
  };
  return (
    <AtlasSketch
      {...canvasProps}
      crop={crop}
      landmarkCodes={landmarkCodes}
      buildShapes={buildShapes}
      style={styles.tile}
    />
  );
});

const styles = StyleSheet.create({
  tile: {borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.surfaceVariant},
});
