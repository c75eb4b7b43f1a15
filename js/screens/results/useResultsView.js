import {useCallback, useMemo, useState} from 'react';
import {buildMeasurementDrawing} from '../../catalog/diagram';
import {ALL_LAYERS} from '../../core/diagram/tracingFigure';

const INITIAL_LAYERS = {...ALL_LAYERS, isWhite: false};

/**
 * Holds what the user is looking at: the tab, the layers, the measurement that the table, chart and drawing share as
 * their selection, and whether its details are open. The layouts take it as `view`, so it survives a rotation.
 */
export function useResultsView({analysis, measurementCase}) {
  const [tab, setTab] = useState('table');
  const [layers, setLayers] = useState(INITIAL_LAYERS);
  const [selectedId, select] = useState(null);
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);

  const selectedRow = analysis.rowsById[selectedId] ?? null;
  const selectedDrawing = useMemo(
    () => selectedRow && buildMeasurementDrawing(selectedRow, measurementCase),
    [selectedRow, measurementCase],
  );
  const measuredIds = useMemo(
    () =>
      analysis.groups.flatMap((group) => group.rows.filter((row) => !row.unavailable).map((row) => row.measurementId)),
    [analysis],
  );

  /** Selects the next (`step` 1) or previous (−1) measured row, and wraps around at either end. */
  const stepSelection = (step) => {
    const index = measuredIds.indexOf(selectedId);
    const nextIndex = index < 0 && step < 0 ? -1 : (index + step) % measuredIds.length;
    select(measuredIds.at(nextIndex));
  };
  const openDetails = useCallback((measurementId) => {
    select(measurementId);
    setAreDetailsOpen(true);
  }, []);
  const showDiagram = useCallback(() => setTab('diagram'), []);

  return {
    tab,
    setTab,
    showDiagram,
    layers,
    setLayers,
    selectedId,
    selectedRow,
    selectedDrawing,
    select,
    stepSelection: measuredIds.length > 0 ? stepSelection : null,
    areDetailsOpen: areDetailsOpen && selectedRow !== null,
    openDetails,
    closeDetails: () => setAreDetailsOpen(false),
  };
}
