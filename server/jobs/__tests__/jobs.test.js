import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { startServer } from '../../__tests__/harness.js';

const server = await startServer({ MDVAULT_LOG: 'silent' });
after(() => server.close());

const enqueue = (job, options) => server.app.jobs.enqueue(server.app.db, [{ key: 'k', ...job }], options);
const record = (kind, work = () => {}) => {
  const runs = [];
  server.app.jobs.handle(kind, (job) => work(runs.push(job.payload.n)));
  return async (aheadMs = 0) => {
    server.travel(aheadMs);
    await server.app.jobs.drain();
    return runs;
  };
};

it('runs a job once, when it is due, even after a restart', async () => {
  await enqueue({ kind: 'later', payload: { n: 1 }, delayMs: 600_000 });
  await server.restart();
  const runsAfter = record('later');
  assert.deepEqual(await runsAfter(), []);
  assert.deepEqual(await runsAfter(600_000), [1]);
  assert.deepEqual(await runsAfter(600_000), [1]);
});

it('forgets a job whose transaction failed', async () => {
  const runsAfter = record('undone');
  const failing = server.app.db.transaction().execute(async (trx) => {
    await server.app.jobs.enqueue(trx, [{ kind: 'undone', key: 'k' }]);
    throw new Error('stopped');
  });
  await assert.rejects(failing, /stopped/);
  assert.deepEqual(await runsAfter(), []);
});

it('folds jobs with one key, and keeps the earlier time when asked', async () => {
  const runsAfter = record('folded');
  await enqueue({ kind: 'folded', payload: { n: 1 }, delayMs: 600_000 });
  await enqueue({ kind: 'folded', payload: { n: 2 }, delayMs: 6_000_000 }, { keepEarlier: true });
  assert.deepEqual(await runsAfter(600_000), [2]);
});

it('runs a job again when it was queued during its run', async () => {
  const runsAfter = record('requeued', (count) => count === 1 && enqueue({ kind: 'requeued', payload: { n: 2 } }));
  await enqueue({ kind: 'requeued', payload: { n: 1 } });
  assert.deepEqual(await runsAfter(), [1, 2]);
});

it('tries a failed job again', async () => {
  const runsAfter = record('failing', (count) => assert.ok(count > 1));
  await enqueue({ kind: 'failing', payload: { n: 1 } });
  await runsAfter();
  assert.deepEqual(await runsAfter(1000), [1, 1]);
  assert.deepEqual(await runsAfter(600_000), [1, 1]);
});

it('takes over from a process that died holding the lease', async () => {
  await enqueue({ kind: 'orphan', payload: { n: 1 } });
  await server.app.db
    .updateTable('jobs')
    .set({ leasedUntil: server.app.timestamp(600_000) })
    .where('kind', '=', 'orphan')
    .execute();
  const runsAfter = record('orphan');
  assert.deepEqual(await runsAfter(), []);
  assert.deepEqual(await runsAfter(601_000), [1]);
});
