import {useCallback, useEffect, useLayoutEffect, useReducer, useRef} from 'react';
import {endsEdit} from '../../core/viewer/gestureEditing';

/**
 * Returns `enqueueAction(action, view)`, which passes its arguments to the latest `handleAction`, and `editCount`, which
 * rises in the commit that shows an edit. The UI thread can report two taps before React renders the first, so an
 * action that follows an edit waits for that commit. Otherwise both taps would answer the same prompt.
 */
export function useActionQueue(handleAction) {
  const [editCount, countEdit] = useReducer((count) => count + 1, 0);
  const latestHandler = useRef(handleAction);
  const queuedCalls = useRef([]);
  const isAwaitingCommit = useRef(false);
  useLayoutEffect(() => {
    latestHandler.current = handleAction;
  });

  const drainQueue = useCallback(() => {
    while (!isAwaitingCommit.current && queuedCalls.current.length > 0) {
      const {action, view} = queuedCalls.current.shift();
      if (endsEdit(action)) {
        isAwaitingCommit.current = true;
        countEdit();
      }
      latestHandler.current(action, view);
    }
  }, []);
  useEffect(() => {
    isAwaitingCommit.current = false;
    drainQueue();
  }, [editCount, drainQueue]);

  const enqueueAction = useCallback(
    (action, view) => {
      queuedCalls.current.push({action, view});
      drainQueue();
    },
    [drainQueue],
  );
  return {enqueueAction, editCount};
}
