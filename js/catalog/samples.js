import caseFile from '../../json/samples.json';

const toPoint = ([x, y]) => ({x, y});

/**
 * The simulated patients in display order. `referencePoints` and `calibPoints` are in image pixels. `unscoredCodes` are
 * the landmarks that are hidden or ambiguous on the image: they have a reference point, but practice must not grade them.
 */
export const SAMPLES = caseFile.cases.map(({landmarks, calibPoints, ...sample}) => ({
  ...sample,
  calibPoints: calibPoints.map(toPoint),
  referencePoints: Object.fromEntries(Object.entries(landmarks).map(([code, position]) => [code, toPoint(position)])),
}));

const SAMPLES_BY_ID = new Map(SAMPLES.map((sample) => [sample.id, sample]));

/** Returns the sample with `id`, or undefined when `id` is not a sample's. */
export function getSample(id) {
  return SAMPLES_BY_ID.get(id);
}
