import { EMPTY_OUTBOX, partTokensOf, readOutbox, writeOutbox } from './stored.js';
import { VaultError } from '../../core/errors.js';
import { parseJson } from '../json.js';

const FORMAT = 1;
const ROOT = 'root';
const BLOB = 'b/';
const DAMAGED = 'damaged/';
const TOKEN_LENGTH = 12;

const EMPTY_ROOT = { format: FORMAT, vaults: {}, shared: [], outbox: null, sent: 0, lastSyncAt: null };

/**
 * An account's state on the device. All of it is blobs that are written once under a new token, and one root record that
 * points at them. A change writes its blobs, then the root, then removes what it displaced, so a device that is killed
 * at any moment finds either the old state or the new.
 *
 * @param {object} settings
 * @param {import('../storage/memory.js').Storage} settings.storage
 * @param {boolean} settings.isShared other tabs write too, so the root is read again under each lock
 * @param {(root: object, parsed: Map<string, unknown>) => Promise<() => void>} settings.prepare loads what a new root
 *   points at, and gives the step that shows it
 */
export const createStore = ({ storage, lock, newId, isShared, prepare, onCommit }) => {
  let rootJson;
  let closed = false;

  const readBlobs = (tokens) => storage.read(tokens.map((token) => BLOB + token));
  const pairsOf = (blobs) => blobs.map(([token, value]) => [BLOB + token, value]);
  const writeBlobs = (blobs) => storage.write(pairsOf(blobs));
  // What cannot be removed now only takes room until the next tidying.
  const removeBlobs = (tokens) => storage.remove(tokens.map((token) => BLOB + token)).catch(() => {});

  /** Keeps unreadable records for good, before anything can take their place. */
  const preserve = async (records) => {
    await storage.write(records.map(([name, json]) => [DAMAGED + name, json]));
    store.damaged = true;
  };

  const outboxOf = async (root) => {
    if (root.outbox === store.root?.outbox) return store.outbox;
    const { outbox = EMPTY_OUTBOX, unreadable } = await readOutbox(readBlobs, root.outbox, store.outbox);
    if (unreadable) await preserve(unreadable);
    return outbox;
  };

  const readRoot = async (json) => {
    if (json === undefined) return EMPTY_ROOT;
    const root = parseJson(json, ({ format }) => Number.isInteger(format));
    if (root?.format > FORMAT) {
      throw new VaultError(500, 'storage_too_new', 'A newer version of the app stored these notes. Update the app.');
    }
    if (!root) await preserve([[ROOT, json]]);
    return root ?? EMPTY_ROOT;
  };

  const adopt = async (json, root, outbox, parsed) => {
    const show = await prepare(root, parsed);
    rootJson = json;
    Object.assign(store, { root, outbox });
    show();
  };

  const refresh = async () => {
    const [json] = await storage.read([ROOT]);
    if (store.root && json === rootJson) return;
    const root = await readRoot(json);
    await adopt(json, root, await outboxOf(root), new Map());
  };

  const writeRoot = async (json, blobs = []) => {
    try {
      await storage.write([...pairsOf(blobs), [ROOT, json]]);
    } catch (error) {
      // A write that reports failure may still have happened.
      if ((await storage.read([ROOT]))[0] !== json) throw Object.assign(error, { isUndone: true });
    }
  };

  const commit = async ({ root, outbox }, { blobs, parsed, displaced }) => {
    const json = JSON.stringify(root);
    try {
      if (!storage.isAtomic)
        await writeBlobs(blobs).catch((error) => Promise.reject(Object.assign(error, { isUndone: true })));
      await writeRoot(json, storage.isAtomic ? blobs : []);
    } catch (error) {
      if (error.isUndone) await removeBlobs(blobs.map(([token]) => token));
      throw error;
    }
    await adopt(json, root, outbox, parsed);
    onCommit(blobs.length > 0);
    // Nothing points at these any more, so no one has to wait for them to go.
    removeBlobs(displaced());
  };

  const store = {
    root: undefined,
    outbox: undefined,
    /** A record could not be read, and the texts that it pointed at have yet to be salvaged. */
    damaged: false,
    readBlobs,
    writeBlobs,
    removeBlobs,
    newToken: () => newId().slice(-TOKEN_LENGTH),
    listBlobs: async () => (await storage.keys(BLOB)).map((key) => key.slice(BLOB.length)),
    close: () => lock(async () => (closed = true)),

    /** Runs `work` while no one else changes the state. */
    read: (work) =>
      lock(async () => {
        if (closed) throw new VaultError(409, 'closed', 'Not saved: this account is no longer open on this device.');
        if (isShared || !store.root) await refresh();
        return work();
      }),

    /**
     * Runs `work(next)` and stores what it left in `next.root` and `next.outbox`, wholly or not at all. `next.put` adds
     * a blob and gives its token. `next.afterwards(fn)` names blobs to remove once the new state is in place.
     */
    update: (work) =>
      store.read(async () => {
        const blobs = [];
        const parsed = new Map();
        const finders = [];
        const put = (value, token = store.newToken()) => {
          blobs.push([token, typeof value === 'string' ? value : JSON.stringify(value)]);
          parsed.set(token, value);
          return token;
        };
        const next = { root: store.root, outbox: store.outbox, put, afterwards: (find) => finders.push(find) };
        const result = await work(next);
        if (next.outbox !== store.outbox) {
          const old = [store.root.outbox, ...partTokensOf(store.outbox)];
          const { outbox, token } = writeOutbox(next.outbox, put);
          Object.assign(next, { outbox, root: { ...next.root, outbox: token } });
          const kept = new Set(partTokensOf(outbox));
          finders.push(() => old.filter((each) => each && !kept.has(each)));
        }
        if (next.root !== store.root) {
          await commit(next, { blobs, parsed, displaced: () => finders.flatMap((find) => find()) });
        }
        return result;
      }),
  };
  return store;
};

/** Sets some fields of a vault's head, in a store update. */
export const setHead = (next, id, fields) => {
  next.root = { ...next.root, vaults: { ...next.root.vaults, [id]: { ...next.root.vaults[id], ...fields } } };
};

/**
 * The head of a vault that nothing has been fetched for. `have` is the counter at which the device last held every text,
 * and rows of an earlier `era` are those that a download from the start has not confirmed yet.
 */
export const newHead = ({ id, name }) => ({
  id,
  name,
  cursor: '',
  have: 0,
  era: 0,
  runs: [],
  shards: [],
  preview: null,
  noteCount: 0,
  isComplete: false,
});
