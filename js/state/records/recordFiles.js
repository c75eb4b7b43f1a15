import {createWriteError} from '../errors';
import {getFilePaths} from './recordTypes';

const FILE_DIRECTORY = 'records';

/** Returns the path, relative to the document directory, of the stored file `fileName`. */
export function toFilePath(fileName) {
  return `${FILE_DIRECTORY}/${fileName}`;
}

async function listFilePaths(fileSystem) {
  return (await fileSystem.listFiles(FILE_DIRECTORY)).map(toFilePath);
}

/** Never rejects: the next launch deletes a file that remains. */
export function deleteFiles(fileSystem, paths) {
  return Promise.allSettled(paths.map((path) => fileSystem.deleteFile(path)));
}

/** Never rejects: the next launch deletes a file that remains. */
export function deleteTemporaryFiles(fileSystem, uris) {
  return Promise.allSettled(uris.map((uri) => fileSystem.deleteTemporaryFile(uri)));
}

/**
 * Stores each `{sourceUri, path}` of `files`, then calls `saveRecord`, so that no record refers to a missing file.
 * The stored files are deleted again if either step fails.
 */
export async function saveWithFiles(fileSystem, files, saveRecord) {
  try {
    for (const {sourceUri, path} of files) {
      await fileSystem.storeFile(sourceUri, path).catch(async (error) => {
        throw await createWriteError(fileSystem, 'saveFailed', error);
      });
    }
    await saveRecord();
  } catch (error) {
    const paths = files.map(({path}) => path);
    await deleteFiles(fileSystem, paths);
    throw error;
  }
}

/** Deletes the files that an interrupted write left without a record. Files of an unreadable record are kept. */
export async function deleteOrphanFiles(fileSystem, records) {
  const referencedPaths = new Set(records.flatMap(getFilePaths));
  const keptPrefixes = records.filter((record) => record.unreadableReason).map(({id}) => toFilePath(id));
  const isOrphan = (path) => !referencedPaths.has(path) && !keptPrefixes.some((prefix) => path.startsWith(prefix));
  await deleteFiles(fileSystem, (await listFilePaths(fileSystem)).filter(isOrphan));
}

export async function deleteFilesWithPrefix(fileSystem, fileNamePrefix) {
  const paths = (await listFilePaths(fileSystem)).filter((path) => path.startsWith(toFilePath(fileNamePrefix)));
  await deleteFiles(fileSystem, paths);
}
