import {lowerFirstWord} from '../conclusions/lowerFirstWord';
import {formatQuantity} from '../format/formatNumber';
import {measureExcess} from '../norms/compareWithNorm';
import {getFractionDigits} from '../norms/rounding';

function formatNumericFact(value, factId, facts, hasPlusSign = false) {
  const {unit, fractionDigits = getFractionDigits(unit)} = facts.getDefinition(factId) ?? {fractionDigits: 0};
  return formatQuantity(value, unit, {fractionDigits, hasPlusSign, decimalSeparator: facts.decimalSeparator});
}

function formatPlainFact(factId, facts) {
  if (facts.isCriterion(factId)) {
    return facts.getDecidingRule(factId).title.fillTemplate(facts);
  }
  const value = facts.getValue(factId);
  return typeof value === 'number' ? formatNumericFact(value, factId, facts) : value;
}

const FORMATTERS = {
  plain: formatPlainFact,
  lower: (factId, facts) => lowerFirstWord(formatPlainFact(factId, facts)),
  abs: (factId, facts) => formatNumericFact(Math.abs(facts.getValue(factId)), factId, facts),
  signed: (factId, facts) => formatNumericFact(facts.getValue(factId), factId, facts, true),
  norm: (factId, facts) => facts.getRow(factId).norm.text,
  mean: (factId, facts) => formatNumericFact(facts.getRow(factId).norm.mean, factId, facts),
  excess: (factId, facts) =>
    formatNumericFact(Math.abs(measureExcess(facts.getValue(factId), facts.getRow(factId).norm)), factId, facts),
  meaning: (factId, facts) => lowerFirstWord(facts.getRow(factId).meaning).replace(/\.$/, ''),
};

/** Returns the text of the placeholder `{factId:format}`. The fact must be available. */
export function formatFact(factId, format = 'plain', facts) {
  if (!FORMATTERS[format]) {
    throw new Error(`Unknown format "${format}" in the placeholder of "${factId}".`);
  }
  return FORMATTERS[format](factId, facts);
}
