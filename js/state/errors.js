// The native libraries report a full disk with many different messages, so the free space decides instead.
const LOW_STORAGE_BYTES = 50 * 1024 * 1024;

/** An expected failure. `code` is a key of json/locales/en/errors.json. */
export class AppError extends Error {
  constructor(code, message = code) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Returns the serialisable form in which a thunk rejects. Its `code` always has a translation. */
export function serializeError(error) {
  return {code: error instanceof AppError ? error.code : 'unexpected', message: error.message};
}

/** Returns the error for a failed write: `storageFull` when the device is short of space, else `defaultCode`. */
export async function createWriteError(fileSystem, defaultCode, cause) {
  const freeBytes = await fileSystem.getFreeBytes().catch(() => Infinity);
  return new AppError(freeBytes < LOW_STORAGE_BYTES ? 'storageFull' : defaultCode, cause?.message);
}
