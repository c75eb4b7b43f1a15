import {getCurves} from './spline';

function formatPoint({x, y}) {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Returns the SVG path data of `structure`. `transformPoint` maps its nodes to the units of the drawing. */
export function buildPathData({nodes, isClosed}, transformPoint = (point) => point) {
  const transformedNodes = nodes.map((node) => {
    const {x, y} = transformPoint(node);
    return {x, y, isCorner: node.isCorner};
  });
  const commands = getCurves({nodes: transformedNodes, isClosed}).map(
    ({startControl, endControl, end}) => `C${formatPoint(startControl)} ${formatPoint(endControl)} ${formatPoint(end)}`,
  );
  return `M${formatPoint(transformedNodes[0])}${commands.join('')}${isClosed ? 'Z' : ''}`;
}
