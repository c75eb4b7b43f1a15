import {measureDistance} from '../geometry/vectors';
import {isMobile} from './createAtlas';
import {applySimilarity, fitSimilarity, getSimilarityScale, invertSimilarity} from './similarity';

const SEED_COUNT = 6;
const SCORED_COUNT = 16;
const INLIER_LIMIT_MM = 20;
// Decides between alignments that fit equally well, as both facings of two points do: the upright head wins.
const INVERTED_COST = 0.9;

function pickEvenly(items, maxCount) {
  const count = Math.min(items.length, maxCount);
  return Array.from({length: count}, (_, index) => items[Math.floor((index * items.length) / count)]);
}

function mirrorPoint(point, isMirrored) {
  return isMirrored ? {x: -point.x, y: point.y} : point;
}

function measureError(toAtlas, {source, target}) {
  return measureDistance(applySimilarity(toAtlas, target), source);
}

/**
 * An outlier costs 1, however far off it is, so that a few misplaced points cannot pull the alignment. The sum stops
 * once it reaches `maxCost`.
 */
function computeCost(toAtlas, pairs, maxCost) {
  let cost = (INVERTED_COST * (1 - toAtlas.cosine / getSimilarityScale(toAtlas))) / 2;
  for (let index = 0; index < pairs.length && cost < maxCost; index++) {
    cost += Math.min(1, measureError(toAtlas, pairs[index]) / INLIER_LIMIT_MM) ** 2;
  }
  return cost;
}

/** Returns the alignments that each pair of a few well-spread landmarks implies for one facing. */
function listCandidates(atlas, codes, points, isMirrored) {
  const pairs = codes.map((code) => ({
    source: atlas.points[code],
    target: mirrorPoint(points[code], isMirrored),
    weight: 1,
  }));
  const seeds = pickEvenly(pairs, SEED_COUNT);
  const scoredPairs = pickEvenly(pairs, SCORED_COUNT);
  return seeds
    .flatMap((first, index) => seeds.slice(index + 1).map((second) => fitSimilarity([first, second])))
    .filter(Boolean)
    .map(invertSimilarity)
    .map((toAtlas) => ({isMirrored, pairs, scoredPairs, toAtlas}));
}

function findBestCandidate(candidates) {
  let best = {cost: Infinity};
  for (const candidate of candidates) {
    const cost = computeCost(candidate.toAtlas, candidate.scoredPairs, best.cost);
    if (cost < best.cost) {
      best = {...candidate, cost};
    }
  }
  return best;
}

/**
 * Aligns the image `points` with `atlas`, ignoring misplaced ones. Returns null with fewer than two distinct points,
 * otherwise `{isMirrored, pxPerMm, positions, toImage}`. `positions` holds the points in atlas coordinates, and
 * `toImage` maps back. `pxPerMm` assumes a head of the atlas's size.
 */
export function alignTracing(atlas, points) {
  const codes = atlas.codes.filter((code) => points[code]);
  const skullCodes = codes.filter((code) => !isMobile(atlas.anchors[code]));
  const fittedCodes = skullCodes.length >= 2 ? skullCodes : codes;
  const candidates = [false, true].flatMap((isMirrored) => listCandidates(atlas, fittedCodes, points, isMirrored));
  if (candidates.length === 0) {
    return null;
  }
  const best = findBestCandidate(candidates);
  const {isMirrored} = best;
  const toImage = fitSimilarity(best.pairs.filter((pair) => measureError(best.toAtlas, pair) < INLIER_LIMIT_MM));
  const toAtlas = invertSimilarity(toImage);
  return {
    isMirrored,
    pxPerMm: getSimilarityScale(toImage),
    positions: Object.fromEntries(
      codes.map((code) => [code, applySimilarity(toAtlas, mirrorPoint(points[code], isMirrored))]),
    ),
    toImage: (point) => mirrorPoint(applySimilarity(toImage, point), isMirrored),
  };
}
