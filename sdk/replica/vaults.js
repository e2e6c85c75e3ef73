import { fileKey } from './files.js';
import { retry, textsOf } from './outbox.js';
import { newHead, setHead } from './store.js';
import { partTokensOf } from './stored.js';
import { unreachable } from '../client.js';

const LAST_SYNC_PRECISION_MS = 60_000;

/** Removes a vault from this device with its unsent changes and caches, if `isWanted()` still holds by then. */
export const forgetVault = async (context, id, isWanted = () => true) => {
  const { store } = context;
  const view = context.viewOf(id);
  await view.load();
  await store.update((next) => {
    const { [id]: head, ...vaults } = next.root.vaults;
    if (!head || !isWanted()) return;
    const isOurs = ({ vaultId }) => vaultId === id;
    const { changes, conflicts } = next.outbox;
    const queued = textsOf({ changes: changes.filter(isOurs), conflicts: conflicts.filter(isOurs) });
    const blobs = [...head.shards, head.preview, ...[...view.listing.rows.values()].map(({ text }) => text), ...queued];
    const isKept = (item) => !isOurs(item);
    view.name = head.name;
    next.root = { ...next.root, vaults };
    next.outbox = { ...next.outbox, changes: changes.filter(isKept), conflicts: conflicts.filter(isKept) };
    next.afterwards(() => blobs.filter(Boolean));
  });
  if (store.root.vaults[id]) return;
  const caches = context.cache();
  await caches.remove((await caches.keys()).filter((key) => key.split('/')[1] === id));
};

/** Records a vault that the server has just named. */
export const noteVault = (next, { id, name }) => {
  const head = next.root.vaults[id];
  if (head?.name !== name) setHead(next, id, head ? { name } : newHead({ id, name }));
};

/**
 * Fetches the heads and brings the list of vaults in line. Only a tombstone removes a vault, and only if nothing of it is
 * unsent; one that the server does not mention at all is lost, and waits for the user.
 * @returns {Promise<Map<string, { cursor: string, documentCount: number }>>} the server's live vaults
 */
export const fetchHeads = async (context) => {
  const { store, client, newId, timestamp } = context;
  const known = Object.keys(store.root.vaults);
  const [answer] = await Promise.all([client.getHeads({}, { signal: context.signal }), store.read(() => {})]);
  const { vaults, deleted, shared, plan } = answer ?? {};
  if (![vaults, deleted, shared].every(Array.isArray)) throw unreachable('Something other than your server answered.');
  const heads = new Map(vaults.map((vault) => [vault.id, vault]));

  const takeIn = (next) => {
    // A vault that was deleted here while this answer travelled is not brought back by it.
    for (const vault of vaults) if (!known.includes(vault.id) || next.root.vaults[vault.id]) noteVault(next, vault);
    for (const id of known.filter((each) => !heads.has(each) && next.root.vaults[each])) {
      const state = deleted.includes(id) ? 'deleted' : 'lost';
      if (next.root.vaults[id].state !== state) setHead(next, id, { state });
    }
    if (JSON.stringify(shared) !== JSON.stringify(next.root.shared)) next.root = { ...next.root, shared };
    if (plan !== next.root.plan) {
      next.root = { ...next.root, plan };
      next.outbox = retry(next.outbox, ({ refusal }) => refusal.code === 'document_limit', newId);
    }
    const isStale = !next.root.lastSyncAt || next.root.lastSyncAt < timestamp(-LAST_SYNC_PRECISION_MS);
    if (isStale || next.root !== store.root) next.root = { ...next.root, lastSyncAt: timestamp() };
    return next.root !== store.root;
  };
  // Most answers change nothing, which a trial shows without a turn at the storage.
  if (takeIn({ root: store.root, outbox: store.outbox })) await context.watchStorage(store.update(takeIn));
  return heads;
};

/** Lets go of the vaults that were deleted elsewhere and have nothing unsent. */
export const dropDeleted = async (context) => {
  const { store, live } = context;
  for (const { id, state } of Object.values(store.root.vaults)) {
    const isOurs = ({ vaultId }) => vaultId === id;
    const isSpent = () => state === 'deleted' && !store.outbox.changes.some(isOurs) && !live?.pending().some(isOurs);
    if (isSpent()) await forgetVault(context, id, isSpent);
  }
};

/** Frees the room of attachments that are gone, and of whatever an interrupted write left behind. */
export const tidy = async (context) => {
  const { store } = context;
  const views = await store.read(() => Object.keys(store.root.vaults).map(context.viewOf));
  for (const view of views) await view.load();

  const rowsOf = ({ listing }) => [...listing.rows.values()];
  await store.read(async () => {
    const { vaults, outbox } = store.root;
    const isKnown = (id) => context.viewOf(id).listing.depth === 'all' && !context.viewOf(id).listing.isDamaged;
    if (store.damaged || !Object.keys(vaults).every(isKnown)) return;
    const used = new Set([
      outbox,
      ...partTokensOf(store.outbox),
      ...textsOf(store.outbox),
      ...Object.values(vaults).flatMap(({ id, shards, preview }) => [
        ...shards,
        preview,
        ...rowsOf(context.viewOf(id)).map(({ text }) => text),
      ]),
    ]);
    await store.removeBlobs((await store.listBlobs()).filter((token) => !used.has(token)));
  });

  const files = context.cache('files');
  const current = new Set(views.flatMap((view) => rowsOf(view).map((row) => fileKey(view.vaultId, row))));
  await files.remove((await files.keys()).filter((key) => !current.has(key)));
};
