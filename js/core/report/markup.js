import {estimateTextWidth} from '../diagram/estimateTextWidth';
import {buildMark, getMarkColorRole, hasMark} from '../diagram/marks';
import {escapeMarkup} from '../shapes/escapeMarkup';
import {serializeShapes} from '../shapes/serializeShapes';

const MARK_SIZE = 9;

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function toSource(value) {
  if (Array.isArray(value)) {
    return value.map(toSource).join('');
  }
  if (value instanceof Markup) {
    return value.source;
  }
  return value === null || value === undefined || value === false ? '' : escapeMarkup(value);
}

/** A template tag that escapes every value but other Markup. Arrays are joined; null and false give nothing. */
export function markup(literals, ...values) {
  return new Markup(literals.reduce((source, literal, index) => source + toSource(values[index - 1]) + literal));
}

export function renderSvg(shapes, {width, height, viewBox = `0 0 ${width} ${height}`}) {
  return markup`<svg width="${width}" height="${height}" viewBox="${viewBox}">${new Markup(serializeShapes(shapes))}</svg>`;
}

/** Returns `text` after the mark of the flag or vote `kind`, which keeps its meaning in greyscale. */
export function renderMarkedText(kind, text, palette) {
  const center = {x: MARK_SIZE / 2, y: MARK_SIZE / 2};
  const mark =
    hasMark(kind) &&
    renderSvg([buildMark(kind, {center, size: MARK_SIZE, palette})], {width: MARK_SIZE, height: MARK_SIZE});
  return markup`<span class="marked" style="color:${palette[getMarkColorRole(kind)]}">${mark}${text}</span>`;
}

/** Returns how many lines of `width` the unbreakable `itemWidths` fill when they are `gap` apart. */
export function countWrappedLines(itemWidths, width, gap) {
  let lineCount = 0;
  let remainingWidth = 0;
  for (const itemWidth of itemWidths) {
    if (itemWidth > remainingWidth) {
      const addedLineCount = Math.ceil(itemWidth / width);
      lineCount += addedLineCount;
      remainingWidth = addedLineCount * width;
    }
    remainingWidth -= itemWidth + gap;
  }
  return lineCount;
}

/** Returns an upper estimate of the height of `text` in `textStyle`: the app's font is wider than the printed ones. */
export function estimateTextHeight(text, width, {fontSize, lineHeight}) {
  const wordWidths = text.split(' ').map((word) => estimateTextWidth(word, fontSize));
  return lineHeight * countWrappedLines(wordWidths, width, estimateTextWidth(' ', fontSize));
}
