import {createLine, projectOntoLine} from '../geometry/lines';
import {addScaledVector, findMidpoint, interpolatePoints} from '../geometry/vectors';

// An incisor's centre of resistance, as a fraction of the way from its tip to its apex.
const CENTER_OF_RESISTANCE_FRACTION = 0.68;
// A first molar's furcation, measured rootward from the occlusal plane.
const FURCATION_DEPTH_MM = 11;
const MOLAR_PLANE_CODES = ['OcM', 'U6C', 'L6C', 'L6DC'];

/** The points, placed or constructed, that findPivot reads for each segment. */
export const PIVOT_INPUT_CODES = {
  mandible: ['CoC', 'Co'],
  upperIncisor: ['U1T', 'U1A'],
  lowerIncisor: ['L1T', 'L1A'],
  upperMolar: ['U6M', 'U6D', ...MOLAR_PLANE_CODES],
  lowerMolar: ['L6M', 'L6D', ...MOLAR_PLANE_CODES],
};

function findIncisorPivot(tip, apex) {
  return tip && apex ? interpolatePoints(tip, apex, CENTER_OF_RESISTANCE_FRACTION) : null;
}

function findMolarPivot({mesial, distal, cusp, opposingCusp, rootSign}, {points, axis, mmPerPx}) {
  const crownCenter = mesial && distal ? findMidpoint(mesial, distal) : cusp;
  const planePoint = points.OcM ?? cusp ?? opposingCusp;
  if (!crownCenter || !planePoint || !axis || !mmPerPx) {
    return null;
  }
  const occlusalPoint = projectOntoLine(crownCenter, createLine(planePoint, axis.forward));
  return addScaledVector(occlusalPoint, axis.up, (rootSign * FURCATION_DEPTH_MM) / mmPerPx);
}

/** Returns the image point about which `segment` rotates, or null when `context`, `{points, axis, mmPerPx}`, lacks it. */
export function findPivot(segment, context) {
  const {points} = context;
  const upperCusp = points.U6C;
  const lowerCusp = points.L6C ?? points.L6DC;
  switch (segment) {
    case 'mandible':
      return points.CoC ?? points.Co ?? null;
    case 'upperIncisor':
      return findIncisorPivot(points.U1T, points.U1A);
    case 'lowerIncisor':
      return findIncisorPivot(points.L1T, points.L1A);
    case 'upperMolar':
      return findMolarPivot(
        {mesial: points.U6M, distal: points.U6D, cusp: upperCusp, opposingCusp: lowerCusp, rootSign: 1},
        context,
      );
    case 'lowerMolar':
      return findMolarPivot(
        {mesial: points.L6M, distal: points.L6D, cusp: lowerCusp, opposingCusp: upperCusp, rootSign: -1},
        context,
      );
    default:
      throw new Error(`Unknown VTO segment "${segment}"`);
  }
}
