import {createLevelView} from './levelView';
import {buildLabelShapes, placeTracingLabels} from './tracingLabels';
import {buildArcShapes, buildOutlineShapes, buildPlaneShapes, buildRingShapes} from './tracingStrokes';
import {getTracingStyles} from './tracingStyles';

const SIDE_BY_SIDE_MIN_WIDTH = 560;
const FACE_WIDTH_SHARE = 0.56;
const MAX_FACE_HEIGHT = 360;
const GAP = 14;
const OUTLINE_OPACITY = 0.45;

/** Returns the positions of the landmarks `codes` on the fitted outline, whether placed or estimated. */
export function findOutlinePoints(anatomy, codes) {
  return anatomy.getOutline().flatMap(({nodes}) => nodes.filter((node) => codes.includes(node.code)));
}

function buildFaceShapes(
  {anatomy, measurements = [], markers = [], tags = [], guides = [], buildConstruction},
  view,
  palette,
) {
  const {toView, scale} = view;
  const styles = getTracingStyles(palette);
  const outlineStyle = {...styles.outline, strokeWidth: 1, strokeOpacity: OUTLINE_OPACITY};
  const lineStyle = {...styles.line, stroke: palette.primary};
  const outline = anatomy.getOutline().filter(({isMinor}) => !isMinor);
  const drawings = measurements.map(({measurementId, label}) => ({
    ...view.toViewDrawing(anatomy.getGeometry(measurementId)),
    measurementId,
    label,
  }));
  const rings = markers.map(({point}) => toView(point));
  const requests = [
    ...drawings
      .filter(({label}) => label)
      .map(({label, labelAnchor, measurementId}) => ({
        kind: 'value',
        text: label,
        anchor: labelAnchor,
        leaderTarget: labelAnchor,
        measurementId,
      })),
    ...[...tags, ...markers].map(({text, point}) => ({kind: 'point', text, anchor: toView(point)})),
  ];
  const guideLines = guides.flatMap((points) =>
    points.slice(1).map((point, index) => ({start: toView(points[index]), end: toView(point)})),
  );
  const avoidedDrawings = [...drawings, {lines: guideLines, arcs: []}];
  const viewport = {width: view.width, height: view.height};
  return [
    ...buildOutlineShapes(outline, toView, {
      ...styles,
      outline: outlineStyle,
      estimated: {...outlineStyle, strokeOpacity: OUTLINE_OPACITY / 2},
    }),
    ...buildConstruction({toView, scale, palette}),
    ...buildPlaneShapes(drawings, lineStyle),
    ...buildArcShapes(drawings, {...styles, line: lineStyle}),
    ...buildRingShapes(rings, styles),
    ...buildLabelShapes(placeTracingLabels(requests, {viewport, rings, drawings: avoidedDrawings}), palette),
  ];
}

/**
 * Draws a construction on the patient's outline, with details beside it or, in a narrow figure, under it. Returns
 * `{shapes, height}`. The geometry of `face` is in image pixels:
 * - `anatomy`, `levelLine` and `framePoints`: the tracing, the line to draw horizontal and the points to keep in view
 * - `measurements`: `{measurementId, label?}` to draw; `markers` (ringed) and `tags`: `{text, point}` to label
 * - `buildConstruction({toView, scale, palette})`: the shapes under the measurements
 * - `guides`: the polylines of that construction, which labels keep clear of
 * `buildDetails({left, top, width, palette})` returns `{shapes, height}`.
 */
export function buildFaceFigure(face, buildDetails, {width, palette}) {
  const isSideBySide = width >= SIDE_BY_SIDE_MIN_WIDTH;
  const view = createLevelView({
    levelLine: face.levelLine,
    isFacingLeft: face.anatomy.isFacingLeft(),
    framePoints: face.framePoints,
    width: isSideBySide ? Math.round(width * FACE_WIDTH_SHARE) : width,
    maxHeight: MAX_FACE_HEIGHT,
  });
  const left = isSideBySide ? view.width + GAP : 0;
  const buildDetailsAt = (top) => buildDetails({left, top, width: width - left, palette});
  const top = isSideBySide ? Math.max(0, (view.height - buildDetailsAt(0).height) / 2) : view.height + GAP / 2;
  const details = buildDetailsAt(top);
  const height = Math.max(view.height, top + details.height);
  // Shapes cannot be clipped, so the page colour covers what the face draws outside its view.
  const covers = [
    {x: view.width, y: 0, width: width - view.width, height},
    {x: 0, y: view.height, width, height: height - view.height},
  ].map((rectangle) => ({type: 'rect', ...rectangle, fill: palette.background}));
  return {shapes: [...buildFaceShapes(face, view, palette), ...covers, ...details.shapes], height};
}
