// Operations that yield a point or a line. compileFormula.js describes the fields of an operation.
import {fitConvergence} from '../geometry/convergence';
import {createLine, getDirection, intersectLines, projectOntoLine} from '../geometry/lines';
import {
  addVectors,
  findMidpoint,
  measureLength,
  normalizeVector,
  rotateQuarterTurn,
  scaleVector,
} from '../geometry/vectors';

// A line that has only a point and a direction is drawn at this length.
const CONSTRUCTED_LINE_LENGTH_MM = 20;
const IMAGE_AXES = {forward: {x: 1, y: 0}, down: {x: 0, y: -1}};

function createShortLine(start, direction) {
  const unitDirection = normalizeVector(direction);
  return unitDirection && createLine(start, scaleVector(unitDirection, CONSTRUCTED_LINE_LENGTH_MM));
}

/** Returns the line with the mean direction of two lines, starting midway between their starts. */
function createMeanLine(first, second) {
  const firstDirection = normalizeVector(getDirection(first));
  const secondDirection = normalizeVector(getDirection(second));
  if (firstDirection === null || secondDirection === null) {
    return null;
  }
  const direction = scaleVector(addVectors(firstDirection, secondDirection), measureLength(getDirection(first)) / 2);
  return createLine(findMidpoint(first.start, second.start), direction);
}

/** Returns the centre of the rectangle that is aligned with `axis` and has one of the four points on each side. */
function findRectangleCenter(front, back, top, bottom, axis) {
  return projectOntoLine(findMidpoint(front, back), createLine(findMidpoint(top, bottom), getDirection(axis)));
}

export const CONSTRUCTION_OPERATIONS = {
  midpoint: {
    yields: 'point',
    getInputs: ({points}) => points,
    compute: findMidpoint,
  },
  intersection: {
    yields: 'point',
    getInputs: ({first, second}) => [first, second],
    compute: intersectLines,
  },
  foot: {
    yields: 'point',
    getInputs: ({point, line}) => [point, line],
    compute: projectOntoLine,
  },
  rectangleCenter: {
    yields: 'point',
    getInputs: ({front, back, top, bottom, axis}) => [front, back, top, bottom, axis],
    compute: findRectangleCenter,
  },
  convergenceCenter: {
    yields: 'point',
    getInputs: ({convergence}) => [convergence],
    compute: (convergence) => convergence.center,
  },
  convergence: {
    yields: 'convergence',
    getInputs: ({baseline, lines}) => [baseline, ...lines],
    compute: (baseline, ...lines) => fitConvergence([baseline, ...lines], baseline),
  },
  line: {
    yields: 'line',
    getInputs: ({points}) => points,
    compute: (start, end) => ({start, end}),
  },
  parallel: {
    yields: 'line',
    getInputs: ({through, to}) => [through, to],
    compute: (point, line) => createLine(point, getDirection(line)),
  },
  perpendicular: {
    yields: 'line',
    needsFacing: true,
    getInputs: ({through, to}) => [through, to],
    compute: (point, line) => createShortLine(point, rotateQuarterTurn(getDirection(line))),
  },
  meanLine: {
    yields: 'line',
    getInputs: ({first, second}) => [first, second],
    compute: createMeanLine,
  },
  imageAxis: {
    yields: 'line',
    needsFacing: true,
    needsNaturalHeadPosition: true,
    getInputs: ({through}) => [through],
    createCompute: (formula) => (point) => createShortLine(point, IMAGE_AXES[formula.direction]),
  },
};
