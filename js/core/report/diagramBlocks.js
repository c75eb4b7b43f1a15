import {buildDeviationChart, getChartRows} from '../diagram/deviationChart';
import {buildSignatureFigure, hasSignatureFigure} from '../diagram/signatures/signatureFigures';
import {createNotePart, createPanelBlock, createTextPart} from './blocks';
import {renderSvg} from './markup';
import {TITLE_TEXT} from './reportStyles';

// The 46 rows of the longest analysis fit one Letter page at this height.
const CHART_ROW_HEIGHT = 17;
const MAX_CHART_ROW_COUNT = 46;

const createSvgPart = (shapes, width, height) => ({content: renderSvg(shapes, {width, height}), height});

function buildChartBlock(rows, {paper, palette, t}) {
  const labels = {...t('results.flags', {returnObjects: true}), sd: t('results.table.sd')};
  return createPanelBlock(paper, 'plain', (width) => {
    const chart = buildDeviationChart(rows, {width, palette, labels, rowHeight: CHART_ROW_HEIGHT, fontSize: 11});
    return [
      createTextPart(t('reports.pdf.chart'), width, TITLE_TEXT, 'title'),
      createSvgPart(chart.shapes, width, chart.height),
      createSvgPart(chart.axisShapes, width, chart.axisHeight),
      createNotePart(t('results.chart.hint'), width),
    ];
  });
}

function buildSignatureBlock(signature, {paper, palette, decimalSeparator, t}) {
  return createPanelBlock(paper, 'plain', (width) => {
    const {shapes, height, caption} = buildSignatureFigure(signature, {width, palette, decimalSeparator, t});
    return [
      createTextPart(signature.title, width, TITLE_TEXT, 'title'),
      createSvgPart(shapes, width, height),
      createNotePart(caption, width),
    ];
  });
}

/** Returns the deviation chart, divided when it exceeds a page, and the system's own figures. */
export function buildDiagramBlocks(report) {
  const rows = getChartRows(report.analysis);
  const charts = Array.from({length: Math.ceil(rows.length / MAX_CHART_ROW_COUNT)}, (unused, index) =>
    buildChartBlock(rows.slice(index * MAX_CHART_ROW_COUNT, (index + 1) * MAX_CHART_ROW_COUNT), report),
  );
  const signatures = report.analysis.signatures.filter(hasSignatureFigure);
  return [...charts, ...signatures.map((signature) => buildSignatureBlock(signature, report))];
}
