import {toImagePoint} from '../../../core/viewer/viewTransform';
import {createGestureDriver, INITIAL_VIEW, MARKER} from './createGestureDriver';

const createFinger = (rules) => createGestureDriver('finger', rules);

describe('a tap', () => {
  test('places the point where the finger landed', () => {
    const {actions} = createFinger().down(50, 60).move(53, 62).up(53, 62);
    expect(actions).toEqual([{type: 'place', point: {x: 75, y: 130}}]);
  });

  test('places the point within the grab radius of another marker', () => {
    expect(createFinger().down(212, 200).up(212, 200).actions).toEqual([{type: 'place', point: {x: 156, y: 200}}]);
  });

  test('places nothing outside the image', () => {
    const {actions} = createFinger({view: {scale: 0.3, x: 50, y: 100}})
      .down(10, 10)
      .up(10, 10);
    expect(actions.map(({type}) => type)).toEqual(['tap']);
  });

  test('is reported in image pixels when nothing can be placed', () => {
    const {actions} = createFinger({canPlace: false}).down(50, 60).up(50, 60);
    expect(actions).toEqual([{type: 'tap', point: {x: 75, y: 130}}]);
  });

  test('on a ring selects the marker when markers are selectable', () => {
    const {actions} = createFinger({canSelectMarkers: true}).down(204, 200).up(204, 200);
    expect(actions).toEqual([{type: 'selectMarker', id: 'S'}]);
  });
});

describe('a hold', () => {
  test('shows the cursor and commits nothing before the lift', () => {
    const {state, actions} = createFinger().down(50, 60).hold().move(90, 100);
    expect({point: state.cursor.point, actions}).toEqual({point: {x: 95, y: 150}, actions: []});
  });

  test('places the point where the finger lifts', () => {
    const {actions} = createFinger().down(50, 60).hold().move(90, 100).up(92, 100);
    expect(actions).toMatchObject([{type: 'place', point: {x: 96, y: 150}}]);
  });

  test('beside a marker places the prompted point', () => {
    expect(createFinger().down(212, 200).hold().up(212, 200).actions).toMatchObject([{type: 'place'}]);
  });

  test('on a ring moves that marker by less than the drag threshold', () => {
    const {actions} = createFinger().down(203, 200).hold().move(204, 200).up(204, 200);
    expect(actions).toMatchObject([{type: 'moveMarker', point: {x: 150.5, y: 200}}]);
  });

  test('on a ring without a move adds no edit', () => {
    expect(createFinger().down(203, 200).hold().up(203, 200).actions).toEqual([{type: 'selectMarker', id: 'S'}]);
  });

  test('keeps the point on the image when the finger slides off it', () => {
    const {actions} = createFinger().down(50, 60).hold().move(-500, 60).up(-500, 60);
    expect(actions[0].point).toEqual({x: 0, y: 130});
  });
});

describe('a drag', () => {
  test('from 15 points beside a marker moves it by the distance dragged, in one action', () => {
    const {actions} = createFinger().down(215, 200).move(225, 210).move(235, 240).up(235, 240);
    expect(actions).toMatchObject([{type: 'moveMarker', id: 'S', point: {x: 160, y: 220}}]);
  });

  test('takes the nearer of two markers', () => {
    const markers = [MARKER, {id: 'N', x: 156, y: 200}];
    expect(createFinger({markers}).down(209, 200).move(240, 200).up(240, 200).actions[0].id).toBe('N');
  });

  test('from elsewhere pans and places nothing', () => {
    const {view, actions} = createFinger().down(50, 60).move(20, 20).up(20, 20);
    expect({view, actions}).toEqual({view: {scale: 2, x: -130, y: -240}, actions: []});
  });

  test('that is cancelled leaves the marker unchanged', () => {
    const {state, actions} = createFinger().down(200, 200).move(260, 200).cancel();
    expect({cursor: state.cursor, actions}).toEqual({cursor: null, actions: []});
  });
});

describe('a pinch', () => {
  const startPinch = () => createFinger().down(100, 400).down(200, 400, 1).move(50, 400).move(250, 400, 1);

  test('keeps the image under both fingers', () => {
    const {view} = startPinch();
    expect(toImagePoint({x: 50, y: 400}, view).x).toBeCloseTo(toImagePoint({x: 100, y: 400}, INITIAL_VIEW).x);
    expect(toImagePoint({x: 250, y: 400}, view).x).toBeCloseTo(toImagePoint({x: 200, y: 400}, INITIAL_VIEW).x);
  });

  test('places nothing, even when neither finger moves', () => {
    expect(createFinger().down(100, 400).down(200, 400, 1).hold().up(200, 400, 1).up(100, 400).actions).toEqual([]);
  });

  test('abandons a placement in progress', () => {
    expect(createFinger().down(50, 60).hold().down(150, 60, 1).up(50, 60).up(150, 60, 1).actions).toEqual([]);
  });

  test('continues as a pan with the remaining finger', () => {
    const driver = startPinch().up(50, 400);
    const {x} = driver.view;
    expect(driver.move(240, 400, 1).view.x).toBeCloseTo(x - 10);
  });
});

describe('a handle', () => {
  const rules = {handles: [{id: 'move', x: 100, y: 150}], inputMode: 'stylus'};

  test.each(['finger', 'stylus'])('reports each move and the end of a %s drag', (tool) => {
    const {actions} = createGestureDriver(tool, rules).down(110, 100).move(130, 100).up(150, 100);
    expect(actions).toEqual([
      {type: 'dragHandle', id: 'move', point: {x: 110, y: 150}, phase: 'move'},
      {type: 'dragHandle', id: 'move', point: {x: 120, y: 150}, phase: 'end'},
    ]);
  });

  test('reports an interrupted drag', () => {
    expect(createFinger(rules).down(110, 100).cancel().actions).toMatchObject([{phase: 'cancel'}]);
  });
});
