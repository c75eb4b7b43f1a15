import {estimateTextWidth} from '../estimateTextWidth';
import {buildMark, hasMark} from '../marks';
import {createText} from '../shapes';
import {buildLines} from './figureParts';

const FONT_SIZE = 12;
const ROW_HEIGHT = 26;
const SECOND_LINE_HEIGHT = 16;
const MARK_SIZE = 9;
const GAP = 8;

/** Returns the value list items of the results `rows` that have a value, each labelled with its `nameKey` field. */
export function toListItems(rows, nameKey) {
  return rows
    .filter((row) => row.value !== null)
    .map((row) => ({label: row[nameKey], text: row.valueText, flag: row.flag}));
}

/** Draws `items`, each `{label, text, flag?}`, as ruled rows. A text that does not fit beside its label goes under it. */
export function buildValueList(items, {left, top, width, palette}) {
  const textRight = left + width - (items.some(({flag}) => hasMark(flag)) ? MARK_SIZE + GAP : 0);
  const textStyle = {fontSize: FONT_SIZE, fontWeight: 600, textAnchor: 'end', fill: palette.textPrimary};
  const shapes = [];
  const rules = [];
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
    rules.push([
      {x: left, y: bottom},
      {x: left + width, y: bottom},
    ]);
  }
  return {shapes: [...buildLines(rules.slice(0, -1), palette.divider, 1), ...shapes], height: bottom - top};
}
