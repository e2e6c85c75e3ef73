import { createHmac } from 'node:crypto';

import { v7 as uuid } from 'uuid';

import { isDelivered } from '../../core/integrations.js';
import { lockRow } from '../documents/queries.js';
import { reasonOf, withDeadline } from '../outbound/outbound.js';

const RETRIES = 5;
const FIRST_RETRY_MS = 2000;
const BACKOFF = 4;
const FAILURES_TO_DEACTIVATE = 50;
const LOG_LENGTH = 100;
const ANSWER_MS = 10_000;
// A turn's outcomes share one commit. After a crash they are sent again, under the same delivery ids.
const TURN_EVENTS = 100;
const TURN_MS = 500;

const post = async (app, webhook, { id, event, documentId, vaultId, path, occurredAt }, stopping) => {
  const body = JSON.stringify({ event, documentId, vaultId, path, occurredAt });
  try {
    const secret = app.secrets.unseal(webhook.id, webhook.sealedSecret);
    const headers = {
      'content-type': 'application/json',
      'x-vault-event': event,
      'x-vault-delivery': id,
      'x-vault-signature': `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`,
    };
    return await withDeadline(ANSWER_MS, stopping, async (signal) => {
      const answer = await app.outbound.request(webhook.url, { method: 'POST', headers, body, signal });
      await answer.body.dump();
      return { statusCode: answer.statusCode, error: null };
    });
  } catch (error) {
    return { statusCode: null, error: reasonOf(error) };
  }
};

const failuresAfter = (failures, { statusCode }) => (isDelivered(statusCode) ? 0 : failures + 1);

const record = async (app, trx, webhookId, outcomes) => {
  const webhook = await lockRow(trx, 'webhooks', webhookId);
  if (!webhook) return;
  const log = [];
  for (const { queued, ...outcome } of outcomes) {
    const { id, vaultId, event, documentId, path, attempt } = queued;
    const dueAt = new Date(Date.parse(outcome.createdAt) + FIRST_RETRY_MS * BACKOFF ** (attempt - 1)).toISOString();
    const change =
      isDelivered(outcome.statusCode) || attempt > RETRIES
        ? trx.deleteFrom('webhookQueue')
        : trx.updateTable('webhookQueue').set({ attempt: attempt + 1, dueAt });
    // The row is gone if its vault was erased meanwhile.
    if (await change.where('id', '=', id).returning('id').executeTakeFirst()) {
      log.push({ id: uuid(), webhookId, vaultId, event, documentId, path, attempt, ...outcome });
    }
  }
  if (log.length > 0) await trx.insertInto('webhookDeliveries').values(log).execute();

  const oldestKept = deliveriesOf(trx, webhookId)
    .select('id')
    .limit(1)
    .offset(LOG_LENGTH - 1);
  await trx.deleteFrom('webhookDeliveries').where('webhookId', '=', webhookId).where('id', '<', oldestKept).execute();

  const failures = outcomes.reduce(failuresAfter, webhook.failures);
  const active = failures < FAILURES_TO_DEACTIVATE ? webhook.active : 0;
  await trx.updateTable('webhooks').set({ failures, active }).where('id', '=', webhookId).execute();
};

/** A query of a webhook's log, newest first. */
export const deliveriesOf = (db, webhookId) =>
  db.selectFrom('webhookDeliveries').where('webhookId', '=', webhookId).orderBy('id', 'desc');

/** One turn of a webhook's job: sends what is due, oldest first, and says when to come back. */
export const deliverSome = async (app, { key: webhookId, signal }) => {
  const { db } = app;
  const webhook = await db.selectFrom('webhooks').selectAll().where('id', '=', webhookId).executeTakeFirst();
  if (!webhook?.active) return undefined;
  const queue = await db
    .selectFrom('webhookQueue')
    .selectAll()
    .where('webhookId', '=', webhookId)
    .orderBy('dueAt')
    .orderBy('id')
    .limit(TURN_EVENTS)
    .execute();
  if (queue.length === 0) return undefined;

  const outcomes = [];
  const endsAt = performance.now() + TURN_MS;
  let { failures } = webhook;
  for (const queued of queue.filter(({ dueAt }) => dueAt <= app.timestamp())) {
    if (signal.aborted || failures >= FAILURES_TO_DEACTIVATE || performance.now() > endsAt) break;
    const outcome = await post(app, webhook, queued, signal);
    // A request that our own shutdown cut off is not the receiver's failure.
    if (signal.aborted && !outcome.statusCode) break;
    outcomes.push({ queued, ...outcome, createdAt: app.timestamp() });
    failures = failuresAfter(failures, outcome);
  }
  if (outcomes.length > 0) await db.transaction().execute((trx) => record(app, trx, webhookId, outcomes));
  return { againInMs: Math.max(0, Date.parse(queue[0].dueAt) - app.now()) };
};
