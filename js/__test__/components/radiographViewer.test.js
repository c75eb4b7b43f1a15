import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {GestureHandlerRootView, PointerType} from 'react-native-gesture-handler';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {RadiographViewer} from '../../components/viewer/RadiographViewer';
import {renderComponent} from '../support/renderComponent';

// POINTER_TYPE_OTHER in gesture-handler's GestureHandler.kt.
const ANDROID_ERASER_TYPE = 3;
const IMAGE_SIZE = {widthPx: 400, heightPx: 400};
const STATE_MANAGER = {activate: jest.fn(), end: jest.fn(), fail: jest.fn()};

/** Prompts for `pointCount` points, and reports them after each placement. Screen points equal image pixels. */
function PromptingViewer({pointCount = 2, onChange, ...viewerProps}) {
  const [points, setPoints] = useState([]);
  const placePoint = (point) => {
    setPoints([...points, point]);
    onChange([...points, point]);
  };
  return (
    <RadiographViewer
      source={{uri: 'file:///cephalogram.jpg'}}
      imageSize={IMAGE_SIZE}
      label="Radiograph"
      canPlace={points.length < pointCount}
      onPlace={placePoint}
      {...viewerProps}
    />
  );
}

async function runAndSettle(action) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(50);
  });
  await act(() => jest.advanceTimersByTimeAsync(50));
}

function resizeViewer(width) {
  const event = {nativeEvent: {layout: {width, height: 400}}};
  return runAndSettle(() => fireEvent(screen.getByTestId('radiographViewer'), 'layout', event));
}

async function renderViewer(props) {
  const onChange = jest.fn();
  renderComponent(
    <GestureHandlerRootView>
      <PromptingViewer onChange={onChange} {...props} />
    </GestureHandlerRootView>,
  );
  await resizeViewer(400);
  return onChange;
}

function sendTouch(handlerName, point, pointerType = PointerType.TOUCH) {
  const numberOfTouches = handlerName === 'onTouchesUp' ? 0 : 1;
  const event = {changedTouches: [{id: 0, ...point}], numberOfTouches, pointerType};
  getByGestureTestId('viewerTouches').handlers[handlerName](event, STATE_MANAGER);
}

function tapPoints(points, pointerType) {
  return runAndSettle(() => {
    for (const point of points) {
      sendTouch('onTouchesDown', point, pointerType);
      sendTouch('onTouchesUp', point, pointerType);
    }
  });
}

const FIRST_POINT = {x: 100, y: 120};
const SECOND_POINT = {x: 300, y: 110};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps both of two taps that arrive before a render', async () => {
  const onChange = await renderViewer();
  await tapPoints([FIRST_POINT, SECOND_POINT]);
  expect(onChange).toHaveBeenLastCalledWith([FIRST_POINT, SECOND_POINT]);
});

it('ignores a tap that follows the last placement before a render', async () => {
  const onChange = await renderViewer({pointCount: 1});
  await tapPoints([FIRST_POINT, SECOND_POINT]);
  expect(onChange.mock.calls).toEqual([[[FIRST_POINT]]]);
});

it("places nothing with Android's eraser end", async () => {
  const onChange = await renderViewer();
  await tapPoints([FIRST_POINT], ANDROID_ERASER_TYPE);
  expect(onChange).not.toHaveBeenCalled();
});

it('cancels a handle drag when the viewport changes', async () => {
  const onHandleDrag = jest.fn();
  await renderViewer({handles: [{id: 'mandible', ...FIRST_POINT}], onHandleDrag});
  await runAndSettle(() => sendTouch('onTouchesDown', FIRST_POINT));
  await resizeViewer(700);
  expect(onHandleDrag.mock.calls).toEqual([['mandible', FIRST_POINT, 'cancel']]);
});

it.each(['accessibilityTap', 'accessibilityAction'])('places at the centre on %s', async (eventName) => {
  const onChange = await renderViewer();
  await runAndSettle(() => fireEvent(screen.getByLabelText('Radiograph'), eventName));
  expect(onChange).toHaveBeenCalledWith([{x: 200, y: 200}]);
});
