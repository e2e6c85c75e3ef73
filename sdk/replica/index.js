import { createBoard } from './board.js';
import { editVault, readTexts } from './editing.js';
import { addCopy, isLiveText } from './notes.js';
import { recoverVault, salvage } from './recovery.js';
import { createReview } from './review.js';
import { createSchedule } from './schedule.js';
import { createStore } from './store.js';
import { createSyncing } from './syncing.js';
import { openVault } from './vault.js';
import { forgetVault, noteVault, tidy } from './vaults.js';
import { createView, SHARED } from './view.js';
import { foldName } from '../../core/paths.js';
import { createSearch } from '../search/index.js';
import { isStorageError, scopeStorage } from '../storage/scoped.js';
import { createLocks } from '../storage/tabs.js';

const QUEUE_UNREADABLE = {
  code: 'queue_unreadable',
  message: 'The list of unsent changes could not be read. It was kept, and the texts that were found are set aside.',
};

const memoize =
  (make, made = new Map()) =>
  (key) =>
    made.get(key) ?? made.set(key, make(key)).get(key);

/** Makes a random UUID one of version 7, so that a bulk upload adds to the end of the server's indexes. */
const inTimeOrder = (uuid, ms) => {
  const time = (2 ** 48 + Math.trunc(ms)).toString(16).slice(-12);
  return `${time.slice(0, 8)}-${time.slice(8)}-7${uuid.slice(15)}`;
};

/** The parts of a replica share one context: its store, views and board, and what was passed in. */
const createContext = ({
  client,
  storage: device,
  account,
  tabs,
  now = Date.now,
  timers = globalThis,
  newId = () => crypto.randomUUID(),
}) => {
  const scope = `${encodeURIComponent(client.url)}/${encodeURIComponent(foldName(account.trim()))}/`;
  const storage = scopeStorage(device, scope);
  const lock = tabs?.lock ?? createLocks();
  const closing = new AbortController();
  const views = new Map();
  const listeners = new Set();
  const events = [];

  // Listeners hear of a change once all of it is in place, and one that throws does not disturb a write.
  const deliver = () => {
    for (const event of events.splice(0))
      for (const listener of listeners) queueMicrotask(() => listeners.has(listener) && listener(event));
  };

  const context = {
    client,
    scope,
    storage,
    newId: () => inTimeOrder(newId(), now()),
    timers,
    listeners,
    signal: closing.signal,
    abort: () => closing.abort(),
    timestamp: (aheadMs = 0) => new Date(now() + aheadMs).toISOString(),
    lock: (name, work) => lock(scope + name, work),
    emit: (event) => events.push(event) === 1 && queueMicrotask(deliver),
    viewOf: memoize((id) => createView(context, id), views),
    cache: (name) => scopeStorage(storage, name ? `cache/${name}/` : 'cache/'),

    /** Shows a failure of the device's storage in the status until a write next succeeds. */
    watchStorage: (work) =>
      work.catch((error) => {
        if (isStorageError(error)) context.board.set({ storageError: { code: error.code, message: error.message } });
        throw error;
      }),

    channel: tabs?.join(scope, (message) => context.onMessage?.(message)),
  };
  context.board = createBoard(context);
  context.store = createStore({
    storage,
    newId,
    isShared: Boolean(tabs),
    lock: (work) => context.lock('store', work),
    async prepare(root, parsed) {
      const steps = await Promise.all([...views.values()].map((view) => view.follow(root, parsed)));
      return () => {
        for (const step of steps) step?.();
        context.board.refresh();
      };
    },
    onCommit(wroteBlobs) {
      context.channel?.post({});
      if (wroteBlobs && /^storage_/.test(context.board.status.storageError?.code))
        context.board.set({ storageError: null });
    },
  });
  return context;
};

/** What the live extension may use of the replica. */
const liveHost = (context) => {
  const showLive = ({ vaultId, id }) => {
    context.viewOf(vaultId).announce([id]);
    context.board.refresh();
  };
  context.onLiveMessage = async (note) => {
    await context.live.reload?.(note);
    showLive(note);
  };
  return {
    client: context.client,
    storage: scopeStorage(context.storage, 'live/'),
    newId: context.newId,
    lock: (name, work) => context.lock(`live/${name}`, work),
    requestSync: context.requestSync,
    signal: context.signal,
    isLive: ({ vaultId, id }) => isLiveText(context, context.viewOf(vaultId), context.viewOf(vaultId).get(id)),
    etagOf: ({ vaultId, id }) => context.viewOf(vaultId).get(id)?.etag,
    changed({ vaultId, id }) {
      showLive({ vaultId, id });
      context.channel?.post({ note: { vaultId, id } });
    },
    /** The text that the change feed last gave for one of the account's own notes, unless that is deleted. */
    async standingText({ vaultId, id }) {
      const { store } = context;
      if (!store.root.vaults[vaultId] || store.root.vaults[vaultId].state === 'deleted') return undefined;
      const view = context.viewOf(vaultId);
      await view.load();
      return store.read(async () => {
        const row = view.get(id);
        return row?.text && !row.deletedAt ? (await readTexts(context, view, [row.text]))[0] : undefined;
      });
    },
    saveCopy(note, body) {
      // A vault is forgotten together with its unsent changes.
      if (note.vaultId !== SHARED && !context.store.root.vaults[note.vaultId]) return undefined;
      const view = context.viewOf(note.vaultId);
      return editVault(context, view, (edit) => addCopy(context, view, edit, view.get(note.id) ?? note, body));
    },
  };
};

