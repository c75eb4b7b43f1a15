import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TracingFigure} from '../../components/results/TracingFigure';
import {FIGURE_SIZE} from '../../core/report/openingBlocks';
import {useServices} from '../../hooks/useServices';
import {getImageSource} from '../../image/getImageSource';
import {ToneProvider} from '../../theme/ToneProvider';
import {useTracingModel} from '../hooks/useTracingModel';

// The native views draw within a frame or two of their layout and of the image's load event.
const DRAW_DELAY_MS = 150;
const IMAGE_LAYERS = {outline: false, labels: false};
const DIAGRAM_LAYERS = {points: false};
const CAPTURE_OPTIONS = {image: {format: 'jpeg', quality: 0.92}, diagram: {format: 'png'}};

/**
 * Draws the figures of the chosen `sections` at print size and captures them. Mount it behind opaque content.
 * Calls `onCapture({image?, diagram?})` with data URIs, or `onError`.
 */
export function CaptureStage({results, sections, onCapture, onError}) {
  const {patient} = results;
  const tracingModel = useTracingModel(results);
  const {viewCapture} = useServices();
  const imageRef = useRef(null);
  const diagramRef = useRef(null);
  const [isReady, setIsReady] = useState(!sections.image);

  const captureFigures = useEffectEvent(async () => {
    const captureFigure = (id, viewRef) => sections[id] && viewCapture.captureView(viewRef, CAPTURE_OPTIONS[id]);
    try {
      onCapture({image: await captureFigure('image', imageRef), diagram: await captureFigure('diagram', diagramRef)});
    } catch (error) {
      onError(error);
    }
  });
  useEffect(() => {
    const timer = isReady ? setTimeout(() => captureFigures(), DRAW_DELAY_MS) : null;
    return () => clearTimeout(timer);
  }, [isReady]);

  const figureProps = {model: tracingModel, imageSize: patient, ...FIGURE_SIZE};
  return (
    <View aria-hidden style={styles.stage}>
      {sections.image && (
        <View ref={imageRef} collapsable={false} style={styles.figure}>
          <ToneProvider tone="dark">
            <TracingFigure
              {...figureProps}
              source={getImageSource(patient)}
              layers={IMAGE_LAYERS}
              onImageLoad={() => setIsReady(true)}
              onImageError={onError}
            />
          </ToneProvider>
        </View>
      )}
      {sections.diagram && (
        <View ref={diagramRef} collapsable={false} style={styles.figure}>
          <TracingFigure {...figureProps} layers={DIAGRAM_LAYERS} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'none'},
  figure: {position: 'absolute', ...FIGURE_SIZE},
});
