import { splitsPair } from '../text.js';
import { findClause, findPhrase } from './matches.js';

const PHRASE_WEIGHT = 100;
// Between places with the same words, the one that has them closer by this many characters wins, or else the first.
const SPREAD_STEP = 20;
const SPREAD_COST = 1e-6;

/** The nearest place at or before `index` where a cut splits no character. */
export const whole = (text, index) => (splitsPair(text, index) ? index - 1 : index);

/**
 * The matches in folded text, in order. A word that fills this very note says less about where to look in it.
 * @param {(ranges: number[][]) => number[][]} [choose] which of one word's matches count
 */
export const findMatches = (folded, query, weights, choose = (ranges) => ranges) => {
  const matches = [];
  const add = (ranges, weight) => {
    const source = { weight: weight / Math.sqrt(1 + Math.log(ranges.length)), inWindow: 0 };
    for (const [start, end] of choose(ranges)) matches.push({ start, end, source });
  };
  query.phrases.forEach((phrase) => add(findPhrase(folded, phrase), PHRASE_WEIGHT));
  query.clauses.forEach((clause) => add(findClause(folded, clause), clause.weight * (weights?.get(clause.term) ?? 1)));
  return matches.sort((a, b) => a.start - b.start);
};

/** The span of at most `width` whose different words weigh most. */
export const bestSpan = (matches, width) => {
  let best = { score: -1 };
  let weight = 0;
  let first = 0;
  matches.forEach(({ start, end, source }, last) => {
    if (source.inWindow++ === 0) weight += source.weight;
    for (; first < last && (end - matches[first].start > width || matches[first].source.inWindow > 1); first += 1) {
      const left = matches[first].source;
      if (--left.inWindow === 0) weight -= left.weight;
    }
    const score = weight - SPREAD_COST * Math.floor((start - matches[first].start) / SPREAD_STEP);
    if (score > best.score + SPREAD_COST / 2) best = { score, start: matches[first].start, end };
  });
  return best;
};
