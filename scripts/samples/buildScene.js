import {rotateVector, scaleVector} from '../../js/core/geometry/vectors';
import {buildAnatomy} from './geometry/buildAnatomy';
import {createFixtureLayers, locateRulerEnds} from './geometry/createFixtureLayers';
import {mapValues, moveLayer, toPoint} from './geometry/points';
import {deriveLandmarks} from './landmarks/deriveLandmarks';
import {readDefinitions} from './readDefinitions';

const MACHINES = readDefinitions('machines');

/** Returns the machine's field of view, placed with its margins in front of the face and below the lowest landmark. */
function frameLandmarks(landmarks, {widthPx, heightPx, mmPerPx, noseMargin, chinMargin}) {
  const right = Math.max(...Object.values(landmarks).map(({x}) => x)) + noseMargin;
  const bottom = Math.max(...Object.values(landmarks).map(({y}) => y)) + chinMargin;
  return {left: right - widthPx * mmPerPx, top: bottom - heightPx * mmPerPx, right, bottom};
}

/**
 * Returns all that the image of `patient` shows, in true millimetres from sella, upright and facing right: its
 * `layers`, `landmarks`, `rulerEnds` and `bounds`.
 */
export function buildScene(patient) {
  const machine = MACHINES[patient.machine];
  const anatomy = buildAnatomy(patient);
  const positionHead = (point) => rotateVector(scaleVector(point, patient.scale), -patient.headTilt);
  const landmarks = mapValues(deriveLandmarks(anatomy), positionHead);
  return {
    id: patient.id,
    machine,
    landmarks,
    layers: [
      ...anatomy.layers.map((layer) => moveLayer(layer, positionHead)),
      ...createFixtureLayers(machine, landmarks),
    ],
    rulerEnds: locateRulerEnds(machine, landmarks),
    bounds: frameLandmarks(landmarks, machine),
    sideOffset: toPoint(patient.sideOffset),
  };
}
