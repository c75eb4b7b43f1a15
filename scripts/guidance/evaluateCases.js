import {ATLAS, findSuspectLandmarks, fitOutline, predictLandmarkRegion} from '../../js/catalog/anatomy';
import {sortLandmarkCodes} from '../../js/catalog/landmarks';
import {isSelfCrossing} from '../../js/core/anatomy/isSelfCrossing';
import {measureDistance} from '../../js/core/geometry/vectors';

const MIN_SWAP_DISTANCE_MM = 25;
const MAX_MISS_PX = 0.01;

function pickPoints(points, codes) {
  return Object.fromEntries(codes.map((code) => [code, points[code]]));
}

function isInside({x, y}, region) {
  return x >= region.x && x <= region.x + region.width && y >= region.y && y <= region.y + region.height;
}

/** Returns one result for each prompt after the second: whether its landmark lies inside the suggested region. */
export function checkRegions(points, mmPerPx) {
  const codes = sortLandmarkCodes(Object.keys(points));
  return codes.slice(2).map((code, index) => {
    const region = predictLandmarkRegion(code, pickPoints(points, codes.slice(0, index + 2)), mmPerPx);
    return isInside(points[code], region);
  });
}

/** Returns whether a warning appears after any prompt while `points` are placed in prompt order. */
export function hasWarningWhileTracing(points) {
  const codes = sortLandmarkCodes(Object.keys(points));
  return codes.some((_, index) => findSuspectLandmarks(pickPoints(points, codes.slice(0, index + 1))).length > 0);
}

/** Returns one result for each pair of points at least 25 mm apart: whether swapping them names both. */
export function checkSwaps(points, mmPerPx) {
  const codes = Object.keys(points);
  return codes
    .flatMap((first, index) => codes.slice(index + 1).map((second) => [first, second]))
    .filter(([first, second]) => measureDistance(points[first], points[second]) * mmPerPx >= MIN_SWAP_DISTANCE_MM)
    .map(([first, second]) => {
      const suspectCodes = findSuspectLandmarks({...points, [first]: points[second], [second]: points[first]});
      return suspectCodes.includes(first) && suspectCodes.includes(second);
    });
}

/** Returns `points` as a user places them who runs `stepCount` prompts ahead from the prompt at `startIndex`. */
function shiftPrompts(points, stepCount, startIndex = 0) {
  const codes = sortLandmarkCodes(Object.keys(points));
  const getPoint = (index) => points[codes[index < startIndex ? index : index + stepCount]];
  return Object.fromEntries(codes.slice(0, -stepCount).map((code, index) => [code, getPoint(index)]));
}

/** Returns one result for each prompt that has three more after it: whether running ahead from there is queried. */
export function checkShifts(points, stepCount) {
  const startCount = Object.keys(points).length - stepCount - 3;
  return Array.from(
    {length: startCount},
    (_, startIndex) => findSuspectLandmarks(shiftPrompts(points, stepCount, startIndex)).length > 0,
  );
}

/** Returns the ids of the fitted structures that cross themselves, sampled more finely than the fit samples them. */
export function findSelfCrossingIds(points) {
  return fitOutline(points)
    .filter((structure) => isSelfCrossing(structure, 10))
    .map(({id}) => id);
}

/** Returns the placed landmarks that lie on an outline in the atlas but not on the fitted outline. */
export function findMissedCodes(points) {
  const outline = fitOutline(points);
  return ATLAS.structures.flatMap((structure) => {
    const nodes = outline.find(({id}) => id === structure.id)?.nodes ?? [];
    const isMissed = (code) => !nodes.some((node) => measureDistance(node, points[code]) < MAX_MISS_PX);
    return structure.landmarkCodes.filter(
      (code) => points[code] && structure.nodes.some((node) => node.code === code) && isMissed(code),
    );
  });
}

/** Returns `{name, count, total}` for each figure of the guidance, over calibrated `cases` with correct `points`. */
export function evaluateCases(cases) {
  const checks = {
    'Next landmark inside its region': ({points, mmPerPx}) => checkRegions(points, mmPerPx),
    'The same, uncalibrated': ({points}) => checkRegions(points, null),
    'Finished tracings with a warning': ({points}) => findSuspectLandmarks(points).length > 0,
    'Tracings with a warning after any prompt': ({points}) => hasWarningWhileTracing(points),
    'Swaps of 25 mm or more with both points named': ({points, mmPerPx}) => checkSwaps(points, mmPerPx),
    'One prompt out of step, queried': ({points}) => checkShifts(points, 1),
    'Two prompts out of step, queried': ({points}) => checkShifts(points, 2),
    'Outlines with a structure that crosses itself': ({points}) => findSelfCrossingIds(points).length > 0,
    'Outlines that miss one of their points': ({points}) => findMissedCodes(points).length > 0,
  };
  return Object.entries(checks).map(([name, check]) => {
    const results = cases.flatMap(check);
    return {name, count: results.filter(Boolean).length, total: results.length};
  });
}
