import {measureDistanceToSegment} from '../diagram/measureDistanceToSegment';
import {
  buildArcData,
  buildCircleData,
  buildPolygonData,
  buildPolylineData,
  buildSectorData,
  mergePaths,
} from '../diagram/shapes';

const POINT_RADIUS = 2.4;
const HELPER_POINT_RADIUS = 1.3;
const ON_LINE_TOLERANCE_MM = 0.1;
const MIN_ANGLE_RADIUS = 11;
const FILL_OPACITY = 0.24;

/**
 * Returns the shapes of a small drawing of `{lines, arcs, points, polygons}`, given in atlas millimetres in the form of
 * a measurement's geometry. `view` is `{toView, scale}` and must not mirror.
 */
export function buildGeometryShapes({lines = [], arcs = [], points = [], polygons = []}, {toView, scale}, palette) {
  const stroke = {stroke: palette.primary, strokeWidth: 1.5, strokeLinecap: 'round', strokeLinejoin: 'round'};
  const fill = {fill: palette.brand, fillOpacity: FILL_OPACITY};
  const getLineData = ({start, end}) => buildPolylineData([toView(start), toView(end)]);
  const toViewArc = (arc, minRadius) => ({
    ...arc,
    center: toView(arc.center),
    radius: Math.max(arc.radius * scale, minRadius),
  });
  const angles = arcs.filter(({kind}) => kind === 'angle').map((arc) => toViewArc(arc, MIN_ANGLE_RADIUS));
  const curves = arcs.filter(({kind}) => kind === 'curve').map((arc) => toViewArc(arc, 0));
  const polygonData = polygons.map((corners) => buildPolygonData(corners.map(toView)));
  const solidLineData = lines.filter(({kind}) => kind !== 'extension').map(getLineData);
  const dashedLineData = lines.filter(({kind}) => kind === 'extension').map(getLineData);
  // A landmark off every line only helps to construct the drawing, so it is a dot and not a ring.
  const isHelper = (point) =>
    lines.length > 0 && lines.every((line) => measureDistanceToSegment(point, line) > ON_LINE_TOLERANCE_MM);
  const helperPoints = points.filter(isHelper);
  const ringedPoints = points.filter((point) => !helperPoints.includes(point));

  return [
    ...mergePaths(polygonData, fill),
    ...mergePaths(angles.map(buildSectorData), {...fill, ...stroke, strokeWidth: 0.8}),
    ...mergePaths(dashedLineData, {...stroke, strokeWidth: 1.1, strokeDasharray: '2 2.5'}),
    ...mergePaths([...polygonData, ...solidLineData, ...curves.map(buildArcData)], stroke),
    ...mergePaths(
      helperPoints.map((point) => buildCircleData(toView(point), HELPER_POINT_RADIUS)),
      {fill: palette.primary, fillOpacity: 0.7},
    ),
    ...mergePaths(
      ringedPoints.map((point) => buildCircleData(toView(point), POINT_RADIUS)),
      {...stroke, strokeWidth: 1.3, fill: palette.background},
    ),
  ];
}
