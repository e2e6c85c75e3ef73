import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, symlinkSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { after, before, test } from 'node:test';

import { unzipSync } from 'fflate';

import { mdvault, scratchFolder } from './command.js';
import { startServer } from '../../server/__tests__/harness.js';
import { NO_EMBEDDING } from '../../server/__tests__/settings.js';

const FILES = {
  'Garden/土壤 🌱.md': Buffer.from('\uFEFFpH 6.2\r\n'),
  'Garden/bed.png': Buffer.from([0x89, 0x50, 0, 0xff]),
  'Empty.md': Buffer.alloc(0),
};

let server;
before(async () => (server = await startServer(NO_EMBEDDING)));
after(() => server.close());

const setUp = async (t, files) => {
  const cwd = scratchFolder(t);
  for (const [path, bytes] of Object.entries(files)) {
    mkdirSync(dirname(join(cwd, 'source', path)), { recursive: true });
    writeFileSync(join(cwd, 'source', path), bytes);
  }
  const owner = await server.signUp({ plan: 'pro' });
  const vault = await owner.addVault('Notes');
  const env = { MDVAULT_URL: server.url, MDVAULT_TOKEN: owner.accessToken, TZ: 'Asia/Tokyo' };
  return { cwd, owner, vault, run: (words, input) => mdvault(words, { env, cwd, input }) };
};

const filesOf = (zip) =>
  Object.fromEntries(
    Object.entries(unzipSync(zip))
      .filter(([path]) => !path.endsWith('/'))
      .map(([path, bytes]) => [path, Buffer.from(bytes)]),
  );

test('a folder comes back out byte for byte, with its dates and without its clutter', async (t) => {
  const { cwd, owner, vault, run } = await setUp(t, { ...FILES, '.DS_Store': 'x', '.git/config': 'x' });
  const written = new Date('2021-03-04T05:06:08Z');
  utimesSync(join(cwd, 'source/Empty.md'), written, written);
  utimesSync(join(cwd, 'source/Garden/bed.png'), 0, 0);

  const { code, stdout } = await run(['import', 'Notes', 'source']);
  assert.deepEqual([code, stdout], [0, 'Imported 2 notes and 1 other file; 0 unchanged, 0 skipped.\n']);
  assert.deepEqual(filesOf((await run(['export', 'Notes', '-'])).bytes), FILES);
  const [empty] = await owner.ok('GET', `/vaults/${vault.id}/documents?path=Empty.md`);
  assert.equal(empty.updatedAt, written.toISOString());
  assert.match((await run(['import', 'Notes', 'source'])).stdout, /0 notes .* 3 unchanged/);
});

test('what cannot be taken is named, the rest arrives, and no link is followed', async (t) => {
  const { cwd, run } = await setUp(t, { 'good.md': 'fine', 'old.md': Buffer.from('Café!', 'latin1'), 'a\\b.md': '' });
  writeFileSync(join(cwd, 'outside.md'), 'private');
  symlinkSync(join(cwd, 'outside.md'), join(cwd, 'source/link.md'));

  const { code, stderr } = await run(['import', 'Notes', 'source']);
  assert.equal(code, 7);
  for (const cause of [/old\.md: .*legacy encoding/, /link\.md: .*symbolic link/, /a\\b\.md: .*backslash/]) {
    assert.match(stderr, cause);
  }
  assert.equal((await run(['ls', 'Notes'])).stdout, 'good.md\n');
});

test('a folder larger than one request arrives whole', async (t) => {
  const files = Object.fromEntries(Array.from({ length: 2100 }, (_, at) => [`${at % 7}/${at}.md`, `Note ${at}`]));
  const { run } = await setUp(t, files);
  assert.equal(JSON.parse((await run(['import', 'Notes', 'source', '--json'])).stdout).imported, 2100);
  assert.deepEqual((await run(['ls', 'Notes'])).stdout.trim().split('\n').sort(), Object.keys(files).sort());
});

test('an export replaces no file unasked, and imports again from a file or a pipe', async (t) => {
  const { cwd, owner, run } = await setUp(t, FILES);
  await run(['import', 'Notes', 'source']);
  assert.match((await run(['export', 'Notes'])).stdout, /^Saved Notes\.zip/);
  assert.equal((await run(['export', 'Notes'])).code, 5);
  assert.equal((await run(['export', 'Notes', '--force'])).code, 0);
  assert.deepEqual(readdirSync(cwd).sort(), ['Notes.zip', 'source']);

  await Promise.all([owner.addVault('From a file'), owner.addVault('From a pipe')]);
  await run(['import', 'From a file', 'Notes.zip']);
  await run(['import', 'From a pipe', '-'], readFileSync(join(cwd, 'Notes.zip')));
  for (const name of ['From a file', 'From a pipe'])
    assert.deepEqual(filesOf((await run(['export', name, '-'])).bytes), FILES);
  assert.match((await run(['import', 'Notes', '-'], 'not a zip')).stderr, /not a readable zip/);
});
