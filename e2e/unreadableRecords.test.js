import {openApp} from './support/browser';
import {pressControl, waitForText} from './support/queries';

it('traces a sample again after confirming the deletion of its damaged tracings', async () => {
  const routes = [{name: 'home'}, {name: 'patientDetail', params: {patientId: 'adam'}}];
  const page = await openApp({scenario: {records: {'casework/adam': '{'}, routes}});
  await pressControl(page, 'Review');
  await pressControl(page, /^Delete: Tracings of Adam/);
  await pressControl(page, 'Delete');
  await pressControl(page, 'Done');
  await pressControl(page, 'New analysis');
  expect(await waitForText(page, 'Steiner')).toContain('Steiner');
  expect(page.errorMessages).toEqual([]);
});
