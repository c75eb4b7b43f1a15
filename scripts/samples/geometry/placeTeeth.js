import {ATLAS} from '../../../js/catalog/anatomy';
import {measureHeading} from '../../../js/core/geometry/angles';
import {addScaledVector, addVectors, subtractVectors} from '../../../js/core/geometry/vectors';
import permanentTeeth from '../data/teeth/permanentTeeth.json';
import {interpolateNumber} from '../raster/profiles';
import {createRandom, sampleSymmetric} from '../raster/random';
import {mapValues, toPoint} from './points';
import {isUpperTooth, locateToothPoint, mapToothPoint} from './toothFrame';

const UPPER_INCISOR_PIVOT = {x: 0, y: 20};
const LOWER_APEX_CHIN_SHARE = 0.8;
const LOWER_MOLAR_CHIN_SHARE = 0.35;
const ATLAS_OCCLUSAL_SLOPE = 0.17;
const IRREGULARITY = {tilt: 4, size: 0.035, x: 0.35, y: 0.25};

function resolveTooth(definition, id) {
  return {...definition, id, tip: definition.code ? ATLAS.points[definition.code] : toPoint(definition.tip)};
}

export const ATLAS_TEETH = mapValues(permanentTeeth, resolveTooth);

/** Carries the upper incisor with the maxilla, tips it about its root and extrudes it. */
function placeUpperIncisor({jaws, bite}) {
  const tipped = {...ATLAS_TEETH.U1, tilt: ATLAS_TEETH.U1.tilt + bite.upperIncisorTilt};
  const pivotError = subtractVectors(
    mapToothPoint(ATLAS_TEETH.U1, UPPER_INCISOR_PIVOT),
    mapToothPoint(tipped, UPPER_INCISOR_PIVOT),
  );
  const offsets = [pivotError, toPoint(jaws.maxilla), {x: 0, y: bite.upperIncisorExtrusion}];
  return {...tipped, tip: offsets.reduce(addVectors, tipped.tip)};
}

/** Sets the tip by the overjet and overbite. The apex stays in the symphysis, so the inclination compensates. */
function placeLowerIncisor({jaws, bite}, upperIncisor) {
  const tip = subtractVectors(upperIncisor.tip, {x: bite.overjet, y: bite.overbite});
  const apex = addScaledVector(locateToothPoint(ATLAS_TEETH.L1, 'apex'), toPoint(jaws.chin), LOWER_APEX_CHIN_SHARE);
  const axis = subtractVectors(addVectors(apex, {x: bite.lowerApexShift, y: 0}), tip);
  return {...ATLAS_TEETH.L1, tip, tilt: measureHeading(axis) - 90};
}

/** Slides `tooth` along the occlusal plane that both arches share; front teeth also follow the arch's `incisor`. */
function placeArchTooth(tooth, incisor, {jaws, bite}) {
  const atlasIncisor = ATLAS_TEETH[incisor.id];
  const incisorOffset = subtractVectors(incisor.tip, atlasIncisor.tip);
  const molarShift = isUpperTooth(tooth)
    ? jaws.maxilla[0] + bite.upperMolarShift
    : incisorOffset.x / 2 + LOWER_MOLAR_CHIN_SHARE * jaws.chin[0];
  const shift = interpolateNumber(molarShift, incisorOffset.x, tooth.incisorShare);
  const molarDistance = tooth.tip.x + shift - ATLAS.points.U6C.x;
  const planeDrop = bite.molarDrop + bite.occlusalSlope * molarDistance + ATLAS_OCCLUSAL_SLOPE * shift;
  return {
    ...tooth,
    tip: addVectors(tooth.tip, {x: shift, y: interpolateNumber(planeDrop, incisorOffset.y, tooth.incisorShare ** 3)}),
    tilt: tooth.tilt + (incisor.tilt - atlasIncisor.tilt) * tooth.incisorShare ** 2,
  };
}

function addIrregularity(tooth, random) {
  const {tilt, size, x, y} = mapValues(IRREGULARITY, (limit) => sampleSymmetric(random, limit));
  return {...tooth, tilt: tooth.tilt + tilt, size: tooth.size + size, tip: addVectors(tooth.tip, {x, y})};
}

/** Returns the patient's teeth by id. `definitions` are the teeth after the patient's traits. */
export function placeTeeth(patient, definitions) {
  const random = createRandom(`${patient.id} teeth`);
  const U1 = placeUpperIncisor(patient);
  const L1 = placeLowerIncisor(patient, U1);
  const archTeeth = mapValues(mapValues(definitions, resolveTooth), (tooth) =>
    addIrregularity(placeArchTooth(tooth, isUpperTooth(tooth) ? U1 : L1, patient), random),
  );
  return {...archTeeth, U1, L1};
}
