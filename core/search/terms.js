import { foldText } from './fold.js';
import { endOfRun, KIND, kindAt, kindOf, MAX_WORD_LENGTH, stemWord } from './words.js';

/**
 * `word`: a stem or an emoji. `character` and `pair`: of an unspaced script. `literal`: a word with the punctuation
 * that gives it its meaning, as in C++, .NET or to-do; it comes as well as its words.
 * @typedef {'word' | 'character' | 'pair' | 'literal'} TermType
 */

/** Stored indexes hold this, and are built again when it differs. Raise it whenever a text would give other terms. */
export const TERMS_VERSION = 1;

const TITLE_WEIGHT = 2;
const MAX_FREQUENCY = 255;
// Only generated data has this many different terms in one note. Its literals are given up first.
const MAX_TERMS = 400_000;
const MAX_TERMS_WITH_LITERALS = 100_000;
const PIECE_LENGTH = 32_768;
// Keeps literals apart from words in a sorted index, so that a prefix never runs through them.
const LITERAL = '=';

const isDigit = (character) => character >= '0' && character <= '9';

/** Whether the text between two words makes one compound of them. Markdown may escape an underscore. */
const isJoiner = (text, index, end) => {
  if (end - index > 1) return end - index === 2 && text.startsWith('\\_', index);
  const character = text[index];
  if (character === '.') return isDigit(text[index - 1]) && isDigit(text[index + 1]);
  return character === '-' || character === '_' || character === "'";
};

const suffixAt = (text, index) => {
  if (text[index] === '+') return text[index + 1] === '+' ? '++' : '';
  return text[index] === '#' && kindAt(text, index + 1) !== KIND.letter ? '#' : '';
};

const hasLeadingDot = (text, start, term) =>
  text[start - 1] === '.' && (term === 'net' || start === 1 || ' \n\t(`"*'.includes(text[start - 2]));

const scanUnspaced = (text, start, end, visit) => {
  for (let previous = -1, index = start; index < end;) {
    const next = index + (text.codePointAt(index) > 0xffff ? 2 : 1);
    if (previous >= 0) visit(text.slice(previous, next), 'pair', previous, next);
    visit(text.slice(index, next), 'character', index, next);
    previous = index;
    index = next;
  }
};

/**
 * Visits the terms of folded text. Notes and queries both go through here.
 * @param {(term: string, type: TermType, start: number, end: number) => void} visit
 */
export const scanTerms = (text, visit) => {
  let lastTerm = '';
  let lastStart = 0;
  let lastEnd = 0;

  for (let start = 0, end; start < text.length; start = end) {
    const code = text.codePointAt(start);
    const kind = kindOf(code);
    end = start + (code > 0xffff ? 2 : 1);
    if (kind === KIND.gap) continue;
    if (kind === KIND.emoji) {
      visit(text.slice(start, end), 'word', start, end);
      continue;
    }
    end = endOfRun(text, end, kind);
    if (kind === KIND.unspaced) scanUnspaced(text, start, end, visit);
    if (kind === KIND.unspaced || end - start > MAX_WORD_LENGTH) continue;

    const term = stemWord(text.slice(start, end));
    const suffix = end < text.length && suffixAt(text, end);
    visit(term, 'word', start, end);
    if (suffix) visit(LITERAL + term + suffix, 'literal', start, end + suffix.length);
    if (lastEnd > 0 && isJoiner(text, lastEnd, start))
      visit(`${LITERAL}${lastTerm}-${term}`, 'literal', lastStart, end);
    else if (start > 0 && hasLeadingDot(text, start, term)) visit(`${LITERAL}.${term}`, 'literal', start - 1, end);
    lastTerm = term;
    lastStart = start;
    lastEnd = end;
  }
};

/** The terms of any text, in order and with repeats. */
export const termsOf = (text) => {
  const terms = [];
  scanTerms(foldText(text), (term) => terms.push(term));
  return terms;
};

/** The end of a piece that starts at `start`: after a space or a line if one is near, so that no word is cut. */
const endOfPiece = (text, start) => {
  const least = start + PIECE_LENGTH;
  const gap = text.slice(least, least + PIECE_LENGTH).search(/[\s。，,]/);
  return Math.min(least + (gap < 0 ? PIECE_LENGTH : gap), text.length);
};

/**
 * Counts a note's terms, a title's twice. It pauses after each piece, so that a caller can let the screen draw.
 * @returns {Generator<void, { frequencies: Map<string, number>, length: number }>} `length` is in words
 */
export const countTermsInSteps = function* ({ title, body }) {
  const frequencies = new Map();
  let length = 0;
  let weight = TITLE_WEIGHT;
  const count = (term, type) => {
    const earlier = frequencies.get(term) ?? 0;
    if (earlier > 0 || frequencies.size < (type === 'literal' ? MAX_TERMS_WITH_LITERALS : MAX_TERMS)) {
      frequencies.set(term, Math.min(earlier + weight, MAX_FREQUENCY));
    }
    if (type === 'word' || type === 'character') length += 1;
  };

  scanTerms(foldText(title), count);
  weight = 1;
  for (let start = 0, end; start < body.length; start = end) {
    end = endOfPiece(body, start);
    scanTerms(foldText(body.slice(start, end)), count);
    yield;
  }
  return { frequencies, length };
};

/** {@link countTermsInSteps} in one go. */
export const countTerms = (note) => {
  const steps = countTermsInSteps(note);
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
};
