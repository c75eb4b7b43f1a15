import sharp from 'sharp';
import {createDicomFile, createGrayImage} from '../js/__test__/support/testImages';
import errorMessages from '../json/locales/en/errors.json';
import {loadScenario, openApp} from './support/browser';
import {createMarkedImage, findMarkerCenter, MARKER_CENTER, UPRIGHT_SIZE} from './support/importFiles';
import {getControl, getVisibleText, pressControl, waitForText} from './support/queries';

const EDITOR_SCENARIO = {isUnlocked: true, routes: [{name: 'home'}, {name: 'patientEditor'}]};
const UPRIGHT_RESULT = {...UPRIGHT_SIZE, marker: MARKER_CENTER};

const getLabelField = (page) => getControl(page, /^Patient label/, 'textbox');

async function chooseFile(page, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, 'Files')]);
  await chooser.setFiles({name, mimeType: 'application/octet-stream', buffer});
}

/** Saves a new patient with the file through the editor. Returns the stored cephalogram and its image's bytes. */
async function importFile(page, name, buffer) {
  await loadScenario(page, EDITOR_SCENARIO);
  await getLabelField(page).fill('Import');
  await chooseFile(page, name, buffer);
  await pressControl(page, 'Save and calibrate');
  const handle = await page.waitForFunction(
    () => Object.values(window.preview.readRecords()).find((record) => record.cephalogram)?.cephalogram,
  );
  const cephalogram = await handle.jsonValue();
  const bytes = await page.evaluate((path) => window.preview.readFile(path), cephalogram.imagePath);
  return {cephalogram, bytes: Buffer.from(bytes)};
}

/** Imports each pipeline of `imagesByName` under its name, and returns each stored size and marker position. */
async function importMarkedImages(imagesByName) {
  const page = await openApp();
  const results = {};
  for (const [name, image] of Object.entries(imagesByName)) {
    const {cephalogram, bytes} = await importFile(page, name, await image.toBuffer());
    results[name] = {width: cephalogram.widthPx, height: cephalogram.heightPx, marker: await findMarkerCenter(bytes)};
  }
  return results;
}

const createUprightResults = (imagesByName) =>
  Object.fromEntries(Object.keys(imagesByName).map((name) => [name, UPRIGHT_RESULT]));

it('stores a marked pixel at the same coordinates for EXIF orientations 1 to 8', async () => {
  const images = Object.fromEntries(
    [1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => [
      `orientation${orientation}.jpg`,
      createMarkedImage(orientation).withMetadata({orientation}).jpeg(),
    ]),
  );
  expect(await importMarkedImages(images)).toEqual(createUprightResults(images));
});

it('stores the same image from each PNG and JPEG variant, whatever its name', async () => {
  const images = {
    'GREYSCALE.PNG': createMarkedImage().toColorspace('b-w').png(),
    '16-bit without extension': createMarkedImage().toColorspace('grey16').png(),
    'palette named as.jpg': createMarkedImage().png({palette: true}),
    'transparent 50% #1?.png': createMarkedImage().ensureAlpha(0.8).png(),
    'progressive снимок صورة.JPEG': createMarkedImage().jpeg({progressive: true}),
    'CMYK 頭部.jpg': createMarkedImage().toColorspace('cmyk').jpeg(),
  };
  expect(await importMarkedImages(images)).toEqual(createUprightResults(images));
});

it("downsizes a camera's photo and stores it without its metadata", async () => {
  const photo = createGrayImage(5712, 4284).withMetadata({orientation: 6});
  const buffer = await photo
    .withExifMerge({IFD0: {Artist: 'Patient Name'}})
    .jpeg()
    .toBuffer();
  const {cephalogram, bytes} = await importFile(await openApp(), 'IMG_0001.JPG', buffer);
  const {width, height, exif} = await sharp(bytes).metadata();
  expect(cephalogram).toMatchObject({widthPx: 3072, heightPx: 4096});
  expect({width, height, exif}).toEqual({width: 3072, height: 4096, exif: undefined});
});

it('names the cause of each rejected file, and keeps the typed label and no copy', async () => {
  const jpeg = await createMarkedImage().jpeg().toBuffer();
  const png = await createMarkedImage().png().toBuffer();
  const buffersByErrorCode = {
    fileEmpty: Buffer.alloc(0),
    fileTruncated: jpeg.subarray(0, -40),
    dicomFormat: createDicomFile(),
    unsupportedFormat: await createMarkedImage().tiff().toBuffer(),
    imageUnreadable: Buffer.from(png).fill(0, 33, png.length - 12),
    tooManyPixels: await createGrayImage(9500, 10000).jpeg({optimiseCoding: false}).toBuffer(),
    fileTooLarge: Buffer.concat([jpeg], 21 * 1024 * 1024),
  };
  const page = await openApp({scenario: EDITOR_SCENARIO});
  await getLabelField(page).fill('Typed label');

  for (const [errorCode, buffer] of Object.entries(buffersByErrorCode)) {
    await chooseFile(page, 'scan.jpg', buffer);
    await waitForText(page, errorMessages[errorCode]);
  }

  expect(await getLabelField(page).inputValue()).toBe('Typed label');
  expect(await page.evaluate(() => window.preview.countTemporaryFiles())).toBe(0);
  expect(await getVisibleText(page, 'Save and calibrate').count()).toBe(0);
});
