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

const suggest = (ask, context) => {
  const { explicit, pos, state } = context;
  // On the web the app answers at once, so the list can change in the same frame as the text.
  const update = (_list, _from, _to, next) => {
    const list = suggest(ask, next);
    return list?.options ? list : null;
  };

  const link = context.matchBefore(OPEN_LINK);
  // An empty list after one bracket is updated by the second.
  if (!link && context.matchBefore(/\[$/)) return { from: pos, options: [], update };
  const tag = !link && context.matchBefore(OPEN_TAG);
  if (!(link || tag) || isInCode(state, pos)) return null;
  // A lone # that starts a line is about to be a heading.
  if (tag?.text === '#' && !explicit) return null;

  const from = link ? link.from + '[['.length : tag.from + tag.text.indexOf('#') + 1;
  const apply = link ? applyLink : applyTag;
  const listOf = (suggestions) => ({ filter: false, from, options: suggestions.map((one) => ({ ...one, apply })) });
  const answer = ask(link ? 'suggestLinks' : 'suggestTags', state.sliceDoc(from, pos));
  return Array.isArray(answer) ? { ...listOf(answer), update } : answer.then(listOf);
};

/** The list stays within the editor, clear of the header and the formatting bar. */
const spaceInside = (view) => {
  const { bottom, left, right, top } = view.dom.getBoundingClientRect();
  return { bottom, left: left + GUTTER, right: right - GUTTER, top };
};

/** Suggests notes after `[[` and tags after `#`. The app ranks them, since it holds the vault. */
export const completion = (ask) => [
  autocompletion({ activateOnTypingDelay: 0, icons: false, override: [(context) => suggest(ask, context)] }),
  tooltips({ tooltipSpace: spaceInside }),
  Prec.high(keymap.of([{ key: 'Tab', run: acceptCompletion }])),
];
