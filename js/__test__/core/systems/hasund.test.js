import {analyzeCase} from '../../../catalog/analysis';
import {getSystem} from '../../../catalog/systems';
import {SYNTHETIC_CASES} from '../../fixtures/syntheticCases';
import {analyzeValues} from '../../support/analyzeValues';

const system = getSystem('hasund');
const ORTHOGNATHIC_FACE = {
  sna: 82,
  palatalPlaneToSn: 7.6,
  nsBa: 131,
  mandibularPlaneToSn: 28.6,
  snb: 80.3,
  basalPlaneAngle: 21,
};
const RETROGNATHIC_FACE = {
  sna: 72,
  palatalPlaneToSn: 11,
  nsBa: 135.9,
  mandibularPlaneToSn: 35.7,
  snb: 72.4,
  basalPlaneAngle: 24.6,
};

const analyzeChanges = (values) => analyzeValues(system, {...ORTHOGNATHIC_FACE, ...values});

it.each([ORTHOGNATHIC_FACE, RETROGNATHIC_FACE])(
  'fits the harmony line at the SNA of a harmonious face: $sna',
  (face) => {
    expect(analyzeChanges(face).signatures[0].level).toBe(face.sna);
  },
);

it('accepts a steep mandible in a retrognathic face', () => {
  expect(analyzeChanges(RETROGNATHIC_FACE).rowsById.mandibularPlaneToSn.flag).toBe('normal');
});

it('flags the same mandible in an orthognathic face', () => {
  expect(analyzeChanges({mandibularPlaneToSn: 35.7}).rowsById.mandibularPlaneToSn.flag).toBe('above');
});

it('can name the maxilla as the only deviant part', () => {
  expect(analyzeChanges({sna: 87}).conclusionsById.facialHarmony.text).toBe(
    'For the rest of this face, SNA is too large.',
  );
});

it('flags each floating norm as the harmony box does', () => {
  for (const tracedCase of SYNTHETIC_CASES) {
    const {rowsById, signatures} = analyzeCase(system, tracedCase);
    const [, nl, nsBa, ml, , basal] = signatures[0].columns;
    const rowIds = ['palatalPlaneToSn', 'nsBa', 'mandibularPlaneToSn', 'basalPlaneAngle'];
    expect([nl, nsBa, ml, basal].map(({flag}) => flag)).toEqual(rowIds.map((id) => rowsById[id].flag));
  }
});

it('leaves an angle unflagged while the harmony line cannot be fitted', () => {
  expect(analyzeChanges({nsBa: null, mandibularPlaneToSn: 45}).rowsById.mandibularPlaneToSn.flag).toBe('none');
});

it.each([
  [70.9, 27, 'Open relation (O1)'],
  [71, 21, 'Neutral relation (N2)'],
  [89, 27, 'Neutral relation (N1)'],
  [89.1, 15, 'Deep relation (T3)'],
])('codes an index of %d with ML–NL %d as "%s"', (hasundIndex, basalPlaneAngle, title) => {
  expect(analyzeChanges({hasundIndex, basalPlaneAngle}).conclusionsById.growthPattern.title).toBe(title);
});

it.each([
  ['l1ToNbDistance', 4.1],
  ['l1ToNbAngle', 23.6],
  ['u1ToNaAngle', 21.3],
  ['holdawayAngleToNb', 9.5],
])('floats the norm of %s to %d for an ANB of 2 and a chin at 2.3 mm', (id, mean) => {
  expect(analyzeChanges({anb: 2, pogToNb: 2.3}).rowsById[id].norm.mean).toBe(mean);
});

it('names the angles that leave the frame on the same side together', () => {
  const {text} = analyzeChanges({mandibularPlaneToSn: 38, basalPlaneAngle: 30}).conclusionsById.facialHarmony;
  expect(text).toContain('ML–NSL and ML–NL are too large');
});

it('does not accept a skeleton whose jaws lie at opposite edges of the frame', () => {
  expect(analyzeChanges({sna: 80, snb: 82, anb: -2}).authorAnalysis.paragraphs[0]).toContain(
    'an ANB of −2.0° to allow for',
  );
});
