import {computeCrossProduct, subtractVectors} from '../geometry/vectors';

// Landmarks differ from the mean shape by about 4 mm, so a set whose spread across its main axis is below three times
// that could match its own mirror image. The unit is mm², summed over the landmarks.
const MIN_TRANSVERSE_SCATTER = 150;
// The fitted area over the expected area is near 1 for any real face. Below this, some landmarks are misplaced.
const MIN_AREA_RATIO = 0.5;

/** Returns the centred sums of products of the mean shape's coordinates (u, v) and the image's (x, y). */
function computeScatter(points, meanShape) {
  const sum = {u: 0, v: 0, x: 0, y: 0, uu: 0, uv: 0, vv: 0, ux: 0, uy: 0, vx: 0, vy: 0, squares: 0};
  let count = 0;
  for (const code in points) {
    const meanPoint = meanShape[code];
    if (meanPoint && points[code]) {
      const {x: u, y: v} = meanPoint;
      const {x, y} = points[code];
      count += 1;
      sum.u += u;
      sum.v += v;
      sum.x += x;
      sum.y += y;
      sum.uu += u * u;
      sum.uv += u * v;
      sum.vv += v * v;
      sum.ux += u * x;
      sum.uy += u * y;
      sum.vx += v * x;
      sum.vy += v * y;
      sum.squares += x * x + y * y;
    }
  }
  const centerSum = (productSum, firstSum, secondSum) => (count < 2 ? 0 : productSum - (firstSum * secondSum) / count);
  return {
    uu: centerSum(sum.uu, sum.u, sum.u),
    uv: centerSum(sum.uv, sum.u, sum.v),
    vv: centerSum(sum.vv, sum.v, sum.v),
    ux: centerSum(sum.ux, sum.u, sum.x),
    uy: centerSum(sum.uy, sum.u, sum.y),
    vx: centerSum(sum.vx, sum.v, sum.x),
    vy: centerSum(sum.vy, sum.v, sum.y),
    imageTotal: centerSum(sum.squares, sum.x, sum.x) + centerSum(0, sum.y, sum.y),
  };
}

function getTurnSign(first, second, third) {
  return Math.sign(computeCrossProduct(subtractVectors(second, first), subtractVectors(third, first)));
}

/** Returns −1 when most triangles of landmarks are mirrored, else 1 (0 for a tie). A few outliers do not change it. */
function voteHandedness(points, meanShape) {
  const codes = Object.keys(points).filter((code) => meanShape[code] && points[code]);
  const [meanPoints, imagePoints] = [meanShape, points].map((shape) => codes.map((code) => shape[code]));
  let voteSum = 0;
  for (let first = 0; first < codes.length; first++) {
    for (let second = first + 1; second < codes.length; second++) {
      for (let third = second + 1; third < codes.length; third++) {
        voteSum +=
          getTurnSign(meanPoints[first], meanPoints[second], meanPoints[third]) *
          getTurnSign(imagePoints[first], imagePoints[second], imagePoints[third]);
      }
    }
  }
  return Math.sign(voteSum);
}

function findFacingSign({uu, uv, vv, ux, uy, vx, vy, imageTotal}, points, meanShape) {
  const transverseScatter = (uu + vv) / 2 - Math.hypot((uu - vv) / 2, uv);
  if (transverseScatter < MIN_TRANSVERSE_SCATTER) {
    // Landmarks along one line have no handedness. If that line runs front to back, the image is taken as upright.
    return uu > vv ? Math.sign(ux) : 0;
  }
  const areaRatio = ((ux * vy - uy * vx) * (uu + vv)) / ((uu * vv - uv * uv) * imageTotal);
  return Math.abs(areaRatio) >= MIN_AREA_RATIO ? Math.sign(areaRatio) : voteHandedness(points, meanShape);
}

/**
 * Compares image `points` with `meanShape` (mm, x anterior, y inferior) and returns:
 * - `facingSign`: 1 for a profile that faces right, −1 for its mirror image, 0 when `points` cannot tell
 * - `estimatedMmPerPx`: the scale at which the head has average size; for drawing, never for a measured value
 */
export function fitMeanShape(points, meanShape) {
  const scatter = computeScatter(points, meanShape);
  const scale = Math.sqrt((scatter.uu + scatter.vv) / scatter.imageTotal);
  return {
    facingSign: findFacingSign(scatter, points, meanShape) || 0,
    estimatedMmPerPx: Number.isFinite(scale) && scale > 0 ? scale : 1,
  };
}
