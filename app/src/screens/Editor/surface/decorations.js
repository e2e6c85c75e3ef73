import { syntaxTree } from '@codemirror/language';
import { countColumn } from '@codemirror/state';
import { Decoration, ViewPlugin, WidgetType } from '@codemirror/view';

import { element } from './dom';
import { pictureOf } from './images';
import { isMissing, linkStatus, targetOf } from './links';

/** A destination longer than this is shortened while the caret is on another line. */
const LONGEST_SHOWN_ADDRESS = 24;
const TAB_COLUMNS = 4;
/** A bullet, a box and `1.` are all drawn this wide, with their space, so that the texts of a list line up. */
const MARKER_COLUMNS = 3;
const LIST_PREFIX = /^([\s>]*)(?:([-*+])|\d+[.)])[ \t]+(\[[ xX]\][ \t])?/;

const TABLE_PADDING = /[ ]{3,}|-{5,}/g;

const mark = (className) => Decoration.mark({ class: className });
const lineClass = (className) => Decoration.line({ class: className });
const each = (names, decoration) => Object.fromEntries(names.map((name) => [name, decoration]));

const SYNTAX = mark('md-syntax');
const LINK = mark('md-link');
const MISSING_LINK = mark('md-link md-missing');
const MARKER = Decoration.mark({ class: 'md-marker', inclusiveStart: true });
const BULLET = mark('md-bullet');
const HIDDEN = mark('md-hidden');
const DONE = mark('md-done');
const BOXES = { done: mark('md-box md-ticked'), open: mark('md-box') };

/** How the syntax tree's nodes are drawn: over their text, or over each of their lines. */
const MARKS = {
  ...each(['CodeMark', 'EmphasisMark', 'HeaderMark', 'HighlightMark', 'QuoteMark', 'StrikethroughMark'], SYNTAX),
  ...each(['CodeInfo', 'Comment', 'CommentBlock', 'HorizontalRule', 'HTMLTag', 'TableDelimiter'], SYNTAX),
  ...each(['StrongEmphasis', 'TableHeader'], mark('md-strong')),
  Emphasis: mark('md-emphasis'),
  Hashtag: mark('md-tag'),
  Highlight: mark('md-highlight'),
  InlineCode: mark('md-code'),
  Strikethrough: mark('md-strike'),
};
const LINES = Object.assign(
  { Blockquote: lineClass('md-quote') },
  each(['HTMLBlock', 'Table'], lineClass('md-fixed')),
  each(
    ['CodeBlock', 'FencedCode', 'Frontmatter'],
    Decoration.line({ attributes: { spellcheck: 'false' }, class: 'md-block' }),
  ),
  ...[1, 2, 3, 4, 5, 6].map((n) => each([`ATXHeading${n}`, `SetextHeading${n}`], lineClass(`md-heading md-h${n}`))),
);

class ShortAddress extends WidgetType {
  toDOM() {
    return element('span', { className: 'md-syntax md-address' }, '](…)');
  }

  ignoreEvent() {
    return false;
  }
}

const SHORT_ADDRESS = Decoration.replace({ widget: new ShortAddress() });
const LEFT_OUT = Decoration.replace({});

/** A table that was padded to line up on a wide screen would wrap into a blur, so its padding shows only at the caret. */
const dropPadding = ({ add, caret }, line) => {
  if (caret >= line.from && caret <= line.to) return;
  for (const { 0: run, index } of line.text.matchAll(TABLE_PADDING)) {
    add(LEFT_OUT, line.from + index + (run[0] === '-' ? '---' : ' ').length, line.from + index + run.length);
  }
};

