import {getSample} from '../js/catalog/samples';
import {SYSTEMS} from '../js/catalog/systems';
import {loadScenario, openApp} from './support/browser';
import {getControl, pressControl, waitForText} from './support/queries';
import {createViewerInput, offsetPoint} from './support/viewerInput';
import {
  createVtoScenario,
  locateHandle,
  openValueEntry,
  readField,
  readRow,
  typeValue,
  waitForTable,
} from './support/vto';

const OWN_PATIENT = {id: 'own', label: 'Maria Keller', sampleId: 'bianca', isCalibrated: false};

const openVto = (options, device) => openApp({device, scenario: createVtoScenario(options)});

async function readShapeBox(page, segment) {
  return page.getByTestId(`vtoShape-${segment}`).first().boundingBox();
}

it('acceptance check 7: advancing the mandible 3 mm increases SNB, and Reset restores it', async () => {
  const {tracings, routes} = createVtoScenario({isFullyTraced: false});
  const page = await openApp({scenario: {tracings, routes: [routes[0], {...routes[1], name: 'results'}]}});
  await pressControl(page, 'VTO');
  const original = await readRow(page, 'snb');
  await typeValue(page, 'Forward', '3');
  const advanced = await readRow(page, 'snb');
  expect(advanced.before).toBe(original.before);
  expect(advanced.after - advanced.before).toBeGreaterThan(1);
  await pressControl(page, 'Reset');
  expect(await readRow(page, 'snb')).toEqual({before: original.before, after: original.before});
  expect(page.errorMessages).toEqual([]);
});

it('acceptance check 8: a rotation of 25° is clamped to 20° with a message', async () => {
  const page = await openVto();
  await pressControl(page, 'Upper incisor', 'tab');
  await typeValue(page, 'Rotation', '25');
  await waitForText(page, 'Limited to 20°');
  expect(await readField(page, 'rotDeg')).toBe(20);
});

it('puts the clamp message into a live region that a screen reader already observes', async () => {
  const page = await openVto();
  const region = await page.locator('[data-testid="vtoNotices"][aria-live="polite"]').elementHandle();
  await typeValue(page, 'Forward', '16');
  await waitForText(page, /Limited to 15\smm/);
  expect(await region.innerText()).toMatch(/Limited to 15\smm/);
});

it('takes a decimal comma, a decimal point and a minus sign', async () => {
  const page = await openVto();
  const values = [];
  for (const text of ['10,5', '-3', '10.5', '−0,5']) {
    await typeValue(page, 'Forward', text);
    values.push(await readField(page, 'dxMm'));
  }
  expect(values).toEqual([10.5, -3, 10.5, -0.5]);
});

it('takes a negative move from a keypad that has no minus key', async () => {
  const page = await openVto();
  await (await openValueEntry(page, 'Forward')).fill('3');
  await pressControl(page, 'Change sign');
  await pressControl(page, 'Set');
  expect(await readField(page, 'dxMm')).toBe(-3);
});

it('refuses text that is not one number and keeps it for correction', async () => {
  const page = await openVto();
  await typeValue(page, 'Forward', '1,2,3');
  await waitForText(page, 'Enter one number');
  expect(await getControl(page, 'Forward (mm)', 'textbox').inputValue()).toBe('1,2,3');
});

describe.each([
  {patientId: 'bianca', tool: 'finger', forwardSign: 1},
  {patientId: 'leila', tool: 'stylus', forwardSign: -1},
])('$tool on $patientId', ({patientId, tool, forwardSign}) => {
  it('drags the mandible forward, and it stays under the contact', async () => {
    const page = await openVto({patientId}, 'tablet');
    const input = await createViewerInput(page);
    const start = await locateHandle(page, input, 'Translation');
    const end = offsetPoint(start, forwardSign * 30, 0);
    await input[tool].dragContact(start, end);
    await waitForText(page, 'Advanced');
    const handle = await locateHandle(page, input, 'Translation');
    expect(Math.hypot(handle.x - end.x, handle.y - end.y)).toBeLessThan(1);
  });

  it('proclines the upper incisor by turning its root back about the pivot', async () => {
    const page = await openVto({patientId}, 'tablet');
    const input = await createViewerInput(page);
    await pressControl(page, 'Upper incisor', 'tab');
    const start = await locateHandle(page, input, 'Rotation');
    await input[tool].dragContact(start, offsetPoint(start, -forwardSign * 20, 0));
    await waitForText(page, 'Proclined');
    const {before, after} = await readRow(page, 'u1ToNaAngle');
    expect(after - before).toBeCloseTo(await readField(page, 'rotDeg'), 0);
  });
});

