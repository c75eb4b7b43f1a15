import {useEffect, useLayoutEffect, useMemo} from 'react';
import {Gesture, PointerType} from 'react-native-gesture-handler';
import {cancelAnimation, ReduceMotion, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {endsEdit} from '../../core/viewer/gestureEditing';
import {HOLD_DURATION_MS, IDLE_GESTURE, reduceGesture} from '../../core/viewer/gestureMachine';
import {containsPoint, toImagePoint} from '../../core/viewer/viewTransform';

const TOOLS = {[PointerType.TOUCH]: 'finger', [PointerType.STYLUS]: 'stylus', [PointerType.MOUSE]: 'mouse'};
const HOLD_TIMING = {duration: HOLD_DURATION_MS, reduceMotion: ReduceMotion.Never};

function toMachineEvent(type, touchEvent) {
  'worklet';
  const touches = touchEvent.changedTouches.map(({id, x, y}) => ({id, x, y}));
  // Android reports a stylus's eraser end as its native OTHER, 3, which is not the value of PointerType.OTHER.
  return {type, tool: TOOLS[touchEvent.pointerType] ?? 'eraser', touches};
}

/** Runs `event` through the gesture machine and publishes the result. */
function applyEvent({rules, liveView, gesture, cursor, onAction}, event) {
  'worklet';
  const previous = gesture.get();
  const {state, view, action} = reduceGesture(previous, event, {...rules.get(), view: liveView.get()});
  gesture.set(state);
  if (view) {
    liveView.set(view);
  }
  if (action && endsEdit(action)) {
    // The cursor stands in for the edited point until React has drawn that point.
    cursor.set({...previous.cursor, edit: action.type, point: action.point, isReleased: true});
  } else if (state.cursor !== previous.cursor) {
    cursor.set(state.cursor);
  }
  if (action) {
    scheduleOnRN(onAction, action, liveView.get());
  }
  if (previous.phase !== state.phase && (state.phase === 'idle' || previous.phase === 'panning')) {
    scheduleOnRN(onAction, {type: previous.phase === 'panning' ? 'endPan' : 'endGesture'}, liveView.get());
  }
}

function startGesture(inputs, event, stateManager) {
  'worklet';
  const {liveView, gesture, cursor, holdTimer, onAction} = inputs;
  cancelAnimation(liveView);
  gesture.set(IDLE_GESTURE);
  cursor.set(null);
  stateManager.activate();
  holdTimer.set(0);
  holdTimer.set(
    withTiming(1, HOLD_TIMING, (isFinished) => {
      'worklet';
      if (isFinished) {
        applyEvent(inputs, {type: 'hold'});
      }
    }),
  );
  scheduleOnRN(onAction, {type: 'startGesture', tool: event.tool}, liveView.get());
}

function createTouchGesture(inputs) {
  const {gesture, holdTimer} = inputs;
  return Gesture.Manual()
    .withTestId('viewerTouches')
    .onTouchesDown((touchEvent, stateManager) => {
      'worklet';
      const event = toMachineEvent('down', touchEvent);
      if (touchEvent.numberOfTouches === event.touches.length) {
        startGesture(inputs, event, stateManager);
        applyEvent(inputs, event);
      } else if (gesture.get().phase !== 'idle') {
        applyEvent(inputs, event);
      }
    })
    .onTouchesMove((touchEvent) => {
      'worklet';
      applyEvent(inputs, toMachineEvent('move', touchEvent));
    })
    .onTouchesUp((touchEvent, stateManager) => {
      'worklet';
      applyEvent(inputs, toMachineEvent('up', touchEvent));
      if (touchEvent.numberOfTouches === 0) {
        stateManager.end();
      }
    })
    .onTouchesCancelled((touchEvent, stateManager) => {
      'worklet';
      applyEvent(inputs, {type: 'cancel'});
      stateManager.fail();
    })
    .onFinalize(() => {
      'worklet';
      cancelAnimation(holdTimer);
      applyEvent(inputs, {type: 'cancel'});
    });
}

function createHoverGesture({rules, liveView, gesture, cursor}) {
  return Gesture.Hover()
    .onUpdate(({x, y, pointerType}) => {
      'worklet';
      // A hovering stylus can be reported as a mouse.
      const tool = TOOLS[pointerType];
      const {inputMode, canPlace, bounds} = rules.get();
      const isStylus = tool === 'stylus' || (tool === 'mouse' && inputMode === 'stylus');
      if (canPlace && isStylus && gesture.get().phase === 'idle') {
        const point = toImagePoint({x, y}, liveView.get());
        cursor.set(containsPoint(bounds.image, point) ? {edit: 'hover', point, touch: {x, y}} : null);
      }
    })
    .onFinalize(() => {
      'worklet';
      if (cursor.get()?.edit === 'hover') {
        cursor.set(null);
      }
    });
}

/**
 * Feeds touches to the gesture machine on the UI thread. `currentRules` is the machine's context without the view.
 * `onAction(action, view)` runs on the JavaScript thread for the machine's actions and at each start and end.
 */
export function useViewerGesture({currentRules, liveView, gesture, cursor, onAction}) {
  const holdTimer = useSharedValue(0);
  // The rules are a shared value, so that the gesture is built once and not for each change of the markers.
  const rules = useSharedValue(currentRules);
  useLayoutEffect(() => rules.set(currentRules), [rules, currentRules]);

  const inputs = useMemo(
    () => ({rules, liveView, gesture, cursor, holdTimer, onAction}),
    [rules, liveView, gesture, cursor, holdTimer, onAction],
  );
  // After a resize the contacts' coordinates belong to the previous viewport, so their gesture ends without an edit.
  useEffect(() => scheduleOnUI(applyEvent, inputs, {type: 'cancel'}), [inputs, currentRules.bounds]);
  return useMemo(() => Gesture.Simultaneous(createTouchGesture(inputs), createHoverGesture(inputs)), [inputs]);
}
