const ELEMENT = /^<(\/?)([a-z][a-z\d]*)[\s/>]/i;
const ENDS_LINE = /^(?:caption|dd|div|dt|figcaption|h[1-6]|li|p|summary|tr)$/;
const ONLY_STYLES =
  /^(?:a|abbr|b|big|blockquote|center|cite|code|col|colgroup|del|details|dl|em|figure|font|hr|i|ins|kbd|mark|ol|picture|s|small|source|span|strike|strong|sub|sup|table|tbody|tfoot|thead|tt|u|ul)$/;
const CELL = /^t[dh]$/;
const SOURCE = /\ssrc=(?:"([^"]*)"|'([^']*)'|([^\s>]+))/i;
const ALT = /\salt=(?:"([^"]*)"|'([^']*)'|([^\s>]+))/i;

const attribute = (html, pattern) => pattern.exec(html)?.slice(1).find(Boolean) ?? '';

/** The Markdown token nearest to an HTML tag. What is no known element, such as `List<String>`, is shown as text. */
const simplify = (html, { md, Token }) => {
  const token = (type, content = '') => Object.assign(new Token(type, '', 0), { content });
  const [, closes, spelt = ''] = ELEMENT.exec(html) ?? [];
  const name = spelt.toLowerCase();
  const source = name === 'img' && md.utils.unescapeAll(attribute(html, SOURCE));

  if (source)
    return Object.assign(token('image'), { attrs: [['src', source]], children: [token('text', attribute(html, ALT))] });
  if (name === 'br') return token('hardbreak');
  if (ENDS_LINE.test(name)) return closes && token('softbreak');
  if (CELL.test(name)) return closes && token('text', ' ');
  return !ONLY_STYLES.test(name) && token('text', html);
};

/** A markdown-it core rule after which no token holds HTML. */
export const simplifyHtml = (state) => {
  for (const block of state.tokens) {
    if (!block.children?.some(({ type }) => type === 'html_inline')) continue;
    const kept = [];
    let lineIsEmpty = true;
    for (const child of block.children) {
      const token = child.type === 'html_inline' ? simplify(child.content, state) : child;
      // Lines that held only tags would otherwise pile up as blank ones.
      if (!token || (token.type === 'softbreak' && lineIsEmpty)) continue;
      if (token.type !== 'text' || token.content.trim()) lineIsEmpty = token.type.endsWith('break');
      kept.push(token);
    }
    block.children = kept;
  }
};
