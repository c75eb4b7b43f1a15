import {findPointOnCircle} from '../geometry/angles';

// The distance from the middle of Inter's digits and capitals to the baseline, as a fraction of the font size.
const BASELINE_OFFSET = 0.36;

const roundCoordinate = (value) => Math.round(value * 10) / 10;

export const formatPoint = ({x, y}) => `${roundCoordinate(x)} ${roundCoordinate(y)}`;

/** Returns a text shape whose line is vertically centred on `y`. `attributes` must name a `fill`. */
export function createText(text, {x, y}, {fontSize = 12, fontWeight = 400, textAnchor = 'start', ...attributes}) {
  return {type: 'text', text, x, y: y + fontSize * BASELINE_OFFSET, fontSize, fontWeight, textAnchor, ...attributes};
}

/** Returns `pathData`, a list of SVG path strings, as a list of one path shape, or of none when it is empty. */
export function mergePaths(pathData, attributes) {
  return pathData.length > 0 ? [{type: 'path', d: pathData.join(''), ...attributes}] : [];
}

export const buildPolylineData = (points) => `M${points.map(formatPoint).join('L')}`;

export const buildPolygonData = (points) => `${buildPolylineData(points)}Z`;

export function buildCircleData({x, y}, radius) {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint({x: x - radius, y})}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
}

/** Returns the point at `fraction` of the way along an arc. Its angles are degrees from +x towards +y. */
export function findArcPoint({center, radius, startAngle, sweepAngle}, fraction) {
  return findPointOnCircle(center, radius, startAngle + fraction * sweepAngle);
}

export function buildArcData(arc) {
  const {radius, sweepAngle} = arc;
  const start = formatPoint(findArcPoint(arc, 0));
  const end = formatPoint(findArcPoint(arc, 1));
  const flags = `${Math.abs(sweepAngle) > 180 ? 1 : 0} ${sweepAngle > 0 ? 1 : 0}`;
  return `M${start}A${roundCoordinate(radius)} ${roundCoordinate(radius)} 0 ${flags} ${end}`;
}

export const buildSectorData = (arc) => `${buildArcData(arc)}L${formatPoint(arc.center)}Z`;
