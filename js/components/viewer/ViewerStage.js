import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useAnimatedReaction} from 'react-native-reanimated';
import {DEFAULT_ADJUSTMENTS} from '../../core/viewer/imageAdjustments';
import {getCenter, toImagePoint} from '../../core/viewer/viewTransform';
import {Deferred} from '../Deferred';
import {ShapeCanvas} from '../ShapeCanvas';
import {CursorMarker} from './CursorMarker';
import {FollowingLayer} from './FollowingLayer';
import {ImageLayer} from './ImageLayer';
import {Loupe} from './Loupe';
import {MarkerLayer} from './MarkerLayer';
import {ScaleBar} from './ScaleBar';
import {useViewerCamera} from './useViewerCamera';
import {useViewerEditing} from './useViewerEditing';

const NO_ITEMS = [];
const PLACE_ACTIONS = [{name: 'activate'}];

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
  const camera = useViewerCamera({ref, bounds, focusRectangle});
  const {liveView, settledView} = camera;
  const {cursor, viewerGesture} = useViewerEditing({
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
  const placeAtCenter = () => listeners.onPlace(toImagePoint(getCenter(viewport), settledView));

  return (
    <>
      <GestureDetector gesture={viewerGesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityActions={canPlace ? PLACE_ACTIONS : NO_ITEMS}
          onAccessibilityAction={placeAtCenter}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.layers]}>
            <ImageLayer
              testID="radiographImage"
              source={source}
              size={bounds.image}
              liveView={liveView}
              adjustments={adjustments}
              opacity={imageOpacity}
              onError={onImageError}
            />
            {shapes && (
              <FollowingLayer liveView={liveView} drawnView={settledView} size={viewport}>
                <ShapeCanvas shapes={shapes} {...viewport} />
              </FollowingLayer>
            )}
            <MarkerLayer {...{markers, liveView, settledView, viewport, cursor, canPlace}} />
            {Boolean(mmPerPx) && <ScaleBar scale={settledView.scale} {...{mmPerPx, liveView, bottomInset}} />}
            {isEditable && <CursorMarker cursor={cursor} liveView={liveView} />}
          </View>
        </View>
      </GestureDetector>
      {children}
      {isEditable && (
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
