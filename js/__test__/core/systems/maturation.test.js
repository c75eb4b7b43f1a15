import {getSystem} from '../../../catalog/systems';
import {analyzeValues} from '../../support/analyzeValues';

function analyzeVertebrae([c2Concavity, c3Concavity, c4Concavity], [c3ShapeRatio, c4ShapeRatio], ageYears = 12) {
  const values = {
    c2Concavity,
    c3Concavity,
    c4Concavity,
    c3ShapeRatio,
    c4ShapeRatio,
    c3TaperRatio: 0.8,
    c4TaperRatio: 1,
  };
  const analysis = analyzeValues(getSystem('posture-growth-class'), values, {ageYears});
  return {...analysis.conclusionsById.maturation, figure: analysis.signatures[0]};
}

it.each([
  ['Prepubertal, CS1', [1, 1, 1], [0.6, 0.6]],
  ['Prepubertal, CS2', [12, 1, 1], [0.6, 0.6]],
  ['Circumpubertal, CS3', [12, 12, 1], [0.7, 0.7]],
  ['Circumpubertal, CS4', [12, 12, 12], [0.8, 0.8]],
  ['Postpubertal, CS5', [12, 12, 12], [1, 0.8]],
  ['Postpubertal, CS6', [12, 12, 12], [1, 1.2]],
  ['Unusual pattern: check the points', [1, 12, 1], [0.7, 0.7]],
])('stages "%s" from concavities %j and shapes %j', (title, concavities, shapeRatios) => {
  expect(analyzeVertebrae(concavities, shapeRatios).title).toBe(title);
});

it('gives a range when a concavity is near its limit', () => {
  expect(analyzeVertebrae([12, 12, 6], [0.8, 0.8])).toMatchObject({category: 'CS3', title: 'Circumpubertal, CS3–CS4'});
});

it('names both phases when a borderline shape spans them', () => {
  expect(analyzeVertebrae([12, 12, 12], [0.88, 0.8]).title).toBe('Circumpubertal to postpubertal, CS4–CS5');
});

it('counts a concavity of exactly 7% as concave', () => {
  expect(analyzeVertebrae([7, 1, 1], [0.6, 0.6]).category).toBe('CS2');
});

it('forecasts the growth peak for a child', () => {
  expect(analyzeVertebrae([12, 12, 1], [0.7, 0.7], 12).text).toMatch(/within the coming year/);
});

it('gives no forecast from age 20', () => {
  expect(analyzeVertebrae([12, 12, 1], [0.7, 0.7], 20).text).not.toMatch(/peak/);
});

it('describes the three vertebrae for the figure', () => {
  expect(analyzeVertebrae([12, 12, 1], [0.7, 0.7]).figure.vertebrae).toMatchObject([
    {id: 'C2', isConcave: true, shape: null},
    {id: 'C3', isConcave: true, shape: 'trapezoid'},
    {id: 'C4', isConcave: false, shape: 'horizontal'},
  ]);
});
