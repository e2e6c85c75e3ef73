import { releaseTexts } from './editing.js';
import { nextBatch, packBatch, settle } from './outbox.js';
import { parsePage, resolveRows, storePage } from './pages.js';
import { startOver } from './recovery.js';
import { setHead } from './store.js';
import { FEED_NEXT, FEED_TYPE, seqOf } from '../../core/feed.js';
import { unreachable } from '../client.js';

const PAGE_TIMEOUT_MS = 120_000;
const REFUSED_WHOLE = [400, 413];
const LOST_TEXT = { code: 'storage_unreadable', message: "This change's text is missing from the device's storage." };

/** The traffic of one vault: its changes go up, and its feed comes down in the same requests. */
export const createExchange = (context, view) => {
  const { store, client, timers } = context;
  const { vaultId: id, listing } = view;
  const head = () => store.root.vaults[id];
  const options = () => ({ accept: FEED_TYPE, timeout: PAGE_TIMEOUT_MS, signal: context.signal });
  // The most changes in a request, once a larger one has failed.
  let limit;

  /** Asks for a page. `next` gives the cursor of the one after it, if any, as soon as the headers are in. */
  const ask = (cursor, have) => {
    let tell;
    const next = new Promise((resolve) => (tell = resolve));
    const onHeaders = (headers) => tell(headers.get(FEED_NEXT));
    const page = client.getChanges({ id, cursor, have }, { ...options(), onHeaders }).then(parsePage);
    page.catch(() => tell());
    return { cursor, page, next };
  };

  /** Gives a request a moment to leave, so that the server works on it while this thread is busy storing. */
  const letLeave = (request) =>
    new Promise((resolve) => {
      const timer = timers.setTimeout(resolve, 0);
      const end = () => resolve(timers.clearTimeout(timer));
      request.then(end, end);
    });

  /** Stores `first` and the pages after it, asking for each while the one before still arrives. */
  const follow = async (first, batch = []) => {
    const results = first.results ?? [];
    for (let page = first, ahead; head();) {
      const { cursor, have } = head();
      let resolved = resolveRows(context, view, head(), page, batch);
      if (!resolved) {
        page = await ask(cursor, 0).page;
        resolved = resolveRows(context, view, head(), page, batch);
      }
      if (!resolved) throw unreachable("The server's answer lacks a note's text.");
      const coming = page.more && (ahead?.cursor === page.cursor ? ahead : ask(page.cursor, have));
      await context.watchStorage(storePage(context, view, page, resolved, results));
      if (!coming) return;
      const next = await coming.next;
      ahead = next ? ask(next, have) : undefined;
      page = await coming.page;
    }
  };

  const pull = async () => {
    await view.load();
    await follow(await ask(head().cursor, head().have).page);
  };

  /** Marks the next changes as sent before they are, so that no later edit folds into one that may have arrived. */
  const freeze = (underWay) =>
    store.update(async (next) => {
      const batch = nextBatch(next.outbox, id, { limit, underWay });
      const sent = Math.max(next.root.sent, ...batch.map(({ order }) => order));
      if (sent > next.root.sent) next.root = { ...next.root, sent };
      const withText = batch.filter(({ payload }) => payload.text);
      const texts = await store.readBlobs(withText.map(({ payload }) => payload.text));
      return { batch, texts, unreadable: withText[texts.indexOf(undefined)] };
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

  /** The next request, if there is one that does not depend on the changes that are `underWay`. */
  const prepare = async (underWay) => {
    while (head() && nextBatch(store.outbox, id, { limit: 1, underWay }).length > 0) {
      await view.load();
      const { batch, texts, unreadable } = await context.watchStorage(freeze(underWay));
      if (unreadable) await setAside(unreadable, LOST_TEXT);
      else if (batch.length > 0) return { batch, data: packBatch(batch, texts, `\n${context.newId()}\n`) };
    }
    return undefined;
  };

  const send = ({ batch, data }, { cursor, have }) => {
    const sent = client.replayChanges({ id, cursor, have, data }, { ...options(), type: FEED_TYPE });
    const reply = sent.then(parsePage).then((page) => {
      if (batch.every((change, at) => page.results?.[at]?.id === change.id)) return page;
      throw unreachable("The server's answer was cut short.");
    });
    reply.catch(() => {});
    return { batch, cursor, reply };
  };

  const onFailure = async (batch, error) => {
    // A proxy may take less than the server does, and a slow line less still. Halving also finds a change at fault.
    const isRefused = REFUSED_WHOLE.includes(error.status);
    if (isRefused || error.code === 'timeout') limit = Math.ceil(batch.length / 2);
    if (isRefused && batch.length === 1) await setAside(batch[0], error);
    if (isRefused) return;
    await countAttempt(batch).catch(() => {});
    throw error;
  };

  /**
   * Sends everything that can be sent, and says whether there was anything. One request is under way at a time, and
   * meanwhile the last reply is stored and the next request is made ready.
   */
  const push = async () => {
    let pushed = false;
    for (let underWay; ;) {
      const first = !underWay && (await prepare());
      if (!head() || !(underWay || first)) break;
      const { batch, cursor, reply } = underWay ?? send(first, head());
      // If this fails it is tried again in its turn, once the reply has been stored.
      const next = await prepare(batch).catch(() => {});
      const page = await reply.catch((error) => onFailure(batch, error));
      underWay = undefined;
      // A page that does not follow on from what is stored is asked for again; the changes still apply only once.
      if (!page || cursor !== head()?.cursor) continue;
      if (next && !page.more) {
        underWay = send(next, { cursor: page.cursor, have: seqOf(page.cursor) });
        await letLeave(underWay.reply);
      }
      await follow(page, batch);
      pushed = true;
    }
    limit = undefined;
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
