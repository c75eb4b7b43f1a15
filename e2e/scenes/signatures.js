import {createResultsScenario, openTab, showInList} from '../support/results';

const FIGURES = [
  {systemId: 'bjork-jarabak', type: 'bjorkPolygon', patientId: 'adam'},
  {systemId: 'downs', type: 'downsPolygon', patientId: 'bianca'},
  {systemId: 'hasund', type: 'harmonyBox', patientId: 'cyrus'},
  {systemId: 'kim', type: 'kimChart', patientId: 'cyrus'},
  {systemId: 'mcnamara', type: 'mcnamaraTriangle', patientId: 'bianca'},
  {systemId: 'ricketts', type: 'rickettsAxes', patientId: 'bianca'},
  {systemId: 'sassouni-plus', type: 'sassouniArcs', patientId: 'bianca'},
  {systemId: 'sato', type: 'dentureFrame', patientId: 'bianca'},
  {systemId: 'slavicek', type: 'axisOrbitalView', patientId: 'bianca'},
  {systemId: 'tweed', type: 'tweedTriangle', patientId: 'bianca'},
  {systemId: 'tweed', name: 'tweed-low-fma', type: 'tweedTriangle', patientId: 'gustav'},
];

export const scenes = FIGURES.map(({systemId, name = systemId, type, patientId}) => ({
  name: `signature-${name}`,
  scenario: createResultsScenario({systemId, patientId, isFullyTraced: true}),
  prepare: async (page) => {
    await openTab(page, 'Conclusions');
    await showInList(page, 'conclusionList', `signature-${type}`);
  },
  devices: ['smallPhone', 'tablet'],
}));
