import { EditorState, StateEffect, StateField, Transaction } from '@codemirror/state';
import { byteLength, LIMITS } from 'markdown-vault/core';

/** Marks the transaction that took the place of an edit which would have made the note too large. */
export const tooLarge = StateEffect.define();

/**
 * Refuses an edit that would grow the note past the limit. Shrinking is always allowed, and so is whatever arrives
 * from elsewhere. The size is kept by adding up edits, so a keystroke costs the same in a note of any length.
 */
export const sizeLimit = ({ bytes, lineEnd }) => {
  const growthOf = ({ changes, startState }) => {
    let growth = 0;
    changes.iterChanges((from, to, _from, _to, inserted) => {
      growth += byteLength(inserted.sliceString(0, inserted.length, lineEnd));
      growth -= byteLength(startState.doc.sliceString(from, to, lineEnd));
    });
    return growth;
  };

  const size = StateField.define({ create: () => bytes, update: (value, change) => value + growthOf(change) });

  const guard = EditorState.transactionFilter.of((change) => {
    if (change.annotation(Transaction.remote)) return change;
    const growth = growthOf(change);
    const isRefused = growth > 0 && change.startState.field(size) + growth > LIMITS.noteBytes;
    return isRefused ? { effects: tooLarge.of(null) } : change;
  });

  return [size, guard];
};
