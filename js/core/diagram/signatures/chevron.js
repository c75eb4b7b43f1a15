import {joinNames} from '../../conclusions/joinNames';
import {buildPolylineData, createText} from '../shapes';

const HEIGHT = 186;
const MAX_COLUMN_WIDTH = 150;
const COLUMN_GAP = 4;
const TIP_Y = 104;
const STROKE_RISE = 40;
const STROKE_RUN = 24;
const VALUE_LINE_HEIGHT = 17;
const NO_VALUE = '–';

const getText = (quantity) => quantity?.text ?? NO_VALUE;

function buildChevron(chevron, {left, width, palette}) {
  const isPatient = chevron.id === 'patient';
  const centerX = left + width / 2;
  const {fontSize, valueWidth} = width < 96 ? {fontSize: 11, valueWidth: 54} : {fontSize: 12, valueWidth: 62};
  // A narrow column moves the chevron left, which leaves room for a negative length.
  const tipX = Math.min(centerX - 8, left + width - valueWidth);
  const color = isPatient ? palette.primary : palette.textSecondary;
  const textStyle = {fontSize, fontWeight: isPatient ? 600 : 500, fill: palette.textPrimary};
  const centeredStyle = {...textStyle, textAnchor: 'middle'};
  const buildIncisorValues = (quantities, y) =>
    quantities.map((quantity, index) =>
      createText(getText(quantity), {x: tipX + 3, y: y + index * VALUE_LINE_HEIGHT}, textStyle),
    );
  const strokePoints = [-1, 0, 1].map((side) => ({
    x: tipX - Math.abs(side) * STROKE_RUN,
    y: TIP_Y + side * STROKE_RISE,
  }));
  const background = isPatient ? palette.primaryContainer : palette.surfaceVariant;
  return [
    {type: 'rect', x: left, y: 0, width, height: HEIGHT, rx: 14, fill: background},
    createText(chevron.label, {x: centerX, y: 19}, {...centeredStyle, fontWeight: 600, fill: color}),
    createText(`ANB ${getText(chevron.anb)}`, {x: centerX, y: 43}, centeredStyle),
    {
      type: 'path',
      d: buildPolylineData(strokePoints),
      stroke: color,
      strokeWidth: 2.5,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    },
    ...buildIncisorValues([chevron.u1Distance, chevron.u1Angle], TIP_Y - STROKE_RISE + 5),
    ...buildIncisorValues([chevron.l1Distance, chevron.l1Angle], TIP_Y + STROKE_RISE - 5 - VALUE_LINE_HEIGHT),
    ...(chevron.pogToNb ? [createText(`Pog ${chevron.pogToNb.text}`, {x: centerX, y: 166}, centeredStyle)] : []),
  ];
}

function describeChevron({label, anb, u1Distance, u1Angle, l1Distance, l1Angle, pogToNb}, t) {
  const describeQuantities = (key, quantities) => {
    const texts = quantities.filter(Boolean).map((quantity) => quantity.text);
    return texts.length > 0 ? [t(`figures.chevron.${key}`, {values: joinNames(texts, t)})] : [];
  };
  const parts = [
    ...describeQuantities('anb', [anb]),
    ...describeQuantities('upperIncisor', [u1Distance, u1Angle]),
    ...describeQuantities('lowerIncisor', [l1Distance, l1Angle]),
    ...describeQuantities('pogonion', [pogToNb]),
  ];
  return `${label}: ${parts.join(', ')}.`;
}

/** Draws Steiner's chevrons in a row: the ideal, the patient and the acceptable compromise. */
function buildFigure({chevrons}, {width, palette, t}) {
  const pitch = Math.min(MAX_COLUMN_WIDTH + COLUMN_GAP, (width + COLUMN_GAP) / chevrons.length);
  const left = (width + COLUMN_GAP - pitch * chevrons.length) / 2;
  return {
    shapes: chevrons.flatMap((chevron, index) =>
      buildChevron(chevron, {left: left + index * pitch, width: pitch - COLUMN_GAP, palette}),
    ),
    height: HEIGHT,
    description: chevrons.map((chevron) => describeChevron(chevron, t)).join(' '),
    caption: t('figures.chevron.caption'),
  };
}

export const chevron = {buildFigure};
