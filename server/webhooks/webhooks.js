import { randomBytes, randomUUID } from 'node:crypto';

import { wakeWebhook } from './events.js';
import { VaultError } from '../../core/errors.js';
import { checkFields } from '../../core/fields.js';
import { webhookFaults } from '../../core/integrations.js';
import { lockRow } from '../documents/queries.js';
import { notFound } from '../errors.js';

const WEBHOOKS_PER_ACCOUNT = 20;

const webhooksOf = (db, ownerId) =>
  db
    .selectFrom('webhooks')
    .select(['id', 'ownerId', 'url', 'events', 'active', 'failures', 'createdAt'])
    .select((eb) =>
      eb
        .selectFrom('webhookQueue')
        .select(eb.fn.countAll().as('n'))
        .whereRef('webhookId', '=', 'webhooks.id')
        .as('pending'),
    )
    .where('ownerId', '=', ownerId);

const present = (row) => ({ ...row, events: JSON.parse(row.events), active: Boolean(row.active) });

/** The columns for those of the user's choices that are given. */
const columnsOf = (app, id, { url, events, secret, active }) => {
  checkFields(webhookFaults, { url, events, secret });
  return {
    ...(url !== undefined && { url: app.outbound.checkUrl(url).href }),
    ...(events && { events: JSON.stringify([...new Set(events)]) }),
    ...(secret && { sealedSecret: app.secrets.seal(id, secret) }),
    ...(active !== undefined && { active: Number(active) }),
    ...(active && { failures: 0 }),
  };
};

export const listWebhooks = async (db, ownerId) =>
  (await webhooksOf(db, ownerId).orderBy('createdAt').execute()).map(present);

/** The user's webhook with this id. Someone else's looks the same as one that does not exist. */
export const ownedWebhook = async (db, ownerId, id) =>
  present(
    await webhooksOf(db, ownerId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('webhook')),
  );

/** Creates a webhook. This is the only time that its secret is given out. */
export const createWebhook = (app, ownerId, { url, events, secret }) =>
  app.db.transaction().execute(async (trx) => {
    await lockRow(trx, 'users', ownerId);
    if ((await listWebhooks(trx, ownerId)).length >= WEBHOOKS_PER_ACCOUNT) {
      throw new VaultError(403, 'webhook_limit', `An account can have ${WEBHOOKS_PER_ACCOUNT} webhooks.`);
    }
    const id = randomUUID();
    const choices = { url, events, secret: secret || randomBytes(24).toString('base64url'), active: true };
    const row = { id, ownerId, createdAt: app.timestamp(), ...columnsOf(app, id, choices) };
    await trx.insertInto('webhooks').values(row).execute();
    return { ...(await ownedWebhook(trx, ownerId, id)), secret: choices.secret };
  });

/** Changes a webhook. One that is made active again goes on with the events that were waiting. */
export const updateWebhook = (app, ownerId, id, choices) =>
  app.db.transaction().execute(async (trx) => {
    const webhook = await ownedWebhook(trx, ownerId, id);
    await trx
      .updateTable('webhooks')
      .set({ ownerId, ...columnsOf(app, id, choices) })
      .where('id', '=', id)
      .execute();
    await wakeWebhook(app, trx, webhook);
    return ownedWebhook(trx, ownerId, id);
  });

export const deleteWebhook = async (db, ownerId, id) => {
  await ownedWebhook(db, ownerId, id);
  await db.deleteFrom('webhooks').where('id', '=', id).execute();
};
