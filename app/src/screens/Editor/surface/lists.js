import { insertNewlineContinueMarkupCommand, markdownLanguage } from '@codemirror/lang-markdown';
import { language } from '@codemirror/language';
import { EditorState } from '@codemirror/state';

/** How many lines around the caret are parsed to continue a list in a note that is too large to parse whole. */
const NEARBY_LINES = 20;

const continueMarkup = insertNewlineContinueMarkupCommand({ nonTightLists: false });

const continueNearby = (view) => {
  const { doc, selection } = view.state;
  const { number } = doc.lineAt(selection.main.head);
  const start = doc.line(Math.max(1, number - NEARBY_LINES)).from;
  const end = doc.line(Math.min(doc.lines, number + NEARBY_LINES)).to;

  const state = EditorState.create({
    doc: doc.slice(start, end),
    extensions: markdownLanguage,
    selection: { anchor: selection.main.head - start },
  });

  const dispatch = (result) => {
    const changes = [];
    result.changes.iterChanges((from, to, _from, _to, insert) =>
      changes.push({ from: from + start, insert, to: to + start }),
    );
    const anchor = result.newSelection.main.head + start;
    view.dispatch({ changes, scrollIntoView: true, selection: { anchor }, userEvent: 'input' });
  };

  return selection.main.empty && continueMarkup({ dispatch, state });
};

/** Enter: starts the next item of a list or quote, and ends the list on an empty item. */
export const continueList = (view) =>
  !view.state.readOnly && (view.state.facet(language) ? continueMarkup(view) : continueNearby(view));
