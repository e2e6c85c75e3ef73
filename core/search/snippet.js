import { contentStart } from '../markdown/frontmatter.js';
import { splitsPair } from '../text.js';
import { foldTraceably } from './fold.js';
import { findClause, findPhrase } from './matches.js';

const SNIPPET_LENGTH = 160;
const PASSAGE_LENGTH = 1200;
// Words this close together are taken to be about one thing.
const NEIGHBOURHOOD = 400;
const LEAD_IN = 40;
const PHRASE_WEIGHT = 100;
const REPEAT_WEIGHT = 0.01;
const ELLIPSIS = '…';
const PARAGRAPH_BREAK = /\n\s*?\n/;
const LINK = /!?\[([^[\]\n]{0,200})\]\([^()\s]{0,500}\)/g;
const MARKUP =
  /^[ \t]{0,16}(?:#{1,6} |> ?|[-*+] (?:\[.\] )?)|\*\*|`+|\\(?=[_*[\]#|<>])|!?\[\[|\]\]|[-|:]{0,2}-{3,}[-|: ]*/gm;

const whole = (text, index) => (splitsPair(text, index) ? index - 1 : index);

/** Every match in folded text, in order. A word that fills this very note says less about where to look in it. */
const findMatches = (folded, query, weights) => {
  const matches = [];
  const add = (ranges, weight) => {
    const source = { weight: weight / Math.sqrt(1 + Math.log(ranges.length)), inWindow: 0 };
    for (const [start, end] of ranges) matches.push({ start, end, source });
  };
  query.phrases.forEach((phrase) => add(findPhrase(folded, phrase), PHRASE_WEIGHT));
  query.clauses.forEach((clause) => add(findClause(folded, clause), clause.weight * (weights?.get(clause.term) ?? 1)));
  return matches.sort((a, b) => a.start - b.start);
};

/** The span of the matches that fit in `width` and weigh most. Different words count for more than repeats. */
const bestSpan = (matches, width) => {
  let best = { score: -1 };
  let score = 0;
  let first = 0;
  matches.forEach(({ end, source }, last) => {
    score += source.inWindow++ ? source.weight * REPEAT_WEIGHT : source.weight;
    for (; first < last && end - matches[first].start > width; first += 1) {
      const left = matches[first].source;
      score -= --left.inWindow ? left.weight * REPEAT_WEIGHT : left.weight;
    }
    if (score > best.score + 1e-9) best = { score, start: matches[first].start, end };
  });
  return best;
};

/** The paragraphs that hold a span, cut to length around it. */
const passageAround = (text, start, end) => {
  const room = Math.max(PASSAGE_LENGTH - (end - start), 0);
  const after = text
    .slice(end, end + room)
    .split(PARAGRAPH_BREAK, 1)[0]
    .trimEnd().length;
  const before = text
    .slice(Math.max(start - Math.max(room - after, room >> 1), 0), start)
    .split(PARAGRAPH_BREAK)
    .pop()
    .trimStart().length;
  const from = start - before + Number(splitsPair(text, start - before));
  return [from, whole(text, Math.min(end + after, from + PASSAGE_LENGTH))];
};

const findPassage = (text, query, weights) => {
  const { folded, originalOffset } = foldTraceably(text);
  const matches = findMatches(folded, query, weights);
  if (matches.length === 0) return undefined;
  const { start, end } = bestSpan(matches, NEIGHBOURHOOD);
  return passageAround(text, originalOffset(start), originalOffset(end));
};

const oneLine = (text) => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();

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

  const highlights = [];
  for (const match of matches) {
    const start = Math.max(originalOffset(match.start), from) - from + opening.length;
    if (start >= to - from + opening.length) break;
    const end = Math.min(originalOffset(match.end), to) - from + opening.length;
    const previous = highlights.at(-1);
    if (previous && start <= previous[1]) previous[1] = Math.max(previous[1], end);
    else if (start < end) highlights.push([start, end]);
  }
  return { snippet: opening + line.slice(from, to) + (to < line.length ? ELLIPSIS : ''), highlights };
};

/**
 * Shows why a note matches. The snippet is plain text in the note's own spelling.
 * @param {string} body
 * @param {import('./query.js').Query} query
 * @param {object} [options]
 * @param {Map<string, number>} [options.weights] the rarity of the query's terms
 * @param {[number, number]} [options.passage] a passage that was chosen some other way
 * @returns {{ snippet: string, highlights: [number, number][], passage: [number, number] }} `highlights` are in the
 *   snippet and `passage` is in the body
 */
export const snippetOf = (body, query, { weights, passage: chosen } = {}) => {
  const start = contentStart(body);
  // Frontmatter is shown only when nothing else matches.
  const passage = chosen ??
    findPassage(body.slice(start), query, weights)?.map((offset) => start + offset) ??
    findPassage(body.slice(0, start), query, weights) ?? [
      start,
      whole(body, Math.min(start + PASSAGE_LENGTH, body.length)),
    ];

  const source = body.slice(...passage);
  const tidy = cutSnippet(oneLine(source.replace(LINK, '$1').replace(MARKUP, '')), query, weights);
  // The match may lie in what was tidied away, such as the address of a link.
  const raw = tidy.highlights.length === 0 && cutSnippet(oneLine(source), query, weights);
  return { ...(raw && raw.highlights.length > 0 ? raw : tidy), passage };
};
