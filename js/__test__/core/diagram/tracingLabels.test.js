import {SYSTEMS} from '../../../catalog/systems';
import {doBoxesOverlap} from '../../../core/viewer/labelLayout';
import {CLASS_II_CASE, mirrorCase} from '../../fixtures/syntheticCases';
import {createTracing, PHONE_VIEWPORT} from './tracingFixture';

const VIEWPORTS = [{width: 320, height: 210}, PHONE_VIEWPORT, {width: 506, height: 560}];
const CASES = [
  ['facing right', CLASS_II_CASE],
  ['facing left', mirrorCase(CLASS_II_CASE)],
];

const isInside = ({x, y, width, height}, viewport) =>
  x >= 0 && y >= 0 && x + width <= viewport.width && y + height <= viewport.height;

const findOverlaps = (labels) =>
  labels.flatMap((label, index) =>
    labels.slice(index + 1).flatMap((other) => (doBoxesOverlap(label, other) ? [`${label.text}, ${other.text}`] : [])),
  );

describe.each(SYSTEMS.flatMap(({id}) => CASES.map((entry) => [id, ...entry])))(
  '%s, %s',
  (systemId, name, patientCase) => {
    const {analysis, buildFigure} = createTracing(systemId, patientCase);
    const figures = VIEWPORTS.flatMap((viewport) =>
      [null, ...Object.keys(analysis.rowsById)].map((selectedId) => {
        return {viewport, selectedId, ...buildFigure({viewport, selectedId})};
      }),
    );

    it('has no overlapping labels', () => {
      expect(figures.flatMap(({labels}) => findOverlaps(labels))).toEqual([]);
    });

    it('keeps every label inside the view', () => {
      expect(figures.flatMap(({labels, viewport}) => labels.filter((label) => !isInside(label, viewport)))).toEqual([]);
    });

    it('labels every selected measurement that has a drawing', () => {
      const hasSelected = (items, selectedId) => items.some(({measurementId}) => measurementId === selectedId);
      const unlabeledFigures = figures.filter(
        ({drawings, labels, selectedId}) => hasSelected(drawings, selectedId) && !hasSelected(labels, selectedId),
      );
      expect(unlabeledFigures.map(({selectedId}) => selectedId)).toEqual([]);
    });
  },
);

it('keeps labels clear of an obstacle', () => {
  const obstacle = {x: 0, y: 0, width: PHONE_VIEWPORT.width, height: 90};
  const {labels} = createTracing('steiner', CLASS_II_CASE).buildFigure({obstacles: [obstacle]});
  expect(labels.length).toBeGreaterThan(0);
  expect(labels.filter((label) => doBoxesOverlap(label, obstacle))).toEqual([]);
});

it('keeps the selected label in view when the drawing is panned away', () => {
  const view = {scale: 1, x: -5000, y: -5000};
  const {labels} = createTracing('steiner', CLASS_II_CASE).buildFigure({selectedId: 'snb', view});
  expect(labels.map((label) => [label.measurementId, isInside(label, PHONE_VIEWPORT)])).toEqual([['snb', true]]);
});
