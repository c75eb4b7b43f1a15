import {clampNumber} from '../geometry/scalars';
import {interpolatePoints, measureDistance} from '../geometry/vectors';
import {buildStructureShape, isRelatedStructure} from './buildAtlasShapes';
import {createSketchView, getCropAround} from './sketchView';

const MIN_SPAN_MM = 36;
const MAX_SPAN_MM = 50;
const MAX_SPINE_SPAN_MM = 76;
const NEARBY_DISTANCE_MM = 32;
// The largest distance of the landmark from the centre of the sketch, as a share of the span.
const MAX_OFFSET = 0.3;

/** Returns a square crop that shows the nearby part of `structures` while the landmark `code` stays well inside it. */
function getGuideCrop(atlas, code, structures) {
  const point = atlas.anchors[code];
  const isSpine = point.group === 'spine';
  const isNearby = (node) => measureDistance(node, point) < NEARBY_DISTANCE_MM;
  // A vertebra is found by counting from the dens.
  const shownPoints = [isSpine ? atlas.points.C2ap : point, ...structures.flatMap(({nodes}) => nodes.filter(isNearby))];
  const bounds = getCropAround(shownPoints, {marginMm: 7, minSizeMm: MIN_SPAN_MM});
  const span = Math.min(Math.max(bounds.width, bounds.height), isSpine ? MAX_SPINE_SPAN_MM : MAX_SPAN_MM);
  const getStart = (value, center) =>
    clampNumber(center, value - MAX_OFFSET * span, value + MAX_OFFSET * span) - span / 2;
  const x = getStart(point.x, bounds.x + bounds.width / 2);
  return {x, y: getStart(point.y, bounds.y + bounds.height / 2), width: span, height: span};
}

/** A tooth other than an incisor is found by counting, so its sketch shows the rest of its arch. */
function listContextStructures(atlas, code, highlighted) {
  const {group} = atlas.anchors[code];
  const isCounted = highlighted.some(({isTooth, segment}) => isTooth && !segment?.endsWith('Incisor'));
  const isShown = (structure) =>
    !structure.isOptional || isRelatedStructure(atlas, structure, code) || (isCounted && structure.group === group);
  return atlas.structures.filter((structure) => isShown(structure) && !highlighted.includes(structure));
}

function buildConstructionShapes(atlas, code, view, palette) {
  if (!atlas.constructionLines[code]) {
    return [];
  }
  const [from, to] = atlas.constructionLines[code].map((endCode) => view.toView(atlas.points[endCode]));
  const end = interpolatePoints(from, to, 1.15);
  const style = {stroke: palette.primary, strokeWidth: 1.2, strokeDasharray: '3 3'};
  return [{type: 'line', x1: from.x, y1: from.y, x2: end.x, y2: end.y, ...style}];
}

/** Returns the shapes of the guide sketch of the landmark `code`, on a ground of `palette.surfaceVariant`. */
export function buildGuideShapes(atlas, code, {width, height, isMirrored, palette}) {
  const highlighted = atlas.structures.filter(({landmarkCodes}) => landmarkCodes.includes(code));
  const context = listContextStructures(atlas, code, highlighted);
  const view = createSketchView(getGuideCrop(atlas, code, highlighted), {width, height, isMirrored});
  const {x: cx, y: cy} = view.toView(atlas.points[code]);
  const weight = clampNumber(Math.min(width, height) / 120, 0.8, 1.3);

  const contextStyle = {stroke: palette.textSecondary, strokeOpacity: 0.6, strokeWidth: 1.1 * weight};
  const bones = context.filter(({isTooth}) => !isTooth);
  const teeth = context.filter(({isTooth}) => isTooth);
  return [
    buildStructureShape(bones, view, contextStyle),
    ...teeth.map((tooth) => buildStructureShape([tooth], view, {...contextStyle, fill: palette.surfaceVariant})),
    ...highlighted.map((structure) =>
      buildStructureShape([structure], view, {
        stroke: palette.textPrimary,
        strokeWidth: 1.8 * weight,
        fill: structure.isClosed ? palette.innerBand : 'none',
      }),
    ),
    ...buildConstructionShapes(atlas, code, view, palette),
    {type: 'circle', cx, cy, r: 10 * weight, fill: palette.highlight, fillOpacity: palette.isDark ? 0.28 : 0.5},
    {
      type: 'circle',
      cx,
      cy,
      r: 4.2 * weight,
      fill: palette.highlight,
      stroke: palette.isDark ? 'none' : palette.textPrimary,
      strokeWidth: 1.2,
    },
  ];
}
