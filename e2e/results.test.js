import {getSample} from '../js/catalog/samples';
import {getSystem, SYSTEMS} from '../js/catalog/systems';
import {loadScenario, openApp} from './support/browser';
import {getControl, getVisibleText, pressControl, waitForText} from './support/queries';
import {createResultsScenario, openTab, openTypedValues, showInList} from './support/results';
import {waitForPrompt} from './support/tracing';
import {createViewerInput} from './support/viewerInput';

const STEINER = getSystem('steiner');
const REFERENCE_POINTS = getSample('bianca').referencePoints;

async function readRow(page, measurementId) {
  return (await showInList(page, 'resultsTable', `resultRow-${measurementId}`)).innerText();
}

const readAngle = (rowText) => Number(rowText.match(/^(−?\d+\.\d)°$/m)[1].replace('−', '-'));

async function readConclusion(page, id) {
  return (await showInList(page, 'conclusionList', `conclusion-${id}`)).innerText();
}

it('acceptance check 4: a Steiner tracing made by taps shows SNA, SNB and ANB with norms and flags', async () => {
  const routes = [{name: 'home'}, {name: 'tracing', params: {patientId: 'bianca', systemId: 'steiner'}}];
  const page = await openApp({device: 'tablet', scenario: {routes}, reducedMotion: 'reduce'});
  const input = await createViewerInput(page);
  for (const code of STEINER.requiredLandmarkCodes) {
    await waitForPrompt(page, code);
    await input.finger.tapPoint(await input.locate(REFERENCE_POINTS[code]));
  }
  await pressControl(page, 'Results');

  const [sna, snb, anb] = [await readRow(page, 'sna'), await readRow(page, 'snb'), await readRow(page, 'anb')];
  expect(sna).toMatch(/82 ± 2°[^]*Normal/);
  expect(snb).toMatch(/80 ± 2°[^]*Below/);
  expect(anb).toMatch(/2 ± 2°[^]*Above/);
  // Each value is rounded to a tenth of a degree.
  expect(Math.abs(Math.round(10 * (readAngle(sna) - readAngle(snb) - readAngle(anb))))).toBeLessThanOrEqual(1);
  expect(page.errorMessages).toEqual([]);
});

it('acceptance check 5: a missing point gives n/a rows and "Not enough data"', async () => {
  const routes = [{name: 'home'}, {name: 'tracing', params: {patientId: 'bianca', systemId: 'steiner'}}];
  const page = await openApp({
    scenario: {...createResultsScenario({systemId: 'steiner', omittedCodes: ['A']}), routes},
  });
  await pressControl(page, 'Preview results');

  expect(await readRow(page, 'sna')).toMatch(/Point A not placed\s+n\/a/);
  expect(await readRow(page, 'anb')).toContain('n/a');
  expect(await readRow(page, 'snb')).toContain('Below');
  await openTab(page, 'Conclusions');
  expect(await readConclusion(page, 'growthPattern')).not.toContain('Not enough data');
  expect(await readConclusion(page, 'skeletalClass')).toContain('Not enough data');
});

it('leads from an n/a row to its missing point, and shows the value once it is placed', async () => {
  const page = await openApp({scenario: createResultsScenario({systemId: 'steiner', omittedCodes: ['A']})});
  await pressControl(page, 'Place the point: SNA');
  await waitForPrompt(page, 'A');
  const input = await createViewerInput(page);
  await input.finger.tapPoint(await input.locate(REFERENCE_POINTS.A));
  await pressControl(page, 'Results');
  expect(await readRow(page, 'sna')).toContain('Normal');
});

it('leaves every length out of the flags, the chart and the conclusions without a calibration', async () => {
  const patients = [{id: 'own', label: 'No ruler', sampleId: 'bianca', isCalibrated: false}];
  const scenario = {...createResultsScenario({patientId: 'own', systemId: 'steiner'}), isUnlocked: true, patients};
  const page = await openApp({device: 'tablet', scenario});

  const lengthRow = await readRow(page, 'u1ToNaDistance');
  expect(lengthRow).toMatch(/uncalibrated[^]*Calibrate/);
  expect(lengthRow).not.toMatch(/Normal|Above|Below/);
  await openTab(page, 'Diagram');
  const chartLabel = await page.getByTestId('deviationChart').getAttribute('aria-label');
  expect(chartLabel).toContain('ANB');
  expect(chartLabel).not.toContain('mm');
  await openTab(page, 'Conclusions');
  await showInList(page, 'conclusionList', 'authorAnalysis');
  expect(await page.getByTestId('conclusionList').innerText()).not.toMatch(/\d\smm/);
});

it('takes a typed condylar inclination with a decimal comma', async () => {
  const page = await openApp({scenario: createResultsScenario({systemId: 'slavicek'})});
  await openTypedValues(page);
  await page.getByLabel('Condylar inclination (°)').fill('47,5');
  await pressControl(page, 'Save');
  await page.getByRole('alertdialog').waitFor({state: 'detached'});
  expect(await readRow(page, 'condylarInclination')).toContain('47.5°');
});

