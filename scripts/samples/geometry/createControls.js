import {ATLAS} from '../../../js/catalog/anatomy';
import {addScaledVector, addVectors, rotateVector, subtractVectors} from '../../../js/core/geometry/vectors';
import controlDefinitions from '../data/controls.json';
import {ATLAS_NECK, createNeckFrame} from './neckFrame';
import {NAMED_POINTS} from './parsePath';
import {ATLAS_TEETH} from './placeTeeth';
import {mapValues, toPoint} from './points';
import {isUpperTooth, locateToothPoint, mapToothPoint} from './toothFrame';

// In the straight neck's frame: along the pharyngeal wall, the nape and the front of the neck.
const NECK_CONTROL_POINTS = [
  [18, 12],
  [19, 38],
  [20, 62],
  [20, 100],
  [20, 150],
  [-62, 50],
  [-62, 100],
  [-62, 150],
  [52, 105],
  [52, 150],
].map(toPoint);
const MID_NECK_POINT = {x: 20, y: 55};
// The staged vertebrae are narrower than the atlas's, so the soft tissue closes up on them by this many mm.
const NECK_SETBACK = 2;
const MOLAR_CONTROL_POINT = {x: 0, y: 10};
const bendAtlasNeck = createNeckFrame(ATLAS.points.C2ap, ATLAS_NECK);

/** Returns the displacements that a control can follow, by the names that controls.json uses. */
function getDrivers(patient, teeth, neckOffset) {
  const getToothOffset = (id, pointName) =>
    subtractVectors(locateToothPoint(teeth[id], pointName), locateToothPoint(ATLAS_TEETH[id], pointName));
  return {
    ...mapValues({...patient.jaws, ...patient.offsets}, toPoint),
    upperIncisor: getToothOffset('U1', 'tip'),
    upperApex: getToothOffset('U1', 'apex'),
    lowerIncisor: getToothOffset('L1', 'tip'),
    lowerApex: getToothOffset('L1', 'apex'),
    neck: neckOffset,
  };
}

function createNamedControl(name, {warps, follows = {}}, drivers) {
  const source = NAMED_POINTS[name];
  const target = Object.entries({...follows, [name]: 1})
    .filter(([driverName]) => drivers[driverName])
    .reduce((position, [driverName, share]) => addScaledVector(position, drivers[driverName], share), source);
  return {warps, source, target};
}

/** Returns the controls that keep the alveolar crests on the incisors and the alveolar bone around the molars. */
function createToothControls(teeth) {
  const getWarps = (tooth) => [isUpperTooth(tooth) ? 'skull' : 'mandible'];
  const crestControls = Object.values(ATLAS.anchors)
    .filter(({toothId}) => toothId)
    .map((source) => {
      const [tooth, atlasTooth] = [teeth[source.toothId], ATLAS_TEETH[source.toothId]];
      const rotation = (tooth.tilt - atlasTooth.tilt) * (isUpperTooth(tooth) ? -1 : 1);
      const target = addVectors(tooth.tip, rotateVector(subtractVectors(source, atlasTooth.tip), rotation));
      return {warps: getWarps(tooth), source, target};
    });
  const molarControls = [teeth.U6, teeth.L6].map((tooth) => ({
    warps: getWarps(tooth),
    source: mapToothPoint(ATLAS_TEETH[tooth.id], MOLAR_CONTROL_POINT),
    target: mapToothPoint(tooth, MOLAR_CONTROL_POINT),
  }));
  return [...crestControls, ...molarControls];
}

function createNeckControl({x, y}, bendNeck) {
  return {warps: ['upperSoft', 'lowerSoft'], source: bendAtlasNeck({x, y}), target: bendNeck({x: x - NECK_SETBACK, y})};
}

/** Returns the `{source, target}` pairs that turn the atlas into `patient`, each with the `warps` that it steers. */
export function createControls(patient, teeth, bendNeck) {
  const midNeck = createNeckControl(MID_NECK_POINT, bendNeck);
  const drivers = getDrivers(patient, teeth, subtractVectors(midNeck.target, midNeck.source));
  return [
    ...Object.entries(controlDefinitions).map(([name, definition]) => createNamedControl(name, definition, drivers)),
    ...createToothControls(teeth),
    ...NECK_CONTROL_POINTS.map((point) => createNeckControl(point, bendNeck)),
  ];
}
