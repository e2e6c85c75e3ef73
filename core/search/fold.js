const ASCII = /^[\0-\x7f]*$/;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, soft hyphens and emoji style selectors.
// The marks of kana, Thai and Indic scripts make different words, so they stay.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\u00ad\u0640]|\ufe0e|\ufe0f/g;
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', þ: 'th', ł: 'l', ı: 'i', ς: 'σ', '’': "'" };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text as search compares it: without letter case, accents, ligatures or width. */
export const foldText = (text) =>
  ASCII.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter])
        .normalize('NFC');
