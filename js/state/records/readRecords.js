import {decodeRecord, toRecordKey} from './recordFormat';

// A batch binds each key as a variable, and older SQLite versions allow 999.
const BATCH_SIZE = 500;

async function readBatch(keyValueStorage, references) {
  try {
    const textByKey = await keyValueStorage.getMany(references.map(toRecordKey));
    return references.map((reference) => {
      // AsyncStorage documents null for an absent key, but on iOS and Android it omits the key.
      const text = textByKey[toRecordKey(reference)] ?? null;
      return text === null ? reference : {...reference, ...decodeRecord(reference.type, text)};
    });
  } catch {
    if (references.length === 1) {
      return [{...references[0], unreadableReason: 'readFailed'}];
    }
    // One unreadable row fails its whole batch.
    const batches = await Promise.all(references.map((reference) => readBatch(keyValueStorage, [reference])));
    return batches.flat();
  }
}

/**
 * Reads the record of each `{type, id}` in `references`. A result also has `value` when the record is readable,
 * `unreadableReason` when it is not, and neither when it does not exist.
 */
export async function readRecords(keyValueStorage, references) {
  const batches = [];
  for (let start = 0; start < references.length; start += BATCH_SIZE) {
    batches.push(readBatch(keyValueStorage, references.slice(start, start + BATCH_SIZE)));
  }
  return (await Promise.all(batches)).flat();
}
