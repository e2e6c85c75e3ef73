import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { after, it } from 'node:test';

import { WEBHOOK_EVENTS } from '../../../core/integrations.js';
import { startServer } from '../../__tests__/harness.js';
import { noteContent } from '../../documents/content.js';
import { startReceiver, withStatus } from '../../outbound/__tests__/receiver.js';

const HOUR = 3_600_000;
const SECRET = 'a secret of the receiver';

const server = await startServer({ MDVAULT_ALLOW_HOSTS: '127.0.0.1' });
after(() => server.close());

const start = async (t, { answer, events = WEBHOOK_EVENTS } = {}) => {
  const { user } = await server.signUp();
  const owner = server.as((await server.app.credentials.issue(user.id, 'api')).secret);
  const vault = await owner.addVault();
  const receiver = await startReceiver(t, answer);
  const webhook = await owner.ok('POST', '/webhooks', { url: `${receiver.url}/hook?to=me`, events, secret: SECRET });
  const path = `/webhooks/${webhook.id}`;
  t.after(() => owner.call('DELETE', path));
  const drained = (read) => () => server.app.jobs.drain().then(read);
  return {
    ...{ owner, vault, receiver, webhook, path },
    heard: drained(() =>
      receiver.requests.map(({ body }) => JSON.parse(body)).map(({ event, path }) => `${event} ${path}`),
    ),
    log: drained(() => owner.ok('GET', `${path}/deliveries`)),
    state: drained(async () => (await owner.ok('GET', '/webhooks'))[0]),
    addMany: (count) =>
      server.app.writer.write({ userId: user.id, source: 'api' }, vault.id, async (draft) => {
        for (let n = 0; n < count; n += 1) await draft.create({ path: `${n}.md`, content: noteContent('') });
      }),
  };
};

it('posts the payload with its signature, and logs the delivery', async (t) => {
  const { owner, vault, receiver, webhook, log } = await start(t);
  const note = await owner.addNote(vault, 'Café 🌱.md', 'private text');
  const [delivery] = await log();
  const [{ method, url, headers, body }] = receiver.requests;
  assert.deepEqual([method, url, headers['content-type']], ['POST', '/hook?to=me', 'application/json']);
  const expected = { event: 'document.created', documentId: note.id, vaultId: vault.id, path: note.path };
  assert.deepEqual(JSON.parse(body), { ...expected, occurredAt: note.createdAt });
  assert.equal(headers['x-vault-signature'], `sha256=${createHmac('sha256', SECRET).update(body).digest('hex')}`);
  assert.deepEqual(
    [delivery.webhookId, delivery.event, delivery.statusCode, delivery.attempt],
    [webhook.id, 'document.created', 200, 1],
  );
});

it("announces a note's life in order, and nothing that changed no note", async (t) => {
  const { owner, vault, heard } = await start(t);
  const note = await owner.save(await owner.addNote(vault, 'folder/a.md', 'one'), 'two');
  await owner.save(note, 'two');
  await owner.call('PUT', `/documents/${note.id}`, { body: 'refused' }, { 'if-match': 'stale' });
  await owner.ok('POST', `/documents/${note.id}/move`, { path: 'b.md' });
  for (const published of [true, true, false]) await owner.ok('PUT', `/documents/${note.id}/published`, { published });
  await owner.ok('DELETE', `/documents/${note.id}`);
  await owner.ok('POST', `/vaults/${vault.id}/trash/${note.id}/restore`);
  const life = [
    'created folder/a.md',
    'updated folder/a.md',
    'updated b.md',
    'published b.md',
    'deleted b.md',
    'created b.md',
  ];
  assert.deepEqual(
    await heard(),
    life.map((each) => `document.${each}`),
  );
});

it("sends only the chosen events of its owner's vaults", async (t) => {
  const { owner, vault, heard } = await start(t, { events: ['document.deleted'] });
  const stranger = await server.signUp();
  await stranger.ok('DELETE', `/documents/${(await stranger.addNote(await stranger.addVault(), 'theirs.md')).id}`);
  await owner.ok('DELETE', `/documents/${(await owner.addNote(vault, 'mine.md')).id}`);
  assert.deepEqual(await heard(), ['document.deleted mine.md']);
});

