import {createResultsScenario, openTab, showInList} from '../support/results';

const SIGNATURE_TYPES = {
  ricketts: 'rickettsAxes',
  'sassouni-plus': 'sassouniArcs',
  sato: 'dentureFrame',
  slavicek: 'axisOrbitalView',
};

export const scenes = Object.entries(SIGNATURE_TYPES).map(([systemId, type]) => ({
  name: `signature-${systemId}`,
  scenario: createResultsScenario({systemId, isFullyTraced: true}),
  prepare: async (page) => {
    await openTab(page, 'Conclusions');
    await showInList(page, 'conclusionList', `signature-${type}`);
  },
}));
