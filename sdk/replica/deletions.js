import { liveNoteOf } from './notes.js';

/**
 * A deletion names the text that the device saw, but live typing runs ahead of a shared note's row. So that typing goes
 * up first, and the deletion takes the etag that comes of it if that names its `base`, the text that was deleted here.
 * Deleting for good keeps the row's etag, since the trash shows the row's text.
 */
export const renewSharedDeletions = async ({ store, live, viewOf }) => {
  const neverSent = () =>
    store.outbox.changes.filter(
      ({ op, order, payload, vaultId }) =>
        op === 'delete' && order > store.root.sent && payload.base && store.root.vaults[vaultId]?.hasLive,
    );
  const rowOf = ({ vaultId, docId }) => viewOf(vaultId).listing.live.get(docId);
  // A plain edit of the note rests on the row's etag too, and merges with the typing only if it arrives first.
  const restsAloneOnRow = (deletion) => {
    const row = rowOf(deletion);
    const isPlainEdit = ({ docId, payload: { text } }) => docId === row.id && text && text !== row.text;
    return row && row.etag === deletion.payload.etag && !store.outbox.changes.some(isPlainEdit);
  };

  await Promise.all(neverSent().map(({ vaultId }) => viewOf(vaultId).load()));
  for (const deletion of neverSent().filter(restsAloneOnRow)) {
    const [seen] = await store.readBlobs([deletion.payload.base]);
    const etag = await live.etagIfAllSeen(liveNoteOf(deletion.vaultId, rowOf(deletion)), seen);
    if (!etag || etag === deletion.payload.etag) continue;
    const renew = (change) =>
      change.id === deletion.id ? { ...change, payload: { ...change.payload, etag } } : change;
    await store.update((next) => (next.outbox = { ...next.outbox, changes: next.outbox.changes.map(renew) }));
  }
};
