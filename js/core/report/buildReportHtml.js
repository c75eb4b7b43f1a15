import {buildConclusionBlocks} from './conclusionBlocks';
import {buildDiagramBlocks} from './diagramBlocks';
import {markup} from './markup';
import {buildOpeningBlocks} from './openingBlocks';
import {paginateBlocks} from './paginateBlocks';
import {buildStyleSheet} from './reportStyles';
import {buildSummaryBlock} from './summaryBlock';
import {buildTableBlocks} from './tableBlocks';
import {buildVtoBlocks} from './vtoBlocks';

// The platforms print from a web view with scripts enabled. This policy lets the page load nothing but its own images.
const CONTENT_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function listBlocks(report) {
  const {sections, vto} = report;
  return [
    buildOpeningBlocks(report),
    sections.conclusions ? buildSummaryBlock(report) : [],
    sections.table ? buildTableBlocks(report) : [],
    sections.conclusions ? buildConclusionBlocks(report) : [],
    sections.diagram ? buildDiagramBlocks(report) : [],
    vto ? buildVtoBlocks(report) : [],
  ].flat();
}

function renderPage(blocks, pageText, {title, t}) {
  return markup`<section class="page"><main>${blocks.map((block) => block.content)}</main>
    <footer class="line note"><bdi>${title}</bdi><span class="fixed">${t('common.preliminary')} · ${pageText}</span></footer></section>`;
}

/**
 * Returns the printable HTML of `report`. It is divided into sheets here, because WebKit prints neither page numbers
 * nor repeated headings, and can split a row.
 */
export function buildReportHtml(report) {
  const {title, paper, t} = report;
  const pages = paginateBlocks(listBlocks(report), paper.contentHeight);
  const describePage = (index) => t('reports.pdf.page', {number: index + 1, total: pages.length});
  return markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
    <meta name="viewport" content="width=${paper.width}"><title>${title}</title><style>${buildStyleSheet(report)}</style></head>
    <body>${pages.map((blocks, index) => renderPage(blocks, describePage(index), report))}</body></html>`.source;
}
