import {findAxis} from './findAxis';
import {PIVOT_INPUT_CODES, findPivot} from './findPivot';
import {SEGMENT_IDS} from './moves';

// Placing these always gives an axis, or the segment's pivot.
const AXIS_CODES = ['S', 'N'];
const PIVOT_CODES = {
  mandible: ['CoC'],
  upperIncisor: ['U1T', 'U1A'],
  lowerIncisor: ['L1T', 'L1A'],
  upperMolar: ['U6C'],
  lowerMolar: ['L6C'],
};
// The first of these that is placed stands for the segment when its displacement is measured.
const REFERENCE_CODES = {
  mandible: ['B', 'Pog', 'Me', 'Gn'],
  upperIncisor: ['U1T', 'U1L'],
  lowerIncisor: ['L1T', 'L1L'],
  upperMolar: ['U6C', 'U6M', 'U6D'],
  lowerMolar: ['L6C', 'L6DC', 'L6M', 'L6D'],
};
const NOT_SIMULATED_GROUPS = ['airway', 'spine'];

/** Returns the pivot of segment `id` and the codes that give it: `preferredCodes` while they do, or else all placed. */
function choosePivot(id, context, preferredCodes = []) {
  const candidates = [preferredCodes, PIVOT_INPUT_CODES[id]].map((codes) => {
    const pivotCodes = codes.filter((code) => context.points[code]);
    const points = Object.fromEntries(pivotCodes.map((code) => [code, context.points[code]]));
    return {pivot: findPivot(id, {...context, points}), pivotCodes};
  });
  return candidates.find(({pivot}) => pivot) ?? {pivot: null, pivotCodes: []};
}

function describeSegment(id, context, landmarks, frame) {
  const {points, axis, mmPerPx} = context;
  const referencePoint = REFERENCE_CODES[id].map((code) => points[code]).find(Boolean) ?? null;
  const {pivot, pivotCodes} = choosePivot(id, context, frame?.pivotCodes[id]);
  // A molar's pivot also depends on the scale, which no further landmark supplies.
  const hasPivotLandmarks = findPivot(id, {...context, mmPerPx: 1}) !== null;
  const translationCodes = [...(axis ? [] : AXIS_CODES), ...(referencePoint ? [] : [REFERENCE_CODES[id][0]])];
  const rotationCodes = [...translationCodes, ...(hasPivotLandmarks ? [] : PIVOT_CODES[id])];
  const listMissing = (codes) => [...new Set(codes)].filter((code) => !points[code]);
  return {
    id,
    pivot,
    pivotCodes,
    referencePoint,
    placedCodes: landmarks.filter(({code, segment}) => segment === id && points[code]).map(({code}) => code),
    missingCodes: listMissing(rotationCodes),
    missingTranslationCodes: listMissing(translationCodes),
    canTranslate: Boolean(axis && referencePoint && mmPerPx),
    canRotate: Boolean(axis && referencePoint && pivot),
  };
}

/**
 * Returns everything about `originalCase` that does not depend on the moves: the axis and, for each segment, its pivot,
 * what it can do and which landmarks it lacks. `landmarks` are the catalog's definitions. A `frame` from getFrame keeps
 * the axis and the pivots that it names, although landmarks placed since would give others.
 */
export function createSetup(originalCase, {landmarks, constructedPoints, isFacingLeft, frame}) {
  const points = {...originalCase.points, ...constructedPoints};
  const mmPerPx = originalCase.mmPerPx ?? null;
  const axis = findAxis(points, isFacingLeft, frame?.axisId);
  const context = {points, axis, mmPerPx};
  return {
    originalCase,
    constructedPoints,
    axis,
    mmPerPx,
    segments: Object.fromEntries(SEGMENT_IDS.map((id) => [id, describeSegment(id, context, landmarks, frame)])),
    notSimulatedCodes: landmarks.filter(({group}) => NOT_SIMULATED_GROUPS.includes(group)).map(({code}) => code),
  };
}

/** Returns `{axisId, pivotCodes}`, the axis and the pivots that `moves` refer to in `setup`; null when nothing moves. */
export function getFrame(setup, moves) {
  const rotatedSegments = moves.filter(({rotDeg}) => rotDeg !== 0).map(({segment}) => segment);
  const pivotCodes = Object.fromEntries(rotatedSegments.map((id) => [id, setup.segments[id].pivotCodes]));
  return moves.length > 0 && setup.axis ? {axisId: setup.axis.id, pivotCodes} : null;
}

/** Returns whether the landmarks of the axis that `frame` names have been removed from the case of `setup`. */
export function isAxisLost(frame, setup) {
  return Boolean(frame) && frame.axisId !== setup.axis?.id;
}
