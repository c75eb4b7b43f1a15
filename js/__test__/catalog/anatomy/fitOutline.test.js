import {findMissedCodes, findSelfCrossingIds} from '../../../../scripts/guidance/evaluateCases';
import {ATLAS, fitOutline} from '../../../catalog/anatomy';
import {SYSTEMS} from '../../../catalog/systems';
import {measureDistance} from '../../../core/geometry/vectors';
import {
  CLASS_II_CASE,
  CLASS_I_CASE,
  SYNTHETIC_CASES,
  keepLandmarks,
  mirrorCase,
  omitLandmarks,
  shiftLandmark,
} from '../../fixtures/syntheticCases';

const TWEED_TRIANGLE_CODES = ['Or', 'Po', 'Me', 'GoInf', 'L1T', 'L1A'];
const LANDMARK_SETS = [
  {id: 'all landmarks', requiredLandmarkCodes: ATLAS.codes},
  {id: "Tweed's triangle", requiredLandmarkCodes: TWEED_TRIANGLE_CODES},
  ...SYSTEMS,
];

const findStructure = (structures, structureId) => structures.find(({id}) => id === structureId);
const fitStructure = ({points}, structureId) => findStructure(fitOutline(points), structureId);

function measureLargestGap(nodes, otherNodes) {
  return Math.max(...nodes.map((node, index) => measureDistance(node, otherNodes[index])));
}

describe.each(SYNTHETIC_CASES)('$id', (tracedCase) => {
  describe.each(LANDMARK_SETS)('with $id', ({requiredLandmarkCodes}) => {
    const {points} = keepLandmarks(tracedCase, requiredLandmarkCodes);

    it('passes through the placed points', () => {
      expect(findMissedCodes(points)).toEqual([]);
    });

    it('does not cross itself', () => {
      expect(findSelfCrossingIds(points)).toEqual([]);
    });
  });
});

it('reproduces the atlas from its sella and nasion', () => {
  const {nodes} = fitStructure(keepLandmarks(ATLAS, ['S', 'N']), 'mandibular_border');
  expect(measureLargestGap(nodes, findStructure(ATLAS.structures, 'mandibular_border').nodes)).toBeLessThan(1e-6);
});

it('fits the mirror image to a mirrored tracing', () => {
  const getNodes = ({points}) => fitOutline(points).flatMap(({nodes}) => nodes);
  const mirroredNodes = Object.values(mirrorCase({points: getNodes(CLASS_II_CASE)}).points);
  expect(measureLargestGap(getNodes(mirrorCase(CLASS_II_CASE)), mirroredNodes)).toBeLessThan(1e-6);
});

it('keeps the proportions of a tipped incisor', () => {
  const tippedCase = shiftLandmark(omitLandmarks(CLASS_I_CASE, ['U1L', 'U1G']), 'U1T', {forwardMm: 7, upMm: 3});
  const getProportions = ({nodes}) =>
    nodes.map((node) => measureDistance(node, nodes[3]) / measureDistance(nodes[0], nodes[9]));
  const expectedProportions = getProportions(findStructure(ATLAS.structures, 'U1'));
  expect(getProportions(fitStructure(tippedCase, 'U1'))).toEqual(
    expectedProportions.map((value) => expect.closeTo(value, 1)),
  );
});

it('starts the alveolar bone on the neck of the incisor', () => {
  const crest = fitStructure(CLASS_II_CASE, 'maxilla').nodes.at(-1);
  const distances = fitStructure(CLASS_II_CASE, 'U1').nodes.map((node) => measureDistance(node, crest));
  expect(Math.min(...distances) * CLASS_II_CASE.mmPerPx).toBeLessThan(1);
});

it('attaches R4 behind GoInf when it is placed there', () => {
  const {points} = CLASS_I_CASE;
  const {nodes} = fitStructure({points: {...points, R4: points.GoInf, GoInf: points.R4}}, 'mandibular_border');
  expect(nodes.map(({code}) => code).filter((code) => ['R4', 'GoInf'].includes(code))).toEqual(['R4', 'GoInf']);
});

it('does not fold a molar whose points contradict each other', () => {
  const {points} = shiftLandmark(CLASS_I_CASE, 'L6DC', {upMm: -11});
  expect(findSelfCrossingIds(points)).toEqual([]);
});

it('leaves a suspect point out of the fit', () => {
  const {points} = CLASS_I_CASE;
  const {nodes} = fitStructure({points: {...points, Pog: points.Po}}, 'symphysis');
  const pogonion = nodes.find(({code}) => code === 'Pog');
  expect(measureDistance(pogonion, points.Pog) * CLASS_I_CASE.mmPerPx).toBeLessThan(2);
});

it('marks every structure without a placed point as estimated', () => {
  const structures = fitOutline(keepLandmarks(CLASS_I_CASE, TWEED_TRIANGLE_CODES).points);
  expect(structures.filter(({isEstimated}) => !isEstimated).map(({id}) => id)).toEqual([
    'external_auditory_meatus',
    'orbital_rim',
    'mandibular_border',
    'symphysis',
    'L1',
  ]);
});

it('draws an optional structure only once its point is placed', () => {
  expect(fitStructure(CLASS_I_CASE, 'hyoid_body').isEstimated).toBe(false);
  expect(fitStructure(omitLandmarks(CLASS_I_CASE, ['H']), 'hyoid_body')).toBeUndefined();
});

it('names the structures of each VTO segment', () => {
  const structures = fitOutline(keepLandmarks(CLASS_I_CASE, TWEED_TRIANGLE_CODES).points);
  expect(Object.fromEntries(structures.filter(({segment}) => segment).map(({id, segment}) => [id, segment]))).toEqual({
    mandibular_border: 'mandible',
    symphysis: 'mandible',
    soft_tissue_profile: 'profile',
    U1: 'upperIncisor',
    L1: 'lowerIncisor',
    U6: 'upperMolar',
    L6: 'lowerMolar',
  });
});

it('gives finite coordinates for points scattered without any anatomy', () => {
  const scatterPoint = (code, index) => [code, {x: (index * 379) % 1000, y: (index * index * 131) % 1000}];
  const nodes = fitOutline(Object.fromEntries(ATLAS.codes.map(scatterPoint))).flatMap((structure) => structure.nodes);
  expect(new Set(nodes.map(({x, y}) => Number.isFinite(x + y)))).toEqual(new Set([true]));
});

it('fits nothing to a single point', () => {
  expect(fitOutline({S: {x: 1, y: 1}})).toEqual([]);
});
