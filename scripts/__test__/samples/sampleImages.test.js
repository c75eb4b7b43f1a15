import fs from 'node:fs';
import sharp from 'sharp';
import {isFacingLeft} from '../../../js/catalog/measurements';
import {SAMPLES} from '../../../js/catalog/samples';
import {sumNumbers} from '../../../js/core/geometry/scalars';
import {getImagePaths} from '../../samples/writeImages';

const MAXIMUM_IMAGE_BYTES = 600000;
const MAXIMUM_THUMBNAIL_BYTES = 40000;

it('bundles the image and thumbnail of every sample under its id', () => {
  const expectedEntries = SAMPLES.map(({id}) => {
    const {imagePath, thumbnailPath} = getImagePaths(id);
    [imagePath, thumbnailPath].forEach((assetPath) => jest.doMock(assetPath, () => assetPath));
    return [id, {image: imagePath, thumbnail: thumbnailPath}];
  });
  expect(require('../../../js/image/sampleImages').SAMPLE_IMAGES).toEqual(Object.fromEntries(expectedEntries));
});

describe.each(SAMPLES)('image of $id', (sample) => {
  const {imagePath, thumbnailPath} = getImagePaths(sample.id);
  let pixels;
  const getPixel = (x, y) => pixels[Math.floor(y) * sample.widthPx + Math.floor(x)];

  /** Returns the y of the brightness centroid within half a millimetre above and below `point`. */
  function findTickCenter({x, y}) {
    const radius = Math.round(0.5 / sample.mmPerPx);
    const rowCenters = Array.from({length: 2 * radius + 1}, (_, index) => Math.floor(y) - radius + index + 0.5);
    const values = rowCenters.map((rowCenter) => getPixel(x, rowCenter));
    const weights = values.map((value) => (value - Math.min(...values)) ** 2);
    return sumNumbers(weights.map((weight, index) => weight * rowCenters[index])) / sumNumbers(weights);
  }

  beforeAll(async () => {
    pixels = await sharp(imagePath).grayscale().raw().toBuffer();
  });

  it('is smaller than 600 KB', () => {
    expect(fs.statSync(imagePath).size).toBeLessThan(MAXIMUM_IMAGE_BYTES);
  });

  it('has a thumbnail smaller than 40 KB', () => {
    expect(fs.statSync(thumbnailPath).size).toBeLessThan(MAXIMUM_THUMBNAIL_BYTES);
  });

  it('has the dimensions of its case', async () => {
    expect(await sharp(imagePath).metadata()).toMatchObject({width: sample.widthPx, height: sample.heightPx});
  });

  it.each([0, 1])('shows a ruler tick within half a pixel of calibration point %d', (index) => {
    expect(findTickCenter(sample.calibPoints[index])).toBeCloseTo(sample.calibPoints[index].y, 0);
  });

  it('shows the edge of the nose within 0.4 mm of Prn', () => {
    const {x, y} = sample.referencePoints.Prn;
    const forwardStep = (isFacingLeft(sample.referencePoints) ? -0.4 : 0.4) / sample.mmPerPx;
    expect(getPixel(x - forwardStep, y) - getPixel(x + forwardStep, y)).toBeGreaterThan(12);
  });
});
