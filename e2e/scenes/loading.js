import {buildRoutes} from '../support/patients';

const params = {patientId: 'adam', systemId: 'steiner'};
const ROUTE_NAMES = {
  'detail-loading': 'patientDetail',
  'tracing-loading': 'tracing',
  'results-loading': 'results',
  'practice-progress-loading': 'practiceProgress',
};

export const scenes = Object.entries(ROUTE_NAMES).map(([name, routeName]) => ({
  name,
  scenario: {
    tracings: [params],
    practice: {attemptCount: 10, landmarkCount: 10},
    switches: {isLoadingStalled: true},
    routes: buildRoutes([routeName, params]),
  },
  prepare: (page) => page.getByRole('status', {name: 'Loading'}).waitFor(),
}));
