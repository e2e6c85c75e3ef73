import { termsOf } from '../../core/search/index.js';

/** A passage whose relevance is under this does not answer the question. */
export const CUT_OFF = 0.3;

/** Meaning is 0 where the model scores unrelated notes, and this where it scores an answer in other words. */
const MEANING_OF_AN_ANSWER = 0.41;

const COVERAGE_SHARE = 0.6;
/** BM25 over the query's weight, for a note that uses every word of the query a few times. */
const STRONG_BM25 = 1.3;
const WORDS_ALONE = 0.15;

/** What chance alone gives the best passage, in meaning. It grows with the chances that there are. */
const CHANCE = {
  least: 0.19,
  base: -0.03,
  perNotes: 0.04,
  mostNotes: 10_000,
  perRivals: 0.1,
  mostRivals: 50,
  perMissingWord: 0.05,
  mostMissingWords: 6,
  ofWordsAlone: 0.12,
};
const RIVAL_REACH = 0.2;
const RIVALS_COUNTED = 200;
const COVERAGE_AS_EVIDENCE = 0.2;
const SURE_COVERAGE = 0.9;

/** A cosine similarity on the scale that all models share. */
export const meaningOf = (similarity, { unrelated, related }) =>
  (MEANING_OF_AN_ANSWER * (similarity - unrelated)) / (related - unrelated);

/** About how many of a note's windows, given closest first, come as close to the query as one with this `meaning`. */
export const rivalsOf = (meaning, windows) =>
  windows
    .slice(0, RIVALS_COUNTED)
    .reduce((sum, other) => sum + Math.min(1, Math.exp((other.meaning - meaning) / RIVAL_REACH)), 0);

/**
 * Judges passages for one query. A passage has a `meaning`, the `coverage` of the query's words in its text, the `bm25`
 * of its whole note, and its `rivals` there.
 * @param {object} query from `parseQuery`
 * @param {{ weights: Map<string, number>, fluency: number, notes: number }} context the rarity of each term, how well
 *   the model reads the query's language, and how many notes the vault has
 */
export const createScorer = (query, { weights, fluency, notes }) => {
  const asked = new Map(query.clauses.map(({ term, weight }) => [term, weight * weights.get(term)]));
  const total = [...asked.values()].reduce((sum, weight) => sum + weight, 0);
  // The query's weight counted in words that no note holds, which are the rarest.
  const rareWords = total / Math.log(2 * notes + 2);

  const chanceOf = ({ coverage, rivals }) =>
    Math.max(
      CHANCE.least,
      CHANCE.base +
        CHANCE.perNotes * Math.log(Math.min(notes, CHANCE.mostNotes)) +
        CHANCE.perRivals * Math.log(Math.min(rivals, CHANCE.mostRivals)) +
        CHANCE.perMissingWord * Math.min((1 - coverage) * rareWords, CHANCE.mostMissingWords),
    );
  const byFluency = (understood, foreign) => fluency * understood + (1 - fluency) * foreign;

  return {
    /** The share of the query's words that `text` holds, the rare ones counting most. */
    coverageOf(text) {
      const found = new Set(termsOf(text).filter((term) => asked.has(term)));
      return [...found].reduce((sum, term) => sum + asked.get(term), 0) / total;
    },

    /**
     * Orders passages. Shared words multiply meaning, and count by their square, so that one word in common does not
     * lift a note above an answer in other words.
     */
    scoreOf({ meaning, coverage, bm25 }) {
      const words = COVERAGE_SHARE * coverage + ((1 - COVERAGE_SHARE) * bm25) / total / STRONG_BM25;
      return byFluency(Math.max(0, meaning) * (1 + words ** 2), words) + WORDS_ALONE * words ** 2;
    },

    /** From 0 to 1, and exactly `CUT_OFF` when the passage is as close to the query as chance would bring one. */
    relevanceOf(passage) {
      const { meaning, coverage, bm25 } = passage;
      const evidence = byFluency(meaning + COVERAGE_AS_EVIDENCE * coverage, coverage + bm25 / total);
      const odds = Math.max(evidence / byFluency(chanceOf(passage), CHANCE.ofWordsAlone), coverage / SURE_COVERAGE);
      return (odds * CUT_OFF) / (odds * CUT_OFF + 1 - CUT_OFF);
    },
  };
};
