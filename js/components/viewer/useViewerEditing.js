import {useCallback, useEffect, useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import {getCenter, isOverview, toImagePoint, toScreenPoint} from '../../core/viewer/viewTransform';
import {useActionQueue} from './useActionQueue';
import {useViewerGesture} from './useViewerGesture';

const INSPECTION_DURATION_MS = 1200;

function clearReleasedCursor(cursor) {
  'worklet';
  if (cursor.get()?.isReleased) {
    cursor.set(null);
  }
}

/** Shows the loupe on `point` without a contact, or with null hides it again. */
function inspectPoint(cursor, liveView, point) {
  'worklet';
  if (point) {
    cursor.set({edit: 'inspect', point, touch: toScreenPoint(point, liveView.get())});
  } else if (cursor.get()?.edit === 'inspect') {
    cursor.set(null);
  }
}

function notifyListener(action, view, {listeners, bounds, canPlace}) {
  switch (action.type) {
    case 'startGesture':
      return action.tool === 'stylus' && listeners.onStylusDetected?.();
    case 'tap':
      return listeners.onTap?.(action.point, view);
    case 'place':
      // The UI thread learns of the last placement a frame late, so `canPlace` is checked again.
      return canPlace && listeners.onPlace(action.point, {isCoarse: !action.hadLoupe && isOverview(view, bounds)});
    case 'moveMarker':
      return listeners.onMoveMarker?.(action.id, action.point);
    case 'selectMarker':
      return listeners.onSelectMarker?.(action.id);
    case 'dragHandle':
      return listeners.onHandleDrag?.(action.id, action.point, action.phase);
  }
}

/**
 * Connects the viewer's gestures to `listeners`. Returns the gesture to attach, `placeAtCenter` for screen readers, and
 * `cursor`, the shared value of the point under the contact: `{edit, point, touch, target?, isReleased?}` or null.
 */
export function useViewerEditing({camera, bounds, markers, handles, canPlace, inputMode, inspectedPoint, listeners}) {
  const {liveView, gesture, settleView, clearFraming} = camera;
  const cursor = useSharedValue(null);
  const {enqueueAction, editCount} = useActionQueue((action, view) =>
    notifyListener(action, view, {listeners, bounds, canPlace}),
  );
  useEffect(() => scheduleOnUI(clearReleasedCursor, cursor), [cursor, editCount]);
  useEffect(() => {
    scheduleOnUI(inspectPoint, cursor, liveView, inspectedPoint);
    const timer = setTimeout(() => scheduleOnUI(inspectPoint, cursor, liveView, null), INSPECTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [cursor, liveView, inspectedPoint]);

  const onAction = useCallback(
    (action, view) => {
      settleView(view);
      if (action.type === 'endPan') {
        clearFraming();
      }
      enqueueAction(action, view);
    },
    [settleView, clearFraming, enqueueAction],
  );
  const placeAtCenter = useCallback(() => {
    const view = liveView.get();
    enqueueAction({type: 'place', point: toImagePoint(getCenter(bounds.viewport), view)}, view);
  }, [liveView, bounds, enqueueAction]);

  const canMoveMarkers = Boolean(listeners.onMoveMarker);
  const canSelectMarkers = Boolean(listeners.onSelectMarker);
  const currentRules = useMemo(
    () => ({bounds, markers, handles, inputMode, canPlace, canMoveMarkers, canSelectMarkers}),
    [bounds, markers, handles, inputMode, canPlace, canMoveMarkers, canSelectMarkers],
  );
  return {cursor, placeAtCenter, viewerGesture: useViewerGesture({currentRules, liveView, gesture, cursor, onAction})};
}
