import {getBoundingRectangle} from '../viewer/viewTransform';
import {findArcPoint} from './shapes';

// The outline's nodes at these landmarks, placed or estimated, span the face.
const FRAME_CODES = ['S', 'N', 'Po', 'Go', 'Me', 'Prn', 'SoftPog'];
const MARGIN_SHARE = 0.09;
// A drawing smaller than the first share of the face is shown in a square of the second.
const SMALL_DRAWING_SHARE = 0.3;
const CLOSE_UP_SHARE = 0.5;

const getLongerSide = ({width, height}) => Math.max(width, height);

function listDrawingPoints({lines, arcs, points}) {
  const arcPoints = arcs.flatMap((arc) => [0, 0.5, 1].map((fraction) => findArcPoint(arc, fraction)));
  return [...points, ...lines.flatMap((line) => [line.start, line.end]), ...arcPoints];
}

function getPaddedRectangle(points) {
  return getBoundingRectangle(points, MARGIN_SHARE * getLongerSide(getBoundingRectangle(points)));
}

/**
 * Returns the image rectangle that shows the face of the tracing `model`, grown to hold `selectedDrawing` or closed in
 * on it when it is small. Returns null while too few points are placed for an outline.
 */
export function getFocusRectangle(model, selectedDrawing = null) {
  if (model.outline.length === 0) {
    return null;
  }
  const frameNodes = model.outline.flatMap(({nodes}) => nodes.filter((node) => FRAME_CODES.includes(node.code)));
  const facePoints = [...frameNodes, ...model.landmarks];
  const faceRectangle = getPaddedRectangle(facePoints);
  if (!selectedDrawing) {
    return faceRectangle;
  }
  const drawingPoints = listDrawingPoints(selectedDrawing);
  const drawingSide = getLongerSide(getBoundingRectangle(drawingPoints));
  const faceSide = getLongerSide(faceRectangle);
  if (drawingSide < SMALL_DRAWING_SHARE * faceSide) {
    return getBoundingRectangle(drawingPoints, (CLOSE_UP_SHARE * faceSide - drawingSide) / 2);
  }
  return getPaddedRectangle([...facePoints, ...drawingPoints]);
}
