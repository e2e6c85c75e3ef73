import { withLiveEdits } from './live.js';
import { createPace } from './pace.js';
import { createVaultIndex } from './vaultIndex.js';
import { VaultError } from '../../core/errors.js';
import { parseQuery } from '../../core/search/query.js';
import { searchNotes } from '../../core/search/results.js';
import { scopeStorage } from '../storage/scoped.js';

// Background indexing waits for this much quiet, so it stays out of the way of launching and typing.
const QUIET_MS = 3000;
// A query first indexes a few fresh notes, but answers from what there is rather than wait for many.
const FEW_NOTES = 200;
const LONGEST_WAIT_MS = 2000;

/**
 * Keyword search on the device, with no network, from an index that is stored and follows the replica.
 * @param {object} replica from `openReplica`
 * @param {{ quietMs?: number }} [options]
 */
export const createSearch = (replica, { quietMs = QUIET_MS } = {}) => {
  const stopping = new AbortController();
  const pace = createPace(stopping.signal);
  const indexes = new Map();
  const running = new Set();
  const failures = new Map();
  const changed = new Set();
  let timer;
  let unsubscribe;

  const storageOf = (vaultId) => scopeStorage(replica.cache('search'), `${vaultId}/`);

  const indexOf = (vaultId) => {
    if (!indexes.has(vaultId)) {
      indexes.set(
        vaultId,
        createVaultIndex({ storage: storageOf(vaultId), vault: withLiveEdits(replica, vaultId), pace }),
      );
    }
    return indexes.get(vaultId);
  };

  const attempt = async (vaultId, task) => {
    try {
      await task(indexOf(vaultId));
      // The replica erases a vault's index with the vault, but not what was being written at that moment.
      if (!replica.vaults.some(({ id }) => id === vaultId))
        await storageOf(vaultId).keys().then(storageOf(vaultId).remove);
    } catch (error) {
      failures.set(vaultId, error);
    }
  };

  /** Works on an index. A failure, such as full storage, is kept for the next query to report. */
  const run = async (vaultId, task) => {
    if (stopping.signal.aborted) return;
    const work = attempt(vaultId, task);
    running.add(work);
    await work;
    running.delete(work);
  };

  const catchUp = (vaultId) => run(vaultId, (index) => index.catchUp().then(() => failures.delete(vaultId)));

  const update = async (vaultId) => {
    await catchUp(vaultId);
    await run(vaultId, (index) => index.compact());
  };

  const updateChanged = async () => {
    const downloading = replica.vaults.some(({ state }) => state === 'downloading');
    if (downloading && replica.status.online) return schedule();
    for (const { id } of replica.vaults) if (changed.delete(id)) await update(id);
    return undefined;
  };

  const schedule = (vaultId) => {
    if (vaultId) changed.add(vaultId);
    clearTimeout(timer);
    if (!stopping.signal.aborted) timer = setTimeout(updateChanged, quietMs);
  };

  const awaitFreshNotes = async (vaultId, count) => {
    schedule(vaultId);
    const indexing = catchUp(vaultId);
    if (count > FEW_NOTES) return;
    let patience;
    await Promise.race([indexing, new Promise((resolve) => (patience = setTimeout(resolve, LONGEST_WAIT_MS)))]);
    clearTimeout(patience);
  };

  const readNotes = async (vault, ids, signal) => {
    if (signal?.aborted) throw new VaultError(0, 'aborted', 'The search was cancelled.');
    const bodies = await vault.readBodies(ids);
    return ids.flatMap((id, index) =>
      vault.get(id) && bodies[index] !== undefined ? { ...vault.get(id), body: bodies[index] } : [],
    );
  };

  return {
    /** Begins to index in the background, and to follow changes. */
    start() {
      unsubscribe ??= replica.subscribe(({ type, vaultId }) => type === 'entries' && schedule(vaultId));
      replica.vaults.forEach(({ id }) => schedule(id));
    },

    /** Rests the indexing for a moment. The editor calls it at each keystroke. */
    holdBack: pace.hold,

    /** Brings a vault's index up to date now. */
    update,

    /**
     * @param {string} vaultId
     * @param {string} text
     * @param {{ limit?: number, signal?: AbortSignal }} [options]
     * @returns {Promise<{ results: object[], pending: number, error?: Error }>} `results` are as the server's. `pending`
     *   notes are not indexed yet, and `error` says why if indexing has stopped.
     */
    async query(vaultId, text, { limit, signal } = {}) {
      const query = parseQuery(text);
      const vault = replica.vault(vaultId);
      // If a part of the index turns out broken this runs again, and so waits for that part too.
      return indexOf(vaultId).withView(async (view, refresh) => {
        if (view.waiting.length > 0) await awaitFreshNotes(vaultId, view.waiting.length);
        const { index, waiting } = refresh();
        const results = await searchNotes(query, { index, limit, readNotes: (ids) => readNotes(vault, ids, signal) });
        return { results, pending: waiting.length, error: waiting.length > 0 ? failures.get(vaultId) : undefined };
      });
    },

    /** Stops indexing. Wait for it before closing or wiping the replica, so that nothing is written afterwards. */
    async close() {
      stopping.abort();
      unsubscribe?.();
      clearTimeout(timer);
      await Promise.all(running);
    },
  };
};
