// `[[1]](https://…)` is a Markdown link whose text is a bracketed citation.
const WIKILINK = /\[\[(?!\[)((?:(?!\[\[|\]\])[^\r\n]){1,2048})\]\](?!\((?:https?:|#))/y;
// Inside a table the bar before an alias is escaped.
const ALIAS_BAR = /\\?\|/;
const NESTED_LIST = /^[^[]*\]/;

/**
 * @typedef {object} Wikilink
 * @property {string} target empty for a link within the note
 * @property {string | null} anchor a heading, or `^id` for a block
 * @property {string | null} alias
 * @property {boolean} embed
 * @property {number} start includes the `!` of an embed
 * @property {number} end
 * @property {number} targetStart
 * @property {number} targetEnd
 */

/**
 * The wikilink whose `[[` is at `index`.
 * @returns {Wikilink | undefined}
 */
export const matchWikilink = (text, index) => {
  WIKILINK.lastIndex = index;
  const inner = WIKILINK.exec(text)?.[1];
  if (!inner) return undefined;

  const bar = ALIAS_BAR.exec(inner);
  const [spelt, ...headings] = (bar ? inner.slice(0, bar.index) : inner).split('#');
  const target = spelt.trim();
  const anchor = headings.join('#').trim() || null;
  if ((!target && !anchor) || NESTED_LIST.test(target)) return undefined;

  const embed = text[index - 1] === '!' && text[index - 2] !== '\\';
  const targetStart = index + 2 + spelt.indexOf(target);
  return {
    target,
    anchor,
    alias: (bar && inner.slice(bar.index + bar[0].length).trim()) || null,
    embed,
    start: embed ? index - 1 : index,
    end: index + inner.length + 4,
    targetStart,
    targetEnd: targetStart + target.length,
  };
};

/** Every wikilink in text that is not Markdown, such as a frontmatter value. */
export const wikilinksIn = (text) => {
  const links = [];
  for (let index = text.indexOf('[['); index >= 0; index = text.indexOf('[[', index + 1)) {
    const link = matchWikilink(text, index);
    if (link) links.push(link);
  }
  return links;
};
