import { preparedForMany } from '../database/prepared.js';

const POLL_MS = 1000;
const LEASE_MS = 15_000;
const LONGEST_BACKOFF_MS = 60 * 60_000;

/** Adds jobs. One that is queued already takes the time that `runAt` gives. */
const queueing = (runAt) =>
  preparedForMany((db, rows) => {
    const merge = (eb) => ({
      payload: eb.ref('excluded.payload'),
      runAt: runAt(eb, eb.ref('jobs.runAt'), eb.ref('excluded.runAt')),
      attempts: 0,
      generation: eb('jobs.generation', '+', 1),
    });
    return db
      .insertInto('jobs')
      .values(rows)
      .onConflict((conflict) => conflict.columns(['kind', 'key']).doUpdateSet(merge));
  });
const queueAnew = queueing((_eb, _queued, asked) => asked);
const queueKeepingEarlier = queueing((eb, queued, asked) =>
  eb.case().when(queued, '<', asked).then(queued).else(asked).end(),
);

/**
 * Background work as rows in the job table. A process leases a job while it runs it, so when the process dies the job
 * runs again: handlers must be safe to repeat.
 */
export const createJobs = (app) => {
  const { db } = app;
  const kinds = new Map();
  const running = new Map();
  const stopping = new AbortController();
  let timers = [];
  let polling = Promise.resolve();
  let wakeUp;
  let finished = 0;

  const report = (error) => app.log.error(error.stack);
  const row = (query, { kind, key }) => query.where('kind', '=', kind).where('key', '=', key);
  const update = (job, fields) => row(db.updateTable('jobs').set(fields), job);

  const run = async (job, handler) => {
    let next;
    try {
      const outcome = await handler({ ...job, payload: JSON.parse(job.payload), signal: stopping.signal });
      if (outcome?.againInMs != null) next = { runAt: app.timestamp(outcome.againInMs), attempts: 0 };
    } catch (error) {
      if (!stopping.signal.aborted) report(error);
      const backoff = Math.min(1000 * 2 ** job.attempts, LONGEST_BACKOFF_MS);
      next = { runAt: app.timestamp(backoff), attempts: job.attempts + 1 };
    }
    const finish = next ? update(job, next) : row(db.deleteFrom('jobs'), job);
    await finish.where('generation', '=', job.generation).execute();
    await update(job, { leasedUntil: '' }).execute();
  };

  const startDue = async () => {
    if (stopping.signal.aborted) return;
    const now = app.timestamp();
    const due = (query) => query.where('runAt', '<=', now).where('leasedUntil', '<', now);
    for (const [kind, { handler, concurrency }] of kinds) {
      const busy = [...running.values()].filter((job) => job.kind === kind).map((job) => job.key);
      if (busy.length >= concurrency) continue;
      const candidates = await due(db.selectFrom('jobs').select(['kind', 'key']).where('kind', '=', kind))
        .$if(busy.length > 0, (query) => query.where('key', 'not in', busy))
        .orderBy('runAt')
        .limit(concurrency - busy.length)
        .execute();
      for (const candidate of candidates) {
        const lease = due(update(candidate, { leasedUntil: app.timestamp(LEASE_MS) }));
        const job = await lease.returningAll().executeTakeFirst();
        if (!job) continue;
        const work = run(job, handler)
          .catch(report)
          .finally(() => {
            running.delete(work);
            finished += 1;
            wake();
          });
        running.set(work, job);
      }
    }
  };

  const poll = () => (polling = polling.then(startDue).catch(report));
  const wake = () => {
    wakeUp ??= setTimeout(() => {
      wakeUp = undefined;
      poll();
    }, 5).unref();
  };
  const renewLeases = () => {
    for (const job of running.values())
      update(job, { leasedUntil: app.timestamp(LEASE_MS) })
        .execute()
        .catch(report);
  };

  const toRow = ({ kind, key, ownerId = null, payload = {}, delayMs = 0 }) => ({
    kind,
    key,
    ownerId,
    payload: JSON.stringify(payload),
    runAt: app.timestamp(delayMs),
  });

  return {
    /**
     * Says how to run a kind of job. The handler gets `{ key, ownerId, payload, attempts, signal }`, and may return
     * `{ againInMs }`. If it throws, it is tried again with backoff. `signal` aborts when the server stops.
     */
    handle: (kind, handler, { concurrency = 1 } = {}) => kinds.set(kind, { handler, concurrency }),

    /** Runs `work` on one of the server processes every `periodMs`. */
    every(kind, periodMs, work) {
      const handler = async (job) => {
        await work(job);
        return { againInMs: periodMs };
      };
      kinds.set(kind, { handler, concurrency: 1, periodMs });
    },

    /**
     * Queues jobs inside the transaction that causes them. A kind and key that is already queued takes the new payload
     * and time, or with `keepEarlier` the earlier of the two times.
     * @param {{ kind: string, key: string, ownerId?: string, payload?: object, delayMs?: number }[]} jobs
     */
    async enqueue(trx, jobs, { keepEarlier = false } = {}) {
      await (keepEarlier ? queueKeepingEarlier : queueAnew)(trx, jobs.map(toRow));
      if (jobs.some(({ delayMs }) => !delayMs)) wake();
    },

    /** Runs jobs until none is due. */
    async drain() {
      for (let seen; seen !== finished;) {
        seen = finished;
        await poll();
        if (running.size > 0) await Promise.race(running.keys());
      }
    },

    async start() {
      const periodic = [...kinds].filter(([, { periodMs }]) => periodMs);
      await db
        .insertInto('jobs')
        .values(periodic.map(([kind, { periodMs }]) => toRow({ kind, key: '', delayMs: periodMs })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      timers = [setInterval(poll, POLL_MS).unref(), setInterval(renewLeases, LEASE_MS / 3).unref()];
    },

    async stop() {
      stopping.abort();
      await polling;
      await Promise.all(running.keys());
      timers.forEach(clearInterval);
    },
  };
};
