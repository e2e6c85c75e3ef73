import { toByteArray } from 'base64-js';
import * as Y from 'yjs';

import { liveText } from '../../core/live.js';
import { unreachable } from '../client.js';

const LARGE_UPDATE = 256 * 1024;
const LARGE_TIMEOUT_MS = 5 * 60_000;
/** The server will never take these edits. */
const FOR_GOOD = new Set(['forbidden', 'unknown_history', 'invalid_message', 'too_many_edits']);

const textOf = ({ update }) => {
  const doc = new Y.Doc();
  Y.applyUpdate(doc, toByteArray(update));
  return liveText(doc).toString();
};

/**
 * One request that sends a note's unsent edits and fetches what the device lacks. Every answer that ends a copy is
 * dealt with here, also when a socket heard it first.
 * @param {(note: object, first?: object) => Promise<object | undefined>} copyOf
 * @returns {Promise<object | undefined>} the device's copy afterwards, if it has one
 */
export const exchange = async (host, copyOf, note) => {
  const copy = await copyOf(note);
  if (!copy && !host.isLive(note)) return undefined;
  const etag = host.etagOf(note);
  const outgoing = copy?.outgoing();
  const timeout = !copy || outgoing?.update.length > LARGE_UPDATE ? LARGE_TIMEOUT_MS : undefined;
  const request = { id: note.id, ...copy?.position(), update: outgoing?.update };
  let answer;
  try {
    answer = await host.client.exchangeUpdates(request, { timeout, signal: host.signal });
  } catch (error) {
    if (error.code === 'not_found') return copy?.remove();
    if (outgoing && FOR_GOOD.has(error.code)) await copy.retire('reset');
    else if (outgoing && error.status === 413) outgoing.refuse(error);
    else throw error;
    return exchange(host, copyOf, note);
  }
  if (typeof answer?.update !== 'string') throw unreachable('Something other than your server answered.');
  // A plain edit may have overtaken a first answer.
  if (copy ? copy.ended : host.etagOf(note) !== etag) return exchange(host, copyOf, note);

  if (copy && !answer.reset && answer.epoch === copy.head.epoch) {
    outgoing?.acknowledge(answer);
    copy.receive(answer);
    if (copy.differsFrom(answer)) {
      await copy.abandon();
      return exchange(host, copyOf, note);
    }
    await copy.flush();
    return copy;
  }
  await copy?.retire('reset', textOf(answer));
  const fresh = await copyOf(note, answer);
  host.changed(note);
  return fresh;
};
