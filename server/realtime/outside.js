import { randomUUID } from 'node:crypto';

import * as Y from 'yjs';

import { allowEmbeds, embedsAdded } from './embeds.js';
import { appendRows, compact, isInBody, loadRows, lockHead, setHead, updatesOf } from './log.js';
import { applyEdits, captureUpdate, liveText } from '../../core/live.js';
import { textEdits } from '../../core/merge.js';

/** Makes a note a shared one, inside the write that first invites someone. Only the server ever seeds the text. */
export const seed = async (draft, note) => {
  if (note.crdtEpoch) return;
  const { trx, now } = draft;
  const text = (await draft.bytesOf(note)).toString();
  const head = { docId: note.id, vaultId: note.vaultId, epoch: randomUUID(), seq: 0, branch: '', bodySeq: 1 };
  await draft.patch(note, { crdtEpoch: head.epoch });
  await trx.insertInto('liveDocuments').values(head).execute();
  const doc = new Y.Doc();
  liveText(doc).insert(0, text);
  await appendRows(trx, head, [{ kind: 'folded', update: Y.encodeStateAsUpdate(doc) }], { now, newBranch: true });
  await allowEmbeds(trx, note.id, embedsAdded('', text));
};

/**
 * Enters a write from outside the live session into the log, in the write's own transaction. The diff is made against
 * the text that the write replaced, so typing that arrived a moment earlier merges with it like any other.
 */
export const enterWrite = async (draft, note) => {
  const { trx, now, actor, vault } = draft;
  const head = await lockHead(trx, note.id);
  const rows = await updatesOf(trx, note.id).select(['seq', 'kind', 'update']).execute();
  const doc = loadRows(rows.filter((row) => isInBody(head, row)));
  const [before, after] = [liveText(doc).toString(), (await draft.bytesOf(note)).toString()];
  const update = captureUpdate(doc, () => applyEdits(doc, textEdits(before, after)));
  const { seq } = await appendRows(trx, head, [{ kind: 'outside', update }], { now, newBranch: true });
  // An old version may hold what a collaborator named.
  if (actor.userId === vault.ownerId && note.source !== 'restore') {
    await allowEmbeds(trx, note.id, embedsAdded(before, after));
  }
  if (head.bodySeq < head.seq) return;
  await setHead(trx, note.id, { bodySeq: seq });
  await compact(trx, { ...head, bodySeq: seq });
};
