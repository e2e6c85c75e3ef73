import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { EMBED_DELAY_MS, filler, household, startSemanticServer } from './support.js';

const { 'Biscuit.md': DOG, 'Mortgage.md': LOAN, 'Sourdough.md': BREAD } = household.notes;
const sections = (count) =>
  Array.from({ length: count }, (_, n) => `# Part ${n}\n\n${filler(25, n * 25)}\n\n`).join('');

let server;
before(async () => (server = await startSemanticServer()));
after(() => server.close());

const watchEmbedding = (t, standIn) => t.mock.method(server.app.semantic.embedder, 'embedChunk', standIn).mock;

test('a save is embedded after the wait, and another save starts the wait again', async () => {
  const { owner, notes, status, pathsFor } = await server.vaultWith({ 'Pet.md': 'Nothing yet.' });
  const pendingAfter = async (ms) => {
    await server.embed(ms);
    return (await status()).semanticPending;
  };
  assert.equal(await pendingAfter(EMBED_DELAY_MS / 2), 1);
  await owner.save(notes['Pet.md'], DOG);
  assert.equal(await pendingAfter(EMBED_DELAY_MS / 2), 1);
  assert.equal(await pendingAfter(EMBED_DELAY_MS / 2), 0);
  assert.deepEqual(await pathsFor('dog vaccination'), ['Pet.md']);
});

test('a note that was just saved is found at once when it shares a word with the question', async () => {
  const { pathsFor, status } = await server.vaultWith({ 'Garden.md': household.notes['Garden.md'], 'Loan.md': LOAN });
  assert.deepEqual(await pathsFor('what soil acidity did I note?'), ['Garden.md']);
  assert.equal((await status()).semanticPending, 2);
});

test('a removed passage is not quoted even before the note is embedded again, and the rest still is', async () => {
  const loan = `# House\n\n${LOAN}`;
  const { owner, notes, search, ask } = await server.embeddedVaultWith({ 'Life.md': `# Pet\n\n${DOG}\n\n${loan}` });
  assert.match((await ask('dog vaccination')).content, /rabies/);

  const { body } = await owner.save(notes['Life.md'], `Moved up.\n\n${loan}`);
  assert.deepEqual(await search('dog vaccination'), []);
  assert.doesNotMatch((await ask('rabies booster for the beagle')).content, /rabies/);
  const [{ passage }] = await search('interest rate of home borrowing');
  assert.equal(body.slice(...passage), loan);
});

test('a deleted note is gone at once, its chunks follow, and it is found again once restored', async () => {
  const { owner, vault, notes, pathsFor, remove, chunksOf, ask } = await server.embeddedVaultWith({ 'Pet.md': DOG });
  await remove(notes['Pet.md']);
  assert.deepEqual(await pathsFor('dog vaccination'), []);
  assert.equal((await ask('dog vaccination')).kind, 'nothing_relevant');
  await server.embed(0);
  assert.deepEqual(await chunksOf(notes['Pet.md']), []);

  await owner.ok('POST', `/vaults/${vault.id}/trash/${notes['Pet.md'].id}/restore`);
  await server.embed();
  assert.deepEqual(await pathsFor('dog vaccination'), ['Pet.md']);
});

test('a note that shrinks loses its surplus chunks', async () => {
  const { owner, notes, chunksOf } = await server.embeddedVaultWith({ 'Log.md': sections(4) });
  assert.equal((await chunksOf(notes['Log.md'])).length, 4);
  await owner.save(notes['Log.md'], sections(1));
  await server.embed();
  assert.equal((await chunksOf(notes['Log.md'])).length, 1);
});

test('only changed chunks are embedded again: after an edit, an insertion, a move and a restart', async (t) => {
  const { owner, notes, status, pathsFor } = await server.embeddedVaultWith({ 'Log.md': sections(4) });
  const embedded = watchEmbedding(t);

  let note = await owner.save(notes['Log.md'], sections(4).replace('week 60', 'month 60'));
  await server.embed();
  assert.equal(embedded.callCount(), 1);

  note = await owner.save(note, `# Baking\n\n${BREAD.repeat(6)}\n\n${note.body}`);
  await server.embed();
  assert.equal(embedded.callCount(), 2);

  await owner.ok('POST', `/documents/${note.id}/move`, { from: 'Log.md', path: 'Old/Log.md' });
  await server.embed();
  assert.equal(embedded.callCount(), 2);

  await server.restart();
  const afterRestart = watchEmbedding(t);
  await server.embed();
  assert.equal((await status()).semanticPending, 0);
  assert.deepEqual(await pathsFor('making bread'), ['Old/Log.md']);
  assert.equal(afterRestart.callCount(), 0);
});

test('work that was waiting when the server stopped resumes', async () => {
  const { pathsFor } = await server.vaultWith({ 'Pet.md': DOG });
  await server.restart();
  await server.embed();
  assert.deepEqual(await pathsFor('dog vaccination'), ['Pet.md']);
});

test('the newest text wins when a note is saved while it is being embedded', async (t) => {
  const { owner, notes, status, pathsFor, chunksOf } = await server.vaultWith({ 'Note.md': DOG });
  const { embedChunk } = server.app.semantic.embedder;
  watchEmbedding(t).mockImplementationOnce(async (chunk) => {
    await owner.save(notes['Note.md'], BREAD);
    return embedChunk(chunk);
  });
  await server.embed();
  assert.deepEqual(await chunksOf(notes['Note.md']), []);
  assert.equal((await status()).semanticPending, 1);

  await server.embed();
  assert.deepEqual(await pathsFor('making bread'), ['Note.md']);
  assert.deepEqual(await pathsFor('dog vaccination'), []);
});

test('a note that fails to embed is saved and flagged, the others are embedded, and a new save tries again', async (t) => {
  const { owner, notes, status, pathsFor } = await server.vaultWith({ 'Bad.md': BREAD, 'Pet.md': DOG });
  const { embedChunk } = server.app.semantic.embedder;
  const embedding = watchEmbedding(t, async (chunk) => {
    if (chunk.title === 'Bad') throw new Error('Out of memory.');
    return embedChunk(chunk);
  });
  await server.embed();
  const { semanticPending, semanticFailed } = await status();
  assert.equal(semanticPending, 0);
  assert.deepEqual(semanticFailed, [{ docId: notes['Bad.md'].id, path: 'Bad.md', reason: 'Out of memory.' }]);
  assert.deepEqual(await pathsFor('dog vaccination'), ['Pet.md']);

  embedding.restore();
  await owner.save(notes['Bad.md'], `${BREAD}\n`);
  await server.embed();
  assert.deepEqual((await status()).semanticFailed, []);
  assert.deepEqual(await pathsFor('making bread'), ['Bad.md']);
});