it('starts tracing an optional group from its invitation', async () => {
  const page = await openApp({scenario: createResultsScenario({systemId: 'posture-growth-class'})});
  await (await showInList(page, 'resultsTable', 'invitation-airway')).click();
  await waitForPrompt(page, 'PhUA');
  const records = await page.evaluate(() => window.preview.readRecords());
  expect(records['casework/bianca'].tracings['posture-growth-class'].optionalGroupIds).toEqual(['airway']);
});

it('opens the conclusions of the posture, growth and class set with its three findings', async () => {
  const page = await openApp({
    scenario: createResultsScenario({systemId: 'posture-growth-class', isFullyTraced: true}),
  });
  await openTab(page, 'Conclusions');
  expect(await page.getByTestId('voteOverview').innerText()).toMatch(
    /Skeletal Class II\s+Growth pattern\s+Average[^]*Head posture\s+No clear extension/,
  );
});

it('labels an indicative norm as indicative in the votes of a conclusion', async () => {
  const page = await openApp({scenario: createResultsScenario({systemId: 'posture-growth-class'})});
  await openTab(page, 'Conclusions');
  await pressControl(page, 'Votes: Skeletal class');
  expect(await page.getByRole('button', {name: /^Adjusted ANB/}).innerText()).toMatch(/Indicative\s−2\sto\s2°/);
});

describe('selection', () => {
  const openSteiner = () => openApp({device: 'tablet', scenario: createResultsScenario({systemId: 'steiner'})});
  const getDrawingLabel = (page, text) => page.getByTestId('resultsDiagram').locator('text', {hasText: text});

  it('draws the measurement of a table row', async () => {
    const page = await openSteiner();
    await pressControl(page, /^SNB,/);
    await page.getByTestId('selection-snb').waitFor();
    expect((await getDrawingLabel(page, /./).allTextContents()).sort()).toEqual([
      'B',
      'N',
      'S',
      expect.stringMatching(/^SNB \d+\.\d°$/),
    ]);
  });

  it('selects the table row of a label that is tapped in the drawing', async () => {
    const page = await openSteiner();
    const input = await createViewerInput(page);
    const {x, y, width, height} = await getDrawingLabel(page, /^ANB/).boundingBox();
    await input.finger.tapPoint({x: x + width / 2, y: y + height / 2});
    await page.getByTestId('selection-anb').waitFor();
    expect(await getControl(page, /^ANB,/).getAttribute('aria-selected')).toBe('true');
  });

  it('draws the measurement of a bar that is tapped in the chart', async () => {
    const page = await openSteiner();
    await openTab(page, 'Diagram');
    const {x, y, height} = await page.getByTestId('deviationChart').getByText('Interincisal').boundingBox();
    await page.touchscreen.tap(x + 250, y + height / 2);
    await page.getByTestId('selection-interincisalAngle').waitFor();
    expect(await getDrawingLabel(page, /°$/).allTextContents()).toEqual([expect.stringMatching(/^Interincisal/)]);
  });
});

it('opens the definition of a landmark from a row’s details, and returns to them', async () => {
  const page = await openApp({scenario: createResultsScenario({systemId: 'steiner'})});
  await pressControl(page, /^SNB,/);
  await pressControl(page, /^N\s+Nasion/);
  await page.getByTestId('landmarkScreen').waitFor();
  await pressControl(page, 'Back');
  expect(await page.getByTestId('measurementSheet').innerText()).toContain('Steiner 1953');
});

it('offers no editing of the reference tracing', async () => {
  const page = await openApp({
    scenario: createResultsScenario({systemId: 'steiner', pointCount: 0, isReference: true}),
  });
  expect(await readRow(page, 'anb')).toContain('Above');
  expect(await waitForText(page, 'Reference tracing ·')).toContain('Bianca');
  expect(await page.getByRole('button', {name: /Edit tracing|Compare|^Add /}).count()).toBe(0);
});

it('opens all three tabs of every system on a fully traced sample', async () => {
  const page = await openApp();
  for (const {id: systemId, name} of SYSTEMS) {
    await loadScenario(page, createResultsScenario({systemId, isFullyTraced: true}));
    await getControl(page, name, 'heading').waitFor();
    expect(await page.getByTestId('resultsSummary').innerText()).not.toContain('Not enough data');
    await openTab(page, 'Diagram');
    await page.getByTestId('resultsDiagram').locator('text').first().waitFor();
    await page.getByTestId('deviationChart').waitFor();
    await openTab(page, 'Conclusions');
    await showInList(page, 'conclusionList', 'authorAnalysis');
    expect(await getVisibleText(page, /undefined|NaN|\{\w+\}/).count()).toBe(0);
  }
  expect(page.errorMessages).toEqual([]);
}, 240000);
