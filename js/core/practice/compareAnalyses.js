import {roundForUnit} from '../norms/rounding';

/** Subtracts two values as they are shown, so that the three figures agree on screen. */
export function subtractRounded(value, referenceValue, unit) {
  return roundForUnit(value, unit) - roundForUnit(referenceValue, unit);
}

/** Returns `{id, topic, title, referenceTitle, isSame}` for each conclusion that both analyses reach. */
export function compareConclusions(analysis, referenceAnalysis) {
  return analysis.conclusions
    .map((conclusion) => [conclusion, referenceAnalysis.conclusionsById[conclusion.id]])
    .filter(([conclusion, reference]) => conclusion.isAvailable && reference?.isAvailable)
    .map(([{id, topic, title, category}, reference]) => ({
      id,
      topic,
      title,
      referenceTitle: reference.title,
      isSame: category ? category === reference.category : title === reference.title,
    }));
}

/**
 * Returns `{row, referenceRow, difference, isFlagChanged}` for each measurement that the reference has. `difference` is
 * null where the learner's tracing gives no value; such a row is left out of an optional group.
 */
export function compareValues(analysis, referenceAnalysis) {
  return analysis.groups
    .flatMap(({rows, isOptional}) => rows.filter((row) => !isOptional || row.value !== null))
    .map((row) => ({row, referenceRow: referenceAnalysis.rowsById[row.measurementId]}))
    .filter(({referenceRow}) => referenceRow.value !== null)
    .map(({row, referenceRow}) => ({
      row,
      referenceRow,
      difference: row.value === null ? null : subtractRounded(row.value, referenceRow.value, row.unit),
      isFlagChanged: row.value !== null && row.flag !== referenceRow.flag,
    }));
}
