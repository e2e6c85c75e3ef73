import { stemOf, withoutMd } from '../paths.js';
import { compareText, firstSorted } from './records.js';
import { foldText } from '../search/fold.js';

const RANK = { exact: 0, start: 1, wordStart: 2, inside: 3, words: 4, path: 5, letters: 6, none: 7 };
const WORD_BREAK = /[\s\p{P}\p{S}]/u;

const hasLettersInOrder = (name, letters) => {
  let from = 0;
  return letters.every((letter) => (from = name.indexOf(letter, from) + 1) > 0);
};

const rankName = (name, { text, words, letters }) => {
  const index = name.indexOf(text);
  if (index === 0) return name.length === text.length ? RANK.exact : RANK.start;
  if (index > 0) return WORD_BREAK.test(name[index - 1]) ? RANK.wordStart : RANK.inside;
  if (!hasLettersInOrder(name, letters)) return words.length > 1 && hasAll(name, words) ? RANK.words : RANK.none;
  return hasAll(name, words) ? RANK.words : RANK.letters;
};

const hasAll = (text, words) => words.every((word) => text.includes(word));

/** Folded once per record, which lasts as long as its names do. */
const spellingsOf = (record) => {
  if (record.spellings) return record.spellings;
  const { path, title, aliases = [] } = record.entry;
  const names = [...new Set([title ?? '', stemOf(path), ...aliases].map(foldText))];
  record.spellings = { lines: ['', ...names].join('\n'), names, path: foldText(withoutMd(path)) };
  return record.spellings;
};

const rankOf = (record, query) => {
  const { names, path } = spellingsOf(record);
  let rank = RANK.none;
  for (const name of names) rank = Math.min(rank, rankName(name, query));
  return rank > RANK.path && hasAll(path, query.words) ? RANK.path : rank;
};

/** Each keeps the notes of the best ranks, down to some rank. The first that keeps enough spares the costlier ones. */
const SIEVES = [
  (record, { start }) => spellingsOf(record).lines.includes(start),
  (record, { text }) => spellingsOf(record).lines.includes(text),
  (record, query) => rankOf(record, query) < RANK.none,
];

/** Finds the best of `notes` for a part of a title, file name, alias or path, whatever its case and accents. */
export const createFinder = (notes) => {
  const lastKept = new Map();

  // A further letter can only narrow what a sieve kept.
  const sift = (sieve, query) => {
    const last = lastKept.get(sieve);
    const kept = (last && query.text.startsWith(last.text) ? last.kept : notes).filter((note) => sieve(note, query));
    lastKept.set(sieve, { kept, text: query.text });
    return kept;
  };

  return (partOfName, count) => {
    const text = foldText(withoutMd(partOfName.trim()));
    const words = text.split(/\s+/);
    const query = { text, words, letters: [...words.join('')], start: `\n${text}` };

    let kept;
    SIEVES.some((sieve) => (kept = sift(sieve, query)).length >= count);
    const matches = kept.map((record) => ({
      record,
      rank: rankOf(record, query),
      length: record.spellings.names[0].length,
    }));

    const byFit = (a, b) => a.rank - b.rank || a.length - b.length || compareText(a.record.key, b.record.key);
    return firstSorted(matches, count, byFit).map(({ record }) => record.entry);
  };
};
