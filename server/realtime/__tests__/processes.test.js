import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { joinNote, shareNote } from './support.js';
import { spawnServer } from '../../../bench/support/server.js';
import { startServer } from '../../__tests__/harness.js';

test('an acknowledged update reaches the body after the server is killed', async (t) => {
  const server = await startServer();
  t.after(() => server.close());
  const { guest, note, read } = await shareNote(server, 'text');
  const doomed = await spawnServer(server.storage.env);
  const bob = await joinNote(doomed, guest, note);
  await bob.insert(0, 'acknowledged ');
  await doomed.stop('SIGKILL');

  assert.equal((await read()).body, 'acknowledged text');
});

describe('two servers on one PostgreSQL database', { skip: !process.env.MDVAULT_TEST_DATABASE_URL }, () => {
  const setUp = async (t, body) => {
    const first = await startServer();
    const second = await startServer(first.storage.env);
    t.after(() => second.close().then(first.close));
    const shared = await shareNote(first, body);
    const ann = await joinNote(first, shared.owner, shared.note);
    return { ...shared, first, second, ann, bob: await joinNote(second, shared.guest, shared.note) };
  };

  test('share edits, cursors and removals', async (t) => {
    const { ann, bob, owner, guest, address, read } = await setUp(t, 'text');
    await bob.insert(0, 'bob ');
    assert.equal((await read()).body, 'bob text');
    await ann.shows('bob text');
    bob.send({ type: 'awareness', cursor: { at: 1 } });
    assert.deepEqual((await ann.heard('awareness')).cursor, { at: 1 });

    await owner.ok('DELETE', `${address}/collaborators/${guest.user.id}`);
    await bob.heard('removed');
  });

  test('lose no word when typing and outside writes race on both', async (t) => {
    const { ann, bob, owner, first, second, address, read } = await setUp(t, '\n');
    const words = [];
    const type = async (peer, name) => {
      for (let count = 0; count < 120; count += 1) {
        words.push(`<${name}${count}>`);
        assert.equal((await peer.insert(0, words.at(-1))).type, 'ack');
      }
    };
    const write = async (server, name) => {
      const client = server.as(owner.accessToken);
      for (let count = 0; count < 12; count += 1) {
        const { body, etag } = await client.ok('GET', address);
        const line = `[${name}${count}]\n`;
        const { status } = await client.call('PUT', address, { body: body + line }, { 'if-match': etag });
        assert.ok(status === 200 || status === 412);
        if (status === 200) words.push(line);
      }
    };
    await Promise.all([type(ann, 'a'), type(bob, 'b'), write(first, 'x'), write(second, 'y')]);

    const { body } = await read();
    assert.deepEqual(body.match(/<\w+>|\[\w+\]\n/g).sort(), words.sort());
    await Promise.all([ann.shows(body), bob.shows(body)]);
  });

  test('let one of twenty simultaneous opens through a one-view link', async (t) => {
    const { owner, first, second, address } = await setUp(t, 'text');
    const { token } = await owner.ok('POST', `${address}/share-links`, { maxViews: 1 });
    const opens = Array.from({ length: 20 }, (_, at) => [first, second][at % 2].call('POST', `/shared/${token}`, {}));
    assert.deepEqual((await Promise.all(opens)).map(({ status }) => status).sort(), [200, ...Array(19).fill(410)]);
  });
});
