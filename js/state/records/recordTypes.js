const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isString = (value) => typeof value === 'string';
const isMapOf = (value, isValidItem) => isObject(value) && Object.values(value).every(isValidItem);

export const isPoint = (value) => Number.isFinite(value?.x) && Number.isFinite(value?.y);

const isSelectionEntry = (entry) =>
  isString(entry?.measurementId) && (entry.sd === undefined || (Number.isFinite(entry.mean) && entry.sd > 0));

const isCephalogram = (value) =>
  isString(value?.imagePath) && isString(value.thumbnailPath) && value.widthPx > 0 && value.heightPx > 0;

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
  entitlement: {
    isValid: ({owned}) => typeof owned === 'boolean',
  },
};

/** Returns the paths of the files that belong to `record`, which has none when its value is absent. */
export function getFilePaths({type, value}) {
  return value && RECORD_TYPES[type].getFilePaths ? RECORD_TYPES[type].getFilePaths(value) : [];
}
