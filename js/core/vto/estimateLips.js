import {addScaledVector, addVectors, computeDotProduct, findMidpoint, scaleVector} from '../geometry/vectors';
import {measureDisplacement} from './transforms';

// Lip movement per unit of incisor movement. Published ratios scatter widely; these are middle values.
const UPPER_INCISOR_RATIO = 0.5;
const LOWER_INCISOR_RATIO = 0.8;
const JAW_ADVANCE_RATIO = 0.5;
const JAW_SETBACK_RATIO = 0.7;
const JAW_VERTICAL_RATIO = 0.5;

/**
 * Returns the estimated image displacements `{Ls, Li, Sto}`. A lip follows only the forward or backward part of its
 * incisor's own move. The lower lip also follows the mandible, vertically too.
 */
export function estimateLipDisplacements({axis, segments, originalCase}, placements) {
  const measureOwnAdvance = (segment) =>
    computeDotProduct(
      measureDisplacement(placements[segment].ownTransform, segments[segment].referencePoint),
      axis.forward,
    );
  const jawPoint = segments.lowerIncisor.referencePoint ?? originalCase.points.Li ?? segments.mandible.referencePoint;
  const jawDisplacement = measureDisplacement(placements.mandible.transform, jawPoint);
  const jawAdvance = computeDotProduct(jawDisplacement, axis.forward);
  const jawRatio = jawAdvance >= 0 ? JAW_ADVANCE_RATIO : JAW_SETBACK_RATIO;
  const lowerAdvance = jawRatio * jawAdvance + LOWER_INCISOR_RATIO * measureOwnAdvance('lowerIncisor');
  const lowerRise = JAW_VERTICAL_RATIO * computeDotProduct(jawDisplacement, axis.up);
  const upperLip = scaleVector(axis.forward, UPPER_INCISOR_RATIO * measureOwnAdvance('upperIncisor'));
  const lowerLip = addScaledVector(scaleVector(axis.forward, lowerAdvance), axis.up, lowerRise);
  return {Ls: upperLip, Li: lowerLip, Sto: findMidpoint(upperLip, lowerLip)};
}

/** Returns the estimated positions of those of Ls, Li and Sto that are placed. */
export function estimateLips(setup, placements) {
  const {points} = setup.originalCase;
  const displacements = Object.entries(estimateLipDisplacements(setup, placements));
  return Object.fromEntries(
    displacements.filter(([code]) => points[code]).map(([code, vector]) => [code, addVectors(points[code], vector)]),
  );
}
