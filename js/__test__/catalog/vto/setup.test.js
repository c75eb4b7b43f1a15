import {analyzeCase} from '../../../catalog/analysis';
import {SYSTEMS, getSystem} from '../../../catalog/systems';
import {measureCase} from '../../../catalog/measurements';
import {createVtoSetup} from '../../../catalog/vto';
import {subtractVectors} from '../../../core/geometry/vectors';
import {simulateMoves} from '../../../core/vto/simulateMoves';
import {toAxisComponents} from '../../../core/vto/transforms';
import {expectCloseValues} from '../../fixtures/expectCloseValues';
import {CLASS_I_CASE, keepLandmarks, mirrorCase, omitLandmarks} from '../../fixtures/syntheticCases';

const ADVANCE = [{segment: 'mandible', dxMm: 3}];
const STEINER_CASE = keepLandmarks(CLASS_I_CASE, getSystem('steiner').requiredLandmarkCodes);

it.each([
  [[], 'functionalOcclusalPlane'],
  [['U4C'], 'frankfortHorizontal'],
  [['U4C', 'Po'], 'bisectedOcclusalPlane'],
  [['U6C', 'Po'], 'constructedHorizontal'],
])('without %j moves along the %s', (omittedCodes, axisId) => {
  expect(createVtoSetup(omitLandmarks(CLASS_I_CASE, omittedCodes)).axis.id).toBe(axisId);
});

it.each([CLASS_I_CASE, mirrorCase(CLASS_I_CASE)])('levels the constructed horizontal with Frankfort', (tracedCase) => {
  expect(createVtoSetup(omitLandmarks(tracedCase, ['U6C', 'Po'])).axis.forward.y).toBeCloseTo(0, 1);
});

it('pivots the mandible on Co when CoC is not placed', () => {
  expect(createVtoSetup(omitLandmarks(CLASS_I_CASE, ['CoC'])).segments.mandible.pivot).toEqual(CLASS_I_CASE.points.Co);
});

it('pivots an incisor 68% of the way from its tip to its apex', () => {
  expectCloseValues(createVtoSetup(CLASS_I_CASE).segments.upperIncisor.pivot, {
    x: 1610 - 0.68 * 85,
    y: 1330 - 0.68 * 220,
  });
});

it.each([
  ['upperMolar', 11],
  ['lowerMolar', -11],
])('pivots the %s %d mm above the occlusal plane', (segment, dyMm) => {
  const setup = createVtoSetup(CLASS_I_CASE);
  const offset = subtractVectors(setup.segments[segment].pivot, setup.constructedPoints.OcM);
  expectCloseValues(toAxisComponents(offset, setup), {dyMm});
});

it('asks for the centre of the condyle before a Steiner tracing can rotate the mandible', () => {
  const expectedSegment = {canTranslate: true, canRotate: false, missingCodes: ['CoC']};
  expect(createVtoSetup(STEINER_CASE).segments.mandible).toMatchObject(expectedSegment);
});

it('asks for an incisor’s tip to translate it, and for its apex too to rotate it', () => {
  const setup = createVtoSetup(keepLandmarks(CLASS_I_CASE, ['S', 'N', 'A', 'B']));
  expect(setup.segments.lowerIncisor).toMatchObject({
    canTranslate: false,
    canRotate: false,
    missingTranslationCodes: ['L1T'],
    missingCodes: ['L1T', 'L1A'],
  });
});

it('simulates nothing on an empty tracing', () => {
  const emptyCase = {points: {}, mmPerPx: 0.1};
  expect(simulateMoves(createVtoSetup(emptyCase), ADVANCE)).toMatchObject({
    simulatedCase: emptyCase,
    outcome: null,
    notes: [],
  });
});

it('rotates but does not translate without a calibration', () => {
  const setup = createVtoSetup({...CLASS_I_CASE, mmPerPx: null});
  const {placements} = simulateMoves(setup, [{segment: 'mandible', dxMm: 3, rotDeg: -2}]);
  expect(placements.mandible.move).toEqual({segment: 'mandible', dxMm: 0, dyMm: 0, rotDeg: -2});
});

it('raises SNB in the analysis of a Steiner tracing when the mandible advances', () => {
  const {simulatedCase} = simulateMoves(createVtoSetup(STEINER_CASE), ADVANCE);
  const {rowsById} = analyzeCase(getSystem('steiner'), simulatedCase, {decimalSeparator: '.'});
  expect(rowsById.snb.value - measureCase(STEINER_CASE).snb).toBeCloseTo(1.7, 1);
});

it.each(SYSTEMS)('can advance the mandible from the required landmarks of $id', ({requiredLandmarkCodes}) => {
  expect(createVtoSetup(keepLandmarks(CLASS_I_CASE, requiredLandmarkCodes)).segments.mandible.canTranslate).toBe(true);
});
