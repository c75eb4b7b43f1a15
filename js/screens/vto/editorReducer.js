import {getFrame} from '../../core/vto/createSetup';
import {getMove, roundMove, setMove} from '../../core/vto/moves';

const EMPTY_DRAFT = {moves: [], frame: null, scenarioId: null};

/** Returns the notice that an edit's `clampedFields` call for, or null. */
export function createClampNotice({clampedFields}) {
  return clampedFields.length > 0 ? {type: 'clamped', field: clampedFields[0]} : null;
}

/**
 * Returns the editor's state on a saved `scenario`, or on the original tracing without one. `draft` holds the moves,
 * their frame and the id of the scenario that they came from. The view is fitted to `focusedSegment`.
 */
export function createEditorState(scenario) {
  const segment = scenario?.moves[0]?.segment ?? 'mandible';
  const draft = scenario ? {moves: scenario.moves, frame: scenario.frame, scenarioId: scenario.id} : EMPTY_DRAFT;
  return {draft, selectedSegment: segment, focusedSegment: segment, notice: null};
}

/** `edit.move` may hold only some fields. An equal frame keeps its identity, so that the setup is not rebuilt. */
function applyEdit(state, {edit, setup}) {
  const {draft} = state;
  const {segment} = edit.move;
  const moves = setMove(draft.moves, roundMove({...getMove(draft.moves, segment), ...edit.move}));
  const nextFrame = getFrame(setup, moves);
  const frame = JSON.stringify(nextFrame) === JSON.stringify(draft.frame) ? draft.frame : nextFrame;
  return {...state, draft: {...draft, moves, frame}, selectedSegment: segment, notice: createClampNotice(edit)};
}

export function reduceEditor(state, action) {
  switch (action.type) {
    case 'edit':
      return applyEdit(state, action);
    case 'select':
      return {...state, selectedSegment: action.segment};
    case 'focus':
      return {...state, selectedSegment: action.segment, focusedSegment: action.segment, notice: null};
    case 'reset':
      return {...state, draft: EMPTY_DRAFT, notice: {type: 'reset', draft: state.draft}};
    case 'undoReset':
      return {...state, draft: state.notice?.draft ?? state.draft, notice: null};
    case 'load':
      return createEditorState(action.scenario);
    case 'markSaved':
      return {...state, draft: {...state.draft, scenarioId: action.scenarioId}, notice: {type: 'saved'}};
    case 'dismissNotice':
      return {...state, notice: null};
    default:
      throw new Error(`Unknown editor action "${action.type}"`);
  }
}
