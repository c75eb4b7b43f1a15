import {useDeferredValue} from 'react';

/** Updates its children in a background render, so that a more urgent change beside them is drawn first. */
export function Deferred({children}) {
  return useDeferredValue(children);
}
