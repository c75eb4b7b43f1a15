import {sumNumbers} from '../geometry/scalars';
import {measureExcess} from '../norms/compareWithNorm';

const HIGH_ANGLE = {minFma: 30, targetFmia: 65};
const AVERAGE_ANGLE = {targetFmia: 68};
const LOW_ANGLE = {maxFma: 20, maxImpa: 92};
const ARCH_LENGTH_MM_PER_DEGREE = 0.8;

function getTargetFmia(fma, fmia) {
  if (fma >= HIGH_ANGLE.minFma) {
    return HIGH_ANGLE.targetFmia;
  }
  return fma > LOW_ANGLE.maxFma ? AVERAGE_ANGLE.targetFmia : Math.max(fmia, 180 - fma - LOW_ANGLE.maxImpa);
}

/**
 * Returns the lower incisor's target `fmia` and `impa`, the `uprighting` in degrees that reaches them, and the
 * head-plate `correction` in millimetres of arch length, which is negative when it uses space.
 */
export function calculateTarget({fma, fmia}) {
  const targetFmia = getTargetFmia(fma, fmia);
  const uprighting = targetFmia - fmia;
  return {
    fmia: targetFmia,
    impa: 180 - fma - targetFmia,
    uprighting,
    correction: -ARCH_LENGTH_MM_PER_DEGREE * uprighting,
  };
}

/** Returns the weighted sum of the distances outside the ranges of `factors`, and the name of its largest term. */
export function scoreDifficulty(values, {getDefinition}, {factors}) {
  const scores = factors.map((factor) => factor.weight * Math.abs(measureExcess(values[factor.id], factor)));
  const mainFactor = factors[scores.indexOf(Math.max(...scores))];
  return {total: sumNumbers(scores), mainFactor: getDefinition(mainFactor.id).shortName};
}

/** Returns the rows of the three angles, the target, and the ends of the three lines in image pixels. */
export function buildTriangle(_values, {tracedCase, getRow, getValue, formatFact}) {
  const {Po, Or, GoInf, Me, L1A, L1T} = tracedCase.points;
  return {
    points: {Po, Or, GoInf, Me, L1A, L1T},
    fma: getRow('fma'),
    fmia: getRow('fmia'),
    impa: getRow('impa'),
    uprighting: getValue('target.uprighting'),
    targetText: formatFact('target.fmia'),
  };
}
