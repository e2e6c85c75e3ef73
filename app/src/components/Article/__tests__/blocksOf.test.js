import { renderNote } from 'markdown-vault/core';

import { blocksOf } from '../blocksOf';

const SERVER = 'https://notes.example.com/vault';

const textOf = ({ spans }) =>
  spans
    .map(({ text }) => text)
    .join('')
    .trimEnd();
const blocksOfNote = (body) => blocksOf(renderNote(body), SERVER);

test('lists keep their numbers, depths and ticks', () => {
  const blocks = blocksOfNote('3. dig\n   - [x] lime\n   - [ ] sand\n4. sow\n\n   in rows\n\nDone.');

  expect(blocks.map((block) => [block.depth, block.task?.done ?? block.marker, textOf(block)])).toEqual([
    [1, '3.', 'dig'],
    [2, true, 'lime'],
    [2, false, 'sand'],
    [1, '4.', 'sow'],
    [1, undefined, 'in rows'],
    [0, undefined, 'Done.'],
  ]);
});

test('text keeps its line breaks, its marks and the spacing of code', () => {
  const [prose, code] = blocksOfNote('a < b & **c *d***\n[e](https://example.com/?f&g)\n\n```\n  x\n\n  <y>\n```');

  expect(textOf(prose)).toBe('a < b & c d\ne');
  expect(prose.spans.find(({ text }) => text === 'd').marks).toEqual({ em: true, strong: true });
  expect(prose.spans.at(-1).href).toBe('https://example.com/?f&g');
  expect([code.code, textOf(code)]).toEqual([true, '  x\n\n  <y>']);
});

test('a table keeps its empty cells', () => {
  const [table, after] = blocksOfNote('| a | b |\n|---|--:|\n|   | `2` |\n\nAfter.');

  expect(table.rows.map((cells) => cells.map(textOf))).toEqual([
    ['a', 'b'],
    ['', '2'],
  ]);
  expect(textOf(after)).toBe('After.');
});

test('an image is asked only of the server that the page came from', () => {
  const sources = ['https://other.example/@fern/1/images/2', 'https://other.example/pixel.png', 'file:///notes/a.png'];
  const blocks = blocksOf(sources.map((src) => `<p><img src="${src}" alt="label"></p>`).join(''), SERVER);

  expect(blocks.map((block) => block.uri ?? textOf(block))).toEqual([`${SERVER}/@fern/1/images/2`, 'label', 'label']);
});

test('markup that our server never writes gives at most its text', () => {
  const html = `<script>run()</script><iframe src="page"></iframe><td onclick="run()">cell${'<blockquote>'.repeat(5000)}deep`;

  expect(blocksOf(html, SERVER).map(textOf)).toEqual(['run()', 'cell', 'deep']);
});
