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

  const indexOf = (vaultId) => {
    if (!indexes.has(vaultId)) {
      const storage = scopeStorage(replica.cache('search'), `${vaultId}/`);
      indexes.set(vaultId, createVaultIndex({ storage, vault: replica.vault(vaultId), pace }));
    }
    return indexes.get(vaultId);
  };

  /** Runs a task of an index. A failure, such as full storage, is kept for the next query to report. */
  const run = (vaultId, task) => {
    if (stopping.signal.aborted) return undefined;
    const work = indexOf(vaultId)
      [task]()
      .then(
        () => task === 'catchUp' && failures.delete(vaultId),
        (error) => failures.set(vaultId, error),
      );
    running.add(work);
    return work.finally(() => running.delete(work));
  };

  const update = async (vaultId) => {
    await run(vaultId, 'catchUp');
    await run(vaultId, 'compact');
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
    timer = setTimeout(updateChanged, quietMs);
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
      const { withView } = indexOf(vaultId);
      const behind = await withView(({ waiting }) => waiting.length);
      if (behind > 0) {
        schedule(vaultId);
        let patience;
        const timeOut = new Promise(
          (resolve) => (patience = setTimeout(resolve, behind > FEW_NOTES ? 0 : LONGEST_WAIT_MS)),
        );
        await Promise.race([run(vaultId, 'catchUp'), timeOut]);
        clearTimeout(patience);
      }
      const vault = replica.vault(vaultId);
      return withView(async ({ index, waiting }) => ({
        results: await searchNotes(query, { index, limit, readNotes: (ids) => readNotes(vault, ids, signal) }),
        pending: waiting.length,
        error: waiting.length > 0 ? failures.get(vaultId) : undefined,
      }));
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
