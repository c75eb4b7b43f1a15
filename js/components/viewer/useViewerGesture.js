import {useMemo} from 'react';
import {Gesture, PointerType} from 'react-native-gesture-handler';
import {cancelAnimation, ReduceMotion, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {endsEdit} from '../../core/viewer/gestureEditing';
import {HOLD_DURATION_MS, IDLE_GESTURE, reduceGesture} from '../../core/viewer/gestureMachine';
import {containsPoint, toImagePoint} from '../../core/viewer/viewTransform';

// Android reports a stylus's eraser end as OTHER.
const TOOLS = {
  [PointerType.TOUCH]: 'finger',
  [PointerType.STYLUS]: 'stylus',
  [PointerType.MOUSE]: 'mouse',
  [PointerType.OTHER]: 'eraser',
};
const HOLD_TIMING = {duration: HOLD_DURATION_MS, reduceMotion: ReduceMotion.Never};

function toMachineEvent(type, touchEvent) {
  'worklet';
  const touches = touchEvent.changedTouches.map(({id, x, y}) => ({id, x, y}));
  return {type, tool: TOOLS[touchEvent.pointerType], touches};
}

function createTouchGesture({rules, liveView, gesture, cursor, holdTimer, onAction}) {
  function applyEvent(event) {
    'worklet';
    const previous = gesture.get();
    const {state, view, action} = reduceGesture(previous, event, {...rules, view: liveView.get()});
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

  function startGesture(event, stateManager) {
    'worklet';
    cancelAnimation(liveView);
    gesture.set(IDLE_GESTURE);
    cursor.set(null);
    stateManager.activate();
    holdTimer.set(0);
    holdTimer.set(
      withTiming(1, HOLD_TIMING, (isFinished) => {
        'worklet';
        if (isFinished) {
          applyEvent({type: 'hold'});
        }
      }),
    );
    scheduleOnRN(onAction, {type: 'startGesture', tool: event.tool}, liveView.get());
  }

  return Gesture.Manual()
    .onTouchesDown((touchEvent, stateManager) => {
      'worklet';
      const event = toMachineEvent('down', touchEvent);
      if (touchEvent.numberOfTouches === event.touches.length) {
        startGesture(event, stateManager);
        applyEvent(event);
      } else if (gesture.get().phase !== 'idle') {
        applyEvent(event);
      }
    })
    .onTouchesMove((touchEvent) => {
      'worklet';
      applyEvent(toMachineEvent('move', touchEvent));
    })
    .onTouchesUp((touchEvent, stateManager) => {
      'worklet';
      applyEvent(toMachineEvent('up', touchEvent));
      if (touchEvent.numberOfTouches === 0) {
        stateManager.end();
      }
    })
    .onTouchesCancelled((touchEvent, stateManager) => {
      'worklet';
      applyEvent({type: 'cancel'});
      stateManager.fail();
    })
    .onFinalize(() => {
      'worklet';
      cancelAnimation(holdTimer);
      applyEvent({type: 'cancel'});
    });
}

function createHoverGesture({rules, liveView, gesture, cursor}) {
  return Gesture.Hover()
    .onUpdate(({x, y, pointerType}) => {
      'worklet';
      // A hovering stylus can be reported as a mouse.
      const tool = TOOLS[pointerType];
      const isStylus = tool === 'stylus' || (tool === 'mouse' && rules.inputMode === 'stylus');
      if (rules.canPlace && isStylus && gesture.get().phase === 'idle') {
        const point = toImagePoint({x, y}, liveView.get());
        cursor.set(containsPoint(rules.bounds.image, point) ? {edit: 'hover', point, touch: {x, y}} : null);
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
 * Feeds touches to the gesture machine on the UI thread. `rules` is the machine's context without the view.
 * `onAction(action, view)` runs on the JavaScript thread for the machine's actions and at each start and end.
 */
export function useViewerGesture({rules, liveView, gesture, cursor, onAction}) {
  const holdTimer = useSharedValue(0);
  return useMemo(() => {
    const inputs = {rules, liveView, gesture, cursor, holdTimer, onAction};
    return Gesture.Simultaneous(createTouchGesture(inputs), createHoverGesture(inputs));
  }, [rules, liveView, gesture, cursor, holdTimer, onAction]);
}
