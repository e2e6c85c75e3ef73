const MAX_LENGTH = 256;
const WORD = String.raw`\p{L}\p{N}\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}`;
// Accents, skin tones, joiners and the letters of regional flags only continue a character.
const CONTINUATION = String.raw`\p{M}\p{Emoji_Modifier}\u200c-\u200d\u{e0020}-\u{e007f}`;
const TAG = new RegExp(`#([${WORD}_-][${WORD}${CONTINUATION}_/-]{0,${MAX_LENGTH}})`, 'uy');
const HAS_WORD = new RegExp(`[${WORD}]`, 'u');
const NUMBER = /^\p{Nd}+$/u;
const OPENING = /(?:^|\s)([*_~=]{0,6})$/;
const LOOK_BACK = 8;

/** A tag as it is stored and compared: lower case, composed, with no `#` and no empty level. */
export const normalizeTag = (text) =>
  text
    .toLowerCase()
    .normalize('NFC')
    .replace(/^#+/, '')
    .split('/')
    .map((level) => level.trim())
    .filter(Boolean)
    .join('/');

/**
 * The name of the tag whose `#` is at `index`, as it is spelt. A tag starts a word, perhaps inside emphasis, and is
 * more than a number.
 * @returns {string | undefined}
 */
export const matchTag = (text, index) => {
  const emphasis = OPENING.exec(text.slice(Math.max(index - LOOK_BACK, 0), index))?.[1];
  if (emphasis === undefined) return undefined;
  TAG.lastIndex = index;
  const word = TAG.exec(text)?.[1];
  if (!word || word.length > MAX_LENGTH) return undefined;
  const name = word.replace(emphasis.includes('_') ? /[/_]+$/ : /\/+$/, '');
  return HAS_WORD.test(name) && !NUMBER.test(name) ? name : undefined;
};

/** The tags in a frontmatter value: a list, or one text that commas or spaces divide. */
export const tagsOfProperty = (value) => {
  const items = Array.isArray(value) ? value : [value];
  const divider = Array.isArray(value) || String(value).includes(',') ? /,|\s(?=#)/ : /\s/;
  return items
    .filter((item) => item !== null && typeof item !== 'object' && item !== undefined)
    .flatMap((item) => String(item).split(divider))
    .map((item) => normalizeTag(item.trim()))
    .filter((tag) => tag && tag.length <= MAX_LENGTH);
};
