import {measureDistance} from '../geometry/vectors';
import {findArcPoint} from './shapes';

// The face gets one value for each this many view units of its width, so that zooming in reveals more of them.
const FACE_WIDTH_PER_VALUE = 62;
const MIN_VALUE_COUNT = 3;
// Until the face is drawn this wide, only the landmarks that orient a reader are named.
const MIN_FACE_WIDTH_FOR_ALL_CODES = 640;
const PRINCIPAL_CODES = ['S', 'N', 'A', 'B', 'Po', 'Or', 'Ba', 'Ar', 'Co', 'ANS', 'PNS', 'Go', 'Pog', 'Gn', 'Me'];
// A code between two landmarks that are closer than this could be read as either.
const MIN_LANDMARK_SPACING = 9;

const isSingleAngle = ({arcs}) => arcs.length === 1 && arcs[0].kind === 'angle';

/** A value's leader ends on its arc, which lies a little inside the label's anchor. */
function requestValue(drawing, request) {
  const {measurementId, label, labelAnchor, arcs} = drawing;
  const leaderTarget = isSingleAngle(drawing) ? findArcPoint(arcs[0], 0.5) : labelAnchor;
  return {...request, text: label, anchor: labelAnchor, leaderTarget, measurementId};
}

/** Returns the labels of the `selection`, in view units: its value and the codes of its landmarks. */
export function listSelectionRequests(selection) {
  return [
    requestValue(selection, {kind: 'selected', shortText: selection.valueText}),
    ...selection.points.map((anchor) => ({kind: 'selectedPoint', text: anchor.code, anchor})),
  ];
}

/**
 * Returns the labels of a tracing without a selection, most important first: the first values of `drawings`, then the
 * codes of `landmarks`. The wider the face is drawn, the more there are. All are in view units, as is `faceWidth`.
 */
export function listOverviewRequests({drawings, landmarks, faceWidth}) {
  const drawnCodes = drawings.flatMap(({points}) => points.map(({code}) => code));
  const isNamed = ({code}) =>
    faceWidth >= MIN_FACE_WIDTH_FOR_ALL_CODES || (PRINCIPAL_CODES.includes(code) && drawnCodes.includes(code));
  const namedLandmarks = landmarks.filter(isNamed);
  const isApart = (landmark) =>
    namedLandmarks.every((other) => other === landmark || measureDistance(landmark, other) >= MIN_LANDMARK_SPACING);
  return [
    ...drawings
      .filter(({hasValue}) => hasValue)
      .slice(0, Math.max(MIN_VALUE_COUNT, Math.floor(faceWidth / FACE_WIDTH_PER_VALUE)))
      .map((drawing) => requestValue(drawing, {kind: 'value', mayCover: 'lines'})),
    ...namedLandmarks
      .filter(isApart)
      .map((anchor) => ({kind: 'point', text: anchor.code, anchor, mayCover: 'nothing'})),
  ];
}
