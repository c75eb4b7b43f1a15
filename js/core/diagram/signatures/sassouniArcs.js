import {interpolatePoints} from '../../geometry/vectors';
import {buildFaceFigure, findOutlinePoints} from '../faceFigure';
import {getTracingStyles} from '../tracingStyles';
import {constructArchialLines} from './archialConstruction';
import {buildImageLines} from './figureParts';
import {buildValueList} from './valueList';

const MARKER_CODES = ['N', 'ANS', 'Pog', 'B', 'Sp', 'Go', 'Te', 'Me'];
const PLANE_NUMERALS = ['I', 'II', 'III', 'IV'];
const PLANE_TAG_FRACTION = 0.36;

function drawConstruction({planes, arcs, heightArcs}, {toView, palette}) {
  const styles = getTracingStyles(palette);
  const arcStyle = {...styles.line, stroke: palette.primary, strokeWidth: 2};
  return [
    ...buildImageLines(planes, toView, styles.line),
    ...buildImageLines(
      arcs.map((arc) => arc.points),
      toView,
      arcStyle,
    ),
    ...buildImageLines(heightArcs, toView, {...arcStyle, strokeWidth: 1.5, strokeDasharray: '3 3'}),
  ];
}

const buildOverlay = (signature, view) => drawConstruction(constructArchialLines(signature), view);

/** Draws the four planes running back to O and the arcs swung from it, with the bottom line of findings. */
function buildFigure(signature, options) {
  const {anatomy, findings, distanceText} = signature;
  const construction = constructArchialLines(signature);
  const {points, planes, heightArcs, rearPoint, isCenterReached} = construction;
  const markers = MARKER_CODES.filter((code) => points[code]).map((code) => ({text: code, point: points[code]}));
  const planeTags = planes.map(([rear, front], index) => ({
    text: PLANE_NUMERALS[index],
    point: interpolatePoints(rear, front, PLANE_TAG_FRACTION),
  }));
  const distantCenterTags = !isCenterReached && distanceText ? [{text: `O at ${distanceText}`, point: rearPoint}] : [];
  const findingTexts = findings.map(({label, text}) => `${label}: ${text}.`);
  const face = {
    anatomy,
    levelLine: construction.palatalPlane,
    framePoints: [rearPoint, ...planes.flat(), ...heightArcs.flat(), ...findOutlinePoints(anatomy, ['N', 'Prn'])],
    markers: isCenterReached ? [{text: 'Point O', point: rearPoint}, ...markers] : markers,
    tags: [...distantCenterTags, ...planeTags],
    guides: [...construction.arcs.map((arc) => arc.points), ...heightArcs],
    buildConstruction: (view) => drawConstruction(construction, view),
  };
  return {
    ...buildFaceFigure(face, (frame) => buildValueList(findings, frame), options),
    description: `Four planes run back towards point O, with arcs centred on it. ${findingTexts.join(' ')}`,
    caption:
      'Planes: I cranial base, II palatal, III occlusal, IV mandibular. The heavy arcs are centred on O and pass through N, A, Te and Sp. Menton belongs between the two dashed arcs.',
  };
}

export const sassouniArcs = {buildFigure, buildOverlay};
