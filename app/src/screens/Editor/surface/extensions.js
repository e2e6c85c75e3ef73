import { defaultKeymap, history, historyKeymap, indentLess, indentMore } from '@codemirror/commands';
import { deleteMarkupBackward, pasteURLAsLink } from '@codemirror/lang-markdown';
import { indentUnit, syntaxTree } from '@codemirror/language';
import { EditorState } from '@codemirror/state';
import { EditorView, highlightSpecialChars, keymap, placeholder } from '@codemirror/view';

import { completion } from './completion';
import { markdownStyling } from './decorations';
import { findInNote } from './find';
import { FORMATS } from './formatting';
import { foldedFrontmatter } from './frontmatter';
import { vaultImages } from './images';
import { noteLanguage } from './language';
import { followLinks, linkChecker, linkStatus } from './links';
import { continueList } from './lists';
import { revealedPassage } from './passage';
import { peerCursors } from './peers';
import { sizeLimit } from './sizeLimit';
import { tickableTasks } from './tasks';

/** The caret keeps about a line of room above the formatting bar. */
const CARET_MARGIN = 32;

// Elsewhere Tab moves the focus on, so the keyboard is never trapped in the editor.
const inLists = (command) => (view) => {
  let node = syntaxTree(view.state).resolveInner(view.state.selection.main.head, -1);
  while (node && node.name !== 'ListItem') node = node.parent;
  return Boolean(node) && command(view);
};

const writable = (command) => (view) => !view.state.readOnly && command(view);

const shortcuts = (report) => [
  { key: 'Enter', run: continueList },
  { key: 'Backspace', run: writable(deleteMarkupBackward) },
  { key: 'Tab', run: inLists(indentMore), shift: inLists(indentLess) },
  { key: 'Mod-b', run: writable(FORMATS.bold) },
  { key: 'Mod-i', run: writable(FORMATS.italic) },
  { key: 'Mod-k', run: writable(FORMATS.webLink) },
  { key: 'Mod-f', preventDefault: true, run: () => report({ type: 'find' }) },
  { key: 'Mod-s', preventDefault: true, run: () => report({ type: 'save' }) },
];

/** Everything that makes CodeMirror this app's editor. */
export const noteExtensions = ({ ask, doc, labels, report, start, withImage }) => [
  // Offsets must match the app's copy, so nothing but a line feed may count as a line break.
  EditorState.lineSeparator.of('\n'),
  EditorView.clipboardInputFilter.of((text) => text.replace(/\r\n?/g, '\n')),
  EditorView.contentAttributes.of({
    'aria-label': labels.noteText,
    autocapitalize: 'sentences',
    autocorrect: 'on',
    spellcheck: 'true',
    tabindex: '0',
  }),
  EditorView.lineWrapping,
  EditorView.scrollMargins.of(() => ({ bottom: CARET_MARGIN })),
  indentUnit.of('\t'),
  history(),
  highlightSpecialChars({ specialChars: /[\r\0\u2028\u2029]/g }),
  placeholder(labels.placeholder),
  sizeLimit(start),

  noteLanguage(doc),
  foldedFrontmatter(labels),
  linkStatus,
  linkChecker.of(ask),
  vaultImages.of(withImage),
  markdownStyling,
  revealedPassage,
  peerCursors,

  completion(ask),
  findInNote,
  followLinks(report),
  pasteURLAsLink,
  tickableTasks,
  keymap.of([...shortcuts(report), ...defaultKeymap, ...historyKeymap]),
];
