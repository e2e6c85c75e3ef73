import { liveNoteOf } from './notes.js';

/**
 * A deletion names the text that the device saw, but live typing runs ahead of a shared note's row. So that typing goes
 * up first, and the deletion takes the etag that comes of it, unless the note also holds edits that were not seen here.
 */
export const renewSharedDeletions = async ({ store, live, viewOf }) => {
  const neverSent = () =>
    store.outbox.changes.filter(
      ({ op, order, payload, vaultId }) =>
        op === 'delete' && order > store.root.sent && !payload.forGood && store.root.vaults[vaultId]?.hasLive,
    );
  const rowOf = ({ vaultId, docId }) => viewOf(vaultId).listing.live.get(docId);
  // A plain edit of the note rests on the row's etag too, and merges with the typing only if it arrives first.
  const restsAloneOnRow = (deletion) => {
    const row = rowOf(deletion);
    const isPlainEdit = ({ docId, payload: { text } }) => docId === row.id && text && text !== row.text;
    return row && row.etag === deletion.payload.etag && !store.outbox.changes.some(isPlainEdit);
  };
  const ofSharedNotes = () => neverSent().filter(restsAloneOnRow);

  await Promise.all(neverSent().map(({ vaultId }) => viewOf(vaultId).load()));
  if (ofSharedNotes().length === 0) return;

  // They are frozen first, or a second try would take what the first one fetched for seen.
  const deletions = await store.update((next) => {
    next.root = { ...next.root, sent: next.outbox.order };
    return ofSharedNotes();
  });
  for (const deletion of deletions) {
    const etag = await live.etagIfAllSeen(liveNoteOf(deletion.vaultId, rowOf(deletion)));
    if (!etag || etag === deletion.payload.etag) continue;
    const renew = (change) =>
      change.docId === deletion.docId && change.op === 'delete' && change.order >= deletion.order && change.payload.etag
        ? { ...change, payload: { ...change.payload, etag } }
        : change;
    await store.update((next) => (next.outbox = { ...next.outbox, changes: next.outbox.changes.map(renew) }));
  }
};
