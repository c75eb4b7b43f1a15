import {toRadians} from '../geometry/angles';
import {clampNumber} from '../geometry/scalars';
import {interpolatePoints, measureDistance} from '../geometry/vectors';
import {createBox, doBoxesOverlap, placeLabels} from '../viewer/labelLayout';
import {clampPoint, containsPoint} from '../viewer/viewTransform';
import {estimateTextWidth} from './estimateTextWidth';
import {buildPolylineData, createText, findArcPoint, mergePaths} from './shapes';

// A label tries its `gaps` from the anchor in order; null centres it on the anchor.
const LABEL_KINDS = {
  selected: {fontSize: 13, height: 26, padding: 10, gaps: [null, 2, 12, 24, 38, 56, 80]},
  value: {fontSize: 11, height: 17, padding: 5, gaps: [null, 1, 10, 20, 32, 46, 62]},
  selectedPoint: {fontSize: 12, height: 19, padding: 5, gaps: [7, 11]},
  point: {fontSize: 10.5, height: 14, padding: 2, gaps: [4, 8]},
};
const RING_CLEARANCE = 4;
const STROKE_SAMPLE_SPACING = 12;
const MAX_SAMPLES_PER_STROKE = 60;
const MIN_LEADER_LENGTH = 6;
const STROKE_BOX_SIZE = 4;

function sampleStroke(length, getPoint) {
  const stepCount = clampNumber(Math.ceil(length / STROKE_SAMPLE_SPACING), 1, MAX_SAMPLES_PER_STROKE);
  const boxes = [];
  for (let step = 0; step <= stepCount; step++) {
    boxes.push(createBox(getPoint(step / stepCount), STROKE_BOX_SIZE, STROKE_BOX_SIZE));
  }
  return boxes;
}

/** Returns small boxes along the lines and arcs of `drawings`. A plane that several of them share is sampled once. */
function sampleStrokes(drawings) {
  const lines = drawings.flatMap((drawing) => drawing.lines);
  const distinctLines = new Map(lines.map((line) => [buildPolylineData([line.start, line.end]), line]));
  const lineBoxes = [...distinctLines.values()].map(({start, end}) =>
    sampleStroke(measureDistance(start, end), (fraction) => interpolatePoints(start, end, fraction)),
  );
  const arcBoxes = drawings
    .flatMap((drawing) => drawing.arcs)
    .map((arc) =>
      sampleStroke(arc.radius * toRadians(Math.abs(arc.sweepAngle)), (fraction) => findArcPoint(arc, fraction)),
    );
  return [...lineBoxes, ...arcBoxes].flat();
}

function measureLabel(kind, text, textScale) {
  const {fontSize, height, padding} = LABEL_KINDS[kind];
  return {width: (estimateTextWidth(text, fontSize) + 2 * padding) * textScale, height: height * textScale};
}

/** Returns the label of `request` where it is clear of `occupiedBoxes` and, if possible, of the other boxes; or null. */
function fitLabel(request, {occupiedBoxes, lineBoxes, outlineBoxes}, {viewport, textScale}) {
  const {kind, text, shortText, mayCover = 'anything'} = request;
  const {fontSize, gaps} = LABEL_KINDS[kind];
  const anchor = clampPoint(request.anchor, viewport, 0);
  const {width, height} = measureLabel(kind, text, textScale);
  const reach = createBox(anchor, 2 * (gaps.at(-1) + width), 2 * (gaps.at(-1) + height));
  const [occupied, lines, outline] = [occupiedBoxes, lineBoxes, outlineBoxes].map((boxes) =>
    boxes.filter((box) => doBoxesOverlap(box, reach)),
  );
  const placeText = (labelText, obstacles) => {
    const [placed] = placeLabels([{...measureLabel(kind, labelText, textScale), gaps, anchor}], {viewport, obstacles});
    return placed ? {...request, ...placed.box, text: labelText, fontSize: fontSize * textScale} : null;
  };
  const everyBox = [...occupied, ...lines, ...outline];
  const clearLabel = placeText(text, everyBox) ?? (shortText ? placeText(shortText, everyBox) : null);
  if (clearLabel || mayCover === 'nothing') {
    return clearLabel;
  }
  return placeText(shortText ?? text, mayCover === 'lines' ? [...occupied, ...outline] : occupied);
}

/**
 * Places `requests`, each `{kind, text, shortText?, anchor, mayCover?}`, in order, and returns those that fit, with their
 * boxes. A label stays inside `viewport` and clear of the `rings`, the `obstacles` and earlier labels. As a last resort
 * it covers what `mayCover` allows, with its shorter text: "nothing", "lines" (the strokes of `drawings`) or "anything"
 * (the `outlinePoints` too). A label whose anchor is out of view is left out, unless it is the selected value.
 */
export function placeTracingLabels(
  requests,
  {viewport, rings, drawings, outlinePoints = [], obstacles = [], textScale = 1},
) {
  const occupiedBoxes = [...obstacles, ...rings.map((ring) => createBox(ring, 2 * RING_CLEARANCE, 2 * RING_CLEARANCE))];
  const outlineBoxes = outlinePoints.map((point) => createBox(point, 2, 2));
  const lineBoxes = sampleStrokes(drawings);
  const labels = [];
  for (const request of requests.filter(({kind, anchor}) => kind === 'selected' || containsPoint(viewport, anchor))) {
    const label = fitLabel(request, {occupiedBoxes, lineBoxes, outlineBoxes}, {viewport, textScale});
    if (label) {
      occupiedBoxes.push(label);
      labels.push(label);
    }
  }
  return labels;
}

function getLabelColors(kind, palette) {
  const onHighlight = palette.isDark ? palette.darkBackground : palette.textPrimary;
  const backing = {fill: palette.background, fillOpacity: 0.84};
  return {
    selected: {box: {fill: palette.highlight}, text: onHighlight},
    value: {box: {fill: palette.primaryContainer, fillOpacity: 0.94}, text: palette.textPrimary},
    selectedPoint: {box: backing, text: palette.textPrimary},
    point: {box: {...backing, fillOpacity: 0.6}, text: palette.primary},
  }[kind];
}

function buildLeaderData({leaderTarget: target, x, y, width, height}) {
  const edgePoint = {x: clampNumber(target.x, x, x + width), y: clampNumber(target.y, y, y + height)};
  return measureDistance(target, edgePoint) >= MIN_LEADER_LENGTH ? [buildPolylineData([target, edgePoint])] : [];
}

/** Returns the shapes of placed `labels`. A value that stands away from its drawing gets a dotted leader. */
export function buildLabelShapes(labels, palette) {
  const leaders = labels.filter((label) => label.measurementId).flatMap(buildLeaderData);
  const leaderStyle = {
    stroke: palette.textPrimary,
    strokeWidth: 1.4,
    strokeDasharray: '0.5 3',
    strokeLinecap: 'round',
  };
  const buildLabel = ({kind, text, measurementId, fontSize, x, y, width, height}) => {
    const colors = getLabelColors(kind, palette);
    const center = {x: x + width / 2, y: y + height / 2};
    return [
      {type: 'rect', x, y, width, height, rx: measurementId ? height / 2 : 5, ...colors.box},
      createText(text, center, {fontSize, fontWeight: 600, textAnchor: 'middle', fill: colors.text}),
    ];
  };
  return [...mergePaths(leaders, leaderStyle), ...labels.flatMap(buildLabel)];
}
