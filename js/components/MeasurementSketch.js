import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {getMeasurementSketch} from '../catalog/sketches';
import {buildGeometryShapes} from '../core/sketch/buildGeometryShapes';
import {radii} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {AtlasSketch} from './anatomy/AtlasSketch';

/** A square tile with a measurement drawn on the atlas. It is decorative: the definition beside it says the same. */
export const MeasurementSketch = memo(function MeasurementSketch({measurementId, size}) {
  const palette = usePalette();
  const {geometry, crop, landmarkCodes} = getMeasurementSketch(measurementId);
  return (
    <AtlasSketch
      width={size}
      crop={crop}
      landmarkCodes={landmarkCodes}
      buildShapes={(view) => buildGeometryShapes(geometry, view, palette)}
      style={[styles.tile, {backgroundColor: palette.surfaceVariant}]}
    />
  );
});

const styles = StyleSheet.create({tile: {borderRadius: radii.thumbnail, overflow: 'hidden'}});
