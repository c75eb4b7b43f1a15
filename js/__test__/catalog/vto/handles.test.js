import {SAMPLES} from '../../../catalog/samples';
import {createVtoSetup, fitVtoOutline} from '../../../catalog/vto';
import {describeGestureStart} from '../../../core/vto/gestures';
import {getSegmentRectangle, listHandles} from '../../../core/vto/handles';
import {getDragTransform, resolveDrag} from '../../../core/vto/livePaths';
import {SEGMENT_IDS} from '../../../core/vto/moves';
import {placeSegments} from '../../../core/vto/transforms';
import {CLASS_II_CASE} from '../../fixtures/syntheticCases';

function createScene(tracedCase, moves = []) {
  const setup = createVtoSetup(tracedCase);
  return {setup, outline: fitVtoOutline(tracedCase.points), placements: placeSegments(setup, moves)};
}

const listDiscs = (scene, segment) => listHandles(scene, segment).filter(({isDisc}) => isDisc);

it.each(SAMPLES)('keeps both discs of every segment in view for $id', (sample) => {
  const scene = createScene({...sample, points: sample.referencePoints});
  const countDiscsInView = (segment) => {
    const {x, y, width, height} = getSegmentRectangle(scene, segment);
    return listDiscs(scene, segment).filter(
      (disc) => disc.x > x && disc.x < x + width && disc.y > y && disc.y < y + height,
    ).length;
  };
  expect(SEGMENT_IDS.map(countDiscsInView)).toEqual([2, 2, 2, 2, 2]);
});

it('offers only the rotation disc without a calibration', () => {
  const discs = listDiscs(createScene({...CLASS_II_CASE, mmPerPx: null}), 'upperIncisor');
  expect(discs.map(({isRotation}) => isRotation)).toEqual([true]);
});

describe('a drag of the mandible', () => {
  const scene = createScene(CLASS_II_CASE);
  const [disc] = listHandles(scene, 'mandible');
  const drag = {id: disc.id, x: disc.x + 20, y: disc.y};
  const resolveIn = (currentScene) =>
    resolveDrag(drag, listHandles(currentScene, 'mandible'), {
      mandible: describeGestureStart(currentScene.setup, currentScene.placements, 'mandible'),
    });

  it('carries the lower teeth and leaves the upper ones', () => {
    const carriedSegments = SEGMENT_IDS.filter((segment) => getDragTransform(resolveIn(scene), segment));
    expect(carriedSegments).toEqual(['mandible', 'lowerIncisor', 'lowerMolar']);
  });

  it('stops counting once its move is drawn', () => {
    expect(resolveIn(createScene(CLASS_II_CASE, [{segment: 'mandible', dxMm: 2}]))).toBeNull();
  });
});
