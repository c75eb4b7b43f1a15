import {alignDrawing, listCorners} from '../../../core/diagram/signatures/tweedOverlay';
import {CLASS_II_CASE} from '../../fixtures/syntheticCases';
import {createTracing} from './tracingFixture';

const {model, analysis} = createTracing('tweed', CLASS_II_CASE);
const [signature] = model.signatures;
const fmaDrawing = model.drawings.find(({measurementId}) => measurementId === 'fma');

describe('the arc of FMA on the triangle', () => {
  it('is centred on the back corner', () => {
    expect(alignDrawing(signature, fmaDrawing).arcs[0].center).toEqual(listCorners(signature)[0]);
  });

  it('sweeps the measured angle', () => {
    const [{sweepAngle}] = alignDrawing(signature, fmaDrawing).arcs;
    expect(Math.abs(sweepAngle)).toBeCloseTo(analysis.rowsById.fma.value, 1);
  });

  it('stays at gonion when the back corner is cut off', () => {
    const {Po, Or, GoInf} = signature.points;
    const parallelMenton = {x: GoInf.x + Or.x - Po.x, y: GoInf.y + Or.y - Po.y};
    const cutSignature = {...signature, points: {...signature.points, Me: parallelMenton}};
    expect(alignDrawing(cutSignature, fmaDrawing)).toBe(fmaDrawing);
  });
});
