import {AppError, createWriteError} from '../errors';
import {readRecords} from './readRecords';
import {deleteFiles, deleteOrphanFiles} from './recordFiles';
import {encodeRecord, parseRecordKey, toRecordKey} from './recordFormat';
import {selectRecord, selectUnreadableReason, setRecords} from './recordsSlice';
import {getFilePaths, RECORD_TYPES} from './recordTypes';

function createSetRecordsAction(records, fileSystem) {
  const paths = records.flatMap(getFilePaths);
  return setRecords({records, uriByPath: Object.fromEntries(paths.map((path) => [path, fileSystem.getUri(path)]))});
}

/** Loads every record that is not loaded on demand, and deletes the files that interrupted work left behind. */
export function loadLaunchRecords() {
  return async (dispatch, getState, {keyValueStorage, fileSystem}) => {
    const references = (await keyValueStorage.getAllKeys()).map(parseRecordKey);
    const launchReferences = references.filter(({type}) => RECORD_TYPES[type] && !RECORD_TYPES[type].isLoadedOnDemand);
    const records = await readRecords(keyValueStorage, launchReferences);
    dispatch(createSetRecordsAction(records, fileSystem));

    // A record type from a newer release may own files that this release cannot identify.
    const areAllTypesKnown = references.every(({type}) => RECORD_TYPES[type]);
    await Promise.allSettled([
      areAllTypesKnown && deleteOrphanFiles(fileSystem, records),
      fileSystem.clearTemporaryFiles(),
      fileSystem.clearSharedCopies(),
    ]);
  };
}

/** Loads one on-demand record, using `defaultValue` when none is stored. */
export function loadRecord({type, id, defaultValue}) {
  return async (dispatch, getState, {keyValueStorage, fileSystem}) => {
    const [record] = await readRecords(keyValueStorage, [{type, id}]);
    // A concurrent load may have finished first, and its value may have been edited since.
    if (selectRecord(getState(), type, id) === undefined) {
      const loadedRecord = record.unreadableReason ? record : {value: defaultValue, ...record};
      dispatch(createSetRecordsAction([loadedRecord], fileSystem));
    }
  };
}

/** Applies `records` to the state at once, queues `write`, then deletes the files that they no longer refer to. */
function commitRecords(records, write) {
  return async (dispatch, getState, {fileSystem, writeQueue}) => {
    const previousRecords = records.map(({type, id}) => ({
      type,
      id,
      value: selectRecord(getState(), type, id),
      unreadableReason: selectUnreadableReason(getState(), type, id),
    }));
    const rollBack = () => dispatch(createSetRecordsAction(previousRecords, fileSystem));
    // Queued first, so that a write made by a store subscriber in response to this change is stored after it.
    const pendingWrite = writeQueue.enqueueWrite({write, rollBack});
    dispatch(createSetRecordsAction(records, fileSystem));
    try {
      await pendingWrite;
    } catch (error) {
      throw await createWriteError(fileSystem, 'saveFailed', error);
    }

    const currentPaths = records.flatMap(getFilePaths);
    const obsoletePaths = previousRecords.flatMap(getFilePaths).filter((path) => !currentPaths.includes(path));
    await deleteFiles(fileSystem, obsoletePaths);
  };
}

/** Saves each `{type, id, value}` of `records` in one transaction. An unreadable record is never overwritten. */
export function saveRecords(records) {
  return async (dispatch, getState, {keyValueStorage}) => {
    for (const {type, id, value} of records) {
      if (selectUnreadableReason(getState(), type, id)) {
        throw new AppError('recordUnreadable', `The stored ${type} record "${id}" is unreadable.`);
      }
      if (!RECORD_TYPES[type].isValid(value)) {
        throw new AppError('valueInvalid', `The new value of the ${type} record "${id}" would be unreadable.`);
      }
    }
    const textByKey = Object.fromEntries(records.map((record) => [toRecordKey(record), encodeRecord(record)]));
    await dispatch(commitRecords(records, async () => keyValueStorage.setMany(textByKey)));
  };
}

/** Deletes the record of each `{type, id}` in `references` in one transaction, then their files. */
export function deleteRecords(references) {
  return (dispatch, getState, {keyValueStorage}) =>
    dispatch(commitRecords(references, async () => keyValueStorage.removeMany(references.map(toRecordKey))));
}
