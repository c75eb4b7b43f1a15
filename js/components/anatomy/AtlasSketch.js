import {memo} from 'react';
import {ATLAS} from '../../catalog/anatomy';
import {buildAtlasShapes} from '../../core/anatomy/buildAtlasShapes';
import {ATLAS_CROPS, createSketchView} from '../../core/anatomy/sketchView';
import {usePalette} from '../../theme/ToneProvider';
import {ShapeCanvas} from '../ShapeCanvas';

/**
 * Draws `crop` of the atlas on a transparent ground. `landmarkCodes` adds the finer structures that carry those
 * landmarks. `buildShapes({toView, scale})` returns shapes to draw on top, where `toView` maps an atlas point to the
 * drawing.
 */
export const AtlasSketch = memo(function AtlasSketch({
  width,
  height = width,
  crop = ATLAS_CROPS.face,
  landmarkCodes,
  color,
  strokeWidth = 0.8,
  buildShapes,
  label,
  style,
}) {
  const palette = usePalette();
  const view = createSketchView(crop, {width, height});
  const outlineColor = color ?? `${palette.textSecondary}99`;
  const outlineShapes = buildAtlasShapes(ATLAS, view, {color: outlineColor, strokeWidth, landmarkCodes});
  const shapes = [...outlineShapes, ...(buildShapes?.(view) ?? [])];
  return <ShapeCanvas shapes={shapes} width={width} height={height} label={label} style={style} />;
});
