import {formatNumber} from '../format/formatNumber';
import {createText} from './shapes';

/** Gauges and charts span this many standard deviations on each side of the mean. */
export const SCALE_LIMIT = 3;

const TICK_POSITIONS = [-2, -1, 0, 1, 2];

/** Returns the function from a row's gaugePosition to x, on a scale that starts at `left` and is `width` wide. */
export function createDeviationScale({left = 0, width}) {
  return (position) => left + ((position + SCALE_LIMIT) / (2 * SCALE_LIMIT)) * width;
}

/** Returns the labels −2 to +2 of the scale `toX`, centred on `y`. */
export function buildScaleLabels(toX, {y, fontSize, palette}) {
  const attributes = {fontSize, textAnchor: 'middle', fill: palette.textSecondary};
  return TICK_POSITIONS.map((position) =>
    createText(formatNumber(position, {fractionDigits: 0, hasPlusSign: true}), {x: toX(position), y}, attributes),
  );
}
