import {buildCircleData, buildPolygonData, buildPolylineData, mergePaths} from '../diagram/shapes';

// Lengths as fractions of the glyph's shorter side.
const HALF_LENGTH = 0.42;
const AMPLITUDE = 0.22;
const BAND_HALF_WIDTHS = [0.2, 0.32, 0.17, 0.36, 0.21, 0.3];
const COLUMN_HALF_HEIGHT = 0.4;

/**
 * Returns a miniature of a chart: `values`, each from −1 to 1, joined over a band. A "vertical" `direction` gives the
 * jagged band of a polygon chart, and a "horizontal" one the columns of a harmony box.
 */
export function buildChartGlyph({direction, values}, {width, height}, palette) {
  const size = Math.min(width, height);
  const isVertical = direction === 'vertical';
  const toPoint = (index, offset) => {
    const position = ((2 * index) / (values.length - 1) - 1) * HALF_LENGTH;
    const [x, y] = isVertical ? [offset, position] : [position, offset];
    return {x: width / 2 + x * size, y: height / 2 + y * size};
  };
  const getBandEdge = (sign) =>
    values.map((_, index) => toPoint(index, sign * BAND_HALF_WIDTHS[isVertical ? index : 0]));
  const guides = isVertical
    ? [[toPoint(0, 0), toPoint(values.length - 1, 0)]]
    : values.map((_, index) => [toPoint(index, -COLUMN_HALF_HEIGHT), toPoint(index, COLUMN_HALF_HEIGHT)]);
  const points = values.map((value, index) => toPoint(index, value * AMPLITUDE));

  return [
    {
      type: 'path',
      d: buildPolygonData([...getBandEdge(-1), ...getBandEdge(1).reverse()]),
      fill: palette.brand,
      fillOpacity: 0.24,
    },
    ...mergePaths(guides.map(buildPolylineData), {stroke: palette.textSecondary, strokeOpacity: 0.6, strokeWidth: 0.8}),
    {type: 'path', d: buildPolylineData(points), stroke: palette.primary, strokeWidth: 1.5, strokeLinejoin: 'round'},
    ...mergePaths(
      points.map((point) => buildCircleData(point, 2)),
      {fill: palette.primary},
    ),
  ];
}
