import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { before, test } from 'node:test';

import { household, startSemanticServer } from './support.js';
import { chunkNote } from '../../../core/chunks.js';
import { readSettings } from '../../index.js';
import { loadEncoder } from '../encoder.js';
import { DEFAULT_MODEL, describeModel } from '../models.js';

const DOG = household.notes['Biscuit.md'];
const settings = readSettings({ MDVAULT_MODEL_CACHE: process.env.MDVAULT_MODEL_CACHE });
const copyModelTo = (folder) => cp(join(settings.modelCache, DEFAULT_MODEL), folder, { recursive: true });

let encoder;
before(async () => (encoder = await loadEncoder(await describeModel(settings))));

test("windows fit the model's input and leave no text unread, however dense the text", () => {
  const bodies = [
    Array.from({ length: 400 }, (_, n) => `0x${(n * 2654435761).toString(16)}`).join(','),
    '.,;!'.repeat(600),
    '土壤的酸碱度'.repeat(300),
    '토양의 산도를 측정했습니다 '.repeat(100),
    `# ${'Überschrift '.repeat(40)}\n\n${'Donaudampfschifffahrtsgesellschaft '.repeat(100)}`,
  ];
  for (const chunk of bodies.flatMap(chunkNote)) {
    const windows = encoder.windowsOf({ ...chunk, title: 'A long title '.repeat(50) });
    for (const { tokens } of windows) assert.ok(tokens.length <= 254, `${tokens.length} tokens`);
    const read = windows.map(({ start, end }) => chunk.text.slice(start, end)).join('');
    assert.equal(read.replace(/\s/g, ''), chunk.text.replace(/\s/g, ''));
  }
});

test('a window carries its title and headings', () => {
  const [chunk] = chunkNote(`# Pets\n\n## Vet\n\n${`${DOG}\n\n`.repeat(12)}`);
  assert.equal(encoder.windowsOf({ ...chunk, title: 'Home' }).at(-1).caption, 'Home\nPets\nVet');
});

test('an English model is trusted with English, in part with German, and not with other scripts', async () => {
  const fluencyIn = async (text) => (await encoder.embedQuery(text)).fluency;
  assert.equal(await fluencyIn('catch my typos'), 1);
  assert.equal(await fluencyIn('birthday present ideas'), 1);
  const german = await fluencyIn('Wann wurde das Auto zuletzt gewartet?');
  assert.ok(german > 0.1 && german < 0.6, `${german}`);
  for (const text of ['土壤的酸碱度是多少', 'когда меняли масло', 'ดินในสวนเป็นกรดแค่ไหน'])
    assert.ok((await fluencyIn(text)) < 0.05, text);
});

test('8-bit weights are used where there are some, and full ones otherwise', async (t) => {
  const dtypeOf = async (model) => (await describeModel({ model })).dtype;
  assert.equal(await dtypeOf(DEFAULT_MODEL), 'q8');
  assert.equal(await dtypeOf('intfloat/multilingual-e5-small'), 'fp32');

  const folder = await mkdtemp(join(tmpdir(), 'mdvault-model-'));
  t.after(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, 'onnx'));
  await writeFile(join(folder, 'onnx/model.onnx'), 'full');
  assert.equal(await dtypeOf(folder), 'fp32');
  await writeFile(join(folder, 'onnx/model_quantized.onnx'), 'small');
  assert.equal(await dtypeOf(folder), 'q8');
});

test('a model that cannot load is named with the cause, everything else works, and it recovers', async (t) => {
  const env = {};
  const server = await startSemanticServer(env);
  t.after(() => server.close());
  env.MDVAULT_MODEL = join(server.app.settings.dataFolder, 'model');
  await server.restart();
  const logged = t.mock.method(server.app.log, 'error', () => {});
  const { owner, vault, status, pathsFor } = await server.embeddedVaultWith({ 'Pet.md': DOG });

  const refused = await owner.call('POST', '/search/semantic', { vaultId: vault.id, query: 'dog' });
  assert.deepEqual([refused.status, refused.body.code], [503, 'model_unavailable']);
  assert.match(refused.body.message, /could not be read from its folder/);
  assert.ok(!refused.body.message.includes(env.MDVAULT_MODEL));
  assert.match(logged.mock.calls[0].arguments[0], /not found.*config\.json/);
  const { semanticPending, semanticFailed, modelError } = await status();
  assert.deepEqual([semanticPending, semanticFailed, modelError], [1, [], refused.body.message]);
  assert.equal((await owner.call('POST', `/vaults/${vault.id}/chat`, { content: 'dog' })).status, 503);
  assert.equal((await owner.ok('GET', `/vaults/${vault.id}/chat`)).quota.used, 0);
  assert.equal((await owner.ok('POST', '/search', { vaultId: vault.id, query: 'beagle' })).length, 1);

  await copyModelTo(env.MDVAULT_MODEL);
  await server.embed();
  assert.deepEqual(await pathsFor('dog vaccination'), ['Pet.md']);
  assert.equal((await status()).modelError, null);
});

test('another model never meets the old vectors, rebuilds the index and gets its own cut-off', async (t) => {
  const env = {};
  const server = await startSemanticServer(env);
  t.after(() => server.close());
  const { notes, vault, status, pathsFor, chunksOf } = await server.embeddedVaultWith({
    'Pet.md': DOG,
    'Loan.md': household.notes['Mortgage.md'],
  });
  const oldScale = await server.app.semantic.embedder.load();
  // The earlier model is made out to have been of another width.
  await server.app.db
    .updateTable('embeddings')
    .set({ vector: Buffer.alloc(100, 1) })
    .execute();

  // The same weights under this name are pooled and prompted differently, so all similarities are much higher.
  env.MDVAULT_MODEL = join(server.app.settings.dataFolder, 'bge-small-en');
  await copyModelTo(env.MDVAULT_MODEL);
  await server.restart();
  await server.app.jobs.stop();
  assert.equal((await status()).semanticPending, 2);
  assert.equal((await server.app.semantic.indexes.of(vault.id)).centreOf(notes['Pet.md'].id), undefined);
  await server.restart();
  await server.embed();

  assert.equal((await status()).semanticPending, 0);
  assert.equal((await chunksOf(notes['Pet.md']))[0].vector.length, 384);
  assert.ok((await server.app.semantic.embedder.load()).unrelated > oldScale.unrelated + 0.3);
  assert.deepEqual(await pathsFor('dog vaccination'), ['Pet.md']);
  assert.deepEqual(await pathsFor('Who won the battle of Waterloo?'), []);
});
