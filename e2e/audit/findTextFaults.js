/** Runs in the page. Returns one message per visible text that is untranslated, clipped or broken inside a word. */
export function findTextFaults() {
  const UNRESOLVED_TEXT = /^[a-z]+(\.[a-z]\w+)+$|\{\{|\{\w+\}|\bundefined\b|\bNaN\b|\bnull\b|\[object/;
  const ORDINARY_WORD = /(?<!\S)[\p{L}\d]{2,16}(?![\p{L}\d])/gu;
  const TOLERANCE = 2;

  function createRange(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function isClipped(node, {overflow, start, end}) {
    const rectangle = createRange(node).getBoundingClientRect();
    for (let element = node.parentElement; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      const isTruncatedOnPurpose = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
      if (isTruncatedOnPurpose || ['auto', 'scroll'].includes(style[overflow])) {
        return false;
      }
      const bounds = element.getBoundingClientRect();
      const isOutside = rectangle[start] < bounds[start] - TOLERANCE || rectangle[end] > bounds[end] + TOLERANCE;
      if (isOutside && (style[overflow] !== 'visible' || element.matches('#root, [role="button"]'))) {
        return true;
      }
    }
    return false;
  }

  function hasBrokenWord(node) {
    const isBroken = (match) => {
      const rectangles = [...createRange(node, match.index, match.index + match[0].length).getClientRects()];
      return rectangles.some((rectangle) => rectangle.top > rectangles[0].bottom - rectangle.height / 2);
    };
    return [...node.data.matchAll(ORDINARY_WORD)].some(isBroken);
  }

  function describeFault(node) {
    if (UNRESOLVED_TEXT.test(node.data)) {
      return 'Unresolved text';
    }
    if (node.parentElement.closest('svg')) {
      return null;
    }
    if (
      isClipped(node, {overflow: 'overflowX', start: 'left', end: 'right'}) ||
      isClipped(node, {overflow: 'overflowY', start: 'top', end: 'bottom'})
    ) {
      return 'Overflowing text';
    }
    return hasBrokenWord(node) ? 'Word broken across lines' : null;
  }

  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    const isVisible = element.checkVisibility({opacityProperty: true}) && !element.closest('[aria-hidden="true"]');
    const fault = isVisible && node.data.trim() !== '' && describeFault(node);
    if (fault) {
      faults.push(`${fault}: "${node.data.slice(0, 60)}"`);
    }
  }
  return faults;
}
