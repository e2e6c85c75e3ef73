import { stemOf } from '../paths.js';
import { compareText, firstSorted, isNote } from './records.js';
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
  const { path, title, aliases = [] } = record.entry;
  record.spellings ??= { names: [title ?? '', stemOf(path), ...aliases].map(foldText), path: foldText(path) };
  return record.spellings;
};

/** The best notes for a part of a title, file name, alias or path, whatever its case and accents. */
export const findNotes = (records, partOfName, count) => {
  const text = foldText(partOfName.trim());
  const words = text.split(/\s+/);
  const query = { text, words, letters: [...words.join('')] };

  const matches = [];
  for (const record of records) {
    if (!isNote(record)) continue;
    const { names, path } = spellingsOf(record);
    let rank = RANK.none;
    for (const name of names) rank = Math.min(rank, rankName(name, query));
    if (rank > RANK.path && hasAll(path, words)) rank = RANK.path;
    if (rank < RANK.none) matches.push({ record, rank, length: names[0].length });
  }
  const byFit = (a, b) => a.rank - b.rank || a.length - b.length || compareText(a.record.key, b.record.key);
  return firstSorted(matches, count, byFit).map(({ record }) => record.entry);
};
