import { syntaxTree } from '@codemirror/language';
import { StateEffect, StateField } from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';
import { matchWikilink, renderNote } from 'markdown-vault/core';

import { element } from './dom';

const CHECK_DELAY_MS = 120;

const setStatus = StateEffect.define();

/** Whether each link target that has been in view exists in the vault. */
export const linkStatus = StateField.define({
  create: () => new Map(),
  update: (status, { effects }) => effects.find((effect) => effect.is(setStatus))?.value ?? status,
});

export const isMissing = (state, target) => state.field(linkStatus).get(target) === false;

/** The target of the syntax tree's Wikilink node. */
export const targetOf = (state, { from, to }) => {
  const source = state.sliceDoc(from, to);
  return matchWikilink(source, source.indexOf('[[')).target;
};

/** What a tap on an `<a>` from core's renderer asks the app for. */
export const eventOf = (anchor) => {
  const { anchor: heading, tag, target } = anchor.dataset;
  if (tag) return { tag, type: 'openTag' };
  if (target !== undefined) return { anchor: heading, target, type: 'openLink' };
  return anchor.hasAttribute('href') ? { type: 'openAddress', url: anchor.getAttribute('href') } : undefined;
};

/** Asks the app about the links in view, and again when `recheck` says that the vault has changed. */
export const linkChecker = ViewPlugin.define((view, ask) => {
  let timer;
  let isStopped = false;

  const check = async (isVaultChanged) => {
    const { state, visibleRanges } = view;
    const found = new Set();
    const enter = (node) => void (node.name === 'Wikilink' && found.add(targetOf(state, node)));
    visibleRanges.forEach(({ from, to }) => syntaxTree(state).iterate({ enter, from, to }));

    const targets = [...found].filter((target) => target && (isVaultChanged || !state.field(linkStatus).has(target)));
    if (targets.length === 0) return;
    const exists = await ask('checkLinks', targets);
    if (isStopped) return;

    const known = view.state.field(linkStatus);
    const answers = targets.map((target, index) => [target, exists[index]]);
    const isKnown = answers.every(([target, answer]) => known.get(target) === answer);
    if (isKnown && (!isVaultChanged || known.size === answers.length)) return;
    view.dispatch({ effects: setStatus.of(new Map(isVaultChanged ? answers : [...known, ...answers])) });
  };

  const schedule = (delay) => {
    clearTimeout(timer);
    timer = setTimeout(check, delay);
  };
  schedule(0);

  return {
    recheck: () => check(true),
    update: ({ startState, state, viewportChanged }) => {
      if (viewportChanged || syntaxTree(state) !== syntaxTree(startState)) schedule(CHECK_DELAY_MS);
    },
    destroy: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
});

/** The link is rendered as the preview would, so that both read its target in the same way. */
const linkEventAt = (state, offset) => {
  let link;
  for (let node = syntaxTree(state).resolveInner(offset, 1); node; node = node.parent) {
    if (/^(Wikilink|Link|Image|URL)$/.test(node.name)) link = node;
  }
  const innerHTML = link ? renderNote(state.sliceDoc(link.from, link.to), { interactive: true }) : '';
  const anchor = element('template', { innerHTML }).content.querySelector('a');
  return anchor && eventOf(anchor);
};

/** A tap follows a link, unless the caret is already on its line: then it is being edited, and Ctrl or Cmd follows it. */
export const followLinks = (report) =>
  EditorView.domEventHandlers({
    mousedown: (event, view) => {
      const link = event.button === 0 && !event.shiftKey && event.target.closest('.md-link');
      if (!link) return false;

      const { doc, selection } = view.state;
      const offset = view.posAtDOM(link);
      const isBeingEdited = view.hasFocus && doc.lineAt(offset).from === doc.lineAt(selection.main.head).from;
      const request = (!isBeingEdited || event.ctrlKey || event.metaKey) && linkEventAt(view.state, offset);
      if (request) report(request);
      return Boolean(request);
    },
  });
