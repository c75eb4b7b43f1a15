import {paginateBlocks} from '../../../core/report/paginateBlocks';

const PAGE_HEIGHT = 100;
const listPageContents = (blocks) =>
  paginateBlocks(blocks, PAGE_HEIGHT).map((page) => page.map((block) => block.content).join(''));

it('moves a block that does not fit to the next page', () => {
  expect(
    listPageContents([
      {content: 'a', height: 60},
      {content: 'b', height: 41},
    ]),
  ).toEqual(['a', 'b']);
});

it('adds no page after one that is exactly full', () => {
  expect(
    listPageContents([
      {content: 'a', height: 60},
      {content: 'b', height: 40},
    ]),
  ).toEqual(['ab']);
});

it('keeps a heading with the block after it', () => {
  const blocks = [
    {content: 'a', height: 60},
    {content: 'H', height: 20, keepsWithNext: true},
    {content: 'b', height: 30},
  ];
  expect(listPageContents(blocks)).toEqual(['a', 'Hb']);
});

it('repeats the header of a table that continues', () => {
  const repeatedHeader = {content: 'H', height: 20};
  expect(
    listPageContents([
      {content: 'a', height: 90},
      {content: 'b', height: 20, repeatedHeader},
    ]),
  ).toEqual(['a', 'Hb']);
});
