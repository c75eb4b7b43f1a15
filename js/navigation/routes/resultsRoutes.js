import {ResultsScreen} from '../../screens/results/ResultsScreen';

export const resultsRoutes = {
  // The back swipe would take the pans of the diagram.
  results: {component: ResultsScreen, options: {gestureEnabled: false}},
};
