import {useState} from 'react';
import uuid from 'react-native-uuid';
import {useDispatch} from 'react-redux';
import {findAcceptedCalls, scorePoint} from '../../../catalog/practice';
import {scoreTest} from '../../../core/practice/summarizeAttempts';
import {useFormat} from '../../../hooks/useFormat';
import {saveAttempts} from '../../../state/practice';

export const getElapsedSeconds = (startTime) => Math.max(0, Math.floor((Date.now() - startTime) / 1000));

/** Runs a test of `system` on `sample`. `code` is undefined while the learner makes the calls; `result` ends it. */
export function useTimedTest(system, sample) {
  const dispatch = useDispatch();
  const {decimalSeparator} = useFormat();
  const [startTime] = useState(Date.now);
  const [index, setIndex] = useState(0);
  const [points, setPoints] = useState({});
  const [calls, setCalls] = useState({});
  const [result, setResult] = useState(null);
  const codes = system.requiredLandmarkCodes;
  const code = codes[index];

  const submitTest = () => {
    const attempts = codes.map((attemptCode) => scorePoint(sample, attemptCode, points[attemptCode] ?? null));
    const acceptedCalls = findAcceptedCalls(system, sample, {decimalSeparator});
    const score = scoreTest(attempts, calls, acceptedCalls);
    const test = {systemId: system.id, score, durationSeconds: getElapsedSeconds(startTime)};
    setResult({...test, attempts, acceptedCalls});
    dispatch(saveAttempts({roundId: uuid.v4(), attempts, test}));
  };

  return {
    system,
    sample,
    startTime,
    codes,
    index,
    code,
    points,
    calls,
    result,
    submitTest,
    setPoint: (point) => setPoints({...points, [code]: point}),
    setCall: (topic, category) => setCalls({...calls, [topic]: category}),
    showIndex: setIndex,
    showPrevious: () => setIndex(index - 1),
    showNext: () => setIndex(index + 1),
  };
}
