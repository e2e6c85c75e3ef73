import { createParser } from './syntax.js';

const LINE_END = /\r\n?|\n/g;

// Styling changes neither what is code nor what is a link, so its rules are left out.
const TAG_AND_LINK_RULES = [
  'text',
  'linkify',
  'escape',
  'backticks',
  'wikilink',
  'tag',
  'math',
  'bracket_limit',
  'link',
  'image',
  'autolink',
  'html_inline',
];

/** The offset at which each line of `text` starts. */
export const lineStartsOf = (text) => {
  const starts = [0];
  for (LINE_END.lastIndex = 0; LINE_END.test(text);) starts.push(LINE_END.lastIndex);
  return starts;
};

/**
 * Takes the place of markdown-it's token array, so that a huge table is never held as millions of tokens. The parser
 * fills a token in after pushing it, so each is handed on when the next arrives.
 */
const streamTokens = (produce, consume) => {
  let last;
  const push = (token) => {
    if (last) consume(last);
    last = token;
  };
  produce({ length: 0, push });
  push();
};

/**
 * markdown-it gives inline tokens no position. It strips indents, quote marks and cell borders from a block's text but
 * never a `[`, `%` or `<`, so the nth of those in the text is the nth in the source from the block's first line.
 */
const createLocator = (source) => {
  const marks = /[[%<]/g;
  const after = (text, from) => {
    marks.lastIndex = from;
    return marks.test(text) ? marks.lastIndex : Infinity;
  };
  let lineStarts;
  let line = 0;
  let texts = [];
  let inText = 0;
  let inSource;

  return {
    startLine: (number) => {
      [line, texts, inText, inSource] = [number, [], 0, undefined];
    },
    addText: (text) => texts.push(text),
    /** The source offset of the mark at `index` of the newest text. Calls must move forward. */
    locate: (index) => {
      inSource ??= (lineStarts ??= lineStartsOf(source))[line];
      texts.forEach((text, position) => {
        const newest = position === texts.length - 1;
        for (let next; (next = after(text, inText)) <= (newest ? index + 1 : text.length); inText = next) {
          inSource = after(source, inSource);
        }
        if (!newest) inText = 0;
      });
      texts = texts.slice(-1);
      return inSource - 1;
    },
  };
};

const scan = (md, source, hint, visit) => {
  const env = {};
  const locator = createLocator(source);

  const visitInline = (token) => visit(token, () => locator.locate(token.meta.index));
  const visitBlock = (token) => {
    // Cells have no line of their own, and count on from the start of their row.
    if (token.map) locator.startLine(token.map[0]);
    if (token.type === 'comment_block') {
      locator.addText('<');
      visit({ type: 'comment_mark' }, () => locator.locate(0));
    }
    if (token.type !== 'inline') return;
    locator.addText(token.content);
    if (!hint.test(token.content)) return;
    streamTokens((tokens) => md.inline.tokenize(new md.inline.State(token.content, md, env, tokens)), visitInline);
  };

  const normalized = source.replace(/\r\n?/g, '\n').replaceAll('\0', '\ufffd');
  streamTokens((tokens) => md.block.parse(normalized, md, env, tokens), visitBlock);
};

/**
 * Makes a function that visits the inline tokens of Markdown without frontmatter, in order and outside code. With each
 * comes `locate`, which gives the source offset of a wikilink or a comment mark.
 * @param {RegExp} hint only blocks that match it are parsed further
 * @param {string[]} [rules] the inline rules to use
 * @returns {(source: string, visit: (token: object, locate: () => number) => void) => void}
 */
export const createScanner = (hint, rules = TAG_AND_LINK_RULES) => {
  let md;
  return (source, visit) => {
    if (!hint.test(source)) return;
    if (!md) (md = createParser()).inline.ruler.enableOnly(rules);
    scan(md, source, hint, visit);
  };
};
