import { markdownLanguage } from '@codemirror/lang-markdown';
import { Language } from '@codemirror/language';
import { Compartment, EditorState } from '@codemirror/state';
import { matchTag } from 'markdown-vault/core';
import { matchWikilink, wikilinksIn } from 'markdown-vault/core/markdown/wikilink.js';

import { frontmatterEnd } from './frontmatter';

/** Past this many characters parsing slows typing, so the note is edited as plain text. */
const LONGEST_PARSED = 500_000;
const CLOSING_FENCE = /^(?:---|\.\.\.)[ \t]*$/;

const claim = (context, name, from, length) => context.addElement(context.elt(name, from, from + length));

const HIGHLIGHT = { mark: 'HighlightMark', resolve: 'Highlight' };

const VAULT_SYNTAX = {
  defineNodes: ['Hashtag', 'Highlight', 'HighlightMark', 'Wikilink'],
  parseInline: [
    {
      name: 'Wikilink',
      before: 'Link',
      parse: (context, next, at) => {
        const isEmbed = next === '!'.charCodeAt(0);
        if (!isEmbed && next !== '['.charCodeAt(0)) return -1;
        const link = matchWikilink(context.text, at - context.offset + Number(isEmbed));
        return link ? claim(context, 'Wikilink', at, link.end + context.offset - at) : -1;
      },
    },
    {
      name: 'Highlight',
      parse: (context, next, at) => {
        if (next !== '='.charCodeAt(0) || context.char(at + 1) !== next) return -1;
        const [opens, closes] = [at + 2, at - 1].map((beside) => /[^\s=]/.test(context.slice(beside, beside + 1)));
        return context.addDelimiter(HIGHLIGHT, at, at + 2, opens, closes);
      },
    },
    {
      name: 'Hashtag',
      parse: (context, next, at) => {
        const name = next === '#'.charCodeAt(0) && matchTag(context.text, at - context.offset);
        return name ? claim(context, 'Hashtag', at, name.length + 1) : -1;
      },
    },
  ],
};

// A block parser cannot look ahead for the closing fence, so this one is used only on notes that are known to have it.
const FRONTMATTER_SYNTAX = {
  defineNodes: [{ block: true, name: 'Frontmatter' }],
  parseBlock: [
    {
      name: 'Frontmatter',
      before: 'HorizontalRule',
      parse: (context, line) => {
        if (context.lineStart > 0) return false;
        const links = [];
        while (context.nextLine() && !CLOSING_FENCE.test(line.text)) {
          const at = context.lineStart;
          links.push(...wikilinksIn(line.text).map(({ end, start }) => context.elt('Wikilink', at + start, at + end)));
        }
        context.addElement(context.elt('Frontmatter', 0, context.lineStart + line.text.length, links));
        context.nextLine();
        return true;
      },
    },
  ],
};

const markdownWith = (...syntax) =>
  new Language(markdownLanguage.data, markdownLanguage.parser.configure(syntax), [], 'markdown');

const PLAIN_TEXT = [];
const MARKDOWN = markdownWith(VAULT_SYNTAX);
const MARKDOWN_WITH_FRONTMATTER = markdownWith(VAULT_SYNTAX, FRONTMATTER_SYNTAX);

const languageFor = (doc, hasFrontmatter) => {
  if (doc.length > LONGEST_PARSED) return PLAIN_TEXT;
  return hasFrontmatter ? MARKDOWN_WITH_FRONTMATTER : MARKDOWN;
};

/** Markdown with wikilinks, tags and frontmatter, as `core` reads them. It follows the note as that changes. */
export const noteLanguage = (doc) => {
  const slot = new Compartment();
  const follow = EditorState.transactionExtender.of(({ docChanged, newDoc, startState }) => {
    const next = docChanged && languageFor(newDoc, frontmatterEnd(newDoc) > 0);
    return next && next !== slot.get(startState) ? { effects: slot.reconfigure(next) } : null;
  });
  return [slot.of(languageFor(doc, frontmatterEnd(doc) > 0)), follow];
};
