import {measureHeading, measureSignedAngle} from '../../geometry/angles';
import {subtractVectors} from '../../geometry/vectors';
import {buildArcData, buildCircleData, buildPolygonData, buildSectorData, mergePaths} from '../shapes';

/** Returns a tinted polygon through `corners` with a heavy outline. */
export function buildPolygonShape(corners, palette) {
  const style = {fill: palette.primaryContainer, stroke: palette.primary, strokeWidth: 2, strokeLinejoin: 'round'};
  return {type: 'path', d: buildPolygonData(corners), ...style};
}

/** Returns the translucent fill that marks a polygon on the tracing, whose measurements draw its sides. */
export function buildPolygonTint(corners, palette) {
  return {type: 'path', d: buildPolygonData(corners), fill: palette.brand, fillOpacity: 0.14};
}

/** Returns a filled sector of `radius` for each of `angles`, given as `[first arm's end, vertex, second arm's end]`. */
export function buildAngleSectors(angles, radius, palette) {
  const arcs = angles.map(([first, center, second]) => {
    const firstArm = subtractVectors(first, center);
    const sweepAngle = measureSignedAngle(firstArm, subtractVectors(second, center));
    return {center, radius, startAngle: measureHeading(firstArm), sweepAngle};
  });
  return [
    ...mergePaths(arcs.map(buildSectorData), {fill: palette.innerBand, fillOpacity: 0.8}),
    ...mergePaths(arcs.map(buildArcData), {stroke: palette.primary, strokeWidth: 1}),
  ];
}

export function buildCornerRings(corners, palette) {
  const ringData = corners.map((corner) => buildCircleData(corner, 3.2));
  return mergePaths(ringData, {fill: palette.surface, stroke: palette.primary, strokeWidth: 1.5});
}
