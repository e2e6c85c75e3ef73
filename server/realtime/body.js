import * as Y from 'yjs';

import { allowEmbeds, embedsTypedByOwner } from './embeds.js';
import { compact, liveHeads, lockHead, setHead, updatesOf } from './log.js';
import { orRefusal } from './members.js';
import { enterWrite } from './outside.js';
import { documentAccess } from '../access.js';
import { prepared } from '../database/prepared.js';
import { fileContent } from '../documents/content.js';
import { readEntry } from '../documents/queries.js';

const JOB = 'write-live-body';
// Due jobs are looked for once a second, so this makes it a second on average.
const DELAY_MS = 500;
/** All typists count as one device, or each change of speaker would leave a version. */
const LIVE_DEVICE = 'live';
/** No one can undo someone else's edit, so the text is versioned before this many characters leave it at once. */
const VERSIONED_DELETION = 100;

const deletedBy = (rows) =>
  rows
    .flatMap(({ update }) => [...Y.decodeUpdate(update).ds.clients.values()].flat())
    .reduce((sum, { len }) => sum + len, 0);

/** Queues the write of a note's body, in the transaction that leaves it behind the log. */
export const queueBody = (app, trx, { docId, ownerId }) =>
  app.jobs.enqueue(trx, [{ kind: JOB, key: docId, ownerId, delayMs: DELAY_MS }], { keepEarlier: true });

/** Keeps shared notes' bodies and their update logs in step, in both directions. */
export const followBodies = (app, rooms) => {
  const { db } = app;
  const unsettled = () => liveHeads(db).whereRef('bodySeq', '<', 'liveDocuments.seq');
  const unsettledIn = prepared((_db, vaultId) => unsettled().where('liveDocuments.vaultId', '=', vaultId));
  const unsettledHead = (docId) => unsettled().where('docId', '=', docId).executeTakeFirst();

  /** Whoever typed last, while they may still edit. */
  const authorOf = async ({ docId, ownerId }, typed) => {
    const authorId = typed.at(-1)?.authorId;
    return authorId && (await orRefusal(() => documentAccess(db, authorId, docId, 'edit'))).role ? authorId : ownerId;
  };

  const writeBody = async (room, head) => {
    const { docId } = head;
    const { seq, epoch, text } = await room.read();
    // As a file, since edits that merged past a note's limit are still kept.
    const [content] = await app.outlines.attach([fileContent(Buffer.from(text))]);
    const embeds = await embedsTypedByOwner(db, head, String((await readEntry(db, docId))?.bytes), text);
    const later = updatesOf(db, docId).select(['authorId', 'update']).where('seq', '>', head.bodySeq);
    const typed = await later.where('kind', '=', 'typed').execute();
    const keepOld = deletedBy(typed) >= VERSIONED_DELETION;
    const actor = { userId: await authorOf(head, typed), source: 'app', deviceId: LIVE_DEVICE };

    const write = async (draft) => {
      const { trx } = draft;
      const locked = await lockHead(trx, docId);
      const outside = updatesOf(trx, docId).select('seq').where('seq', '>', seq).where('kind', '=', 'outside');
      // This text would undo a write that came after it was read.
      if (locked?.epoch !== epoch || locked.bodySeq >= seq || (await outside.executeTakeFirst())) return;
      await draft.update(await draft.byId(docId), content, { keepOld });
      await allowEmbeds(trx, docId, embeds);
      await setHead(trx, docId, { bodySeq: seq });
      await compact(trx, { docId, bodySeq: seq });
    };
    await app.writer.write(actor, head.vaultId, write, { settled: true });
  };

  /** Brings the body up to `seq` at least. A refusal means that access changed meanwhile, which the next look shows. */
  const settleNote = ({ docId, seq }) =>
    rooms.use(docId, (room) =>
      room.inBodyTurn(async () => {
        for (let head; (head = await unsettledHead(docId))?.bodySeq < seq;) {
          await writeBody(room, head).catch((error) => {
            if (error.status !== 403 && error.status !== 404) throw error;
          });
        }
      }),
    );

  app.writer.onSettle(async (vaultId) => {
    for (const head of await unsettledIn(db, vaultId)) await settleNote(head);
  });

  app.jobs.handle(
    JOB,
    async ({ key }) => {
      const head = await unsettledHead(key);
      if (head) await settleNote(head);
      return (await unsettledHead(key)) && { againInMs: DELAY_MS };
    },
    { concurrency: 4 },
  );

  app.writer.follow(async (draft, changes) => {
    if (draft.actor.deviceId === LIVE_DEVICE) return;
    for (const { entry, before } of changes.filter(({ entry, before }) => before?.crdtEpoch && entry.crdtEpoch)) {
      if (entry.etag !== before.etag) await enterWrite(draft, entry);
      // Typing that was acknowledged just before a note went to the trash has waited there.
      if (before.deletedAt) await queueBody(app, draft.trx, { docId: entry.id, ownerId: draft.vault.ownerId });
    }
  });
};
