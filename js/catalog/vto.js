import {buildComparisonRows} from '../core/vto/buildComparisonRows';
import {createSetup} from '../core/vto/createSetup';
import {listVtoStructures} from '../core/vto/moveOutline';
import {simulateMoves} from '../core/vto/simulateMoves';
import {analyzeCase} from './analysis';
import {fitOutline} from './anatomy';
import {LANDMARKS, getLandmark} from './landmarks';
import {getConstructedPoints, getMeasurement, isFacingLeft} from './measurements';

/**
 * Returns the setup of `originalCase` that the functions of core/vto take. It does not depend on the moves.
 * `frame` is that of a saved scenario.
 */
export function createVtoSetup(originalCase, frame = null) {
  return createSetup(originalCase, {
    landmarks: LANDMARKS,
    constructedPoints: getConstructedPoints(originalCase),
    isFacingLeft: isFacingLeft(originalCase.points),
    frame,
  });
}

/** Returns whether the simulated value of measurement `id` rests on the estimated position of a lip. */
export function isSoftTissueEstimate(id) {
  return getMeasurement(id).landmarkCodes.some((code) => getLandmark(code).segment === 'profile');
}

/** Returns the structures that a VTO draws for `points`, in their original position. */
export function fitVtoOutline(points) {
  return listVtoStructures(fitOutline(points));
}

/** Returns the simulation of `moves`, with the `rows` that compare it with `analysis`, that of the original case. */
export function compareMoves({system, analysis, setup}, moves, {decimalSeparator}) {
  const simulation = simulateMoves(setup, moves);
  const {simulatedCase, outcome} = simulation;
  const after =
    simulatedCase === setup.originalCase ? analysis : analyzeCase(system, simulatedCase, {decimalSeparator});
  const rows = buildComparisonRows({before: analysis, after, outcome}, {isSoftTissueEstimate, decimalSeparator});
  return {...simulation, rows};
}

/** Returns compareMoves of a saved `scenario`, with the `setup` and the `outline` that buildVtoFigure needs. */
export function compareScenario(system, originalCase, scenario, options) {
  const setup = createVtoSetup(originalCase, scenario.frame);
  const analysis = analyzeCase(system, originalCase, options);
  const comparison = compareMoves({system, analysis, setup}, scenario.moves, options);
  return {...comparison, setup, outline: fitVtoOutline(originalCase.points)};
}
