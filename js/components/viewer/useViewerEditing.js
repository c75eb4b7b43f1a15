import {useCallback, useEffect, useLayoutEffect, useMemo, useReducer, useRef} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import {endsEdit} from '../../core/viewer/gestureEditing';
import {toScreenPoint} from '../../core/viewer/viewTransform';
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

function notifyListener(action, view, listeners) {
  switch (action.type) {
    case 'startGesture':
      return action.tool === 'stylus' && listeners.onStylusDetected?.();
    case 'tap':
      return listeners.onTap?.(action.point, view);
    case 'place':
      return listeners.onPlace?.(action.point);
    case 'moveMarker':
      return listeners.onMoveMarker?.(action.id, action.point);
    case 'selectMarker':
      return listeners.onSelectMarker?.(action.id);
    case 'dragHandle':
      return listeners.onHandleDrag?.(action.id, action.point, action.phase);
  }
}

/**
 * Connects the viewer's gestures to `listeners`. Returns the gesture to attach and `cursor`, the shared value of the
 * point under the contact: `{edit, point, touch, target?, isReleased?}` or null.
 */
export function useViewerEditing({camera, bounds, markers, handles, canPlace, inputMode, inspectedPoint, listeners}) {
  const {liveView, gesture, settleView, clearFraming} = camera;
  const cursor = useSharedValue(null);
  const [editCount, countEdit] = useReducer((count) => count + 1, 0);
  const latestListeners = useRef(listeners);
  useLayoutEffect(() => {
    latestListeners.current = listeners;
  });
  useEffect(() => scheduleOnUI(clearReleasedCursor, cursor), [cursor, editCount]);
  useEffect(() => {
    scheduleOnUI(inspectPoint, cursor, liveView, inspectedPoint);
    const timer = setTimeout(() => scheduleOnUI(inspectPoint, cursor, liveView, null), INSPECTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [cursor, liveView, inspectedPoint]);

  const onAction = useCallback(
    (action, view) => {
      settleView(view);
      notifyListener(action, view, latestListeners.current);
      if (action.type === 'endPan') {
        clearFraming();
      } else if (endsEdit(action)) {
        countEdit();
      }
    },
    [settleView, clearFraming],
  );

  const canMoveMarkers = Boolean(listeners.onMoveMarker);
  const canSelectMarkers = Boolean(listeners.onSelectMarker);
  const rules = useMemo(
    () => ({bounds, markers, handles, inputMode, canPlace, canMoveMarkers, canSelectMarkers}),
    [bounds, markers, handles, inputMode, canPlace, canMoveMarkers, canSelectMarkers],
  );
  return {cursor, viewerGesture: useViewerGesture({rules, liveView, gesture, cursor, onAction})};
}
