// The viewer's input rules as a state machine. Its phases:
//   idle      no contact
//   pressing  one contact that is not yet a tap, a hold or a drag
//   editing   the first contact carries `cursor`
//   panning   the contacts move the image
//   ignoring  nothing happens until every contact has lifted
// Gesture-handler reports one pointer type for all contacts, so only the first contact's tool is known.

import {commitEdit, moveCursor, resolveContact, resolveHold, resolveTap, startEditing} from './gestureEditing';
import {followTouches, measureScreenDistance} from './touchGeometry';

export const HOLD_DURATION_MS = 350;
export const IDLE_GESTURE = {phase: 'idle', touches: [], cursor: null};

const DRAG_THRESHOLDS = {finger: 8, mouse: 3, stylus: 3};

function findTrackedTouch(state, touches) {
  'worklet';
  return touches.find((touch) => touch.id === state.start.id);
}

/** Enters `phase` and abandons the edit in progress, if any. */
function abandonEdit(state, phase) {
  'worklet';
  const {cursor} = state;
  const isHandleDrag = cursor?.edit === 'dragHandle';
  return {
    state: {...state, phase, cursor: null},
    action: isHandleDrag ? {type: 'dragHandle', id: cursor.target.id, point: cursor.point, phase: 'cancel'} : undefined,
  };
}

function addContact(state, touch, tool, context) {
  'worklet';
  const touches = [...state.touches, touch];
  if (state.phase === 'idle') {
    const pressState = {phase: 'pressing', tool, start: touch, touches, cursor: null};
    return {state: tool === 'eraser' ? {...pressState, phase: 'ignoring'} : resolveContact(pressState, context)};
  }
  if (state.tool === 'stylus' || state.phase === 'ignoring') {
    return {state: {...state, touches}};
  }
  // A contact that lands beside a resting palm is probably the stylus, which must not pinch.
  const mayBeStylus = tool === 'stylus' || (state.phase === 'pressing' && state.isResting);
  return abandonEdit({...state, touches}, mayBeStylus ? 'ignoring' : 'panning');
}

function moveContacts(state, changedTouches, context) {
  'worklet';
  const touches = state.touches.map((touch) => changedTouches.find(({id}) => id === touch.id) ?? touch);
  const movedState = {...state, touches};
  const touch = findTrackedTouch(state, touches);
  const isStylus = state.tool === 'stylus';

  if (state.phase === 'panning') {
    const view = isStylus
      ? followTouches(context.view, [findTrackedTouch(state, state.touches)], [touch], context.bounds)
      : followTouches(context.view, state.touches, touches, context.bounds);
    return {state: movedState, view};
  }
  if (state.phase === 'editing') {
    const editState = moveCursor(movedState, touch, context);
    const isHandleDrag = state.edit === 'dragHandle';
    const point = editState.cursor.point;
    return {
      state: editState,
      action: isHandleDrag ? {type: 'dragHandle', id: state.target.id, point, phase: 'move'} : undefined,
    };
  }
  if (state.phase === 'ignoring' || measureScreenDistance(touch, state.start) <= DRAG_THRESHOLDS[state.tool]) {
    return {state: movedState};
  }
  if (state.target) {
    return {state: moveCursor(startEditing(movedState, 'moveMarker', state.target, context), touch, context)};
  }
  const view = followTouches(context.view, [state.start], [touch], context.bounds);
  return {state: {...movedState, phase: 'panning'}, view};
}

function removeContacts(state, liftedTouches, context) {
  'worklet';
  const touches = state.touches.filter((touch) => !liftedTouches.some(({id}) => id === touch.id));
  const trackedTouch = findTrackedTouch(state, liftedTouches);
  const keepsPanning = state.phase === 'panning' && state.tool !== 'stylus';
  if (touches.length > 0 && (!trackedTouch || keepsPanning)) {
    return {state: {...state, touches}};
  }
  const nextState = touches.length > 0 ? {...state, phase: 'ignoring', touches, cursor: null} : IDLE_GESTURE;
  if (state.phase === 'editing') {
    return {state: nextState, action: commitEdit(moveCursor(state, trackedTouch, context))};
  }
  const isTap = state.phase === 'pressing' && !state.isResting;
  return {state: nextState, action: isTap ? resolveTap(state, context) : undefined};
}

/**
 * Applies `event` to `state` and returns `{state, view?, action?}`.
 * `event` is `{type: 'down'|'move'|'up'|'hold'|'cancel', tool: 'finger'|'stylus'|'mouse'|'eraser', touches}`, where
 * `touches` are the changed contacts, `{id, x, y}` in screen points.
 * `context` is `{view, bounds, inputMode, markers, handles, canPlace, canMoveMarkers, canSelectMarkers}`.
 */
export function reduceGesture(state, event, context) {
  'worklet';
  if (event.type === 'down') {
    let result = {state};
    for (const touch of event.touches) {
      const next = addContact(result.state, touch, event.tool, context);
      result = {state: next.state, action: result.action ?? next.action};
    }
    return result;
  }
  if (state.phase === 'idle') {
    return {state};
  }
  switch (event.type) {
    case 'move':
      return moveContacts(state, event.touches, context);
    case 'up':
      return removeContacts(state, event.touches, context);
    case 'hold':
      return {state: state.phase === 'pressing' ? resolveHold(state, context) : state};
    default:
      return {state: IDLE_GESTURE, action: abandonEdit(state, 'idle').action};
  }
}
