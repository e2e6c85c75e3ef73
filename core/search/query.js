import { VaultError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { isStopWord, stemsBehind } from './english.js';
import { foldText } from './fold.js';
import { scanTerms } from './terms.js';
import { KIND, kindAt } from './words.js';
import { normalizeTag } from '../markdown/tags.js';

/**
 * @typedef {object} Clause one thing that a query asks for
 * @property {string} term
 * @property {import('./terms.js').TermType} type
 * @property {string} text as it was typed, folded
 * @property {number} weight its share in the score, before rarity
 * @property {string[]} [needs] terms that a note must also hold for this one to count
 * @property {string[]} [completions] set on the word being typed, which is a prefix and may become these terms too
 *
 * @typedef {object} Query
 * @property {Clause[]} clauses any of them may match
 * @property {{ text: string, terms: string[] }[]} phrases each must appear word for word
 * @property {string[]} tags each must be on the note
 * @property {string[]} paths each must be part of its path
 * @property {string} text the query without its filters
 */

const FILTER = /(?<=^|\s)(tag|path):(?:["“„]([^"“”]*)["“”]?|(\S*))/gi;
const PHRASE = /["“„]([^"“”„]*)["“”]/g;
const KANA_WORD = /(?<!\p{L})[\p{sc=Hiragana}\p{sc=Katakana}ー]{3,6}(?!\p{L})/gu;
const ACRONYM = /\b[A-Z]{2,}\b/g;
const MAX_CLAUSES = 64;
// In a sentence, "well-known" adds a little to its two words. Typed alone, it or "C++" is what is being looked for.
const LITERAL_IN_SENTENCE = 0.3;
const PART_OF_LITERAL = 0.1;

/** The terms to ask for. In an unspaced script pairs stand for words, and a character only when it is alone. */
const askedTerms = (folded) => {
  const found = [];
  scanTerms(folded, (term, type, start, end) => {
    const inRun = type === 'character' && [start - 1, end].some((index) => kindAt(folded, index) === KIND.unspaced);
    if (!inRun) found.push({ term, type, start, end, text: folded.slice(start, end) });
  });
  return found;
};

const weigh = (found, all, isOneWord) => {
  const isJoined = ({ type, term }) => type === 'literal' && term.includes('-');
  if (isJoined(found)) return isOneWord ? 1 : LITERAL_IN_SENTENCE;
  const whole = all.find(
    (other) => other !== found && other.type === 'literal' && other.start <= found.start && other.end >= found.end,
  );
  return found.type === 'word' && whole && (isOneWord || !isJoined(whole)) ? PART_OF_LITERAL : 1;
};

const clausesOf = (text, typing) => {
  const folded = foldText(text);
  const all = askedTerms(folded);
  const acronyms = new Set(text.match(ACRONYM)?.map(foldText));
  const isOneWord = !/\s/.test(folded.trim());
  const telling = all.filter(({ text: word }) => acronyms.has(word) || !word.split("'").every(isStopWord));

  const clauses = new Map();
  for (const found of telling.length > 0 ? telling : all) {
    const { term, type, end, text: word } = found;
    const weight = Math.max(weigh(found, all, isOneWord), clauses.get(term)?.weight ?? 0);
    const isTyped = typing && type === 'word' && end === folded.length;
    clauses.set(term, { term, type, text: word, weight, ...(isTyped && { completions: stemsBehind(word) }) });
  }
  // A few kana are one word, and a note with only some of its pairs holds a different one.
  for (const word of folded.match(KANA_WORD) ?? []) {
    const needs = askedTerms(word).map(({ term }) => term);
    needs.forEach((term) => clauses.has(term) && Object.assign(clauses.get(term), { needs }));
  }
  return [...clauses.values()].slice(0, MAX_CLAUSES);
};

/**
 * Reads what a user typed. Only "phrases", `tag:` and `path:` are syntax; an open quote, AND or NOT is plain text.
 * @param {string} input
 * @param {{ typing?: boolean }} [options] whether the last word may be unfinished
 * @returns {Query}
 * @throws {VaultError} 400 when it is too long
 */
export const parseQuery = (input, { typing = true } = {}) => {
  if (input.length > LIMITS.queryLength) {
    throw new VaultError(400, 'query_too_long', `A search can be at most ${LIMITS.queryLength} characters long.`);
  }
  const filters = { tag: [], path: [] };
  const text = input.replace(FILTER, (_, name, quoted, bare) => {
    filters[name.toLowerCase()].push(quoted ?? bare);
    return ' ';
  });
  const phrases = [...text.matchAll(PHRASE)]
    .map(([, phrase]) => foldText(phrase).trim())
    .map((phrase) => ({
      text: phrase,
      terms: askedTerms(phrase)
        .filter(({ type }) => type !== 'literal')
        .map(({ term }) => term),
    }))
    .filter(({ terms }) => terms.length > 0);

  return {
    clauses: clausesOf(text, typing),
    phrases,
    tags: filters.tag.map(normalizeTag).filter(Boolean),
    paths: filters.path.map(foldText).filter(Boolean),
    text: text.trim(),
  };
};

/** Whether the query has a `tag:` or `path:` filter. */
export const hasFilters = ({ tags, paths }) => tags.length + paths.length > 0;

/** Whether a note passes the query's `tag:` and `path:` filters. A tag includes those nested under it. */
export const passesFilters = (query, { path, tags = [] }) =>
  query.tags.every((wanted) => tags.some((tag) => tag === wanted || tag.startsWith(`${wanted}/`))) &&
  query.paths.every((wanted) => foldText(path).includes(wanted));
