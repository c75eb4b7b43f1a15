import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {listNormChoices} from '../../catalog/blumSelection';
import {DEFAULT_BLUM_SELECTION} from '../../catalog/systems';
import {NO_NORM, toDraftRow, toSelectionEntry} from '../../core/systems/selectionDraft';
import {useFormat} from '../../hooks/useFormat';
import {selectBlumSelection} from '../../state/settings';

const areSelectionsEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

function createDraftRow(measurementId) {
  return toDraftRow({measurementId, systemId: listNormChoices(measurementId)[0]?.system.id ?? NO_NORM});
}

/** Returns the unsaved copy of the Blum selection as draft `rows`, with the functions that edit it. */
export function useSelectionDraft() {
  const {decimalSeparator} = useFormat();
  const storedSelection = useSelector(selectBlumSelection);
  const toDraftRows = (entries) => entries.map((entry) => toDraftRow(entry, decimalSeparator));
  // A save is optimistic, so the draft is compared with the selection that the screen opened with.
  const [initialSelection] = useState(storedSelection);
  const [rows, setRows] = useState(() => toDraftRows(initialSelection));
  const selection = rows.map(toSelectionEntry);

  const toggleRow = useCallback((measurementId) => {
    setRows((currentRows) => {
      const otherRows = currentRows.filter((row) => row.measurementId !== measurementId);
      return otherRows.length < currentRows.length ? otherRows : [...currentRows, createDraftRow(measurementId)];
    });
  }, []);

  const updateRow = useCallback((measurementId, changes) => {
    setRows((currentRows) =>
      currentRows.map((row) => (row.measurementId === measurementId ? {...row, ...changes} : row)),
    );
  }, []);

  return {
    rows,
    selection,
    isDirty: !areSelectionsEqual(selection, initialSelection),
    isDefault: areSelectionsEqual(selection, DEFAULT_BLUM_SELECTION),
    toggleRow,
    updateRow,
    resetRows: () => setRows(toDraftRows(DEFAULT_BLUM_SELECTION)),
  };
}
