import {findControlFaults} from './findControlFaults';
import {findTextFaults} from './findTextFaults';

/** Returns the layout and accessibility faults of the current screen, and the errors logged since the last audit. */
export async function auditPage(page) {
  const faults = [...(await page.evaluate(findControlFaults)), ...(await page.evaluate(findTextFaults))];
  return [...new Set([...faults, ...page.errorMessages.splice(0)])];
}
