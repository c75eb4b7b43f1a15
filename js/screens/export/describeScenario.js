import {compareScenario} from '../../catalog/vto';
import {describeMove, describeNote, describeSpaceChange, getComparisonRowName} from '../../components/vto/vtoTexts';
import {isZeroMove} from '../../core/vto/moves';

function describeRow(row, t) {
  const name = getComparisonRowName(row, t);
  return {
    ...row,
    name: row.isEstimate ? t('reports.pdf.estimatedRow', {name}) : name,
    remark: row.status === 'notSimulated' ? t('vto.table.notSimulated') : describeSpaceChange(row, t),
  };
}

/** Returns the report's account of a VTO `scenario` on `results`. `format` is useFormat's result with `t`. */
export function describeScenario(scenario, {system, measurementCase}, format) {
  const {t, decimalSeparator} = format;
  const comparison = compareScenario(system, measurementCase, scenario, {decimalSeparator});
  const moves = Object.values(comparison.placements).map((placement) => placement.move);
  return {
    comparison,
    subtitle: `${t('vto.subtitle')} · ${t(`vto.axes.${comparison.setup.axis.id}`)}`,
    moveTexts: moves.filter((move) => !isZeroMove(move)).map((move) => describeMove(move, format)),
    noteTexts: comparison.notes.map((note) => describeNote(note, format)),
    rows: comparison.rows.filter((row) => row.status !== 'unchanged').map((row) => describeRow(row, t)),
  };
}
