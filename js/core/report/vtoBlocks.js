import {hasMark} from '../diagram/marks';
import {buildVtoFigure, getVtoStyles} from '../vto/vtoFigure';
import {
  createBlock,
  createHeadingBlock,
  createNotePart,
  createNoticeBlock,
  createTableBlocks,
  createTextPart,
  SPACER_BLOCK,
  stackParts,
} from './blocks';
import {markup, renderMarkedText, renderSvg} from './markup';
import {BODY_TEXT, COLUMN_GAP, TITLE_TEXT} from './reportStyles';

const FIGURE_VIEWPORT = {width: 380, height: 360};
const VALUE_WIDTH = 84;
const FLAG_WIDTH = 96;
const LEGEND_KEYS = ['before', 'after', 'profile'];

function createLegendPart(key, {palette, t}) {
  const line = {type: 'line', x1: 2, x2: 26, y1: 5, y2: 5, ...getVtoStyles(palette)[key]};
  const content = markup`<span class="marked muted">${renderSvg([line], {width: 30, height: 10})}${t(`vto.legend.${key}`)}</span>`;
  return {content, height: BODY_TEXT.lineHeight};
}

function buildOverviewBlock(report) {
  const {vto, paper, palette} = report;
  const width = paper.contentWidth - FIGURE_VIEWPORT.width - COLUMN_GAP - 2;
  const {shapes} = buildVtoFigure(vto.comparison, {viewport: FIGURE_VIEWPORT, palette});
  const description = stackParts(
    [
      createTextPart(vto.name, width, TITLE_TEXT, 'title'),
      createNotePart(vto.subtitle, width),
      ...vto.moveTexts.map((text) => createTextPart(text, width)),
      ...vto.noteTexts.map((text) => createNotePart(text, width)),
      SPACER_BLOCK,
      ...LEGEND_KEYS.map((key) => createLegendPart(key, report)),
    ],
    6,
  );
  const content = markup`<div class="line" style="align-items:flex-start"><div class="figure fixed">${renderSvg(shapes, FIGURE_VIEWPORT)}</div>
    <div style="width:${width}px">${description.content}</div></div>`;
  return createBlock({content, height: Math.max(FIGURE_VIEWPORT.height + 2, description.height)});
}

function buildRowCells({name, remark, before, after, changeText}, nameWidth, {palette, t}) {
  const renderFlag = (state) =>
    hasMark(state?.flag) && renderMarkedText(state.flag, t(`results.flags.${state.flag}`), palette);
  return [
    {width: nameWidth, text: name},
    {width: VALUE_WIDTH, text: before?.valueText, className: 'muted end'},
    {width: FLAG_WIDTH, content: renderFlag(before)},
    {width: VALUE_WIDTH, content: markup`<b>${after?.valueText}</b>`, className: 'end'},
    {width: FLAG_WIDTH, text: remark, content: remark ?? renderFlag(after), className: 'muted'},
    {width: VALUE_WIDTH, text: changeText, className: 'end'},
  ];
}

function buildNoteBlock({vto: {notSimulatedNames}, paper, t}) {
  const texts = [
    t('reports.pdf.vtoNote'),
    notSimulatedNames.length > 0 && t('reports.pdf.notSimulated', {names: notSimulatedNames.join(' · ')}),
  ];
  return createBlock(stackParts(texts.map((text) => createNotePart(text, paper.contentWidth))));
}

/** Returns the scenario's figure, its moves, the values that it changes, and the names of those it cannot simulate. */
export function buildVtoBlocks(report) {
  const {vto, paper, t} = report;
  const openingBlocks = [
    createHeadingBlock(t('reports.pdf.vto')),
    ...(vto.caution ? [{...createNoticeBlock([vto.caution], paper), keepsWithNext: true}] : []),
  ];
  if (!vto.comparison) {
    return openingBlocks;
  }
  const nameWidth = paper.contentWidth - 3 * VALUE_WIDTH - 2 * FLAG_WIDTH;
  const headingCells = [
    {width: nameWidth, text: t('reports.pdf.measurement')},
    {width: VALUE_WIDTH, text: t('vto.table.before'), className: 'end'},
    {width: FLAG_WIDTH + VALUE_WIDTH, text: t('vto.table.after'), className: 'end'},
    {width: FLAG_WIDTH + VALUE_WIDTH, text: t('vto.table.change'), className: 'end'},
  ];
  return [
    ...openingBlocks,
    buildOverviewBlock(report),
    ...createTableBlocks(
      headingCells,
      vto.rows.map((row) => buildRowCells(row, nameWidth, report)),
    ),
    SPACER_BLOCK,
    buildNoteBlock(report),
  ];
}
