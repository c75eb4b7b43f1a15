import {findSuspectLandmarks} from '../../js/catalog/anatomy';
import {hasMeasurement, measureCase} from '../../js/catalog/measurements';
import {createVtoSetup} from '../../js/catalog/vto';
import {MOVE_LIMITS, clampMove} from '../../js/core/vto/moves';
import {simulateMoves} from '../../js/core/vto/simulateMoves';
import {CaseFileError} from './readCaseFile';

const TOLERANCE = 0.01;

/** The app offers no control for a move that it cannot apply. In a file such a move would be dropped unnoticed. */
function assertApplicable({segment, dxMm, dyMm, rotDeg}, setup, id) {
  const {canTranslate, canRotate, missingCodes} = setup.segments[segment];
  if (((dxMm !== 0 || dyMm !== 0) && !canTranslate) || (rotDeg !== 0 && !canRotate)) {
    const absentInputs = [...missingCodes, ...(setup.mmPerPx ? [] : ['mmPerPx'])];
    const cause = absentInputs.length > 0 ? `the case lacks ${absentInputs.join(', ')}` : 'its landmarks coincide';
    throw new CaseFileError(`case ${JSON.stringify(id)}: the ${segment} move cannot be applied: ${cause}`);
  }
}

function applyMoves({id, tracedCase, moves}) {
  if (moves.length === 0) {
    return tracedCase;
  }
  const setup = createVtoSetup(tracedCase);
  moves.forEach((move) => assertApplicable(move, setup, id));
  return simulateMoves(setup, moves).simulatedCase;
}

function describeClamping(move) {
  return clampMove(move).clampedFields.map(
    (field) => `${move.segment} ${field} ${move[field]} was clamped to ±${MOVE_LIMITS[field]}`,
  );
}

function isMatch(value, expectedValue) {
  return value === null || expectedValue === null
    ? value === expectedValue
    : Math.abs(value - expectedValue) <= TOLERANCE;
}

/** Measures one entry of a case file. Returns its `result`, and its `mismatches` and `warnings` as messages. */
export function evaluateCase(entry) {
  const {id, tracedCase, moves, expectedValues} = entry;
  const values = measureCase(applyMoves(entry));
  const expectedIds = Object.keys(expectedValues);
  const unknownIds = expectedIds.filter((measurementId) => !hasMeasurement(measurementId));
  const mismatchedIds = expectedIds
    .filter(hasMeasurement)
    .filter((measurementId) => !isMatch(values[measurementId], expectedValues[measurementId]));
  const prefixId = (message) => `${id}: ${message}`;
  return {
    result: {id, values, suspectLandmarkCodes: findSuspectLandmarks(tracedCase.points)},
    mismatches: mismatchedIds.map((key) => prefixId(`${key} is ${values[key]}, expected ${expectedValues[key]}`)),
    warnings: [
      ...moves.flatMap(describeClamping),
      ...unknownIds.map((measurementId) => `expected id ${measurementId} is not in the catalog`),
    ].map(prefixId),
  };
}
