import {render, screen} from '@testing-library/react-native';
import {ATLAS} from '../../catalog/anatomy';
import {AtlasSketch} from '../../components/anatomy/AtlasSketch';
import {GuideSketch} from '../../components/anatomy/GuideSketch';

const findElements = (type) => screen.root.findAll((element) => element.type === type);

it('passes the mirroring of a guide sketch to the native paths', () => {
  render(<GuideSketch code="Me" width={100} isMirrored />);
  const horizontalSigns = findElements('RNSVGPath').map(({props}) => Math.sign(props.matrix[0]));
  expect(new Set(horizontalSigns)).toEqual(new Set([-1]));
});

it('draws extra shapes at their atlas position', () => {
  const buildShapes = ({toView}) => [
    {type: 'circle', cx: toView(ATLAS.points.S).x, cy: toView(ATLAS.points.S).y, r: 2},
  ];
  render(<AtlasSketch width={100} crop={{x: -10, y: -5, width: 50, height: 50}} buildShapes={buildShapes} />);
  expect(findElements('RNSVGCircle')[0].props).toMatchObject({cx: 20, cy: 10});
});
