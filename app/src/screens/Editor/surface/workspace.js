import { redo, redoDepth, undo, undoDepth } from '@codemirror/commands';
import { Compartment, EditorState, Text, Transaction } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { findAnchor } from 'markdown-vault/core';

import { element } from './dom';
import { noteExtensions } from './extensions';
import { countMatches, FIND_COMMANDS, findText } from './find';
import { FORMATS } from './formatting';
import { frontmatterEnd } from './frontmatter';
import { createImages } from './images';
import { linkChecker } from './links';
import { revealPassage } from './passage';
import { setPeers } from './peers';
import { createPreview } from './preview';
import { tooLarge } from './sizeLimit';
import { toggleTaskAt } from './tasks';

const FROM_ELSEWHERE = [Transaction.remote.of(true), Transaction.addToHistory.of(false)];
const SCROLL_REST_MS = 300;
const EDITS = { ...FORMATS, redo, undo };

const lockOf = (readOnly) => [EditorState.readOnly.of(readOnly), EditorView.editable.of(!readOnly)];

/**
 * The editor and the preview of one note inside `parent`. `post` gets each change, selection and event for the app.
 * `mode` is `{ preview, readOnly, search }`.
 */
export const createWorkspace = ({ ask, labels, mode: firstMode, parent, post, start }) => {
  const doc = Text.of(start.text.split('\n'));
  const bodyStart = frontmatterEnd(doc) && Math.min(frontmatterEnd(doc) + 1, doc.length);
  const lock = new Compartment();
  const pane = element('div', { className: 'md-pane' });
  let mode = { preview: false, readOnly: firstMode.readOnly, search: '' };
  let lastStatus;
  let scrollTimer;

  const report = (event) => post({ event });

  const reportStatus = ({ hasFocus, state }) => {
    const status = {
      canRedo: redoDepth(state) > 0,
      canUndo: undoDepth(state) > 0,
      isTyping: hasFocus && !mode.readOnly,
    };
    if (JSON.stringify(status) === lastStatus) return;
    lastStatus = JSON.stringify(status);
    report({ status, type: 'status' });
  };

  const handleUpdate = ({ docChanged, selectionSet, transactions, view }) => {
    for (const change of transactions) {
      const { anchor, head } = change.newSelection.main;
      const selection = { anchor, head };
      if (change.annotation(Transaction.remote)) continue;
      if (change.docChanged) post({ changes: change.changes, selection });
      else if (change.selection) post({ selection });
      if (change.effects.some((effect) => effect.is(tooLarge))) report({ type: 'tooLarge' });
    }
    if (mode.preview && transactions.some((change) => change.docChanged && !change.isUserEvent('input.task'))) {
      preview.drawSoon(view);
    }
    if (mode.search && (docChanged || selectionSet)) report({ matches: countMatches(view.state), type: 'matches' });
    reportStatus(view);
  };

  const withImage = createImages(ask);
  const onToggleTask = (offset) => toggleTaskAt(view, offset);
  const preview = createPreview({ ask, labels, onToggleTask, report, withImage });
  parent.append(pane, preview.dom);

  const view = new EditorView({
    parent: pane,
    scrollTo: start.selection && EditorView.scrollIntoView(start.selection.head, { y: 'center' }),
    state: EditorState.create({
      doc,
      extensions: [
        noteExtensions({ ask, doc, labels, report, start, withImage }),
        lock.of(lockOf(mode.readOnly)),
        EditorView.updateListener.of(handleUpdate),
      ],
      selection: start.selection ?? { anchor: bodyStart },
    }),
  });

  // The keyboard and the formatting bar take their room from this page, and the caret has to stay above them.
  const sizes = new ResizeObserver(() => {
    if (view.hasFocus) view.dispatch({ effects: EditorView.scrollIntoView(view.state.selection.main.head) });
  });
  sizes.observe(parent);

  const editor = {
    topOffset: () => (view.scrollDOM.scrollTop > 0 ? view.lineBlockAtHeight(view.scrollDOM.scrollTop).from : 0),
    scrollTo: (offset) =>
      view.dispatch({ effects: EditorView.scrollIntoView(Math.min(offset, view.state.doc.length), { y: 'start' }) }),
  };
  const shown = () => (mode.preview ? preview : editor);

  const handleScroll = () => {
    clearTimeout(scrollTimer);
    scrollTimer = setTimeout(() => report({ offset: shown().topOffset(), type: 'scrolled' }), SCROLL_REST_MS);
  };
  [view.scrollDOM, preview.dom].forEach((scroller) => scroller.addEventListener('scroll', handleScroll));

  /** Swaps the editor and the preview, keeping the same part of the note in view. */
  const showPreview = (isShown) => {
    if (isShown) {
      preview.draw(view.state);
      view.contentDOM.blur();
    }
    shown().scrollTo((isShown ? editor : preview).topOffset());
    pane.inert = isShown;
    preview.dom.inert = !isShown;
  };

  const setMode = (next) => {
    const last = mode;
    mode = next;
    if (next.readOnly !== last.readOnly) view.dispatch({ effects: lock.reconfigure(lockOf(next.readOnly)) });
    if (next.preview !== last.preview) showPreview(next.preview);
    else if (next.preview && next.readOnly !== last.readOnly) preview.draw(view.state);
    if (next.search !== last.search) findText(view, next.search);
  };
  setMode(firstMode);
  reportStatus(view);

  const reveal = ([from, to]) => {
    revealPassage(view, from, to);
    if (mode.preview) preview.scrollTo(from)?.classList.add('md-flash');
  };

  const commands = {
    ...FIND_COMMANDS,
    blur: () => view.contentDOM.blur(),
    focus: () => {
      view.focus();
      post({ wantsKeyboard: true });
    },
    format: (_, name) => {
      if (mode.readOnly) return;
      view.focus();
      EDITS[name](view);
    },
    jump: (_, anchor) => {
      const offset = findAnchor(view.state.doc.toString(), anchor);
      if (offset === undefined) report({ anchor, type: 'missingAnchor' });
      else reveal([offset, offset]);
    },
    resume: (_, offset) => view.hasFocus || shown().scrollTo(offset),
    recheckLinks: () => {
      view.plugin(linkChecker).recheck();
      if (mode.preview) preview.checkLinks();
    },
  };

  return {
    reveal,
    setMode,
    applyChanges: (changes) => view.dispatch({ annotations: FROM_ELSEWHERE, changes, filter: false }),
    run: ({ argument, name }) => commands[name](view, argument),
    showPeers: (peers) => view.dispatch({ effects: setPeers.of(peers) }),
    destroy: () => {
      clearTimeout(scrollTimer);
      sizes.disconnect();
      preview.destroy();
      view.destroy();
      parent.replaceChildren();
    },
  };
};
