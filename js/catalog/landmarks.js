import definitions from '../../json/landmarks.json';

/** The placed landmarks in prompt order. `segment` is the VTO segment that carries the landmark, or null. */
export const LANDMARKS = definitions.landmarks;
export const LANDMARK_GROUPS = definitions.groups;
export const CONSTRUCTED_POINTS = definitions.constructedPoints;

const promptIndexByCode = new Map(LANDMARKS.map((landmark, index) => [landmark.code, index]));

/** Returns the placed landmark with `code`, or undefined. */
export function getLandmark(code) {
  return LANDMARKS[promptIndexByCode.get(code)];
}

/** Returns the constructed point with `code`, or undefined. */
export function getConstructedPoint(code) {
  return CONSTRUCTED_POINTS.find((point) => point.code === code);
}

/** Returns the distinct landmark codes of the iterable `codes` in prompt order. */
export function sortLandmarkCodes(codes) {
  return [...new Set(codes)].sort((first, second) => promptIndexByCode.get(first) - promptIndexByCode.get(second));
}
