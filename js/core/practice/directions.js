const MIN_NAMED_OFFSET_MM = 0.25;
const MIN_BIAS_ATTEMPT_COUNT = 5;
const MIN_BIAS_OFFSET_MM = 1;
const MIN_BIAS_FRACTION = 0.8;

const DIRECTIONS = {
  high: ({upMm}) => upMm,
  low: ({upMm}) => -upMm,
  forward: ({forwardMm}) => forwardMm,
  back: ({forwardMm}) => -forwardMm,
};

/** Returns the parts of `offset` that are worth naming, larger first, each `{direction, distanceMm}`. */
export function listOffsetParts(offset) {
  return Object.entries(DIRECTIONS)
    .map(([direction, measure]) => ({direction, distanceMm: measure(offset)}))
    .filter(({distanceMm}) => distanceMm >= MIN_NAMED_OFFSET_MM)
    .sort((first, second) => second.distanceMm - first.distanceMm);
}

/** Returns the directions, at most a vertical and a horizontal one, in which `offsets` consistently err. */
export function findBias(offsets) {
  if (offsets.length < MIN_BIAS_ATTEMPT_COUNT) {
    return [];
  }
  return Object.keys(DIRECTIONS).filter((direction) => {
    const count = offsets.filter((offset) => DIRECTIONS[direction](offset) >= MIN_BIAS_OFFSET_MM).length;
    return count / offsets.length >= MIN_BIAS_FRACTION;
  });
}
