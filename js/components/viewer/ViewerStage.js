import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnimatedReaction} from 'react-native-reanimated';
import {DEFAULT_ADJUSTMENTS} from '../../core/viewer/imageAdjustments';
import {AfterFirstFrame} from '../AfterFirstFrame';
import {Deferred} from '../Deferred';
import {ShapeCanvas} from '../ShapeCanvas';
import {CursorMarker} from './CursorMarker';
import {FollowingLayer} from './FollowingLayer';
import {ImageLayer} from './ImageLayer';
import {Loupe} from './Loupe';
import {MarkerLayer} from './MarkerLayer';
import {ScaleBar} from './ScaleBar';
import {TouchSurface} from './TouchSurface';
import {useViewerCamera} from './useViewerCamera';
import {useViewerEditing} from './useViewerEditing';

const NO_ITEMS = [];

/** Copies the live view and the handle drag into the caller's shared values, where it passed them. */
function usePublishedValues({liveView, cursor, viewValue, dragValue}) {
  useAnimatedReaction(
    () => liveView.get(),
    (view) => viewValue?.set(view),
  );
  useAnimatedReaction(
    () => (cursor.get()?.edit === 'dragHandle' ? cursor.get() : null),
    (drag) => dragValue?.set(drag && {...drag.point, id: drag.target.id}),
  );
}

/** The layers and the touch surface of RadiographViewer, once `bounds` are known. */
export function ViewerStage({
  ref,
  bounds,
  source,
  label,
  mmPerPx,
  imageOpacity,
  adjustments = DEFAULT_ADJUSTMENTS,
  focusRectangle,
  fillsViewport,
  buildOverlay,
  markers = NO_ITEMS,
  handles = NO_ITEMS,
  canPlace = false,
  inputMode = 'auto',
  isLeftHanded = false,
  inspectedPoint,
  bottomInset = 0,
  viewValue,
  dragValue,
  onImageError,
  children,
  ...listeners
}) {
  const {viewport} = bounds;
  const camera = useViewerCamera({ref, bounds, focusRectangle, fillsViewport});
  const {liveView, settledView} = camera;
  const {cursor, placeAtCenter, viewerGesture} = useViewerEditing({
    camera,
    bounds,
    markers,
    handles,
    canPlace,
    inputMode,
    inspectedPoint,
    listeners,
  });
  usePublishedValues({liveView, cursor, viewValue, dragValue});
  const shapes = useMemo(() => buildOverlay?.(settledView, viewport), [buildOverlay, settledView, viewport]);
  const isEditable = canPlace || Boolean(listeners.onMoveMarker);
  const hasMarkers = markers !== NO_ITEMS;
  // The loupe waits for the image, so that it takes the decoded bitmap from the memory cache and not a second one.
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const onImageLoad = useCallback(() => setIsImageLoaded(true), []);

  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.layers]}>
        <ImageLayer
          testID="radiographImage"
          source={source}
          size={bounds.image}
          liveView={liveView}
          adjustments={adjustments}
          opacity={imageOpacity}
          onLoad={onImageLoad}
          onError={onImageError}
        />
        {shapes && (
          <FollowingLayer liveView={liveView} drawnView={settledView} size={viewport}>
            <ShapeCanvas shapes={shapes} {...viewport} />
          </FollowingLayer>
        )}
        {hasMarkers && (
          <AfterFirstFrame>
            <MarkerLayer {...{markers, liveView, settledView, viewport, cursor, canPlace}} />
          </AfterFirstFrame>
        )}
        {Boolean(mmPerPx) && <ScaleBar scale={settledView.scale} {...{mmPerPx, liveView, bottomInset}} />}
        {isEditable && <CursorMarker cursor={cursor} liveView={liveView} />}
      </View>
      <TouchSurface gesture={viewerGesture} label={label} onActivate={canPlace ? placeAtCenter : undefined} />
      {children}
      {isEditable && isImageLoaded && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.layers]}>
          <Deferred>
            <Loupe {...{source, adjustments, bounds, markers, cursor, liveView, settledView, isLeftHanded}} />
          </Deferred>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({layers: {pointerEvents: 'none'}});
