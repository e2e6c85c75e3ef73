import { setTimeout as sleep } from 'node:timers/promises';

import { Piscina } from 'piscina';

import { isDamage, writeChanges } from './file.js';
import { inBatches } from '../database/chunks.js';
import { summaryOf } from '../documents/present.js';
import { entriesOf, withBytes } from '../documents/queries.js';
import { commitIdAt } from '../sync/cursors.js';

// A save this small is indexed sooner than a thread would start.
const INLINE_BYTES = 16 * 1024;
const INLINE_ENTRIES = 20;
const BATCH_BYTES = 1024 * 1024;
const BATCH_ENTRIES = 1000;
const OUTLINE_POLL_MS = 50;

const isSearchable = ({ kind, deletedAt }) => kind === 'note' && !deletedAt;

/** Keeps each vault's index file level with its change feed. */
export const createIndexer = (app, files) => {
  const { db } = app;
  const running = new Map();
  const pool = new Piscina({
    filename: new URL('./writer.worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 5000,
    // Under a low ceiling V8 also collects sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 500 },
  });
  let closing = false;

  const readHead = (vaultId) =>
    db
      .selectFrom('vaults')
      .select(['seq', 'commitId'])
      .where('id', '=', vaultId)
      .where('deletedAt', 'is', null)
      .executeTakeFirst();

  /** False when the database was restored to before the cursor's head, even if it has since counted past it again. */
  const isInHistory = async (vaultId, { headSeq, commitId }) =>
    headSeq === 0 || (await commitIdAt(db, vaultId, headSeq)) === commitId;

  /** After a bulk write titles and tags are parsed behind. The index follows that work closely, and never repeats it. */
  const awaitOutlines = async (vaultId, entries) => {
    const unparsed = () => entries.clearSelect().select('id').where('outline', 'is', null).limit(1).executeTakeFirst();
    while (await unparsed()) await Promise.race([app.outlines.catchUp(vaultId), sleep(OUTLINE_POLL_MS)]);
  };

  const readChanges = async (vaultId, after) => {
    const feed = entriesOf(db, vaultId).where('seq', '>', after);
    const columns = ['id', 'seq', 'kind', 'deletedAt', 'size', 'etag'];
    const entries = await feed.clearSelect().select(columns).orderBy('seq').limit(BATCH_ENTRIES).execute();
    const sized = entries.map((entry) => ({ ...entry, size: isSearchable(entry) ? entry.size : 0 }));
    const [batch] = inBatches(sized, BATCH_BYTES);
    if (!batch) return [];

    const live = feed.where('seq', '<=', batch.at(-1).seq).where('kind', '=', 'note').where('deletedAt', 'is', null);
    await awaitOutlines(vaultId, live);
    const notes = new Map();
    for (const entry of await withBytes(live).execute()) {
      const { title, path, tags } = summaryOf(entry);
      notes.set(entry.id, { title, path, tags, bytes: entry.bytes });
    }
    // A note saved between the two reads is missing here, and comes again later in the feed.
    return batch.map(({ id, seq, kind, etag }) => ({
      id,
      seq,
      isErased: kind === 'note' && !etag,
      note: notes.get(id),
    }));
  };

  const write = async (batch) => {
    const bytes = batch.changes.reduce((sum, { note }) => sum + (note?.bytes.length ?? 0), 0);
    const isSmall = bytes <= INLINE_BYTES && batch.changes.length <= INLINE_ENTRIES;
    const failure =
      isSmall && !batch.changes.some(({ isErased }) => isErased) ? writeChanges(batch) : await pool.run(batch);
    if (failure) throw Object.assign(new Error(failure.message), failure);
  };

  /** Indexes one batch, and says whether there may be more. */
  const step = async (vaultId) => {
    const head = await readHead(vaultId);
    if (!head) files.remove(vaultId);
    if (!head) return false;
    const { cursor } = files.get(vaultId);
    if (cursor.seq === head.seq && (cursor.seq === 0 || cursor.commitId === head.commitId)) return false;
    if (!(await isInHistory(vaultId, cursor))) {
      files.remove(vaultId);
      return true;
    }

    const changes = await readChanges(vaultId, cursor.seq);
    if (changes.length === 0) return false;
    // Saves may have come in since the head was read.
    const latest = (await readHead(vaultId)) ?? head;
    await write({ file: files.pathOf(vaultId), after: cursor.seq, head: latest, changes });
    const index = files.get(vaultId);
    index.refresh();
    // Reopening weighs a vault again after a bulk write, and finds the file if another process has replaced it.
    const endsBulk = changes.length > INLINE_ENTRIES && index.cursor.seq >= head.seq;
    if (endsBulk || index.cursor.seq === cursor.seq) files.close(vaultId);
    return true;
  };

  /** Runs `work`, and if it finds the file damaged, once more on an empty one. */
  const repairing = async (vaultId, work) => {
    try {
      return await work();
    } catch (error) {
      if (!isDamage(error)) throw error;
      app.log.warn(`Rebuilding the keyword index of vault ${vaultId}: ${error.message}`);
      files.remove(vaultId);
      return work();
    }
  };

  const runSteps = async (vaultId) => {
    while (!closing && (await step(vaultId)));
  };

  return {
    repairing,
    isInHistory,

    /** Indexes everything that was written before the call. Callers that come while a run is waiting share it. */
    catchUp(vaultId) {
      const previous = running.get(vaultId);
      if (previous?.waiting) return previous.done;
      const run = { waiting: true };
      const start = () => {
        run.waiting = false;
        return repairing(vaultId, () => runSteps(vaultId));
      };
      run.done = Promise.resolve(previous?.done)
        .then(start, start)
        .finally(() => running.get(vaultId) === run && running.delete(vaultId));
      running.set(vaultId, run);
      return run.done;
    },

    async close() {
      closing = true;
      await Promise.allSettled([...running.values()].map(({ done }) => done));
      await pool.destroy();
    },
  };
};
