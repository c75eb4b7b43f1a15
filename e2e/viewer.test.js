import sharp from 'sharp';
import {getSample} from '../js/catalog/samples';
import {measureDistance} from '../js/core/geometry/vectors';
import {toImagePoint} from '../js/core/viewer/viewTransform';
import {openApp} from './support/browser';
import {DEVICES} from './support/devices';
import {getControl, pressControl, waitForText} from './support/queries';
import {addPatient, createStripedImage, openTracing, readLoupeBox, readStoredPoints} from './support/tracing';
import {createViewerInput, offsetPoint} from './support/viewerInput';

const {referencePoints, widthPx, heightPx} = getSample('adam');
const UNGUIDED = {settings: {isGuidedViewEnabled: false, dismissedHintIds: ['tracing']}};

const getBoxCenter = ({x, y, width, height}) => ({x: x + width / 2, y: y + height / 2});

/** Returns the grey levels of a short row of screen pixels that starts at `point`. */
async function readGrayLevels(page, {x, y}) {
  const screenshot = await page.screenshot({clip: {x, y, width: 24, height: 1}});
  return [...(await sharp(screenshot).grayscale().raw().toBuffer())];
}

test('a new tracing opens with the whole image in view', async () => {
  const {view, readViewerBox} = await openTracing(await openApp(), {pointCount: 0});
  const box = await readViewerBox();
  expect(view.scale).toBeCloseTo(Math.min(box.width / widthPx, box.height / heightPx), 4);
  expect(measureDistance(toImagePoint(getBoxCenter(box), view), {x: widthPx / 2, y: heightPx / 2})).toBeLessThan(1);
});

test('the stored point is within one image pixel of the contact at every zoom', async () => {
  const page = await openApp();
  const {finger, center, readView} = await openTracing(page, {pointCount: 0}, UNGUIDED);
  for (const [index, code] of ['S', 'N', 'A', 'U1T'].entries()) {
    const contact = offsetPoint(center, -70.5 + 31 * index, 43.25);
    const view = await readView();
    await finger.tapPoint(contact);
    expect(measureDistance((await readStoredPoints(page))[code], toImagePoint(contact, view))).toBeLessThan(1);
    await finger.pinchContacts(center, 50, 200);
  }
  expect((await readView()).scale).toBeCloseTo(8);
  expect(Object.keys(await readStoredPoints(page))).toHaveLength(4);
});

test('a rotation keeps the view, and points are as exact afterwards', async () => {
  const page = await openApp();
  const {finger, center, readView, readCenter} = await openTracing(page, {pointCount: 0}, UNGUIDED);
  await finger.pinchContacts(offsetPoint(center, 30, -40), 60, 180);
  const centeredPoint = toImagePoint(center, await readView());

  await page.setViewportSize({width: DEVICES.phone.height, height: DEVICES.phone.width});
  await page.waitForTimeout(300);
  await finger.tapPoint(await readCenter());
  expect(measureDistance((await readStoredPoints(page)).S, centeredPoint)).toBeLessThan(1);
});

test('a marker grabbed 15 points off centre moves without a jump, and the loupe shows the stored position', async () => {
  const page = await openApp();
  const {finger, locate, view} = await openTracing(page, {pointCount: 2}, UNGUIDED);
  const start = offsetPoint(await locate(referencePoints.S), 15, 0);
  await finger.slideContact(start, offsetPoint(start, 20, 30));
  const loupeCenter = getBoxCenter(await readLoupeBox(page));
  const {x, y, width} = await page.getByTestId('loupeImage').boundingBox();
  await finger.endContact();

  const {S} = await readStoredPoints(page);
  expect(measureDistance(S, offsetPoint(referencePoints.S, 20 / view.scale, 30 / view.scale))).toBeLessThan(1);
  expect(measureDistance(S, toImagePoint(loupeCenter, {x, y, scale: width / widthPx}))).toBeLessThan(1);
});

test.each([false, true])(
  'the loupe stays in view and clear of the finger in each corner (left-handed: %s)',
  async (isLeftHanded) => {
    const page = await openApp();
    const {finger, center, readViewerBox} = await openTracing(page, {pointCount: 2}, {settings: {isLeftHanded}});
    const box = await readViewerBox();
    await finger.startContact(center);
    expect(getBoxCenter(await readLoupeBox(page)).x > center.x).toBe(isLeftHanded);

    for (const [xSign, ySign] of [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
    ]) {
      const corner = offsetPoint(center, xSign * (box.width / 2 - 2), ySign * (box.height / 2 - 2));
      await finger.moveContact(corner);
      const loupe = await readLoupeBox(page);
      const loupeCenter = getBoxCenter(loupe);
      expect(Math.abs(loupeCenter.x - center.x)).toBeLessThan((box.width - loupe.width) / 2);
      expect(Math.abs(loupeCenter.y - center.y)).toBeLessThan((box.height - loupe.height) / 2);
      expect(measureDistance(loupeCenter, corner)).toBeGreaterThan(loupe.width / 2 + 22);
    }
  },
);

test('one-pixel stripes of a 2,400-pixel image stay resolved when zoomed and in the loupe', async () => {
  const page = await openApp({scenario: {isUnlocked: true}});
  await addPatient(page, await createStripedImage(2400, 2400));
  const {finger, readCenter, readView} = await createViewerInput(page);
  const center = await readCenter();
  await finger.pinchContacts(center, 40, 240);
  await finger.pinchContacts(center, 40, 240);
  await readView();
  await finger.startContact(center);
  const loupeCenter = getBoxCenter(await readLoupeBox(page));

  for (const point of [offsetPoint(center, 40, 60), offsetPoint(loupeCenter, 10, 20)]) {
    const levels = await readGrayLevels(page, point);
    expect(Math.max(...levels) - Math.min(...levels)).toBeGreaterThan(180);
  }
});

test('invert applies to the image and to the loupe', async () => {
  const page = await openApp();
  const {finger, center} = await openTracing(page, {pointCount: 2});
  const readLevels = async () => {
    await finger.startContact(center);
    const loupeCenter = getBoxCenter(await readLoupeBox(page));
    const [imageLevel] = await readGrayLevels(page, offsetPoint(center, -60, 90));
    const [loupeLevel] = await readGrayLevels(page, offsetPoint(loupeCenter, 10, 20));
    await finger.cancelContact();
    return [imageLevel, loupeLevel];
  };
  const levels = await readLevels();
  await pressControl(page, 'Adjust image');
  await pressControl(page, 'Invert', 'switch');
  await pressControl(page, 'Close');

  const invertedLevels = await readLevels();
  expect(invertedLevels.map((level, index) => level + levels[index])).toEqual([
    expect.closeTo(255, -1),
    expect.closeTo(255, -1),
  ]);
});

test('the brightness slider brightens the image', async () => {
  const page = await openApp();
  const {center} = await openTracing(page, {pointCount: 2});
  const point = offsetPoint(center, -100, -100);
  const [level] = await readGrayLevels(page, point);
  await pressControl(page, 'Adjust image');
  const slider = getControl(page, 'Brightness', 'slider');
  await slider.hover();
  const {width, height} = await slider.boundingBox();
  await slider.click({position: {x: 0.75 * width, y: height / 2}});
  await waitForText(page, '+50');
  expect((await readGrayLevels(page, point))[0]).toBeCloseTo(Math.min(level * Math.sqrt(3), 255), -1);
});
