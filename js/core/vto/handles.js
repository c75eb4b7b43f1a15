import {applySimilarity} from '../anatomy/similarity';
import {
  addScaledVector,
  findCentroid,
  interpolatePoints,
  measureDistance,
  normalizeVector,
  subtractVectors,
} from '../geometry/vectors';
import {getBoundingRectangle} from '../viewer/viewTransform';
import {findNodes, moveSegmentOutline} from './moveOutline';
import {SEGMENT_IDS, isLowerTooth} from './moves';
import {getLowerFaceRectangle, measureFaceHeight} from './vtoFigure';

// Distances are fractions of the face's height, since the image may be uncalibrated.
const BELOW_MANDIBLE = 0.11;
const BEHIND_INCISOR = 0.115;
const BEHIND_MOLAR = 0.15;
const BEYOND_ROOT = 0.21;
const DISC_CLEARANCE = 0.1;
const CLOSE_UP_MARGIN = 0.1;
const LEGEND_MARGIN = 0.05;
const INCISOR_CODES = {upperIncisor: ['U1T', 'U1A'], lowerIncisor: ['L1T', 'L1A']};
const CLOSE_UP_CODES = ['U1T', 'U1A', 'L1T', 'L1A', 'U6D', 'L6D', 'Ls', 'Li'];

function findMandibleDiscs(outline, axis) {
  const [gonion, menton, molar] = findNodes(outline, ['Go', 'Me', 'L6D']);
  const borderPoint = interpolatePoints(gonion, menton, 0.6);
  return {
    translation: interpolatePoints(gonion, molar, 0.5),
    rotation: addScaledVector(borderPoint, axis.up, -BELOW_MANDIBLE * measureFaceHeight(outline)),
  };
}

/** A tooth's discs stand behind it and beyond its root, so that they hide neither the crown nor the lips. */
function findToothDiscs(outline, axis, segment) {
  const faceHeight = measureFaceHeight(outline);
  const center = findCentroid(outline.find((structure) => structure.segment === segment).nodes);
  const [tip, apex] = findNodes(outline, INCISOR_CODES[segment] ?? []);
  const longAxis = tip && normalizeVector(subtractVectors(apex, tip));
  const rootDistance = BEYOND_ROOT * faceHeight;
  return {
    translation: addScaledVector(center, axis.forward, -(tip ? BEHIND_INCISOR : BEHIND_MOLAR) * faceHeight),
    rotation: longAxis
      ? addScaledVector(center, longAxis, rootDistance)
      : addScaledVector(center, axis.up, isLowerTooth(segment) ? -rootDistance : rootDistance),
  };
}

function findDiscs(outline, axis, segment) {
  return segment === 'mandible' ? findMandibleDiscs(outline, axis) : findToothDiscs(outline, axis, segment);
}

/**
 * Returns the image points that can be dragged, each `{id, segment, x, y, isRotation, isDisc}`: the visible discs of
 * `selectedSegment`, and points along every segment's outline, which drag that segment. An `id` includes the position,
 * so it ends with the placement that it was made for.
 */
export function listHandles({outline, setup, placements}, selectedSegment) {
  if (!setup.axis) {
    return [];
  }
  const {canTranslate, canRotate} = setup.segments[selectedSegment];
  const {translation, rotation} = findDiscs(outline, setup.axis, selectedSegment);
  const createDisc = (point, isRotation) => {
    const position = applySimilarity(placements[selectedSegment].transform, point);
    return {...position, segment: selectedSegment, isRotation, isDisc: true};
  };
  const discs = [canTranslate && createDisc(translation, false), canRotate && createDisc(rotation, true)].filter(
    Boolean,
  );
  const clearance = DISC_CLEARANCE * measureFaceHeight(outline);
  const outlineHandles = SEGMENT_IDS.flatMap((segment) =>
    moveSegmentOutline(outline, placements, segment)
      .flatMap(({nodes}) => nodes)
      .filter((node) => discs.every((disc) => measureDistance(disc, node) > clearance))
      .map(({x, y}) => ({x, y, segment, isRotation: false, isDisc: false})),
  );
  return [...discs, ...outlineHandles].map((handle) => ({...handle, id: Object.values(handle).join('/')}));
}

/** Returns the image rectangle in which `segment` is edited: the lower face, or for a tooth the dentition and lips. */
export function getSegmentRectangle({outline, setup}, segment) {
  const discs = setup.axis ? Object.values(findDiscs(outline, setup.axis, segment)) : [];
  const faceHeight = measureFaceHeight(outline);
  const rectangle =
    segment === 'mandible'
      ? getLowerFaceRectangle(outline, discs)
      : getBoundingRectangle([...findNodes(outline, CLOSE_UP_CODES), ...discs], CLOSE_UP_MARGIN * faceHeight);
  return {...rectangle, height: rectangle.height + LEGEND_MARGIN * faceHeight};
}
