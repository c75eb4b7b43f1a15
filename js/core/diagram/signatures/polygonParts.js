import {buildPathData} from '../../anatomy/buildPathData';
import {measureHeading, measureSignedAngle} from '../../geometry/angles';
import {addVectors, subtractVectors} from '../../geometry/vectors';
import {createLevelView} from '../levelView';
import {buildArcData, buildCircleData, buildPolygonData, buildSectorData, mergePaths} from '../shapes';
import {getTracingStyles} from '../tracingStyles';

const BONE_OPACITY = 0.18;

/** Returns the `frame` of buildBoneBackdrop that lies inside the `margins` of `column`. */
export function createBackdropFrame(column, margins, heightPerWidth) {
  return {
    x: column.left + margins.left,
    y: margins.top,
    width: column.width - margins.left - margins.right,
    maxHeight: column.width * heightPerWidth,
  };
}

/**
 * Draws the patient's bones faintly, facing right with `levelLine` horizontal and the points `codes` filling a `frame`
 * of `{x, y, width, maxHeight}`. Returns the `shapes`, those `points` in figure units by code, and the frame's `bottom`.
 */
export function buildBoneBackdrop(anatomy, {codes, levelLine, frame, palette}) {
  const imagePoints = anatomy.getPoints();
  const view = createLevelView({
    levelLine,
    isFacingLeft: anatomy.isFacingLeft(),
    framePoints: codes.map((code) => imagePoints[code]),
    width: frame.width,
    maxHeight: frame.maxHeight,
  });
  const toFigure = (point) => addVectors(view.toView(point), frame);
  const bones = anatomy
    .getOutline()
    .filter(({isMinor, isTooth, segment}) => !isMinor && !isTooth && segment !== 'profile');
  const style = {stroke: palette.textPrimary, strokeOpacity: BONE_OPACITY, strokeWidth: 1, strokeLinejoin: 'round'};
  return {
    shapes: mergePaths(
      bones.map((bone) => buildPathData(bone, toFigure)),
      style,
    ),
    points: Object.fromEntries(codes.map((code) => [code, toFigure(imagePoints[code])])),
    bottom: frame.y + view.height,
  };
}

/** Returns a tinted polygon through `corners` with a heavy outline. */
export function buildPolygonShape(corners, palette) {
  const style = {
    fill: palette.brand,
    fillOpacity: 0.12,
    stroke: palette.primary,
    strokeWidth: 2,
    strokeLinejoin: 'round',
  };
  return {type: 'path', d: buildPolygonData(corners), ...style};
}

/** Returns a translucent polygon through `corners` in the line style of the tracing. */
export function buildPolygonTint(corners, palette) {
  return {
    type: 'path',
    d: buildPolygonData(corners),
    fill: palette.brand,
    fillOpacity: 0.14,
    ...getTracingStyles(palette).line,
  };
}

/** Returns the arc of `radius` that spans the angle `[first arm's end, vertex, second arm's end]`. */
export function createAngleArc([first, center, second], radius) {
  const firstArm = subtractVectors(first, center);
  const sweepAngle = measureSignedAngle(firstArm, subtractVectors(second, center));
  return {center, radius, startAngle: measureHeading(firstArm), sweepAngle};
}

/** Returns a filled sector of `radius` for each of `angles`, given as for createAngleArc. */
export function buildAngleSectors(angles, radius, palette) {
  const arcs = angles.map((angle) => createAngleArc(angle, radius));
  return [
    ...mergePaths(arcs.map(buildSectorData), {fill: palette.innerBand, fillOpacity: 0.8}),
    ...mergePaths(arcs.map(buildArcData), {stroke: palette.primary, strokeWidth: 1}),
  ];
}

export function buildCornerRings(corners, palette) {
  const ringData = corners.map((corner) => buildCircleData(corner, 3.2));
  return mergePaths(ringData, {fill: palette.surface, stroke: palette.primary, strokeWidth: 1.5});
}
