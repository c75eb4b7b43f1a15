import {axisOrbitalView} from './axisOrbitalView';
import {bjorkPolygon} from './bjorkPolygon';
import {chevron} from './chevron';
import {dentureFrame} from './dentureFrame';
import {downsPolygon} from './downsPolygon';
import {harmonyBox} from './harmonyBox';
import {kimChart} from './kimChart';
import {maturation} from './maturation';
import {mcnamaraTriangle} from './mcnamaraTriangle';
import {rickettsAxes} from './rickettsAxes';
import {sassouniArcs} from './sassouniArcs';
import {tweedTriangle} from './tweedTriangle';

// Each entry has `buildFigure`, `buildOverlay` or both, and optionally `listCorners` and `alignDrawing`. The key is
// the signature's `type`.
const SIGNATURES = {
  axisOrbitalView,
  bjorkPolygon,
  chevron,
  dentureFrame,
  downsPolygon,
  harmonyBox,
  kimChart,
  maturation,
  mcnamaraTriangle,
  rickettsAxes,
  sassouniArcs,
  tweedTriangle,
};

/** Returns whether `signature` has a figure of its own, apart from anything that it adds to the tracing. */
export function hasSignatureFigure(signature) {
  return Boolean(SIGNATURES[signature.type]?.buildFigure);
}

/**
 * Returns `{shapes, height, description, caption?}` for a `signature` of an analysis that has a figure. `options` are
 * `{width, palette, decimalSeparator, t}`. `description` is the text equivalent, and `caption` says how to read it.
 */
export function buildSignatureFigure(signature, options) {
  return SIGNATURES[signature.type].buildFigure(signature, options);
}

/**
 * Returns the shapes that `signature` adds to the tracing, in view units. `options` are `{toView, scale, palette}`:
 * `toView` maps a point from image pixels, and `scale` is view units per image pixel.
 */
export function buildSignatureOverlay(signature, options) {
  return SIGNATURES[signature.type]?.buildOverlay?.(signature, options) ?? [];
}

/** Returns the corners of the overlay of `signature` that may lie outside the face, in image pixels. */
export function listOverlayCorners(signature) {
  return SIGNATURES[signature.type]?.listCorners?.(signature) ?? [];
}

/** Returns the measurement `drawing`, in image pixels, as it is shown with the overlays of `signatures`. */
export function alignWithOverlays(drawing, signatures) {
  const signature = signatures.find(({type}) => SIGNATURES[type]?.alignDrawing);
  return signature ? SIGNATURES[signature.type].alignDrawing(signature, drawing) : drawing;
}
