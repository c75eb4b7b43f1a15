import {buildCircleData, buildPolygonData} from './shapes';

/** Builds a polygon from `vertices`, each `[x, y]` as a fraction of the mark's size. */
function createPolygonMark(...vertices) {
  return (center, size) =>
    buildPolygonData(vertices.map(([x, y]) => ({x: center.x + x * size, y: center.y + y * size})));
}

const buildDisc = (center, size) => buildCircleData(center, size * 0.42);

// Flags and votes differ in shape as well as colour, so that they stay distinct in greyscale.
const MARKS = {
  normal: {colorRole: 'primary', buildData: buildDisc},
  above: {colorRole: 'flagAbove', buildData: createPolygonMark([0, -0.48], [0.5, 0.42], [-0.5, 0.42])},
  below: {colorRole: 'flagBelow', buildData: createPolygonMark([0, 0.48], [0.5, -0.42], [-0.5, -0.42])},
  high: {colorRole: 'flagAbove', buildData: createPolygonMark([0, -0.5], [0.5, 0], [0, 0.5], [-0.5, 0])},
  neutral: {colorRole: 'primary', buildData: buildDisc},
  low: {colorRole: 'flagBelow', buildData: createPolygonMark([-0.4, -0.4], [0.4, -0.4], [0.4, 0.4], [-0.4, 0.4])},
};

export const FLAGS = ['normal', 'above', 'below'];

/** Returns whether `kind` has a mark: the flags normal, above and below, and the votes high, neutral and low. */
export const hasMark = (kind) => kind in MARKS;

export const getMarkColorRole = (kind) => MARKS[kind]?.colorRole ?? 'textSecondary';

export const buildMarkData = (kind, center, size) => MARKS[kind].buildData(center, size);

/** Returns the shape of the flag or vote `kind`, which fills a square of side `size` around `center`. */
export function buildMark(kind, {center, size, palette}) {
  return {type: 'path', d: buildMarkData(kind, center, size), fill: palette[getMarkColorRole(kind)]};
}
