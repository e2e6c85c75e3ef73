import { splitsPair } from '../text.js';

// Short runs keep offsets cheap to trace back. A run takes in the marks and jamo that complete its last character.
const NON_ASCII_RUN = /[^\0-\x7f]{1,32}(?:[\udc00-\udfff]|[\u3099-\u309a]|[\uff9e-\uff9f]|[\u1160-\u11ff]){0,4}/g;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, soft hyphens and emoji style selectors.
// The marks of kana, Thai and Indic scripts make different words, so they stay.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\u00ad\u0640]|\ufe0e|\ufe0f/g;
// These would decompose into letters and join the word before them.
const TRADE_MARKS = /[™℠]/g;
const PLAIN = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‐': '-',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
// Most Chinese text, which folding leaves as it is.
const ONLY_HAN = /^[\u4e00-\u9fff、。]+$/;

const foldRun = (run) =>
  ONLY_HAN.test(run)
    ? run
    : run
        .replace(TRADE_MARKS, ' ')
        .normalize('NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(NOT_PLAIN, (letter) => PLAIN[letter])
        .normalize('NFC');

/** Text as search compares it: without letter case, accents, ligatures or width. */
export const foldText = (text) => text.replace(NON_ASCII_RUN, foldRun).toLowerCase();

/**
 * Folds text and keeps the way back.
 * @returns {{ folded: string, originalOffset: (offset: number) => number }} an accent stays with its letter
 */
export const foldTraceably = (text) => {
  const changed = [];
  let growth = 0;
  const folded = text
    .replace(NON_ASCII_RUN, (run, start) => {
      const result = foldRun(run);
      if (result !== run) changed.push({ run, start, foldedStart: start + growth, length: result.length });
      growth += result.length - run.length;
      return result;
    })
    .toLowerCase();

  const originalOffset = (offset) => {
    const change = changed.findLast(({ foldedStart }) => foldedStart <= offset);
    if (!change) return offset;
    const { run, start, foldedStart, length } = change;
    const inside = offset - foldedStart;
    if (inside >= length) return start + run.length + inside - length;
    let taken = 0;
    while (foldRun(run.slice(0, taken + 1)).length <= inside) taken += 1;
    return splitsPair(run, taken) ? start + taken - 1 : start + taken;
  };
  return { folded, originalOffset };
};
