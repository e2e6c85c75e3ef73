import { setImmediate } from 'node:timers/promises';

import pLimit from 'p-limit';

import { appendRows, holdsPosition, liveHeads, lockHead, updatesOf } from './log.js';
import { currentRole, orRefusal } from './members.js';
import { createState } from './state.js';
import { VaultError } from '../../core/errors.js';
import { notFound } from '../errors.js';

const base64 = (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64');

/**
 * One shared note in this process: its Yjs state, which follows the log, and the sockets that have joined. All work
 * takes turns, so no one sees an update before it is stored.
 * @param {(trx: object, head: object) => Promise<void>} onUnsettled called when the body falls behind the log
 */
export const createRoom = (app, docId, onUnsettled) => {
  const inTurn = pLimit(1);
  const members = new Set();
  let state;
  /** The head that `state` has reached and that members have been told of. */
  let head;
  let ownsBranch = false;
  let waiting = [];

  const position = () => ({ seq: head.seq, branch: head.branch });

  const broadcast = (message, exceptId) => {
    const json = JSON.stringify(message);
    for (const member of members) if (member.clientId !== exceptId) member.send(json);
  };

  const dismiss = (member, refusal) => {
    members.delete(member);
    member.dismiss(refusal);
  };

  /** Takes in what other processes and outside writes have added. One query, so head and rows agree. */
  const catchUp = async (db) => {
    const from = state ? head.seq : 0;
    const found = await liveHeads(db)
      .leftJoin('crdtUpdates', (join) => join.on('crdtUpdates.docId', '=', docId).on('crdtUpdates.seq', '>', from))
      .select(['crdtUpdates.seq as rowSeq', 'crdtUpdates.update'])
      .where('liveDocuments.docId', '=', docId)
      .orderBy('crdtUpdates.seq')
      .execute();
    const [latest] = found;
    if (!latest || (head && (latest.epoch !== head.epoch || latest.seq < head.seq))) {
      const refusal = latest ? new VaultError(409, 'unknown_history', 'Join again.') : notFound('shared document');
      for (const member of members) dismiss(member, refusal);
      [state, head, ownsBranch] = [];
      if (!latest) throw refusal;
      return catchUp(db);
    }
    const rows = found.filter(({ update }) => update);
    const told = head?.seq ?? latest.seq;
    state ??= createState();
    state.follow(rows.filter(({ rowSeq }) => rowSeq <= told));
    const news = state.follow(rows.filter(({ rowSeq }) => rowSeq > told));
    head = { ...latest, update: undefined };
    if (news) broadcast({ type: 'update', update: base64(news), clientId: 'server', ...position() });
  };

  /** Applies the updates of a batch, marking each with its `news` or its `refusal`. */
  const review = async (trx, batch) => {
    const roles = new Map();
    for (const item of batch) {
      const { sender } = item;
      if (!roles.has(sender)) roles.set(sender, await orRefusal(() => currentRole(trx, sender, docId, 'edit')));
      const allowed = typeof roles.get(sender) === 'string';
      const outcome = allowed ? await orRefusal(() => state.accept(item.update)) : roles.get(sender);
      item[outcome instanceof VaultError ? 'refusal' : 'news'] = outcome;
      if (!allowed || !item.refusal) continue;
      // Yjs cannot take an update back.
      state = createState();
      state.follow(await updatesOf(trx, docId).select('update').execute());
      state.follow(batch.filter(({ news }) => news).map(({ news }) => ({ update: news })));
    }
    return batch.filter(({ news }) => news);
  };

  const store = async (trx, batch) => {
    const locked = await lockHead(trx, docId);
    if (!state || locked?.epoch !== head.epoch || locked.seq !== head.seq) await catchUp(trx);
    const accepted = await review(trx, batch);
    if (accepted.length === 0) return { accepted };
    const rows = accepted.map(({ sender, news }) => ({
      kind: 'typed',
      clientId: sender.clientId,
      authorId: sender.user.id,
      update: news,
    }));
    if (locked.bodySeq === locked.seq) await onUnsettled(trx, head);
    return { accepted, stored: await appendRows(trx, locked, rows, { now: app.timestamp(), newBranch: !ownsBranch }) };
  };

  /** Stores everything that has arrived in one transaction, so that many typists share one flush to disk. */
  const commit = async () => {
    await setImmediate();
    const batch = waiting;
    waiting = [];
    try {
      const { accepted, stored } = await app.db.transaction().execute((trx) => store(trx, batch));
      for (const { sender, news } of accepted) {
        Object.assign(head, { seq: head.seq + 1, branch: stored.branch });
        broadcast({ type: 'update', update: base64(news), clientId: sender.clientId, ...position() }, sender.clientId);
      }
      if (stored) {
        ownsBranch = true;
        app.notices.publish('live-update', { docId, seq: stored.seq });
      }
      for (const { refusal, resolve, reject } of batch) refusal ? reject(refusal) : resolve(position());
    } catch (error) {
      state = undefined;
      for (const { reject } of batch) reject(error);
    }
  };

  const caughtUp = (work) =>
    inTurn(async () => {
      await catchUp(app.db);
      return work();
    });

  const knows = ({ seq = 0, branch }) => branch === undefined || holdsPosition(app.db, docId, head, { seq, branch });

  const stateFor = async (device) => {
    const reset = !(await knows(device));
    const update = base64(state.missingFrom(reset ? undefined : device.stateVector));
    return { epoch: head.epoch, ...position(), reset, update };
  };

  return {
    members,
    broadcast,
    /** Keeps this process to one write of the note's body at a time. */
    inBodyTurn: pLimit(1),
    head: () => head,

    /** Stores a device's update. It resolves with the log's position once the update is durable. */
    append: (sender, update) =>
      new Promise((resolve, reject) => {
        if (waiting.push({ sender, update, resolve, reject }) === 1) inTurn(commit);
      }),

    /** Whether a device's `{ seq, branch }` is part of this log's history. */
    knows: (device) => caughtUp(() => knows(device)),

    /** What a device at `{ seq, branch, stateVector }` lacks; with `reset`, the whole state of another history. */
    exchange: (device) => caughtUp(async () => ({ ...(await stateFor(device)), text: state.text() })),

    read: () => caughtUp(() => ({ seq: head.seq, epoch: head.epoch, text: state.text() })),

    /** Sends a socket what it lacks, and from then on every update. */
    join: (member, device) =>
      caughtUp(async () => {
        member.role = await currentRole(app.db, member, docId, 'view');
        const { clientId, role } = member;
        member.send(JSON.stringify({ type: 'joined', clientId, role, ...(await stateFor(device)) }));
        members.add(member);
      }),

    /** Passes on what was stored elsewhere. */
    refresh: () => orRefusal(() => caughtUp(() => {})),

    /** Dismisses members who have lost access, and tells those whose role has changed. */
    checkMembers: () =>
      inTurn(async () => {
        for (const member of members) {
          const role = await orRefusal(() => currentRole(app.db, member, docId, 'view'));
          if (role instanceof VaultError) dismiss(member, role);
          else if (role !== member.role) Object.assign(member, { role }).send(JSON.stringify({ type: 'role', role }));
        }
      }),
  };
};
