import {formatNumber} from '../../format/formatNumber';
import {clampNumber} from '../../geometry/scalars';
import {buildPolygonData, buildPolylineData, createText, mergePaths} from '../shapes';

const LABEL_WIDTH = 82;
const SCORE_WIDTH = 40;
const HEADER_HEIGHT = 24;
const ROW_HEIGHT = 23;
const BAR_HEIGHT = 9;
const VERT_ROW_HEIGHT = 30;
const AXIS_HEIGHT = 18;
const CAPTION_HEIGHT = 24;
const MAX_SCORE = 3;
const MESOFACIAL_LIMIT = 0.5;
const AXIS_TICKS = [-2, -1, 0, 1, 2];
const MARKER_RADIUS = 7;

/** Draws the five scores of VERT as bars and their mean as a diamond, with dolichofacial to the left. */
export function buildVertChart({angles, vert, vertText, facialType}, {left, top, width, palette, decimalSeparator, t}) {
  const plot = {left: left + LABEL_WIDTH, top: top + HEADER_HEIGHT, width: width - LABEL_WIDTH - SCORE_WIDTH};
  const toX = (score) =>
    plot.left + (plot.width * (clampNumber(score, -MAX_SCORE, MAX_SCORE) + MAX_SCORE)) / (2 * MAX_SCORE);
  const vertY = plot.top + angles.length * ROW_HEIGHT + VERT_ROW_HEIGHT / 2;
  const bottom = vertY + VERT_ROW_HEIGHT / 2;
  const axisStyle = {fontSize: 11, fill: palette.textSecondary};
  const formatScore = (score, fractionDigits) =>
    formatNumber(score, {fractionDigits, hasPlusSign: true, decimalSeparator});
  const buildRowTexts = (label, scoreText, y, fontWeight) => [
    createText(label, {x: left, y}, {fontWeight, fill: palette.textPrimary}),
    createText(scoreText, {x: left + width, y}, {fontWeight, textAnchor: 'end', fill: palette.textPrimary}),
  ];
  const buildAngleRow = ({row, score}, index) => {
    const y = plot.top + (index + 0.5) * ROW_HEIGHT;
    const bar = {x: Math.min(toX(0), toX(score)), y: y - BAR_HEIGHT / 2, width: Math.abs(toX(score) - toX(0))};
    return [
      {type: 'rect', ...bar, height: BAR_HEIGHT, rx: 2, fill: palette.primary},
      ...buildRowTexts(row.shortName, formatScore(score, 1), y, 400),
    ];
  };
  const buildBand = (limit, fill) => {
    return {
      type: 'rect',
      x: toX(-limit),
      y: plot.top,
      width: toX(limit) - toX(-limit),
      height: bottom - plot.top,
      fill,
    };
  };
  const gridData = AXIS_TICKS.map((tick) =>
    buildPolylineData([
      {x: toX(tick), y: plot.top},
      {x: toX(tick), y: bottom},
    ]),
  );
  const diamond = [
    [0, -1],
    [1, 0],
    [0, 1],
    [-1, 0],
  ].map(([x, y]) => ({x: toX(vert) + x * MARKER_RADIUS, y: vertY + y * MARKER_RADIUS}));
  const headerY = top + HEADER_HEIGHT / 2;
  const shapes = [
    buildBand(MAX_SCORE, palette.surfaceVariant),
    buildBand(MESOFACIAL_LIMIT, palette.outerBand),
    ...mergePaths(gridData, {stroke: palette.textSecondary, strokeOpacity: 0.22}),
    createText(t('figures.rickettsAxes.dolichofacial'), {x: plot.left, y: headerY}, axisStyle),
    createText(t('figures.rickettsAxes.mesofacial'), {x: toX(0), y: headerY}, {...axisStyle, textAnchor: 'middle'}),
    createText(
      t('figures.rickettsAxes.brachyfacial'),
      {x: plot.left + plot.width, y: headerY},
      {...axisStyle, textAnchor: 'end'},
    ),
    ...angles.flatMap(buildAngleRow),
    {type: 'path', d: buildPolygonData(diamond), fill: palette.textPrimary, stroke: palette.background},
    ...buildRowTexts('VERT', vertText, vertY, 700),
    ...AXIS_TICKS.map((tick) =>
      createText(
        formatScore(tick, 0),
        {x: toX(tick), y: bottom + AXIS_HEIGHT / 2},
        {...axisStyle, textAnchor: 'middle'},
      ),
    ),
    createText(
      facialType,
      {x: toX(0), y: bottom + AXIS_HEIGHT + CAPTION_HEIGHT / 2},
      {fontSize: 14, fontWeight: 600, textAnchor: 'middle', fill: palette.primary},
    ),
  ];
  return {shapes, height: bottom + AXIS_HEIGHT + CAPTION_HEIGHT - top};
}
