import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';

import Database from 'better-sqlite3';
import { strToU8, zipSync } from 'fflate';

import { startServer } from '../../__tests__/harness.js';
import { SQLITE_FILE } from '../../database/open.js';

const PAGE_BYTES = 4096;
const onSqlite = { skip: Boolean(process.env.MDVAULT_TEST_DATABASE_URL) && 'This copies the database file.' };

let server;
let owner;
before(async () => {
  server = await startServer({ MDVAULT_LOG: 'error' });
  owner = await server.signUp();
});
after(() => server.close());

const folder = () => join(server.storage.env.MDVAULT_DATA, 'search');
const fileOf = (vault) => join(folder(), `${vault.id}.sqlite`);
const titles = async (vault, query) => (await server.app.keywords.search(vault.id, query)).map(({ title }) => title);

const indexedVault = async (body) => {
  const vault = await owner.addVault();
  await owner.addNote(vault, 'One.md', body);
  await titles(vault, 'anything');
  return vault;
};

/** Runs `work` while no index file is open. */
const whileStopped = async (work) => {
  await server.app.close();
  work();
  await server.restart();
};

test('an import is indexed behind, and a query waits for it', async () => {
  const vault = await owner.addVault();
  const notes = Array.from({ length: 300 }, (_, n) => [
    `n${n}.md`,
    strToU8(`${'filler '.repeat(2000)} word${n}x #t${n}`),
  ]);
  await owner.ok('POST', `/vaults/${vault.id}/import`, Buffer.from(zipSync(Object.fromEntries(notes))), {
    'content-type': 'application/zip',
  });
  while (await server.app.keywords.pending(vault.id)) await titles(vault, 'filler');
  assert.deepEqual([await titles(vault, 'word299x'), await titles(vault, 'filler tag:t7')], [['n299'], ['n7']]);
});

test('the index is kept over a restart', async () => {
  const vault = await indexedVault('apples');
  await server.restart();
  assert.equal(await server.app.keywords.pending(vault.id), 0);
  assert.deepEqual(await titles(vault, 'apples'), ['One']);
});

test('a missing, damaged or outdated index file is built again', async () => {
  const harms = [
    (file) => rmSync(file),
    (file) => writeFileSync(file, 'This is not a database. '.repeat(99)),
    (file) => writeFileSync(file, readFileSync(file).subarray(0, PAGE_BYTES * 2)),
    (file) => writeFileSync(file, readFileSync(file).fill(0xff, PAGE_BYTES, PAGE_BYTES * 2)),
    (file) => new Database(file).exec('pragma user_version = 999').close(),
  ];
  const vaults = await Promise.all(harms.map(() => indexedVault('apples')));
  await whileStopped(() => harms.forEach((harm, index) => harm(fileOf(vaults[index]))));
  for (const vault of vaults) assert.deepEqual(await titles(vault, 'apples'), ['One']);
});

test('an index of another history, as after a restore, is built again however far it had counted', async () => {
  for (const notes of [1, 2, 3]) {
    const lost = await indexedVault('apples');
    await owner.addNote(lost, 'Two.md', 'apples');
    await titles(lost, 'apples');
    const restored = await owner.addVault();
    for (let n = 0; n < notes; n += 1) await owner.addNote(restored, `${n}.md`, `pears word${n}`);
    await whileStopped(() => writeFileSync(fileOf(restored), readFileSync(fileOf(lost))));

    assert.equal(await server.app.keywords.pending(restored.id), notes);
    assert.deepEqual([await titles(restored, 'apples'), (await titles(restored, 'pears')).length], [[], notes]);
  }
});

test('a half-built index misses no note that a restore moves back behind its cursor', onSqlite, async () => {
  const database = join(server.storage.env.MDVAULT_DATA, SQLITE_FILE);
  const vault = await owner.addVault();
  const note = await owner.addNote(vault, 'One.md', 'apples');
  await owner.addNote(vault, 'A batch of its own.md', 'filler '.repeat(200_000));
  let backup;
  await whileStopped(() => (backup = readFileSync(database)));
  await owner.save(note, 'pears');
  await whileStopped(() => rmSync(fileOf(vault), { force: true }));

  // This starts the build, and stopping ends it after its first batch.
  await server.app.keywords.pending(vault.id);
  await whileStopped(() => writeFileSync(database, backup));
  assert.deepEqual(await titles(vault, 'apples'), ['One']);
});

test('an index goes with its vault, also when the vault went while this server was down', async () => {
  const [vault, other] = [await indexedVault('apples'), await indexedVault('pears')];
  await owner.ok('DELETE', `/vaults/${vault.id}`);
  await server.app.keywords.sweep();
  assert.deepEqual(
    readdirSync(folder()).filter((name) => name.startsWith(vault.id)),
    [],
  );

  await whileStopped(() => writeFileSync(fileOf(vault), readFileSync(fileOf(other))));
  assert.deepEqual([existsSync(fileOf(vault)), existsSync(fileOf(other))], [false, true]);
});

test('many vaults are searched at once with a bounded number of open files', async () => {
  const vaults = await Promise.all(Array.from({ length: 50 }, () => indexedVault('apples')));
  assert.deepEqual(
    await Promise.all(vaults.map((vault) => titles(vault, 'apples'))),
    vaults.map(() => ['One']),
  );
  // SQLite keeps a write-ahead log beside a file only while that is open.
  assert.ok(readdirSync(folder()).filter((name) => name.endsWith('-wal')).length <= 32);
});

test('deleting a note for good takes its words out of the index file', async () => {
  const vault = await indexedVault('marmalade');
  const note = await owner.addNote(vault, 'Two.md', 'zorblax');
  assert.deepEqual(await titles(vault, 'zorblax'), ['Two']);
  for (const address of [`/documents/${note.id}`, `/vaults/${vault.id}/trash/${note.id}`]) {
    await owner.ok('DELETE', address);
    assert.deepEqual(await titles(vault, 'marmalade'), ['One']);
  }
  await whileStopped(() => assert.ok(!readFileSync(fileOf(vault)).includes('zorblax')));
});
