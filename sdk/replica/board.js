import { sendability } from './outbox.js';
import { SHARED } from './view.js';

const VAULT_DELETED = { code: 'vault_deleted', message: 'The vault was deleted on another device.' };
const ACCESS_LOST = { code: 'access_removed', message: 'This text has no vault to go to. Export it to keep it.' };

const isSame = (a, b) => {
  if (a === b || !a || !b || typeof a !== 'object') return a === b;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => isSame(a[key], b[key]));
};

/** The queue as a person counts it: a note's unsent texts are one change, and so is the deletion of a folder. */
const queueOf = ({ outbox, root }, livePending) => {
  const isSendable = sendability();
  const texts = new Set();
  const items = [];
  for (const change of outbox.changes) {
    const { id, vaultId, docId, op, createdAt, attempts, payload } = change;
    const stranded = vaultId === SHARED ? ACCESS_LOST : root.vaults[vaultId]?.state === 'deleted' && VAULT_DELETED;
    const refusal = change.refusal ?? (stranded || null);
    const isPart = (payload.text && texts.has(docId)) || (payload.within && !refusal);
    if (payload.text) texts.add(docId);
    if ((!isSendable(change) || isPart) && !change.refusal) continue;
    items.push({
      id,
      vaultId,
      docId,
      op: payload.forGood ? 'erase' : op,
      kind: payload.kind,
      path: payload.path,
      createdAt,
      attempts,
      hasText: Boolean(payload.text),
      refusal,
    });
  }
  const live = livePending.map(({ vaultId, id, path, createdAt }) => {
    const item = { id: `live:${id}`, vaultId, docId: id, op: 'update', kind: 'note', path, createdAt };
    return { ...item, attempts: 0, hasText: true, refusal: null };
  });
  return [...items, ...live];
};

const countsOf = (queue) => {
  const refused = queue.filter(({ refusal }) => refusal).length;
  return { queued: queue.length - refused, refused };
};

/** What screens watch: the status, the vaults, the queue and the conflicts, each replaced only when it has changed. */
export const createBoard = (context) => {
  const { emit } = context;
  let facts = { online: true, syncing: false, signedOut: false, storageError: null, error: null, lastSyncAt: null };
  let totals = new Map();
  let counted = {};

  const vaultOf = (head) => {
    const { id, name, isComplete } = head;
    const counts = countsOf(board.queue.filter(({ vaultId }) => vaultId === id));
    const noteCount = head.noteCount + context.viewOf(id).notesAdded();
    const total = Math.max(totals.get(id)?.documentCount ?? 0, head.noteCount);
    const isDownloading = !isComplete && !head.state;
    const state =
      head.state ?? (isDownloading ? 'downloading' : counts.queued + counts.refused > 0 ? 'pending' : 'synced');
    const progress = isDownloading ? { done: head.noteCount, total } : null;
    return { id, name, noteCount, ...counts, lastSyncAt: isComplete ? board.status.lastSyncAt : null, progress, state };
  };

  const show = (name, value, type) => {
    if (isSame(board[name], value)) return;
    board[name] = value;
    emit({ type });
  };

  const showQueue = () => {
    const { store, live } = context;
    const pending = live?.pending() ?? [];
    const states = Object.values(store.root.vaults).map(({ state }) => state);
    if (counted.outbox !== store.outbox || !isSame(counted.rest, [pending, states])) {
      counted = { outbox: store.outbox, rest: [pending, states] };
      board.queue = queueOf(store, pending);
      emit({ type: 'queue' });
    }
    const known = new Set(board.conflicts?.map(({ noteId }) => noteId));
    const isFirst = !board.conflicts;
    const pathOf = ({ vaultId, noteId }) => context.viewOf(vaultId).get(noteId)?.path ?? '';
    const conflicts = store.outbox.conflicts.map(({ base, ...conflict }) => ({ ...conflict, path: pathOf(conflict) }));
    show('conflicts', conflicts, 'queue');
    for (const conflict of conflicts) if (!isFirst && !known.has(conflict.noteId)) emit({ type: 'conflict', conflict });
  };

  const board = {
    status: undefined,
    vaults: undefined,
    shared: undefined,
    queue: undefined,
    conflicts: undefined,

    refresh() {
      const { root } = context.store;
      showQueue();
      const lastSyncAt = facts.lastSyncAt ?? root.lastSyncAt;
      const stored = { lastSyncAt, plan: root.plan, ready: Boolean(root.lastSyncAt) };
      show('status', { ...facts, ...countsOf(board.queue), ...stored }, 'status');
      show('vaults', Object.values(root.vaults).map(vaultOf), 'vaults');
      show('shared', root.shared, 'vaults');
    },

    set(fields) {
      facts = { ...facts, ...fields };
      board.refresh();
    },

    /** The server has answered with these heads. */
    reached(heads) {
      totals = heads;
      board.set({ online: true, signedOut: false });
    },

    /** Whether the last round went well. */
    isHealthy: () => facts.online && !facts.error && !facts.signedOut,
  };
  return board;
};
