import {SYSTEMS} from '../../../catalog/systems';
import {estimateTextWidth} from '../../../core/diagram/estimateTextWidth';
import {buildSignatureFigure, hasSignatureFigure} from '../../../core/diagram/signatures/signatureFigures';
import {i18n} from '../../../i18n/i18n';
import {lightPalette as palette} from '../../../theme/colors';
import {CLASS_I_CASE, CLASS_II_CASE, CLASS_III_CASE} from '../../fixtures/syntheticCases';
import {createTracing} from './tracingFixture';

const WIDTHS = [257, 327, 637];
const CASES = [CLASS_I_CASE, CLASS_II_CASE, CLASS_III_CASE, {...CLASS_II_CASE, mmPerPx: null}];
const ANCHOR_FRACTIONS = {start: 0, middle: 0.5, end: 1};

const buildFigure = (signature, width = 327) =>
  buildSignatureFigure(signature, {width, palette, decimalSeparator: '.', t: i18n.t});

function isTextInside({text, x, y, fontSize, textAnchor}, {width, height}) {
  const textWidth = estimateTextWidth(text, fontSize);
  const left = x - textWidth * ANCHOR_FRACTIONS[textAnchor];
  return left >= -1 && left + textWidth <= width + 1 && y > 0 && y <= height;
}

describe.each(SYSTEMS.map(({id}) => id))('%s', (systemId) => {
  const figures = CASES.flatMap((patientCase) => createTracing(systemId, patientCase).analysis.signatures)
    .filter(hasSignatureFigure)
    .flatMap((signature) => WIDTHS.map((width) => ({width, ...buildFigure(signature, width)})));

  it('has no missing value in a figure or its description', () => {
    expect(JSON.stringify(figures)).not.toMatch(/NaN|undefined|null/);
  });

  it('keeps the text of each figure inside it', () => {
    const listClippedTexts = (figure) => figure.shapes.filter((shape) => shape.text && !isTextInside(shape, figure));
    expect(figures.flatMap(listClippedTexts)).toEqual([]);
  });
});

it('shows the patient’s ANB in the chevrons', () => {
  const {analysis} = createTracing('steiner', CLASS_II_CASE);
  const texts = buildFigure(analysis.signatures[0]).shapes.map((shape) => shape.text);
  expect(texts).toContain(`ANB ${analysis.rowsById.anb.valueText}`);
});

it('emphasises both stages of a borderline maturation', () => {
  const [signature] = createTracing('posture-growth-class', CLASS_II_CASE).analysis.signatures;
  const {shapes} = buildFigure({...signature, stageNumbers: [3, 4]});
  expect(shapes.filter((shape) => shape.fontWeight === 700).map((shape) => shape.text)).toEqual(['CS3', 'CS4']);
});