it('retries five times with growing waits, across a restart', async (t) => {
  const { owner, vault, receiver, webhook, log, state } = await start(t, { answer: withStatus(503) });
  await owner.addNote(vault, 'a.md');
  const waits = new Map();
  for (let turn = 0; turn < 7; turn += 1) {
    await server.app.jobs.drain();
    const queued = await server.app.db
      .selectFrom('webhookQueue')
      .selectAll()
      .where('webhookId', '=', webhook.id)
      .executeTakeFirst();
    const failed = (await log()).find(({ attempt }) => attempt + 1 === queued?.attempt);
    if (failed) waits.set(failed.attempt, Date.parse(queued.dueAt) - Date.parse(failed.createdAt));
    if (turn === 2) await server.restart();
    server.travel(HOUR);
  }
  assert.deepEqual(
    (await log()).map(({ attempt, statusCode }) => `${attempt} ${statusCode}`),
    [6, 5, 4, 3, 2, 1].map((n) => `${n} 503`),
  );
  assert.deepEqual([waits.get(4), waits.get(5)], [128_000, 512_000]);
  assert.equal(new Set(receiver.requests.map(({ headers, body }) => headers['x-vault-delivery'] + body)).size, 1);
  assert.equal((await state()).pending, 0);
});

it('becomes inactive after fifty failures in a row, and goes on when it is made active', async (t) => {
  const { owner, vault, receiver, path, addMany, state } = await start(t);
  receiver.answer = (_request, response) => response.writeHead(receiver.requests.length === 50 ? 200 : 500).end();
  await addMany(120);
  const { active, failures, pending } = await state();
  assert.deepEqual([active, failures, pending, receiver.requests.length], [false, 50, 119, 100]);

  await owner.addNote(vault, 'while inactive.md');
  receiver.answer = withStatus(204);
  server.travel(HOUR);
  await owner.ok('PATCH', path, { active: true });
  const resumed = await state();
  assert.deepEqual([resumed.active, resumed.failures, resumed.pending, receiver.requests.length], [true, 0, 0, 219]);
});

it('keeps the last hundred deliveries', async (t) => {
  const { addMany, log, heard } = await start(t);
  await addMany(250);
  const kept = await log();
  assert.deepEqual([kept.length, kept[0].path, kept.at(-1).path], [100, '249.md', '150.md']);
  assert.equal(new Set(await heard()).size, 250);
});

it('logs why a receiver could not be reached', async (t) => {
  const { owner, vault, receiver, log } = await start(t, { answer: (_request, response) => response.destroy() });
  await owner.addNote(vault, 'a.md');
  const first = (await log()).at(-1);
  assert.deepEqual([first.statusCode, receiver.requests.length > 0], [null, true]);
  assert.match(first.error, /closed/);
});

it('lets saves and other receivers go on while one hangs, and sends again what a shutdown cut off', async (t) => {
  const { owner, vault, receiver: slow, log } = await start(t, { answer: () => {} });
  const quick = await startReceiver(t);
  await owner.ok('POST', '/webhooks', { url: quick.url, events: WEBHOOK_EVENTS });
  await owner.addNote(vault, 'a.md');
  await slow.until(1);
  await owner.addNote(vault, 'b.md');
  await quick.until(2);
  assert.equal(slow.requests.length, 1);

  slow.answer = withStatus(200);
  await server.restart();
  assert.deepEqual(
    (await log()).map(({ path, statusCode }) => `${path} ${statusCode}`),
    ['b.md 200', 'a.md 200'],
  );
});

it('shows a secret once, stores it encrypted, and hides a webhook from other accounts', async (t) => {
  const { owner, webhook, receiver, path, state } = await start(t);
  assert.equal((await state()).secret, undefined);
  assert.match(
    (await owner.ok('POST', '/webhooks', { url: receiver.url, events: WEBHOOK_EVENTS })).secret,
    /^[\w-]{32}$/,
  );
  const row = await server.app.db.selectFrom('webhooks').selectAll().where('id', '=', webhook.id).executeTakeFirst();
  assert.ok(!JSON.stringify(row).includes(SECRET));

  const stranger = await server.signUp();
  assert.deepEqual(await stranger.ok('GET', '/webhooks'), []);
  for (const request of [
    ['GET', `${path}/deliveries`],
    ['PATCH', path, { active: false }],
    ['DELETE', path],
  ]) {
    assert.equal((await stranger.call(...request)).status, 404);
  }
});

it('refuses a bad address, no events, and too many webhooks', async (t) => {
  const { owner, receiver } = await start(t);
  const codeOf = async (url, events = WEBHOOK_EVENTS) =>
    (await owner.call('POST', '/webhooks', { url, events })).body.code;
  assert.equal(await codeOf('not a URL'), 'invalid_field');
  assert.equal(await codeOf(`https://[::1]:${receiver.port}`), 'address_not_allowed');
  assert.equal(await codeOf(receiver.url, []), 'invalid_field');
  const codes = await Promise.all(Array.from({ length: 20 }, () => codeOf(receiver.url)));
  assert.deepEqual(codes.filter(Boolean), ['webhook_limit']);
});
