import {toScreenPoint} from '../../js/core/viewer/viewTransform';

const DRAG_STEP_COUNT = 6;
const STILL_FRAME_COUNT = 4;

/** Runs in the page. Resolves to the top viewer's view, in page coordinates, once it has stopped moving. */
async function readStillView(stillFrameCount) {
  const readView = () => {
    const image = [...document.querySelectorAll('[data-testid="radiographImage"]')].findLast(
      (node) => node.offsetWidth,
    );
    const box = image?.getBoundingClientRect();
    return box && {scale: box.width / image.offsetWidth, x: box.x, y: box.y};
  };
  let view;
  for (let frameCount = 0; frameCount < stillFrameCount;) {
    await new Promise(requestAnimationFrame);
    const nextView = readView();
    frameCount = nextView && JSON.stringify(nextView) === JSON.stringify(view) ? frameCount + 1 : 0;
    view = nextView;
  }
  return view;
}

export function offsetPoint({x, y}, dx, dy) {
  return {x: x + dx, y: y + dy};
}

function listSteps(start, end) {
  return Array.from({length: DRAG_STEP_COUNT}, (_, index) => {
    const fraction = (index + 1) / DRAG_STEP_COUNT;
    return offsetPoint(start, (end.x - start.x) * fraction, (end.y - start.y) * fraction);
  });
}

// Events of one gesture are sent together, so that a slow machine cannot turn a tap or a drag into a hold.
function createFinger(session) {
  const sendEvent = (type, points) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints: points.map(({x, y}, id) => ({id, x, y}))});
  const startContact = (...points) => sendEvent('touchStart', points);
  const moveContact = (...points) => sendEvent('touchMove', points);
  const endContact = () => sendEvent('touchEnd', []);
  const slideContact = (start, end) =>
    Promise.all([startContact(start), ...listSteps(start, end).map((point) => moveContact(point))]);
  const pinchContacts = (center, startSpan, endSpan) => {
    const getContactPair = (span) => [offsetPoint(center, -span / 2, 0), offsetPoint(center, span / 2, 0)];
    const moves = listSteps({x: startSpan, y: 0}, {x: endSpan, y: 0}).map(({x}) => getContactPair(x));
    return Promise.all([
      startContact(...getContactPair(startSpan)),
      ...moves.map((points) => moveContact(...points)),
      endContact(),
    ]);
  };
  return {
    startContact,
    moveContact,
    endContact,
    slideContact,
    pinchContacts,
    cancelContact: () => sendEvent('touchCancel', []),
    tapPoint: (point) => Promise.all([startContact(point), endContact()]),
    dragContact: (start, end) => Promise.all([slideContact(start, end), endContact()]),
  };
}

function createStylus(session) {
  const sendEvent = (type, {x, y}, options) =>
    session.send('Input.dispatchMouseEvent', {type, x, y, pointerType: 'pen', ...options});
  const contact = {button: 'left', buttons: 1, clickCount: 1, force: 0.5};
  const startContact = (point) => sendEvent('mousePressed', point, contact);
  const moveContact = (point) => sendEvent('mouseMoved', point, contact);
  const endContact = (point) => sendEvent('mouseReleased', point, {...contact, buttons: 0, force: 0});
  return {
    startContact,
    moveContact,
    endContact,
    hoverAtPoint: (point) => sendEvent('mouseMoved', point),
    tapPoint: (point) => Promise.all([startContact(point), endContact(point)]),
    dragContact: (start, end) =>
      Promise.all([startContact(start), ...listSteps(start, end).map(moveContact), endContact(end)]),
  };
}

/**
 * Returns real touch and pen input for the RadiographViewer on `page`. `finger` and `stylus` take page points;
 * `locate(imagePoint)` gives the page point of an image pixel, and `readView()` the view, once the image is still.
 */
export async function createViewerInput(page) {
  const session = await page.context().newCDPSession(page);
  const readView = () => page.evaluate(readStillView, STILL_FRAME_COUNT);
  const readViewerBox = () => page.getByTestId('radiographViewer').filter({visible: true}).last().boundingBox();
  const readCenter = async () => {
    await readView();
    const {x, y, width, height} = await readViewerBox();
    return {x: x + width / 2, y: y + height / 2};
  };
  return {
    finger: createFinger(session),
    stylus: createStylus(session),
    readView,
    readViewerBox,
    readCenter,
    locate: async (imagePoint) => toScreenPoint(imagePoint, await readView()),
  };
}
