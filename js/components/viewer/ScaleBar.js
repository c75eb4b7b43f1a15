import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {chooseScaleBar} from '../../core/viewer/scaleBar';
import {useFormat} from '../../hooks/useFormat';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';
import {AppText} from '../AppText';

/** A round length at the settled `scale`. It is hidden while a zoom makes it wrong. */
export function ScaleBar({scale, mmPerPx, liveView, bottomInset}) {
  const {formatQuantity} = useFormat();
  const {lengthMm, width} = chooseScaleBar(scale, mmPerPx);
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(liveView.get().scale / scale - 1) < 0.01 ? 1 : 0,
  }));
  return (
    <Animated.View testID="scaleBar" style={[styles.frame, {bottom: bottomInset + spacing.medium}, visibilityStyle]}>
      <AppText variant="caption" weight={500} color="darkTextPrimary" allowFontScaling={false}>
        {formatQuantity(lengthMm, 'mm', {trimsZeros: true})}
      </AppText>
      <View style={[styles.bar, {width}]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    right: spacing.medium,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingTop: 2,
    paddingBottom: 6,
    borderRadius: radii.label,
    backgroundColor: `${colors.darkSurface}f0`,
  },
  bar: {height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.darkTextPrimary},
});
