import {buildPathData} from '../anatomy/buildPathData';
import {mergePaths} from '../diagram/shapes';
import {measureDistance} from '../geometry/vectors';
import {fitRectangle, getBoundingRectangle, toScreenPoint} from '../viewer/viewTransform';
import {estimateProfile, findNodes, isSegmentMoved, moveSegmentOutline} from './moveOutline';
import {SEGMENT_IDS} from './moves';

const ROUND_STROKE = {strokeLinecap: 'round', strokeLinejoin: 'round'};
const LOWER_FACE_CODES = ['Co', 'Po', 'Go', 'Or', 'Prn', 'SoftPog', 'SoftMe'];
const MARGIN_SHARE = 0.09;

/** Returns the SVG attributes of the parts of a VTO on the page colour of `palette`. They differ in greyscale too. */
export function getVtoStyles(palette) {
  const after = {stroke: palette.primary, strokeWidth: 2, ...ROUND_STROKE};
  const before = {stroke: palette.textSecondary, strokeWidth: 1.1, strokeOpacity: 0.8, ...ROUND_STROKE};
  return {
    before,
    beforeEstimated: {...before, strokeOpacity: 0.35},
    after,
    afterFill: {fill: palette.primary, fillOpacity: 0.16},
    profile: {...after, strokeDasharray: '4 5'},
  };
}

/** Returns whether the "after" drawing of `structure` is filled: the teeth and the symphysis are. */
export function isFilled(structure) {
  return Boolean(structure.isTooth) || structure.id === 'symphysis';
}

/** Returns the height of the face in `outline`, in image pixels. It sizes what must not depend on a calibration. */
export function measureFaceHeight(outline) {
  return measureDistance(...findNodes(outline, ['N', 'Me']));
}

/** Returns the image rectangle of the lower face in `outline`, grown to hold the points `extraPoints`. */
export function getLowerFaceRectangle(outline, extraPoints = []) {
  const points = [...findNodes(outline, LOWER_FACE_CODES), ...extraPoints];
  return getBoundingRectangle(points, MARGIN_SHARE * measureFaceHeight(outline));
}

/** Returns the shapes of the original `outline` under `view`. Structures without a placed landmark are faint. */
export function buildBeforeShapes(outline, view, palette) {
  const styles = getVtoStyles(palette);
  const listData = (isEstimated) =>
    outline
      .filter((structure) => structure.isEstimated === isEstimated)
      .map((structure) => buildPathData(structure, (point) => toScreenPoint(point, view)));
  return [...mergePaths(listData(true), styles.beforeEstimated), ...mergePaths(listData(false), styles.before)];
}

/** Returns the `shapes` of a simulation's before and after outlines, fitted to `viewport`, and the `view` used. */
export function buildVtoFigure({outline, setup, placements}, {viewport, palette}) {
  const styles = getVtoStyles(palette);
  const movedStructures = SEGMENT_IDS.filter((segment) => isSegmentMoved(placements, segment)).flatMap((segment) =>
    moveSegmentOutline(outline, placements, segment),
  );
  const profiles = [estimateProfile(outline, setup, placements)].filter(Boolean);
  const afterNodes = [...movedStructures, ...profiles].flatMap(({nodes}) => nodes);
  const view = fitRectangle(getLowerFaceRectangle(outline, [...afterNodes, ...findNodes(outline, ['N'])]), {viewport});
  const listData = (structures) => structures.map((item) => buildPathData(item, (point) => toScreenPoint(point, view)));
  const shapes = [
    ...buildBeforeShapes(outline, view, palette),
    ...mergePaths(listData(movedStructures.filter(isFilled)), styles.afterFill),
    ...mergePaths(listData(movedStructures), styles.after),
    ...mergePaths(listData(profiles), styles.profile),
  ];
  return {shapes, view};
}
