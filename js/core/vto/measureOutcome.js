import {subtractVectors} from '../geometry/vectors';
import {measureDisplacement, toAxisComponents} from './transforms';

const ARCH_SIDE_COUNT = 2;

/** Returns the `{dxMm, dyMm}` by which the own move of `segment` shifts its incisal edge or cusp within its jaw. */
export function measureToothMovement(setup, placements, segment) {
  const displacement = measureDisplacement(placements[segment].ownTransform, setup.segments[segment].referencePoint);
  return toAxisComponents(displacement, setup);
}

function measureIncisorOverlap({U1T, L1T}, setup) {
  return U1T && L1T ? toAxisComponents(subtractVectors(U1T, L1T), setup) : null;
}

/**
 * Returns, in mm, `{overjet, overbite}`, each `{before, after}` or null without both incisor tips, and
 * `{upperArchSpace, lowerArchSpace}`, positive when space is gained. Returns null without a calibration or an axis.
 */
export function measureOutcome(setup, placements, simulatedCase) {
  if (!setup.mmPerPx || !setup.axis) {
    return null;
  }
  const before = measureIncisorOverlap(setup.originalCase.points, setup);
  const after = measureIncisorOverlap(simulatedCase.points, setup);
  const measureAdvance = (segment) => measureToothMovement(setup, placements, segment).dxMm;
  const measureSpace = (incisor, molar) => ARCH_SIDE_COUNT * (measureAdvance(incisor) - measureAdvance(molar));
  return {
    overjet: before && {before: before.dxMm, after: after.dxMm},
    overbite: before && {before: -before.dyMm, after: -after.dyMm},
    upperArchSpace: measureSpace('upperIncisor', 'upperMolar'),
    lowerArchSpace: measureSpace('lowerIncisor', 'lowerMolar'),
  };
}
