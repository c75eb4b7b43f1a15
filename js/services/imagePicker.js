import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';

// "compatible" delivers an iPhone's HEIC photo as JPEG. With no size or quality option, other files stay unaltered.
const LIBRARY_OPTIONS = {mediaType: 'photo', selectionLimit: 1, assetRepresentationMode: 'compatible'};

// The copy has a fixed name, so the characters of the user's file name never reach a path.
const LOCAL_FILE_NAME = 'import';

async function pickFromLibrary() {
  const {didCancel, errorCode, errorMessage, assets} = await launchImageLibrary(LIBRARY_OPTIONS);
  if (errorCode) {
    const code = errorCode === 'permission' ? 'permissionDenied' : 'imageUnreadable';
    throw Object.assign(new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`), {code});
  }
  return didCancel || !assets?.length ? null : {uri: assets[0].uri, fileName: assets[0].fileName};
}

async function pickFromFiles() {
  try {
    const [{uri, name}] = await pick();
    const [copy] = await keepLocalCopy({files: [{uri, fileName: LOCAL_FILE_NAME}], destination: 'cachesDirectory'});
    if (copy.status !== 'success') {
      throw new Error(`keepLocalCopy failed with copyError ${copy.copyError}`);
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
