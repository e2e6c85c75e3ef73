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
// Folding a run is slow, and short ones keep coming back. Longer substrings would keep their whole note in memory.
const MAX_REMEMBERED_LENGTH = 12;
const MAX_REMEMBERED_RUNS = 20_000;

const foldedRuns = new Map();

const foldRun = (run) => {
  let folded = foldedRuns.get(run);
  if (folded !== undefined) return folded;
  if (ONLY_HAN.test(run)) return run;
  folded = run
    .replace(TRADE_MARKS, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(NOT_PLAIN, (letter) => PLAIN[letter])
    .normalize('NFC');
  if (foldedRuns.size >= MAX_REMEMBERED_RUNS) foldedRuns.clear();
  if (run.length <= MAX_REMEMBERED_LENGTH) foldedRuns.set(run, folded);
  return folded;
};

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
      const shiftsOffsets = result !== run && (run.length > 1 || result.length !== 1);
      if (shiftsOffsets) changed.push({ run, start, foldedStart: start + growth, length: result.length });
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
