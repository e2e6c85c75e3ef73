import { joinPath } from '../../../core/paths.js';
import { inChunks } from '../../database/chunks.js';
import { noteContent } from '../../documents/content.js';
import { lockRow } from '../../documents/queries.js';
import { notFound } from '../../errors.js';
import { concernsOneFile } from '../errors.js';

const AT_ONCE = 8;

/**
 * A file of the drive and its note, as they stood when they last agreed.
 * @typedef {{ entryId: string, remotePath: string, path: string, etag: string, revision: string | null }} Pair
 */

/** Runs `work` on each item, a few at a time. After a failure it starts no more, and waits for the others to end. */
export const eachAtOnce = async (items, work) => {
  const queue = items.values();
  const failures = [];
  const worker = async () => {
    for (const item of queue) if (failures.length === 0) await work(item).catch((error) => failures.push(error));
  };
  await Promise.all(Array.from({ length: AT_ONCE }, worker));
  if (failures.length > 0) throw failures[0];
};

/** What the steps of one sync share. Remote paths are from the connector's folder. */
export const startRun = async (app, connector, drive) => {
  const { id: connectorId, vaultId, ownerId, remoteFolderId } = connector;
  const actor = { userId: ownerId, source: 'connector', deviceId: connectorId };
  const stored = await app.db.selectFrom('connectorPairs').selectAll().where('connectorId', '=', connectorId).execute();
  const pairs = new Map(stored.map((pair) => [pair.entryId, pair]));
  const unsaved = new Set();
  const problems = new Map();
  const onDrive = (remotePath) => (remotePath ? joinPath(remoteFolderId, remotePath) : remoteFolderId);

  const savePairs = async (trx) => {
    for (const ids of inChunks([...unsaved])) {
      await trx
        .deleteFrom('connectorPairs')
        .where('connectorId', '=', connectorId)
        .where('entryId', 'in', ids)
        .execute();
      const rows = ids.filter((id) => pairs.has(id)).map((id) => ({ ...pairs.get(id), connectorId }));
      if (rows.length > 0) await trx.insertInto('connectorPairs').values(rows).execute();
    }
    unsaved.clear();
  };

  return {
    app,
    vaultId,
    drive,
    onDrive,
    problems,
    /** @type {Map<string, Pair>} by note id */
    pairs,

    pair(pair) {
      pairs.set(pair.entryId, pair);
      unsaved.add(pair.entryId);
    },
    unpair({ entryId }) {
      pairs.delete(entryId);
      unsaved.add(entryId);
    },

    /** Stores what `work(draft)` changes together with the changed pairs, so that the two never disagree. */
    commit: (work) =>
      app.writer.write(actor, vaultId, async (draft) => {
        if (!(await lockRow(draft.trx, 'connectors', connectorId))) throw notFound('connector');
        await work?.(draft);
        await savePairs(draft.trx);
      }),

    /** A file as it is on the drive now, with its `content` as a note. */
    async read(remotePath) {
      const seen = await drive.read(onDrive(remotePath));
      return seen && { ...seen, content: noteContent(seen.bytes) };
    },

    /** Runs `work`. What goes wrong with just this file is reported, and the sync goes on. */
    async attempt(path, work) {
      try {
        return await work();
      } catch (error) {
        if (!concernsOneFile(error)) throw error;
        return void problems.set(path, { path, code: error.code, reason: error.message });
      }
    },
  };
};
