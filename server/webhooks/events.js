import { v7 as uuid } from 'uuid';

import { inChunks } from '../database/chunks.js';
import { prepared } from '../database/prepared.js';

const activeWebhooks = prepared((db, ownerId) =>
  db.selectFrom('webhooks').select(['id', 'ownerId', 'events']).where('ownerId', '=', ownerId).where('active', '=', 1),
);

const eventsOf = ({ entry, before }) => {
  const wasLive = Boolean(before) && !before.deletedAt;
  if (entry.kind !== 'note') return [];
  if (entry.deletedAt) return wasLive ? ['document.deleted'] : [];
  return [
    !wasLive && 'document.created',
    wasLive && (entry.etag !== before.etag || entry.path !== before.path) && 'document.updated',
    entry.published && !before?.published && 'document.published',
  ].filter(Boolean);
};

/** Has a webhook's queue looked at once this transaction commits. */
export const wakeWebhook = (app, trx, { id, ownerId }) =>
  app.jobs.enqueue(trx, [{ kind: 'webhook', key: id, ownerId }], { keepEarlier: true });

/** Queues a write's events in its own transaction, so that exactly the stored changes are announced. */
export const queueEvents = async (app, { trx, vault, now }, changes) => {
  const webhooks = await activeWebhooks(trx, vault.ownerId);

  for (const webhook of webhooks) {
    const wanted = JSON.parse(webhook.events);
    const shared = { webhookId: webhook.id, vaultId: vault.id, attempt: 1, occurredAt: now, dueAt: now };
    const rows = changes.flatMap((change) =>
      eventsOf(change)
        .filter((event) => wanted.includes(event))
        .map((event) => ({ ...shared, id: uuid(), event, documentId: change.entry.id, path: change.entry.path })),
    );
    for (const chunk of inChunks(rows)) await trx.insertInto('webhookQueue').values(chunk).execute();
    if (rows.length > 0) await wakeWebhook(app, trx, webhook);
  }
};