/** The nodes that take more than one decoration. Each gets `{ add, caret, state }` and the node. */
const DRAWERS = {
  /** Wrapped lines of an item hang under its text, so the marker gets a known width in a fixed-pitch font. */
  ListMark: ({ add, caret, state }, { from }) => {
    const line = state.doc.lineAt(from);
    const [prefix, indent, bullet, box] = LIST_PREFIX.exec(line.text) ?? [];
    if (line.from + indent?.length !== from) return;

    const end = line.from + prefix.length;
    const isDrawn = bullet && !(box && caret >= line.from && caret < end);
    const columns = isDrawn ? countColumn(indent, TAB_COLUMNS) + MARKER_COLUMNS : countColumn(prefix, TAB_COLUMNS);
    add(Decoration.line({ attributes: { style: `--columns: ${columns}` }, class: 'md-item' }), line.from);
    add(MARKER, line.from, end);
    if (!isDrawn) return;
    if (!box) return add(BULLET, from, from + 1);

    const isDone = !box.startsWith('[ ]');
    add(HIDDEN, from, end - box.length);
    add(isDone ? BOXES.done : BOXES.open, end - box.length, end - 1);
    if (isDone) add(DONE, end, line.to);
  },

  Wikilink: ({ add, state }, node) => {
    const source = state.sliceDoc(node.from, node.to);
    const inside = node.from + source.indexOf('[[') + '[['.length;
    if (source.startsWith('!')) add(pictureOf(source), node.to);
    add(SYNTAX, node.from, inside);
    add(isMissing(state, targetOf(state, node)) ? MISSING_LINK : LINK, inside, node.to - ']]'.length);
    add(SYNTAX, node.to - ']]'.length, node.to);
  },

  Link: ({ add, caret, state }, { from, node, to }) => {
    const [open, close] = node.getChildren('LinkMark');
    // Brackets with no destination are ordinary text.
    if (close.to === to) return;

    const line = state.doc.lineAt(close.from);
    const isShortened =
      to - close.to > LONGEST_SHOWN_ADDRESS && to <= line.to && (caret < line.from || caret > line.to);
    add(SYNTAX, from, open.to);
    add(LINK, open.to, close.from);
    add(isShortened ? SHORT_ADDRESS : SYNTAX, close.from, to);
  },

  Image: (canvas, node) => {
    DRAWERS.Link(canvas, node);
    canvas.add(pictureOf(canvas.state.sliceDoc(node.from, node.to)), node.to);
  },

  URL: ({ add }, { from, node, to }) => {
    if (!/^(Link|Image)$/.test(node.parent.name)) add(LINK, from, to);
  },
};

const decorate = ({ hasFocus, state, visibleRanges }) => {
  const { doc } = state;
  const ranges = [];
  const add = (decoration, from, to) => from !== to && ranges.push(decoration.range(from, to));
  const canvas = { add, caret: hasFocus ? state.selection.main.head : -1, state };

  const addLines = (name, from, to) => {
    for (let at = from; at <= to; at = doc.lineAt(at).to + 1) {
      add(LINES[name], doc.lineAt(at).from);
      if (name === 'Table') dropPadding(canvas, doc.lineAt(at));
    }
  };

  for (const visible of visibleRanges) {
    const enter = (node) => {
      const { from, name, to } = node;
      if (MARKS[name]) add(MARKS[name], from, to);
      else if (LINES[name]) addLines(name, Math.max(from, visible.from), Math.min(to, visible.to));
      else DRAWERS[name]?.(canvas, node);
    };
    syntaxTree(state).iterate({ ...visible, enter });
  }
  return Decoration.set(ranges, true);
};

/** Styles the Markdown in view. Its marks stay where they were typed, dimmed, so text never jumps under a finger. */
export const markdownStyling = ViewPlugin.define(
  (view) => ({
    decorations: decorate(view),

    update({ focusChanged, selectionSet, startState, state, viewportChanged }) {
      const isReparsed = syntaxTree(state) !== syntaxTree(startState);
      const isRelinked = state.field(linkStatus) !== startState.field(linkStatus);
      if (focusChanged || selectionSet || viewportChanged || isReparsed || isRelinked)
        this.decorations = decorate(view);
    },
  }),
  { decorations: (plugin) => plugin.decorations },
);
