import {ATLAS_CASE} from '../../../catalog/anatomy';
import {getFaceRectangle, getFocusRectangle} from '../../../core/diagram/focusRectangle';
import {listOverlayCorners} from '../../../core/diagram/signatures/signatureFigures';
import {toRadians} from '../../../core/geometry/angles';
import {subtractVectors} from '../../../core/geometry/vectors';
import {containsPoint} from '../../../core/viewer/viewTransform';
import {CLASS_II_CASE, mirrorCase} from '../../fixtures/syntheticCases';
import {createTracing} from './tracingFixture';

/** The atlas has a level Frankfort horizontal, so the height of GoInf sets the FMA. */
function createCaseWithFma(fma) {
  const {GoInf, Me} = ATLAS_CASE.points;
  const y = Me.y - (Me.x - GoInf.x) * Math.tan(toRadians(fma));
  return {...ATLAS_CASE, points: {...ATLAS_CASE.points, GoInf: {x: GoInf.x, y}}};
}

function countVisibleCorners(systemId, patientCase) {
  const {model} = createTracing(systemId, patientCase);
  const {x, y, ...size} = getFocusRectangle(model);
  const corners = model.signatures.flatMap(listOverlayCorners);
  return corners.filter((corner) => containsPoint(size, subtractVectors(corner, {x, y}))).length;
}

it('opens on the whole of Sato’s frame', () => {
  expect(countVisibleCorners('sato', CLASS_II_CASE)).toBe(4);
});

it.each([-3, 0, 8, 15, 20, 22, 25, 35])('opens on the whole of Tweed’s overlay at an FMA of %d', (fma) => {
  const patientCase = createCaseWithFma(fma);
  expect([patientCase, mirrorCase(patientCase)].map((item) => countVisibleCorners('tweed', item))).toEqual([4, 4]);
});

it('closes Tweed’s triangle at an average FMA', () => {
  const corners = listOverlayCorners(createTracing('tweed', createCaseWithFma(25)).model.signatures[0]);
  expect(corners.at(-1)).toEqual(corners[0]);
});

it('keeps the face large when a low FMA cuts Tweed’s triangle off', () => {
  const {model} = createTracing('tweed', createCaseWithFma(12));
  expect(getFocusRectangle(model).width / getFaceRectangle(model).width).toBeLessThan(1.3);
});