/**
 * Opens an account's vaults on this device. Screens read and write only here; the network is used behind them.
 * docs/sync.md has the protocol and its guarantees.
 *
 * @param {object} settings
 * @param {ReturnType<typeof import('../client.js').createClient>} settings.client
 * @param {import('../storage/memory.js').Storage} settings.storage
 * @param {string} settings.account the e-mail. With the server's address it names this account's part of the storage.
 * @param {import('../storage/tabs.js').Tabs} [settings.tabs] when other replicas use the same storage at once
 * @param {(host: object) => object} [settings.live] the extension that reads and saves shared documents
 * @param {() => number} [settings.now] the clock, used only for the times that people see
 * @param {{ setTimeout: Function, clearTimeout: Function }} [settings.timers] for retries and heartbeats
 * @param {() => string} [settings.newId] gives random UUIDs
 */
export const openReplica = async (settings) => {
  const context = createContext(settings);
  const { store, board, client, storage, listeners } = context;
  const syncing = createSyncing(context);
  const tidyNow = () => context.lock('sync', () => tidy(context));
  const schedule = createSchedule(context, { request: syncing.request, tidy: tidyNow });
  const sync = () => schedule.sync({ everything: true });
  const vault = memoize((id) => openVault(context, context.viewOf(id)));
  Object.assign(context, { requestSync: () => void schedule.onChange(), syncNow: sync });

  await store.read(() => {});
  if (store.damaged) {
    await salvage(context);
    board.set({ storageError: QUEUE_UNREADABLE });
  }
  context.live = await settings.live?.(liveHost(context));
  context.onMessage = ({ note, isWiped }) =>
    (isWiped ? close() : note ? context.onLiveMessage(note) : store.read(() => {})).catch(() => {});
  // The counts and conflicts of a vault with unsent changes need its rows.
  for (const id of new Set([...store.outbox.changes, ...store.outbox.conflicts].map(({ vaultId }) => vaultId))) {
    vault(id)
      .load()
      .then(board.refresh, () => {});
  }
  board.refresh();

  const keepVault = async (request) => {
    const named = await request;
    await store.update((next) => noteVault(next, named));
    context.requestSync();
    return board.vaults.find(({ id }) => id === named.id);
  };

  const close = async () => {
    schedule.stop();
    context.abort();
    await replica.search.close();
    await syncing.idle();
    await context.live?.close?.();
    await store.close();
    context.channel?.close();
    listeners.clear();
  };

  const replica = {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Syncs from now on by itself, and unless told otherwise keeps the keyword index up to date. */
    start({ index = true } = {}) {
      schedule.start();
      if (index) replica.search.start();
    },
    sync,
    tidy: tidyNow,
    close,
    async wipe() {
      // Other tabs close too, or their next sync would bring the notes back.
      if (!context.signal.aborted) context.channel?.post({ isWiped: true });
      await close();
      // The root goes first: without it, what an interrupted wipe leaves is never shown.
      await context.lock('store', () =>
        storage
          .remove(['root'])
          .then(() => storage.keys())
          .then(storage.remove),
      );
    },
    /** Names this account and server, for keys in a storage other than the replica's. */
    scope: context.scope,
    cache: context.cache,
    live: context.live,

    vault,
    createVault: (name) => keepVault(client.createVault({ name })),
    renameVault: (id, name) => keepVault(client.renameVault({ id, name })),
    deleteVault: (id) => client.deleteVault({ id }).then(() => forgetVault(context, id)),
    forgetVault: (id) => forgetVault(context, id),
    async recoverVault(id, { upload = true } = {}) {
      await context.lock('sync', () => recoverVault(context, context.viewOf(id), { upload }));
      await sync();
    },
    ...createReview(context, vault),
  };
  for (const name of ['status', 'vaults', 'shared', 'queue', 'conflicts']) {
    Object.defineProperty(replica, name, { get: () => board[name], enumerable: true });
  }
  replica.search = createSearch(replica);
  return replica;
};

export { SHARED };
