import {applySimilarity} from './similarity';

// Pulls a node that is far from every control towards no displacement, and keeps the division finite.
const BACKGROUND_WEIGHT = 0.01;

function displacePoint(point, residuals, squaredRadius) {
  let weightSum = BACKGROUND_WEIGHT;
  let x = 0;
  let y = 0;
  for (let index = 0; index < residuals.length; index++) {
    const residual = residuals[index];
    const offsetX = point.x - residual.sourceX;
    const offsetY = point.y - residual.sourceY;
    const falloff = squaredRadius / (squaredRadius + offsetX * offsetX + offsetY * offsetY);
    const weight = falloff * falloff;
    weightSum += weight;
    x += weight * residual.x;
    y += weight * residual.y;
  }
  return {x: point.x + x / weightSum, y: point.y + y / weightSum, isCorner: point.isCorner, code: point.code};
}

/**
 * Moves `nodes` by `similarity`, and then towards the targets of `controls`, each `{source, target}`, once for each of
 * `radii`. Every pass is a displacement field that is smooth over its radius, so it bends an outline without folding.
 */
export function warpNodes(nodes, similarity, controls, radii) {
  let warpedNodes = nodes.map((node) => {
    const {x, y} = applySimilarity(similarity, node);
    return {x, y, isCorner: node.isCorner, code: node.code};
  });
  let sources = controls.map(({source}) => applySimilarity(similarity, source));
  for (const radius of radii) {
    const residuals = sources.map((source, index) => {
      const {target} = controls[index];
      return {sourceX: source.x, sourceY: source.y, x: target.x - source.x, y: target.y - source.y};
    });
    const applyField = (point) => displacePoint(point, residuals, radius * radius);
    warpedNodes = warpedNodes.map(applyField);
    sources = sources.map(applyField);
  }
  return warpedNodes;
}
