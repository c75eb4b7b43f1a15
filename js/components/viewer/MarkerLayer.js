import {memo, useDeferredValue, useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useDerivedValue, useSharedValue, withTiming} from 'react-native-reanimated';
import {LABEL_HEIGHT, layOutMarkerLabels} from '../../core/viewer/labelLayout';
import {clampPoint, toScreenPoint} from '../../core/viewer/viewTransform';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/spacing';
import {AppText} from '../AppText';
import {MARKER_COLORS, MarkerRing} from './MarkerRing';

const ENTRY_SCALE = 1.4;
const ENTRY_TIMING = {duration: 160};
// How far a ring, halo or label can reach from its marker.
const MARKER_REACH = 80;

const Marker = memo(function Marker(props) {
  const {id, x, y, label, variant, left, top, width, isNew, liveView, viewport, draggedId} = props;
  const scale = useSharedValue(isNew ? ENTRY_SCALE : 1);
  useEffect(() => {
    if (isNew) {
      scale.set(withTiming(1, ENTRY_TIMING));
    }
  }, [isNew, scale]);
  const positionStyle = useAnimatedStyle(() => {
    const position = toScreenPoint({x, y}, liveView.get());
    const clampedPosition = clampPoint(position, viewport, -MARKER_REACH);
    const isInView = clampedPosition.x === position.x && clampedPosition.y === position.y;
    // Reanimated skips an unchanged style, so a hidden marker costs no update while the view moves.
    if (!isInView || draggedId.get() === id) {
      return {opacity: 0};
    }
    return {opacity: 1, transform: [{translateX: position.x}, {translateY: position.y}, {scale: scale.get()}]};
  });
  const color = variant && variant !== 'placed' ? MARKER_COLORS[variant] : colors.darkTextPrimary;
  return (
    <Animated.View testID={`marker-${id}`} style={[styles.anchor, positionStyle]}>
      <MarkerRing variant={variant} />
      {width > 0 && (
        <View style={[styles.label, {left, top, width}]}>
          <AppText variant="caption" weight={600} allowFontScaling={false} style={[styles.text, {color}]}>
            {label}
          </AppText>
        </View>
      )}
    </Animated.View>
  );
});

/** Draws `markers` at a constant size. They follow `liveView`; their labels are laid out for `settledView`. */
export const MarkerLayer = memo(function MarkerLayer({markers, liveView, settledView, viewport, cursor, canPlace}) {
  const [initialIds] = useState(() => new Set(markers.map(({id}) => id)));
  // A new ring is drawn first. The labels that it displaces follow in a background render.
  const labeledMarkers = useDeferredValue(markers);
  const keepsCenterClear = useDeferredValue(canPlace);
  const labelBoxes = useMemo(
    () => layOutMarkerLabels(labeledMarkers, settledView, viewport, keepsCenterClear),
    [labeledMarkers, settledView, viewport, keepsCenterClear],
  );
  const draggedId = useDerivedValue(() => cursor.get()?.target?.id ?? null);
  return markers.map((marker) => (
    <Marker
      key={marker.id}
      {...marker}
      {...labelBoxes[marker.id]}
      isNew={!initialIds.has(marker.id)}
      liveView={liveView}
      viewport={viewport}
      draggedId={draggedId}
    />
  ));
});

const styles = StyleSheet.create({
  anchor: {position: 'absolute', left: 0, top: 0},
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    height: LABEL_HEIGHT,
    borderRadius: radii.label,
    backgroundColor: `${colors.darkBackground}d6`,
  },
  text: {width: 96, textAlign: 'center'},
});
