import {MEASUREMENTS, getConstructedPoints, getMeasurementGeometry, measureCase} from '../../../catalog/measurements';
import {findPointOnCircle} from '../../../core/geometry/angles';
import {sumNumbers} from '../../../core/geometry/scalars';
import {measureDistance} from '../../../core/geometry/vectors';
import {measureGap} from '../../../core/measurements/segments';
import {expectCloseValues} from '../../fixtures/expectCloseValues';
import {CLASS_I_CASE, SYNTHETIC_CASES, omitLandmarks} from '../../fixtures/syntheticCases';

const selectByType = (types) => MEASUREMENTS.filter(({formula, drawing}) => types.includes((drawing ?? formula).type));
const ANGLES = selectByType(['angle', 'signedAngle', 'fullAngle', 'minimum']);
const LENGTHS = selectByType(['distance', 'pointToLine', 'projection', 'arcOffset']);
const selectKind = (items, kind) => items.filter((item) => item.kind === kind);

describe.each(SYNTHETIC_CASES)('$id', (syntheticCase) => {
  const tracedCase = {...syntheticCase, isNaturalHeadPosition: true};
  const values = measureCase(tracedCase);
  const mapGeometries = (measurements, mapGeometry) =>
    Object.fromEntries(measurements.map(({id}) => [id, mapGeometry(getMeasurementGeometry(id, tracedCase))]));
  const getMagnitudes = (measurements) => Object.fromEntries(measurements.map(({id}) => [id, Math.abs(values[id])]));

  it('draws each angle as one arc that sweeps its value', () => {
    const sweeps = mapGeometries(ANGLES, ({arcs}) => (arcs.length === 1 ? Math.abs(arcs[0].sweepAngle) : null));
    expectCloseValues(sweeps, getMagnitudes(ANGLES));
  });

  it('puts the centre and both ends of each angle’s arc on drawn lines', () => {
    const offLineCounts = mapGeometries(ANGLES, ({lines, arcs: [{center, radius, startAngle, sweepAngle}]}) => {
      const ends = [startAngle, startAngle + sweepAngle].map((angle) => findPointOnCircle(center, radius, angle));
      return [center, ...ends].filter((point) => lines.every((line) => measureGap(point, line) > 0)).length;
    });
    expect(Object.keys(offLineCounts).filter((id) => offLineCounts[id] > 0)).toEqual([]);
  });

  it('draws each length as a dimension line of its value', () => {
    const lengths = mapGeometries(LENGTHS, ({lines}) => {
      const [{start, end}] = selectKind(lines, 'dimension');
      return measureDistance(start, end) * tracedCase.mmPerPx;
    });
    expectCloseValues(lengths, getMagnitudes(LENGTHS));
  });

  it('draws the three angles of Björk’s sum', () => {
    const {arcs} = getMeasurementGeometry('bjorkSum', tracedCase);
    expect(sumNumbers(arcs.map(({sweepAngle}) => Math.abs(sweepAngle)))).toBeCloseTo(values.bjorkSum);
  });

  it('centres Sassouni’s arc on point O', () => {
    const [{center}] = selectKind(getMeasurementGeometry('pogToAnteriorArc', tracedCase).arcs, 'curve');
    expectCloseValues(center, getConstructedPoints(tracedCase).O);
  });
});

it('has a drawing for everything but the typed condylar inclination', () => {
  const undrawnIds = MEASUREMENTS.map(({id}) => id).filter((id) => !getMeasurementGeometry(id, CLASS_I_CASE));
  expect(undrawnIds).toEqual(['condylarInclination']);
});

it('draws both lengths of a ratio', () => {
  expect(selectKind(getMeasurementGeometry('jarabakRatio', CLASS_I_CASE).lines, 'dimension')).toHaveLength(2);
});

it('draws an angle whose lines meet far away at the jaw, against a parallel', () => {
  expectCloseValues(getMeasurementGeometry('fma', CLASS_I_CASE).arcs[0].center, CLASS_I_CASE.points.GoInf);
});

it('lists the placed and constructed points of a drawing', () => {
  const {points} = getMeasurementGeometry('ramusHeight', CLASS_I_CASE);
  expect(points.map(({code, isConstructed}) => [code, isConstructed])).toEqual([
    ['Ar', false],
    ['GoPost', false],
    ['GoInf', false],
    ['Me', false],
    ['GoC', true],
  ]);
});

it('draws the same without a calibration', () => {
  const uncalibratedCase = {...CLASS_I_CASE, mmPerPx: null};
  expect(getMeasurementGeometry('wits', uncalibratedCase)).toEqual(getMeasurementGeometry('wits', CLASS_I_CASE));
});

it('draws nothing while a landmark is missing', () => {
  expect(getMeasurementGeometry('anb', omitLandmarks(CLASS_I_CASE, ['S']))).toBeNull();
});
