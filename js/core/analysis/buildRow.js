import {writePassage} from '../conclusions/rules';
import {formatQuantity, localizeDecimals} from '../format/formatNumber';
import {compareWithNorm} from '../norms/compareWithNorm';
import {resolveNorm} from '../norms/resolveNorm';

const UNAVAILABLE_COMPARISON = {flag: 'n/a', deviationSd: null, gaugePosition: null, deviationText: ''};

function describeMeaning(row, flag, facts) {
  const ownMeaning = row.meaning && flag !== 'n/a' ? writePassage(row.meaning, facts) : '';
  return ownMeaning || ({above: row.high, below: row.low, normal: facts.t('analysis.row.withinNorm')}[flag] ?? null);
}

function formatValue(shownValue, {unit, fractionDigits}, unavailable, {decimalSeparator, t}) {
  if (shownValue === null) {
    return unavailable?.reason === 'uncalibrated' ? t('analysis.row.uncalibrated') : t('analysis.row.notAvailable');
  }
  return formatQuantity(shownValue, unit, {fractionDigits, decimalSeparator});
}

/** Returns the results row of a compiled `row`. The flag judges the value as it is shown, not the unrounded `value`. */
export function buildRow(row, {value, unavailable}, facts) {
  const {measurementId, unit} = row;
  const {decimalSeparator} = facts;
  const shownValue = facts.getValue(measurementId);
  const {norm, note} = resolveNorm(row.norms, facts);
  const {flag, deviationSd, gaugePosition, deviationText} =
    shownValue === null ? UNAVAILABLE_COMPARISON : compareWithNorm(shownValue, norm, unit, facts);
  return {
    measurementId,
    name: row.name,
    shortName: row.shortName,
    unit,
    definition: localizeDecimals(row.definition, decimalSeparator),
    high: row.high,
    low: row.low,
    value,
    valueText: formatValue(shownValue, row, unavailable, facts),
    flag,
    deviationSd,
    gaugePosition,
    deviationText,
    meaning: describeMeaning(row, flag, facts),
    norm,
    note: localizeDecimals(note ?? row.note, decimalSeparator),
    unavailable,
  };
}
