const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isString = (value) => typeof value === 'string';
const isMapOf = (value, isValidItem) => isObject(value) && Object.values(value).every(isValidItem);

export const isPoint = (value) => Number.isFinite(value?.x) && Number.isFinite(value?.y);

const isSelectionEntry = (entry) =>
  isString(entry?.measurementId) && (entry.sd === undefined || (Number.isFinite(entry.mean) && entry.sd > 0));

const isCephalogram = (value) =>
  isString(value?.imagePath) && isString(value.thumbnailPath) && value.widthPx > 0 && value.heightPx > 0;

const isListOf = (value, isValidItem) => Array.isArray(value) && value.every(isValidItem);

const isReview = (review) => review === null || (Number.isInteger(review.step) && isString(review.dueOn));

const isAttempt = ({grade, offset}) =>
  isString(grade) && (offset === null || [offset.forwardMm, offset.upMm].every(Number.isFinite));

/**
 * The kinds of stored record. docs/storage.md describes their fields.
 * - `isValid(value)`: whether a stored value has the shape that the app relies on.
 * - `isLoadedOnDemand`: the record is not read at launch.
 * - `getFilePaths(value)`: the files that belong to the record. Their names must start with the record's id.
 * - `toStored(value)`: the part of the value that is persisted.
 */
export const RECORD_TYPES = {
  patient: {
    isValid: ({id, label, createdAt, cephalogram}) =>
      [id, label, createdAt].every(isString) && isCephalogram(cephalogram),
    getFilePaths: ({cephalogram}) => [cephalogram.imagePath, cephalogram.thumbnailPath],
  },
  casework: {
    isLoadedOnDemand: true,
    isValid: ({landmarks, tracings, typedValues, scenarios}) =>
      isMapOf(landmarks, (landmark) => landmark?.point === null || isPoint(landmark?.point)) &&
      isMapOf(tracings, (tracing) => Array.isArray(tracing?.optionalGroupIds) && isString(tracing.updatedAt)) &&
      isMapOf(typedValues, Number.isFinite) &&
      isMapOf(scenarios, (scenario) => Array.isArray(scenario?.moves) && isString(scenario.createdAt)),
    toStored: ({undoSteps, redoSteps, ...stored}) => stored,
  },
  report: {
    isValid: ({id, patientId, filePath, fileName, createdAt}) =>
      [id, patientId, filePath, fileName, createdAt].every(isString),
    getFilePaths: ({filePath}) => [filePath],
  },
  settings: {
    isValid: ({dismissedHintIds, blumSelection = null}) =>
      Array.isArray(dismissedHintIds) &&
      (blumSelection === null || (Array.isArray(blumSelection) && blumSelection.every(isSelectionEntry))),
  },
  practiceSchedule: {
    isValid: (schedule) => isMapOf(schedule, ({practicedOn, review}) => isString(practicedOn) && isReview(review)),
  },
  practiceHistory: {
    isLoadedOnDemand: true,
    isValid: ({landmarks, rounds, tests}) =>
      isMapOf(landmarks, ({recentAttempts}) => isListOf(recentAttempts, isAttempt)) &&
      isListOf(rounds, ({pointCount, errorSumMm}) => pointCount > 0 && Number.isFinite(errorSumMm)) &&
      isListOf(tests, ({score, durationSeconds, takenOn}) => score >= 0 && durationSeconds >= 0 && isString(takenOn)),
  },
  entitlement: {
    isValid: ({owned}) => typeof owned === 'boolean',
  },
};

/** Returns the paths of the files that belong to `record`, which has none when its value is absent. */
export function getFilePaths({type, value}) {
  return value && RECORD_TYPES[type].getFilePaths ? RECORD_TYPES[type].getFilePaths(value) : [];
}
