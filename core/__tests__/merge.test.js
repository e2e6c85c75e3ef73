import assert from 'node:assert/strict';
import { test } from 'node:test';

import { compareTexts, mergeTexts, splitsPair, textEdits } from '../index.js';
import { forAll, textFrom } from './support.js';

const text = textFrom(['one', 'two', ' ', ' ', '\n', '\n', '\r\n', '😀', '😁', '🨀', '東'], 16);
const numbered = (count, word) => Array.from({ length: count }, (_, n) => `${word} ${n}\n`).join('');
const edited = (source, edits) =>
  edits.reduceRight((now, { from, to, insert }) => now.slice(0, from) + insert + now.slice(to), source);

test('edits of different lines, or different words of one line, merge', () => {
  assert.deepEqual(mergeTexts('a\r\nb\r\n', 'A\r\nb\r\n', 'a\r\nB\r\n'), { text: 'A\r\nB\r\n', clean: true });
  assert.deepEqual(mergeTexts('sow the peas', 'pick the peas', 'sow the beans'), {
    text: 'pick the beans',
    clean: true,
  });
});

test('edits of the same words keep both versions', () => {
  assert.deepEqual(mergeTexts('top\n\nat 9', 'top\n\nat 10', 'Top\n\nat 11'), {
    text: 'Top\n\n<<<<<<< mine\nat 10\n=======\nat 11\n>>>>>>> theirs\n',
    clean: false,
  });
});

test('a line that one side deletes and the other adds to is not merged silently', () => {
  assert.equal(mergeTexts('a\nbuy milk\nc\n', 'a\nc\n', 'a\nbuy oat milk\nc\n').clean, false);
});

test('edits at both ends of a huge note merge, and a rewrite of all of it loses nothing', () => {
  const base = numbered(100_000, 'line');
  assert.deepEqual(mergeTexts(base, `top\n${base}`, `${base}end\n`), { text: `top\n${base}end\n`, clean: true });
  const [mine, theirs] = [numbered(100_000, 'mine'), numbered(100_000, 'theirs')];
  const merged = mergeTexts(base, mine, theirs);
  assert.ok(!merged.clean && merged.text.includes(mine) && merged.text.includes(theirs));
  assert.equal(edited(base, textEdits(base, mine)), mine);
});

test('a comparison gives hunks with three lines of context', () => {
  const old = numbered(20, 'line');
  const hunks = compareTexts(old, old.replace('line 1\n', '').replace('line 15', 'changed'));
  assert.deepEqual(
    hunks.map(({ oldStart, newStart, lines }) => [oldStart, newStart, lines.map(({ kind }) => kind[0]).join('')]),
    [
      [1, 1, 'srsss'],
      [13, 12, 'sssrasss'],
    ],
  );
  assert.deepEqual(compareTexts(old, old), []);
});

test('a side that did not change, or made the same change, gives way', () =>
  forAll(text, text, (base, changed) => {
    for (const sides of [
      [base, changed],
      [changed, base],
      [changed, changed],
    ])
      assert.deepEqual(mergeTexts(base, ...sides), { text: changed, clean: true });
  }));

test('what either side typed survives any merge', () =>
  forAll(text, text, text, text, (a, b, c, d) => {
    const merged = mergeTexts(a + b + c, `${a}MINE${d}${c}`, `${d}${b}THEIRS${c}`).text;
    return merged.includes('MINE') && merged.includes('THEIRS');
  }));

test('edits turn one text into the other, in order, and split no character', () =>
  forAll(text, text, (a, b) => {
    const edits = textEdits(a, b);
    assert.equal(edited(a, edits), b);
    return edits.every(
      ({ from, to, insert }, index) =>
        from >= (edits[index - 1]?.to ?? 0) && !splitsPair(a, from) && !splitsPair(a, to) && insert.isWellFormed(),
    );
  }));
