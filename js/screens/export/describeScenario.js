import {compareScenario} from '../../catalog/vto';
import {describeMove, describeNote, describeSpaceChange, getComparisonRowName} from '../../components/vto/vtoTexts';
import {isAxisLost} from '../../core/vto/createSetup';
import {areMovesEqual, isZeroMove} from '../../core/vto/moves';

// A report is read without the app's glossary, so a measurement has its full name, as in the results table.
function describeRow(row, analysis, t) {
  const name = row.isOutcome ? getComparisonRowName(row, t) : analysis.rowsById[row.id].name;
  return {
    ...row,
    name: row.isEstimate ? t('reports.pdf.estimatedRow', {name}) : name,
    remark: describeSpaceChange(row, t),
  };
}

/**
 * Returns the report's account of a VTO `scenario` on `results`. `format` is useFormat's result with `t`. It has a
 * `caution` when the tracing no longer supports the saved moves, and nothing else when it supports none of them.
 */
export function describeScenario(scenario, {system, measurementCase, analysis}, format) {
  const {t, decimalSeparator} = format;
  const comparison = compareScenario(system, measurementCase, scenario, {decimalSeparator});
  const {placements, outline, setup} = comparison;
  const moves = Object.values(placements)
    .map(({move}) => move)
    .filter((move) => !isZeroMove(move));
  if (moves.length === 0 || outline.length === 0) {
    return {caution: t('reports.pdf.vtoUnavailable')};
  }
  const rows = comparison.rows.filter(({status}) => status !== 'unchanged').map((row) => describeRow(row, analysis, t));
  const isAsSaved = areMovesEqual(moves, scenario.moves) && !isAxisLost(scenario.frame, setup);
  return {
    comparison,
    caution: isAsSaved ? null : t('reports.pdf.vtoAltered'),
    subtitle: `${t('vto.subtitle')} · ${t(`vto.axes.${setup.axis.id}`)}`,
    moveTexts: moves.map((move) => describeMove(move, format)),
    noteTexts: comparison.notes.map((note) => describeNote(note, format)),
    rows: rows.filter(({status}) => status !== 'notSimulated'),
    notSimulatedNames: rows.filter(({status}) => status === 'notSimulated').map(({name}) => name),
  };
}
