import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { chunkNote, proseOf } from '../chunks.js';

const paragraph = (n) => `Paragraph ${n} says something. `.repeat(20).trim();
const paragraphs = (count) => Array.from({ length: count }, (_, n) => paragraph(n)).join('\n\n');
const windowsOf = (body) =>
  chunkNote(body).flatMap(({ text, windows }) =>
    windows.map(({ start, end, headings }) => ({ text: text.slice(start, end), headings })),
  );
const squeezed = (text) => text.replace(/\s/g, '');

test('windows hold all of any text in order, stay short and split no character', () => {
  const part = fc.constantFrom(
    'word ',
    'x',
    '. ',
    '\n',
    '\r\n\r\n',
    '\n# Head\n',
    '\n```\n',
    '字',
    '。',
    '😀',
    '\uFEFF',
  );
  const run = fc.tuple(part, fc.oneof(fc.nat(3), fc.nat(1500))).map(([text, times]) => text.repeat(times));
  fc.assert(
    fc.property(fc.array(run, { maxLength: 12 }), (runs) => {
      const body = runs.join('');
      for (const { start, text } of chunkNote(body)) assert.ok(body.startsWith(text, start) && text.length <= 4000);
      const texts = windowsOf(body).map(({ text }) => text);
      assert.equal(squeezed(texts.join('')), squeezed(body));
      for (const text of texts) assert.ok(text.length > 0 && text.length <= 1200 && text.isWellFormed());
    }),
    { seed: 8, numRuns: 200 },
  );
});

test('chunks are about 800 tokens and end with a paragraph', () => {
  const chunks = chunkNote(paragraphs(30));
  assert.equal(chunks.length, 6);
  for (const { text } of chunks) assert.ok(text.length > 2400 && text.length <= 3200 && text.endsWith('something.'));
});

test('a heading starts a chunk, and a bare one stays with the text under it', () => {
  const chunks = chunkNote(`# One\n\n${paragraphs(2)}\n\n# Two\n\n## Inner\n\n${paragraphs(2)}`);
  assert.deepEqual(
    chunks.map(({ text }) => text.slice(0, 5)),
    ['# One', '# Two'],
  );
});

test('a window knows the headings above it, and a comment in code is not one', () => {
  const body = `# Garden\n\n## Beds\n\n${paragraph(0)}\n\n\`\`\`sh\n# water\n\`\`\`\n\n${paragraph(1)}\n\n## Pests\n\n${paragraph(2)}`;
  const above = (n) => windowsOf(body).find(({ text }) => text.includes(`Paragraph ${n}`)).headings;
  assert.deepEqual(
    [above(1), above(2)],
    [
      ['Garden', 'Beds'],
      ['Garden', 'Pests'],
    ],
  );
});

test('Windows line ends and a byte-order mark give the same windows', () => {
  const body = `# Garden\n\n${paragraphs(3)}\n\n## Pests\n\n${paragraphs(8)}\n`;
  const read = (text) => windowsOf(text).map((window) => [window.headings, proseOf(window.text)]);
  assert.deepEqual(read(`\uFEFF${body.replaceAll('\n', '\r\n')}`), read(body));
});

test('a note of only white space has no chunks', () => {
  assert.deepEqual(['', ' \n\n\t'].map(chunkNote), [[], []]);
});

test('prose keeps the words and drops the markup', () => {
  const markdown =
    '## Soil\n\n> **Lime** in [autumn](https://example.com/a "b"), see [[Beds]]<br>\n\n| a |\n|---|\n| pH\\_1 |';
  assert.equal(proseOf(markdown), 'Soil Lime in autumn, see Beds a pH_1');
  assert.equal(proseOf('Keep it > 5 and < 7, so 2 * 3 is items[0].'), 'Keep it > 5 and < 7, so 2 * 3 is items[0].');
});
