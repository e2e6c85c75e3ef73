import { syntaxTree } from '@codemirror/language';
import { countColumn } from '@codemirror/state';
import { Decoration, ViewPlugin, WidgetType } from '@codemirror/view';

import { element } from './dom';
import { isMissing, linkStatus, targetOf } from './links';

/** A destination longer than this is shortened while the caret is on another line. */
const LONGEST_SHOWN_URL = 24;
const TAB_COLUMNS = 4;
const LIST_PREFIX = /^[\s>]*(?:[-*+]|\d+[.)])[ \t]+(?:\[[ xX]\][ \t])?/;

const mark = (className) => Decoration.mark({ class: className });
const lineClass = (className) => Decoration.line({ class: className });

const SYNTAX = mark('md-syntax');
const MARKS = {
  ...Object.fromEntries(
    'CodeInfo CodeMark CommentBlock Comment EmphasisMark HeaderMark HorizontalRule HTMLTag LinkMark LinkTitle QuoteMark StrikethroughMark TableDelimiter'
      .split(' ')
      .map((name) => [name, SYNTAX]),
  ),
  Emphasis: mark('md-emphasis'),
  Hashtag: mark('md-tag'),
  InlineCode: mark('md-code'),
  Strikethrough: mark('md-strike'),
  StrongEmphasis: mark('md-strong'),
  TableHeader: mark('md-strong'),
};

const HEADINGS = [1, 2, 3, 4, 5, 6].flatMap((level) =>
  ['ATX', 'Setext'].map((kind) => [`${kind}Heading${level}`, lineClass(`md-heading md-h${level}`)]),
);
const CODE_LINE = Decoration.line({ attributes: { spellcheck: 'false' }, class: 'md-block' });
const LINES = {
  ...Object.fromEntries(HEADINGS),
  Blockquote: lineClass('md-quote'),
  CodeBlock: CODE_LINE,
  FencedCode: CODE_LINE,
  Frontmatter: CODE_LINE,
  Table: lineClass('md-table'),
};

class Ellipsis extends WidgetType {
  eq() {
    return true;
  }

  toDOM() {
    return element('span', { className: 'md-syntax' }, '…');
  }

  ignoreEvent() {
    return false;
  }
}

const SHORT_URL = Decoration.replace({ widget: new Ellipsis() });
const LINK = mark('md-link');
const MISSING_LINK = mark('md-link md-missing');
const BULLET = mark('md-bullet');
const HIDDEN = mark('md-hidden');
const DONE = mark('md-done');
const BOXES = { done: mark('md-box md-ticked'), open: mark('md-box') };

/** Wrapped lines of an item hang under its text, so the marker gets a known width in a fixed-pitch font. */
const decorateItem = (add, line, markFrom, caret) => {
  const prefix = LIST_PREFIX.exec(line.text)?.[0];
  if (!prefix || !/^[\s>]*$/.test(prefix.slice(0, markFrom - line.from))) return;

  const end = line.from + prefix.length;
  const isBullet = !/\d/.test(prefix);
  const box = prefix.endsWith('] ') && isBullet ? end - '[ ] '.length : undefined;
  const isDrawn = caret < line.from || caret >= end;
  const hidden = box && isDrawn ? box - markFrom + 1 : 0;

  const style = `--columns: ${countColumn(prefix, TAB_COLUMNS) - hidden}`;
  add(Decoration.line({ attributes: { style }, class: 'md-item' }), line.from);
  add(Decoration.mark({ class: 'md-marker', inclusiveStart: true }), line.from, end);
  if (!isDrawn || !isBullet) return;
  if (!box) return add(BULLET, markFrom, markFrom + 1);

  const isDone = !prefix.endsWith('[ ] ');
  add(HIDDEN, markFrom, box);
  add(isDone ? BOXES.done : BOXES.open, box, end - 1);
  if (isDone && end < line.to) add(DONE, end, line.to);
};

const decorate = ({ hasFocus, state, visibleRanges }) => {
  const { doc } = state;
  const caret = hasFocus ? state.selection.main.head : -1;
  const caretLine = hasFocus ? doc.lineAt(caret) : { from: -1, to: -1 };
  const ranges = [];
  const add = (decoration, from, to) => ranges.push(decoration.range(from, to));

  const enter = (visible) => (node) => {
    const { from, name, to } = node;

    if (MARKS[name]) {
      if (from < to) add(MARKS[name], from, to);
    } else if (LINES[name]) {
      for (let at = Math.max(from, visible.from); at <= Math.min(to, visible.to); at = doc.lineAt(at).to + 1) {
        add(LINES[name], doc.lineAt(at).from);
      }
    } else if (name === 'ListMark') {
      decorateItem(add, doc.lineAt(from), from, caret);
    } else if (name === 'Wikilink') {
      add(isMissing(state, targetOf(state, node)) ? MISSING_LINK : LINK, from, to);
    } else if (name === 'Link' || name === 'Image') {
      // Brackets with no destination are ordinary text.
      if (!node.node.getChild('URL') && !node.node.getChild('LinkLabel')) return false;
      add(LINK, from, to);
    } else if (name === 'URL') {
      const isDestination = doc.sliceString(from - 1, from) === '(' && /^(Link|Image)$/.test(node.node.parent.name);
      const isShortened =
        isDestination && to - from > LONGEST_SHOWN_URL && (to < caretLine.from || from > caretLine.to);
      add(isShortened ? SHORT_URL : isDestination ? SYNTAX : LINK, from, to);
    }
  };

  visibleRanges.forEach((visible) => syntaxTree(state).iterate({ ...visible, enter: enter(visible) }));
  return Decoration.set(ranges, true);
};

/** Styles the Markdown in view. Its marks stay where they were typed, dimmed, so text never jumps under a finger. */
export const markdownStyling = ViewPlugin.define(
  (view) => ({
    decorations: decorate(view),

    update(update) {
      const { startState, state } = update;
      const isStale =
        update.docChanged ||
        update.viewportChanged ||
        update.selectionSet ||
        update.focusChanged ||
        syntaxTree(state) !== syntaxTree(startState) ||
        state.field(linkStatus) !== startState.field(linkStatus);
      if (!isStale) return;

      // Rebuilding the spans around a word that a keyboard is still composing would interrupt it.
      this.decorations = view.composing ? this.decorations.map(update.changes) : decorate(view);
    },
  }),
  { decorations: (plugin) => plugin.decorations },
);
