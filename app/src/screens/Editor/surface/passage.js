import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';

const TOP_MARGIN = 48;
const REVEALED = Decoration.mark({ class: 'md-revealed' });

const markPassage = StateEffect.define();

/** Marks the passage that a search or a link led to, until the user moves on. */
export const revealedPassage = StateField.define({
  create: () => Decoration.none,
  update: (marks, change) => {
    const passage = change.effects.find((effect) => effect.is(markPassage))?.value;
    if (passage)
      return passage.from < passage.to ? Decoration.set(REVEALED.range(passage.from, passage.to)) : Decoration.none;
    return change.isUserEvent('select') || change.isUserEvent('input') ? Decoration.none : marks.map(change.changes);
  },
  provide: (field) => EditorView.decorations.from(field),
});

/** Scrolls to a passage and marks it. An empty one stands for its line. */
export const revealPassage = (view, from, to) =>
  view.dispatch({
    effects: [
      markPassage.of({ from, to: to > from ? to : view.state.doc.lineAt(from).to }),
      EditorView.scrollIntoView(from, { y: 'start', yMargin: TOP_MARGIN }),
    ],
    selection: { anchor: from },
  });
