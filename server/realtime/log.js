import { randomBytes } from 'node:crypto';

import * as Y from 'yjs';

import { inChunks } from '../database/chunks.js';

export const COMPACT_EVERY = 200;

const COMPACT_BYTES = 1024 * 1024;
// The snapshot is rewritten only when the rest has grown to this share of it, so its size is not paid per update.
const REWRITE_SHARE = 0.25;
const SERVER = { clientId: 'server', authorId: null };

/**
 * A shared note's update log. A row is `typed` by a device, an `outside` write as a diff, or many rows `folded` into
 * one. A position in the log is `{ seq, branch }`.
 */
export const updatesOf = (db, docId) => db.selectFrom('crdtUpdates').where('docId', '=', docId).orderBy('seq');

/** The head of the log, while its note is neither in the trash nor in a deleted vault. */
export const liveHeads = (db) =>
  db
    .selectFrom('liveDocuments')
    .innerJoin('entries', 'entries.id', 'liveDocuments.docId')
    .innerJoin('vaults', 'vaults.id', 'liveDocuments.vaultId')
    .selectAll('liveDocuments')
    .select('vaults.ownerId')
    .where('entries.deletedAt', 'is', null)
    .where('vaults.deletedAt', 'is', null);

/** Takes the log's row lock and gives its head. A write takes its vault's lock first. */
export const lockHead = (trx, docId) =>
  trx
    .updateTable('liveDocuments')
    .set((eb) => ({ seq: eb.ref('seq') }))
    .where('docId', '=', docId)
    .returningAll()
    .executeTakeFirst();

export const setHead = (trx, docId, fields) =>
  trx.updateTable('liveDocuments').set(fields).where('docId', '=', docId).execute();

export const applyRows = (doc, rows) => doc.transact(() => rows.forEach(({ update }) => Y.applyUpdate(doc, update)));

export const loadRows = (rows) => {
  const doc = new Y.Doc();
  applyRows(doc, rows);
  return doc;
};

/** Whether a row's update is in the note's stored body. An outside write is, even when it overtook typing. */
export const isInBody = ({ bodySeq }, { seq, kind }) => seq <= bodySeq || kind === 'outside';

/**
 * Adds rows to a locked log and gives the new position. A process starts a `newBranch` unless it knows that it has
 * been writing this very log: that is how devices find out about a restore from backup.
 */
export const appendRows = async (trx, head, rows, { now, newBranch }) => {
  const { docId } = head;
  const branch = newBranch ? randomBytes(8).toString('hex') : head.branch;
  if (newBranch) {
    await trx
      .insertInto('crdtBranches')
      .values({ docId, seq: head.seq + 1, id: branch })
      .execute();
  }
  const numbered = rows.map(({ update, ...row }, at) => ({
    ...SERVER,
    ...row,
    docId,
    seq: head.seq + 1 + at,
    createdAt: now,
    update: Buffer.from(update),
  }));
  for (const chunk of inChunks(numbered)) await trx.insertInto('crdtUpdates').values(chunk).execute();
  const position = { seq: head.seq + rows.length, branch };
  await setHead(trx, docId, position);
  return position;
};

/** Whether the log, now at `head`, has passed through `position`. */
export const holdsPosition = async (db, docId, head, { seq, branch }) => {
  const branches = db.selectFrom('crdtBranches').select('id').where('docId', '=', docId).where('seq', '<=', seq);
  return seq <= head.seq && (await branches.orderBy('seq', 'desc').limit(1).executeTakeFirst())?.id === branch;
};

/** Folds the updates that the body holds into one row, once there are enough of them. The log must be locked. */
export const compact = async (trx, { docId, bodySeq }) => {
  const settled = updatesOf(trx, docId).where('seq', '<=', bodySeq);
  const [snapshot, ...later] = await settled
    .select((eb) => ['seq', 'kind', eb.fn('length', ['update']).as('size')])
    .execute();
  const loose = later.filter(({ kind }) => kind !== 'folded');
  const laterBytes = later.reduce((sum, { size }) => sum + size, 0);
  if (loose.length < COMPACT_EVERY && laterBytes < Math.max(snapshot.size, COMPACT_BYTES)) return;

  const whole = laterBytes >= snapshot.size * REWRITE_SHARE;
  const from = whole ? snapshot.seq : loose[0].seq;
  const rows = await settled.select('update').where('seq', '>=', from).execute();
  const folded = whole ? Y.encodeStateAsUpdate(loadRows(rows)) : Y.mergeUpdates(rows.map(({ update }) => update));
  await trx
    .deleteFrom('crdtUpdates')
    .where('docId', '=', docId)
    .where('seq', '>=', from)
    .where('seq', '<', bodySeq)
    .execute();
  await trx
    .updateTable('crdtUpdates')
    .set({ ...SERVER, kind: 'folded', update: Buffer.from(folded) })
    .where('docId', '=', docId)
    .where('seq', '=', bodySeq)
    .execute();
};
