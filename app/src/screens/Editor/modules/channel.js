import { ChangeSet } from '@codemirror/state';

/** A side that only listens still answers this often, so that the other can forget what has arrived. */
const ACKNOWLEDGE_EVERY = 64;

/**
 * One end of the link between the app's copy of a note and the web view's. Both ends send a change the moment it is
 * made, so nothing waits in a web view that may be killed. Each message says how many changes its sender had seen, and
 * the receiver transforms it over its own changes that crossed it on the way (the two-party Jupiter protocol).
 * Messages must arrive in order. Exactly one end `leads`: its text goes first where both insert at one place.
 */
export const createChannel = ({ leads, send }) => {
  let received = 0;
  let reported = 0;
  let acknowledged = 0;
  let crossing = [];

  const post = (message) => {
    reported = received;
    send({ ...message, seen: received });
  };

  const transform = (json) => {
    let incoming = ChangeSet.fromJSON(json);
    crossing = crossing.map((own) => {
      const moved = own.map(incoming, leads);
      incoming = incoming.map(own, !leads);
      return moved;
    });
    received += 1;
    if (received - reported >= ACKNOWLEDGE_EVERY) post({});
    return incoming;
  };

  return {
    /** Sends a JSON message. Its `changes`, if any, are a ChangeSet that this end has already applied. */
    post: ({ changes, ...message }) => {
      if (changes) crossing.push(changes);
      post(changes ? { ...message, changes: changes.toJSON() } : message);
    },

    /** Gives a message's `changes` as this end must apply them, and `locate`, which does the same for its offsets. */
    receive: ({ changes, seen }) => {
      crossing = crossing.slice(seen - acknowledged);
      acknowledged = seen;
      return {
        changes: changes && transform(changes),
        locate: (offset) => crossing.reduce((moved, own) => own.mapPos(moved), offset),
      };
    },
  };
};
