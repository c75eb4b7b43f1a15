import {toDegrees} from '../geometry/angles';
import {subtractVectors} from '../geometry/vectors';
import {measureToothMovement} from './measureOutcome';
import {measureDisplacement, toAxisComponents} from './transforms';

// Approximate limits of incisor movement by orthodontics alone.
const INCISOR_LIMITS_MM = {
  upperIncisor: {retraction: 7, advancement: 2},
  lowerIncisor: {retraction: 3, advancement: 5},
};
// Smaller movements are within tracing error and get no note.
const TOLERANCE_MM = 0.5;
// A move that is shown as the limit, to one decimal, does not exceed it.
const ROUNDING_MM = 0.05;

function listIncisorNotes(setup, placements) {
  return Object.entries(INCISOR_LIMITS_MM).flatMap(([segment, limits]) => {
    const {dxMm} = measureToothMovement(setup, placements, segment);
    const direction = dxMm < 0 ? 'retraction' : 'advancement';
    const note = {id: `${direction}Limit`, segment, amountMm: Math.abs(dxMm), limitMm: limits[direction]};
    return note.amountMm > note.limitMm + ROUNDING_MM ? [note] : [];
  });
}

function listJawNotes({mandible: {move}}) {
  const amountMm = Math.hypot(move.dxMm, move.dyMm);
  return amountMm > TOLERANCE_MM ? [{id: 'jawTranslation', segment: 'mandible', amountMm}] : [];
}

/** The first molars are taken to touch in the original tracing, so any net approach drives them through each other. */
function listContactNotes(setup, placements) {
  const {mandible, upperMolar, lowerMolar, lowerIncisor} = setup.segments;
  const contactPoint =
    lowerMolar.referencePoint ?? upperMolar.referencePoint ?? lowerIncisor.referencePoint ?? mandible.referencePoint;
  const jawRiseMm = toAxisComponents(measureDisplacement(placements.mandible.transform, contactPoint), setup).dyMm;
  const extrusionMm =
    measureToothMovement(setup, placements, 'lowerMolar').dyMm -
    measureToothMovement(setup, placements, 'upperMolar').dyMm;
  const overlapMm = jawRiseMm + extrusionMm;
  if (overlapMm > TOLERANCE_MM) {
    return [{id: 'teethOverlap', segment: 'mandible', amountMm: overlapMm}];
  }
  if (extrusionMm < -TOLERANCE_MM && overlapMm < -TOLERANCE_MM && mandible.canRotate) {
    const leverMm = toAxisComponents(subtractVectors(contactPoint, mandible.pivot), setup).dxMm;
    const rotDeg = toDegrees(Math.atan2(-overlapMm, leverMm));
    return [{id: 'autorotation', segment: 'mandible', amountMm: -overlapMm, rotDeg}];
  }
  return [];
}

/** Returns the notes `{id, segment, amountMm, …}` that the moves in `placements` call for; none when uncalibrated. */
export function listNotes(setup, placements) {
  if (!setup.mmPerPx || !setup.axis) {
    return [];
  }
  return [...listJawNotes(placements), ...listIncisorNotes(setup, placements), ...listContactNotes(setup, placements)];
}
