import {ComparisonScreen} from '../../screens/comparison/ComparisonScreen';
import {PracticeScreen} from '../../screens/practice/hub/PracticeScreen';
import {PracticeProgressScreen} from '../../screens/practice/progress/PracticeProgressScreen';
import {PracticeRoundScreen} from '../../screens/practice/round/PracticeRoundScreen';
import {PracticeTestScreen} from '../../screens/practice/timedTest/PracticeTestScreen';

// The swipe-back gesture would compete with panning the image.
const options = {gestureEnabled: false};

export const practiceRoutes = {
  practice: {component: PracticeScreen},
  practiceProgress: {component: PracticeProgressScreen},
  practiceRound: {component: PracticeRoundScreen, options},
  practiceTest: {component: PracticeTestScreen, options},
  comparison: {component: ComparisonScreen, options},
};
