/** Returns the height of the block at `index` and of the blocks that must share its page. */
function measureKeptHeight(blocks, index) {
  const {height, keepsWithNext} = blocks[index];
  return height + (keepsWithNext && blocks[index + 1] ? measureKeptHeight(blocks, index + 1) : 0);
}

/**
 * Distributes `blocks`, each `{content, height, keepsWithNext?, repeatedHeader?}`, over pages of `pageHeight`. No block
 * is split and no page is empty. A block that starts a page is preceded by its `repeatedHeader` block.
 */
export function paginateBlocks(blocks, pageHeight) {
  const pages = [[]];
  let usedHeight = 0;
  blocks.forEach((block, index) => {
    if (
      usedHeight > 0 &&
      !blocks[index - 1].keepsWithNext &&
      usedHeight + measureKeptHeight(blocks, index) > pageHeight
    ) {
      pages.push(block.repeatedHeader ? [block.repeatedHeader] : []);
      usedHeight = block.repeatedHeader?.height ?? 0;
    }
    pages.at(-1).push(block);
    usedHeight += block.height;
  });
  return pages;
}
