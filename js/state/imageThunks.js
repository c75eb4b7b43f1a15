import {MAX_FILE_BYTES, MAX_STORED_SIDE_PX, THUMBNAIL_SIDE_PX} from '../core/import/imageLimits';
import {inspectImageFile} from '../core/import/inspectImageFile';
import {createThunk} from './createThunk';
import {AppError, createWriteError} from './errors';
import {assertIsUnlocked} from './permissions';
import {deleteTemporaryFiles} from './records/recordFiles';

const IMAGE_QUALITY = 0.97;
const THUMBNAIL_QUALITY = 0.8;

async function pickFile({imagePicker, fileSystem}, source) {
  try {
    return await (source === 'library' ? imagePicker.pickFromLibrary() : imagePicker.pickFromFiles());
  } catch (error) {
    if (error.code === 'permissionDenied') {
      throw new AppError('permissionDenied', error.message);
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
  let image;
  try {
    image = await imageProcessor.renderImage(uri, {maxSidePx: MAX_STORED_SIDE_PX, format, quality: IMAGE_QUALITY});
    const thumbnailOptions = {maxSidePx: THUMBNAIL_SIDE_PX, format, quality: THUMBNAIL_QUALITY};
    const thumbnail = await imageProcessor.renderImage(image.uri, thumbnailOptions);
    return {...image, thumbnailUri: thumbnail.uri};
  } catch (cause) {
    const error = await createWriteError(fileSystem, 'imageUnreadable', cause);
    await deleteTemporaryFiles(fileSystem, image ? [image.uri] : []);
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
    return {...copies, format, fileName: file.fileName, isDownsized: longerSidePx > MAX_STORED_SIDE_PX};
  } finally {
    await deleteTemporaryFiles(services.fileSystem, [file.uri]);
  }
});

/** Deletes the temporary files of an image from `pickImage`. */
export const discardImage = createThunk('images/discard', async (image, {extra: {fileSystem}}) => {
  await deleteTemporaryFiles(fileSystem, [image.uri, image.thumbnailUri]);
});
