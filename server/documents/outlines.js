import { Piscina } from 'piscina';

import outlineAll from './outlines.worker.js';
import { entriesOf, lockVault, withBytes } from './queries.js';
import { inBatches } from '../database/chunks.js';
import { prepared } from '../database/prepared.js';

/** The outline of a folder or file, which has nothing to parse. */
export const NO_OUTLINE = '{}';

const INLINE_BYTES = 16 * 1024;
const BATCH_BYTES = 2 * 1024 * 1024;
const BATCH_NOTES = 500;
// Parsing waits for a pause in the writes, so that it does not slow an upload. A reader does not wait for that.
const QUIET_MS = 500;

const storeOutline = prepared((db, id, etag, outline) =>
  db.updateTable('entries').set({ outline }).where('id', '=', id).where('etag', '=', etag),
);

let pool;
const workers = () =>
  (pool ??= new Piscina({
    filename: new URL('./outlines.worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 5000,
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
  }));

/** Small jobs are cheaper than a message to a thread; large ones must not hold up other requests. */
const parse = (notes) => {
  const bodies = notes.map(({ bytes }) => bytes);
  return notes.reduce((sum, { size }) => sum + size, 0) <= INLINE_BYTES ? outlineAll(bodies) : workers().run(bodies);
};

/** Title, frontmatter, tags and links. A save brings its outline along; a bulk write is parsed behind. */
export const createOutlines = (app) => {
  const { db } = app;
  const unparsed = (vaultId) => entriesOf(db, vaultId).where('outline', 'is', null);

  /** Gives their `outline` to those of these entries, read with their `bytes`, that have none yet, and stores it. */
  const fill = async (entries) => {
    const notes = entries.filter(({ outline }) => outline === null);
    if (notes.length === 0) return entries;
    const outlines = await parse(notes);
    await db.transaction().execute(async (trx) => {
      await lockVault(trx, notes[0].vaultId);
      for (const [at, note] of notes.entries()) {
        note.outline = outlines[at];
        await storeOutline(trx, note.id, note.etag, note.outline);
      }
    });
    return entries;
  };

  const fillNext = async (vaultId) => {
    const sizes = await unparsed(vaultId)
      .clearSelect()
      .select(['seq', 'size'])
      .orderBy('seq')
      .limit(BATCH_NOTES)
      .execute();
    const [batch] = inBatches(sizes, BATCH_BYTES);
    const notes = withBytes(
      unparsed(vaultId).clearSelect().select(['id', 'vaultId', 'entries.etag', 'size', 'outline']),
    );
    if (batch) await fill(await notes.where('seq', '<=', batch.at(-1).seq).execute());
    return Boolean(batch);
  };
  const filling = new Map();
  const step = (vaultId) => {
    if (!filling.has(vaultId))
      filling.set(
        vaultId,
        fillNext(vaultId).finally(() => filling.delete(vaultId)),
      );
    return filling.get(vaultId);
  };

  // One batch a turn, so that vaults share the workers.
  app.jobs.handle('outline', async ({ key }) => (await step(key)) && { againInMs: 0 });
  app.writer.follow(async ({ trx, vault }, changes) => {
    if (!changes.some(({ entry }) => entry.outline === null)) return;
    await app.jobs.enqueue(trx, [{ kind: 'outline', key: vault.id, ownerId: vault.ownerId, delayMs: QUIET_MS }]);
  });

  return {
    fill,

    /** Gives note contents their outlines, before they are written. */
    async attach(contents) {
      const outlines = await parse(contents);
      return contents.map((content, at) => Object.assign(content, { outline: outlines[at] }));
    },

    /** Parses everything in the vault that still waits. */
    async catchUp(vaultId) {
      // A step that was under way may have looked before the caller's write.
      await filling.get(vaultId);
      while (await step(vaultId));
    },
  };
};
