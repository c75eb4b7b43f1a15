import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {colors} from '../../theme/colors';
import {Banner} from '../Banner';
import {ViewerStage} from './ViewerStage';

/**
 * A radiograph that pans and zooms, and fills its parent. Every point and rectangle is in image pixels.
 *
 * Image: `source`, `imageSize` {widthPx, heightPx}, `label`, `mmPerPx`, `adjustments`, `imageOpacity`.
 * View: it opens on `focusRectangle` and eases to each new one. `ref` has showRectangle(rectangle?) and zoomBy(factor).
 * With `fillsViewport` a rectangle near the image's edge is shown off centre, so that the image fills the viewer.
 * Drawing: `buildOverlay(view, viewport)` returns shapes in screen points; `markers` are {id, x, y, label?, variant?}.
 * Input: `onTap(point, view)`; `canPlace` with `onPlace(point, {isCoarse})`, where coarse is a tap on the whole image;
 * `onMoveMarker(id, point)`; `onSelectMarker(id)`; `inputMode`, `onStylusDetected` and `isLeftHanded`. The loupe briefly
 * shows each new `inspectedPoint`.
 * Handles: `handles` are undrawn drag targets {id, x, y}, reported by `onHandleDrag(id, point, phase)`. The shared
 * values `dragValue` and `viewValue` receive the drag and the view on the UI thread.
 * `children` lie above the image and below the loupe; `bottomInset` raises the scale bar.
 */
export function RadiographViewer({
  imageSize: {widthPx, heightPx},
  backgroundColor = colors.darkBackground,
  testID = 'radiographViewer',
  children,
  ...stageProps
}) {
  const {t} = useTranslation();
  const [viewport, measureProps] = useMeasuredSize();
  const [hasImageError, setHasImageError] = useState(false);
  const onImageError = useCallback(() => setHasImageError(true), []);
  const bounds = useMemo(() => ({image: {width: widthPx, height: heightPx}, viewport}), [widthPx, heightPx, viewport]);
  return (
    <View testID={testID} {...measureProps} style={[styles.frame, {backgroundColor}]}>
      {viewport?.height > 0 && (
        <ViewerStage bounds={bounds} onImageError={onImageError} {...stageProps}>
          {children}
          {hasImageError && <Banner variant="error" message={t('tracing.viewer.imageError')} style={styles.error} />}
        </ViewerStage>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, justifyContent: 'center', overflow: 'hidden'},
  error: {alignSelf: 'center', width: '90%', maxWidth: 480},
});
