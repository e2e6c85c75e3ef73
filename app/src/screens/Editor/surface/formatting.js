import { startCompletion } from '@codemirror/autocomplete';
import { indentLess, indentMore } from '@codemirror/commands';
import { EditorSelection } from '@codemirror/state';

const BLOCK_MARK = /^([\s>]*)((?:[-*+]|\d+[.)]) (?:\[[ xX]\] )?|#{1,6} )?/;
const QUOTE_MARK = /^> ?/;
const DEEPEST_HEADING = '### ';

const edit = (view, spec) => {
  view.dispatch(spec, { scrollIntoView: true, userEvent: 'input.format' });
  return true;
};

/** The selection without its outer marks or spaces, since `** bold **` is not bold; or else the word at the caret. */
const rangeToWrap = (state, range, mark) => {
  if (range.empty) return state.wordAt(range.head) ?? range;
  const text = state.sliceDoc(range.from, range.to);
  const from = range.to - text.trimStart().length;
  const whole = { from, to: from + text.trim().length };
  const inner = { from: whole.from + mark.length, to: whole.to - mark.length };
  return inner.from < inner.to && isWrapped(state, inner, mark) ? inner : whole;
};

/** One star of `**bold**` is not an italic mark, though one of `***both***` is. */
const isWrapped = (state, { from, to }, mark) => {
  const before = state.sliceDoc(Math.max(0, from - 3), from);
  if (!before.endsWith(mark) || state.sliceDoc(to, to + mark.length) !== mark) return false;
  return mark !== '*' || /\*+$/.exec(before)[0].length !== 2;
};

const isAtClosingMark = (state, { empty, head }, mark) => {
  const { from, text } = state.doc.lineAt(head);
  const [before, after] = [text.slice(0, head - from), text.slice(head - from)];
  const isOpen = before.split(mark).length % 2 === 0;
  return empty && isOpen && !before.endsWith(mark) && after.startsWith(mark);
};

const toggleInline = (mark) => (view) => {
  const { state } = view;
  const size = mark.length;

  return edit(
    view,
    state.changeByRange((range) => {
      // Pressing the button again at the end of what was typed means "carry on in plain text".
      if (isAtClosingMark(state, range, mark)) return { range: EditorSelection.cursor(range.head + size) };

      const { from, to } = rangeToWrap(state, range, mark);
      const moved = (by) =>
        range.empty ? EditorSelection.cursor(range.head + by) : EditorSelection.range(from + by, to + by);

      if (!isWrapped(state, { from, to }, mark)) {
        return { changes: [from, to].map((at) => ({ from: at, insert: mark })), range: moved(size) };
      }
      return { changes: [from - size, to].map((at) => ({ from: at, to: at + size })), range: moved(-size) };
    }),
  );
};

const selectedLines = ({ doc, selection: { main } }) => {
  const first = doc.lineAt(main.from).number;
  const last = doc.lineAt(main.empty ? main.to : main.to - 1).number;
  const lines = Array.from({ length: last - first + 1 }, (_, index) => doc.line(first + index));
  const filled = lines.filter((line) => line.text.trim());
  return filled.length ? filled : lines;
};

const editLines = (view, specs) => {
  const changes = view.state.changes(specs);
  return edit(view, { changes, selection: view.state.selection.map(changes, 1) });
};

/** `markFor` gets the first line's present mark and a line's place in the selection, and gives that line's mark. */
const setBlock = (markFor) => (view) => {
  const marks = selectedLines(view.state).map((line) => {
    const [, indent, mark = ''] = BLOCK_MARK.exec(line.text);
    return { from: line.from + indent.length, mark };
  });
  return editLines(
    view,
    marks.map(({ from, mark }, index) => ({ from, to: from + mark.length, insert: markFor(marks[0].mark, index) })),
  );
};

const toggleQuote = (view) => {
  const lines = selectedLines(view.state);
  const isQuoted = lines.every((line) => QUOTE_MARK.test(line.text));
  return editLines(
    view,
    lines.map(({ from, text }) =>
      isQuoted ? { from, to: from + QUOTE_MARK.exec(text)[0].length } : { from, insert: '> ' },
    ),
  );
};

const surround = (view, open, close, caretFromEnd) => {
  const { from, to } = view.state.selection.main;
  const changes = [
    { from, insert: open },
    { from: to, insert: close },
  ];
  return edit(view, { changes, selection: { anchor: to + open.length + close.length - caretFromEnd } });
};

const toggleCode = (view) => {
  const { doc, selection } = view.state;
  const line = doc.lineAt(selection.main.from);
  if (line.length && selection.main.to <= line.to) return toggleInline('`')(view);

  const open = selection.main.from > line.from ? '\n```\n' : '```\n';
  const close = selection.main.to < doc.lineAt(selection.main.to).to ? '\n```\n' : '\n```';
  return surround(view, open, close, close.length);
};

const nextHeading = (mark) => {
  if (!mark.startsWith('#')) return '# ';
  return mark.length < DEEPEST_HEADING.length ? `#${mark}` : '';
};

/** The commands of the formatting bar, by name. */
export const FORMATS = {
  bold: toggleInline('**'),
  bullets: setBlock((mark) => (/^[-*+] $/.test(mark) ? '' : '- ')),
  code: toggleCode,
  heading: setBlock(nextHeading),
  indent: indentMore,
  italic: toggleInline('*'),
  numbers: setBlock((mark, index) => (/^\d/.test(mark) ? '' : `${index + 1}. `)),
  outdent: indentLess,
  quote: toggleQuote,
  strike: toggleInline('~~'),
  task: setBlock((mark) => (mark.includes('[') ? '' : '- [ ] ')),

  tag: (view) => {
    const { from } = view.state.selection.main;
    const isAfterWord = /\S/.test(view.state.sliceDoc(Math.max(0, from - 1), from));
    return surround(view, isAfterWord ? ' #' : '#', '', 0) && startCompletion(view);
  },
  webLink: (view) => surround(view, '[', ']()', view.state.selection.main.empty ? ']()'.length : ')'.length),
  wikilink: (view) => surround(view, '[[', ']]', ']]'.length) && startCompletion(view),
};
