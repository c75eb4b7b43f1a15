import {toScreenPoint} from '../viewer/viewTransform';
import {enlargeArc} from './enlargeArc';
import {getFocusRectangle} from './focusRectangle';
import {listLabelRequests} from './labelRequests';
import {buildSignatureOverlay} from './signatures/signatureFigures';
import {buildLabelShapes, placeTracingLabels} from './tracingLabels';
import {buildLineShapes, buildOutlineShapes, buildRingShapes, buildSelectionShapes} from './tracingStrokes';
import {getTracingStyles} from './tracingStyles';

export const ALL_LAYERS = {radiograph: true, outline: true, lines: true, points: true, labels: true};

const RADIOGRAPH_OPACITY_UNDER_OUTLINE = 0.42;
const RADIOGRAPH_OPACITY = 0.85;
const SELECTED_ARC_SHARE = 0.11;
const THUMBNAIL_MAX_SIDE = 160;
const THUMBNAIL_STROKE_WEIGHT = 0.6;
const LARGE_VIEW_MIN_SIDE = 420;
const LARGE_VIEW_TEXT_SCALE = 1.12;

/** Returns the opacity of the radiograph under a tracing. A white tracing has none. */
export function getRadiographOpacity(layers, palette) {
  const {radiograph, outline} = {...ALL_LAYERS, ...layers};
  if (!radiograph || !palette.isDark) {
    return 0;
  }
  return outline ? RADIOGRAPH_OPACITY_UNDER_OUTLINE : RADIOGRAPH_OPACITY;
}

/** Labels cover the teeth and the profile only when they have no other room. */
const isKeptClear = ({isTooth, group}) => isTooth || group === 'softTissue';

function transformDrawing(drawing, view) {
  const toView = (point) => ({...point, ...toScreenPoint(point, view)});
  return {
    ...drawing,
    lines: drawing.lines.map((line) => ({...line, start: toView(line.start), end: toView(line.end)})),
    arcs: drawing.arcs.map((arc) => ({...arc, center: toView(arc.center), radius: arc.radius * view.scale})),
    points: drawing.points.map(toView),
    feet: drawing.feet.map(toView),
    labelAnchor: toView(drawing.labelAnchor),
  };
}

/**
 * Draws the tracing `model` in a `viewport` of `{width, height}` under `view`, `{scale, x, y}`. A light `palette` gives
 * the white tracing. `layers` switches off any of ALL_LAYERS; `selectedDrawing` brings one measurement forward; labels
 * avoid the rectangles in `obstacles`. Returns `shapes`, and the `labels` and `drawings` that findMeasurementAt needs.
 */
export function buildTracingFigure(model, {view, viewport, palette, layers, selectedDrawing = null, obstacles = []}) {
  const shown = {...ALL_LAYERS, ...layers};
  const shorterSide = Math.min(viewport.width, viewport.height);
  const styles = getTracingStyles(palette, shorterSide <= THUMBNAIL_MAX_SIDE ? THUMBNAIL_STROKE_WEIGHT : 1);
  const toView = (point) => toScreenPoint(point, view);
  const selection =
    selectedDrawing && enlargeArc(transformDrawing(selectedDrawing, view), SELECTED_ARC_SHARE * shorterSide);
  const drawings = shown.lines ? model.drawings.map((drawing) => transformDrawing(drawing, view)) : [];
  const rings = shown.points && !selection ? model.landmarks.map((point) => ({...point, ...toView(point)})) : [];
  const signatures = shown.lines && !selection ? model.signatures : [];
  const faceWidth = (getFocusRectangle(model)?.width ?? 0) * view.scale;
  const outline = shown.outline ? model.outline : [];
  const outlinePoints = outline.filter(isKeptClear).flatMap(({nodes}) => nodes.map(toView));
  const labels = placeTracingLabels(shown.labels ? listLabelRequests({selection, drawings, rings, faceWidth}) : [], {
    viewport,
    rings: selection?.points ?? rings,
    drawings: selection ? [selection] : drawings,
    outlinePoints,
    obstacles,
    textScale: shorterSide >= LARGE_VIEW_MIN_SIDE ? LARGE_VIEW_TEXT_SCALE : 1,
  });
  const shapes = [
    ...buildOutlineShapes(outline, toView, styles),
    ...signatures.flatMap((signature) => buildSignatureOverlay(signature, {toView, scale: view.scale, palette})),
    ...buildLineShapes(drawings, styles, {isBehindSelection: selection !== null}),
    ...buildRingShapes(rings, styles),
    ...(selection ? buildSelectionShapes(selection, styles) : []),
    ...buildLabelShapes(labels, palette),
  ];
  const isSelectionApart = selection && !drawings.some(({measurementId}) => measurementId === selection.measurementId);
  return {shapes, labels, drawings: isSelectionApart ? [...drawings, selection] : drawings};
}
