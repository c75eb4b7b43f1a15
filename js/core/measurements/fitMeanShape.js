import {computeCrossProduct, subtractVectors} from '../geometry/vectors';

// Landmarks differ from the mean shape by about 4 mm, so a set whose spread across its main axis is below three times
// that could match its own mirror image. The unit is mm², summed over the landmarks.
const MIN_TRANSVERSE_SCATTER = 150;
// The fitted area over the expected area is near 1 for any real face. Below this, some landmarks are misplaced.
const MIN_AREA_RATIO = 0.5;

/** Returns the centred sums of products of the mean shape's coordinates (u, v) and the image's (x, y). */
function computeScatter(points, meanShape) {
  // An interpreter adds to local variables much faster than to the fields of an object.
  let count = 0;
  let sumU = 0;
  let sumV = 0;
  let sumX = 0;
  let sumY = 0;
  let sumUU = 0;
  let sumUV = 0;
  let sumVV = 0;
  let sumUX = 0;
  let sumUY = 0;
  let sumVX = 0;
  let sumVY = 0;
  let sumImageSquares = 0;
  for (const code in points) {
    const meanPoint = meanShape[code];
    const point = points[code];
    if (meanPoint && point) {
      const {x: u, y: v} = meanPoint;
      const {x, y} = point;
      count += 1;
      sumU += u;
      sumV += v;
      sumX += x;
      sumY += y;
      sumUU += u * u;
      sumUV += u * v;
      sumVV += v * v;
      sumUX += u * x;
      sumUY += u * y;
      sumVX += v * x;
      sumVY += v * y;
      sumImageSquares += x * x + y * y;
    }
  }
  const centerSum = (productSum, firstSum, secondSum) => (count < 2 ? 0 : productSum - (firstSum * secondSum) / count);
  return {
    uu: centerSum(sumUU, sumU, sumU),
    uv: centerSum(sumUV, sumU, sumV),
    vv: centerSum(sumVV, sumV, sumV),
    ux: centerSum(sumUX, sumU, sumX),
    uy: centerSum(sumUY, sumU, sumY),
    vx: centerSum(sumVX, sumV, sumX),
    vy: centerSum(sumVY, sumV, sumY),
    imageTotal: centerSum(sumImageSquares, sumX, sumX) + centerSum(0, sumY, sumY),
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
