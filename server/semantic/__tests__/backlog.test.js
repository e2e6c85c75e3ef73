import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { filler, household, startSemanticServer } from './support.js';
import { buildServer } from '../../index.js';
import { createIndexes } from '../indexes.js';

const DOG = household.notes['Biscuit.md'];

let server;
before(async () => (server = await startSemanticServer()));
after(() => server.close());

const rowsOf = (table, vault) => server.app.db.selectFrom(table).selectAll().where('vaultId', '=', vault.id).execute();

test('nothing is embedded for a Free account until it upgrades', async () => {
  const { owner, vault, status, pathsFor } = await server.vaultWith({ 'Pet.md': DOG }, 'free');
  await server.embed();
  assert.equal((await status()).semanticEnabled, false);
  assert.deepEqual(await rowsOf('embeddedNotes', vault), []);

  await owner.ok('PUT', '/account/plan', { plan: 'pro' });
  assert.equal((await status()).semanticEnabled, true);
  await server.embed();
  assert.deepEqual(await pathsFor('dog vaccination'), ['Pet.md']);
});

test('a plan that the operator changed is noticed with no request', async () => {
  const { owner, vault } = await server.vaultWith({ 'Pet.md': DOG }, 'free');
  await server.app.db.updateTable('users').set({ plan: 'pro' }).where('id', '=', owner.user.id).execute();
  await server.embed();
  await server.embed();
  assert.equal((await rowsOf('embeddedNotes', vault)).length, 1);
});

test('newest notes go first, and accounts take turns even inside one long note', async (t) => {
  const long = Array.from({ length: 80 }, (_, n) => filler(50, n * 50)).join('\n\n');
  const first = await server.vaultWith({ 'Oldest.md': 'a', 'Long.md': long, 'Newest.md': 'b' });
  server.travel(5000);
  await server.vaultWith({ 'Other.md': 'c' });
  await server.embed(0);
  const { embedder } = server.app.semantic;
  const cheap = await embedder.embedChunk({ title: '', text: 'a', windows: [{ start: 0, end: 1, headings: [] }] });
  const { mock } = t.mock.method(embedder, 'embedChunk', async () => cheap);
  await server.embed();

  const titles = mock.calls.map((call) => call.arguments[0].title).filter((title, at, all) => title !== all[at - 1]);
  assert.deepEqual(titles, ['Newest', 'Long', 'Other', 'Long', 'Oldest']);
  assert.equal(mock.callCount(), 83);
  assert.equal((await first.status()).semanticPending, 0);
});

test('a query is answered while the background threads are busy', async () => {
  const { pathsFor } = await server.embeddedVaultWith({ 'Pet.md': DOG });
  const text = filler(15);
  const chunk = { title: 'Log', text, windows: [{ start: 0, end: text.length, headings: [] }] };
  let busy = true;
  const keepBusy = async () => {
    while (busy) await server.app.semantic.embedder.embedChunk(chunk);
  };
  const backlog = Array.from({ length: 10 }, keepBusy);
  assert.deepEqual(await pathsFor('dog vaccination').finally(() => (busy = false)), ['Pet.md']);
  await Promise.all(backlog);
});

test('a second server on the same database follows what the first embeds', async (t) => {
  const { owner, vault, notes } = await server.embeddedVaultWith({ 'Note.md': filler(1) });
  const second = await buildServer(server.app.settings, { now: server.app.now });
  t.after(() => second.close());
  const windowsSeen = async () =>
    (await second.semantic.indexes.of(vault.id)).windowsOf(notes['Note.md'].id, new Float32Array(384));

  assert.equal((await windowsSeen()).length, 1);
  await owner.save(notes['Note.md'], `# One\n\n${'la '.repeat(40)}\n\n# Two\n\n${'ha '.repeat(40)}`);
  await server.embed();
  assert.equal((await windowsSeen()).length, 2);
});

test('vaults leave memory when the budget is used, and come back whole', async () => {
  const vaults = [];
  for (let n = 0; n < 3; n += 1) vaults.push(await server.vaultWith({ 'Pet.md': DOG }));
  await server.embed();
  const ids = vaults.map(({ vault }) => vault.id);
  const oneVault = (await server.app.semantic.indexes.of(ids[0])).bytes();
  const indexes = createIndexes(server.app, server.app.semantic.embedder, Math.round(oneVault * 2.5));

  const [evicted, kept] = [await indexes.of(ids[0]), await indexes.of(ids[1]), await indexes.of(ids[2])];
  assert.equal(await indexes.of(ids[1]), kept);
  const reloaded = await indexes.of(ids[0]);
  assert.notEqual(reloaded, evicted);
  assert.ok(reloaded.centreOf(vaults[0].notes['Pet.md'].id));
});

test('embeddings and the chat go with their vault', async () => {
  const { owner, vault, notes, ask, chunksOf } = await server.embeddedVaultWith({ 'Pet.md': DOG });
  await ask('dog vaccination');
  await owner.ok('DELETE', `/vaults/${vault.id}`);
  await server.embed(0);
  assert.deepEqual(await chunksOf(notes['Pet.md']), []);
  for (const table of ['embeddedVaults', 'embeddedNotes', 'chatMessages'])
    assert.deepEqual(await rowsOf(table, vault), []);
});
