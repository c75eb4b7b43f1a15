import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {imagePicker} from '../../services/imagePicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

describe('pickFromLibrary', () => {
  it('returns the chosen photo', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpg'}]});
    expect(await imagePicker.pickFromLibrary()).toEqual({uri: 'file:///a.jpg', fileName: 'a.jpg'});
  });

  it.each([{didCancel: true}, {assets: []}])('returns null for the reply %j', async (reply) => {
    launchImageLibrary.mockResolvedValue(reply);
    expect(await imagePicker.pickFromLibrary()).toBeNull();
  });

  it.each([
    ['permission', 'permissionDenied'],
    ['others', 'imageUnreadable'],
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
