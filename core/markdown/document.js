import mark from 'markdown-it-mark';

import { foldName } from '../paths.js';
import { simplifyHtml } from './html.js';
import { lineStartsOf } from './scan.js';
import { createParser } from './syntax.js';
import { visibleMarkdown } from './visible.js';

// Any mark but a space counts as done, as `[-]` and `[/]` do in other editors.
const TASK = /^\[([ -Z^-~])\](?:\s|$)/;
const CALLOUT = /^\[!([\w-]{1,32})\][+-]? */;
const BLOCK_ID = /(?:^|\s)(\^[a-z\d-]{1,64})$/i;
// Editors differ in what they do with the spaces and punctuation of an anchor, so neither counts.
const NOT_IN_ANCHOR = /[^\p{L}\p{N}\p{M}\p{So}]/gu;

// Each of these can cost several tokens. Past the limit a note is shown as plain text, in bounded time and memory.
const MARKS = /[\r\n|*_~=#[<`$&:\\]|[-+>] |>>|\d[.)] /g;
const MAX_MARKS = 300_000;

const isTooIntricate = (text) => {
  let marks = 0;
  for (MARKS.lastIndex = 0; text.length > MAX_MARKS && marks <= MAX_MARKS && MARKS.test(text);) marks += 1;
  return marks > MAX_MARKS;
};

const asPlainText = (md, content) => {
  const { Token } = new md.core.State('', md, {});
  return [Object.assign(new Token('code_block', 'code', 0), { content, map: [0, 1] })];
};

const headingId = (text) => `heading-${foldName(text).replace(NOT_IN_ANCHOR, '')}`;

/** The `id` of the rendered element that a link's anchor names: `Heading`, `Parent#Heading` or `^block`. */
export const anchorId = (anchor) =>
  anchor.startsWith('^') ? `block-${foldName(anchor.slice(1))}` : headingId(anchor.split('#').findLast(Boolean) ?? '');

/** What a wikilink shows. */
export const labelOf = ({ target, anchor, alias }) => alias ?? [target, anchor].filter(Boolean).join(' › ');

/** The words of inline tokens, without markup. */
export const plainText = (tokens) =>
  tokens.map(({ type, content, meta }) => (type === 'wikilink' ? labelOf(meta.link) : content)).join('');

/** Takes the marks of tasks, callouts and block ids out of each paragraph, before its text is parsed. */
const readParagraphMarks = ({ tokens }) =>
  tokens.forEach((paragraph, index) => {
    if (paragraph.type !== 'paragraph_open') return;
    const [parent, inline] = [tokens[index - 1], tokens[index + 1]];
    const inItem = parent?.type === 'list_item_open';

    const task = inItem && TASK.exec(inline.content);
    if (task) {
      inline.meta = { done: task[1] !== ' ' };
      inline.content = inline.content.slice(task[0].length);
      parent.attrSet('class', inline.meta.done ? 'task done' : 'task');
    }
    const callout = parent?.type === 'blockquote_open' && CALLOUT.exec(inline.content);
    if (callout) {
      const [title, ...rest] = inline.content.slice(callout[0].length).split('\n');
      inline.content = [`**${title.trim() || callout[1]}**`, ...rest].join('\n');
      parent.attrSet('class', `callout callout-${callout[1].toLowerCase()}`);
    }
    const block = BLOCK_ID.exec(inline.content);
    if (block) {
      inline.content = inline.content.slice(0, block.index);
      (inItem ? parent : paragraph).attrSet('id', anchorId(block[1]));
    }
  });

const nameHeadings = ({ tokens }) => {
  const uses = new Map();
  tokens.forEach((token, index) => {
    if (token.type !== 'heading_open') return;
    const id = headingId(plainText(tokens[index + 1].children));
    const earlier = uses.get(id) ?? 0;
    uses.set(id, earlier + 1);
    token.attrSet('id', earlier ? `${id}${earlier}` : id);
  });
};

const createDocumentParser = () => {
  const md = createParser().use(mark).disable('comment_mark');
  md.core.ruler.before('inline', 'paragraph_marks', readParagraphMarks);
  md.core.ruler.push('simplify_html', simplifyHtml);
  md.core.ruler.push('name_headings', nameHeadings);
  return md;
};

let parser;

/** The full parser, built on first use so that it costs nothing at launch. */
export const documentParser = () => (parser ??= createDocumentParser());

/**
 * Parses what a reader may see of a note.
 * @returns {{ tokens: object[], offsetOf: (token: object, mark?: string) => number }} `offsetOf` gives the offset in
 *   `body` of a block's first line, or of the first `mark` from there
 */
export const parseDocument = (body) => {
  const { text, offsetInBody } = visibleMarkdown(body);
  const lineStarts = lineStartsOf(text);
  return {
    tokens: isTooIntricate(text) ? asPlainText(documentParser(), text) : documentParser().parse(text, {}),
    offsetOf: (token, mark = '') => offsetInBody(text.indexOf(mark, lineStarts[token.map[0]])),
  };
};

/** @returns {{ text: string, level: number, id: string, offset: number }[]} the headings of a note, in order */
export const findHeadings = (body) => {
  const { tokens, offsetOf } = parseDocument(body);
  return tokens.flatMap((token, index) => {
    if (token.type !== 'heading_open') return [];
    const text = plainText(tokens[index + 1].children);
    return { text, level: Number(token.tag[1]), id: token.attrGet('id'), offset: offsetOf(token) };
  });
};

/** The offset in `body` of the heading or block that `anchor` names, if there is one. */
export const findAnchor = (body, anchor) => {
  const { tokens, offsetOf } = parseDocument(body);
  const id = anchorId(anchor);
  const token = tokens.find((candidate) => candidate.attrGet('id') === id);
  return token && offsetOf(token);
};

/** Ticks or unticks the task whose `[` is at `offset`, which its rendered checkbox holds as `data-task`. */
export const toggleTask = (body, offset) => {
  const task = TASK.exec(body.slice(offset, offset + 4));
  return task ? `${body.slice(0, offset + 1)}${task[1] === ' ' ? 'x' : ' '}${body.slice(offset + 2)}` : body;
};
