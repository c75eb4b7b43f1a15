import {ATLAS} from '../../../catalog/anatomy';
import {buildAtlasShapes} from '../../../core/anatomy/buildAtlasShapes';
import {buildGuideShapes} from '../../../core/anatomy/buildGuideShapes';
import {buildPathData} from '../../../core/anatomy/buildPathData';
import {ATLAS_CROPS, createSketchView, getCropAround} from '../../../core/anatomy/sketchView';
import {darkPalette as palette} from '../../../theme/colors';

const getPathData = (structureId) => buildPathData(ATLAS.structures.find(({id}) => id === structureId));
const getMarker = (code, options) => buildGuideShapes(ATLAS, code, {palette, ...options}).at(-1);

describe('guide sketch', () => {
  it.each([
    [96, 96],
    [284, 188],
    [80, 160],
  ])('keeps every marker clear of the edge at %d × %d', (width, height) => {
    const isNearEdge = ({cx, cy}) => Math.min(cx, cy, width - cx, height - cy) < 12;
    expect(ATLAS.codes.filter((code) => isNearEdge(getMarker(code, {width, height})))).toEqual([]);
  });

  it('mirrors the marker for a left-facing image', () => {
    const size = {width: 100, height: 100};
    expect(getMarker('ANS', {...size, isMirrored: true}).cx).toBeCloseTo(100 - getMarker('ANS', size).cx);
  });

  it('highlights only the symphysis for menton', () => {
    const shapes = buildGuideShapes(ATLAS, 'Me', {width: 100, height: 100, palette});
    const highlightedShapes = shapes.filter(({stroke}) => stroke === palette.textPrimary);
    expect(highlightedShapes.map(({d}) => d)).toEqual([getPathData('symphysis')]);
  });
});

describe('atlas sketch', () => {
  const view = createSketchView(ATLAS_CROPS.faceAndNeck, {width: 100, height: 100});
  const buildPath = (landmarkCodes) =>
    buildAtlasShapes(ATLAS, view, {color: '#000', strokeWidth: 1, landmarkCodes})[0].d;

  it('adds the whole spine for one vertebral landmark', () => {
    expect(buildPath(['S'])).not.toContain(getPathData('c4_body'));
    expect(buildPath(['C2lp'])).toContain(getPathData('c4_body'));
  });

  it('ignores the code of a constructed point', () => {
    expect(buildPath(['Xi'])).toBe(buildPath([]));
  });

  it('has every landmark inside the crop of face and neck', () => {
    const isOutside = ({x, y}) => Math.min(x, y) < 0 || Math.max(x, y) > 100;
    expect(ATLAS.codes.filter((code) => isOutside(view.toView(ATLAS.points[code])))).toEqual([]);
  });

  it('moves outlines and points by the same mapping', () => {
    const {toView, transform} = createSketchView({x: 10, y: 0, width: 20, height: 10}, {width: 40, height: 40});
    expect(toView({x: 10, y: 0})).toEqual({x: 0, y: 10});
    expect(transform.match(/-?[\d.]+/g).map(Number)).toEqual([2, 0, 0, 2, -20, 10]);
  });

  it('widens a crop around close points to its minimum size', () => {
    const points = [
      {x: 0, y: 0},
      {x: 60, y: 2},
    ];
    expect(getCropAround(points, {marginMm: 5, minSizeMm: 30})).toEqual({x: -5, y: -14, width: 70, height: 30});
  });
});
