// A similarity `{cosine, sine, x, y}` rotates, scales and then translates. `cosine` and `sine` include the scale.
import {EPSILON} from '../geometry/vectors';

/**
 * Returns the least-squares similarity for `pairs`, each `{source, target, weight}`, or null when the sources or the
 * targets coincide. Sources spread over much less than `stiffnessRadius` give little more than a translation.
 */
export function fitSimilarity(pairs, stiffnessRadius = 0) {
  let weightSum = 0;
  let sourceX = 0;
  let sourceY = 0;
  let targetX = 0;
  let targetY = 0;
  for (const {source, target, weight} of pairs) {
    weightSum += weight;
    sourceX += weight * source.x;
    sourceY += weight * source.y;
    targetX += weight * target.x;
    targetY += weight * target.y;
  }
  sourceX /= weightSum;
  sourceY /= weightSum;
  targetX /= weightSum;
  targetY /= weightSum;

  let variance = stiffnessRadius * stiffnessRadius;
  let dotSum = variance;
  let crossSum = 0;
  for (const {source, target, weight} of pairs) {
    const share = weight / weightSum;
    const x = source.x - sourceX;
    const y = source.y - sourceY;
    variance += share * (x * x + y * y);
    dotSum += share * (x * (target.x - targetX) + y * (target.y - targetY));
    crossSum += share * (x * (target.y - targetY) - y * (target.x - targetX));
  }
  if (variance < EPSILON || Math.abs(dotSum) + Math.abs(crossSum) < EPSILON) {
    return null;
  }
  const cosine = dotSum / variance;
  const sine = crossSum / variance;
  return {cosine, sine, x: targetX - cosine * sourceX + sine * sourceY, y: targetY - sine * sourceX - cosine * sourceY};
}

export function applySimilarity({cosine, sine, x, y}, point) {
  return {x: cosine * point.x - sine * point.y + x, y: sine * point.x + cosine * point.y + y};
}

export function getSimilarityScale({cosine, sine}) {
  return Math.sqrt(cosine * cosine + sine * sine);
}

export function invertSimilarity(similarity) {
  const squaredScale = getSimilarityScale(similarity) ** 2;
  const rotation = {cosine: similarity.cosine / squaredScale, sine: -similarity.sine / squaredScale, x: 0, y: 0};
  const offset = applySimilarity(rotation, similarity);
  return {...rotation, x: -offset.x, y: -offset.y};
}
