import { splitsPair } from './text.js';

const CHUNK_TOKENS = 800;
const WINDOW_TOKENS = 220;
/** A piece under this share of its limit says too little alone, so it joins a neighbour. */
const SCRAP_SHARE = 0.25;
/** A section this long has its own windows, since a mix of subjects blurs a vector. */
const SECTION_TOKENS = 20;
const HEADING_LENGTH = 120;
/** Past this many, a note's headings are read as ordinary lines. */
const MOST_HEADINGS = 50_000;
const FIRST_WIDE_CHARACTER = 0x2e80;

/** A line that goes on in lower case has only been wrapped. */
const SENTENCE_END = /[.!?]["')\]]?\s|[。！？；]|\n(?![a-z])/g;
/** Where text may be cut, best first: paragraphs, lines, sentences, words. */
const BREAKS = [/\n[ \t\r]*\n/g, /\n/g, SENTENCE_END, /[\s，、]/g];
const FENCE_OR_HEADING = /^\uFEFF? {0,3}(?:(`{3,}|~{3,})|(#{1,6})[ \t])(.*)/gm;

/** Markup and what stands in its place. Every repeat is bounded, so that no text is slow to match. */
const MARKUP = [
  [/!?\[([^[\]]{0,300})\]\([^\s()]{0,500}(?: "[^"\n]{0,200}")?\)/g, '$1'],
  [/!?\[\[|\]\]|\*\*|`|\\(?=[_#<>*.()[\]-])/g, ''],
  [
    /<\/?(?:a|b|br|code|col|colgroup|d[dlt]|div|em|i|img|li|[ou]l|p|span|strong|su[bp]|t[dhr]|table|tbody|thead)\b[^<>]{0,500}>/gi,
    ' ',
  ],
  [/[-=_~:]{3,}|&nbsp;|\||^\uFEFF?(?:#{1,6} |>)/gm, ' '],
  [/\s+/g, ' '],
];

/** A model-free estimate: about four Latin letters, two other letters or one CJK character to a token. */
const tokensIn = (text, start, end) => {
  let quarters = 0;
  for (let at = start; at < end; at += 1) {
    const code = text.charCodeAt(at);
    quarters += code < 0x80 ? 1 : code < FIRST_WIDE_CHARACTER ? 2 : 4;
  }
  return quarters / 4;
};

const pieceOf = (text, start, end) => ({ start, end, tokens: tokensIn(text, start, end) });

// A generator, like the cuts, because a note can have millions of breaks.
const piecesAt = function* (text, { start, end }, cuts) {
  let from = start;
  for (const to of cuts) {
    yield pieceOf(text, from, to);
    from = to;
  }
  yield pieceOf(text, from, end);
};

/** Joins each piece to the one before it while `belong` says so. */
const join = (pieces, belong) => {
  const joined = [];
  for (const piece of pieces) {
    const last = joined[joined.length - 1];
    if (last && belong(last, piece)) {
      last.end = piece.end;
      last.tokens += piece.tokens;
    } else joined.push({ ...piece });
  }
  return joined;
};

const cutsAt = function* (text, { start, end }, pattern) {
  for (const match of text.slice(start, end).matchAll(pattern)) yield start + match.index + match[0].length;
};

const cutsEvery = function* (text, { start, end }, step) {
  for (let at = start + step; at < end; at += step) yield splitsPair(text, at) ? at - 1 : at;
};

/** Cuts a piece down to `limit` tokens at the best breaks that it has. */
const cut = (text, piece, limit, level = 0) => {
  if (piece.tokens <= limit) return [piece];
  if (level === BREAKS.length) return [...piecesAt(text, piece, cutsEvery(text, piece, Math.ceil(limit)))];

  const parts = piecesAt(text, piece, cutsAt(text, piece, BREAKS[level]));
  return join(parts, (a, b) => a.tokens + b.tokens <= limit).flatMap((part) => cut(text, part, limit, level + 1));
};

/** Cuts at the given headings first. Scraps then join a neighbour, which may take it a little past `limit`. */
const divide = (text, range, headings, limit, leastSection = limit * SCRAP_SHARE) => {
  const scrap = limit * SCRAP_SHARE;
  const starts = headings.map(({ start }) => start);
  const pieces = [...piecesAt(text, range, starts)].flatMap((section) =>
    join(
      cut(text, section, limit),
      (a, b) => Math.min(a.tokens, b.tokens) < scrap && a.tokens + b.tokens <= limit + scrap,
    ),
  );
  return join(pieces, (a, b) => a.tokens < leastSection && a.tokens + b.tokens <= limit + scrap);
};

/** The headings outside code, each with the `trail` of its parent and itself. */
const headingsOf = (body) => {
  const headings = [];
  const open = [];
  let fence = '';
  for (const { 1: ticks, 2: hashes, 3: rest, index } of body.matchAll(FENCE_OR_HEADING)) {
    if (fence) {
      if (ticks?.startsWith(fence) && !rest.trim()) fence = '';
    } else if (ticks) {
      if (!rest.includes('`')) fence = ticks;
    } else {
      open.length = hashes.length;
      open[hashes.length - 1] = rest.slice(0, HEADING_LENGTH).trim();
      if (headings.push({ start: index, trail: open.filter(Boolean) }) === MOST_HEADINGS) break;
    }
  }
  return headings;
};

const trimmed = (text, { start, end }) => {
  const slice = text.slice(start, end);
  return { start: end - slice.trimStart().length, end: start + slice.trimEnd().length };
};

const hasText = ({ start, end }) => start < end;

/**
 * Cuts a note into chunks of about 800 tokens at headings and paragraphs, and each chunk into the short windows that a
 * model reads well. Together the windows hold every character that is not white space.
 * @param {string} body
 * @returns {{ start: number, text: string, windows: { start: number, end: number, headings: string[] }[] }[]}
 *   a window's range is within its chunk's text, and its `headings` are those above it, outermost first
 */
export const chunkNote = (body) => {
  const headings = headingsOf(body);
  let passed = 0;
  let trail = [];

  return divide(body, { start: 0, end: body.length }, headings, CHUNK_TOKENS).flatMap((piece) => {
    const chunk = trimmed(body, piece);
    if (!hasText(chunk)) return [];

    const inner = [];
    while (headings[passed]?.start < piece.end) inner.push(headings[passed++]);
    let next = 0;
    const windows = divide(body, piece, inner, WINDOW_TOKENS, SECTION_TOKENS)
      .map((window) => trimmed(body, window))
      .filter(hasText)
      .map(({ start, end }) => {
        while (inner[next]?.start <= start) trail = inner[next++].trail;
        return { start: start - chunk.start, end: end - chunk.start, headings: trail };
      });
    trail = inner[inner.length - 1]?.trail ?? trail;
    return { start: chunk.start, text: body.slice(chunk.start, chunk.end), windows };
  });
};

/**
 * Cuts a window that proved too long for a model into about `count` shorter ones.
 * @param {string} text the chunk's text
 * @param {{ start: number, end: number }} window
 * @param {number} count at least 2
 */
export const splitWindow = (text, window, count) => {
  const piece = pieceOf(text, window.start, window.end);
  const limit = Math.max(2, piece.tokens / (count - SCRAP_SHARE));
  return divide(text, window, [], limit)
    .map((part) => ({ ...window, ...trimmed(text, part) }))
    .filter(hasText);
};

/**
 * The ranges of a window's sentences, list items and table rows.
 * @param {string} text the chunk's text
 * @param {{ start: number, end: number }} window
 */
export const sentencesOf = (text, window) =>
  [...piecesAt(text, window, cutsAt(text, window, SENTENCE_END))]
    .map((sentence) => trimmed(text, sentence))
    .filter(hasText);

/**
 * The words of some Markdown without link addresses, table rules and other markup, on one line.
 * @param {string} markdown
 */
export const proseOf = (markdown) => MARKUP.reduce((text, rule) => text.replace(...rule), markdown).trim();
