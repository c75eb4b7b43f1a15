import {POSTERIOR, findExtreme, findTangentPoint, selectNear} from './contourQueries';

const UPPER_POSTERIOR = {x: -0.6, y: -1};
const LOWER_POSTERIOR = {x: -0.6, y: 1};
const SEARCH_RADIUS = 4;

/** Returns the cervical landmarks. The corners of the bodies are nodes of their contours, and so are exact already. */
export function deriveSpineLandmarks({spineLandmarks, getContour}) {
  const selectAround = (layerName, code) => selectNear(getContour(layerName), spineLandmarks[code], SEARCH_RADIUS);
  return {
    ...spineLandmarks,
    C1s: findExtreme(selectAround('c1PosteriorArch', 'C1s'), UPPER_POSTERIOR),
    C1i: findExtreme(selectAround('c1PosteriorArch', 'C1i'), LOWER_POSTERIOR),
    C2sp: findExtreme(selectAround('c2SpinousProcess', 'C2sp'), UPPER_POSTERIOR),
    C2tg: findTangentPoint(selectAround('c2Body', 'C2tg'), spineLandmarks.C2lp, POSTERIOR),
  };
}
