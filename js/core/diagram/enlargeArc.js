import {findPointOnCircle} from '../geometry/angles';
import {computeCrossProduct, computeDotProduct, subtractVectors} from '../geometry/vectors';

const ORIGIN = {x: 0, y: 0};
const ON_ARM_TOLERANCE = 0.5;
const ARM_SHARE = 0.85;

/** Returns how far from `center` the drawn `lines` run in the direction `heading`. */
function measureArmLength(lines, center, heading) {
  const direction = findPointOnCircle(ORIGIN, 1, heading);
  const isOnArm = (offset) => Math.abs(computeCrossProduct(offset, direction)) < ON_ARM_TOLERANCE;
  const lengths = lines
    .map((line) => [line.start, line.end].map((point) => subtractVectors(point, center)))
    .filter((offsets) => offsets.every(isOnArm))
    .flatMap((offsets) => offsets.map((offset) => computeDotProduct(offset, direction)));
  return Math.max(0, ...lengths);
}

/**
 * Returns `drawing`, in view units, with the radius of its one angle grown towards `targetRadius` as far as both arms
 * reach, and its label anchor moved out with it. Any other drawing is returned as it is.
 */
export function enlargeArc(drawing, targetRadius) {
  const {lines, arcs} = drawing;
  if (arcs.length !== 1 || arcs[0].kind !== 'angle') {
    return drawing;
  }
  const [{center, radius, startAngle, sweepAngle}] = arcs;
  const armLengths = [startAngle, startAngle + sweepAngle].map((heading) => measureArmLength(lines, center, heading));
  const largerRadius = Math.max(radius, Math.min(targetRadius, ARM_SHARE * Math.min(...armLengths)));
  return {
    ...drawing,
    arcs: [{...arcs[0], radius: largerRadius}],
    labelAnchor: findPointOnCircle(center, largerRadius, startAngle + sweepAngle / 2),
  };
}
