import {useCallback, useEffect, useEffectEvent, useImperativeHandle, useRef, useState} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {IDLE_GESTURE} from '../../core/viewer/gestureMachine';
import {fitRectangle, frameRectangle, zoomAboutCenter} from '../../core/viewer/viewTransform';

const EASE_DURATION_MS = 320;

function areViewsEqual(first, second) {
  return first.scale === second.scale && first.x === second.x && first.y === second.y;
}

/** Eases `liveView` to `targetView` unless a contact is using the image. Reduce Motion makes the move instant. */
function easeView(liveView, gesture, targetView, onSettle) {
  'worklet';
  const {phase} = gesture.get();
  if (phase !== 'idle' && phase !== 'ignoring') {
    return;
  }
  const timing = {duration: EASE_DURATION_MS, easing: Easing.out(Easing.cubic)};
  liveView.set(
    withTiming(targetView, timing, (isFinished) => {
      'worklet';
      if (isFinished) {
        scheduleOnRN(onSettle, targetView);
      }
    }),
  );
}

/**
 * Holds the view twice: `liveView` changes on the UI thread every frame, and `settledView` is React state that follows
 * when a movement ends. `gesture` is the state of the gesture machine. `ref` receives showRectangle and zoomBy.
 */
export function useViewerCamera({ref, bounds, focusRectangle, fillsViewport}) {
  const findView = fillsViewport ? frameRectangle : fitRectangle;
  const [settledView, setSettledView] = useState(() => findView(focusRectangle, bounds));
  const liveView = useSharedValue(settledView);
  const gesture = useSharedValue(IDLE_GESTURE);
  // The last requested framing. A resize repeats it, unless the user has moved the image since.
  const framing = useRef({rectangle: focusRectangle});
  const previousBounds = useRef(bounds);

  const settleView = useCallback((view) => {
    setSettledView((previous) => (areViewsEqual(previous, view) ? previous : view));
  }, []);
  const clearFraming = useCallback(() => {
    framing.current = null;
  }, []);

  const showRectangle = (rectangle) => {
    framing.current = {rectangle};
    scheduleOnUI(easeView, liveView, gesture, findView(rectangle, bounds), settleView);
  };
  const zoomBy = (factor) => {
    clearFraming();
    const targetView = zoomAboutCenter(liveView.get(), factor, bounds, bounds.viewport);
    scheduleOnUI(easeView, liveView, gesture, targetView, settleView);
  };
  useImperativeHandle(ref, () => ({showRectangle, zoomBy}));

  useEffect(() => {
    const previousViewport = previousBounds.current.viewport;
    if (previousBounds.current !== bounds) {
      previousBounds.current = bounds;
      const view = framing.current
        ? findView(framing.current.rectangle, bounds)
        : zoomAboutCenter(liveView.get(), 1, bounds, previousViewport);
      liveView.set(view);
      settleView(view);
    }
  }, [bounds, findView, liveView, settleView]);

  const focusKey = JSON.stringify(focusRectangle ?? null);
  const previousFocusKey = useRef(focusKey);
  const showFocusRectangle = useEffectEvent(() => focusRectangle && showRectangle(focusRectangle));
  useEffect(() => {
    if (previousFocusKey.current !== focusKey) {
      previousFocusKey.current = focusKey;
      showFocusRectangle();
    }
  }, [focusKey]);

  return {liveView, settledView, gesture, settleView, clearFraming};
}
