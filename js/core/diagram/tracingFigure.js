import {toScreenPoint} from '../viewer/viewTransform';
import {enlargeArc} from './enlargeArc';
import {getFaceRectangle} from './focusRectangle';
import {listOverviewRequests, listSelectionRequests} from './labelRequests';
import {alignWithOverlays, buildSignatureOverlay} from './signatures/signatureFigures';
import {buildLabelShapes, placeTracingLabels} from './tracingLabels';
import {
  buildArcShapes,
  buildDotShapes,
  buildOutlineShapes,
  buildPlaneShapes,
  buildSelectionShapes,
} from './tracingStrokes';
import {getTracingStyles} from './tracingStyles';

export const ALL_LAYERS = {radiograph: true, outline: true, lines: true, points: true, labels: true};

const RADIOGRAPH_OPACITY_UNDER_OUTLINE = 0.34;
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

/** Only the selected measurement's labels may cover the teeth and the profile. */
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

/** Returns the labels and the shapes that stand on the outline while the measurement `selection` is forward. */
function buildSelectionLayer(selection, {drawings, styles, placeLabels}) {
  return {
    labels: placeLabels(listSelectionRequests(selection), {rings: selection.points, drawings: [selection]}),
    shapes: [...buildPlaneShapes(drawings, styles.fadedLine), ...buildSelectionShapes(selection, styles)],
  };
}

/** Returns the same without a selection. Every plane is drawn; an arc that has no room for its value is left out. */
function buildOverviewLayer(model, {view, shown, palette, drawings, styles, placeLabels}) {
  const toView = (point) => toScreenPoint(point, view);
  const landmarks = shown.points ? model.landmarks.map((point) => ({...point, ...toView(point)})) : [];
  const faceWidth = (getFaceRectangle(model)?.width ?? 0) * view.scale;
  const labels = placeLabels(listOverviewRequests({drawings, landmarks, faceWidth}), {rings: landmarks, drawings});
  const isMarked = ({measurementId}) => !shown.labels || labels.some((label) => label.measurementId === measurementId);
  const signatures = shown.lines ? model.signatures : [];
  const shapes = [
    ...signatures.flatMap((signature) => buildSignatureOverlay(signature, {toView, scale: view.scale, palette})),
    ...buildPlaneShapes(drawings, styles.line),
    ...buildArcShapes(drawings.filter(isMarked), styles),
    ...buildDotShapes(landmarks, styles),
  ];
  return {labels, shapes};
}

/**
 * Draws the tracing `model` in a `viewport` of `{width, height}` under `view`, `{scale, x, y}`. A light `palette` gives
 * the white tracing. `layers` switches off any of ALL_LAYERS; `selectedDrawing` brings one measurement forward; labels
 * avoid the rectangles in `obstacles`; `strokeWeight` scales the lines. Returns `shapes`, and the `labels` and
 * `drawings` that findMeasurementAt needs.
 */
export function buildTracingFigure(
  model,
  {view, viewport, palette, layers, selectedDrawing = null, obstacles = [], strokeWeight = 1},
) {
  const shown = {...ALL_LAYERS, ...layers};
  const shorterSide = Math.min(viewport.width, viewport.height);
  const styles = getTracingStyles(palette, shorterSide <= THUMBNAIL_MAX_SIDE ? THUMBNAIL_STROKE_WEIGHT : strokeWeight);
  const toView = (point) => toScreenPoint(point, view);
  const selection =
    selectedDrawing && enlargeArc(transformDrawing(selectedDrawing, view), SELECTED_ARC_SHARE * shorterSide);
  const drawings = shown.lines
    ? model.drawings.map((drawing) => transformDrawing(alignWithOverlays(drawing, model.signatures), view))
    : [];
  const outline = shown.outline ? model.outline : [];
  const outlinePoints = outline.filter(isKeptClear).flatMap(({nodes}) => nodes.map(toView));
  const textScale = shorterSide >= LARGE_VIEW_MIN_SIDE ? LARGE_VIEW_TEXT_SCALE : 1;
  const placeLabels = (requests, avoided) =>
    shown.labels ? placeTracingLabels(requests, {...avoided, viewport, outlinePoints, obstacles, textScale}) : [];
  const context = {view, shown, palette, drawings, styles, placeLabels};
  const {labels, shapes} = selection ? buildSelectionLayer(selection, context) : buildOverviewLayer(model, context);
  const isSelectionApart = selection && !drawings.some(({measurementId}) => measurementId === selection.measurementId);
  return {
    shapes: [...buildOutlineShapes(outline, toView, styles), ...shapes, ...buildLabelShapes(labels, palette)],
    labels,
    drawings: isSelectionApart ? [...drawings, selection] : drawings,
  };
}
