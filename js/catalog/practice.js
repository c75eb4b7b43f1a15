import feedbackByCode from '../../json/practice/feedback.json';
import toleranceByCode from '../../json/practice/tolerances.json';
import {compareConclusions} from '../core/practice/compareAnalyses';
import {scoreAttempt} from '../core/practice/scoreAttempt';
import {listAcceptedCalls} from '../core/practice/summarizeAttempts';
import {analyzeCase} from './analysis';
import {LANDMARK_GROUPS, LANDMARKS, sortLandmarkCodes} from './landmarks';
import {getMeasurement, measureCase} from './measurements';
import {getSystem, SYSTEMS} from './systems';

const OVERVIEW_SYSTEM_ID = 'posture-growth-class';
const MAIN_CONCLUSION_IDS = ['skeletalClass', 'growthPattern', 'maturation'];

const FIRST_CODES = ['S', 'N', 'Or', 'Po', 'ANS', 'A', 'B', 'Pog', 'Me', 'Go'];

const countSystems = (code) => SYSTEMS.filter((system) => system.requiredLandmarkCodes.includes(code)).length;

const codesByUse = LANDMARKS.map(({code}) => ({code, systemCount: countSystems(code)}))
  .sort((first, second) => second.systemCount - first.systemCount)
  .map(({code}) => code);

/** Every landmark code in the order of learning: the classic skeletal points, then those that most analyses need. */
export const CURRICULUM_CODES = [...new Set([...FIRST_CODES, ...codesByUse])];

/** The landmarks that a test's view contains, whichever system is tested. No system requires one of the spine. */
export const TEST_VIEW_CODES = LANDMARKS.filter(({group}) => group !== 'spine').map(({code}) => code);

/** The anatomical regions, each `{id, name, codes}`. */
export const PRACTICE_REGIONS = LANDMARK_GROUPS.map((group) => ({
  ...group,
  codes: LANDMARKS.filter((landmark) => landmark.group === group.id).map(({code}) => code),
}));

/** Returns `{alongMm, acrossMm, contourDegrees?, basis}`; docs/practice.md explains the fields. */
export const getTolerance = (code) => toleranceByCode[code];

export const getTypicalMistake = (code) => feedbackByCode[code].mistake;

/** Returns the attempt that scoreAttempt describes, scored with the landmark's own tolerance. */
export function scorePoint(sample, code, point) {
  return scoreAttempt(sample, code, point, getTolerance(code));
}

/**
 * Scores the landmarks of `system` that are in `landmarks`, `{[code]: {point}}`. Returns their `attempts`, and the
 * `unscoredCodes` of those that `sample` does not show clearly.
 */
export function scoreTracing(system, sample, landmarks) {
  const codes = sortLandmarkCodes(system.landmarkCodes).filter((code) => landmarks[code]);
  const isUnscored = (code) => sample.unscoredCodes.includes(code);
  return {
    attempts: codes.filter((code) => !isUnscored(code)).map((code) => scorePoint(sample, code, landmarks[code].point)),
    unscoredCodes: codes.filter(isUnscored),
  };
}

/** Analyses `points` as a tracing of `sample`. `options` are those of analyzeCase. */
export function analyzeSample(system, sample, points, options) {
  return analyzeCase(system, {...sample, points}, options);
}

/**
 * Returns `{measurement, referenceValue, value}` for the reference tracing with only the attempt's point exchanged, or
 * null when the point gives no value or no measurement uses the landmark.
 */
export function measureEffect(sample, {code, point}) {
  const {measurementId} = feedbackByCode[code];
  if (!measurementId || !point) {
    return null;
  }
  const measurePoints = (points) => measureCase({...sample, points}, [measurementId])[measurementId];
  const value = measurePoints({...sample.referencePoints, [code]: point});
  const referenceValue = measurePoints(sample.referencePoints);
  return value === null ? null : {measurement: getMeasurement(measurementId), referenceValue, value};
}

/** Returns the class, growth pattern or maturation stage that the attempt's point alone changes, or undefined. */
export function findChangedConclusion(sample, {code, point}, options) {
  const analyzePoints = (points) => analyzeSample(getSystem(OVERVIEW_SYSTEM_ID), sample, points, options);
  const points = point ? {...sample.referencePoints, [code]: point} : sample.referencePoints;
  return compareConclusions(analyzePoints(points), analyzePoints(sample.referencePoints)).find(
    ({id, isSame}) => !isSame && MAIN_CONCLUSION_IDS.includes(id),
  );
}

/** Returns the correct calls, by topic, of a test of the required landmarks of `system` on `sample`. */
export function findAcceptedCalls(system, sample, options) {
  const points = Object.fromEntries(system.requiredLandmarkCodes.map((code) => [code, sample.referencePoints[code]]));
  return listAcceptedCalls(sample.teachingNote, analyzeSample(system, sample, points, options));
}
