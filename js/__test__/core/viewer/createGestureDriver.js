import {IDLE_GESTURE, reduceGesture} from '../../../core/viewer/gestureMachine';

export const INITIAL_VIEW = {scale: 2, x: -100, y: -200};
// On screen at (200, 200).
export const MARKER = {id: 'S', x: 150, y: 200};

const DEFAULT_RULES = {
  bounds: {image: {width: 1000, height: 1000}, viewport: {width: 400, height: 600}},
  inputMode: 'auto',
  markers: [MARKER],
  handles: [],
  canPlace: true,
  canMoveMarkers: true,
  canSelectMarkers: false,
};

/** Runs the gesture machine as the viewer does. Like gesture-handler, it reports `tool` for every contact. */
export function createGestureDriver(tool, rules) {
  const driver = {state: IDLE_GESTURE, view: rules?.view ?? INITIAL_VIEW, actions: []};
  const sendEvent = (event) => {
    const {state, view, action} = reduceGesture(driver.state, event, {...DEFAULT_RULES, ...rules, view: driver.view});
    Object.assign(driver, {
      state,
      view: view ?? driver.view,
      actions: [...driver.actions, ...(action ? [action] : [])],
    });
    return driver;
  };
  const sendTouch =
    (type) =>
    (x, y, id = 0) =>
      sendEvent({type, tool, touches: [{id, x, y}]});
  return Object.assign(driver, {
    send: sendEvent,
    down: sendTouch('down'),
    move: sendTouch('move'),
    up: sendTouch('up'),
    hold: () => sendEvent({type: 'hold'}),
    cancel: () => sendEvent({type: 'cancel'}),
  });
}
