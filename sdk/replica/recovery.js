import { describeText } from './editing.js';
import { textsOf } from './outbox.js';
import { newHead, setHead } from './store.js';
import { SHARED } from './view.js';
import { seqOf } from '../../core/feed.js';
import { withoutMd } from '../../core/paths.js';

const DRAFT = /^([\w-]+?)_([\da-f-]{36})_/;
const UNREADABLE_QUEUE = {
  code: 'queue_unreadable',
  message:
    'The list of unsent changes could not be read. This text was found beside it: export it, or retry to add it as a new note.',
};

/**
 * In a store update: has a vault downloaded from the start. What the device holds stays until that has finished, and up
 * to the counter `common` it is from the server's own history.
 */
export const startOver = (next, id, common = seqOf(next.root.vaults[id].cursor)) => {
  const { era } = next.root.vaults[id];
  setHead(next, id, { cursor: '', have: 0, era: era + 1, common, isComplete: false, state: undefined });
};

/** The changes that bring back what the server lost. Deletions are not repeated: a restore is often meant to undo one. */
const changesFor = (row, { common, fork }) => {
  const { kind, path, text, size, outline } = row;
  if (kind === 'folder') return [['create', { kind, path }]];
  const isNewerText = text && row.textSeq > common;
  const update = ['update', { kind, path, since: fork, ...(isNewerText && { text, size, outline }) }];
  if (!row.deletedAt) return [update];
  return isNewerText ? [update, ['delete', { kind, path, etag: null }]] : [];
};

/**
 * Joins a server that has lost history. With `upload`, whatever this device saw after the point where their histories
 * part is queued ahead of its unsent changes.
 */
export const recoverVault = async (context, view, { upload }) => {
  const { store, client, newId, timestamp } = context;
  const { vaultId: id, listing } = view;
  await view.load();
  const head = await store.read(() => store.root.vaults[id]);
  if (head?.state !== 'lost') return;

  await client.createVault({ id, name: head.name });
  const rows = [...listing.rows.values()];
  // Rows that wait from an earlier recovery lie on another branch of history.
  const inLine = rows.filter(({ era, cursor }) => era === head.era || seqOf(cursor) <= head.common);
  const cursors = [...inLine.map(({ cursor }) => cursor), head.cursor]
    .filter(Boolean)
    .sort((a, b) => seqOf(a) - seqOf(b));
  const parting = await client.findFork({ id, cursors, runs: head.runs });

  await store.update((next) => {
    let { order } = next.outbox;
    const recovering = next.outbox.changes.filter(({ payload }) => payload.text && payload.since !== undefined);
    const queued = new Set(recovering.map(({ docId }) => docId));
    const lost = upload ? rows.filter((row) => seqOf(row.cursor) > parting.common && !queued.has(row.id)) : [];
    const changes = lost.flatMap((row) =>
      changesFor(row, parting).map(([op, payload]) => {
        order += 1;
        return { id: newId(), order, vaultId: id, docId: row.id, op, payload, createdAt: timestamp(), attempts: 0 };
      }),
    );
    const deletesLast = [
      ...changes.filter(({ op }) => op !== 'delete'),
      ...changes.filter(({ op }) => op === 'delete'),
    ];
    next.outbox = { ...next.outbox, order, changes: [...deletesLast, ...next.outbox.changes] };
    // Frozen from the start, so that new typing queues behind them and does not take their way of applying.
    next.root = { ...next.root, sent: order };
    startOver(next, id, parting.common);
  });
};

/** After the queue was found unreadable: sets aside, as refused changes, the texts typed here that nothing points at. */
export const salvage = async (context) => {
  const { store, newId, timestamp } = context;
  const drafts = (await store.listBlobs()).filter((token) => DRAFT.test(token));
  const views = [...new Set(drafts.map((token) => token.match(DRAFT)[1]))].map(context.viewOf);
  await Promise.all(views.map((view) => view.load()));

  await store.update(async (next) => {
    const used = new Set([...textsOf(next.outbox), ...views.flatMap((view) => view.all().map(({ text }) => text))]);
    const changes = [];
    for (const token of drafts.filter((each) => !used.has(each))) {
      const [body] = await store.readBlobs([token]);
      if (body === undefined) continue;
      const [, vaultId, noteId] = token.match(DRAFT);
      // The heads will give the vault its name again.
      if (vaultId !== SHARED && !next.root.vaults[vaultId]) setHead(next, vaultId, newHead({ id: vaultId, name: '' }));
      const name = withoutMd(context.viewOf(vaultId).get(noteId)?.path ?? 'Note');
      const docId = newId();
      const path = `${name} (recovered ${changes.length + 1}).md`;
      const payload = { kind: 'note', path, isCopy: true, ...describeText(body), text: token };
      const order = next.outbox.order + changes.length + 1;
      changes.push({
        id: newId(),
        order,
        vaultId,
        docId,
        op: 'create',
        payload,
        createdAt: timestamp(),
        attempts: 0,
        refusal: UNREADABLE_QUEUE,
      });
    }
    next.outbox = {
      ...next.outbox,
      order: next.outbox.order + changes.length,
      changes: [...next.outbox.changes, ...changes],
    };
    next.root = { ...next.root, sent: next.outbox.order };
  });
  store.damaged = false;
};
