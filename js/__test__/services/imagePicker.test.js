import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {MAX_FILE_BYTES} from '../../core/import/imageLimits';
import {imagePicker} from '../../services/imagePicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

describe('pickFromLibrary', () => {
  it('returns the chosen photo without its generated name', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpg'}]});
    expect(await imagePicker.pickFromLibrary()).toEqual({uri: 'file:///a.jpg', fileName: null});
  });

  it.each([{didCancel: true}, {assets: []}])('returns null for the reply %j', async (reply) => {
    launchImageLibrary.mockResolvedValue(reply);
    expect(await imagePicker.pickFromLibrary()).toBeNull();
  });

  it.each([
    ['permission', 'permissionDenied'],
    ['others', 'pickerFailed'],
  ])('rejects the errorCode %s as %s', async (errorCode, code) => {
    launchImageLibrary.mockResolvedValue({errorCode});
    await expect(imagePicker.pickFromLibrary()).rejects.toMatchObject({code});
  });
});

describe('pickFromFiles', () => {
  beforeEach(() => pick.mockResolvedValue([{uri: 'content://document/7', name: 'Снимок 1.JPG'}]));

  it('returns the local copy with the original name', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/import'}]);
    expect(await imagePicker.pickFromFiles()).toEqual({uri: 'file:///cache/import', fileName: 'Снимок 1.JPG'});
  });

  it('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);
    await expect(imagePicker.pickFromFiles()).rejects.toThrow('ENOSPC');
  });

  it('names an empty file, which Android fails to copy', async () => {
    pick.mockResolvedValue([{uri: 'content://document/7', name: 'a.jpg', size: 0}]);
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No data was copied to the destination file'}]);
    await expect(imagePicker.pickFromFiles()).rejects.toMatchObject({code: 'fileEmpty'});
  });

  it('refuses an oversized file on Android without copying it', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    keepLocalCopy.mockClear();
    pick.mockResolvedValue([{uri: 'content://document/7', name: 'a.mp4', size: MAX_FILE_BYTES + 1}]);
    await expect(imagePicker.pickFromFiles()).rejects.toMatchObject({code: 'fileTooLarge'});
    expect(keepLocalCopy).not.toHaveBeenCalled();
    platform.restore();
  });

  it('returns null when the user cancels', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await imagePicker.pickFromFiles()).toBeNull();
  });

  it.each(['ASYNC_OP_IN_PROGRESS', 'UNABLE_TO_OPEN_FILE_TYPE', 'NULL_PRESENTER'])(
    'passes on the error %s',
    async (code) => {
      pick.mockRejectedValue({code});
      await expect(imagePicker.pickFromFiles()).rejects.toEqual({code});
    },
  );
});
