import {clampNumber} from '../../../js/core/geometry/scalars';

/** Returns 0 at `start`, 1 at `end` and a cubic ease between them. `start` may exceed `end`. */
export function smoothStep(start, end, value) {
  const fraction = clampNumber((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

export function interpolateNumber(start, end, fraction) {
  return start + (end - start) * fraction;
}

/** Returns a Gaussian peak of height 1 that falls to 1/e at `distance` = `halfWidth`. */
export function getPeak(distance, halfWidth) {
  const ratio = distance / halfWidth;
  return Math.abs(ratio) > 3 ? 0 : Math.exp(-ratio * ratio);
}

/** Returns the beam's path length, from 0 to 1, at `depth` inside an edge that is rounded with `radius`. */
export function getChordLength(depth, radius) {
  if (depth <= 0) {
    return 0;
  }
  if (depth >= radius) {
    return 1;
  }
  const remainder = 1 - depth / radius;
  return Math.sqrt(1 - remainder * remainder);
}

/** Returns the projection of a curved shell: 1 at its inner surface, then a decay over about `tailLength`. */
export function getShellProfile(depth, thickness, tailLength) {
  if (depth < thickness) {
    return getChordLength(depth, thickness);
  }
  const slowDecay = Math.exp((thickness - depth) / (1.4 * tailLength));
  const squaredDecay = slowDecay * slowDecay;
  return 0.6 * squaredDecay * squaredDecay + 0.4 * slowDecay;
}
