import {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {getLoupeCenter} from '../../core/viewer/loupeGeometry';
import {measureScreenDistance} from '../../core/viewer/touchGeometry';
import {alignView, toScreenPoint} from '../../core/viewer/viewTransform';

export const LEADER_LENGTH = 48;

const FADE_TIMING = {duration: 100};
const RING_RADIUS = 10;
const ORIGIN = {x: 0, y: 0};

/** Derives the loupe's view and its animated styles from `cursor`, on the UI thread. */
export function useLoupeMotion({cursor, liveView, viewport, radius, magnification, isLeftHanded}) {
  // The last cursor that had a loupe, which keeps the loupe still while it fades out.
  const subject = useSharedValue({point: ORIGIN, touch: ORIGIN});
  const opacity = useSharedValue(0);
  useAnimatedReaction(
    () => (cursor.get()?.isReleased || cursor.get()?.edit === 'dragHandle' ? null : cursor.get()),
    (current, previous) => {
      if (current) {
        subject.set(current);
      }
      if (Boolean(current) !== Boolean(previous)) {
        opacity.set(withTiming(current ? 1 : 0, FADE_TIMING));
      }
    },
  );

  const center = useDerivedValue(() => getLoupeCenter(subject.get().touch, radius, viewport, isLeftHanded));
  const loupeView = useDerivedValue(() =>
    alignView(subject.get().point, {x: radius, y: radius}, liveView.get().scale * magnification),
  );
  const frameStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{translateX: center.get().x - radius}, {translateY: center.get().y - radius}],
  }));
  const leaderStyle = useAnimatedStyle(() => {
    const position = toScreenPoint(subject.get().point, liveView.get());
    const angle = Math.atan2(position.y - center.get().y, position.x - center.get().x);
    const length = Math.max(measureScreenDistance(position, center.get()) - radius - RING_RADIUS, 1);
    return {transform: [{rotate: `${angle}rad`}, {translateX: radius + length / 2}, {scaleX: length / LEADER_LENGTH}]};
  });
  return {loupeView, frameStyle, leaderStyle};
}
