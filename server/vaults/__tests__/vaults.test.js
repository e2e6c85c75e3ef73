import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, it } from 'node:test';

import { startServer } from '../../__tests__/harness.js';

const server = await startServer();
after(() => server.close());

it('creates, counts and renames vaults, and keeps them over a restart', async () => {
  const owner = await server.signUp();
  assert.deepEqual(await owner.ok('GET', '/vaults'), []);
  const vault = await owner.addVault('Work');
  await owner.addNote(vault, 'a/b.md');
  await owner.ok('PATCH', `/vaults/${vault.id}`, { name: ' Studio ' });
  await server.restart();
  const listed = (await owner.ok('GET', '/vaults')).map(({ name, documentCount }) => [name, documentCount]);
  assert.deepEqual(listed, [['Studio', 1]]);
});

it('refuses a blank or overlong name', async () => {
  const owner = await server.signUp();
  for (const name of ['', '  ', 'x'.repeat(81)])
    assert.equal((await owner.call('POST', '/vaults', { name })).status, 400);
});

it("takes a retried create as the same vault, but not another account's id", async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const request = { id: randomUUID(), name: 'Mine' };
  assert.deepEqual(await owner.ok('POST', '/vaults', request), await owner.ok('POST', '/vaults', request));
  assert.equal((await stranger.call('POST', '/vaults', request)).status, 409);
});

it('closes a deleted vault at once and then erases its notes', async () => {
  const owner = await server.signUp();
  const vault = await owner.addVault('Secret name');
  const note = await owner.addNote(vault, 'a.md', 'text');
  await owner.ok('DELETE', `/vaults/${vault.id}`);
  assert.equal((await owner.call('GET', `/documents/${note.id}`)).status, 404);
  assert.deepEqual(await owner.ok('GET', '/vaults'), []);

  await server.app.jobs.drain();
  const { db } = server.app;
  assert.deepEqual(await db.selectFrom('contents').selectAll().where('entryId', '=', note.id).execute(), []);
  const tombstone = await db.selectFrom('vaults').selectAll().where('id', '=', vault.id).executeTakeFirst();
  assert.deepEqual([tombstone.name, Boolean(tombstone.deletedAt)], ['', true]);
});
