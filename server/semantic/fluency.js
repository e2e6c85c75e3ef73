import { isStopWord } from '../../core/search/english.js';

/** An English model takes English at four characters a token or more, German at three, and Chinese one by one. */
const ENGLISH_TOKEN_LENGTH = 4;
/** The share of words like "my" and "what" that marks a text as English. In a few words, some may be there by chance. */
const STOP_WORDS = { ofQuery: 1 / 3, ofPassage: 0.15 };

const wordsOf = (text) => text.toLowerCase().split(/\s+/);
const stopWordShare = (words) => words.filter(isStopWord).length / words.length;

/**
 * How well an English model reads a query, from 0 to 1.
 * @param {string} text
 * @param {(word: string) => number} countTokens
 */
export const fluencyOf = (text, countTokens) => {
  const words = wordsOf(text);
  const tokens = words.reduce((sum, word) => sum + countTokens(word), 0) || 1;
  const byLength = (words.join(' ').length / tokens - 1) / (ENGLISH_TOKEN_LENGTH - 1);
  return Math.min(1, Math.max(byLength, stopWordShare(words) / STOP_WORDS.ofQuery)) ** 2;
};

export const isEnglish = (passage) => stopWordShare(wordsOf(passage)) >= STOP_WORDS.ofPassage;
