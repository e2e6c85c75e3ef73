import { contentStart } from '../markdown/frontmatter.js';
import { splitsPair } from '../text.js';
import { foldTraceably } from './fold.js';
import { findPassage, PASSAGE_LENGTH } from './passage.js';
import { bestSpan, findMatches, whole } from './spans.js';

const SNIPPET_LENGTH = 160;
const LEAD_IN = 40;
const ELLIPSIS = '…';
const PARTING = '\v';

/** Turns Markdown into a line to read. Cells, list items and headings are parted by a dot. Other HTML stays as text. */
const TIDYING = [
  [/!?\[([^[\]\n]{0,200})\]\([^()\s]{0,500}\)/g, '$1'],
  [/^\[(?!\^)[^\n\]]{1,100}\]: .*|^```\w*/gm, ''],
  [/<\/?(?:br|p|span|d[ltd]|[ou]l|li|t(?:able|head|body|[rdh]))(?: [^<>]{0,200}|\/)?>/g, ' '],
  [/(?<=\[\[)[^[\]|\n]{1,200}\|/g, ''],
  [/^[ \t]{0,16}\|.*/gm, (row) => row.replace(/(?<!\\)\|/g, PARTING)],
  [/^#{1,6} (.*)/gm, `${PARTING}$1${PARTING}`],
  [/^[ \t]{0,16}[-*+] (?:\[.\] )?/gm, PARTING],
  [/^[ \t]{0,16}> ?|\*\*|`+|\\(?=[_*[\]#|<>])|!?\[\[|\]\]|:?-{3,}:?/gm, ''],
];

/** What the matches cover of the original text between `from` and `to`. Those that touch are joined. */
const rangesOf = (matches, originalOffset, from, to) => {
  const ranges = [];
  for (const match of matches) {
    const start = Math.max(originalOffset(match.start), from);
    if (start >= to) break;
    const end = Math.min(originalOffset(match.end), to);
    const previous = ranges.at(-1);
    if (previous && start <= previous[1]) previous[1] = Math.max(previous[1], end);
    else if (start < end) ranges.push([start, end]);
  }
  return ranges;
};

/** Where a query matches in a short text such as a title, as `[start, end]` in order. */
export const highlightsIn = (text, query) => {
  const { folded, originalOffset } = foldTraceably(text);
  return rangesOf(findMatches(folded, query), originalOffset, 0, text.length);
};

const oneLine = (text) => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();

const tidyLine = (markdown) =>
  TIDYING.reduce((text, rule) => text.replace(...rule), markdown)
    .split(PARTING)
    .map(oneLine)
    .filter(Boolean)
    .join(' · ');

/** At most 160 characters of one line, with the best matches and a little before them, cut between words. */
const cutSnippet = (line, query, weights) => {
  const { folded, originalOffset } = foldTraceably(line);
  const matches = findMatches(folded, query, weights);
  const span = matches.length > 0 ? bestSpan(matches, SNIPPET_LENGTH - LEAD_IN) : { start: 0, end: 0 };
  const [first, last] = [originalOffset(span.start), originalOffset(span.end)];

  let from = Math.max(Math.min(first - LEAD_IN + 2, line.length - SNIPPET_LENGTH + 1), 0);
  if (line.length <= SNIPPET_LENGTH) from = 0;
  if (from > 0)
    from = whole(
      line,
      from + 1 + line.slice(from, Math.min(first, from + LEAD_IN)).indexOf(' ') + Number(splitsPair(line, from)),
    );
  const opening = from > 0 ? ELLIPSIS : '';
  let to = from + SNIPPET_LENGTH - opening.length;
  if (to < line.length) {
    const space = line.lastIndexOf(' ', to - 1);
    to = space >= Math.max(last, to - LEAD_IN) ? space : whole(line, to - 1);
  }

  const shift = opening.length - from;
  const highlights = rangesOf(matches, originalOffset, from, to).map(([start, end]) => [start + shift, end + shift]);
  return { snippet: opening + line.slice(from, to) + (to < line.length ? ELLIPSIS : ''), highlights };
};

/**
 * Shows why a note matches. The snippet is plain text in the note's own spelling.
 * @param {string} body
 * @param {import('./query.js').Query} query
 * @param {object} [options]
 * @param {Map<string, number>} [options.weights] the rarity of the query's terms
 * @param {string} [options.title] the note's title
 * @param {[number, number]} [options.passage] a passage that was chosen some other way
 * @returns {{ snippet: string, highlights: [number, number][], passage: [number, number] }} `highlights` are in the
 *   snippet and `passage` is in the body
 */
export const snippetOf = (body, query, { weights, title = '', passage: chosen } = {}) => {
  const start = contentStart(body);
  // Frontmatter is shown only when nothing else says why the note matches.
  const inFrontmatter = () =>
    highlightsIn(title, query).length > 0 ? undefined : findPassage(body.slice(0, start), query, weights);
  const passage = chosen ??
    findPassage(body.slice(start), query, weights)?.map((offset) => start + offset) ??
    inFrontmatter() ?? [start, whole(body, Math.min(start + PASSAGE_LENGTH, body.length))];

  const source = body.slice(...passage);
  const tidy = cutSnippet(tidyLine(source), query, weights);
  // The match may lie in what was tidied away, such as the address of a link.
  const raw = tidy.highlights.length === 0 && cutSnippet(oneLine(source), query, weights);
  return { ...(raw && raw.highlights.length > 0 ? raw : tidy), passage };
};
