import sharp from 'sharp';
import {openApp, restartApp} from './support/browser';
import {getControl, getVisibleText, pressControl, waitForText} from './support/queries';
import {createExportScenario, exportReport} from './support/reports';

const SAVED_REPORT_SCENARIO = {
  reports: [{id: 'report', patientId: 'adam', systemId: 'steiner', fileName: 'Adam.pdf'}],
  routes: [{name: 'home'}, {name: 'reports', params: {patientId: 'adam'}}],
};

const readCalls = (page, kind) => page.evaluate((key) => window.preview.calls[key], kind);
const waitForCall = (page, kind) => page.waitForFunction((key) => window.preview.calls[key].length > 0, kind);

async function countStoredReports(page) {
  const keys = Object.keys(await page.evaluate(() => window.preview.readRecords()));
  const paths = await page.evaluate(() => window.preview.listFiles());
  return {
    records: keys.filter((key) => key.startsWith('report/')).length,
    files: paths.filter((path) => path.endsWith('.pdf')).length,
  };
}

it('acceptance check 9: an export with all sections appears in Reports and opens the share sheet', async () => {
  const params = {patientId: 'own', systemId: 'steiner'};
  const routes = [{name: 'home'}, {name: 'patientDetail', params}, {name: 'results', params}];
  const page = await openApp({scenario: createExportScenario({routes})});
  await pressControl(page, 'Export PDF');
  await getControl(page, 'Save and share').waitFor();
  expect(await page.getByRole('checkbox', {checked: true}).count()).toBe(6);

  await exportReport(page);
  await waitForCall(page, 'share');
  expect(await readCalls(page, 'share')).toMatchObject([{mimeType: 'application/pdf'}]);

  await restartApp(page);
  await pressControl(page, /Maria Keller/);
  await pressControl(page, 'See all');
  expect(await page.getByTestId('reportsScreen').innerText()).toMatch(/Steiner report with VTO\n.* · \d+\sKB/);
});

it('includes the radiograph when Export is the first screen to show it', async () => {
  const page = await openApp({
    scenario: createExportScenario({routes: [{name: 'export', params: {patientId: 'own', systemId: 'steiner'}}]}),
  });
  const {html} = await exportReport(page);
  const {channels} = await sharp(Buffer.from(html.match(/data:image\/jpeg;base64,([^"]+)/)[1], 'base64')).stats();
  // The page behind the radiograph has a red level of 9.
  expect(channels[0].mean).toBeGreaterThan(35);
});

it('exports a tracing without points, with the radiograph and no empty diagram', async () => {
  const page = await openApp({scenario: createExportScenario({tracing: {pointCount: 0}})});
  const {html} = await exportReport(page);
  expect(html.match(/alt="[^"]*"/g)).toEqual(['alt="Image with tracing"']);
});

it('shows the pages of a report that has just been exported', async () => {
  const page = await openApp({scenario: createExportScenario()});
  await exportReport(page);
  const firstSheet = page.frameLocator('iframe[title="PDF"]').locator('.page').first();
  expect(await firstSheet.innerText()).toContain('Maria Keller');
});

it('saves one report after a double tap', async () => {
  const page = await openApp({scenario: createExportScenario()});
  await getControl(page, 'Save and share').dblclick();
  await waitForCall(page, 'share');
  expect(await countStoredReports(page)).toEqual({records: 1, files: 1});
});

it('says what to do and stores nothing when storage is full', async () => {
  const page = await openApp({scenario: createExportScenario({switches: {isStorageFull: true}})});
  await pressControl(page, 'Save and share');
  await waitForText(page, 'Free some space and try again');
  expect(await countStoredReports(page)).toEqual({records: 0, files: 0});
});

it('attaches the report to a mail', async () => {
  const page = await openApp({scenario: SAVED_REPORT_SCENARIO});
  await pressControl(page, /^Steiner report/);
  await pressControl(page, 'Mail this report');
  await waitForCall(page, 'mail');
  expect(await readCalls(page, 'mail')).toMatchObject([{subject: 'Adam', attachmentUri: expect.any(String)}]);
});

it('offers the share sheet when there is no mail account', async () => {
  const page = await openApp({scenario: {...SAVED_REPORT_SCENARIO, switches: {hasMailAccount: false}}});
  await pressControl(page, /^Steiner report/);
  await pressControl(page, 'Mail this report');
  await pressControl(page, 'Share instead');
  await waitForCall(page, 'share');
  expect(await readCalls(page, 'mail')).toEqual([]);
});

it('deletes a report with its file', async () => {
  const page = await openApp({scenario: SAVED_REPORT_SCENARIO});
  await pressControl(page, 'Delete Steiner report');
  await pressControl(page, 'Delete');
  await getVisibleText(page, 'No reports yet').waitFor();
  await restartApp(page);
  expect(await countStoredReports(page)).toEqual({records: 0, files: 0});
});
