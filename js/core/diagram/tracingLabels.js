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

function sampleStroke(length, getPoint) {
  const stepCount = clampNumber(Math.ceil(length / STROKE_SAMPLE_SPACING), 1, MAX_SAMPLES_PER_STROKE);
  return Array.from({length: stepCount + 1}, (unused, index) => createBox(getPoint(index / stepCount), 4, 4));
}

/** Returns small boxes along the lines and arcs of `drawing`. */
function sampleStrokes({lines, arcs}) {
  return [
    ...lines.flatMap(({start, end}) =>
      sampleStroke(measureDistance(start, end), (fraction) => interpolatePoints(start, end, fraction)),
    ),
    ...arcs.flatMap((arc) =>
      sampleStroke(arc.radius * toRadians(Math.abs(arc.sweepAngle)), (fraction) => findArcPoint(arc, fraction)),
    ),
  ];
}

/** Returns the label of `request` with the first of `texts` that has room among `occupiedBoxes`, or null. */
function fitLabel(request, texts, occupiedBoxes, {viewport, textScale}) {
  const {fontSize, height, padding, gaps} = LABEL_KINDS[request.kind];
  const anchor = clampPoint(request.anchor, viewport, 0);
  for (const text of texts) {
    const size = {width: (estimateTextWidth(text, fontSize) + 2 * padding) * textScale, height: height * textScale};
    const reach = createBox(anchor, 2 * (gaps.at(-1) + size.width), 2 * (gaps.at(-1) + size.height));
    const obstacles = occupiedBoxes.filter((box) => doBoxesOverlap(box, reach));
    const [placedLabel] = placeLabels([{...size, gaps, anchor}], {viewport, obstacles});
    if (placedLabel) {
      return {...request, ...placedLabel.box, text, fontSize: fontSize * textScale};
    }
  }
  return null;
}

/**
 * Places `requests`, each `{kind, text, shortText?, anchor, mayCover?}`, in order, and returns those that fit, with their
 * boxes. A label stays inside `viewport` and clear of the `rings`, the `obstacles` and earlier labels. As a last resort
 * it covers what `mayCover` allows, with its shorter text: "nothing", "lines" (the strokes of `drawings`) or "anything"
 * (the `outlinePoints` too). A label whose anchor is out of view is left out, unless it is the selected value.
 */
export function placeTracingLabels(requests, {viewport, rings, drawings, outlinePoints, obstacles, textScale}) {
  const occupiedBoxes = [...obstacles, ...rings.map((ring) => createBox(ring, 2 * RING_CLEARANCE, 2 * RING_CLEARANCE))];
  const outlineBoxes = outlinePoints.map((point) => createBox(point, 2, 2));
  const strokeBoxes = [...drawings.flatMap(sampleStrokes), ...outlineBoxes];
  const protectedBoxes = {nothing: strokeBoxes, lines: outlineBoxes, anything: []};
  const frame = {viewport, textScale};
  const labels = [];
  for (const request of requests.filter(({kind, anchor}) => kind === 'selected' || containsPoint(viewport, anchor))) {
    const {text, shortText, mayCover = 'anything'} = request;
    const texts = shortText ? [text, shortText] : [text];
    const label =
      fitLabel(request, texts, [...occupiedBoxes, ...strokeBoxes], frame) ??
      fitLabel(request, texts.slice(-1), [...occupiedBoxes, ...protectedBoxes[mayCover]], frame);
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
    strokeOpacity: 0.8,
    strokeDasharray: '1 2.5',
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
