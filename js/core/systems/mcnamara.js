import {measureExcess} from '../norms/compareWithNorm';
import {formatNorm} from '../norms/formatNorm';
import {getPublishedFigures, scaleToTrueSize} from '../norms/normFigures';

/** Returns the true-size `{min, max}` of Co–Gn for a true-size `midfacialLength`, or null outside the table. */
function lookUpMandibularRange(midfacialLength, facts) {
  const variant = facts.getDefinition('mandibularLength').norms.find(({table}) => table);
  const figures = getPublishedFigures(variant, facts, () => midfacialLength);
  return figures && scaleToTrueSize(figures, variant);
}

/** Returns the millimetres by which the mandible exceeds its range, and that range as a difference of the two jaws. */
export function fitMandibleToMidface({midfacialLength, mandibularLength, maxillomandibularDifferential}, facts) {
  const range = lookUpMandibularRange(midfacialLength, facts);
  if (range === null) {
    return {isInTable: false};
  }
  // Co–A as the two shown values imply it, so that rounding cannot give their rows different deviations.
  const impliedMidfacialLength = mandibularLength - maxillomandibularDifferential;
  return {
    isInTable: true,
    excess: measureExcess(mandibularLength, range),
    differenceMin: range.min - impliedMidfacialLength,
    differenceMax: range.max - impliedMidfacialLength,
  };
}

/**
 * Repeats the lookup for the midface that would have point A at its norm. Returns null when point A is within its
 * norm, or when the corrected length is outside the table.
 */
export function fitMandibleToCorrectedMidface(values, facts) {
  const {flag, norm} = facts.getRow('aToNasionPerpendicular');
  if (flag === 'normal') {
    return null;
  }
  const midfacialLength = values.midfacialLength - (values.aToNasionPerpendicular - norm.mean);
  const range = lookUpMandibularRange(midfacialLength, facts);
  return (
    range && {
      midfacialLength,
      excess: measureExcess(values.mandibularLength, range),
      rangeText: formatNorm(range, 'mm', facts),
    }
  );
}
