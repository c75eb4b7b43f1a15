import {useState} from 'react';
import uuid from 'react-native-uuid';
import {useDispatch, useStore} from 'react-redux';
import {scorePoint} from '../../../catalog/practice';
import {getSample} from '../../../catalog/samples';
import {frameSearch} from '../../../core/practice/framing';
import {useServices} from '../../../hooks/useServices';
import {saveAttempts, selectPracticeSchedule} from '../../../state/practice';

const EMPTY_ANSWER = {point: null, feedback: null};

function prepareSteps(items, schedule) {
  return items.map(({code, sampleId}) => {
    const sample = getSample(sampleId);
    const isKnown = Boolean(schedule[code]?.isOnTarget);
    return {code, sample, isKnown, searchRectangle: frameSearch(sample, code, Math.random)};
  });
}

/**
 * Runs a round of `items`. `step` is undefined once it is over, and `feedback` is the scored attempt on show. Only the
 * first attempt at an item joins `attempts` and is stored, because a later one has seen the answer.
 */
export function useRound(items) {
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const store = useStore();
  const [roundId] = useState(() => uuid.v4());
  const [steps] = useState(() => prepareSteps(items, selectPracticeSchedule(store.getState())));
  const [index, setIndex] = useState(0);
  const [attempts, setAttempts] = useState([]);
  const [answer, setAnswer] = useState(EMPTY_ANSWER);
  const step = steps[index];
  const isRetry = attempts.length > index;

  const commitPoint = (point) => {
    const attempt = scorePoint(step.sample, step.code, point);
    haptics.trigger(attempt.grade === 'onTarget' ? 'success' : 'selection');
    setAnswer({point, feedback: attempt});
    if (!isRetry) {
      setAttempts([...attempts, attempt]);
      dispatch(saveAttempts({roundId, attempts: [attempt]}));
    }
  };

  return {
    ...answer,
    steps,
    step,
    index,
    attempts,
    isRetry,
    setPoint: (point) => setAnswer({point, feedback: null}),
    checkPoint: () => commitPoint(answer.point),
    skipLandmark: () => commitPoint(null),
    retryLandmark: () => setAnswer(EMPTY_ANSWER),
    showNext() {
      setAnswer(EMPTY_ANSWER);
      setIndex(index + 1);
    },
  };
}
