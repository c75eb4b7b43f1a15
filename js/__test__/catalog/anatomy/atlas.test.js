import {ATLAS, ATLAS_CASE} from '../../../catalog/anatomy';
import {LANDMARKS} from '../../../catalog/landmarks';
import {measureCase} from '../../../catalog/measurements';
import {sampleOutline} from '../../../core/anatomy/spline';
import {measureSignedDistance} from '../../../core/geometry/lines';
import {computeDotProduct, measureDistance, normalizeVector, subtractVectors} from '../../../core/geometry/vectors';

const TOLERANCE_MM = 0.15;
const INTERIOR_CODES = ['S', 'MxC', 'U6A', 'L6A', 'D', 'CoC', 'DC'];
const {points} = ATLAS;

const getStructures = (code) => ATLAS.structures.filter(({landmarkCodes}) => landmarkCodes.includes(code));

function sampleAround(code, radiusMm) {
  const samples = sampleOutline(getStructures(code)[0], 40);
  return samples.filter((sample) => measureDistance(sample, points[code]) < radiusMm);
}

it('assigns every landmark to a structure', () => {
  expect(ATLAS.codes.filter((code) => getStructures(code).length === 0)).toEqual([]);
});

it('puts every landmark but the centres on the outline of each of its structures', () => {
  const isOffOutline = (code) => getStructures(code).some(({nodes}) => nodes.every((node) => node.code !== code));
  expect(ATLAS.codes.filter(isOffOutline)).toEqual(INTERIOR_CODES);
});

it('gives each rigid structure the segment of its landmarks', () => {
  const rigidLandmarks = LANDMARKS.filter(({code, group}) => group !== 'softTissue' && code !== 'Ar');
  const mismatches = rigidLandmarks.filter(({code, segment}) => getStructures(code)[0].segment !== segment);
  expect(mismatches).toEqual([]);
});

describe.each([
  ['highest', {x: 0, y: -1}, ['Po', 'RO', 'Cl', 'C2ap']],
  ['lowest', {x: 0, y: 1}, ['Or', 'Si', 'Ba', 'Ptm', 'Me', 'R3', 'C0']],
  ['most anterior', {x: 1, y: 0}, ['ANS', 'Pog', 'U1L', 'L1L', 'U6M', 'L6M', 'SoftG', 'Prn', 'Ls', 'Li', 'SoftPog']],
  ['most posterior', {x: -1, y: 0}, ['Sp', 'PNS', 'Tub', 'A', 'U6D', 'L6D', 'CoP', 'R1', 'SoftN', 'SoftB']],
  ['most posterosuperior', {x: -1, y: -1}, ['Co']],
  ['most anteroinferior', {x: 1, y: 1}, ['Gn']],
])('the %s point of its outline', (_, direction, codes) => {
  it.each(codes)('is %s', (code) => {
    const getExcess = (sample) => computeDotProduct(subtractVectors(sample, points[code]), normalizeVector(direction));
    expect(Math.max(...sampleAround(code, 4).map(getExcess))).toBeLessThan(TOLERANCE_MM);
  });
});

it.each([
  ['GoInf', 'Me'],
  ['GoPost', 'Ar'],
  ['C2tg', 'C2lp'],
])('puts %s where a line from %s touches the outline', (code, originCode) => {
  const tangent = {start: points[originCode], end: points[code]};
  const distances = sampleAround(code, 8).map((sample) => measureSignedDistance(sample, tangent));
  expect(Math.min(Math.max(...distances), -Math.min(...distances))).toBeLessThan(TOLERANCE_MM);
});

it('puts Go on the bisector of the two gonial tangents', () => {
  const getDistance = (start, end) => Math.abs(measureSignedDistance(points.Go, {start, end}));
  expect(getDistance(points.Ar, points.GoPost)).toBeCloseTo(getDistance(points.Me, points.GoInf), 1);
});

it('puts DC on Ba–N', () => {
  expect(measureSignedDistance(points.DC, {start: points.Ba, end: points.N})).toBeCloseTo(0, 1);
});

it('squares the ramus points with the Frankfort horizontal', () => {
  expect(points.Or.y).toBe(points.Po.y);
  expect(points.R2.y).toBeCloseTo(points.R1.y, 1);
  expect(points.R4.x).toBeCloseTo(points.R3.x, 1);
});

it('measures as a Class I face', () => {
  const {sna, anb} = measureCase(ATLAS_CASE, ['sna', 'anb']);
  expect(sna).toBeCloseTo(81.6, 0);
  expect(anb).toBeCloseTo(2.4, 0);
});
