import {formatQuantity} from '../format/formatNumber';
import {getFractionDigits, roundForUnit} from '../norms/rounding';

// A system that measures one of these itself keeps its own row, which has a norm.
const INCISOR_OVERLAP_IDS = ['overjet', 'overbite'];
export const ARCH_SPACE_IDS = ['upperArchSpace', 'lowerArchSpace'];
const STATUS_ORDER = ['changed', 'unchanged', 'notSimulated'];

function formatValue(value, unit, options) {
  return formatQuantity(roundForUnit(value, unit), unit, {fractionDigits: getFractionDigits(unit), ...options});
}

/** `before` and `after` are `{value, valueText, flag}`; `after` is null for a value that is not simulated. */
function createRow(identity, before, after, decimalSeparator) {
  if (after === null) {
    return {...identity, before, after, changeText: '', status: 'notSimulated'};
  }
  const isChanged = before.valueText !== after.valueText;
  // The change is that of the values as shown, so that the three figures of a row add up.
  const roundValue = ({value}) => roundForUnit(value, identity.unit);
  const changeText = isChanged
    ? formatValue(roundValue(after) - roundValue(before), identity.unit, {decimalSeparator, hasPlusSign: true})
    : '';
  return {...identity, before, after, changeText, status: isChanged ? 'changed' : 'unchanged'};
}

function createOutcomeRow(id, {before, after}, {decimalSeparator, hasPlusSign}) {
  const describeValue = (value) => ({
    value,
    valueText: formatValue(value, 'mm', {decimalSeparator, hasPlusSign}),
    flag: 'none',
  });
  const identity = {id, shortName: null, unit: 'mm', isOutcome: true, isEstimate: false};
  return createRow(identity, describeValue(before), describeValue(after), decimalSeparator);
}

function createMeasurementRow(beforeRow, afterRow, {isSoftTissueEstimate, decimalSeparator}) {
  const {measurementId: id, shortName, unit} = beforeRow;
  const describeValue = ({value, valueText, flag}) => (value === null ? null : {value, valueText, flag});
  const identity = {id, shortName, unit, isOutcome: false, isEstimate: isSoftTissueEstimate(id)};
  return createRow(identity, describeValue(beforeRow), describeValue(afterRow), decimalSeparator);
}

/**
 * Returns the rows that compare the analyses `before` and `after`, with those of the simulation's `outcome`. A row is
 * `{id, shortName, unit, isOutcome, isEstimate, before, after, changeText, status}`; the changed ones come first, and
 * those that are not simulated last. A measurement without a value before the moves has no row.
 */
export function buildComparisonRows({before, after, outcome}, options) {
  const {decimalSeparator} = options;
  const measurementRows = Object.values(before.rowsById)
    .filter(({value}) => value !== null)
    .map((row) => createMeasurementRow(row, after.rowsById[row.measurementId], options));
  const overlapRows = INCISOR_OVERLAP_IDS.filter((id) => outcome?.[id])
    .filter((id) => !measurementRows.some((row) => row.id === id))
    .map((id) => createOutcomeRow(id, outcome[id], {decimalSeparator}));
  const spaceRows = ARCH_SPACE_IDS.filter(() => outcome).map((id) =>
    createOutcomeRow(id, {before: 0, after: outcome[id]}, {decimalSeparator, hasPlusSign: true}),
  );
  const changedSpaceRows = spaceRows.filter(({status}) => status === 'changed');
  const rows = [...overlapRows, ...changedSpaceRows, ...measurementRows];
  return STATUS_ORDER.flatMap((status) => rows.filter((row) => row.status === status));
}
