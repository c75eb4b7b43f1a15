import {countWrappedLines, estimateTextHeight, markup, renderMarkedText} from './markup';
import {estimateTextWidth} from '../diagram/estimateTextWidth';
import {BLOCK_GAP, BODY_TEXT, COLUMN_GAP, HEADING_GAP, NOTE_TEXT, PANEL_INSET, ROW_INSET} from './reportStyles';

const HEADING_HEIGHT = 24 + HEADING_GAP;
const CELL_PADDING = 8;
const PANEL_PART_GAP = 6;
const MARK_WIDTH = 13;

// A part is `{content, height}`. A block is a part that includes the gap below it.
export const SPACER_BLOCK = {
  content: markup`<div style="height:${BLOCK_GAP}px"></div>`,
  height: BLOCK_GAP,
  keepsWithNext: true,
};

export function createBlock({content, height}) {
  return {content: markup`<div class="block">${content}</div>`, height: height + BLOCK_GAP};
}

export function createHeadingBlock(title) {
  return {...createBlock({content: markup`<h2>${title}</h2>`, height: HEADING_HEIGHT}), keepsWithNext: true};
}

/** Returns a paragraph that wraps at `width`, or null for an empty `text`. `className` must match `textStyle`. */
export function createTextPart(text, width, textStyle = BODY_TEXT, className = '') {
  return text
    ? {content: markup`<p class="${className}">${text}</p>`, height: estimateTextHeight(text, width, textStyle)}
    : null;
}

export const createNotePart = (text, width) => createTextPart(text, width, NOTE_TEXT, 'note');

/** Returns `entries`, each `{kind, text}`, as marked texts that wrap at `width`, or null when there are none. */
export function createMarkedPart(entries, width, palette) {
  if (entries.length === 0) {
    return null;
  }
  const itemWidths = entries.map(({text}) => MARK_WIDTH + estimateTextWidth(text, BODY_TEXT.fontSize));
  const items = entries.map(({kind, text}) => renderMarkedText(kind, text, palette));
  const height = BODY_TEXT.lineHeight * countWrappedLines(itemWidths, width, COLUMN_GAP);
  return {content: markup`<div class="wrap">${items}</div>`, height};
}

/** Returns `columns`, each a part with a `width`, side by side. */
export function joinColumns(columns) {
  const cells = columns.map(({content, width}) => markup`<div style="width:${width}px">${content}</div>`);
  return {content: markup`<div class="columns">${cells}</div>`, height: Math.max(...columns.map(({height}) => height))};
}

/** Returns `parts` one below the other, `gap` apart. Null parts are left out. */
export function stackParts(parts, gap = 4) {
  const shownParts = parts.filter(Boolean);
  return {
    content: shownParts.map(
      ({content}, index) => markup`<div style="margin-top:${index > 0 ? gap : 0}px">${content}</div>`,
    ),
    height: shownParts.reduce((total, part) => total + part.height + gap, -gap),
  };
}

/** Returns an outlined block around the parts that `buildParts(innerWidth)` returns. */
export function createPanelBlock(paper, className, buildParts) {
  const {content, height} = stackParts(buildParts(paper.contentWidth - 2 * PANEL_INSET), PANEL_PART_GAP);
  return createBlock({
    content: markup`<div class="panel ${className}">${content}</div>`,
    height: height + 2 * PANEL_INSET,
  });
}

export function createNoticeBlock(texts, paper) {
  return createPanelBlock(paper, 'notice', (width) => texts.map((text) => createTextPart(text, width)));
}

/** Returns a table row of `cells`, each `{width, text?, content?, className?}`. A cell's `text` sets its height. */
function createRowBlock(cells, className = '') {
  const measureCell = ({text, width}) => estimateTextHeight(text ?? '', width - 2 * CELL_PADDING, BODY_TEXT);
  const renderCell = (cell) =>
    markup`<div class="cell ${cell.className}" style="width:${cell.width}px">${cell.content ?? cell.text}</div>`;
  const height = Math.max(BODY_TEXT.lineHeight, ...cells.map(measureCell)) + 2 * ROW_INSET;
  return {content: markup`<div class="row ${className}">${cells.map(renderCell)}</div>`, height};
}

/** Returns the blocks of a table whose heading is repeated on each page. Directly below another table, the heading shows only its first cell. */
export function createTableBlocks(headingCells, rows) {
  const heading = createRowBlock(headingCells, 'heading overline');
  return [
    {...heading, keepsWithNext: true},
    ...rows.map((cells) => ({...createRowBlock(cells), repeatedHeader: heading})),
  ];
}
