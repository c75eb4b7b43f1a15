import {VOTE_SIDES} from './countVotes';
import {explainUnavailable} from './explainUnavailable';
import {compilePassage, compileRuleSet, writeParagraph} from './rules';

/** Compiles a verbal criterion. Its inputs are the facts that its rules name. */
export function compileCriterion(definition) {
  const {rules, requiredFactIds} = compileRuleSet(definition.rules, definition.optionalInputs);
  return {
    id: definition.id,
    topic: definition.topic,
    vote: definition.vote ?? null,
    degenerateText: definition.degenerateText ?? null,
    rules,
    requiredFactIds,
    evidence: definition.evidence ?? [],
    remarks: (definition.remarks ?? []).map(compilePassage),
  };
}

function describeRow({measurementId, shortName, valueText, flag}) {
  return {id: measurementId, measurementId, label: shortName, valueText, flag};
}

function describeFact(factId, facts) {
  if (facts.isMeasurement(factId)) {
    return describeRow(facts.getRow(factId));
  }
  const valueText = facts.formatFact(factId);
  return {id: factId, measurementId: null, label: facts.getName(factId), valueText, flag: 'none'};
}

function describeBallot({row, side, familyWeight, familySize}, labels) {
  const weight = familyWeight / familySize;
  const weightText = Number.isInteger(weight) ? String(weight) : `${familyWeight}/${familySize}`;
  return Object.assign(describeRow(row), {vote: side, voteLabel: labels[side], weightText});
}

function describeVote(voteId, facts) {
  const result = facts.getValue(voteId);
  const {labels} = facts.getDefinition(voteId);
  const tally = VOTE_SIDES.map((side) => ({vote: side, label: labels[side], count: result[`${side}Count`]}));
  return {
    evidence: result.ballots.map((ballot) => describeBallot(ballot, labels)),
    tally: tally.filter((entry) => entry.count > 0).sort((first, second) => second.count - first.count),
  };
}

function buildUnavailableConclusion(criterion, facts) {
  const blockingRows = facts.getBlockingRows(criterion.id);
  // A criterion that needs any one of its rows names none of them as an input, so its evidence gives the reason.
  const rows = blockingRows.length > 0 ? blockingRows : criterion.evidence.flatMap(facts.getBlockingRows);
  const {unavailable = null, text = ''} = explainUnavailable(rows, facts.landmarkCodes, facts.t) ?? {};
  return {
    id: criterion.id,
    topic: criterion.topic,
    isAvailable: false,
    category: null,
    title: facts.t('analysis.notEnoughData'),
    text: unavailable?.reason === 'degenerate' ? (criterion.degenerateText ?? text) : text,
    evidence: [],
    unavailable,
  };
}

/** Returns the conclusion of `criterion` with the values behind it. */
export function buildConclusion(criterion, facts) {
  const rule = facts.getDecidingRule(criterion.id);
  if (rule === null) {
    return buildUnavailableConclusion(criterion, facts);
  }
  const conclusion = {
    id: criterion.id,
    topic: criterion.topic,
    isAvailable: true,
    category: rule.definition.category ?? null,
    title: rule.title.fillTemplate(facts),
    text: writeParagraph(criterion.remarks, facts, rule.text.fillTemplate(facts)),
    evidence: criterion.evidence.filter(facts.isAvailable).map((factId) => describeFact(factId, facts)),
    unavailable: null,
  };
  if (criterion.vote) {
    const {evidence, tally} = describeVote(criterion.vote, facts);
    conclusion.evidence = evidence.concat(conclusion.evidence);
    conclusion.tally = tally;
  }
  return conclusion;
}
