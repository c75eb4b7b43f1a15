import {Image} from 'expo-image';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {getFocusRectangle} from '../../core/diagram/focusRectangle';
import {buildTracingFigure, getRadiographOpacity} from '../../core/diagram/tracingFigure';
import {fitRectangle} from '../../core/viewer/viewTransform';
import {usePalette} from '../../theme/ToneProvider';
import {ShapeCanvas} from '../ShapeCanvas';

/**
 * A still picture of the tracing `model`, `width` by `height`, cropped to the face. In a dark tone it lies on the
 * radiograph `source`, whose `imageSize` is `{widthPx, heightPx}`; in a light tone it is the white tracing.
 * `layers`, `selectedDrawing`, `obstacles` and `strokeWeight` go to buildTracingFigure; `label` is the text equivalent.
 */
export const TracingFigure = memo(function TracingFigure(props) {
  const {
    model,
    source,
    imageSize,
    width,
    height,
    layers,
    selectedDrawing,
    obstacles,
    strokeWeight,
    label,
    onImageLoad,
    onImageError,
    style,
  } = props;
  const palette = usePalette();
  const viewport = {width, height};
  const image = {width: imageSize.widthPx, height: imageSize.heightPx};
  const view = fitRectangle(getFocusRectangle(model, selectedDrawing), {image, viewport});
  const {shapes} = buildTracingFigure(model, {
    view,
    viewport,
    palette,
    layers,
    selectedDrawing,
    obstacles,
    strokeWeight,
  });
  const opacity = getRadiographOpacity(layers, palette);
  const imageFrame = {left: view.x, top: view.y, width: image.width * view.scale, height: image.height * view.scale};
  return (
    <View style={[styles.frame, viewport, {backgroundColor: palette.background}, style]}>
      {opacity > 0 && (
        <Image
          source={source}
          alt=""
          contentFit="fill"
          cachePolicy="memory"
          onLoad={onImageLoad}
          onError={onImageError}
          style={[styles.image, imageFrame, {opacity}]}
        />
      )}
      <ShapeCanvas shapes={shapes} width={width} height={height} label={label} />
    </View>
  );
});

const styles = StyleSheet.create({frame: {overflow: 'hidden'}, image: {position: 'absolute'}});
