import { ChangeSet, Text } from '@codemirror/state';

const BOM = '\uFEFF';
const CRLF = '\r\n';

const linesOf = (text) => Text.of(text.split('\n'));
const withoutReturns = (text) => text.replaceAll(CRLF, '\n');
const charAt = (text, offset) => (offset < 0 ? '' : text.sliceString(offset, offset + 1));
const changeSetOf = (edits, text) => ChangeSet.of(edits, text.length, '\n');

/**
 * A note in two forms: `stored`, exactly as it is saved, and `shown`, without its byte-order mark and with plain line
 * feeds, which is all the editor ever sees. Both have the same lines, so an offset converts by line and column, and
 * what the user did not touch keeps its bytes. New lines end as the note's first line does.
 */
export const createNoteText = (body) => {
  let markLength = body.startsWith(BOM) ? 1 : 0;
  let stored = linesOf(body);
  let shown = markLength || body.includes(CRLF) ? linesOf(withoutReturns(body.slice(markLength))) : stored;

  const startOf = (line) => line.from + (line.number === 1 ? markLength : 0);
  const lineEnd = () => (stored.lines > 1 && stored.line(1).text.endsWith('\r') ? CRLF : '\n');

  const toStored = (offset) => {
    const line = shown.lineAt(offset);
    return startOf(stored.line(line.number)) + offset - line.from;
  };

  const toShown = (offset) => {
    const line = stored.lineAt(Math.min(offset, stored.length));
    const { from, length } = shown.line(line.number);
    return from + Math.max(0, Math.min(offset - startOf(line), length));
  };

  return {
    lineEnd,
    toShown,
    toStored,
    shown: () => shown,
    stored: () => stored.toString(),

    /** Applies the editor's ChangeSet, and returns it as `{ from, to, insert }` edits of the stored text. */
    applyShown: (changes) => {
      const edits = [];
      const end = lineEnd();
      changes.iterChanges((from, to, _from, _to, inserted) =>
        edits.push({ from: toStored(from), to: toStored(to), insert: inserted.sliceString(0, inserted.length, end) }),
      );
      stored = changeSetOf(edits, stored).apply(stored);
      shown = changes.apply(shown);
      return edits;
    },

    /** Applies `{ from, to, insert }` edits of the stored text, and returns them as the editor's ChangeSet. */
    applyStored: (edits) => {
      const storedChanges = changeSetOf(edits, stored);
      const next = storedChanges.apply(stored);
      const shownEdits = [];
      let nextMarkLength = markLength;

      storedChanges.iterChangedRanges((from, to, nextFrom, nextTo) => {
        // An edit that makes or breaks a CRLF pair, or displaces the mark, takes in the character beside it.
        const isPairAt = (offset, nextOffset) =>
          stored.sliceString(Math.max(0, offset - 1), offset + 1) === CRLF ||
          next.sliceString(Math.max(0, nextOffset - 1), nextOffset + 1) === CRLF;
        const before = charAt(stored, from - 1) === '\r' && isPairAt(from, nextFrom) ? 1 : 0;
        const after = to < markLength || (charAt(stored, to) === '\n' && isPairAt(to, nextTo)) ? 1 : 0;

        let insert = withoutReturns(next.sliceString(nextFrom - before, nextTo + after));
        if (from === 0) {
          nextMarkLength = insert.startsWith(BOM) ? 1 : 0;
          insert = insert.slice(nextMarkLength);
        }
        shownEdits.push({ from: toShown(from - before), to: toShown(to + after), insert });
      });

      const changes = changeSetOf(shownEdits, shown);
      markLength = nextMarkLength;
      stored = next;
      shown = changes.apply(shown);
      return changes;
    },
  };
};
