import {buildRoutes, fillSearch, scrollToMeasurement} from '../support/patients';
import {pressControl} from '../support/queries';

const showRoute = (name, params) => ({routes: buildRoutes([name, params])});

export const scenes = [
  {name: 'library-systems', scenario: showRoute('library')},
  {name: 'library-glossary', scenario: showRoute('glossary')},
  {name: 'library-glossary-no-match', scenario: showRoute('glossary'), prepare: (page) => fillSearch(page, 'xyz')},
  {name: 'library-glossary-matches', scenario: showRoute('glossary'), prepare: (page) => fillSearch(page, 'gnathion')},
  {name: 'library-landmark', scenario: showRoute('landmark', {code: 'Me'})},
  {name: 'library-constructed-point', scenario: showRoute('landmark', {code: 'Xi'})},
  {name: 'reference-for-patient', scenario: showRoute('systemReference', {systemId: 'steiner', patientId: 'adam'})},
  {
    name: 'reference-age-table',
    scenario: showRoute('systemReference', {systemId: 'mcnamara'}),
    prepare: (page) => scrollToMeasurement(page, 'midfacialLength'),
  },
  {
    name: 'reference-length-table',
    scenario: showRoute('systemReference', {systemId: 'mcnamara'}),
    prepare: (page) => scrollToMeasurement(page, 'mandibularLength'),
  },
  {name: 'reference-yearly-change', scenario: showRoute('systemReference', {systemId: 'ricketts'})},
  {name: 'reference-provisional', scenario: showRoute('systemReference', {systemId: 'blum'})},
  {
    name: 'reference-expanded',
    scenario: showRoute('systemReference', {systemId: 'posture-growth-class'}),
    prepare: async (page) => {
      await page.getByTestId('measurement-snb').getByRole('button').click();
      await page.getByRole('button', {name: /Nasion$/}).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reference-background',
    scenario: showRoute('systemReference', {systemId: 'steiner'}),
    prepare: (page) => pressControl(page, 'Background', 'tab'),
    devices: ['smallPhone', 'phone', 'phoneLandscape', 'tabletPortrait', 'phoneLargeText'],
  },
  {name: 'settings-locked', scenario: showRoute('settings')},
  {
    name: 'settings-restored',
    scenario: {isUnlocked: true, settings: {dismissedHintIds: ['tracing']}, ...showRoute('settings')},
    prepare: (page) => pressControl(page, 'Restore purchase'),
  },
  {name: 'settings-about', scenario: showRoute('about')},
  {name: 'settings-licenses', scenario: showRoute('licenses')},
  {
    name: 'settings-license-text',
    scenario: showRoute('licenses'),
    prepare: (page) => pressControl(page, /^Material Design Icons/),
  },
];
