import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { household, startSemanticServer } from '../../semantic/__tests__/support.js';

let server;
before(async () => (server = await startSemanticServer()));
after(() => server.close());

test('a question about soil acidity cites the note on soil pH, and quotes it', async () => {
  const { notes, ask } = await server.embeddedVaultWith(household.notes);
  const { role, kind, content, sourceDocIds, sources, quota } = await ask('what soil acidity did I note?');
  const garden = notes['Garden.md'];
  assert.deepEqual([role, kind, sourceDocIds], ['assistant', 'quoted', [garden.id]]);
  assert.match(content, /^Quoted from your notes:\n\n“Beds\nTested the garden soil pH on Sunday: 6\.2.*” \[1\]$/s);
  assert.match(garden.body.slice(...sources[0].passage), /soil pH/);
  assert.deepEqual([quota.limit, quota.remaining], [200, 199]);
});

test('an unrelated question is told that the vault holds nothing relevant', async () => {
  const { ask } = await server.embeddedVaultWith({ 'Car.md': household.notes['Car.md'] });
  const { kind, content, sourceDocIds } = await ask('Who won the battle of Waterloo?');
  assert.deepEqual([kind, sourceDocIds], ['nothing_relevant', []]);
  assert.match(content, /nothing relevant/);
});

test('a first question on a Free account starts indexing and says so, and old notes then answer', async () => {
  const { notes, ask } = await server.vaultWith({ 'Pet.md': household.notes['Biscuit.md'] }, 'free');
  const early = await ask('dog vaccination');
  assert.equal(early.kind, 'still_indexing');
  assert.match(early.content, /still indexing, with 1 note to go/);
  assert.match((await ask('rabies booster')).content, /beagle.*still indexing/s);

  await server.embed();
  const { sourceDocIds, content } = await ask('dog vaccination');
  assert.deepEqual(sourceDocIds, [notes['Pet.md'].id]);
  assert.doesNotMatch(content, /indexing/);
});

test('each vault keeps its thread in order, in pages, until it is cleared', async () => {
  const { owner, vault, ask } = await server.vaultWith({});
  const read = (id, query = '') => owner.ok('GET', `/vaults/${id}/chat${query}`);
  const questions = Array.from({ length: 26 }, (_, n) => `Question ${n} \0 😀`);
  for (const question of questions) await ask(question);

  const last = await read(vault.id);
  const first = await read(vault.id, `?before=${last.messages[0].id}`);
  assert.deepEqual([last.messages.length, last.more, first.more], [50, true, false]);
  const thread = [...first.messages, ...last.messages];
  assert.deepEqual(
    thread.map(({ role }) => role),
    questions.flatMap(() => ['user', 'assistant']),
  );
  assert.deepEqual(
    thread.filter(({ role }) => role === 'user').map(({ content }) => content),
    questions,
  );
  assert.deepEqual((await read((await owner.addVault('Other')).id)).messages, []);

  await owner.ok('DELETE', `/vaults/${vault.id}/chat`);
  const { messages, quota } = await read(vault.id);
  assert.deepEqual([messages, quota.used], [[], 26]);
});

test('an empty or overlong question is refused and not counted', async () => {
  const { owner, vault } = await server.vaultWith({});
  for (const content of ['', ' \n', 'a'.repeat(1001), null]) {
    assert.equal((await owner.call('POST', `/vaults/${vault.id}/chat`, { content })).status, 400);
  }
  assert.equal((await owner.ok('GET', `/vaults/${vault.id}/chat`)).quota.used, 0);
});

test('deleting a note for good takes its words out of the thread', async () => {
  const bodies = { 'Garden.md': household.notes['Garden.md'], 'Pet.md': household.notes['Biscuit.md'] };
  const { owner, vault, notes, ask, remove } = await server.embeddedVaultWith(bodies);
  assert.match((await ask('what soil acidity did I note?')).content, /Sunday/);
  const other = await ask('dog vaccination');
  await remove(notes['Garden.md']);
  await owner.ok('DELETE', `/vaults/${vault.id}/trash/${notes['Garden.md'].id}`);

  const [, erased, , kept] = (await owner.ok('GET', `/vaults/${vault.id}/chat`)).messages;
  assert.doesNotMatch(JSON.stringify(erased), /Sunday|Garden/);
  assert.deepEqual([erased.kind, kept.content], ['erased', other.content]);
});
