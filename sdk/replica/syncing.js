import { renewSharedDeletions } from './deletions.js';
import { createExchange } from './exchange.js';
import { liveNoteOf } from './notes.js';
import { dropDeleted, fetchHeads } from './vaults.js';
import { SHARED } from './view.js';
import { seqOf } from '../../core/feed.js';
import { isOffline } from '../client.js';
import { isStorageError } from '../storage/scoped.js';

/** Rounds of sync, one at a time across tabs. What is asked for during a round is done by the next. */
export const createSyncing = (context) => {
  const { store, board } = context;
  const exchanges = new Map();
  let wanted;
  let running;
  let following;

  const exchangeOf = (id) => {
    if (!exchanges.has(id)) exchanges.set(id, createExchange(context, context.viewOf(id)));
    return exchanges.get(id);
  };

  const syncLive = async () => {
    const { vaults } = store.root;
    const ids = Object.keys(vaults).filter((id) => vaults[id].hasLive && vaults[id].state !== 'deleted');
    const views = [...ids, SHARED].map(context.viewOf);
    await Promise.all(views.map((view) => view.load()));
    await context.live.sync(
      views.flatMap(({ vaultId, listing }) => [...listing.live.values()].map((row) => liveNoteOf(vaultId, row))),
    );
  };

  const syncVault = async (id, remote, nudgedTo) => {
    const head = store.root.vaults[id];
    if (!head || head.state === 'deleted' || (head.state === 'lost' && !remote)) return;
    const hasMoved = remote ? remote.cursor !== head.cursor : nudgedTo > seqOf(head.cursor);
    await exchangeOf(id)(hasMoved || !head.isComplete || head.state === 'lost');
  };

  const round = async ({ everything, nudges }) => {
    // While the server is out of reach only the heads are tried, so that edits go on folding.
    const heads = everything || !board.isHealthy() ? await fetchHeads(context) : undefined;
    if (heads) board.reached(heads);
    else await store.read(() => {});
    const failures = [];
    if (context.live) await renewSharedDeletions(context).catch((error) => failures.push(error));
    for (const id of Object.keys(store.root.vaults)) {
      await syncVault(id, heads?.get(id), nudges.get(id)).catch((error) => {
        if (isOffline(error) || error.status === 401) throw error;
        // The vault has just been deleted, or lost; the heads say which.
        if (error.status === 404 && !heads) request({ everything: true });
        else failures.push(error);
      });
    }
    if (context.live) await syncLive();
    await dropDeleted(context);
    if (failures.length > 0) throw failures[0];
  };

  const run = async () => {
    const asked = wanted;
    wanted = undefined;
    if (context.signal.aborted) return;
    board.set({ syncing: true });
    try {
      await context.lock('sync', () => round(asked));
      board.set({ online: true, signedOut: false, error: null, lastSyncAt: context.timestamp() });
    } catch (error) {
      const { code = 'sync_failed', message, details } = error;
      if (isOffline(error)) board.set({ online: false, error: null });
      else if (error.status === 401) board.set({ online: true, signedOut: true });
      else board.set({ error: { code, message, retryAfter: details?.retryAfter, isLocal: isStorageError(error) } });
    }
    board.set({ syncing: Boolean(wanted) });
  };

  const begin = () => {
    following = undefined;
    running = run().finally(() => (running = undefined));
    return running;
  };

  /**
   * Asks for a round, and resolves when one that began after the call has ended. Unsent changes always go up. The heads
   * are fetched with `everything`, and a vault is fetched if a nudge puts it at a later `seq`.
   */
  const request = ({ everything = false, vaultId, seq = 0 } = {}) => {
    wanted ??= { everything: false, nudges: new Map() };
    wanted.everything ||= everything || (seq > 0 && !store.root.vaults[vaultId]);
    if (seq > 0) wanted.nudges.set(vaultId, Math.max(seq, wanted.nudges.get(vaultId) ?? 0));
    return following ?? (running ? (following = running.then(begin)) : begin());
  };

  return { request, idle: async () => following ?? running };
};
