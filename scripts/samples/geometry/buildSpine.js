import {clampNumber} from '../../../js/core/geometry/scalars';
import {rotateVector, scaleVector} from '../../../js/core/geometry/vectors';
import maturationStages from '../data/spine/maturationStages.json';
import upperSpine from '../data/spine/upperSpine.json';
import vertebra from '../data/spine/vertebra.json';
import {displacePoint, getNoisePhase} from '../raster/noise';
import {interpolateNumber, smoothStep} from '../raster/profiles';
import {createRandom, sampleSymmetric} from '../raster/random';
import {mapValues, moveLayer, toPoint} from './points';
import {traceLayer} from './sampleContour';

const SPINOUS_LENGTH_BY_LEVEL = {3: 0.95, 4: 0.9, 5: 1.1, 6: 1.55, 7: 2.1, 8: 2.1};
const LAST_LANDMARK_LEVEL = 4;
const ENDPLATE_SLOPE = 0.12;
const SPINOLAMINAR_X = -18;
const C1_INCLINATION_SHARE = 0.6;
const C2_CORNER = toPoint(upperSpine.landmarks.C2.C2lp);
const {nominalSize} = vertebra;

/** Returns the depth of a lower border's concavity, as a share of its maximum, at `x` from the posterior wall. */
function getConcavityProfile(x) {
  return Math.sin(Math.PI * clampNumber(x / nominalSize.width, 0, 1));
}

function createPart(layers, landmarks, mapPoint) {
  return {layers, landmarks: mapValues(landmarks, toPoint), mapPoint};
}

function createC1Part({neck}, {upperSpineScale}) {
  // C1 follows the skull more than the column does.
  const mapPoint = (point) =>
    rotateVector(scaleVector(point, upperSpineScale), -(1 - C1_INCLINATION_SHARE) * neck.inclination);
  return createPart(upperSpine.c1Layers, upperSpine.landmarks.C1, mapPoint);
}

function createC2Part({upperSpineScale, concavities, width}) {
  return createPart(upperSpine.c2Layers, upperSpine.landmarks.C2, ({x, y}) => {
    const bodyX = x - C2_CORNER.x;
    const concavity = concavities[0] * nominalSize.width * getConcavityProfile(bodyX);
    const lowerBodyOffset = (ENDPLATE_SLOPE * Math.max(0, bodyX) - concavity) * smoothStep(22, C2_CORNER.y, y);
    const scaleX = bodyX > 0 ? width / nominalSize.width : upperSpineScale;
    return {x: C2_CORNER.x + bodyX * scaleX, y: y * upperSpineScale + lowerBodyOffset};
  });
}

/** Returns the body, arch and spinous process of the vertebra at `level`, whose upper posterior corner is at `top`. */
function createVertebraParts(level, top, stage, random) {
  const width = stage.width * (level > LAST_LANDMARK_LEVEL ? 1 + 0.05 * (level - LAST_LANDMARK_LEVEL) : 1);
  const concavity = width * (stage.concavities[level - 2] ?? 0.8 * stage.concavities.at(-1));
  const taper = stage.taper + sampleSymmetric(random, 0.03);
  const archScale = (stage.height + stage.discHeight) / nominalSize.pitch;
  const spinousLength = SPINOUS_LENGTH_BY_LEVEL[level] * stage.upperSpineScale ** 3 + sampleSymmetric(random, 0.2);
  const spinousDroop = sampleSymmetric(random, 0.2);

  function mapBodyPoint({x, y}) {
    const widthShare = x / nominalSize.width;
    const upperBorder = widthShare * (1 - taper) * stage.height;
    const lowerBorder = stage.height - concavity * getConcavityProfile(x);
    const bodyY = interpolateNumber(upperBorder, lowerBorder, y / nominalSize.height) + ENDPLATE_SLOPE * x;
    return {x: C2_CORNER.x + widthShare * width, y: top + bodyY};
  }
  const mapArchPoint = ({x, y}) => ({x: C2_CORNER.x + x * stage.upperSpineScale, y: top + y * archScale});
  function mapSpinousPoint({x, y}) {
    const reach = Math.max(0, SPINOLAMINAR_X - x);
    return mapArchPoint({x: x - reach * (spinousLength - 1), y: y + reach * spinousDroop});
  }

  const prefixLayerNames = (layers) => layers.map((layer) => ({...layer, name: `c${level}${layer.name}`}));
  const corners = Object.entries(vertebra.landmarks).map(([suffix, position]) => [`C${level}${suffix}`, position]);
  const spinousProcess = vertebra.spinousProcesses[Math.floor(random() * vertebra.spinousProcesses.length)];
  return [
    createPart(
      prefixLayerNames(vertebra.bodyLayers),
      level > LAST_LANDMARK_LEVEL ? {} : Object.fromEntries(corners),
      mapBodyPoint,
    ),
    createPart(prefixLayerNames(vertebra.archLayers), {}, mapArchPoint),
    createPart(prefixLayerNames([spinousProcess]), {}, mapSpinousPoint),
  ];
}

/** Returns the `layers` and `landmarks` of the cervical spine at the patient's maturation stage, bent by `bendNeck`. */
export function buildSpine(patient, bendNeck) {
  const stage = maturationStages[patient.teachingNote.maturationStage];
  const random = createRandom(`${patient.id} spine`);
  const phase = getNoisePhase(`${patient.id} spine shape`);
  const firstTop = C2_CORNER.y * stage.upperSpineScale + stage.discHeight;
  const parts = [
    createC1Part(patient, stage),
    createC2Part(stage),
    ...Object.keys(SPINOUS_LENGTH_BY_LEVEL).flatMap((level, index) =>
      createVertebraParts(Number(level), firstTop + index * (stage.height + stage.discHeight), stage, random),
    ),
  ];
  // One random field deforms the whole column, so that its joints stay aligned. It is weakest at the staged bodies.
  const varyShape = (point) =>
    displacePoint(point, {amplitude: 0.3 + 0.6 * smoothStep(0, -30, point.x), size: 22, phase});
  const getPlacement =
    ({mapPoint}) =>
    (point) =>
      bendNeck(varyShape(mapPoint(point)));
  return {
    layers: parts.flatMap((part) => part.layers.map((layer) => moveLayer(traceLayer(layer), getPlacement(part)))),
    landmarks: Object.assign({}, ...parts.map((part) => mapValues(part.landmarks, getPlacement(part)))),
  };
}
