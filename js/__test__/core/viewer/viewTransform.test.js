import {nudgePoint} from '../../../core/viewer/nudgePoint';
import {chooseScaleBar} from '../../../core/viewer/scaleBar';
import {
  alignViewInBounds,
  clipRectangle,
  fitRectangle,
  frameRectangle,
  getLayerTransform,
  invertView,
  toImagePoint,
  toScreenPoint,
  zoomAboutCenter,
} from '../../../core/viewer/viewTransform';

const BOUNDS = {image: {width: 1600, height: 2000}, viewport: {width: 400, height: 600}};
const VIEW = {scale: 2, x: -1000, y: -1500};

describe('the view', () => {
  test('shows the whole image, centred, without a rectangle', () => {
    expect(fitRectangle(null, BOUNDS)).toEqual({scale: 0.25, x: 0, y: 50});
  });

  test('centres a rectangle at the largest scale that shows all of it', () => {
    const view = fitRectangle({x: 100, y: 100, width: 200, height: 200}, BOUNDS);
    expect(toScreenPoint({x: 100, y: 100}, view)).toEqual({x: 0, y: 100});
  });

  test('keeps its scale and centre when the viewport rotates', () => {
    const view = zoomAboutCenter(VIEW, 1, {...BOUNDS, viewport: {width: 600, height: 400}}, BOUNDS.viewport);
    expect([view.scale, toImagePoint({x: 300, y: 200}, view)]).toEqual([2, toImagePoint({x: 200, y: 300}, VIEW)]);
  });

  test.each([
    [0.001, 0.25],
    [1000, 8],
  ])('limits a zoom by %d to the scale %d', (factor, scale) => {
    expect(zoomAboutCenter(VIEW, factor, BOUNDS, BOUNDS.viewport).scale).toBe(scale);
  });

  test('pans until a corner of the image reaches the centre, and no further', () => {
    const view = alignViewInBounds({x: 0, y: 0}, {x: 9000, y: 9000}, 1, BOUNDS);
    expect(toScreenPoint({x: 0, y: 0}, view)).toEqual({x: 200, y: 300});
  });

  test('is undone by its inverse', () => {
    expect(toScreenPoint(toScreenPoint({x: 12, y: 34}, VIEW), invertView(VIEW))).toEqual({x: 12, y: 34});
  });

  test('puts the corner of a layer that scales about its centre at its own offset', () => {
    const [{translateX}, , {scale}] = getLayerTransform(VIEW, BOUNDS.image);
    expect(translateX + 800 - 800 * scale).toBe(VIEW.x);
  });
});

describe('a framed rectangle', () => {
  test('moves off centre so that the image fills the viewport', () => {
    const view = frameRectangle({x: 700, y: 1800, width: 200, height: 200}, BOUNDS);
    expect(toScreenPoint({x: 800, y: 2000}, view)).toEqual({x: 200, y: 600});
  });

  test('stays in view where it extends past the image', () => {
    const view = frameRectangle({x: 700, y: 1850, width: 200, height: 200}, BOUNDS);
    expect(toScreenPoint({x: 800, y: 2050}, view)).toEqual({x: 200, y: 600});
  });

  test('is centred away from the edges of the image', () => {
    const rectangle = {x: 700, y: 900, width: 200, height: 200};
    expect(frameRectangle(rectangle, BOUNDS)).toEqual(fitRectangle(rectangle, BOUNDS));
  });
});

describe('a clipped rectangle', () => {
  test('ends at the edge of the image', () => {
    expect(clipRectangle({x: -50, y: 1900, width: 200, height: 200}, BOUNDS.image)).toEqual({
      x: 0,
      y: 1900,
      width: 150,
      height: 100,
    });
  });

  test('is null outside the image', () => {
    expect(clipRectangle({x: 0, y: 2100, width: 200, height: 200}, BOUNDS.image)).toBeNull();
  });
});

describe('a nudge', () => {
  const imageSize = {widthPx: 1600, heightPx: 2000};

  test('moves the point by 0.1 mm', () => {
    expect(nudgePoint({x: 10, y: 10}, 'up', 0.05, imageSize)).toEqual({x: 10, y: 8});
  });

  test('moves the point by one pixel without a calibration', () => {
    expect(nudgePoint({x: 10, y: 10}, 'right', null, imageSize)).toEqual({x: 11, y: 10});
  });

  test('stops at the edge of the image', () => {
    expect(nudgePoint({x: 0.5, y: 10}, 'left', null, imageSize)).toEqual({x: 0, y: 10});
  });
});

test('the scale bar is 10 mm and 60 points long at 6 points per mm', () => {
  expect(chooseScaleBar(0.75, 0.125)).toEqual({lengthMm: 10, width: 60});
});
