import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { assertHolds, enrol, followFeed, startWriting, withoutModel } from './load.js';
import { mdvault, scratchFolder, serve } from '../../../cli/__tests__/command.js';

const setUp = async (t) => {
  const servers = [];
  t.after(() => Promise.all(servers.map((server) => server.stop())));
  const cwd = scratchFolder(t);
  const start = async (data) => {
    servers.push(await serve(withoutModel({ MDVAULT_DATA: data, MDVAULT_ALLOW_HOSTS: '127.0.0.1' }), { cwd }));
    return servers.at(-1);
  };
  const server = await start('data');
  const run = (words, data = 'data') => mdvault(words, { cwd, env: { MDVAULT_DATA: data } });
  return { cwd, server, start, run, ...(await enrol(server)) };
};

test('a backup taken under load brings the whole server back in another folder', async (t) => {
  const { cwd, server, start, run, vault, at } = await setUp(t);
  await at(server).createWebhook({ url: `${server.url}/receiver`, events: ['document.published'] });
  const load = startWriting(at(server), vault, 'Busy');
  await load.reach(50);
  const earlier = new Map(load.acknowledged);
  assert.match((await run(['backup', 'backups/monday'])).stdout, /^Backed up 1 account, 1 vault and [\d,]+ notes/);
  await load.stop();
  assert.deepEqual(readdirSync(join(cwd, 'backups/monday')), ['secret.key', 'vault.db']);
  assert.equal(statSync(join(cwd, 'backups/monday/vault.db')).mode & 0o077, 0);
  assert.equal((await run(['backup', 'backups/monday'])).code, 5);

  assert.equal((await run(['restore', 'backups/monday'], 'new')).code, 0);
  const restored = await start('new');
  const bodies = await followFeed(vault).catchUp(at(restored));
  assertHolds(bodies, earlier);
  assert.equal((await at(restored).getVault({ id: vault.id })).documentCount, bodies.size);
  assert.deepEqual(readFileSync(join(cwd, 'new/secret.key')), readFileSync(join(cwd, 'data/secret.key')));
});

test('a restore waits for the server to stop and for --force, and erases nothing', async (t) => {
  const { cwd, server, start, run, vault, at } = await setUp(t);
  const write = (path) => at(server).createDocument({ id: vault.id, path, body: 'soil' });
  const found = async (on) =>
    (await at(on).search({ vaultId: vault.id, query: 'soil' })).map(({ path }) => path).sort();
  await write('Before.md');
  await run(['backup', 'saved']);
  await write('Later.md');
  assert.deepEqual(await found(server), ['Before.md', 'Later.md']);
  const device = followFeed(vault);
  await device.catchUp(at(server));

  assert.match((await run(['restore', 'saved', '--force'])).stderr, /Stop it first/);
  await server.stop('SIGKILL');
  assert.match((await run(['restore', 'saved'])).stderr, /Add --force/);
  assert.match((await run(['restore', 'nowhere', '--force'])).stderr, /is not a backup/);
  cpSync(join(cwd, 'saved'), join(cwd, 'cut'), { recursive: true });
  truncateSync(join(cwd, 'cut/vault.db'), 20_000);
  assert.match((await run(['restore', 'cut', '--force'])).stderr, /not a sound vault database/);
  assert.ok(existsSync(join(cwd, 'data/vault.db')));

  const { setAside } = JSON.parse((await run(['restore', 'saved', '--force', '--json'])).stdout);
  const restored = await start('data');
  assert.deepEqual(await found(restored), ['Before.md']);
  await assert.rejects(device.catchUp(at(restored)), { code: 'history_lost' });
  assert.deepEqual(await found(await start(setAside)), ['Before.md', 'Later.md']);
});

test('on PostgreSQL, backup and restore say which tool to use', async () => {
  const env = { MDVAULT_DATABASE_URL: 'postgres://127.0.0.1/vault' };
  assert.match((await mdvault(['backup', 'folder'], { env })).stderr, /pg_dump --format=custom/);
  assert.match((await mdvault(['restore', 'folder'], { env })).stderr, /pg_restore/);
});
