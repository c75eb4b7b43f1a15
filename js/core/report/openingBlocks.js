import {BRAND_MARK_SIZE, buildBrandMarkShapes} from '../brand/brandMark';
import {createBlock, createNoticeBlock} from './blocks';
import {estimateTextHeight, markup, renderSvg} from './markup';
import {BLOCK_GAP, BODY_TEXT, NOTE_TEXT} from './reportStyles';

/** The size in points at which the traced image and the diagram are captured. */
export const FIGURE_SIZE = {width: 460, height: 470};

/** The part of a captured figure that its tag covers in print. */
export const TAG_RECTANGLE = {x: 0, y: FIGURE_SIZE.height - 40, width: 200, height: 40};

const HEADER_HEIGHT = 58;
const LOGO_SIZE = 30;
const MIN_LABEL_WIDTH = 110;

function buildHeaderBlock({subtitle, palette, t}) {
  const tile = {type: 'rect', width: BRAND_MARK_SIZE, height: BRAND_MARK_SIZE, rx: 245, fill: palette.primary};
  const viewBox = `0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`;
  const logo = renderSvg([tile, ...buildBrandMarkShapes(palette.background)], {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    viewBox,
  });
  const content = markup`<header class="line centered" style="height:${HEADER_HEIGHT}px;padding-bottom:10px;border-bottom:2px solid ${palette.brand}">
    <div><h1>${t('reports.pdf.title')}</h1><p class="muted">${subtitle}</p></div>
    <div class="marked title" style="gap:8px">${logo}${t('common.appName')}</div></header>`;
  return createBlock({content, height: HEADER_HEIGHT});
}

function buildPatientBlock({patient, t}) {
  const renderField = ({name, value}) => markup`<div class="fixed"><p class="note">${name}</p><b>${value}</b></div>`;
  const content = markup`<div class="line">
    <div style="min-width:${MIN_LABEL_WIDTH}px"><p class="note">${t('reports.pdf.patient')}</p><b><bdi>${patient.label}</bdi></b></div>
    ${patient.fields.map(renderField)}</div>`;
  // A long label gets over twice MIN_LABEL_WIDTH, which allows for wide scripts such as Chinese.
  return createBlock({
    content,
    height: NOTE_TEXT.lineHeight + estimateTextHeight(patient.label, MIN_LABEL_WIDTH, BODY_TEXT),
  });
}

function buildFigureBlock({figures, paper}) {
  const width = figures.length > 1 ? (paper.contentWidth - BLOCK_GAP) / 2 : FIGURE_SIZE.width;
  const height = Math.round((width * FIGURE_SIZE.height) / FIGURE_SIZE.width);
  const renderFigure = ({
    uri,
    description,
    tag,
    isLight,
  }) => markup`<div class="figure" style="width:${width}px;height:${height}px">
    <img src="${uri}" alt="${description}" style="width:100%;height:100%">${tag && markup`<span class="tag ${isLight && 'light'}">${tag}</span>`}</div>`;
  const content = markup`<div class="line" style="justify-content:center;gap:${BLOCK_GAP}px">${figures.map(renderFigure)}</div>`;
  return createBlock({content, height});
}

/** Returns the title, the patient strip, the captured figures and the cautions that qualify the whole report. */
export function buildOpeningBlocks(report) {
  const {sections, figures, cautions, paper} = report;
  return [
    buildHeaderBlock(report),
    sections.patient && buildPatientBlock(report),
    figures.length > 0 && buildFigureBlock(report),
    cautions.length > 0 && createNoticeBlock(cautions, paper),
  ].filter(Boolean);
}
