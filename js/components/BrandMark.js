import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {BRAND_MARK_SIZE, buildBrandMarkShapes} from '../core/brand/brandMark';
import {colors} from '../theme/colors';
import {ShapeCanvas} from './ShapeCanvas';

const MARK_SHAPES = buildBrandMarkShapes(colors.background);
const VIEW_BOX = `-40 -30 ${BRAND_MARK_SIZE + 80} ${BRAND_MARK_SIZE + 80}`;

export function BrandMark({size = 36}) {
  const gradientId = useId();
  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Svg width={size} height={size}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.brand} />
            <Stop offset="1" stopColor={colors.primary} />
          </LinearGradient>
        </Defs>
        <Rect width={size} height={size} rx={size * 0.24} fill={`url(#${gradientId})`} />
      </Svg>
      <ShapeCanvas shapes={MARK_SHAPES} width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill} />
    </View>
  );
}
