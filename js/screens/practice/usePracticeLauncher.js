import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {sortLandmarkCodes} from '../../catalog/landmarks';
import {CURRICULUM_CODES} from '../../catalog/practice';
import {SAMPLES} from '../../catalog/samples';
import {
  chooseRoundCodes,
  pickSharedSampleId,
  planDrill,
  planGuidedRound,
  planMixedRound,
} from '../../core/practice/planRound';
import {selectPracticeSchedule} from '../../state/practice';

/** Returns the functions that plan and open a round or a test. `method` is "navigate" or "replace". */
export function usePracticeLauncher(method = 'navigate') {
  const navigation = useNavigation();
  const store = useStore();
  const getSchedule = () => selectPracticeSchedule(store.getState());
  const createContext = () => ({schedule: getSchedule(), samples: SAMPLES, random: Math.random});
  const openRound = (mode, items, poolCodes) => navigation[method]('practiceRound', {mode, items, poolCodes});
  return {
    startGuidedRound(poolCodes = CURRICULUM_CODES) {
      const codes = sortLandmarkCodes(chooseRoundCodes(poolCodes, getSchedule()));
      openRound('guided', planGuidedRound(codes, createContext()), poolCodes);
    },
    startReview: (codes) => openRound('review', planMixedRound(codes, createContext())),
    startDrill: (codes) => openRound('review', planDrill(codes, createContext())),
    startTest({id: systemId, requiredLandmarkCodes}) {
      const sampleId = pickSharedSampleId(requiredLandmarkCodes, createContext());
      navigation[method]('practiceTest', {systemId, sampleId});
    },
  };
}
