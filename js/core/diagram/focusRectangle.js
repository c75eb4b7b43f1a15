import {addScaledVector} from '../geometry/vectors';
import {getBoundingRectangle} from '../viewer/viewTransform';
import {findArcPoint} from './shapes';
import {listOverlayCorners} from './signatures/signatureFigures';

// The outline's nodes at these landmarks, placed or estimated, span the face.
const FRAME_CODES = ['S', 'N', 'Po', 'Go', 'Me', 'Prn', 'SoftPog'];
const MARGIN_SHARE = 0.09;
// A drawing smaller than the first share of the face is shown in a square of the second.
const SMALL_DRAWING_SHARE = 0.3;
const CLOSE_UP_SHARE = 0.5;
// The view widens to at most this many faces for the corner of an overlay.
const MAX_OVERLAY_SHARE = 2;
const CORNER_MARGIN_SHARE = 0.05;

const getLongerSide = ({width, height}) => Math.max(width, height);

function listDrawingPoints({lines, arcs, points}) {
  const arcPoints = arcs.flatMap((arc) => [0, 0.5, 1].map((fraction) => findArcPoint(arc, fraction)));
  return [...points, ...lines.flatMap((line) => [line.start, line.end]), ...arcPoints];
}

function getPaddedRectangle(points) {
  return getBoundingRectangle(points, MARGIN_SHARE * getLongerSide(getBoundingRectangle(points)));
}

function listFacePoints({outline, landmarks}) {
  return [...outline.flatMap(({nodes}) => nodes.filter((node) => FRAME_CODES.includes(node.code))), ...landmarks];
}

/** Returns the image rectangle around the face of the tracing `model`, or null while it has no outline. */
export function getFaceRectangle(model) {
  return model.outline.length === 0 ? null : getPaddedRectangle(listFacePoints(model));
}

/** A corner that lies far away is not worth shrinking the face for, so its overlay runs out of the view. */
function addOverlayCorners(faceRectangle, signatures) {
  const {x, y, width, height} = faceRectangle;
  const faceCorners = [
    {x, y},
    {x: x + width, y: y + height},
  ];
  const faceSide = getLongerSide(faceRectangle);
  const isInReach = (corner) =>
    getLongerSide(getBoundingRectangle([...faceCorners, corner])) <= MAX_OVERLAY_SHARE * faceSide;
  const paddedCorners = signatures
    .flatMap(listOverlayCorners)
    .filter(isInReach)
    .flatMap((corner) =>
      [-1, 1].map((sign) => addScaledVector(corner, {x: sign, y: sign}, CORNER_MARGIN_SHARE * faceSide)),
    );
  return getBoundingRectangle([...faceCorners, ...paddedCorners]);
}

/**
 * Returns the image rectangle that shows the face of the tracing `model` with its signature's overlay. With a
 * `selectedDrawing` it grows to hold that, or closes in on it when it is small. Returns null while there is no outline.
 */
export function getFocusRectangle(model, selectedDrawing = null) {
  const faceRectangle = getFaceRectangle(model);
  if (!faceRectangle || !selectedDrawing) {
    return faceRectangle && addOverlayCorners(faceRectangle, model.signatures);
  }
  const drawingPoints = listDrawingPoints(selectedDrawing);
  const drawingSide = getLongerSide(getBoundingRectangle(drawingPoints));
  const faceSide = getLongerSide(faceRectangle);
  if (drawingSide < SMALL_DRAWING_SHARE * faceSide) {
    return getBoundingRectangle(drawingPoints, (CLOSE_UP_SHARE * faceSide - drawingSide) / 2);
  }
  return getPaddedRectangle([...listFacePoints(model), ...drawingPoints]);
}
