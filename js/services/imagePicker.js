import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {MAX_FILE_BYTES} from '../core/import/imageLimits';

// "compatible" delivers an iPhone's HEIC photo as JPEG. With no size or quality option, other files stay unaltered.
const LIBRARY_OPTIONS = {mediaType: 'photo', selectionLimit: 1, assetRepresentationMode: 'compatible'};

// The copy has a fixed name, so the characters of the user's file name never reach a path.
const LOCAL_FILE_NAME = 'import';

const createPickerError = (code, message) => Object.assign(new Error(message), {code});

async function pickFromLibrary() {
  const {didCancel, errorCode, errorMessage, assets} = await launchImageLibrary(LIBRARY_OPTIONS);
  if (errorCode) {
    const code = errorCode === 'permission' ? 'permissionDenied' : 'pickerFailed';
    throw createPickerError(code, `launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
  }
  // The asset's fileName is generated, and means nothing to the user.
  return didCancel || !assets?.length ? null : {uri: assets[0].uri, fileName: null};
}

async function pickFromFiles() {
  try {
    const [{uri, name, size}] = await pick();
    // Android has copied nothing yet, so a large file is refused at once. On iOS keepLocalCopy only moves a copy.
    if (Platform.OS === 'android' && size > MAX_FILE_BYTES) {
      throw createPickerError('fileTooLarge', `The file has ${size} bytes; the limit is ${MAX_FILE_BYTES}.`);
    }
    const [copy] = await keepLocalCopy({files: [{uri, fileName: LOCAL_FILE_NAME}], destination: 'cachesDirectory'});
    if (copy.status !== 'success') {
      // Android reports the copy of an empty file as a failure.
      const code = size === 0 ? 'fileEmpty' : 'pickerFailed';
      throw createPickerError(code, `keepLocalCopy failed with copyError ${copy.copyError}`);
    }
    return {uri: copy.localUri, fileName: name};
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Each function resolves to the app's own temporary copy, or to null when the user cancels. */
export const imagePicker = {pickFromLibrary, pickFromFiles};
