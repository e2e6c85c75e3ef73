import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, test } from 'node:test';

import pg from 'pg';
import WebSocket from 'ws';

import { assertHolds, enrol, followFeed, startWriting, withoutModel } from './load.js';
import { scratchFolder, serve } from '../../../cli/__tests__/command.js';
import { createClient } from '../../../sdk/client.js';
import { eventually } from '../../__tests__/eventually.js';
import { makeStorage, PASSWORD } from '../../__tests__/harness.js';

const SHARED = { MDVAULT_SECRET_KEY: 'a key that both processes are given', MDVAULT_ALLOW_HOSTS: '127.0.0.1' };

/** Two processes that start together on an empty database, each with a data folder of its own. */
const setUp = async (t) => {
  const storage = await makeStorage();
  const servers = [];
  t.after(() => Promise.all(servers.map((server) => server.stop())).then(storage.remove));
  const start = () => serve(withoutModel({ ...storage.env, ...SHARED, MDVAULT_DATA: scratchFolder(t) }));
  servers.push(...(await Promise.all([start(), start()])));
  return { storage, first: servers[0], second: servers[1], ...(await enrol(servers[0])) };
};

const listenForNudges = async ({ url }, { accessToken }) => {
  const socket = new WebSocket(`${url}/sync/nudges`, { headers: { authorization: `Bearer ${accessToken}` } });
  const nudges = [];
  socket.on('message', (data) => nudges.push(JSON.parse(data)));
  await once(socket, 'open');
  return { nudges, closed: once(socket, 'close') };
};

describe('two server processes on one PostgreSQL', { skip: !process.env.MDVAULT_TEST_DATABASE_URL }, () => {
  test('skip no change in the feed while both commit, and lose none when one is killed', async (t) => {
    const { first, second, vault, at } = await setUp(t);
    const [doomed, surviving] = [startWriting(at(first), vault, 'First'), startWriting(at(second), vault, 'Second')];
    const device = followFeed(vault);
    let busy = true;
    const reading = (async () => {
      while (busy) await device.catchUp(at(second));
    })();

    await doomed.reach(150);
    await first.stop('SIGKILL');
    await doomed.stop();
    const soFar = surviving.acknowledged.size;
    await eventually(() => assert.ok(surviving.acknowledged.size > soFar + 10));
    await surviving.stop();
    busy = false;
    await reading;

    const bodies = await device.catchUp(at(second));
    assertHolds(bodies, new Map([...doomed.acknowledged, ...surviving.acknowledged]));
    assert.deepEqual(bodies, await followFeed(vault).catchUp(at(second)));
  });

  test('share nudges, search, links and revocation', async (t) => {
    const { first, second, session, vault, at } = await setUp(t);
    const { nudges, closed } = await listenForNudges(second, session);
    const note = await at(first).createDocument({ id: vault.id, path: 'Plan.md', body: 'quarterly #work' });
    await eventually(() => assert.ok(nudges.some(({ vaultId }) => vaultId === vault.id)));
    assert.equal((await at(second).search({ vaultId: vault.id, query: 'quarterly' }))[0].docId, note.id);
    await at(first).updateDocument({ id: note.id, etag: note.etag, body: '#home' });
    assert.deepEqual(await at(second).search({ vaultId: vault.id, query: 'quarterly' }), []);
    assert.deepEqual(await at(second).listTags({ id: vault.id }), [{ tag: 'home', count: 1 }]);

    await at(first).signOut();
    await closed;
    await assert.rejects(at(second).getAccount(), { status: 401 });
  });

  test('share the limits on guessing and on Free documents', async (t) => {
    const { first, second, vault, at } = await setUp(t);
    const onBoth = async (count, work) => {
      const results = await Promise.allSettled(
        Array.from({ length: count }, (_, n) => work(n % 2 ? first : second, n)),
      );
      return results.map(({ reason }) => reason?.status);
    };
    const guess = ({ url }) =>
      createClient({ url }).signIn({ email: 'owner@example.com', password: `not ${PASSWORD}` });
    assert.equal((await onBoth(16, guess)).filter((status) => status === 401).length, 10);

    await at(first).setPlan({ plan: 'free' });
    const vaults = [vault, await at(first).createVault({ name: 'Other' })];
    const create = (server, n) =>
      at(server).createDocument({ id: vaults[n % 2].id, path: `${crypto.randomUUID()}.md` });
    for (let batch = 0; batch < 13; batch += 1) await onBoth(40, create);
    const counts = (await at(second).listVaults()).map(({ documentCount }) => documentCount);
    assert.equal(counts[0] + counts[1], 500);
  });

  test('run each job once, whichever of them queued it', async (t) => {
    const { first, second, vault, at } = await setUp(t);
    const delivered = [];
    const receiver = createServer(async (request, response) => {
      delivered.push((await json(request)).path);
      response.end();
    }).listen(0, '127.0.0.1');
    await once(receiver, 'listening');
    t.after(() => receiver.close().closeAllConnections());
    const url = `http://127.0.0.1:${receiver.address().port}/`;
    await at(first).createWebhook({ url, events: ['document.created'] });

    const paths = Array.from({ length: 30 }, (_, n) => `${n}.md`);
    await Promise.all(paths.map((path, n) => at(n % 2 ? first : second).createDocument({ id: vault.id, path })));
    await eventually(async () => assert.equal((await at(second).listWebhooks())[0].pending, 0));
    assert.deepEqual(delivered.sort(), paths.sort());
  });

  test('carry on after the database has dropped their connections', async (t) => {
    const { storage, first, second, session, vault, at } = await setUp(t);
    const { nudges } = await listenForNudges(second, session);
    let writing = true;
    const write = () => at(first).createDocument({ id: vault.id, path: `${crypto.randomUUID()}.md` });
    const load = Array.from({ length: 4 }, async () => {
      while (writing) await write().catch((error) => (writing &&= error.status !== 0));
    });

    const admin = new pg.Client(storage.env.MDVAULT_DATABASE_URL);
    await admin.connect();
    await eventually(() => assert.ok(nudges.length > 10));
    const others = 'datname = current_database() and pid <> pg_backend_pid()';
    await admin
      .query(`select pg_terminate_backend(pid) from pg_stat_activity where ${others}`)
      .finally(() => admin.end());
    writing = false;
    await Promise.all(load);

    nudges.length = 0;
    await eventually(async () => assert.ok((await write()) && nudges.some(({ vaultId }) => vaultId)));
  });
});
