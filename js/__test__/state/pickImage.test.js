import {MAX_FILE_BYTES} from '../../core/import/imageLimits';
import {discardImage, pickImage} from '../../state/imageThunks';
import {createTestApp} from '../support/createTestApp';
import {createGrayImage, createJpegWithDeclaredSize} from '../support/testImages';

const createAppWithFile = (bytes, options) =>
  createTestApp({isUnlocked: true, chooseFile: async () => bytes && {name: 'scan', bytes}, ...options});

const createPng = () => createGrayImage(30, 20).png().toBuffer();
const pickFromFiles = (app) => app.runThunk(pickImage({source: 'files'}));

it('resolves to null when the user cancels', async () => {
  expect(await pickFromFiles(await createAppWithFile(null))).toBeNull();
});

it('downsizes a large image to 4096 pixels on its longer side', async () => {
  const app = await createAppWithFile(await createJpegWithDeclaredSize(6144, 8192));
  expect(await pickFromFiles(app)).toMatchObject({widthPx: 3072, heightPx: 4096, isDownsized: true});
});

it('keeps a 16-bit PNG within the 100 MiB bitmap that Android can draw', async () => {
  const app = await createAppWithFile(await createGrayImage(4000, 4000).toColorspace('grey16').png().toBuffer());
  const {widthPx, heightPx} = await pickFromFiles(app);
  expect(widthPx * heightPx * 8).toBeLessThan(100 * 1024 * 1024);
});

it('refuses a copy that the image library wrote only in part', async () => {
  const renderBytes = async (bytes) => ({bytes: bytes.subarray(0, -20), widthPx: 30, heightPx: 20});
  const app = await createAppWithFile(await createPng(), {renderBytes});
  await expect(pickFromFiles(app)).rejects.toMatchObject({code: 'imageUnreadable'});
  expect(app.device.temporaryFiles.size).toBe(0);
});

it.each(['fileEmpty', 'fileTooLarge'])("passes on the picker's error code %s", async (code) => {
  const app = await createAppWithFile(null, {chooseFile: () => Promise.reject({code})});
  await expect(pickFromFiles(app)).rejects.toMatchObject({code});
});

it('takes the size from the processor, which applies the orientation, and not from the header', async () => {
  const renderBytes = async (bytes) => ({bytes, widthPx: 20, heightPx: 30});
  const app = await createAppWithFile(await createPng(), {renderBytes});
  expect(await pickFromFiles(app)).toMatchObject({widthPx: 20, heightPx: 30});
});

it('rejects 95 megapixels without decoding them', async () => {
  const renderBytes = jest.fn();
  const app = await createAppWithFile(await createJpegWithDeclaredSize(9500, 10000), {renderBytes});
  await expect(pickFromFiles(app)).rejects.toMatchObject({code: 'tooManyPixels'});
  expect(renderBytes).not.toHaveBeenCalled();
});

it('accepts a file of exactly 20 MB', async () => {
  const app = await createAppWithFile(Buffer.concat([await createPng()], MAX_FILE_BYTES));
  expect(await pickFromFiles(app)).toMatchObject({format: 'png'});
});

it('rejects a larger file without reading it, and deletes its copy', async () => {
  const app = await createAppWithFile(Buffer.alloc(MAX_FILE_BYTES + 1));
  const readBytes = jest.spyOn(app.services.fileSystem, 'readBytes');
  await expect(pickFromFiles(app)).rejects.toMatchObject({code: 'fileTooLarge'});
  expect([readBytes.mock.calls.length, app.device.temporaryFiles.size]).toEqual([0, 0]);
});

it('leaves no file when the thumbnail cannot be rendered', async () => {
  const renderBytes = jest
    .fn()
    .mockResolvedValueOnce({bytes: await createPng()})
    .mockRejectedValue(new Error());
  const app = await createAppWithFile(await createPng(), {renderBytes});
  await expect(pickFromFiles(app)).rejects.toMatchObject({code: 'imageUnreadable'});
  expect(app.device.temporaryFiles.size).toBe(0);
});

it('leaves no file when a picked image is discarded', async () => {
  const app = await createAppWithFile(await createPng());
  await app.runThunk(discardImage(await pickFromFiles(app)));
  expect(app.device.temporaryFiles.size).toBe(0);
});

it('still imports from files when photo permission is denied', async () => {
  const app = await createAppWithFile(await createPng());
  app.services.setSwitches({isPermissionDenied: true});
  await expect(app.runThunk(pickImage({source: 'library'}))).rejects.toMatchObject({code: 'permissionDenied'});
  expect(await pickFromFiles(app)).toMatchObject({widthPx: 30});
});

it('names full storage when the picker cannot copy the file', async () => {
  const app = await createAppWithFile(await createPng());
  app.services.setSwitches({isStorageFull: true});
  await expect(pickFromFiles(app)).rejects.toMatchObject({code: 'storageFull'});
});
