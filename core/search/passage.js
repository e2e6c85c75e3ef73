import { splitsPair } from '../text.js';
import { foldTraceably } from './fold.js';
import { bestSpan, findMatches, whole } from './spans.js';

export const PASSAGE_LENGTH = 1200;
// Words this close together are taken to be about one thing.
const NEIGHBOURHOOD = 400;
// A note opens at the start of its passage, and the match must then be in view on a small phone.
const PASSAGE_LEAD = { characters: 400, lines: 6 };
const BLOCK_BREAK = /\n\s*?\n|\n(?=[ \t]{0,16}(?:[-*+] |\d{1,4}[.)] |\||#{1,6} ))/;
const HEADING = /^#{1,6} /;

/** Tested at a match: whether it is in an address, a link definition or the heading that opens the note. */
const ASIDE = new RegExp(
  [
    /(?<=(?:\]\(|:\/\/|=")[!#-(*-~]{0,200})/,
    /(?<=\n\[(?!\^)[^\n\]]{0,100})(?=[^\n\]]{0,100}\]: )/,
    /(?<=\n\[(?!\^)[^\n\]]{1,100}\]: [^\n]{0,120})/,
    /(?<=^\s{0,4}# [^\n]{0,120})/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'y',
);

/** How much of `text` belongs to its first paragraph, list item or table row. */
const blockLength = (text) => text.split(BLOCK_BREAK, 1)[0].trimEnd().length;

/** The blocks that hold a span, cut to length around it. A heading brings the block beneath it. */
const passageAround = (text, start, end) => {
  const earliest = Math.max(start - PASSAGE_LEAD.characters, 0);
  let lead = text.slice(earliest, start).split(BLOCK_BREAK).pop().split('\n').slice(-PASSAGE_LEAD.lines).join('\n');
  if (earliest > 0 && lead.length === PASSAGE_LEAD.characters) lead = lead.replace(/^[^]*?(?:[.!?]\s|。)|^\S*\s/, '');
  const opening = start - lead.trimStart().length;
  const from = opening + Number(splitsPair(text, opening));

  const rest = text.slice(end, from + PASSAGE_LENGTH);
  let after = blockLength(rest);
  if (
    HEADING.test(
      text
        .slice(from, end + after)
        .split('\n')
        .pop(),
    )
  ) {
    const beneath = rest.slice(after).trimStart();
    if (beneath) after = rest.length - beneath.length + blockLength(beneath);
  }
  return [from, whole(text, Math.min(end + after, from + PASSAGE_LENGTH))];
};

/** Where a text best matches a query, as `[start, end]`, or undefined if nowhere. */
export const findPassage = (text, query, weights) => {
  const { folded, originalOffset } = foldTraceably(text);
  const preferProse = (ranges) => {
    const inProse = ranges.filter(([start]) => {
      ASIDE.lastIndex = start;
      return !ASIDE.test(folded);
    });
    return inProse.length > 0 ? inProse : ranges;
  };
  const matches = findMatches(folded, query, weights, preferProse);
  if (matches.length === 0) return undefined;
  const { start, end } = bestSpan(matches, NEIGHBOURHOOD);
  return passageAround(text, originalOffset(start), originalOffset(end));
};
