import {computeDotProduct, measureDistance, subtractVectors} from '../geometry/vectors';
import {alignTracing} from './alignTracing';
import {isMobile} from './createAtlas';
import {estimatePosition} from './estimatePosition';

// Limits in atlas millimetres: from the landmark's position in the atlas, and from where its neighbours put it.
const SKULL_LIMITS = {atlasMm: 20, neighborMm: 19};
const MOBILE_LIMITS = {atlasMm: 40, neighborMm: 26};
const REVERSAL_LIMIT_MM = 1.5;
const SWAP_LIMIT_MM = 7;

function getLimits(atlas, code) {
  return isMobile(atlas.anchors[code]) ? MOBILE_LIMITS : SKULL_LIMITS;
}

function omitCodes(positions, codes) {
  return Object.fromEntries(Object.entries(positions).filter(([code]) => !codes.includes(code)));
}

function findDistantCodes(atlas, positions) {
  const codes = Object.keys(positions);
  const isFarFromAtlas = (code) =>
    measureDistance(positions[code], atlas.points[code]) > getLimits(atlas, code).atlasMm;
  const isFarFrom = (neighbors) => (code) =>
    measureDistance(positions[code], estimatePosition(atlas, code, neighbors)) > getLimits(atlas, code).neighborMm;
  const candidateCodes = codes.filter(isFarFrom(omitCodes(positions, codes.filter(isFarFromAtlas))));
  // A misplaced point also spoils the estimates of its neighbours, so judge the candidates again without each other.
  return candidateCodes.filter(isFarFrom(omitCodes(positions, candidateCodes)));
}

/** Returns the landmarks that have been swapped with one of `distantCodes` but stay within their own limit. */
function findSwappedCodes(atlas, positions, distantCodes) {
  const plausiblePositions = omitCodes(positions, distantCodes);
  const isNear = (position, expected) => measureDistance(position, expected) < SWAP_LIMIT_MM;
  return distantCodes.flatMap((distantCode) => {
    const expected = estimatePosition(atlas, distantCode, plausiblePositions);
    return Object.keys(plausiblePositions).filter(
      (code) =>
        isNear(positions[code], expected) &&
        isNear(positions[distantCode], estimatePosition(atlas, code, plausiblePositions)),
    );
  });
}

/** Returns the landmarks that follow each other along an outline in the opposite direction to the atlas. */
function findReversedCodes(atlas, positions) {
  const isReversed = (first, second) => {
    const expected = subtractVectors(second, first);
    const actual = subtractVectors(positions[second.code], positions[first.code]);
    return computeDotProduct(actual, expected) < -REVERSAL_LIMIT_MM * measureDistance(first, second);
  };
  return atlas.structures.flatMap((structure) => {
    const nodes = structure.nodes.filter(({code}) => code && positions[code] && !atlas.slidingCodes.has(code));
    return nodes
      .slice(1)
      .flatMap((node, index) => (isReversed(nodes[index], node) ? [nodes[index].code, node.code] : []));
  });
}

/**
 * Returns the result of `alignTracing` with `suspectCodes`, the implausible landmarks in prompt order. They are left
 * out of its `positions`. Returns null when `points` cannot be aligned.
 */
export function inspectTracing(atlas, points) {
  const alignment = alignTracing(atlas, points);
  if (!alignment) {
    return null;
  }
  const distantCodes = findDistantCodes(atlas, alignment.positions);
  const misplacedCodes = [...distantCodes, ...findSwappedCodes(atlas, alignment.positions, distantCodes)];
  const reversedCodes = findReversedCodes(atlas, omitCodes(alignment.positions, misplacedCodes));
  const suspectCodes = atlas.codes.filter((code) => misplacedCodes.includes(code) || reversedCodes.includes(code));
  return {...alignment, suspectCodes, positions: omitCodes(alignment.positions, suspectCodes)};
}
