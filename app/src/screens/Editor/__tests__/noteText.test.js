import { ChangeSet } from '@codemirror/state';
import fc from 'fast-check';

import { createNoteText } from '../modules/noteText';

const type = (text, from, insert, to = from) =>
  text.applyShown(ChangeSet.of({ from, insert, to }, text.shown().length, '\n'));

const applyEdits = (body, edits) =>
  edits.reduceRight((text, { from, insert, to }) => text.slice(0, from) + insert + text.slice(to), body);

const editsFor = (length, picks) => {
  const cuts = picks.flatMap(([a, b]) => [a % (length + 1), b % (length + 1)]).sort((a, b) => a - b);
  return picks.map(([, , insert], index) => ({ from: cuts[2 * index], insert, to: cuts[2 * index + 1] }));
};

const textOf = (...units) => fc.array(fc.constantFrom(...units), { maxLength: 8 }).map((parts) => parts.join(''));
const picksOf = (text) => fc.array(fc.tuple(fc.nat(), fc.nat(), text), { maxLength: 3, minLength: 1 });

describe('a note as stored and as shown', () => {
  it('hides the byte-order mark and carriage returns, and gives them back', () => {
    const text = createNoteText('\uFEFFone\r\ntwo\r\n');

    expect(text.shown().toString()).toBe('one\ntwo\n');
    expect(text.stored()).toBe('\uFEFFone\r\ntwo\r\n');
  });

  it('puts typing where it was typed, and ends new lines as the note does', () => {
    const text = createNoteText('\uFEFFone\r\ntwo');
    type(text, 0, '# ');
    type(text, 5, '!\nnew');

    expect(text.stored()).toBe('\uFEFF# one!\r\nnew\r\ntwo');
  });

  it('leaves the other lines of a note with mixed line ends as they were', () => {
    const text = createNoteText('a\nb\r\nc\n');
    type(text, 3, '!');
    type(text, 1, '', 2);

    expect(text.stored()).toBe('ab!\r\nc\n');
  });

  it('keeps both forms in step under any edits from either side', () => {
    const raw = textOf('a', 'b', '\n', '\r\n', '\r', '\uFEFF');
    const step = fc.oneof(fc.record({ stored: picksOf(raw) }), fc.record({ shown: picksOf(textOf('x', '\n')) }));
    const plain = (text) => text.replace(/[\r\uFEFF]/g, '');

    fc.assert(
      fc.property(raw, fc.array(step, { maxLength: 8 }), (first, steps) => {
        const text = createNoteText(first);
        let body = first;
        let editor = text.shown();

        for (const { shown, stored } of steps) {
          const edits = editsFor((stored ? body : editor).length, stored ?? shown);
          const changes = stored ? text.applyStored(edits) : ChangeSet.of(edits, editor.length, '\n');
          body = applyEdits(body, stored ? edits : text.applyShown(changes));
          editor = changes.apply(editor);

          expect(text.stored()).toBe(body);
          expect(text.shown().eq(editor)).toBe(true);
          expect(plain(editor.toString())).toBe(plain(body));
        }
      }),
      { numRuns: 3000, seed: 1 },
    );
  });
});
