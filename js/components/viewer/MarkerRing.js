import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';

export const MARKER_COLORS = {
  placed: colors.darkPrimary,
  reused: colors.darkTextSecondary,
  suspect: colors.darkFlagAbove,
  active: colors.highlight,
};

function createCircleStyle(radius) {
  return {
    position: 'absolute',
    left: -radius,
    top: -radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
  };
}

/** A hollow ring centred at `x` and `y` in its parent. The active ring is larger and has a halo. */
export const MarkerRing = memo(function MarkerRing({variant = 'placed', x = 0, y = 0}) {
  const isActive = variant === 'active';
  const position = {transform: [{translateX: x}, {translateY: y}]};
  return (
    <>
      {isActive && <View style={[styles.halo, position]} />}
      <View style={[isActive ? styles.activeRing : styles.ring, {borderColor: MARKER_COLORS[variant]}, position]} />
    </>
  );
});

const CASING = '0 0 0 1px rgba(0, 0, 0, 0.6), inset 0 0 0 1px rgba(0, 0, 0, 0.6)';

const styles = StyleSheet.create({
  ring: {...createCircleStyle(6), borderWidth: 2, boxShadow: CASING},
  activeRing: {...createCircleStyle(8), borderWidth: 2, boxShadow: CASING},
  halo: {...createCircleStyle(22), borderWidth: 14, borderColor: `${colors.highlight}38`},
});
