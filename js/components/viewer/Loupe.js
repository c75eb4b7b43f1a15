import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {getLoupeSize} from '../../core/viewer/loupeGeometry';
import {containsPoint, toScreenPoint} from '../../core/viewer/viewTransform';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/spacing';
import {AppText} from '../AppText';
import {ShapeCanvas} from '../ShapeCanvas';
import {FollowingLayer} from './FollowingLayer';
import {ImageLayer} from './ImageLayer';
import {MarkerRing} from './MarkerRing';
import {LEADER_LENGTH, useLoupeMotion} from './useLoupeMotion';

const LEADER_SHAPES = [
  {type: 'path', d: `M1 2H${LEADER_LENGTH}`, stroke: colors.highlight, strokeWidth: 1.5, strokeDasharray: '2 4'},
];

function buildCrosshairShapes(radius) {
  const d = `M${radius} ${radius}m7 0h19m-33 0h-19m26 7v19m0 -33v-19`;
  return [
    {type: 'path', d, stroke: '#000000', strokeOpacity: 0.6, strokeWidth: 3.5, strokeLinecap: 'round'},
    {type: 'path', d, stroke: colors.highlight, strokeWidth: 1.5, strokeLinecap: 'round'},
    {type: 'circle', cx: radius, cy: radius, r: radius - 1.25, stroke: colors.background, strokeWidth: 2.5},
  ];
}

/** Magnifies the full-resolution image and the markers around `cursor`, beside the contact. */
export const Loupe = memo(function Loupe(props) {
  const {source, adjustments, bounds, markers, cursor, liveView, settledView, isLeftHanded} = props;
  const {formatNumber} = useFormat();
  const {diameter, magnification} = getLoupeSize(settledView, bounds, useLayout().isTablet);
  const {viewport} = bounds;
  const radius = diameter / 2;
  const motion = useLoupeMotion({cursor, liveView, viewport, radius, magnification, isLeftHanded});
  const size = useMemo(() => ({width: diameter, height: diameter}), [diameter]);
  const crosshairShapes = useMemo(() => buildCrosshairShapes(radius), [radius]);

  const drawnView = {scale: settledView.scale * magnification, x: 0, y: 0};
  const renderRing = (marker) => <MarkerRing key={marker.id} {...toScreenPoint(marker, drawnView)} />;
  return (
    <Animated.View testID="loupe" style={[styles.frame, size, motion.frameStyle]}>
      <Animated.View style={[styles.leader, motion.leaderStyle]}>
        <ShapeCanvas shapes={LEADER_SHAPES} width={LEADER_LENGTH} height={4} />
      </Animated.View>
      <View style={[StyleSheet.absoluteFill, styles.lens]}>
        <ImageLayer
          testID="loupeImage"
          source={source}
          size={bounds.image}
          liveView={motion.loupeView}
          adjustments={adjustments}
        />
        <FollowingLayer liveView={motion.loupeView} drawnView={drawnView} size={size}>
          {markers.filter((marker) => containsPoint(viewport, toScreenPoint(marker, settledView))).map(renderRing)}
        </FollowingLayer>
      </View>
      <ShapeCanvas shapes={crosshairShapes} {...size} />
      <View style={styles.badge}>
        <AppText variant="caption" weight={600} allowFontScaling={false} style={styles.badgeText}>
          {`${formatNumber(magnification, {trimsZeros: true})}×`}
        </AppText>
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  frame: {position: 'absolute', left: 0, top: 0, alignItems: 'center', justifyContent: 'center'},
  leader: {position: 'absolute'},
  lens: {overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.darkBackground},
  badge: {
    position: 'absolute',
    top: -8,
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  badgeText: {color: colors.textPrimary},
});
