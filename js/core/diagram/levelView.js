import {findPointOnCircle, measureHeading} from '../geometry/angles';
import {getDirection} from '../geometry/lines';
import {rotateVector, subtractVectors} from '../geometry/vectors';
import {getBoundingRectangle} from '../viewer/viewTransform';

const PADDING = 16;

/**
 * Returns a view, `width` wide and at most `maxHeight` high, that holds `framePoints` with the forward `levelLine`
 * horizontal and the face looking right. `toView` maps an image point, and `toViewDrawing` a measurement's geometry.
 */
export function createLevelView({levelLine, isFacingLeft, framePoints, width, maxHeight}) {
  const heading = measureHeading(getDirection(levelLine));
  // Turning a left-facing line to point right inverts the face, so that view is also flipped vertically.
  const verticalSign = isFacingLeft ? -1 : 1;
  const toLevel = (point) => {
    const {x, y} = rotateVector(point, -heading);
    return {x, y: y * verticalSign};
  };
  const bounds = getBoundingRectangle(framePoints.map(toLevel));
  const scale = Math.min((width - 2 * PADDING) / bounds.width, (maxHeight - 2 * PADDING) / bounds.height);
  const left = (width - bounds.width * scale) / 2;

  function toView(point) {
    const {x, y} = subtractVectors(toLevel(point), bounds);
    return {x: left + x * scale, y: PADDING + y * scale};
  }

  function toViewArc(arc) {
    const center = toView(arc.center);
    const start = toView(findPointOnCircle(arc.center, arc.radius, arc.startAngle));
    const startAngle = measureHeading(subtractVectors(start, center));
    return {...arc, center, startAngle, radius: arc.radius * scale, sweepAngle: arc.sweepAngle * verticalSign};
  }

  const toViewDrawing = ({lines, arcs, labelAnchor}) => ({
    lines: lines.map((line) => ({...line, start: toView(line.start), end: toView(line.end)})),
    arcs: arcs.map(toViewArc),
    labelAnchor: toView(labelAnchor),
  });

  return {toView, toViewDrawing, scale, width, height: Math.round(bounds.height * scale + 2 * PADDING)};
}
