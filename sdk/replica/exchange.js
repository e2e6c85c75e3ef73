import { releaseTexts } from './editing.js';
import { nextBatch, requestOf, settle } from './outbox.js';
import { parsePage, resolveRows, storePage } from './pages.js';
import { startOver } from './recovery.js';
import { setHead } from './store.js';
import { FEED_TYPE } from '../../core/feed.js';
import { unreachable } from '../client.js';

const PAGE_TIMEOUT_MS = 120_000;
const REFUSED_WHOLE = [400, 413];
const LOST_TEXT = { code: 'storage_unreadable', message: "This change's text is missing from the device's storage." };

/** The traffic of one vault: its changes go up, and its feed comes down in the same requests. */
export const createExchange = (context, view) => {
  const { store, client } = context;
  const { vaultId: id, listing } = view;
  const head = () => store.root.vaults[id];
  const options = () => ({ accept: FEED_TYPE, timeout: PAGE_TIMEOUT_MS, signal: context.signal });

  const fetchPage = async (cursor, have) => parsePage(await client.getChanges({ id, cursor, have }, options()));

  /** Stores `first` and the pages after it, fetching each while the one before is stored. */
  const follow = async (first, batch = []) => {
    const results = first.results ?? [];
    for (let page = first; head();) {
      const { cursor, have } = head();
      let resolved = resolveRows(context, view, head(), page, batch);
      if (!resolved) {
        page = await fetchPage(cursor, 0);
        resolved = resolveRows(context, view, head(), page, batch);
      }
      if (!resolved) throw unreachable("The server's answer lacks a note's text.");
      const coming = page.more ? fetchPage(page.cursor, have) : undefined;
      coming?.catch(() => {});
      await context.watchStorage(storePage(context, view, page, resolved, results));
      if (!coming) return;
      page = await coming;
    }
  };

  const pull = async () => {
    await view.load();
    await follow(await fetchPage(head().cursor, head().have));
  };

  /** Marks the next changes as sent before they are, so that no later edit folds into one that may have arrived. */
  const freeze = (limit) =>
    store.update(async (next) => {
      const batch = nextBatch(next.outbox, id, limit);
      const sent = Math.max(next.root.sent, ...batch.map(({ order }) => order));
      if (sent > next.root.sent) next.root = { ...next.root, sent };
      const tokens = batch.flatMap(({ payload }) => payload.text ?? []);
      const texts = await store.readBlobs(tokens);
      const bodies = new Map(tokens.map((token, at) => [token, texts[at]]));
      return { batch, changes: batch.map((change) => requestOf(change, bodies.get(change.payload.text))) };
    });

  const setAside = (change, { code, message }) =>
    store.update((next) => {
      next.outbox = settle(next.outbox, [{ id: change.id, outcome: 'refused', code, message }]);
      releaseTexts(context, next, view);
    });

  const countAttempt = (batch) =>
    store.update((next) => {
      const tried = new Set(batch.map((change) => change.id));
      const count = (change) => (tried.has(change.id) ? { ...change, attempts: change.attempts + 1 } : change);
      next.outbox = { ...next.outbox, changes: next.outbox.changes.map(count) };
    });

  const send = async (batch, changes) => {
    const { cursor, have } = head();
    const page = parsePage(await client.replayChanges({ id, cursor, have, changes }, options()));
    if (!batch.every((change, at) => page.results?.[at]?.id === change.id))
      throw unreachable("The server's answer was cut short.");
    return page;
  };

  /** Sends everything that can be sent, and says whether there was anything. */
  const push = async () => {
    let limit;
    let pushed = false;
    while (head() && nextBatch(store.outbox, id, 1).length > 0) {
      await view.load();
      const { batch, changes } = await context.watchStorage(freeze(limit));
      const unreadable = batch.find(({ payload }, at) => payload.text && changes[at].body === undefined);
      if (unreadable) await setAside(unreadable, LOST_TEXT);
      if (unreadable || batch.length === 0) continue;

      const page = await send(batch, changes).catch(async (error) => {
        // A proxy may take less than the server does. Halving finds the change that is at fault.
        if (REFUSED_WHOLE.includes(error.status)) {
          limit = Math.ceil(batch.length / 2);
          return batch.length === 1 ? setAside(batch[0], error) : undefined;
        }
        await countAttempt(batch).catch(() => {});
        throw error;
      });
      if (page) await follow(page, batch);
      pushed ||= Boolean(page);
    }
    return pushed;
  };

  const exchange = async (isBehind) => {
    const pushed = await push().catch(async (error) => {
      // A server that cannot write, as with a full disk, can still be read.
      if (error.status >= 500 && error.details && isBehind) await pull();
      throw error;
    });
    if (!pushed && isBehind && head()) await pull();
    if (!listing.isDamaged || !head()) return;
    await store.update((next) => startOver(next, id));
    await pull();
    listing.isDamaged = false;
  };

  /** Brings the vault and the server level. `isBehind` says that the server may have news. */
  return (isBehind) =>
    exchange(isBehind).catch((error) => {
      if (error.code !== 'history_lost') throw error;
      return store.update((next) => head() && head().state !== 'lost' && setHead(next, id, { state: 'lost' }));
    });
};
