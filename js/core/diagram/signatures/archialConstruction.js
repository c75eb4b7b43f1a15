import {fitConvergence, getRayDirection} from '../../geometry/convergence';
import {createLine, getDirection, intersectLines, measureProjection} from '../../geometry/lines';
import {clampNumber} from '../../geometry/scalars';
import {
  addScaledVector,
  measureDistance,
  measureLength,
  normalizeVector,
  rotateQuarterTurn,
  rotateVector,
  subtractVectors,
} from '../../geometry/vectors';
import {listPlanes} from '../../systems/sassouniPlus';

const ARC_STEP_COUNT = 16;
const ARC_OVERSHOOT_MM = 7;
const PLANE_OVERSHOOT_MM = 9;
const MAX_REACH_MM = 200;
const ADULT_ARC_OFFSET_MM = 10;
const HEIGHT_ARC_HALF_ANGLE = 13;

const listFractions = () => Array.from({length: ARC_STEP_COUNT + 1}, (unused, index) => index / ARC_STEP_COUNT);

/** Returns points along the arc centred on O from `start` to the level of `end`. It is straight for parallel planes. */
export function sampleArc(start, end, convergence, overshoot = 0) {
  const ray = getRayDirection(start, convergence);
  const forward = normalizeVector(ray);
  const tangent = rotateQuarterTurn(forward);
  const curvature = convergence.curvature / measureLength(ray);
  const length = measureProjection(subtractVectors(end, start), tangent);
  const margin = Math.sign(length) * overshoot;
  return listFractions().map((fraction) => {
    const offset = fraction * (length + 2 * margin) - margin;
    const sine = clampNumber(curvature * offset, -1, 1);
    const sagitta = (offset * sine) / (1 + Math.sqrt(1 - sine * sine));
    return addScaledVector(addScaledVector(start, tangent, offset), forward, -sagitta);
  });
}

/** Returns points along the short arc centred on `ANS` that crosses the line to `Me` at `radius`. */
function sampleHeightArc({ANS, Me}, radius) {
  const down = normalizeVector(subtractVectors(Me, ANS));
  return listFractions().map((fraction) =>
    addScaledVector(ANS, rotateVector(down, (2 * fraction - 1) * HEIGHT_ARC_HALF_ANGLE), radius),
  );
}

/**
 * Returns Sassouni's construction as polylines in image pixels: `planes`, `arcs` and `heightArcs`. `rearPoint`
 * is O when `isCenterReached`, and otherwise the point on the way to it at which the planes are cut off.
 */
export function constructArchialLines({anatomy, mmPerPx}) {
  const points = anatomy.getPoints();
  const {N, A, B, ANS, Pog, Sp, Go, Te, U6M, SOr} = points;
  const planes = listPlanes(points, anatomy.getLines());
  const convergence = fitConvergence(planes, planes[1]);
  const {origin, center, curvature} = convergence;
  const forward = normalizeVector(convergence.direction);
  const maxReach = MAX_REACH_MM / mmPerPx;
  const isCenterReached = curvature > 0 && center !== null && measureDistance(origin, center) <= maxReach;
  const rearPoint = isCenterReached ? center : addScaledVector(origin, forward, -maxReach);
  const rearLine = createLine(rearPoint, rotateQuarterTurn(forward));
  const profileLine = N && Pog ? {start: N, end: Pog} : {start: A, end: B};
  const cutPlane = (plane) => {
    const front = intersectLines(plane, profileLine) ?? plane.end;
    const end = addScaledVector(front, normalizeVector(getDirection(plane)), PLANE_OVERSHOOT_MM / mmPerPx);
    return [intersectLines(plane, rearLine) ?? plane.start, end];
  };
  // The anterior, basal, midfacial and posterior arcs.
  const arcs = [
    {start: N, end: Pog},
    {start: A, end: B},
    {start: Te, end: U6M},
    {start: Sp, end: Go},
  ];
  const heightOffsets = SOr ? [0, ADULT_ARC_OFFSET_MM / mmPerPx] : [];
  return {
    points,
    palatalPlane: planes[1],
    rearPoint,
    isCenterReached,
    planes: planes.map(cutPlane),
    arcs: arcs
      .filter(({start, end}) => start && end)
      .map(({start, end}) => sampleArc(start, end, convergence, ARC_OVERSHOOT_MM / mmPerPx)),
    heightArcs: heightOffsets.map((offset) => sampleHeightArc(points, measureDistance(ANS, SOr) + offset)),
  };
}
