import {estimateTextWidth} from './estimateTextWidth';
import {buildMark, hasMark} from './marks';
import {buildPolylineData, createText, mergePaths} from './shapes';

const FONT_SIZE = 12;
const ROW_HEIGHT = 26;
const SECOND_LINE_HEIGHT = 16;
const MARK_SIZE = 9;
const GAP = 8;

/** Returns the value list item of a results row. */
export const toListItem = ({name, valueText, flag}) => ({label: name, text: valueText, flag});

/** Returns the text equivalent of the `items` of a value list. */
export function describeValueList(items) {
  return items.map(({label, text, flag}) => `${label}: ${text}${hasMark(flag) ? `, ${flag}` : ''}.`).join(' ');
}

/** Draws `items`, each `{label, text, flag?}`, as ruled rows. A text that does not fit beside its label goes under it. */
export function buildValueList(items, {left, top, width, palette}) {
  const textRight = left + width - (items.some(({flag}) => hasMark(flag)) ? MARK_SIZE + GAP : 0);
  const textStyle = {fontSize: FONT_SIZE, fontWeight: 600, textAnchor: 'end', fill: palette.textPrimary};
  const shapes = [];
  const ruleData = [];
  let bottom = top;
  for (const {label, text, flag} of items) {
    const isStacked = estimateTextWidth(label + text, FONT_SIZE) + GAP > textRight - left;
    const labelY = bottom + ROW_HEIGHT / 2;
    const y = labelY + (isStacked ? SECOND_LINE_HEIGHT : 0);
    const markCenter = {x: left + width - MARK_SIZE / 2, y};
    shapes.push(
      createText(label, {x: left, y: labelY}, {fontSize: FONT_SIZE, fill: palette.textSecondary}),
      createText(text, {x: textRight, y}, textStyle),
      ...(hasMark(flag) ? [buildMark(flag, {center: markCenter, size: MARK_SIZE, palette})] : []),
    );
    bottom = y + ROW_HEIGHT / 2;
    ruleData.push(
      buildPolylineData([
        {x: left, y: bottom},
        {x: left + width, y: bottom},
      ]),
    );
  }
  return {shapes: [...mergePaths(ruleData.slice(0, -1), {stroke: palette.divider}), ...shapes], height: bottom - top};
}
