import {addScaledVector, addVectors, scaleVector} from '../../../js/core/geometry/vectors';
import restorations from '../data/teeth/restorations.json';
import shapes from '../data/teeth/shapes.json';
import tissues from '../data/teeth/tissues.json';
import {smoothStep} from '../raster/profiles';
import {createRandom, sampleSymmetric} from '../raster/random';
import {moveLayer, toPoint} from './points';
import {traceLayer} from './sampleContour';
import {isUpperTooth, mapToothPoint} from './toothFrame';

const SIDES = [-0.5, 0.5];
const FAR_SIDE_DIMMING = 0.3;
const ENAMEL_FACE_GAIN = 0.3;
// A root replaces alveolar bone, so only its excess attenuation counts below the crest.
const ROOT_LOSS = {upper: 0.4, lower: 0.35};

/** Returns the weights of a tooth's outline at `y` from the tip: its thickness and its enamel cap. */
function getToothWeights(y, {crownHeight, length, thickness, apexFade, enamelGain}, rootLoss) {
  const enamel = smoothStep(crownHeight + 1.5, 0.45 * crownHeight, y);
  const loss =
    rootLoss * smoothStep(crownHeight - 0.5, crownHeight + 5, y) + apexFade * smoothStep(crownHeight, length, y);
  return {weight: thickness * (1 + ENAMEL_FACE_GAIN * enamel - loss), edgeWeight: enamelGain * enamel};
}

function getSocketWeights(y, {crownHeight, socketGain}) {
  return {weight: 1, edgeWeight: socketGain * smoothStep(crownHeight + 0.8, crownHeight + 2.5, y)};
}

function createHardTissues(tooth, shape) {
  const {points} = traceLayer({type: 'solid', path: shape.path});
  const rootLoss = isUpperTooth(tooth) ? ROOT_LOSS.upper : ROOT_LOSS.lower;
  const toothPoints = points.map(({x, y}) => ({x, y, ...getToothWeights(y, shape, rootLoss)}));
  const socketPoints = points.map(({x, y}) => ({x, y, ...getSocketWeights(y, shape)}));
  const rimWidth = shape.enamelWidth / shape.enamelGain;
  return [
    {...tissues.dentine, edgeRadius: shape.edgeRadius, rimWidth, points: toothPoints},
    {...tissues.laminaDura, points: socketPoints},
    {...tissues.ligament, points: socketPoints},
  ];
}

function createTissues(tooth) {
  const shape = shapes[tooth.shape];
  const pathLayers = [
    {...tissues.pulp, path: shape.pulpPath},
    {...tissues.lingualCusps, path: shape.lingualCuspPath},
    {...tissues.follicle, path: shape.folliclePath},
  ];
  return [...createHardTissues(tooth, shape), ...pathLayers.filter(({path}) => path).map((layer) => traceLayer(layer))];
}

function scaleDensities(layer, gain) {
  const {density = 0, rimDensity = 0, wallDensity = 0} = layer;
  return {...layer, density: gain * density, rimDensity: gain * rimDensity, wallDensity: gain * wallDensity};
}

/** Returns how the right tooth differs from the left. The two straddle `tooth`, so a landmark is their midpoint. */
function createAsymmetry(tooth, {id, sideOffset}) {
  const random = createRandom(`${id} ${tooth.id}`);
  if (tooth.sideSeparation) {
    return {offset: scaleVector(toPoint(sideOffset), tooth.sideSeparation), tilt: 0, rootBend: 0};
  }
  // Coincident back teeth look drawn, and a separation above 2 mm makes their cusps ambiguous.
  const x = Math.sign(sideOffset[0]) * (0.9 + random());
  const y = 0.45 * sideOffset[1] + sampleSymmetric(random, 0.4);
  return {offset: {x, y}, tilt: sampleSymmetric(random, 6), rootBend: sampleSymmetric(random, 2)};
}

/** Returns the layers of the left and right `tooth`. Restorations are on one side only. */
export function createToothLayers(tooth, patient) {
  const {crownHeight, length} = shapes[tooth.shape];
  const asymmetry = createAsymmetry(tooth, patient);
  const tissueLayers = createTissues(tooth);
  const restorationLayers = (tooth.restorations ?? []).map((name) => traceLayer({name, ...restorations[name]}));
  return SIDES.flatMap((side) => {
    const sideTooth = {
      ...tooth,
      tip: addScaledVector(tooth.tip, asymmetry.offset, side),
      tilt: tooth.tilt + side * asymmetry.tilt,
    };
    const getBend = ({y}) => ({x: side * asymmetry.rootBend * smoothStep(crownHeight, length, y) ** 2, y: 0});
    const mapPoint = (point) => mapToothPoint(sideTooth, addVectors(point, getBend(point)));
    const gain = (tooth.gain ?? 1) * (1 - FAR_SIDE_DIMMING * side);
    const layers = [
      ...tissueLayers.map((layer) => scaleDensities(layer, gain)),
      ...(side < 0 ? restorationLayers : []),
    ];
    return layers.map((layer) => moveLayer({...layer, name: `${tooth.id} ${side} ${layer.name}`}, mapPoint));
  });
}
