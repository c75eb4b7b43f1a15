import {Image} from 'expo-image';
import {memo} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {buildBlendLayers, buildFilters, hasAdjustments} from '../../core/viewer/imageAdjustments';
import {getLayerTransform} from '../../core/viewer/viewTransform';

// iOS has no contrast or invert filter, and Android has no blend modes before API 29.
const USES_FILTER_STYLE = Platform.OS === 'android';

function renderBlendLayer({blendMode, gray, opacity}, index) {
  const level = Math.round(gray * 255);
  const style = {mixBlendMode: blendMode, backgroundColor: `rgba(${level}, ${level}, ${level}, ${opacity})`};
  return <View key={`${index}-${blendMode}`} style={[StyleSheet.absoluteFill, style]} />;
}

/** The radiograph, decoded once at full resolution and then only transformed by the shared value `liveView`. */
export const ImageLayer = memo(function ImageLayer(props) {
  const {source, size, liveView, adjustments, opacity, onLoad, onError, testID} = props;
  const transformStyle = useAnimatedStyle(() => ({transform: getLayerTransform(liveView.get(), size)}));
  const filterStyle = USES_FILTER_STYLE && hasAdjustments(adjustments) && {filter: buildFilters(adjustments)};
  return (
    <View collapsable={false} style={[StyleSheet.absoluteFill, {opacity}, filterStyle]}>
      <Animated.View testID={testID} style={[styles.image, size, transformStyle]}>
        <Image
          source={source}
          alt=""
          contentFit="fill"
          allowDownscaling={false}
          cachePolicy="memory"
          onLoad={onLoad}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
        {!USES_FILTER_STYLE && buildBlendLayers(adjustments).map(renderBlendLayer)}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({image: {position: 'absolute', left: 0, top: 0, isolation: 'isolate'}});
