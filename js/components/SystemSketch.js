import {memo} from 'react';
import {getSystemSketch} from '../catalog/sketches';
import {buildChartGlyph} from '../core/sketch/buildChartGlyph';
import {buildGeometryShapes} from '../core/sketch/buildGeometryShapes';
import {usePalette} from '../theme/ToneProvider';
import {AtlasSketch} from './anatomy/AtlasSketch';
import {ShapeCanvas} from './ShapeCanvas';

/** The figure by which an analysis system is recognised, on a transparent ground. It is decorative. */
export const SystemSketch = memo(function SystemSketch({system, width, height = width, style}) {
  const palette = usePalette();
  const {chart, geometry, crop, landmarkCodes} = getSystemSketch(system);
  const canvasProps = {width, height, style};
  if (chart) {
    return <ShapeCanvas {...canvasProps} shapes={buildChartGlyph(chart, {width, height}, palette)} />;
  }
  return (
    <AtlasSketch
      {...canvasProps}
      crop={crop}
      landmarkCodes={landmarkCodes}
      strokeWidth={0.6}
      buildShapes={(view) => buildGeometryShapes(geometry, view, palette)}
    />
  );
});
