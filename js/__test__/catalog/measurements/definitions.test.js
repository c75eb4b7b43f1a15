import {CONSTRUCTED_POINTS, getLandmark} from '../../../catalog/landmarks';
import {MEASUREMENTS, getConstructedPoints} from '../../../catalog/measurements';
import {CLASS_I_CASE, keepLandmarks} from '../../fixtures/syntheticCases';

const MAX_SHORT_NAME_LENGTH = 13;
const sentence = expect.stringMatching(/^[A-Z].+\.$/);

it('has unique ids', () => {
  expect(new Set(MEASUREMENTS.map(({id}) => id)).size).toBe(MEASUREMENTS.length);
});

it('gives every measurement a name, a unit and its three texts', () => {
  const unit = expect.stringMatching(/^(°|mm|%|ratio|index)$/);
  const expectedFields = {name: expect.any(String), unit, definition: sentence, high: sentence, low: sentence};
  expect(MEASUREMENTS).toMatchObject(MEASUREMENTS.map(() => expectedFields));
});

it('keeps short names short enough for a chart label', () => {
  expect(MEASUREMENTS.map(({shortName}) => shortName).filter((name) => name.length > MAX_SHORT_NAME_LENGTH)).toEqual(
    [],
  );
});

it('leaves the unit out of short names, because the value that follows carries it', () => {
  expect(MEASUREMENTS.filter(({shortName}) => /(\bmm|°|%)$/.test(shortName))).toEqual([]);
});

it('refers only to landmarks of the catalog', () => {
  expect(MEASUREMENTS.flatMap(({landmarkCodes}) => landmarkCodes).filter((code) => !getLandmark(code))).toEqual([]);
});

it.each(CONSTRUCTED_POINTS)('constructs $code from the landmarks that the glossary lists', ({code, landmarkCodes}) => {
  expect(getConstructedPoints(keepLandmarks(CLASS_I_CASE, landmarkCodes))).toHaveProperty(code);
});