it('moves the shapes and the values before the finger lifts', async () => {
  const page = await openVto();
  const input = await createViewerInput(page);
  const start = await locateHandle(page, input, 'Translation');
  const originalBox = await readShapeBox(page, 'mandible');
  await input.finger.slideContact(start, offsetPoint(start, 15, 0));
  await waitForText(page, 'Advanced');
  await input.readView();
  const {before, after} = await readRow(page, 'snb');
  expect(after).toBeGreaterThan(before);
  expect((await readShapeBox(page, 'mandible')).x - originalBox.x).toBeCloseTo(15, 0);
});

it('selects and moves a tooth that is dragged by its outline', async () => {
  const page = await openVto({}, 'tablet');
  const input = await createViewerInput(page);
  const start = await input.locate(getSample('bianca').referencePoints.U1A);
  await input.finger.dragContact(start, offsetPoint(start, -20, 0));
  await waitForText(page, 'Retracted');
  expect(await getControl(page, 'Upper incisor', 'tab').getAttribute('aria-selected')).toBe('true');
});

it('clamps a long drag with a message', async () => {
  const page = await openVto();
  const input = await createViewerInput(page);
  const start = await locateHandle(page, input, 'Translation');
  await input.finger.dragContact(start, offsetPoint(start, 90, 0));
  await waitForText(page, /Limited to 15\smm/);
  expect(await readField(page, 'dxMm')).toBe(15);
});

it('keeps the moves while a missing pivot is placed, and then rotates about it', async () => {
  const page = await openVto({isFullyTraced: false});
  const input = await createViewerInput(page);
  await typeValue(page, 'Forward', '3');
  await pressControl(page, 'Place point');
  await page.getByTestId('tracingScreen').waitFor();
  await input.finger.tapPoint(await input.locate(getSample('bianca').referencePoints.CoC));
  await pressControl(page, 'Back');
  await pressControl(page, 'Decrease: Rotation');
  expect([await readField(page, 'dxMm'), await readField(page, 'rotDeg')]).toEqual([3, -1]);
});

it('offers Calibration on an uncalibrated image', async () => {
  const page = await openApp({scenario: {...createVtoScenario({patientId: 'own'}), patients: [OWN_PATIENT]}});
  await pressControl(page, 'Calibrate');
  await page.getByTestId('calibrationScreen').waitFor();
  expect(page.errorMessages).toEqual([]);
});

it('changes values from every system', async () => {
  const page = await openApp();
  const unchangedSystemIds = [];
  for (const {id: systemId} of SYSTEMS) {
    await loadScenario(page, createVtoScenario({systemId, isFullyTraced: false}));
    const firstRow = page.getByTestId(/^vtoRow-/).first();
    // Tweed measures only angles between planes, which no translation changes.
    await pressControl(page, systemId === 'tweed' ? 'Lower incisor' : 'Mandible', 'tab');
    await pressControl(page, systemId === 'tweed' ? 'Increase: Rotation' : 'Increase: Forward');
    await waitForTable(page);
    if ((await firstRow.getByTestId('before').innerText()) === (await firstRow.getByTestId('after').innerText())) {
      unchangedSystemIds.push(systemId);
    }
  }
  expect({unchangedSystemIds, errors: page.errorMessages}).toEqual({unchangedSystemIds: [], errors: []});
});
