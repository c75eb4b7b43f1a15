const DOT_RADIUS = 2.3;
const ROUND_STROKE = {strokeLinecap: 'round', strokeLinejoin: 'round'};

/** Returns the SVG attributes of each part of a tracing on the page colour of `palette`. `weight` scales the strokes. */
export function getTracingStyles(palette, weight = 1) {
  const createStroke = (stroke, width, strokeOpacity = 1) => {
    return {stroke, strokeWidth: width * weight, strokeOpacity, ...ROUND_STROKE};
  };
  const dashes = {strokeDasharray: `${3 * weight} ${4 * weight}`};
  // Yellow cannot be read on white, so a white tracing marks the selection in the darker orange.
  const selectionColor = palette.isDark ? palette.highlight : palette.flagAbove;
  const lineColor = palette.isDark ? palette.primary : palette.brand;
  return {
    outline: createStroke(palette.textPrimary, 1.25, 0.92),
    minor: createStroke(palette.textPrimary, 1, 0.62),
    estimated: createStroke(palette.textPrimary, 0.9, 0.32),
    tooth: {fill: palette.textPrimary, fillOpacity: palette.isDark ? 0.1 : 0.04},
    line: createStroke(lineColor, 1, 0.9),
    fadedLine: createStroke(lineColor, 1, 0.4),
    extension: {...createStroke(lineColor, 0.9, 0.7), ...dashes},
    sector: {fill: lineColor, fillOpacity: 0.16},
    dot: {...createStroke(palette.background, 0.8), fill: palette.primary},
    dotRadius: DOT_RADIUS * Math.max(1, weight),
    ring: {...createStroke(palette.primary, 1.25), fill: palette.background, fillOpacity: 0.75},
    selected: createStroke(selectionColor, 2),
    selectedExtension: {...createStroke(selectionColor, 1.3), ...dashes},
    selectedReference: createStroke(selectionColor, 1.3),
    selectedDimension: createStroke(selectionColor, 3),
    selectedSector: {fill: selectionColor, fillOpacity: 0.22},
    selectedRing: {...createStroke(selectionColor, 1.5), fill: palette.background, fillOpacity: 0.6},
  };
}
