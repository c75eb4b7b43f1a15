import {analyzeCase} from '../../../catalog/analysis';
import {getSystem} from '../../../catalog/systems';
import {buildSignatureFigure} from '../../../core/diagram/signatures/signatureFigures';
import {rotateVector} from '../../../core/geometry/vectors';
import {i18n} from '../../../i18n/i18n';
import {lightPalette as palette} from '../../../theme/colors';
import {CLASS_II_CASE, mapPoints, mirrorCase} from '../../fixtures/syntheticCases';
import {analyzeValues} from '../../support/analyzeValues';

const buildFigure = ({signatures}) =>
  buildSignatureFigure(signatures[0], {width: 327, palette, decimalSeparator: '.', t: i18n.t});
const listTextShapes = (analysis) => buildFigure(analysis).shapes.filter((shape) => shape.type === 'text');

describe.each([
  ['bjork-jarabak', 'bjorkSum'],
  ['downs', 'convexityAngle'],
  ['hasund', 'nsBa'],
  ['kim', 'odi'],
  ['mcnamara', 'mandibularLength'],
  ['tweed', 'fmia'],
])('%s', (systemId, measurementId) => {
  const system = getSystem(systemId);
  const analysis = analyzeCase(system, CLASS_II_CASE);
  const {valueText} = analysis.rowsById[measurementId];

  it('draws the value that the table shows', () => {
    expect(listTextShapes(analysis).map((shape) => shape.text)).toContain(valueText);
  });

  it('has that value in its text equivalent', () => {
    expect(buildFigure(analysis).description).toContain(valueText);
  });

  it('labels a tilted, left-facing image in the same positions', () => {
    const tiltedCase = mapPoints(mirrorCase(CLASS_II_CASE), (point) => rotateVector(point, 20));
    const expectedShapes = listTextShapes(analysis).map(({text, x, y}) => ({
      text,
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    }));
    expect(listTextShapes(analyzeCase(system, tiltedCase))).toMatchObject(expectedShapes);
  });
});

describe.each([-3, 0, 4])('Tweed’s triangle at an FMA of %d', (fma) => {
  const analysis = analyzeValues(getSystem('tweed'), {fma, fmia: 80, impa: 100 - fma}, {points: CLASS_II_CASE.points});

  it('stays within the width of the figure', () => {
    expect(listTextShapes(analysis).filter(({x}) => !(x >= 0 && x <= 327))).toEqual([]);
  });
});
