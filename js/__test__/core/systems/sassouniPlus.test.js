import {analyzeCase} from '../../../catalog/analysis';
import {getSystem} from '../../../catalog/systems';
import {sampleArc} from '../../../core/diagram/signatures/archialConstruction';
import {fitConvergence} from '../../../core/geometry/convergence';
import {measureDistance} from '../../../core/geometry/vectors';
import {classifyPlanes, listPlanes} from '../../../core/systems/sassouniPlus';
import {i18n} from '../../../i18n/i18n';
import {CLASS_I_CASE} from '../../fixtures/syntheticCases';
import {analyzeValues} from '../../support/analyzeValues';

const sassouniPlus = getSystem('sassouni-plus');
const CENTER = {x: -190, y: 0};
const FRONT_HEIGHTS = [-70, 0, 28, 68];

/** Returns four planes, in mm with y down, that pass `rearOffsets` below CENTER. `facing` is −1 for a mirror image. */
function createPlanes(rearOffsets, facing = 1) {
  const [basalPlane, palatal, functionalOcclusalPlane, mandibular] = FRONT_HEIGHTS.map((y, index) => ({
    start: {x: facing * CENTER.x, y: CENTER.y + rearOffsets[index]},
    end: {x: 0, y},
  }));
  const points = {PNS: palatal.start, ANS: palatal.end, GoInf: mandibular.start, Me: mandibular.end};
  return {points, lines: {basalPlane, functionalOcclusalPlane}};
}

function classifyOffsets(rearOffsets, facing) {
  const {points, lines} = createPlanes(rearOffsets, facing);
  return classifyPlanes({}, {tracedCase: {points, mmPerPx: 1}, anatomy: {getLines: () => lines}, t: i18n.t});
}

function fitOffsets(rearOffsets) {
  const {points, lines} = createPlanes(rearOffsets);
  const planes = listPlanes(points, lines);
  return fitConvergence(planes, planes[1]);
}

it('finds O where four planes meet', () => {
  expect(classifyOffsets([0, 0, 0, 0])).toMatchObject({span: expect.closeTo(0), distance: expect.closeTo(190)});
});

it.each([
  [[-25, 0, 0, 0], 'I A'],
  [[0, 25, 0, 0], 'II B'],
  [[0, 0, -25, 0], 'III A'],
  [[0, 0, 0, -25], 'IV A'],
  [[0, 0, 0, 25], 'IV B'],
])('names the type of planes that miss O by %j as %s, whichever way they face', (rearOffsets, expectedType) => {
  expect([1, -1].map((facing) => classifyOffsets(rearOffsets, facing).type)).toEqual([expectedType, expectedType]);
});

it('finds no O for parallel planes', () => {
  expect(classifyOffsets(FRONT_HEIGHTS).isConvergent).toBe(false);
});

it('draws an arc at a constant distance from O', () => {
  const start = {x: -6, y: -52};
  const radii = sampleArc(start, {x: -10, y: 62}, fitOffsets([0, 0, 0, 0])).map((point) =>
    measureDistance(point, CENTER),
  );
  expect(radii).toEqual(radii.map(() => expect.closeTo(measureDistance(start, CENTER))));
});

it('draws an arc as a straight line for parallel planes', () => {
  const points = sampleArc({x: -6, y: -52}, {x: -10, y: 62}, fitOffsets(FRONT_HEIGHTS));
  expect(points.at(-1)).toEqual({x: expect.closeTo(-6), y: expect.closeTo(62)});
});

it('leaves the rows with an unconfirmed construction unflagged', () => {
  const ids = [
    'posteriorVerticalBalance',
    'pnsToCribriformLine',
    'maxillaryLengthExcess',
    'u6ToMidfacialArc',
    'upperAxisBalance',
    'lowerAxisBalance',
    'ramusIncisorBalance',
  ];
  const {rowsById} = analyzeCase(sassouniPlus, CLASS_I_CASE);
  expect(ids.filter((id) => rowsById[id].flag !== 'none')).toEqual([]);
});

it('gives no deviation in SD', () => {
  const rows = Object.values(analyzeCase(sassouniPlus, CLASS_I_CASE).rowsById);
  expect(rows.filter((row) => row.deviationSd !== null)).toEqual([]);
});

it.each([
  [0, 0, 'archial'],
  [5, 6, 'prearchial'],
  [-5, -6, 'postarchial'],
  [1, -6, 'convex'],
  [-3, 4, 'concave'],
])('reads ANS at %d mm and Pog at %d mm as %s', (ansToAnteriorArc, pogToAnteriorArc, expectedCategory) => {
  const {profile} = analyzeValues(sassouniPlus, {ansToAnteriorArc, pogToAnteriorArc}).conclusionsById;
  expect(profile.category).toBe(expectedCategory);
});

it.each([
  [10, true],
  [30, false],
])('at age %d expects menton to descend with growth: %s', (ageYears, expectsGrowth) => {
  const {skeletalVertical} = analyzeValues(sassouniPlus, {anteriorVerticalBalance: 5}, {ageYears}).conclusionsById;
  expect(skeletalVertical.text.includes('with growth')).toBe(expectsGrowth);
});
