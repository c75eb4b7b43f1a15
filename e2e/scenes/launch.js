import {waitForText} from '../support/queries';

export const scenes = [
  {name: 'launch-loading', scenario: {switches: {launchOutcome: 'stalled'}}},
  {
    name: 'launch-failed',
    scenario: {switches: {launchOutcome: 'failed'}},
    prepare: (page) => waitForText(page, 'Your records could not be opened'),
  },
];
