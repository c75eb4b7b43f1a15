import {ATLAS} from '../../../js/catalog/anatomy';
import guidePoints from '../data/guidePoints.json';
import {findNearestPoint, toPoint} from './points';

/** The positions that a path can name: the atlas's landmarks and junctions, and the renderer's own guide points. */
export const NAMED_POINTS = {
  ...Object.fromEntries(Object.entries(guidePoints).map(([name, position]) => [name, toPoint(position)])),
  ...ATLAS.anchors,
};

function resolvePosition(text) {
  if (text.includes(',')) {
    return toPoint(text.split(',').map(Number));
  }
  if (!NAMED_POINTS[text]) {
    throw new Error(`Path node "${text}" is neither "x,y" nor a key of NAMED_POINTS.`);
  }
  return {x: NAMED_POINTS[text].x, y: NAMED_POINTS[text].y, code: text};
}

function parseNode(token, previousNode) {
  const [head, weight = previousNode.weight, edgeWeight = previousNode.edgeWeight] = token.split(':');
  const position = resolvePosition(head.replace('!', ''));
  return {...position, isCorner: head.endsWith('!'), weight: Number(weight), edgeWeight: Number(edgeWeight)};
}

function getOutlineNodes(structureId, {shading = '0,0:1:1', replacements = {}}) {
  const structure = ATLAS.structures.find(({id}) => id === structureId);
  if (!structure) {
    throw new Error(`Path refers to "@${structureId}", which is not a structure id of the atlas.`);
  }
  const shadingNodes = parsePath(shading);
  return structure.nodes.flatMap((node) => {
    const {weight, edgeWeight} = findNearestPoint(shadingNodes, node);
    return replacements[node.code] ? parsePath(replacements[node.code]) : [{...node, weight, edgeWeight}];
  });
}

/**
 * Returns the spline nodes of `path`, a list of space-separated tokens:
 * - `x,y` or a key of NAMED_POINTS, then `!` for a corner, then `:weight:edgeWeight`. The weights scale the thickness
 *   and the rim, and hold until a later node sets them.
 * - `@id` for the nodes of that atlas structure. Each takes the weights of the nearest node of the path
 *   `outlineOptions.shading`; `outlineOptions.replacements` maps a landmark code to the path that replaces its node.
 */
export function parsePath(path, outlineOptions = {}) {
  const nodes = [];
  for (const token of path.split(' ')) {
    const previousNode = nodes.at(-1) ?? {weight: 1, edgeWeight: 1};
    const isOutline = token.startsWith('@');
    nodes.push(...(isOutline ? getOutlineNodes(token.slice(1), outlineOptions) : [parseNode(token, previousNode)]));
  }
  // Adjacent atlas structures share their junction node.
  return nodes.filter(({code}, index) => !code || code !== nodes[index - 1]?.code);
}
