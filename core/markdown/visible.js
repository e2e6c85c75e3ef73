import { contentStart } from './frontmatter.js';
import { createScanner } from './scan.js';

const CLOSING = { '%': '%%', '<': '-->' };
const STARTS_LINE = /(?:^|[\r\n])[ \t>]{0,16}$/;
const LOOK_BACK = 18;
const MAX_ROUNDS = 5;

// Only code and escapes keep a mark from opening a comment: one inside a link or a formula is hidden too.
const scanForComments = createScanner(/%%|<!--/, ['text', 'escape', 'backticks', 'comment_mark']);

/** The comments of Markdown, outside code. One that starts a line and never ends hides the rest of the note. */
const findComments = (source) => {
  const comments = [];
  const neverClosed = new Set();
  let end = 0;
  scanForComments(source, ({ type }, locate) => {
    if (type !== 'comment_mark') return;
    const start = locate();
    if (start < end) return;
    const closing = CLOSING[source[start]];
    const closedAt = neverClosed.has(closing) ? -1 : source.indexOf(closing, start + 2);
    if (closedAt < 0) neverClosed.add(closing);
    if (closedAt < 0 && !STARTS_LINE.test(source.slice(Math.max(start - LOOK_BACK, 0), start))) return;
    end = closedAt < 0 ? source.length : closedAt + closing.length;
    comments.push([start, end]);
  });
  return comments;
};

/** `source` without the given ranges, and the way from an offset in what is left back to `source`. */
const cutOut = (source, ranges) => {
  const pieces = [];
  let text = '';
  let from = 0;
  for (const [start, end] of [...ranges, [source.length]]) {
    pieces.push({ inText: text.length, inSource: from });
    text += source.slice(from, start);
    from = end;
  }

  const traceBack = (offset) => {
    let [low, high] = [0, pieces.length - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (pieces[middle].inText <= offset) low = middle;
      else high = middle - 1;
    }
    return pieces[low].inSource + offset - pieces[low].inText;
  };
  return { text, traceBack };
};

/**
 * The Markdown that a reader may see: a note without its frontmatter and comments.
 * @returns {{ text: string, offsetInBody: (offset: number) => number }}
 */
export const visibleMarkdown = (body) => {
  const cuts = [cutOut(body, [[0, contentStart(body)]])];
  // A stray code fence in one comment can disguise the next as code, so what is left is searched again. A note that
  // keeps this up is cut off at its next comment.
  for (let comments; cuts.length <= MAX_ROUNDS && (comments = findComments(cuts.at(-1).text)).length > 0;) {
    const { text } = cuts.at(-1);
    cuts.push(cutOut(text, cuts.length < MAX_ROUNDS ? comments : [[comments[0][0], text.length]]));
  }
  return {
    text: cuts.at(-1).text,
    offsetInBody: (offset) => cuts.reduceRight((traced, { traceBack }) => traceBack(traced), offset),
  };
};
