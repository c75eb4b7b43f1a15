import {LANDMARKS} from '../../../js/catalog/landmarks';
import {deriveMandibleLandmarks} from './deriveMandibleLandmarks';
import {deriveSkullLandmarks} from './deriveSkullLandmarks';
import {deriveSoftTissueLandmarks} from './deriveSoftTissueLandmarks';
import {deriveSpineLandmarks} from './deriveSpineLandmarks';
import {deriveToothLandmarks} from './deriveToothLandmarks';

/** Returns every landmark of the catalog, in prompt order, by applying its definition to the contours of `anatomy`. */
export function deriveLandmarks(anatomy) {
  const skullLandmarks = deriveSkullLandmarks(anatomy);
  const mandibleLandmarks = deriveMandibleLandmarks(anatomy, skullLandmarks);
  const landmarks = {
    ...skullLandmarks,
    ...mandibleLandmarks,
    ...deriveToothLandmarks(anatomy),
    ...deriveSoftTissueLandmarks(anatomy, mandibleLandmarks),
    ...deriveSpineLandmarks(anatomy),
  };
  return Object.fromEntries(LANDMARKS.map(({code}) => [code, landmarks[code]]));
}
