import {joinNames} from './joinNames';

export const VOTE_SIDES = ['high', 'neutral', 'low'];

const SIDES_BY_FLAG = {above: 'high', normal: 'neutral', below: 'low'};
const INVERTED_SIDES_BY_FLAG = {above: 'low', normal: 'neutral', below: 'high'};

// Neither more points nor a calibration gives such a row a value.
const PERMANENT_REASONS = ['notVisible', 'headPosition'];

function hasQuorum({families, quorum}, canVote) {
  const hasVoter = (family) => family.members.some(canVote);
  return (
    families.filter(hasVoter).length >= quorum && families.every((family) => !family.isRequired || hasVoter(family))
  );
}

export const listMemberIds = (vote) => vote.families.flatMap((family) => family.members);

/** Returns the members that explain an n/a `vote`, without the permanently n/a ones if the rest can reach a quorum. */
export function listBlockingMemberIds(vote, getRow) {
  const isObtainable = (id) => !PERMANENT_REASONS.includes(getRow(id).unavailable?.reason);
  return hasQuorum(vote, isObtainable) ? listMemberIds(vote).filter(isObtainable) : listMemberIds(vote);
}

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
export function countVotes(vote, {getRow, t}) {
  if (!hasQuorum(vote, (id) => getRow(id).flag in SIDES_BY_FLAG)) {
    return null;
  }
  const {families, inverted = []} = vote;
  const ballotsByFamily = families.map((family) => castBallots(family, inverted, getRow));
  const votingFamilies = ballotsByFamily.filter((ballots) => ballots.length > 0);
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
