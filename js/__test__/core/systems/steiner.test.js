import {analyzeCase} from '../../../catalog/analysis';
import {getSystem} from '../../../catalog/systems';
import {calculateCompromise} from '../../../core/systems/steiner';
import {CLASS_II_CASE, omitLandmarks} from '../../fixtures/syntheticCases';
import {analyzeValues} from '../../support/analyzeValues';

const steiner = getSystem('steiner');
const INCISOR_VALUES = {u1ToNaAngle: 28, u1ToNaDistance: 7, l1ToNbAngle: 29, l1ToNbDistance: 7, pogToNb: 3};

it.each([
  [83.1, 76.2, 'Skeletal Class II', 'Mainly a retrusive mandible'],
  [86, 80, 'Skeletal Class II', 'Mainly a protrusive maxilla'],
  [86, 77, 'Skeletal Class II', 'Both jaws contribute'],
  [83.5, 78.5, 'Skeletal Class II', 'Small deviations add up'],
  [78, 82, 'Skeletal Class III', 'Mainly a retrusive maxilla'],
  [82, 85, 'Skeletal Class III', 'Mainly a protrusive mandible'],
  [83, 79, 'Skeletal Class I', 'Both jaws well positioned'],
])('summarises SNA %d and SNB %d as "%s: %s"', (sna, snb, title, detail) => {
  expect(analyzeValues(steiner, {sna, snb, anb: sna - snb}).summary).toMatchObject({title, detail});
});

it('suspects the cranial base when both jaw angles are low', () => {
  const {jawPosition} = analyzeValues(steiner, {sna: 77, snb: 75, anb: 2}).conclusionsById;
  expect(jawPosition.text).toMatch(/slope and length of S–N/);
});

it.each([
  [-1, 7, 25, 3.25, 22],
  [2, 4, 22, 4, 25],
  [6, 0, 18, 5, 29],
  [8, -2, 16, 5.5, 31],
])('gives the tabulated compromise for an ANB of %d', (anb, u1Distance, u1Angle, l1Distance, l1Angle) => {
  expect(calculateCompromise({anb})).toEqual({u1Distance, u1Angle, l1Distance, l1Angle});
});

it.each([-1.1, 8.1])('draws no compromise chevron for an ANB of %d', (anb) => {
  const [{chevrons}] = analyzeValues(steiner, {anb, ...INCISOR_VALUES}).signatures;
  expect(chevrons.map((chevron) => chevron.id)).toEqual(['ideal', 'patient']);
});

it('averages the compromise and the chin solution into the individual goal', () => {
  const {paragraphs} = analyzeValues(steiner, {anb: 6, ...INCISOR_VALUES}).authorAnalysis;
  expect(paragraphs[2]).toMatch(/goal is −1.0\smm to NA .* and 4.0\smm to NB .* would use 6.0\smm of arch length/);
});

it('quotes no length in the author’s analysis or the chevrons without calibration', () => {
  const {authorAnalysis, signatures} = analyzeCase(steiner, {...CLASS_II_CASE, mmPerPx: null});
  expect(JSON.stringify([authorAnalysis, signatures])).not.toMatch(/\smm/);
});

it('withholds only the conclusions that need a missing point', () => {
  const {conclusions} = analyzeCase(steiner, omitLandmarks(CLASS_II_CASE, ['Go']));
  expect(conclusions.filter((conclusion) => !conclusion.isAvailable)).toMatchObject([
    {id: 'growthPattern', title: 'Not enough data', text: 'Needs point Go.'},
  ]);
});

it.each([
  [12, 'through growth or surgery'],
  [30, 'in an adult means surgery'],
])('says at age %d that a jaw relation beyond the table changes "%s"', (ageYears, expectedText) => {
  expect(analyzeValues(steiner, {anb: 10}, {ageYears}).authorAnalysis.paragraphs[0]).toContain(expectedText);
});
