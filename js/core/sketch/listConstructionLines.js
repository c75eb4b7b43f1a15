import {createLine, getDirection, projectOntoLine} from '../geometry/lines';
import {extendSegment} from '../measurements/segments';

/** Returns the corners of the rectangle through `front`, `back`, `top` and `bottom` that is square to the line `axis`. */
export function findRectangleCorners({front, back, top, bottom}, axis) {
  const findCorner = (sidePoint, levelPoint) => projectOntoLine(sidePoint, createLine(levelPoint, getDirection(axis)));
  return [findCorner(front, top), findCorner(back, top), findCorner(back, bottom), findCorner(front, bottom)];
}

const createDashedLine = (start, end) => ({start, end, kind: 'extension'});

/** Returns `line` with the extension that leads to where it passes `point`. */
const extendTowards = (line, point) => [line, ...extendSegment(line, projectOntoLine(point, line))];

const LINES_BY_FORMULA_TYPE = {
  midpoint: ({points}, point, {getLine}) => [getLine(points)],
  intersection: ({first, second}, point, {getLine}) =>
    [first, second].flatMap((codes) => extendTowards(getLine(codes), point)),
  foot: (formula, point, {getPoint, getLine}) => [
    ...extendTowards(getLine(formula.line), point),
    createDashedLine(getPoint(formula.point), point),
  ],
  rectangleCenter: ({front, back, top, bottom, axis}, point, {getPoint, getLine}) => {
    const sidePoints = {front: getPoint(front), back: getPoint(back), top: getPoint(top), bottom: getPoint(bottom)};
    const corners = findRectangleCorners(sidePoints, getLine(axis));
    const sides = corners.map((start, index) => ({start, end: corners[(index + 1) % corners.length]}));
    const diagonals = [createDashedLine(corners[0], corners[2]), createDashedLine(corners[1], corners[3])];
    return [getLine(axis), ...sides, ...diagonals];
  },
  convergenceCenter: (formula, point, {planes}) => planes.flatMap((plane) => extendTowards(plane, point)),
};

/**
 * Returns the lines that show how `formula` constructs `point`, in the form of a measurement's geometry. `getPoint`
 * maps a code to its position, and `planes` are the lines that a convergence centre lies closest to.
 */
export function listConstructionLines(formula, point, {getPoint, planes}) {
  const getLine = ([startCode, endCode]) => ({start: getPoint(startCode), end: getPoint(endCode)});
  return LINES_BY_FORMULA_TYPE[formula.type](formula, point, {getPoint, getLine, planes});
}
