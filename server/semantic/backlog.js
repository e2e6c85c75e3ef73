import { PLANS } from '../../core/limits.js';
import { prepared } from '../database/prepared.js';
import { lockVault } from '../documents/queries.js';

export const EMBED_JOB = 'embed';
const SWEEP_MS = 60_000;
const FAILURES_LISTED = 100;
const SEMANTIC_PLANS = Object.keys(PLANS).filter((plan) => PLANS[plan].semanticSearch);

/**
 * Which notes wait to be embedded. That is read from the tables each time and never kept as a list, so nothing is
 * forgotten over a restart or a change of model. A vault is embedded once its owner has Pro or has chatted in it.
 */
export const createBacklog = (app, modelId) => {
  const { db } = app;

  /** One job for each account, so that accounts take turns however many vaults they have. */
  const queue = (trx, ownerId, delayMs, options = { keepEarlier: true }) =>
    app.jobs.enqueue(trx, [{ kind: EMBED_JOB, key: ownerId, ownerId, delayMs }], options);

  const liveVaults = (on) =>
    on
      .selectFrom('vaults')
      .innerJoin('users', 'users.id', 'vaults.ownerId')
      .leftJoin('embeddedVaults', 'embeddedVaults.vaultId', 'vaults.id')
      .select(['vaults.id', 'vaults.ownerId', 'embeddedVaults.model'])
      .where('vaults.deletedAt', 'is', null)
      .where('users.deletedAt', 'is', null);
  const wantedVaults = (on) =>
    liveVaults(on).where((eb) => eb.or([eb('plan', 'in', SEMANTIC_PLANS), eb('model', 'is not', null)]));
  const ifWanted = prepared((on, vaultId) => wantedVaults(on).where('vaults.id', '=', vaultId));
  const notStarted = (eb) => eb.or([eb('model', 'is', null), eb('model', '!=', modelId)]);

  const enrol = (trx, vaultId) =>
    trx
      .insertInto('embeddedVaults')
      .values({ vaultId, model: modelId })
      .onConflict((conflict) => conflict.column('vaultId').doUpdateSet({ model: modelId }))
      .execute();

  const startAll = async (vaults) => {
    for (const { id, ownerId } of await vaults.where(notStarted).execute()) {
      await db.transaction().execute(async (trx) => {
        // Under the lock, a write either is seen by this job or sees that the vault is enrolled.
        if (!(await lockVault(trx, id))) return;
        await enrol(trx, id);
        await queue(trx, ownerId, 0);
      });
    }
  };

  app.writer.follow(async ({ trx, vault }, changes) => {
    const notes = changes.filter(({ entry, before }) => entry.kind === 'note' || before?.kind === 'note');
    const wanted = notes.length > 0 && (await ifWanted(trx, vault.id))[0];
    if (!wanted) return;
    const started = wanted.model === modelId;
    if (!started) await enrol(trx, vault.id);
    const atOnce = !started || notes.some(({ entry }) => entry.deletedAt);
    await queue(trx, vault.ownerId, atOnce ? 0 : app.settings.embedDelayMs);
  });

  // The notice of a new plan can be lost.
  const sweep = () => startAll(wantedVaults(db));
  app.jobs.every('start-embedding', SWEEP_MS, sweep);
  app.addHook('onReady', sweep);
  app.notices.subscribe('account', ({ userId }) =>
    startAll(wantedVaults(db).where('ownerId', '=', userId)).catch((error) => app.log.error(error.stack)),
  );

  const withState = () => db.selectFrom('entries').leftJoin('embeddedNotes', 'embeddedNotes.docId', 'entries.id');
  const isNote = (eb) => eb.and([eb('kind', '=', 'note'), eb('entries.deletedAt', 'is', null)]);
  /** Notes that are new or changed, and what has stopped being a note since it was embedded. */
  const behind = () =>
    withState().where((eb) =>
      eb.or([
        eb.and([eb('embeddedNotes.docId', 'is', null), isNote(eb)]),
        eb('embeddedNotes.seq', '!=', eb.ref('entries.seq')),
        eb('embeddedNotes.model', '!=', modelId),
      ]),
    );
  const behindOf = (ownerId) =>
    behind().where(
      'entries.vaultId',
      'in',
      wantedVaults(db).clearSelect().select('vaults.id').where('ownerId', '=', ownerId).where('model', 'is not', null),
    );

  return {
    /** Starts embedding the vault unless that has begun. */
    start: (vaultId) => startAll(liveVaults(db).where('vaults.id', '=', vaultId)),

    /** Puts the account behind the others that wait. */
    requeue: (ownerId) => queue(db, ownerId, 0, { keepEarlier: false }),

    /** The account's entries whose wait is over: deleted ones, then the newest. */
    due: (ownerId, limit) =>
      behindOf(ownerId)
        .select(['entries.id', 'entries.size'])
        .where((eb) =>
          eb.or([
            eb('writtenAt', '<=', app.timestamp(-app.settings.embedDelayMs)),
            eb('entries.deletedAt', 'is not', null),
          ]),
        )
        .orderBy((eb) => eb('entries.deletedAt', 'is', null))
        .orderBy('entries.updatedAt', 'desc')
        .limit(limit)
        .execute(),

    /** How long until another of the account's notes is due, or undefined when none waits. */
    async nextDueInMs(ownerId) {
      const { first } = await behindOf(ownerId)
        .select((eb) => eb.fn.min('writtenAt').as('first'))
        .executeTakeFirst();
      return first ? Math.max(0, Date.parse(first) + app.settings.embedDelayMs - app.now()) : undefined;
    },

    isWanted: async (vaultId) => Boolean(await wantedVaults(db).where('vaults.id', '=', vaultId).executeTakeFirst()),

    /** How many of the vault's notes are not embedded as they now read. */
    async pending(vaultId) {
      const notes = behind().where('entries.vaultId', '=', vaultId).where(isNote);
      return (await notes.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count;
    },

    /** The vault's notes that could not be embedded. Saving one tries it again. */
    failed: (vaultId) =>
      withState()
        .select(['docId', 'path', 'failure as reason'])
        .where('embeddedNotes.vaultId', '=', vaultId)
        .where('failure', 'is not', null)
        .where(isNote)
        .limit(FAILURES_LISTED)
        .execute(),
  };
};
