import {collapsePyramid, createPyramid, selectLevel} from '../raster/blurPyramid';
import {drawPlate} from './drawPlate';
import {drawSolid} from './drawSolid';
import {expandLayer} from './expandLayer';
import {exposeDetector} from './exposeDetector';
import {processImage} from './processImage';

const DEFAULT_BLUR = 0.06;

function computeAttenuation(scene) {
  const pyramid = createPyramid(scene.bounds, scene.machine.mmPerPx);
  for (const drawing of scene.layers.flatMap((layer) => expandLayer(layer, scene))) {
    const drawLayer = drawing.type === 'solid' ? drawSolid : drawPlate;
    drawLayer(selectLevel(pyramid, drawing.blur ?? DEFAULT_BLUR), drawing);
  }
  return collapsePyramid(pyramid);
}

/** Returns the greyscale pixels of `scene`, row by row, facing right. */
export function renderRadiograph(scene) {
  const signal = computeAttenuation(scene);
  exposeDetector(signal, scene.machine.detector, scene.id);
  return processImage(signal, scene.machine.processing);
}
