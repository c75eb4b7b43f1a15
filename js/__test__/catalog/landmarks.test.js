import {
  CONSTRUCTED_POINTS,
  LANDMARKS,
  LANDMARK_GROUPS,
  getConstructedPoint,
  getLandmark,
  sortLandmarkCodes,
} from '../../catalog/landmarks';
import {CLASS_I_CASE} from '../fixtures/syntheticCases';

const codes = LANDMARKS.map(({code}) => code);

it('defines each landmark of a complete tracing once', () => {
  expect([...codes].sort()).toEqual(Object.keys(CLASS_I_CASE.points).sort());
});

it('prompts for sella and nasion first', () => {
  expect(codes.slice(0, 2)).toEqual(['S', 'N']);
});

it('prompts for the landmarks group by group', () => {
  const groupIds = LANDMARKS.map(({group}) => group).filter((group, index, groups) => group !== groups[index - 1]);
  expect(groupIds).toEqual(LANDMARK_GROUPS.map(({id}) => id));
});

it('keeps every description short enough for the prompt panel', () => {
  expect(LANDMARKS.filter(({description}) => description.length > 130)).toEqual([]);
});

it('constructs points from placed landmarks only', () => {
  const inputCodes = CONSTRUCTED_POINTS.flatMap(({landmarkCodes}) => landmarkCodes);
  expect(inputCodes.filter((code) => !getLandmark(code))).toEqual([]);
});

it('looks up a constructed point apart from the placed landmarks', () => {
  expect(getConstructedPoint('Xi').name).toBe('Centre of the ramus');
  expect(getLandmark('Xi')).toBeUndefined();
});

it('sorts codes into prompt order without duplicates', () => {
  expect(sortLandmarkCodes(['Me', 'A', 'S', 'Me', 'N'])).toEqual(['S', 'N', 'A', 'Me']);
});
