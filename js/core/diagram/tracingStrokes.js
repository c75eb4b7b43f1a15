import {buildPathData} from '../anatomy/buildPathData';
import {buildArcData, buildCircleData, buildPolylineData, buildSectorData, mergePaths} from './shapes';

const RING_RADIUS = 2.8;
const SELECTED_RING_RADIUS = 4.5;
const FOOT_RADIUS = 2;

// Several measurements share a plane, which is drawn once.
const listLineData = (drawings, kind) => [
  ...new Set(
    drawings.flatMap(({lines}) =>
      lines.filter((line) => line.kind === kind).map(({start, end}) => buildPolylineData([start, end])),
    ),
  ),
];

const listSectorData = (arcs) => arcs.filter((arc) => arc.kind === 'angle').map(buildSectorData);

function getOutlineStyleName({isEstimated, isTooth, isMinor}) {
  if (isEstimated) {
    return 'estimated';
  }
  if (isMinor) {
    return 'minor';
  }
  return isTooth ? 'tooth' : 'outline';
}

/** Returns the fitted `outline`, mapped by `toView`. Minor structures are thin, and estimated ones are faint. */
export function buildOutlineShapes(outline, toView, styles) {
  const stylesByName = {
    estimated: styles.estimated,
    minor: styles.minor,
    tooth: {...styles.outline, ...styles.tooth},
    outline: styles.outline,
  };
  return Object.entries(stylesByName).flatMap(([name, style]) => {
    const structures = outline.filter((structure) => getOutlineStyleName(structure) === name);
    return mergePaths(
      structures.map((structure) => buildPathData(structure, toView)),
      style,
    );
  });
}

/** Returns the solid lines of `drawings`, in view units: those between landmarks, and the measured lengths. */
export function buildPlaneShapes(drawings, style) {
  return mergePaths([...listLineData(drawings, 'segment'), ...listLineData(drawings, 'dimension')], style);
}

/** Returns the arcs of `drawings`, in view units, with the dashed extensions that lead to them. */
export function buildArcShapes(drawings, styles) {
  const arcs = drawings.flatMap((drawing) => drawing.arcs);
  return [
    ...mergePaths(listSectorData(arcs), styles.sector),
    ...mergePaths(listLineData(drawings, 'extension'), styles.extension),
    ...mergePaths(arcs.map(buildArcData), styles.line),
  ];
}

export function buildDotShapes(points, styles) {
  return mergePaths(
    points.map((point) => buildCircleData(point, styles.dotRadius)),
    styles.dot,
  );
}

export function buildRingShapes(points, styles) {
  return mergePaths(
    points.map((point) => buildCircleData(point, RING_RADIUS)),
    styles.ring,
  );
}

/** Returns the selected `drawing`, in view units. Where it measures a length, that line is the heaviest. */
export function buildSelectionShapes(drawing, styles) {
  const dimensionData = listLineData([drawing], 'dimension');
  const segmentStyle = dimensionData.length > 0 ? styles.selectedReference : styles.selected;
  return [
    ...mergePaths(listSectorData(drawing.arcs), styles.selectedSector),
    ...mergePaths(listLineData([drawing], 'extension'), styles.selectedExtension),
    ...mergePaths([...listLineData([drawing], 'segment'), ...drawing.arcs.map(buildArcData)], segmentStyle),
    ...mergePaths(dimensionData, styles.selectedDimension),
    ...mergePaths(
      drawing.feet.map((foot) => buildCircleData(foot, FOOT_RADIUS)),
      {fill: styles.selected.stroke},
    ),
    ...mergePaths(
      drawing.points.map((point) => buildCircleData(point, SELECTED_RING_RADIUS)),
      styles.selectedRing,
    ),
  ];
}
