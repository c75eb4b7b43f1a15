import {MAX_FILE_BYTES, MAX_STORED_SIDE_PX_BY_FORMAT, THUMBNAIL_SIDE_PX} from '../core/import/imageLimits';
import {inspectImageFile} from '../core/import/inspectImageFile';
import {createThunk} from './createThunk';
import {AppError, createWriteError} from './errors';
import {assertIsUnlocked} from './permissions';
import {deleteTemporaryFiles} from './records/recordFiles';

const IMAGE_QUALITY = 0.97;
const THUMBNAIL_QUALITY = 0.8;
const PICKER_ERROR_CODES = ['permissionDenied', 'fileEmpty', 'fileTooLarge'];

async function pickFile({imagePicker, fileSystem}, source) {
  try {
    return await (source === 'library' ? imagePicker.pickFromLibrary() : imagePicker.pickFromFiles());
  } catch (error) {
    if (PICKER_ERROR_CODES.includes(error.code)) {
      throw new AppError(error.code, error.message);
    }
    throw await createWriteError(fileSystem, 'pickerFailed', error);
  }
}

async function inspectFile(fileSystem, uri) {
  const sizeBytes = await fileSystem.getFileSize(uri);
  if (sizeBytes === null) {
    throw await createWriteError(fileSystem, 'pickerFailed');
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new AppError('fileTooLarge', `The file has ${sizeBytes} bytes; the limit is ${MAX_FILE_BYTES}.`);
  }
  const {errorCode, ...header} = inspectImageFile(await fileSystem.readBytes(uri));
  if (errorCode) {
    throw new AppError(errorCode);
  }
  return header;
}

// Rendering applies the EXIF orientation and drops all metadata, so the stored size is the processor's.
async function renderCopies({imageProcessor, fileSystem}, uri, format) {
  const renderedUris = [];

  async function renderCopy(sourceUri, maxSidePx, quality) {
    const copy = await imageProcessor.renderImage(sourceUri, {maxSidePx, format, quality});
    renderedUris.push(copy.uri);
    // On Android the image library reports success when its write failed, leaving a partial file.
    const {errorCode} = inspectImageFile(await fileSystem.readBytes(copy.uri));
    if (errorCode) {
      throw new Error(`The rendered copy failed inspection with errorCode ${errorCode}.`);
    }
    return copy;
  }

  try {
    const image = await renderCopy(uri, MAX_STORED_SIDE_PX_BY_FORMAT[format], IMAGE_QUALITY);
    const thumbnail = await renderCopy(image.uri, THUMBNAIL_SIDE_PX, THUMBNAIL_QUALITY);
    return {...image, thumbnailUri: thumbnail.uri};
  } catch (cause) {
    const error = await createWriteError(fileSystem, 'imageUnreadable', cause);
    await deleteTemporaryFiles(fileSystem, renderedUris);
    throw error;
  }
}

/**
 * Lets the user choose an image from `source`, 'library' or 'files'. Resolves to null when they cancel, and otherwise
 * to `{uri, thumbnailUri, widthPx, heightPx, format, fileName, isDownsized}`, whose files are temporary until a patient
 * is saved with it.
 */
export const pickImage = createThunk('images/pick', async ({source}, {getState, extra: services}) => {
  assertIsUnlocked(getState());
  const file = await pickFile(services, source);
  if (!file) {
    return null;
  }
  try {
    const {format, longerSidePx} = await inspectFile(services.fileSystem, file.uri);
    const copies = await renderCopies(services, file.uri, format);
    const isDownsized = longerSidePx > MAX_STORED_SIDE_PX_BY_FORMAT[format];
    return {...copies, format, fileName: file.fileName, isDownsized};
  } finally {
    await deleteTemporaryFiles(services.fileSystem, [file.uri]);
  }
});

/** Deletes the temporary files of an image from `pickImage`. */
export const discardImage = createThunk('images/discard', async (image, {extra: {fileSystem}}) => {
  await deleteTemporaryFiles(fileSystem, [image.uri, image.thumbnailUri]);
});
