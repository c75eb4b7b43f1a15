import {Directory, File, Paths} from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import {fileSystem} from '../../services/fileSystem';

// jest-expo backs expo-file-system with the in-memory file system that the library ships.
jest.mock('react-native-blob-util', () => ({ios: {excludeFromBackupKey: jest.fn()}}));

const TEMPORARY_DIRECTORY = new Directory(Paths.document.parentDirectory, 'tmp');
const UUID = '0B5E7A1C-93D2-4F6B-8A47-1C2D3E4F5A6B';

function createFile(directory, path) {
  const file = new File(directory, path);
  file.create({intermediates: true, overwrite: true});
  file.write('abc');
  return file;
}

const storeTestFile = (path) => fileSystem.storeFile(createFile(Paths.cache, 'source').uri, path);

it('stores a copy under a relative path', async () => {
  await storeTestFile('stored/a.jpg');
  expect(await fileSystem.listFiles('stored')).toEqual(['a.jpg']);
});

it('excludes the directory of a stored file from iCloud backup', async () => {
  await storeTestFile('records/b.jpg');
  expect(BlobUtil.ios.excludeFromBackupKey.mock.lastCall[0]).toMatch(/^\/.*\/records\/?$/);
});

it('lists nothing for an absent directory', async () => {
  expect(await fileSystem.listFiles('absent')).toEqual([]);
});

it('gives no size for an absent file', async () => {
  expect(await fileSystem.getFileSize(fileSystem.getUri('absent.pdf'))).toBeNull();
});

it('deletes an absent file without an error', async () => {
  await expect(fileSystem.deleteFile('absent.pdf')).resolves.toBeUndefined();
});

it('copies a stored file into the cache under a name with spaces and another script', async () => {
  await storeTestFile('records/c.pdf');
  const uri = await fileSystem.copyToCache('records/c.pdf', 'Иван #1.pdf');
  expect(await fileSystem.getFileSize(uri)).toBe(3);
});

describe('a copy for another app', () => {
  async function shareTestFile(path) {
    await storeTestFile(path);
    return fileSystem.copyToCache(path, 'Steiner.pdf');
  }

  it('is not overwritten by the copy of another file under the same name', async () => {
    expect(await shareTestFile('records/d.pdf')).not.toBe(await shareTestFile('records/e.pdf'));
  });

  it('is deleted with its stored file', async () => {
    const uri = await shareTestFile('records/d.pdf');
    await fileSystem.deleteFile('records/d.pdf');
    expect(await fileSystem.getFileSize(uri)).toBeNull();
  });

  it('survives clearTemporaryFiles', async () => {
    const uri = await shareTestFile('records/d.pdf');
    await fileSystem.clearTemporaryFiles();
    expect(await fileSystem.getFileSize(uri)).toBe(3);
  });

  it('is deleted by clearSharedCopies', async () => {
    const uri = await shareTestFile('records/d.pdf');
    await fileSystem.clearSharedCopies();
    expect(await fileSystem.getFileSize(uri)).toBeNull();
  });
});

it.each(
  [
    [Paths.cache, `${UUID}/import`],
    [Paths.cache, 'ImageManipulator/a.jpg'],
    [Paths.cache, 'rn_image_picker_lib_temp_1.jpg'],
    [TEMPORARY_DIRECTORY, `${UUID}.jpg`],
    [TEMPORARY_DIRECTORY, 'app.turcica-Inbox/a.png'],
    [TEMPORARY_DIRECTORY, 'report-1.pdf'],
  ].map(([directory, path]) => ({directory, path})),
)('clears the temporary copy $path', async ({directory, path}) => {
  const file = createFile(directory, path);
  await fileSystem.clearTemporaryFiles();
  expect(file.exists).toBe(false);
});

it('keeps cache entries that hold no patient data', async () => {
  const file = createFile(Paths.cache, 'ExponentAsset-1.ttf');
  await fileSystem.clearTemporaryFiles();
  expect(file.exists).toBe(true);
});
