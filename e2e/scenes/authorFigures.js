import {createResultsScenario, openTab, showInList} from '../support/results';

const FIGURES = [
  {systemId: 'bjork-jarabak', type: 'bjorkPolygon', patientId: 'adam'},
  {systemId: 'downs', type: 'downsPolygon', patientId: 'bianca'},
  {systemId: 'hasund', type: 'harmonyBox', patientId: 'cyrus'},
  {systemId: 'kim', type: 'kimChart', patientId: 'cyrus'},
  {systemId: 'mcnamara', type: 'mcnamaraTriangle', patientId: 'bianca'},
  {systemId: 'tweed', type: 'tweedTriangle', patientId: 'bianca'},
];

export const scenes = FIGURES.map(({systemId, type, patientId}) => ({
  name: `results-figure-${systemId}`,
  scenario: createResultsScenario({systemId, patientId}),
  prepare: async (page) => {
    await openTab(page, 'Conclusions');
    await showInList(page, 'conclusionList', `signature-${type}`);
  },
  devices: ['smallPhone', 'tablet'],
}));
