import {measureDistance} from '../geometry/vectors';
import {findArcPoint} from './shapes';

// While the face is drawn narrower than this, a long label shrinks to its value. Zooming in brings the name back.
const MIN_FACE_WIDTH_FOR_NAMES = 440;
const MAX_SHORT_LABEL_LENGTH = 10;
// A code between two rings that are closer than this could be read as either.
const MIN_RING_SPACING = 13;

/** A value's leader ends on its arc, which lies a little inside the label's anchor. */
function requestValue(kind, {measurementId, labelAnchor, arcs}, text) {
  const leaderTarget = arcs.length === 1 && arcs[0].kind === 'angle' ? findArcPoint(arcs[0], 0.5) : labelAnchor;
  return {kind, text, anchor: labelAnchor, leaderTarget, measurementId};
}

const requestCode = (kind, point) => ({kind, text: point.code, anchor: point});

/**
 * Returns the labels that a tracing asks for, most important first: those of the `selection` if there is one, and
 * otherwise the values of `drawings` and the codes of `rings`. All are in view units, as is `faceWidth`.
 */
export function listLabelRequests({selection, drawings, rings, faceWidth}) {
  if (selection) {
    const codes = selection.points.map((point) => requestCode('selectedPoint', point));
    return [requestValue('selected', selection, selection.label), ...codes];
  }
  const getText = ({label, valueText}) =>
    faceWidth >= MIN_FACE_WIDTH_FOR_NAMES || label.length <= MAX_SHORT_LABEL_LENGTH ? label : valueText;
  const isApart = (ring) => rings.every((other) => other === ring || measureDistance(ring, other) >= MIN_RING_SPACING);
  return [
    ...drawings.filter(({hasValue}) => hasValue).map((drawing) => requestValue('value', drawing, getText(drawing))),
    ...rings.filter(isApart).map((ring) => requestCode('point', ring)),
  ];
}
