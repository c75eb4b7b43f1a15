import {openApp, restartApp} from './support/browser';
import {getControl, getVisibleText, pressControl, waitForText} from './support/queries';
import {createResultsScenario, showInList} from './support/results';

const ONE_ROW = [{measurementId: 'sna', systemId: 'steiner'}];

const readSelection = (page) =>
  page.evaluate(async () => (await window.preview.readRecords())['settings/app'].blumSelection);

async function openEditor(switches) {
  const scenario = {...createResultsScenario({systemId: 'blum'}), settings: {blumSelection: ONE_ROW}, switches};
  const page = await openApp({scenario});
  await pressControl(page, 'Edit selection');
  return page;
}

async function typeNorm(page, meanText, sdText) {
  await pressControl(page, /^SNA/);
  await pressControl(page, /^Your own norm/, 'radio');
  await getControl(page, 'Mean (°)', 'textbox').fill(meanText);
  await getControl(page, 'SD (°)', 'textbox').fill(sdText);
}

it('applies an edited selection to the table and the tracing, also after a restart', async () => {
  const page = await openEditor();
  await typeNorm(page, '70,5', '2');
  await pressControl(page, 'All measurements', 'tab');
  await getControl(page, 'Search measurements', 'searchbox').fill('overjet');
  await page.getByTestId('catalogRow-overjet').click();
  await pressControl(page, 'Save');

  const snaRow = await showInList(page, 'resultsTable', 'resultRow-sna');
  await snaRow.getByText('70.5 ± 2.0°').waitFor();
  expect(await snaRow.innerText()).toContain('Above');
  await showInList(page, 'resultsTable', 'resultRow-overjet');

  await restartApp(page);
  await pressControl(page, /^Bianca/);
  expect(await waitForText(page, /\d+\/9\spoints/)).toMatch(/\/9\spoints/);
  expect(await readSelection(page)).toEqual([
    {measurementId: 'sna', mean: 70.5, sd: 2},
    expect.objectContaining({measurementId: 'overjet'}),
  ]);
  expect(page.errorMessages).toEqual([]);
});

it('saves nothing while a typed norm is invalid, and asks before discarding it', async () => {
  const page = await openEditor();
  await typeNorm(page, '80', '0');
  await pressControl(page, 'Save');
  await waitForText(page, 'The SD must be more than 0.');
  await pressControl(page, 'Back');
  await pressControl(page, 'Discard');
  await page.getByTestId('blumEditorScreen').waitFor({state: 'detached'});
  expect(await readSelection(page)).toEqual(ONE_ROW);
});

it('keeps a reset on screen when saving fails, and stores it on the next try', async () => {
  const page = await openEditor({isStorageFull: true});
  await pressControl(page, 'Reset to the default selection');
  await pressControl(page, 'Reset');
  await pressControl(page, 'Save');
  await page.getByRole('alert').waitFor();
  expect(await getVisibleText(page, 'Selected (11)').count()).toBe(1);

  await page.evaluate(() => window.preview.setSwitches({isStorageFull: false}));
  await pressControl(page, 'Save');
  await page.getByTestId('blumEditorScreen').waitFor({state: 'detached'});
  expect(await readSelection(page)).toBeNull();
});
