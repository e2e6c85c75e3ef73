import { releaseTexts } from './editing.js';
import { settle } from './outbox.js';
import { setHead } from './store.js';
import { runOf, seqOf } from '../../core/feed.js';
import { unreachable } from '../client.js';

const RUNS_KEPT = 20;

/** Reads a page in the feed's format, with the `bodies` of the rows that have an outline. */
export const parsePage = (text) => {
  const end = text.indexOf('\n');
  try {
    const { separator, quoted, ...page } = JSON.parse(text.slice(0, end));
    const bodies = text.slice(end).split(separator).slice(1);
    for (const at of quoted) bodies[at] = JSON.parse(bodies[at]);
    if (bodies.pop() === '' && bodies.length === page.rows.filter(({ outline }) => outline).length)
      return { ...page, bodies };
  } catch {
    // Refused below, like any other page that is not whole.
  }
  throw unreachable("The server's answer was cut short.");
};

/** What is known of each text that the server just acknowledged, by its note. */
const sentTexts = (batch, results = []) =>
  new Map(
    results.map(({ docId, etag }, at) => [
      docId,
      { etag, text: batch[at].payload.text, outline: batch[at].payload.outline },
    ]),
  );

/**
 * A page's rows with the tokens of their texts, and the new texts to store. Undefined if the page left out a text that
 * the device does not hold after all.
 */
export const resolveRows = ({ store }, view, head, page, batch) => {
  const sent = sentTexts(batch, page.results);
  const prefix = store.newToken();
  const rows = new Map();
  const blobs = [];
  let nextBody = 0;

  for (const row of page.rows) {
    // Only the trash is worth keeping of what was deleted.
    rows.set(row.id, row.deletedAt && !row.etag ? undefined : Object.assign(row, { era: head.era }));
    if (row.kind !== 'note' || !row.etag) continue;
    const held = [sent.get(row.id), view.listing.rows.get(row.id)].find(
      (known) => known?.text && known.etag === row.etag,
    );
    const body = row.outline && page.bodies[nextBody++];
    if (held && !(row.outline && view.listing.isDamaged))
      Object.assign(row, { text: held.text, outline: row.outline ?? held.outline });
    else if (row.outline) blobs.push([(row.text = `${prefix}.${blobs.length}`), body]);
    else return undefined;
  }
  return { rows, blobs };
};

/**
 * Stores a page: its texts, then in one step its rows, its cursor and, with the last page, the `results` of the changes
 * that were sent. Until then those changes stay queued, so the device never shows a state from before them.
 */
export const storePage = async (context, view, page, { rows, blobs }, results) => {
  const { store } = context;
  const { vaultId, listing } = view;
  const tokens = blobs.map(([token]) => token);
  const [beforehand, together] = context.storage.isAtomic ? [[], blobs] : [blobs, []];
  await store.writeBlobs(beforehand).catch(async (error) => {
    await store.removeBlobs(tokens);
    throw error;
  });

  await store.update((next) => {
    const head = next.root.vaults[vaultId];
    if (!head) return store.removeBlobs(tokens);
    const settles = !page.more && results.length > 0;
    if (rows.size === 0 && !settles && head.isComplete && !head.state) return undefined;

    if (!page.more && !head.isComplete) {
      for (const { id, era } of listing.rows.values()) if (era !== head.era && !rows.has(id)) rows.set(id, undefined);
    }
    const displaced = [...rows].flatMap(([id, row]) => {
      const text = listing.rows.get(id)?.text;
      return text && text !== row?.text ? [text] : [];
    });
    for (const [token, text] of together) next.put(text, token);
    listing.write(next, vaultId, rows);
    const runs = [...new Set([...head.runs, ...page.rows.map(({ cursor }) => runOf(cursor))])].slice(-RUNS_KEPT);
    const caughtUp = !page.more && { have: seqOf(page.cursor), isComplete: true };
    setHead(next, vaultId, { cursor: page.cursor, runs, state: undefined, ...caughtUp });

    if (settles) next.outbox = settle(next.outbox, results);
    const isOver = ({ noteId }) => rows.has(noteId) && (rows.get(noteId)?.deletedAt || !rows.get(noteId));
    const { conflicts } = next.outbox;
    if (conflicts.some(isOver))
      next.outbox = { ...next.outbox, conflicts: conflicts.filter((conflict) => !isOver(conflict)) };
    return releaseTexts(context, next, view, displaced);
  });
};
