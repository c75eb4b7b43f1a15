import uuid from 'react-native-uuid';
import {assertHasFreeSpace} from './createFakeDevice';

const FREE_BYTES = 8 * 1024 ** 3;

// Each launch has its own root, as iOS gives the app after an update, so a stored absolute URI would not resolve.
function createFileUriFactory() {
  const root = `file:///containers/${uuid.v4()}`;
  return (path) => `${root}/${path}`;
}

/** Fakes the file system on `device.documents` and `device.temporaryFiles`. `createUri(path, bytes)` names a file. */
export function createFakeFileSystem(device, createUri = createFileUriFactory()) {
  const {documents, temporaryFiles, sharedPathByUri, switches} = device;
  const uriByPath = new Map();
  const pathByUri = new Map();

  const findBytes = (uri) => temporaryFiles.get(uri) ?? documents.get(pathByUri.get(uri));

  async function readBytes(uri) {
    const bytes = findBytes(uri);
    if (!bytes) {
      throw new Error(`No such file: ${uri}`);
    }
    return bytes;
  }

  function getUri(path) {
    if (!uriByPath.has(path)) {
      const uri = createUri(path, documents.get(path));
      uriByPath.set(path, uri);
      pathByUri.set(uri, path);
    }
    return uriByPath.get(path);
  }

  /** Not part of the interface: the other fakes write their output with it. */
  function writeTemporaryFile(fileName, bytes) {
    assertHasFreeSpace(device);
    const uri = createUri(`cache/${uuid.v4()}/${fileName}`, bytes);
    temporaryFiles.set(uri, bytes);
    return uri;
  }

  function deleteTemporaryFiles(isDeleted) {
    [...temporaryFiles.keys()].filter(isDeleted).forEach((uri) => temporaryFiles.delete(uri));
  }

  return {
    getUri,
    readBytes,
    writeTemporaryFile,
    async storeFile(sourceUri, path) {
      assertHasFreeSpace(device);
      await documents.setMany([[path, await readBytes(sourceUri)]]);
    },
    async deleteFile(path) {
      await documents.deleteMany([path]);
      deleteTemporaryFiles((uri) => sharedPathByUri.get(uri) === path);
    },
    async listFiles(directory) {
      const paths = documents.getKeys().filter((path) => path.startsWith(`${directory}/`));
      return paths.map((path) => path.slice(directory.length + 1));
    },
    getFileSize: async (uri) => findBytes(uri)?.length ?? null,
    async copyToCache(path, fileName) {
      const uri = writeTemporaryFile(fileName, await readBytes(getUri(path)));
      sharedPathByUri.set(uri, path);
      return uri;
    },
    clearSharedCopies: async () => deleteTemporaryFiles((uri) => sharedPathByUri.has(uri)),
    deleteTemporaryFile: async (uri) => temporaryFiles.delete(uri),
    clearTemporaryFiles: async () => deleteTemporaryFiles((uri) => !sharedPathByUri.has(uri)),
    getFreeBytes: async () => (switches.isStorageFull ? 0 : FREE_BYTES),
  };
}
