import { byteLength } from 'markdown-vault/core';

import { createChannel } from './channel';
import { createNoteText } from './noteText';

/**
 * The app's side of the editor. It owns the text and the selection, so a web view that reloads says `hello` and gets
 * both back. Offsets and edits that pass through this API are those of the stored text.
 *
 * `deliver` carries a JSON message to the web view. `onEdit` gets what the user changed, `onSelect` their selection,
 * and `onEvent` anything else that the web view reports.
 */
export const createHost = ({ body, deliver, onEdit, onEvent, onSelect }) => {
  const text = createNoteText(body);
  let selection;
  let peers = [];
  let page;
  let channel;
  let waiting = [];

  const select = (range, convert) => ({ anchor: convert(range.anchor), head: convert(range.head) });
  const shownPeers = () => peers.map((peer) => ({ ...peer, ...select(peer, text.toShown) }));

  const greet = (id) => {
    page = id;
    channel = createChannel({ leads: true, send: (message) => deliver({ ...message, page: id }) });
    const start = { bytes: byteLength(text.stored()), lineEnd: text.lineEnd(), text: text.shown().toString() };
    channel.post({ start: { ...start, selection } });
    if (peers.length > 0) channel.post({ peers: shownPeers() });
    waiting.forEach((send) => send());
    waiting = [];
  };

  /** Runs one of the web view's commands, as soon as there is a web view. */
  const run = (name, argument) => {
    if (channel) channel.post({ command: { argument, name } });
    else waiting.push(() => run(name, argument));
  };

  const reveal = ([from, to]) => {
    if (channel) channel.post({ reveal: [text.toShown(from), text.toShown(to)] });
    else waiting.push(() => reveal([from, to]));
  };

  return {
    reveal,
    run,
    text: text.stored,

    receive: (message) => {
      if (message.hello) return greet(message.page);
      if (message.page !== page) return;

      const { changes, locate } = channel.receive(message);
      if (changes) {
        const edits = text.applyShown(changes);
        onEdit(edits);
      }
      if (message.selection) {
        selection = select(message.selection, locate);
        onSelect?.(select(selection, text.toStored));
      }
      if (message.event) onEvent(message.event);
    },

    /** Shows edits that were made elsewhere. */
    apply: (edits) => {
      const changes = text.applyStored(edits);
      if (changes.empty) return;
      selection &&= select(selection, (offset) => changes.mapPos(offset));
      channel?.post({ changes });
    },

    /** Shows other people's selections: `[{ id, name, color, anchor, head }]`. */
    showPeers: (next) => {
      peers = next;
      channel?.post({ peers: shownPeers() });
    },
  };
};
