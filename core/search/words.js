import { stemmer } from 'stemmer';

/** What a character is to search. Unspaced scripts are searched by characters and pairs, having no word breaks. */
export const KIND = { gap: 1, letter: 2, unspaced: 3, emoji: 4 };

/** Anything longer is data, such as an inlined image. */
export const MAX_WORD_LENGTH = 80;

const UNSPACED =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}ー]/u;
const LETTER = /[\p{L}\p{N}\p{M}]/u;
const EMOJI = /\p{Extended_Pictographic}/u;
const ENGLISH = /^[a-z]+$/;
const MAX_REMEMBERED_STEMS = 50_000;
const CODE_POINTS = 0x110000;

const kinds = new Uint8Array(CODE_POINTS);
const stems = new Map();

const classify = (character) => {
  if (LETTER.test(character)) return UNSPACED.test(character) ? KIND.unspaced : KIND.letter;
  return EMOJI.test(character) ? KIND.emoji : KIND.gap;
};

/** The kind of a code point. */
export const kindOf = (code) => kinds[code] || (kinds[code] = classify(String.fromCodePoint(code)));

/** The kind of the character that covers `index`. Outside the text lies a gap. */
export const kindAt = (text, index) => {
  if (index < 0 || index >= text.length) return KIND.gap;
  const before = index > 0 ? text.codePointAt(index - 1) : 0;
  return kindOf(before > 0xffff ? before : text.codePointAt(index));
};

/** Where the run of one kind that starts at `index` ends. */
export const endOfRun = (text, index, kind) => {
  let end = index;
  while (end < text.length) {
    const code = text.codePointAt(end);
    if (kindOf(code) !== kind) break;
    end += code > 0xffff ? 2 : 1;
  }
  return end;
};

/** The term of a folded word: its Porter stem if it could be English, and otherwise itself. */
export const stemWord = (word) => {
  let stem = stems.get(word);
  if (stem !== undefined) return stem;
  if (stems.size >= MAX_REMEMBERED_STEMS) stems.clear();
  // A substring would keep its whole note in memory for as long as the term lives.
  const copy = word.split('').join('');
  stem = ENGLISH.test(copy) ? stemmer(copy) : copy;
  stems.set(copy, stem);
  return stem;
};
