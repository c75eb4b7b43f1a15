import {useCallback, useEffect, useRef} from 'react';

/**
 * Returns the row handler for a table beside the drawing: a press selects the row, and a press on the selected row
 * opens its details. The handler keeps its identity, so that a new selection re-renders only two rows.
 */
export function useSelectThenOpen({selectedId, select, openDetails}) {
  const selectedIdRef = useRef(selectedId);
  useEffect(() => {
    selectedIdRef.current = selectedId;
  }, [selectedId]);
  return useCallback(
    (measurementId) => (measurementId === selectedIdRef.current ? openDetails : select)(measurementId),
    [select, openDetails],
  );
}
