import {clampNumber} from '../../geometry/scalars';
import {createText, formatPoint} from '../shapes';

const STAGE_NUMBERS = [1, 2, 3, 4, 5, 6];
const STAGE_BAR_HEIGHT = 28;
const STAGE_GAP = 4;
const MAX_FIGURE_WIDTH = 440;
const BODY_WIDTH = 54;
const BODY_GAP = 9;
const AXIS_HEIGHT = 80;
const CORNER_RADIUS = 4;

/** Returns the heights of a body's borders. The ratios are clamped, so that a misplaced point cannot break the figure. */
function measureBody({shapeRatio, taperRatio}) {
  if (shapeRatio === null) {
    return {posteriorHeight: AXIS_HEIGHT, anteriorHeight: AXIS_HEIGHT};
  }
  const taper = clampNumber(taperRatio ?? 1, 0.5, 1.3);
  const posteriorHeight = (2 * BODY_WIDTH * clampNumber(shapeRatio, 0.5, 1.5)) / (1 + taper);
  return {posteriorHeight, anteriorHeight: posteriorHeight * taper};
}

/** Draws one vertebra, facing right, with the lower posterior corner of its body at `origin`. */
function buildVertebra(vertebra, origin, palette) {
  const formatOffset = (x, height) => formatPoint({x: origin.x + x, y: origin.y - height});
  const {posteriorHeight: back, anteriorHeight: front} = measureBody(vertebra);
  const [width, radius] = [BODY_WIDTH, CORNER_RADIUS];
  // A quadratic curve rises half as far as its control point.
  const controlHeight = (2 * width * clampNumber(vertebra.concavity, 0, 25)) / 100;
  const lowerBorder = `M${formatOffset(0, 0)}Q${formatOffset(width / 2, controlHeight)} ${formatOffset(width, 0)}`;
  const bodyWalls = `Q${formatOffset(width - 4, front / 2)} ${formatOffset(width - 1, front - radius)}Q${formatOffset(width, front)} ${formatOffset(width - radius - 1, front)}L${formatOffset(radius, back)}Q${formatOffset(0, back)} ${formatOffset(0.5, back - radius)}Q${formatOffset(3, back / 2)} ${formatOffset(0, 0)}Z`;
  const axisWalls = `C${formatOffset(width - 3, 18)} ${formatOffset(width - 12, 30)} ${formatOffset(width - 13, 46)}C${formatOffset(width - 10, 66)} ${formatOffset(width - 16, back)} ${formatOffset(width - 26, back)}C${formatOffset(16, back)} ${formatOffset(12, 66)} ${formatOffset(13, 50)}C${formatOffset(10, 36)} ${formatOffset(1, 30)} ${formatOffset(0, 0)}Z`;
  const outlineStyle = {strokeLinejoin: 'round', strokeLinecap: 'round'};
  return [
    {
      type: 'path',
      d: lowerBorder + (vertebra.shapeRatio === null ? axisWalls : bodyWalls),
      fill: palette.primaryContainer,
      stroke: palette.textPrimary,
      strokeWidth: 1.3,
      ...outlineStyle,
    },
    {
      type: 'path',
      d: `M${formatOffset(0, 0)}L${formatOffset(width, 0)}`,
      stroke: palette.textSecondary,
      strokeDasharray: '2 3',
    },
    {type: 'path', d: lowerBorder, stroke: palette.primary, strokeWidth: vertebra.isConcave ? 3 : 1.3, ...outlineStyle},
  ];
}

function buildVertebraLabel({id, shape, isConcave, concavityText}, {x, y}, {palette, t}) {
  const name = t(`figures.maturation.shapes.${shape ?? 'axis'}`, {id});
  const border = t(`figures.maturation.borders.${isConcave ? 'concave' : 'flat'}`, {depth: concavityText});
  return [
    createText(name, {x, y: y - 9}, {fontSize: 13, fontWeight: 600, fill: palette.textPrimary}),
    createText(border, {x, y: y + 9}, {fill: isConcave ? palette.primary : palette.textSecondary}),
  ];
}

function buildStageBar(stageNumbers, {left, top, width, palette}) {
  const pitch = (width + STAGE_GAP) / STAGE_NUMBERS.length;
  return STAGE_NUMBERS.flatMap((stageNumber, index) => {
    const isCurrent = stageNumbers.includes(stageNumber);
    const cell = {x: left + index * pitch, y: top, width: pitch - STAGE_GAP, height: STAGE_BAR_HEIGHT};
    const center = {x: cell.x + cell.width / 2, y: top + STAGE_BAR_HEIGHT / 2};
    const fill = isCurrent ? palette.onPrimary : palette.textSecondary;
    return [
      {type: 'rect', ...cell, rx: 8, fill: isCurrent ? palette.primary : palette.surfaceVariant},
      createText(`CS${stageNumber}`, center, {fontWeight: isCurrent ? 700 : 500, textAnchor: 'middle', fill}),
    ];
  });
}

/** Draws C2, C3 and C4 as a column with the measured proportions, above the scale of the six stages. */
function buildFigure({vertebrae, stageNumbers, stageText}, {width, palette, t}) {
  const figureWidth = Math.min(width, MAX_FIGURE_WIDTH);
  const left = (width - figureWidth) / 2;
  const bodyLeft = left + Math.max(4, (figureWidth - 250) / 2);
  const shapes = [];
  let bottom = 2 - BODY_GAP;
  for (const vertebra of vertebrae) {
    const {posteriorHeight, anteriorHeight} = measureBody(vertebra);
    const height = Math.max(posteriorHeight, anteriorHeight);
    bottom += BODY_GAP + height;
    const labelPoint = {x: bodyLeft + BODY_WIDTH + 22, y: bottom - Math.min(height / 2, 24)};
    shapes.push(
      ...buildVertebra(vertebra, {x: bodyLeft, y: bottom}, palette),
      ...buildVertebraLabel(vertebra, labelPoint, {palette, t}),
    );
  }
  const top = bottom + 18;
  const findings = vertebrae.map(({id, description}) => `${id}: ${description}.`);
  return {
    shapes: [...shapes, ...buildStageBar(stageNumbers, {left, top, width: figureWidth, palette})],
    height: top + STAGE_BAR_HEIGHT,
    description: [`${stageText}.`, ...findings].join(' '),
    caption: t('figures.maturation.caption'),
  };
}

export const maturation = {buildFigure};
