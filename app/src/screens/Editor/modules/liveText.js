import { textEdits } from 'markdown-vault/core';
import * as Y from 'yjs';

import { personColor } from '../../../theme/people';

const editsOf = (delta) => {
  const edits = [];
  let at = 0;
  for (const { delete: removed = 0, insert = '', retain = 0 } of delta) {
    if (!retain) edits.push({ from: at, insert, to: at + removed });
    at += retain + removed;
  }
  return edits;
};

/**
 * Ties the editor to a live session's shared text and cursors. Other people's edits reach the editor as changes from
 * elsewhere, which its undo history skips, so undo takes back only this user's typing.
 */
export const bindLiveText = ({ host, live: { awareness, text }, onPeople }) => {
  const origin = {};

  const anchorAt = (offset) => Y.relativePositionToJSON(Y.createRelativePositionFromTypeIndex(text, offset, -1));

  /** Another client sent this, so it may be anything. */
  const offsetOf = (anchor) => {
    try {
      return Y.createAbsolutePositionFromRelativePosition(Y.createRelativePositionFromJSON(anchor), text.doc)?.index;
    } catch {
      return undefined;
    }
  };

  const others = () =>
    [...awareness.getStates()]
      .filter(([client, state]) => client !== awareness.clientID && state.user)
      .map(([, { cursor, user: person }]) => {
        const id = String(person.id);
        return { color: personColor(id), cursor, id, name: String(person.name) };
      });

  const showCursors = () => {
    const placed = others().map(({ color, cursor, name }) => ({
      anchor: offsetOf(cursor?.anchor),
      color,
      head: offsetOf(cursor?.head),
      name,
    }));
    host.showPeers(placed.filter(({ anchor, head }) => anchor !== undefined && head !== undefined));
  };

  const showPeople = () => {
    showCursors();
    onPeople([...new Map(others().map(({ color, id, name }) => [id, { color, id, name }])).values()]);
  };

  const handleText = ({ delta }, transaction) => {
    if (transaction.origin === origin) return;
    host.apply(editsOf(delta));
    showCursors();
  };
  const handleAwareness = (_, source) => source !== 'local' && showPeople();

  host.apply(textEdits(host.text(), text.toString()));
  text.observe(handleText);
  awareness.on('change', handleAwareness);
  showPeople();

  return {
    edited: (edits) =>
      text.doc.transact(() => {
        for (const { from, insert, to } of [...edits].reverse()) {
          text.delete(from, to - from);
          text.insert(from, insert);
        }
      }, origin),

    selected: ({ anchor, head }) =>
      awareness.setLocalStateField('cursor', { anchor: anchorAt(anchor), head: anchorAt(head) }),

    unbind: () => {
      text.unobserve(handleText);
      awareness.off('change', handleAwareness);
      host.showPeers([]);
      onPeople([]);
    },
  };
};
