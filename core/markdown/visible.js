import { contentStart } from './frontmatter.js';
import { scanMarkdown } from './scan.js';

const COMMENT_HINT = /%%|<!--/;
const CLOSING = { '%': '%%', '<': '-->' };
const STARTS_LINE = /(?:^|[\r\n])[ \t>]{0,16}$/;
const LOOK_BACK = 18;

/** The comments of Markdown, outside code. One that starts a line and never ends hides the rest of the note. */
const findComments = (source) => {
  const comments = [];
  const neverClosed = new Set();
  let end = 0;
  scanMarkdown(source, COMMENT_HINT, ({ type }, locate) => {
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

/**
 * The Markdown that a reader may see: a note without its frontmatter and comments.
 * @returns {{ text: string, offsetInBody: (offset: number) => number }}
 */
export const visibleMarkdown = (body) => {
  const first = contentStart(body);
  const source = body.slice(first);
  const pieces = [];
  let text = '';
  let from = 0;
  for (const [start, end] of [...findComments(source), [source.length]]) {
    pieces.push({ inText: text.length, inBody: first + from });
    text += source.slice(from, start);
    from = end;
  }

  const offsetInBody = (offset) => {
    let [low, high] = [0, pieces.length - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (pieces[middle].inText <= offset) low = middle;
      else high = middle - 1;
    }
    return pieces[low].inBody + offset - pieces[low].inText;
  };
  return { text, offsetInBody };
};
