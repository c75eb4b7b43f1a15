import {buildRoutes} from '../support/patients';
import {pressControl, waitForText} from '../support/queries';

const routes = buildRoutes(['unreadableRecords']);
const records = {'settings/app': '{', 'patient/lost': '{', 'report/adam_1': '{"formatVersion":2}'};

export const scenes = [
  {
    name: 'unreadable-records',
    scenario: {records, routes},
    prepare: async (page) => {
      await pressControl(page, 'Try again: Settings');
      await waitForText(page, 'It still cannot be opened.');
    },
  },
  {name: 'unreadable-delete', scenario: {records, routes}, prepare: (page) => pressControl(page, 'Delete: Settings')},
  {name: 'unreadable-none', scenario: {routes}},
];
