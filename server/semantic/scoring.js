import { isEnglish } from './fluency.js';
import { termsOf } from '../../core/search/index.js';

/** A passage whose relevance is under this does not answer the question. */
export const CUT_OFF = 0.3;

/** Meaning is 0 where the model scores unrelated notes, and this where it scores an answer in other words. */
const MEANING_OF_AN_ANSWER = 0.41;

const NOTE_SHARE = 1 / 3;
const COVERAGE_SHARE = 0.6;
/** BM25 over the query's weight, for a note that uses every word of the query a few times. */
const STRONG_BM25 = 1.3;
const WORDS_WITH_MEANING = 2;
const WORDS_ALONE = 0.15;

/** What chance alone gives the best passage, in meaning. */
const CHANCE = {
  least: 0.2,
  /** In multiples of the vault's noise. A passage that lacks many of the query's rare words needs more meaning. */
  ofNoise: 0.45,
  perMissingWords: 0.8,
  /** Among thousands of notes some are near any subject, so the best must reach more, or stand clear of the crowd. */
  perNotes: 0.05,
  mostByNotes: 0.45,
  overTheCrowd: 0.2,
  /** In a language that the model does not read, as coverage and BM25. */
  ofWordsAlone: 0.25,
  /** A rare word such as "insomnia" looks foreign, but is not if it comes this much closer to an English passage. */
  moreIfSpelt: 0.1,
};
const COVERAGE_AS_EVIDENCE = 0.2;
const SURE_COVERAGE = 0.9;

/** A cosine similarity on the scale that all models share. */
export const meaningOf = (similarity, { unrelated, related }) =>
  (MEANING_OF_AN_ANSWER * (similarity - unrelated)) / (related - unrelated);

/** A long note has many chances of one close passage, so the similarity of the whole note counts too. */
export const inContext = (ofPassage, ofNote = ofPassage) => (1 - NOTE_SHARE) * ofPassage + NOTE_SHARE * ofNote;

/**
 * Judges passages for one query. A passage has a `meaning`, the `coverage` of the query's words in its `text`, and
 * the `bm25` of its whole note.
 * @param {object} query from `parseQuery`
 * @param {object} context
 * @param {Map<string, number>} context.weights the rarity of each term
 * @param {number} context.fluency how well the model reads the query's language
 * @param {number} context.notes how many the vault has
 * @param {number} context.noise the meaning that an unrelated question usually finds in this vault
 * @param {number} context.crowd the meaning that many of its notes reach for this query
 */
export const createScorer = (query, { weights, fluency, notes, noise, crowd }) => {
  const asked = new Map(query.clauses.map(({ term, weight }) => [term, weight * weights.get(term)]));
  const total = [...asked.values()].reduce((sum, weight) => sum + weight, 0);
  // The query's weight counted in words that no note holds, which are the rarest.
  const rareWords = total / Math.log(2 * notes + 2);

  const byNotes = Math.min(CHANCE.perNotes * Math.log1p(notes), CHANCE.mostByNotes, crowd + CHANCE.overTheCrowd);
  const chanceOf = (coverage) => {
    const byNoise = noise * (CHANCE.ofNoise + CHANCE.perMissingWords * Math.log1p((1 - coverage) * rareWords));
    return Math.max(CHANCE.least, byNotes, byNoise);
  };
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
      return byFluency(Math.max(0, meaning) * (1 + WORDS_WITH_MEANING * words ** 2), words) + WORDS_ALONE * words ** 2;
    },

    /** From 0 to 1, and exactly `CUT_OFF` when the passage is as close to the query as chance would bring one. */
    relevanceOf({ text, meaning, coverage, bm25 }) {
      const chance = chanceOf(coverage);
      const evidence = byFluency(meaning + COVERAGE_AS_EVIDENCE * coverage ** 2, coverage + bm25 / total);
      const odds = Math.max(
        evidence / byFluency(chance, CHANCE.ofWordsAlone),
        coverage / SURE_COVERAGE,
        isEnglish(text) ? meaning / byFluency(chance, chance + CHANCE.moreIfSpelt) : 0,
      );
      return (odds * CUT_OFF) / (odds * CUT_OFF + 1 - CUT_OFF);
    },
  };
};
