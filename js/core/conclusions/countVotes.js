import {joinNames} from './joinNames';

export const VOTE_SIDES = ['high', 'neutral', 'low'];

const SIDES_BY_FLAG = {above: 'high', normal: 'neutral', below: 'low'};
const INVERTED_SIDES_BY_FLAG = {above: 'low', normal: 'neutral', below: 'high'};

function castBallots(family, invertedIds, getRow) {
  const rows = family.members.map(getRow).filter((row) => row.flag in SIDES_BY_FLAG);
  return rows.map((row) => ({
    row,
    side: (invertedIds.includes(row.measurementId) ? INVERTED_SIDES_BY_FLAG : SIDES_BY_FLAG)[row.flag],
    familyWeight: family.weight ?? 1,
    familySize: rows.length,
  }));
}

/**
 * Counts a weighted vote among flagged rows. A family shares its weight equally among its available members.
 * Returns null with fewer than `quorum` families or without a required one. Otherwise returns `ballots`, each
 * member's side under its id, and `highShare`, `highCount` and `highNames`, and the same for `neutral` and `low`.
 */
export function countVotes({families, quorum, inverted = []}, {getRow, t}) {
  const ballotsByFamily = families.map((family) => castBallots(family, inverted, getRow));
  const votingFamilies = ballotsByFamily.filter((ballots) => ballots.length > 0);
  const lacksRequiredFamily = families.some((family, index) => family.isRequired && !ballotsByFamily[index].length);
  if (votingFamilies.length < quorum || lacksRequiredFamily) {
    return null;
  }
  // Weights are integers over a common denominator, so a share of exactly 1/3 equals the limit 1 / 3.
  const denominator = votingFamilies.reduce((product, ballots) => product * ballots.length, 1);
  const sumWeights = (ballots) =>
    ballots.reduce((sum, ballot) => sum + (ballot.familyWeight * denominator) / ballot.familySize, 0);
  const ballots = votingFamilies.flat();
  const totalWeight = sumWeights(ballots);
  const result = {ballots};
  for (const side of VOTE_SIDES) {
    const sideBallots = ballots.filter((ballot) => ballot.side === side);
    result[`${side}Share`] = sumWeights(sideBallots) / totalWeight;
    result[`${side}Count`] = sideBallots.length;
    result[`${side}Names`] = joinNames(
      sideBallots.map((ballot) => ballot.row.shortName),
      t,
    );
  }
  for (const ballot of ballots) {
    result[ballot.row.measurementId] = ballot.side;
  }
  return result;
}
