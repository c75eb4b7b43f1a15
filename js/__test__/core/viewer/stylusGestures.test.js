import {createGestureDriver, INITIAL_VIEW} from './createGestureDriver';

const createStylus = (rules) => createGestureDriver('stylus', {inputMode: 'stylus', ...rules});
const createFinger = () => createGestureDriver('finger', {inputMode: 'stylus'});

describe('the stylus', () => {
  test('shows the point as soon as it touches down', () => {
    expect(createStylus().down(50, 60).state.cursor.point).toEqual({x: 75, y: 130});
  });

  test('commits the point where it lifts', () => {
    const {actions} = createStylus().down(50, 60).move(70, 60).up(71, 61);
    expect(actions).toMatchObject([{type: 'place', point: {x: 85.5, y: 130.5}}]);
  });

  test('places a point by sliding from just beside a marker', () => {
    expect(createStylus().down(208, 200).move(230, 200).up(230, 200).actions).toMatchObject([{type: 'place'}]);
  });

  test('moves a marker when it drags from the ring', () => {
    const {actions} = createStylus().down(202, 200).move(222, 200).up(222, 200);
    expect(actions).toMatchObject([{type: 'moveMarker', id: 'S', point: {x: 160, y: 200}}]);
  });

  test('places nothing when the gesture is interrupted', () => {
    const {state, actions} = createStylus().down(50, 60).move(70, 60).cancel().up(70, 60);
    expect({phase: state.phase, actions}).toEqual({phase: 'idle', actions: []});
  });

  test('pans a viewer in which nothing can be placed', () => {
    expect(createStylus({canPlace: false}).down(50, 60).move(30, 60).view.x).toBe(INITIAL_VIEW.x - 20);
  });

  test('still places points when the user has chosen finger placement', () => {
    expect(createStylus({inputMode: 'finger'}).down(50, 60).up(50, 60).actions).toMatchObject([{type: 'place'}]);
  });
});

test('the eraser end neither edits nor pans', () => {
  const {view, actions} = createGestureDriver('eraser').down(200, 200).hold().move(260, 200).up(260, 200);
  expect({view, actions}).toEqual({view: INITIAL_VIEW, actions: []});
});

describe('a finger in stylus mode', () => {
  test('places nothing with a tap', () => {
    expect(
      createFinger()
        .down(50, 60)
        .up(50, 60)
        .actions.map(({type}) => type),
    ).toEqual(['tap']);
  });

  test('places nothing with a hold', () => {
    expect(createFinger().down(50, 60).hold().up(50, 60).actions).toEqual([]);
  });

  test('pans from a marker and leaves it unchanged', () => {
    const {view, actions} = createFinger().down(200, 200).move(170, 200).up(170, 200);
    expect({x: view.x, actions}).toEqual({x: INITIAL_VIEW.x - 30, actions: []});
  });

  test('zooms with a pinch', () => {
    expect(createFinger().down(100, 400).down(200, 400, 1).move(300, 400, 1).view.scale).toBe(4);
  });
});

describe('a palm that lands after the stylus', () => {
  const addPalmContact = () => createStylus().down(50, 60).down(300, 500, 1).move(330, 540, 1);

  test('does not shift the point', () => {
    expect(addPalmContact().up(50, 60).actions).toMatchObject([{type: 'place', point: {x: 75, y: 130}}]);
  });

  test('does not move the image', () => {
    expect(addPalmContact().view).toBe(INITIAL_VIEW);
  });

  test('does not commit the point when it lifts first', () => {
    const {state, actions} = addPalmContact().up(330, 540, 1);
    expect({phase: state.phase, actions}).toEqual({phase: 'editing', actions: []});
  });

  test('does nothing once the stylus has lifted', () => {
    const {view, actions} = addPalmContact().up(50, 60).move(200, 300, 1).up(200, 300, 1);
    expect({view, actionCount: actions.length}).toEqual({view: INITIAL_VIEW, actionCount: 1});
  });

  test('makes a later contact place nothing, because its tool is unknown', () => {
    expect(addPalmContact().up(50, 60).down(90, 90).up(90, 90).actions).toHaveLength(1);
  });
});

describe('a palm that rests before the stylus', () => {
  test('makes the stylus, reported as a finger, neither place nor zoom', () => {
    const {view, actions} = createFinger().down(300, 500).hold().down(50, 60, 1).move(90, 90, 1).up(90, 90, 1);
    expect({view, actions}).toEqual({view: INITIAL_VIEW, actions: []});
  });

  test('makes a contact that is reported as a stylus neither place nor zoom', () => {
    const stylusDown = {type: 'down', tool: 'stylus', touches: [{id: 1, x: 50, y: 60}]};
    const {view, actions} = createFinger().down(300, 500).send(stylusDown).move(90, 90, 1).up(90, 90, 1);
    expect({view, actions}).toEqual({view: INITIAL_VIEW, actions: []});
  });

  test('gives one point, at the stylus, when the system cancels the palm', () => {
    const touches = [{id: 0, x: 50, y: 60}];
    const driver = createFinger().down(300, 500).hold().cancel();
    driver.send({type: 'down', tool: 'stylus', touches}).send({type: 'up', tool: 'stylus', touches});
    expect(driver.actions).toMatchObject([{type: 'place', point: {x: 75, y: 130}}]);
  });

  test('lets the stylus place once it has lifted', () => {
    const touches = [{id: 0, x: 50, y: 60}];
    const driver = createFinger().down(300, 500).hold().up(300, 500);
    driver.send({type: 'down', tool: 'stylus', touches}).send({type: 'up', tool: 'stylus', touches});
    expect(driver.actions).toMatchObject([{type: 'place'}]);
  });
});
