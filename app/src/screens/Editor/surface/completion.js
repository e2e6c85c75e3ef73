import { acceptCompletion, autocompletion, pickedCompletion } from '@codemirror/autocomplete';
import { syntaxTree } from '@codemirror/language';
import { Prec } from '@codemirror/state';
import { keymap, tooltips } from '@codemirror/view';

const OPEN_LINK = /\[\[[^[\]|]*$/;
const OPEN_TAG = /(?:^|\s)#[^\s#.,;:!?()[\]{}"'`]*$/;
const REST_OF_LINK = /^([^[\]|#]*)(\]\]|[|#][^[\]]*\]\])/;
const LINK_LOOKAHEAD = 500;
const GUTTER = 16;

const isInCode = (state, offset) => {
  for (let node = syntaxTree(state).resolveInner(offset, -1); node; node = node.parent) {
    if (/^(InlineCode|FencedCode|CodeBlock)$/.test(node.name)) return true;
  }
  return false;
};

const pick = (view, completion, from, to, insert, skip = 0) =>
  view.dispatch({
    annotations: pickedCompletion.of(completion),
    changes: { from, insert, to },
    scrollIntoView: true,
    selection: { anchor: from + insert.length + skip },
    userEvent: 'input.complete',
  });

/** Inside a finished link only the target is replaced, so its heading and alias stay. */
const applyLink = (view, completion, from, to) => {
  const ahead = view.state.sliceDoc(to, Math.min(to + LINK_LOOKAHEAD, view.state.doc.lineAt(to).to));
  const rest = REST_OF_LINK.exec(ahead);
  if (rest) pick(view, completion, from, to + rest[1].length, completion.text, rest[2].length);
  else pick(view, completion, from, to, `${completion.text}]]`);
};

const applyTag = (view, completion, from, to) =>
  pick(view, completion, from, to, completion.text + (view.state.sliceDoc(to, to + 1) === ' ' ? '' : ' '));

const sourceOf = (ask) => async (context) => {
  const { explicit, pos, state } = context;
  const link = context.matchBefore(OPEN_LINK);
  const tag = !link && context.matchBefore(OPEN_TAG);
  if (!(link || tag) || isInCode(state, pos)) return null;
  // A lone # that starts a line is about to be a heading.
  if (tag?.text === '#' && !explicit) return null;

  const from = link ? link.from + '[['.length : tag.from + tag.text.indexOf('#') + 1;
  const suggestions = await ask(link ? 'suggestLinks' : 'suggestTags', state.sliceDoc(from, pos));
  return { filter: false, from, options: suggestions.map((one) => ({ ...one, apply: link ? applyLink : applyTag })) };
};

/** The list stays within the editor, clear of the header and the formatting bar. */
const spaceInside = (view) => {
  const { bottom, left, right, top } = view.dom.getBoundingClientRect();
  return { bottom, left: left + GUTTER, right: right - GUTTER, top };
};

/** Suggests notes after `[[` and tags after `#`. The app ranks them, since it holds the vault. */
export const completion = (ask) => [
  autocompletion({ activateOnTypingDelay: 0, icons: false, override: [sourceOf(ask)] }),
  tooltips({ tooltipSpace: spaceInside }),
  Prec.high(keymap.of([{ key: 'Tab', run: acceptCompletion }])),
];
