import {useAnimatedProps} from 'react-native-reanimated';
import {IDENTITY, getDragTransform, projectPoint} from '../../../core/vto/livePaths';
import {colors} from '../../../theme/colors';
import {AnimatedPath} from './LiveOutlines';

const CROSSHAIR_DATA = 'm-9 0h6m6 0h6m-9 -9v6m0 6v6';

function formatLivePoint(point, segment, resolvedDrag, view) {
  'worklet';
  const {x, y} = projectPoint(point.x, point.y, getDragTransform(resolvedDrag, segment) ?? IDENTITY, view);
  return `${x} ${y}`;
}

/** The crosshair on the `pivot` of the rotation `disc`'s segment, and the dotted arm between the two. */
export function PivotMark({pivot, disc, resolvedDrag, viewValue}) {
  const armProps = useAnimatedProps(() => {
    const formatPoint = (point) => formatLivePoint(point, disc.segment, resolvedDrag.get(), viewValue.get());
    return {d: viewValue.get() ? `M${formatPoint(pivot)}L${formatPoint(disc)}` : ''};
  });
  const crosshairProps = useAnimatedProps(() => {
    const view = viewValue.get();
    return {d: view ? `M${formatLivePoint(pivot, disc.segment, resolvedDrag.get(), view)}${CROSSHAIR_DATA}` : ''};
  });
  const stroke = {fill: 'none', stroke: colors.highlight, strokeLinecap: 'round'};
  return (
    <>
      <AnimatedPath animatedProps={armProps} {...stroke} strokeOpacity={0.6} strokeDasharray="1 5" />
      <AnimatedPath testID="vtoPivot" animatedProps={crosshairProps} {...stroke} strokeWidth={1.75} />
    </>
  );
}
