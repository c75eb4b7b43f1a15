import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TracingFigure} from '../../components/results/TracingFigure';
import {FIGURE_SIZE, TAG_RECTANGLE} from '../../core/report/openingBlocks';
import {useServices} from '../../hooks/useServices';
import {getImageSource} from '../../image/getImageSource';
import {ToneProvider} from '../../theme/ToneProvider';
import {useTracingModel} from '../hooks/useTracingModel';

// The native views draw within a frame or two of their layout and of the image's load event.
const DRAW_DELAY_MS = 150;
const IMAGE_LAYERS = {outline: false};
const DIAGRAM_LAYERS = {points: false};
const CAPTURE_OPTIONS = {image: {format: 'jpeg', quality: 0.92}, diagram: {format: 'png'}};
// The figures print smaller than they are drawn, and the lines must stand out from bone in greyscale too.
const STROKE_WEIGHTS = {image: 1.8, diagram: 1.15};
const OBSTACLES = [TAG_RECTANGLE];

/** The radiograph names the landmarks, and leaves the values to the diagram beside it. */
const omitValues = (model) => ({...model, drawings: model.drawings.map((drawing) => ({...drawing, hasValue: false}))});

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
  const hasFigure = {image: sections.image, diagram: sections.diagram && tracingModel.outline.length > 0};
  const [isReady, setIsReady] = useState(!sections.image);

  const captureFigures = useEffectEvent(async () => {
    const captureFigure = (id, viewRef) => hasFigure[id] && viewCapture.captureView(viewRef, CAPTURE_OPTIONS[id]);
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

  const figureProps = {imageSize: patient, obstacles: OBSTACLES, ...FIGURE_SIZE};
  return (
    <View aria-hidden style={styles.stage}>
      {hasFigure.image && (
        <View ref={imageRef} collapsable={false} style={styles.figure}>
          <ToneProvider tone="dark">
            <TracingFigure
              {...figureProps}
              model={omitValues(tracingModel)}
              source={getImageSource(patient)}
              layers={IMAGE_LAYERS}
              strokeWeight={STROKE_WEIGHTS.image}
              onImageLoad={() => setIsReady(true)}
              onImageError={onError}
            />
          </ToneProvider>
        </View>
      )}
      {hasFigure.diagram && (
        <View ref={diagramRef} collapsable={false} style={styles.figure}>
          <TracingFigure
            {...figureProps}
            model={tracingModel}
            layers={DIAGRAM_LAYERS}
            strokeWeight={STROKE_WEIGHTS.diagram}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'none'},
  figure: {position: 'absolute', ...FIGURE_SIZE},
});
