import {measureDistance} from '../geometry/vectors';
import {findArcPoint} from './shapes';

// While the face is drawn narrower than this, an angle's long label is only its value. Zooming in adds the name.
const MIN_FACE_WIDTH_FOR_NAMES = 440;
// While it is narrower than this, a label that would cover a line is left out.
const MIN_FACE_WIDTH_FOR_COVERING = 280;
const MAX_SHORT_LABEL_LENGTH = 10;
// A code between two rings that are closer than this could be read as either.
const MIN_RING_SPACING = 13;

const isSingleAngle = ({arcs}) => arcs.length === 1 && arcs[0].kind === 'angle';

/** A value's leader ends on its arc, which lies a little inside the label's anchor. */
function requestValue(drawing, request) {
  const {measurementId, labelAnchor, arcs} = drawing;
  const leaderTarget = isSingleAngle(drawing) ? findArcPoint(arcs[0], 0.5) : labelAnchor;
  return {...request, anchor: labelAnchor, leaderTarget, measurementId};
}

/** An arc shows what a bare value belongs to. A length has no such mark, so it keeps its name. */
function chooseValueTexts(drawing, faceWidth) {
  const {label, valueText} = drawing;
  if (!isSingleAngle(drawing) || label.length <= MAX_SHORT_LABEL_LENGTH) {
    return {text: label};
  }
  return faceWidth >= MIN_FACE_WIDTH_FOR_NAMES ? {text: label, shortText: valueText} : {text: valueText};
}

/**
 * Returns the labels that a tracing asks for, most important first: those of the `selection` if there is one, and
 * otherwise the values of `drawings` and the codes of `rings`. All are in view units, as is `faceWidth`.
 */
export function listLabelRequests({selection, drawings, rings, faceWidth}) {
  if (selection) {
    return [
      requestValue(selection, {kind: 'selected', text: selection.label, shortText: selection.valueText}),
      ...selection.points.map((anchor) => ({kind: 'selectedPoint', text: anchor.code, anchor})),
    ];
  }
  const requestMainValue = (drawing) => {
    const mayCoverLines = faceWidth >= MIN_FACE_WIDTH_FOR_COVERING && isSingleAngle(drawing);
    return requestValue(drawing, {kind: 'value', ...chooseValueTexts(drawing, faceWidth), mayCoverLines});
  };
  const isApart = (ring) => rings.every((other) => other === ring || measureDistance(ring, other) >= MIN_RING_SPACING);
  return [
    ...drawings.filter(({hasValue}) => hasValue).map(requestMainValue),
    ...rings.filter(isApart).map((anchor) => ({kind: 'point', text: anchor.code, anchor, mayCoverLines: false})),
  ];
}
