import {clampNumber} from '../geometry/scalars';
import {buildScaleLabels, createDeviationScale, SCALE_LIMIT} from './deviationScale';
import {buildMark} from './marks';

export const GAUGE_HEIGHT = 16;

const BAND_HEIGHT = 8;
const MARKER_SIZE = 12;
const MARKER_LIMIT = 2.8;
const CENTER_Y = GAUGE_HEIGHT / 2;

// The scale is inset, so that a marker at MARKER_LIMIT stays inside the gauge.
const SCALE_INSET = 4;

const createGaugeScale = (width) => createDeviationScale({left: SCALE_INSET, width: width - 2 * SCALE_INSET});

/** Returns the shapes of a gauge, `width` by GAUGE_HEIGHT, for a `row` whose gaugePosition is not null. */
export function buildGauge({gaugePosition, flag}, {width, palette}) {
  const toX = createGaugeScale(width);
  const buildBand = (limit, height, rx, fill) => {
    return {type: 'rect', x: toX(-limit), y: CENTER_Y - height / 2, width: toX(limit) - toX(-limit), height, rx, fill};
  };
  const center = {x: toX(clampNumber(gaugePosition, -MARKER_LIMIT, MARKER_LIMIT)), y: CENTER_Y};
  const marker = buildMark(flag, {center, size: MARKER_SIZE, palette});
  return [
    buildBand(SCALE_LIMIT, 2, 1, palette.divider),
    buildBand(2, BAND_HEIGHT, BAND_HEIGHT / 2, palette.outerBand),
    buildBand(1, BAND_HEIGHT, 0, palette.innerBand),
    {type: 'line', x1: toX(0), x2: toX(0), y1: 2, y2: GAUGE_HEIGHT - 2, stroke: palette.primary, strokeOpacity: 0.6},
    {...marker, stroke: palette.surface, strokeWidth: 3, strokeLinejoin: 'round'},
    marker,
  ];
}

/** Returns the heading of a column of gauges that are `width` wide: the labels −2 to +2. */
export function buildGaugeAxis({width, palette}) {
  return buildScaleLabels(createGaugeScale(width), {y: CENTER_Y, fontSize: 10, palette});
}
