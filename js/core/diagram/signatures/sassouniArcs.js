import {interpolatePoints} from '../../geometry/vectors';
import {buildFaceFigure, findOutlinePoints} from '../faceFigure';
import {getTracingStyles} from '../tracingStyles';
import {constructArchialLines} from './archialConstruction';
import {buildImageLines} from './figureParts';
import {buildValueList} from './valueList';

const MARKER_CODES = ['N', 'ANS', 'A', 'Pog', 'B', 'Sp', 'Go', 'Te', 'Me'];
const PLANE_NUMERALS = ['I', 'II', 'III', 'IV'];
const PLANE_TAG_FRACTION = 0.36;

function drawConstruction({planes, arcs, heightArcs}, {toView, palette}) {
  const styles = getTracingStyles(palette);
  const arcStyle = {...styles.line, stroke: palette.primary, strokeWidth: 2};
  return [
    ...buildImageLines(planes, toView, styles.line),
    ...buildImageLines(arcs, toView, arcStyle),
    ...buildImageLines(heightArcs, toView, {...arcStyle, strokeWidth: 1.5, strokeDasharray: '3 3'}),
  ];
}

const buildOverlay = (signature, view) => drawConstruction(constructArchialLines(signature), view);

/** Draws the four planes running back to O and the arcs swung from it, with the bottom line of findings. */
function buildFigure(signature, options) {
  const {anatomy, findings, distanceText} = signature;
  const {t} = options;
  const construction = constructArchialLines(signature);
  const {points, planes, heightArcs, rearPoint, isCenterReached} = construction;
  const markers = MARKER_CODES.filter((code) => points[code]).map((code) => ({text: code, point: points[code]}));
  const planeTags = planes.map(([rear, front], index) => ({
    text: PLANE_NUMERALS[index],
    point: interpolatePoints(rear, front, PLANE_TAG_FRACTION),
  }));
  const distantCenterTags =
    !isCenterReached && distanceText
      ? [{text: t('figures.sassouniArcs.distantCenter', {distance: distanceText}), point: rearPoint}]
      : [];
  const findingTexts = findings.map(({label, text}) => `${label}: ${text}.`);
  const face = {
    anatomy,
    levelLine: construction.palatalPlane,
    framePoints: [rearPoint, ...planes.flat(), ...heightArcs.flat(), ...findOutlinePoints(anatomy, ['N', 'Prn'])],
    markers: isCenterReached ? [{text: t('figures.sassouniArcs.center'), point: rearPoint}, ...markers] : markers,
    tags: [...distantCenterTags, ...planeTags],
    guides: [...construction.arcs, ...heightArcs],
    buildConstruction: (view) => drawConstruction(construction, view),
  };
  return {
    ...buildFaceFigure(face, (frame) => buildValueList(findings, frame), options),
    description: t('figures.sassouniArcs.description', {findings: findingTexts.join(' ')}),
    caption: t('figures.sassouniArcs.caption'),
  };
}

export const sassouniArcs = {buildFigure, buildOverlay};
