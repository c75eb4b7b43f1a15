import {buildAnalysis} from '../core/analysis/buildAnalysis';
import {createFacts} from '../core/analysis/createFacts';
import {createCaseAnatomy} from './caseAnatomy';
import {getUnavailableReason, measureCase} from './measurements';

export {buildReferenceDocument as buildReference} from '../core/analysis/buildReferenceDocument';

/** Measures `tracedCase` and returns the facts that the rules of `system` read. */
export function createCaseFacts(system, tracedCase, options) {
  const measured = {
    values: measureCase(tracedCase, system.measurementIds),
    anatomy: createCaseAnatomy(tracedCase),
    getUnavailable: (measurementId) => getUnavailableReason(measurementId, tracedCase),
  };
  return createFacts(system, tracedCase, measured, options);
}

/** Returns the rows, notes, conclusions and signature data of `tracedCase`. `options` is `{decimalSeparator}`. */
export function analyzeCase(system, tracedCase, options) {
  return buildAnalysis(system, createCaseFacts(system, tracedCase, options));
}
