import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView, WidgetType } from '@codemirror/view';

import { element } from './dom';

/** Replaces the other people's selections: `[{ name, color, anchor, head }]`. */
export const setPeers = StateEffect.define();

class PeerCaret extends WidgetType {
  constructor({ color, name }) {
    super();
    this.color = color;
    this.name = name;
  }

  eq({ color, name }) {
    return color === this.color && name === this.name;
  }

  // The name is drawn from an attribute, so that it is never part of the text that is selected or read aloud.
  toDOM() {
    const caret = element('span', { className: 'md-peer-caret' });
    caret.dataset.name = this.name;
    caret.style.setProperty('--peer', this.color);
    return caret;
  }
}

const decorate = ({ anchor, color, head, name }) => {
  const caret = Decoration.widget({ side: 1, widget: new PeerCaret({ color, name }) }).range(head);
  if (anchor === head) return [caret];

  const tint = Decoration.mark({ attributes: { style: `--peer: ${color}` }, class: 'md-peer-selection' });
  return [caret, tint.range(Math.min(anchor, head), Math.max(anchor, head))];
};

/** Draws the carets and selections of the others in a live session. */
export const peerCursors = StateField.define({
  create: () => Decoration.none,
  update: (cursors, { changes, effects }) => {
    const next = effects.find((effect) => effect.is(setPeers));
    return next ? Decoration.set(next.value.flatMap(decorate), true) : cursors.map(changes);
  },
  provide: (field) => EditorView.decorations.from(field),
});
