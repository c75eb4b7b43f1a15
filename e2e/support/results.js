import {getSystem} from '../../js/catalog/systems';
import {pressControl} from './queries';

const MAX_SCROLL_COUNT = 60;

/** Returns the scenario that opens Results on a tracing. `isFullyTraced` takes every optional group as well. */
export function createResultsScenario({patientId = 'bianca', systemId, isFullyTraced, isReference, ...tracing}) {
  const optionalGroupIds = isFullyTraced ? getSystem(systemId).optionalGroups.map((group) => group.id) : [];
  return {
    tracings: [{patientId, systemId, optionalGroupIds, ...tracing}],
    routes: [{name: 'home'}, {name: 'results', params: {patientId, systemId, isReference}}],
  };
}

export function openTab(page, name) {
  return pressControl(page, name, 'tab');
}

/** Scrolls the virtualised list `listTestId` until it has rendered `itemTestId`, and returns that item in view. */
export async function showInList(page, listTestId, itemTestId) {
  const list = page.getByTestId(listTestId);
  const item = list.getByTestId(itemTestId);
  await list.waitFor();
  for (let scrollCount = 0; scrollCount < MAX_SCROLL_COUNT && (await item.count()) === 0; scrollCount += 1) {
    await list.evaluate((element) => element.scrollBy(0, 600));
    await page.waitForTimeout(100);
  }
  await item.evaluate((element) => element.scrollIntoView({block: 'nearest'}));
  return item;
}

/** Opens the dialog for Slavicek's typed angles from its n/a row. */
export async function openTypedValues(page) {
  const row = await showInList(page, 'resultsTable', 'resultRow-condylarInclination');
  await row.getByRole('button', {name: /^Enter value/}).click();
}
