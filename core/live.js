import { LIMITS } from './limits.js';

/** What the server and devices agree on about a shared note's Yjs document. docs/sharing.md has the protocol. */
export const LIVE = {
  textName: 'body',
  heartbeatMs: 10_000,
  cursorLength: 1024,
  /** Two edits that each fit may merge to more than a note's limit. Both are kept, up to this. */
  mergedBytes: 2 * LIMITS.noteBytes,
};

/** The one Y.Text of a shared note. It holds the body as it is stored, line ends and byte-order mark included. */
export const liveText = (doc) => doc.getText(LIVE.textName);

/** A quick 32-bit FNV-1a sum, by which a device can tell that its text is not the server's. */
export const checksumOf = (text) => {
  let sum = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1) sum = Math.imul(sum ^ text.charCodeAt(at), 0x01000193);
  return sum >>> 0;
};

/** Makes edits from `textEdits` in one Yjs transaction. */
export const applyEdits = (doc, edits) => {
  const delta = edits.flatMap(({ from, to, insert }, at) => [
    { retain: from - (edits[at - 1]?.to ?? 0) },
    { delete: to - from },
    { insert },
  ]);
  liveText(doc).applyDelta(delta.filter((step) => step.retain || step.delete || step.insert));
};

/**
 * Runs `change` in one transaction, and gives an update with only what was new to `doc`, or undefined if nothing was.
 * Text that `change` both adds and deletes is not in it.
 */
export const captureUpdate = (doc, change) => {
  let captured;
  const keep = (update) => (captured = update);
  doc.on('update', keep);
  try {
    doc.transact(change);
  } finally {
    doc.off('update', keep);
  }
  return captured;
};
