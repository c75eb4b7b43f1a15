import {buildAnalysis} from '../core/analysis/buildAnalysis';
import {buildReferenceDocument} from '../core/analysis/buildReferenceDocument';
import {createFacts} from '../core/analysis/createFacts';
import {createCaseAnatomy} from './caseAnatomy';
import {getUnavailableReason, measureCase} from './measurements';
import {translateText} from './translateText';

/** Measures `tracedCase` and returns the facts that the rules of `system` read. */
export function createCaseFacts(system, tracedCase, options) {
  const measured = {
    values: measureCase(tracedCase, system.measurementIds),
    anatomy: createCaseAnatomy(tracedCase),
    getUnavailable: (measurementId) => getUnavailableReason(measurementId, tracedCase),
  };
  return createFacts(system, tracedCase, measured, {...options, t: translateText});
}

/** Returns the rows, notes, conclusions and signature data of `tracedCase`. `options` is `{decimalSeparator}`. */
export function analyzeCase(system, tracedCase, options) {
  return buildAnalysis(system, createCaseFacts(system, tracedCase, options));
}

/** Returns the reference document of `system`. `options` is `{decimalSeparator}`. */
export function buildReference(system, options) {
  return buildReferenceDocument(system, {...options, t: translateText});
}
