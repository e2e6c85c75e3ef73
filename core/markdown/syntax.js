import MarkdownIt from 'markdown-it';

import { matchTag } from './tags.js';
import { matchWikilink } from './wikilink.js';

// Pandoc's rule, which tells maths from prices: no space inside either dollar, and no digit after the last.
const INLINE_MATH = /\$\$[^$]{1,10000}\$\$|\$(?!\s)[^$`\n]{1,2000}(?<![\s\\])\$(?!\d)/y;
const FOOTNOTE = /^\[\^[^\]\s]{1,100}\]:/;
const VERBATIM_BLOCKS = [
  { type: 'math_block', opening: /^\$\$\s*$/, closing: /\$\$/, mustClose: true },
  {
    type: 'code_block',
    opening: /^<(?:script|pre|style|textarea)(?:[\s>]|$)/i,
    closing: /<\/(?:script|pre|style|textarea)>/i,
  },
  { type: 'comment_block', opening: /^<!--(?!.*-->)/, closing: /-->/ },
];
const MAX_LOOKS_AT_A_LINE = 8;
const MAX_BRACKETS = 200_000;
const INTERRUPTS = { alt: ['paragraph', 'reference', 'blockquote'] };

const lineText = (state, line) => state.src.slice(state.bMarks[line] + state.tShift[line], state.eMarks[line]);
const firstCharacter = (state, line) => state.src[state.bMarks[line] + state.tShift[line]];
const isOutdented = (state, line) => !state.isEmpty(line) && state.sCount[line] < state.blkIndent;

/** Blocks whose content is not Markdown. Other HTML stays in paragraphs, so a `<details>` keeps its links and code. */
const verbatimBlock = (state, startLine, endLine, silent) => {
  if (!'<$'.includes(firstCharacter(state, startLine))) return false;
  const opening = lineText(state, startLine);
  const kind = VERBATIM_BLOCKS.find((candidate) => candidate.opening.test(opening));
  if (!kind) return false;
  if (silent && !kind.mustClose) return true;

  let line = startLine + 1;
  let closed = kind.closing.test(opening.slice(2));
  for (; !closed && line < endLine && !isOutdented(state, line); line += 1) {
    closed = kind.closing.test(lineText(state, line));
  }
  if (kind.mustClose && !closed) return false;
  if (silent) return true;

  const token = state.push(kind.type, 'code', 0);
  token.content = state.getLines(startLine, line, state.blkIndent, true);
  token.map = [startLine, line];
  state.line = line;
  return true;
};

/** CommonMark would take `[^1]: [[Source]]` for a link definition and hide it. */
const footnote = (state, line) => {
  if (firstCharacter(state, line) !== '[' || !FOOTNOTE.test(lineText(state, line))) return false;
  const map = [line, line + 1];
  state.push('paragraph_open', 'p', 1).map = map;
  Object.assign(state.push('inline', '', 0), { content: lineText(state, line), map, children: [] });
  state.push('paragraph_close', 'p', -1);
  state.line = line + 1;
  return true;
};

/**
 * A quote looks ahead through unmarked lines, and the next quote does so again if they were not its own, which takes
 * quadratic time. So a line that has been looked at several times ends any quote.
 */
const quoteLimit = (state, line, _endLine, silent) => {
  if (!silent || state.parentType !== 'blockquote') return false;
  state.env.looks ??= new Uint8Array(state.bMarks.length);
  if (state.env.looks[line] === MAX_LOOKS_AT_A_LINE) return true;
  state.env.looks[line] += 1;
  return false;
};

/** Trying a bracket as a Markdown link is costly, so after very many in one note the rest are text. */
const bracketLimit = (state, silent) => {
  const length = state.src[state.pos] === '!' ? 2 : 1;
  if (state.src[state.pos + length - 1] !== '[' || state.pos + length > state.posMax) return false;
  state.env.brackets = (state.env.brackets ?? 0) + 1;
  if (state.env.brackets <= MAX_BRACKETS) return false;
  if (!silent) state.push('text', '', 0).content = state.src.slice(state.pos, state.pos + length);
  // A silent call comes from a link that is looking for its end, and would remember every bracket on the way.
  state.pos = silent ? state.posMax : state.pos + length;
  return true;
};

/** Adds a token and moves past it. `meta.index` is where its mark lies in the inline text. */
const take = (state, silent, type, end, meta) => {
  if (end > state.posMax) return false;
  if (!silent) Object.assign(state.push(type, '', 0), { content: state.src.slice(state.pos, end), meta });
  state.pos = end;
  return true;
};

const wikilink = (state, silent) => {
  const index = state.src[state.pos] === '!' ? state.pos + 1 : state.pos;
  const link = state.src[index] === '[' && matchWikilink(state.src, index);
  return Boolean(link) && take(state, silent, 'wikilink', link.end, { index, link });
};

const tag = (state, silent) => {
  const name = state.src[state.pos] === '#' && state.linkLevel === 0 && matchTag(state.src, state.pos);
  return Boolean(name) && take(state, silent, 'tag', state.pos + 1 + name.length, { name });
};

const math = (state, silent) => {
  if (state.src[state.pos] !== '$') return false;
  INLINE_MATH.lastIndex = state.pos;
  return INLINE_MATH.test(state.src) && take(state, silent, 'math', INLINE_MATH.lastIndex);
};

/** Notes where a comment may start and consumes nothing, because its end can lie in a later block. */
const commentMark = (state, silent) => {
  const { src, pos } = state;
  const marked = src.startsWith('%%', pos) || src.startsWith('<!--', pos);
  if (marked && !silent) state.push('comment_mark', '', 0).meta = { index: pos };
  return false;
};

/** markdown-it with the vault's syntax. Indexing and rendering both start from this, so they cannot disagree. */
export const createParser = () => {
  const parser = new MarkdownIt({ html: true, linkify: true, breaks: true });
  parser.block.ruler.at('html_block', verbatimBlock, INTERRUPTS);
  parser.block.ruler.before('reference', 'footnote', footnote);
  parser.block.ruler.before('paragraph', 'quote_limit', quoteLimit, { alt: ['blockquote'] });
  parser.inline.ruler.before('link', 'wikilink', wikilink);
  parser.inline.ruler.before('link', 'tag', tag);
  parser.inline.ruler.before('link', 'math', math);
  parser.inline.ruler.before('link', 'comment_mark', commentMark);
  parser.inline.ruler.before('link', 'bracket_limit', bracketLimit);
  return parser;
};
