import {useCallback, useEffect, useMemo, useReducer} from 'react';
import {createVtoSetup} from '../../catalog/vto';
import {isAxisLost} from '../../core/vto/createSetup';
import {areMovesEqual, clampMove, roundMove, setMove} from '../../core/vto/moves';
import {useServices} from '../../hooks/useServices';
import {createClampNotice, createEditorState, reduceEditor} from './editorReducer';
import {useDragPreview} from './useDragPreview';

const NOTICE_DURATION_MS = 8000;

/**
 * Holds the moves being edited. `moves` changes when an edit ends; `shownMoves` and `shownSegment` also follow a drag
 * in progress. An edit is `{move, clampedFields}`.
 */
export function useVtoEditor({originalCase, scenarios, isViewOnly}, initialScenarioId) {
  const {haptics} = useServices();
  const findScenario = (scenarioId) => scenarios.find(({id}) => id === scenarioId);
  const [state, dispatch] = useReducer(reduceEditor, findScenario(initialScenarioId), createEditorState);
  const [preview, reportPreview] = useDragPreview();
  const {draft, selectedSegment, focusedSegment, notice} = state;
  const {moves, frame} = draft;
  const setup = useMemo(() => createVtoSetup(originalCase, frame), [originalCase, frame]);
  const shownMoves = useMemo(() => (preview ? setMove(moves, roundMove(preview.move)) : moves), [moves, preview]);
  const openScenario = findScenario(draft.scenarioId);
  const isEdited = !areMovesEqual(moves, openScenario?.moves ?? []);
  const commands = useMemo(
    () => ({
      selectSegment: (segment) => dispatch({type: 'select', segment}),
      focusSegment: (segment) => dispatch({type: 'focus', segment}),
      resetMoves: () => dispatch({type: 'reset'}),
      undoReset: () => dispatch({type: 'undoReset'}),
      loadScenario: (scenario) => dispatch({type: 'load', scenario}),
      markSaved: (scenarioId) => dispatch({type: 'markSaved', scenarioId}),
      dismissNotice: () => dispatch({type: 'dismissNotice'}),
    }),
    [],
  );
  const applyEdit = useCallback(
    (edit) => {
      haptics.trigger(edit.clampedFields.length > 0 ? 'warning' : 'selection');
      dispatch({type: 'edit', edit, setup});
    },
    [haptics, setup],
  );
  const setField = useCallback(
    (field, value) => applyEdit(clampMove({segment: selectedSegment, [field]: value})),
    [applyEdit, selectedSegment],
  );
  useEffect(() => {
    const timer = notice && setTimeout(commands.dismissNotice, NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, commands]);

  return {
    ...commands,
    applyEdit,
    setField,
    reportPreview,
    setup,
    moves,
    frame,
    shownMoves,
    selectedSegment,
    focusedSegment,
    shownSegment: preview?.move.segment ?? selectedSegment,
    notice: preview ? createClampNotice(preview) : notice,
    openScenario,
    isEdited,
    hasUnsavedMoves: isEdited && !isViewOnly && moves.length > 0,
    isAxisLost: isAxisLost(frame, setup),
  };
}
