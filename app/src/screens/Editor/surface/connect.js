import { createWorkspace } from './workspace';
import { createChannel } from '../modules/channel';

/**
 * The web view's side of the bridge. Each load of the page takes a new id and asks the app for the note, and messages
 * that were meant for an earlier load are dropped.
 */
export const connect = ({ ask, labels, mode: firstMode, parent, send }) => {
  const page = Math.random().toString(36).slice(2);
  // On the web the app answers within the call, which CodeMirror does not allow in the middle of an update.
  const sendSoon = (message) => queueMicrotask(() => send({ ...message, page }));
  const channel = createChannel({ leads: false, send: sendSoon });
  let mode = firstMode;
  let workspace;

  sendSoon({ hello: true });

  return {
    deliver: (message) => {
      if (message.page !== page) return;
      const { changes, locate } = channel.receive(message);
      const { command, peers, reveal, start } = message;

      if (start) workspace = createWorkspace({ ask, labels, mode, parent, post: channel.post, start });
      if (changes) workspace.applyChanges(changes);
      if (peers)
        workspace.showPeers(peers.map((peer) => ({ ...peer, anchor: locate(peer.anchor), head: locate(peer.head) })));
      if (reveal) workspace.reveal(reveal.map(locate));
      if (command) workspace.run(command);
    },

    setMode: (next) => {
      mode = next;
      workspace?.setMode(next);
    },

    close: () => workspace?.destroy(),
  };
};
