import {useDeferredValue} from 'react';

/** Mounts its children in a background render, so that the rest of a new screen is drawn first. */
export function AfterFirstFrame({children}) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
