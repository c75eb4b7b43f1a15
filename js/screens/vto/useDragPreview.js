import {startTransition, useCallback, useEffect, useRef, useState} from 'react';

const PREVIEW_INTERVAL_MS = 100;

/**
 * Returns `[preview, reportPreview]`. However often a drag reports, `preview` takes its latest value only once per
 * PREVIEW_INTERVAL_MS, which is as fast as figures can be read. Reporting null clears it at once.
 */
export function useDragPreview() {
  const [preview, setPreview] = useState(null);
  const latestPreview = useRef(null);
  const timer = useRef(null);
  const reportPreview = useCallback((nextPreview) => {
    latestPreview.current = nextPreview;
    if (nextPreview === null) {
      clearTimeout(timer.current);
      timer.current = null;
      setPreview(null);
      return;
    }
    timer.current ??= setTimeout(() => {
      timer.current = null;
      // As a transition, it renders together with the table's deferred rows.
      startTransition(() => setPreview(latestPreview.current));
    }, PREVIEW_INTERVAL_MS);
  }, []);
  useEffect(() => () => clearTimeout(timer.current), []);
  return [preview, reportPreview];
}
