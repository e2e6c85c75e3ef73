import {
  findNext,
  findPrevious,
  getSearchQuery,
  search,
  SearchQuery,
  setSearchQuery,
  closeSearchPanel,
  openSearchPanel,
} from '@codemirror/search';
import { EditorView } from '@codemirror/view';

import { element } from './dom';

const MOST_MATCHES_COUNTED = 999;

/** The app draws the find bar. CodeMirror marks matches only while it has a panel open, so it gets an empty one. */
export const findInNote = search({
  createPanel: () => ({ dom: element('div', { hidden: true }) }),
  scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: 'center' }),
});

/** `{ current, total, more }` for the find bar; `current` is 0 when the selection is not a match. */
export const countMatches = (state) => {
  const query = getSearchQuery(state);
  const count = { current: 0, more: false, total: 0 };
  if (!query.valid) return count;

  for (const { from, to } of query.getCursor(state)) {
    if (count.total === MOST_MATCHES_COUNTED) return { ...count, more: true };
    count.total += 1;
    if (from === state.selection.main.from && to === state.selection.main.to) count.current = count.total;
  }
  return count;
};

/** Marks the matches of `text`, and selects the first from the caret on. Empty text ends the search. */
export const findText = (view, text) => {
  if (text) openSearchPanel(view);
  else closeSearchPanel(view);

  view.dispatch({ effects: setSearchQuery.of(new SearchQuery({ literal: true, search: text })) });
  if (!text) return;
  view.dispatch({ selection: { anchor: view.state.selection.main.from } });
  findNext(view);
};

const whileSearching = (command) => (view) => getSearchQuery(view.state).valid && command(view);

export const FIND_COMMANDS = { findNext: whileSearching(findNext), findPrevious: whileSearching(findPrevious) };
