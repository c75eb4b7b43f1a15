import {buildSimulatedCase} from './buildSimulatedCase';
import {listNotes} from './listNotes';
import {measureOutcome} from './measureOutcome';
import {placeSegments} from './transforms';

/**
 * Applies `moves` to the original points of `setup`, which stay untouched, so the order of the moves never matters.
 * Returns `{simulatedCase, placements, outcome, notes}`.
 */
export function simulateMoves(setup, moves) {
  const placements = placeSegments(setup, moves);
  const simulatedCase = buildSimulatedCase(setup, placements);
  return {
    simulatedCase,
    placements,
    outcome: measureOutcome(setup, placements, simulatedCase),
    notes: listNotes(setup, placements),
  };
}
