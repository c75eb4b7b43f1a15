import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

const SHARED_DIRECTORY_NAME = 'shared';

// The names of the copies that libraries leave in the cache and, on iOS, in the temporary directory.
const TEMPORARY_NAME_PATTERNS = [
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-/i, // The files picker, and the photo picker on iOS
  /-Inbox$/, // The files picker on iOS
  /^rn_image_picker_lib_temp_/, // The photo picker on Android
  /^ImageManipulator$/,
  /^report.*\.pdf$/, // pdfGenerator
];

const getStoredFile = (path) => new File(Paths.document, path);
// One directory per stored file: another app may still be reading a different report with the same readable name.
const getSharedDirectory = (path) => new Directory(Paths.cache, SHARED_DIRECTORY_NAME, path);
const listEntries = (directory) => (directory.exists ? directory.list() : []);

async function deleteEntry(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

async function copyFile(source, destination) {
  destination.parentDirectory.create({intermediates: true, idempotent: true});
  await source.copy(destination, {overwrite: true});
}

function getTemporaryDirectories() {
  return Platform.OS === 'ios' ? [Paths.cache, new Directory(Paths.document.parentDirectory, 'tmp')] : [Paths.cache];
}

/** A `path` is relative to the document directory, which moves when iOS updates the app. A `uri` is absolute. */
export const fileSystem = {
  getUri: (path) => getStoredFile(path).uri,
  async storeFile(sourceUri, path) {
    const destination = getStoredFile(path);
    await copyFile(new File(sourceUri), destination);
    // The flag on a directory covers its files. Android's manifest excludes all of the app's data instead.
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(destination.parentDirectory.uri.replace('file://', ''));
    }
  },
  /** Also deletes the copy that `copyToCache` made of the file. */
  async deleteFile(path) {
    await Promise.all([getStoredFile(path), getSharedDirectory(path)].map(deleteEntry));
  },
  listFiles: async (path) => listEntries(new Directory(Paths.document, path)).map((entry) => entry.name),
  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  readBytes: (uri) => new File(uri).bytes(),
  async copyToCache(path, fileName) {
    const destination = new File(getSharedDirectory(path), fileName);
    await copyFile(getStoredFile(path), destination);
    return destination.uri;
  },
  clearSharedCopies: async () => deleteEntry(new Directory(Paths.cache, SHARED_DIRECTORY_NAME)),
  deleteTemporaryFile: async (uri) => deleteEntry(new File(uri)),
  async clearTemporaryFiles() {
    const entries = getTemporaryDirectories()
      .flatMap(listEntries)
      .filter((entry) => TEMPORARY_NAME_PATTERNS.some((pattern) => pattern.test(entry.name)));
    await Promise.all(entries.map(deleteEntry));
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
};
