import constructions from '../../../json/measurements/constructions.json';
import {ATLAS_CASE} from '../../catalog/anatomy';
import {getConstructedPoint} from '../../catalog/landmarks';
import {getConstructedLines} from '../../catalog/measurements';
import {getAtlasPoint} from '../../catalog/sketches';
import {buildLabelShapes, placeTracingLabels} from '../../core/diagram/tracingLabels';
import {buildGeometryShapes} from '../../core/sketch/buildGeometryShapes';
import {listConstructionLines} from '../../core/sketch/listConstructionLines';
import {listPlanes} from '../../core/systems/sassouniPlus';
import {lightPalette} from '../../theme/colors';

const MIN_LABELED_WIDTH = 120;
// More codes than this crowd each other away from their landmarks.
const MAX_LABEL_COUNT = 6;

function buildCodeLabels(landmarks, {point, lines}, {toView, viewport}) {
  const requests = landmarks.map((landmark) => ({kind: 'point', text: landmark.code, anchor: toView(landmark)}));
  const labels = placeTracingLabels(requests, {
    viewport,
    rings: [point, ...landmarks].map(toView),
    drawings: [{lines: lines.map(({start, end}) => ({start: toView(start), end: toView(end)})), arcs: []}],
  });
  return buildLabelShapes(labels, {...lightPalette, background: lightPalette.surfaceVariant});
}

/** Returns the lines and landmarks that construct the point `code` on the atlas. A large `viewport` names them. */
export function buildConstructionShapes(code, view, viewport) {
  const point = getAtlasPoint(code);
  const {formula} = constructions.find((construction) => construction.code === code);
  const planes = listPlanes(ATLAS_CASE.points, getConstructedLines(ATLAS_CASE));
  const lines = listConstructionLines(formula, point, {getPoint: getAtlasPoint, planes});
  const landmarks = getConstructedPoint(code).landmarkCodes.map((landmarkCode) => ({
    code: landmarkCode,
    ...getAtlasPoint(landmarkCode),
  }));
  const isLabeled = viewport.width >= MIN_LABELED_WIDTH && landmarks.length <= MAX_LABEL_COUNT;
  return [
    ...buildGeometryShapes({lines, points: landmarks}, view, lightPalette),
    ...(isLabeled ? buildCodeLabels(landmarks, {point, lines}, {toView: view.toView, viewport}) : []),
  ];
}
