import { randomBytes } from 'node:crypto';

import { createDraft } from './draft.js';
import { lockVault } from './queries.js';
import { store } from './store.js';
import { notFound } from '../errors.js';

/**
 * Who writes. Saves from one `deviceId` may replace each other without leaving a version.
 * @typedef {{ userId: string, source: 'app' | 'api' | 'webdav' | 'connector', deviceId?: string }} Actor
 */

/** The one way to change notes, files and folders. */
export const createWriter = (app) => {
  const followers = [];
  const settlers = [];

  // The first half names this server process, which tells a device where a restored server's history begins anew.
  const run = randomBytes(4).toString('hex');
  const newCommitId = () => run + randomBytes(4).toString('hex');

  const settle = async (vaultId) => {
    for (const settler of settlers) await settler(vaultId);
  };

  return {
    /**
     * Runs `work` on a draft of the vault in one transaction, under the vault's lock, and stores what it changed. If
     * `work` throws, nothing is stored. Prepare content before calling: inside, wait only for the draft and `draft.trx`.
     * Afterwards the notice `vault` gives `{ vaultId, ownerId, seq, written }`, the last a count of entries.
     * @param {Actor} actor
     * @param {(draft: ReturnType<typeof createDraft>['draft']) => Promise<T>} work
     * @param {{ settled?: boolean }} [options] `settled` skips `settle`, for the writes that a settler makes itself
     * @returns {Promise<T>} entries in it have their new `seq`
     * @template T
     */
    async write(actor, vaultId, work, { settled = false } = {}) {
      if (!settled) await settle(vaultId);
      let notice;
      const result = await app.transact(async (trx) => {
        const vault = await lockVault(trx, vaultId);
        if (!vault || vault.deletedAt) throw notFound('vault');
        const { draft, outcome } = createDraft({ trx, vault, actor, now: app.timestamp() });
        const value = await work(draft);
        const { changed } = outcome();
        if (changed.size === 0) return value;
        await store(draft, outcome(), newCommitId());
        const changes = [...changed].map(([entry, before]) => ({ entry, before }));
        for (const follow of followers) await follow(draft, changes);
        notice = { vaultId, ownerId: vault.ownerId, seq: vault.seq, written: changed.size };
        return value;
      });
      if (notice) app.notices.publish('vault', notice);
      return result;
    },

    /**
     * Calls `follower(draft, changes)` in the transaction of every write, to queue follow-up work. Each change is
     * `{ entry, before }`, one per entry, with `before` null for a new one.
     */
    follow: (follower) => followers.push(follower),

    /** Calls `settler(vaultId)` before the vault is read or written, to bring in text that was accepted elsewhere. */
    onSettle: (settler) => settlers.push(settler),
    settle,
    newCommitId,
  };
};
