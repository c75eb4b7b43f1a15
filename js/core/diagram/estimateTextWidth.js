// Advance widths of Inter SemiBold as fractions of the font size, rounded up. The first matching class applies.
const CHARACTER_CLASSES = [
  {pattern: /[ijlI.,:;'’·\s]/, width: 0.29},
  {pattern: /[frt/()-]/, width: 0.4},
  {pattern: /[1°–]/, width: 0.49},
  {pattern: /[mwMW%]/, width: 0.95},
  {pattern: /[A-Z]/, width: 0.71},
  {pattern: /[a-z]/, width: 0.6},
];
const DEFAULT_WIDTH = 0.66;
const ELLIPSIS = '…';

const getCharacterWidth = (character) =>
  CHARACTER_CLASSES.find(({pattern}) => pattern.test(character))?.width ?? DEFAULT_WIDTH;

/** Returns about how wide `text` is in the app's font. SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text, fontSize) {
  return [...text].reduce((width, character) => width + getCharacterWidth(character), 0) * fontSize;
}

/** Returns `text`, cut short with an ellipsis if it is wider than `maxWidth`. */
export function truncateText(text, fontSize, maxWidth) {
  if (estimateTextWidth(text, fontSize) <= maxWidth) {
    return text;
  }
  let keptText = text;
  while (keptText.length > 1 && estimateTextWidth(keptText + ELLIPSIS, fontSize) > maxWidth) {
    keptText = keptText.slice(0, -1).trimEnd();
  }
  return keptText + ELLIPSIS;
}
