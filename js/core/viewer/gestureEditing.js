// The steps of the gesture machine that concern one contact and the point under it.

import {findNearestTarget} from './touchGeometry';
import {clampPoint, containsPoint, toImagePoint} from './viewTransform';

const GRAB_RADIUS = 22;
const HANDLE_RADIUS = 26;
// While a point can be placed, only a contact on the ring itself means that marker: landmarks can be 2 mm apart.
const RING_RADIUS = 9;
const STYLUS_RING_RADIUS = 6;

function canEdit(tool, context) {
  'worklet';
  return tool !== 'finger' || context.inputMode !== 'stylus';
}

function canPlaceAt(state, context) {
  'worklet';
  const isOnImage = containsPoint(context.bounds.image, toImagePoint(state.start, context.view));
  return context.canPlace && canEdit(state.tool, context) && isOnImage;
}

function findMarker(state, radius, context) {
  'worklet';
  return canEdit(state.tool, context) ? findNearestTarget(context.markers, state.start, radius, context.view) : null;
}

/** Moves the cursor with `touch`. A dragged target keeps its offset from the contact, so that it does not jump. */
export function moveCursor(state, touch, context) {
  'worklet';
  const {target, start} = state;
  const {view} = context;
  const point = target
    ? {x: target.x + (touch.x - start.x) / view.scale, y: target.y + (touch.y - start.y) / view.scale}
    : toImagePoint(touch, view);
  const cursor = {
    point: state.edit === 'dragHandle' ? point : clampPoint(point, context.bounds.image, 0),
    touch: {x: touch.x, y: touch.y},
    edit: state.edit,
    target,
  };
  return {...state, cursor};
}

/** Starts the `edit` "place", "moveMarker" or "dragHandle". */
export function startEditing(state, edit, target, context) {
  'worklet';
  return moveCursor({...state, phase: 'editing', edit, target}, state.start, context);
}

/** Decides what the first contact of a gesture does as it lands. */
export function resolveContact(state, context) {
  'worklet';
  const handle = findNearestTarget(context.handles, state.start, HANDLE_RADIUS, context.view);
  if (handle) {
    return startEditing(state, 'dragHandle', handle, context);
  }
  const isStylusPlacement = state.tool === 'stylus' && canPlaceAt(state, context);
  const radius = isStylusPlacement ? STYLUS_RING_RADIUS : GRAB_RADIUS;
  const target = context.canMoveMarkers ? findMarker(state, radius, context) : null;
  return isStylusPlacement && !target ? startEditing(state, 'place', null, context) : {...state, target};
}

/** Decides what a contact does once it has stayed still for the hold duration. */
export function resolveHold(state, context) {
  'worklet';
  const canPlace = canPlaceAt(state, context);
  const isOnRing = findMarker(state, RING_RADIUS, context) !== null;
  if (state.target && (!canPlace || isOnRing || state.target.variant === 'active')) {
    return startEditing(state, 'moveMarker', state.target, context);
  }
  return canPlace ? startEditing(state, 'place', null, context) : {...state, isResting: !canEdit(state.tool, context)};
}

/** Returns the action of a contact that lifted without moving. */
export function resolveTap(state, context) {
  'worklet';
  const canPlace = canPlaceAt(state, context);
  const marker = context.canSelectMarkers ? findMarker(state, canPlace ? RING_RADIUS : GRAB_RADIUS, context) : null;
  if (marker && !(canPlace && marker.variant === 'active')) {
    return {type: 'selectMarker', id: marker.id};
  }
  return {type: canPlace ? 'place' : 'tap', point: toImagePoint(state.start, context.view)};
}

/** Returns the action that commits the edit in `state`. A marker that was held but not moved is only selected. */
export function commitEdit(state) {
  'worklet';
  const {edit, target, cursor} = state;
  if (edit === 'moveMarker' && cursor.point.x === target.x && cursor.point.y === target.y) {
    return {type: 'selectMarker', id: target.id};
  }
  return {
    type: edit,
    id: target?.id,
    point: cursor.point,
    ...(edit === 'dragHandle' ? {phase: 'end'} : {hadLoupe: true}),
  };
}

export function endsEdit({type, phase}) {
  'worklet';
  return type === 'place' || type === 'moveMarker' || (type === 'dragHandle' && phase !== 'move');
}
