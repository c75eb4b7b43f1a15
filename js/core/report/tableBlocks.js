import {buildGauge, buildGaugeAxis, GAUGE_HEIGHT} from '../diagram/gauge';
import {hasMark} from '../diagram/marks';
import {createBlock, createNotePart, createTableBlocks, SPACER_BLOCK, stackParts} from './blocks';
import {markup, renderMarkedText, renderSvg} from './markup';

const WIDTHS = {value: 92, norm: 112, gauge: 126, deviation: 82, flag: 72};
const GAUGE_SIZE = {width: WIDTHS.gauge - 16, height: GAUGE_HEIGHT};
const INDICATIVE_MARK = '*';

const getNameWidth = (paper) =>
  Object.values(WIDTHS).reduce((remainder, width) => remainder - width, paper.contentWidth);

function buildComparisonCells(row, {palette, t, describeUnavailable}) {
  if (row.unavailable) {
    const width = WIDTHS.gauge + WIDTHS.deviation + WIDTHS.flag;
    return [{width, text: describeUnavailable(row.unavailable), className: 'muted'}];
  }
  const gauge =
    row.gaugePosition !== null && renderSvg(buildGauge(row, {width: GAUGE_SIZE.width, palette}), GAUGE_SIZE);
  const flag =
    hasMark(row.flag) && markup`<b>${renderMarkedText(row.flag, t(`results.flags.${row.flag}`), palette)}</b>`;
  return [
    {width: WIDTHS.gauge, content: gauge},
    {width: WIDTHS.deviation, text: row.deviationText, className: 'muted end'},
    {width: WIDTHS.flag, content: flag},
  ];
}

function buildRowCells(row, report) {
  const normText = row.norm
    ? row.norm.text + (row.norm.isIndicative ? INDICATIVE_MARK : '')
    : report.t('results.table.noNorm');
  const value = row.unavailable ? markup`<span class="muted">${row.valueText}</span>` : markup`<b>${row.valueText}</b>`;
  return [
    {width: getNameWidth(report.paper), text: row.name},
    {width: WIDTHS.value, text: row.valueText, content: value, className: 'end'},
    {width: WIDTHS.norm, text: normText, className: 'muted end'},
    ...buildComparisonCells(row, report),
  ];
}

function buildHeadingCells(group, {paper, palette, t}) {
  return [
    {width: getNameWidth(paper), text: group.name},
    {width: WIDTHS.value, text: t('results.table.value'), className: 'end'},
    {width: WIDTHS.norm, text: t('results.table.norm'), className: 'end'},
    {width: WIDTHS.gauge, content: renderSvg(buildGaugeAxis({width: GAUGE_SIZE.width, palette}), GAUGE_SIZE)},
    {width: WIDTHS.deviation, text: t('results.table.deviation'), className: 'end'},
    {width: WIDTHS.flag, text: t('results.table.flag')},
  ];
}

function buildNormNoteBlock({normNotes, sourceLabels, paper, t}) {
  const texts = [
    t('results.table.scaleNote'),
    ...normNotes.map(({id, text}) => (id === 'indicative' ? `${INDICATIVE_MARK} ${text}` : text)),
    t('reports.pdf.sources', {sources: sourceLabels.join(' · ')}),
  ];
  return createBlock(
    stackParts(
      texts.map((text) => createNotePart(text, paper.contentWidth)),
      2,
    ),
  );
}

/** Returns the results table and its notes. An optional group that was not traced is left out. */
export function buildTableBlocks(report) {
  const isUntraced = (row) => row.unavailable?.reason === 'missing';
  const groups = report.analysis.groups.filter((group) => !group.isOptional || !group.rows.every(isUntraced));
  const buildGroupBlocks = (group) =>
    createTableBlocks(
      buildHeadingCells(group, report),
      group.rows.map((row) => buildRowCells(row, report)),
    );
  return [...groups.flatMap(buildGroupBlocks), SPACER_BLOCK, buildNormNoteBlock(report)];
}
