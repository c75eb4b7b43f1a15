import {getBrowser} from './browser';
import {pressControl} from './queries';

export const MIXED_SCRIPT_LABEL = 'Иванова-Петрова Анастасия محمد عبد الرحمن <b>&amp; "O’Neil"!';

const MOVES = [
  {segment: 'mandible', dxMm: 4, dyMm: -1, rotDeg: 0},
  {segment: 'upperIncisor', dxMm: -3, dyMm: 0, rotDeg: -6},
];

/** Returns a scenario that opens Export for a traced patient of the user's, with `scenarioNames` saved. */
export function createExportScenario({
  systemId = 'steiner',
  patient,
  tracing,
  scenarioNames = ['Advancement'],
  ...overrides
} = {}) {
  const params = {patientId: 'own', systemId};
  return {
    isUnlocked: true,
    patients: [
      {
        id: 'own',
        label: 'Maria Keller',
        sex: 'F',
        birthDate: '2010-03-02',
        takenAt: '2025-06-04',
        sampleId: 'bianca',
        ...patient,
      },
    ],
    tracings: [{...params, optionalGroupIds: ['outline'], ...tracing}],
    scenarios: scenarioNames.map((name) => ({...params, name, moves: MOVES})),
    routes: [{name: 'home'}, {name: 'patientDetail', params}, {name: 'export', params}],
    ...overrides,
  };
}

/** Exports from the open Export screen. Returns the document that the PDF library received. */
export async function exportReport(page) {
  await pressControl(page, 'Save and share');
  await page.getByTestId('reportViewerScreen').waitFor();
  return page.evaluate(() => window.preview.calls.pdf.at(-1));
}

function inspectSheets() {
  const getBounds = (sheet, selector) => sheet.querySelector(selector).getBoundingClientRect();
  return [...document.querySelectorAll('.page')].map((sheet) => ({
    text: sheet.querySelector('main').innerText,
    hasImage: sheet.querySelector('img') !== null,
    isOverflowing: getBounds(sheet, 'main').bottom > getBounds(sheet, 'footer').top,
  }));
}

/** Prints a document to a real PDF in Chromium. Returns the file, its page count and the laid-out sheets. */
export async function printDocument({html, pageWidthPt, pageHeightPt}) {
  const page = await (await getBrowser()).newPage();
  await page.setContent(html);
  const sheets = await page.evaluate(inspectSheets);
  const pdf = await page.pdf({width: `${pageWidthPt / 72}in`, height: `${pageHeightPt / 72}in`, printBackground: true});
  await page.close();
  return {pdf, sheets, pageCount: pdf.toString('latin1').match(/\/Type \/Page\b/g).length};
}
