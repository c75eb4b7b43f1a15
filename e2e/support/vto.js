import {getSystem} from '../../js/catalog/systems';
import {parseDecimal} from '../../js/core/format/parseDecimal';
import {getControl, pressControl} from './queries';

/** Returns the scenario that opens the VTO on a tracing. `isFullyTraced` takes every optional group as well. */
export function createVtoScenario({
  patientId = 'bianca',
  systemId = 'steiner',
  isFullyTraced = true,
  params,
  ...tracing
} = {}) {
  const optionalGroupIds = isFullyTraced ? getSystem(systemId).optionalGroups.map((group) => group.id) : [];
  return {
    tracings: [{patientId, systemId, optionalGroupIds, ...tracing}],
    routes: [{name: 'home'}, {name: 'vto', params: {patientId, systemId, ...params}}],
  };
}

/** Opens the entry of the field `name`, such as "Forward", and returns its text box. */
export async function openValueEntry(page, name) {
  await pressControl(page, new RegExp(`^${name}, .*Type a value$`));
  return getControl(page, new RegExp(`^${name} `), 'textbox');
}

export async function typeValue(page, name, text) {
  await (await openValueEntry(page, name)).fill(text);
  await pressControl(page, 'Set');
}

/** Returns the page point at the centre of the handle `kind`, "Translation" or "Rotation", once the view is still. */
export async function locateHandle(page, input, kind) {
  await input.readView();
  const {x, y, width, height} = await page.getByTestId(`vto${kind}Handle`).boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

export async function readField(page, field) {
  return parseDecimal(await page.getByTestId(`vtoValue-${field}`).innerText());
}

/** Waits until the table, which renders after the controls, shows the current moves. */
export async function waitForTable(page) {
  await page.getByTestId('vtoTable').locator('[aria-busy="false"]:has([data-testid^="vtoRow"])').waitFor();
}

/** Returns the numbers `{before, after}` that the table shows for the row `id`. */
export async function readRow(page, id) {
  await waitForTable(page);
  const readCell = async (testId) =>
    parseDecimal(await page.getByTestId(`vtoRow-${id}`).getByTestId(testId).innerText());
  return {before: await readCell('before'), after: await readCell('after')};
}
