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

/** Returns the fitted `outline`, mapped by `toView`. Estimated structures are faint. */
export function buildOutlineShapes(outline, toView, styles) {
  const listData = (predicate) => outline.filter(predicate).map((structure) => buildPathData(structure, toView));
  return [
    ...mergePaths(
      listData(({isEstimated}) => isEstimated),
      styles.estimated,
    ),
    ...mergePaths(
      listData(({isEstimated, isTooth}) => !isEstimated && isTooth),
      {...styles.outline, ...styles.tooth},
    ),
    ...mergePaths(
      listData(({isEstimated, isTooth}) => !isEstimated && !isTooth),
      styles.outline,
    ),
  ];
}

/** Returns the lines and arcs of `drawings`, in view units. Behind a selection they are faint and have no arcs. */
export function buildLineShapes(drawings, styles, {isBehindSelection}) {
  const arcs = isBehindSelection ? [] : drawings.flatMap((drawing) => drawing.arcs);
  const fade = isBehindSelection ? {strokeOpacity: 0.4} : {};
  const solidData = [...listLineData(drawings, 'segment'), ...listLineData(drawings, 'dimension')];
  return [
    ...mergePaths(listSectorData(arcs), styles.sector),
    ...mergePaths(isBehindSelection ? [] : listLineData(drawings, 'extension'), styles.extension),
    ...mergePaths([...solidData, ...arcs.map(buildArcData)], {...styles.line, ...fade}),
  ];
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
