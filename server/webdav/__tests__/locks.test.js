import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { lockInfo, mount } from './client.js';
import { startServer } from '../../__tests__/harness.js';

const server = await startServer();
after(() => server.close());

it('holds a lock while it is refreshed, and drops an abandoned one', async () => {
  const dav = await mount(server);
  const token = await dav.lock('a.md', { timeout: 'Second-600' });
  server.travel(400_000);
  assert.equal(await dav.status('LOCK', 'a.md', undefined, { if: `(${token})`, timeout: 'Infinite' }), 200);
  server.travel(400_000);
  assert.equal(await dav.put('a.md', 'another client'), 423);
  server.travel(3_600_000);
  assert.equal(await dav.put('a.md', 'late', { if: `(${token})` }), 412);
  assert.equal(await dav.put('a.md', 'another client'), 204);
});

it("loses none of the app's edits to a lock", async () => {
  const dav = await mount(server);
  const note = await dav.owner.addNote(dav.vault, 'a.md', 'first');
  const token = await dav.lock('a.md');
  await dav.owner.save(note, 'saved under the lock');
  await dav.put('a.md', 'editor', { if: `(${token})` });
  assert.deepEqual(await dav.history(note), ['webdav: editor', 'api: saved under the lock', 'api: first']);
});

it('protects a locked file from changes to its folder, under any spelling', async () => {
  const dav = await mount(server);
  await dav.owner.addNote(dav.vault, 'Folder/a.md');
  const token = await dav.lock('Folder/a.md');
  assert.equal(await dav.status('DELETE', 'folder'), 423);
  assert.equal(await dav.move('Folder', 'Other'), 423);
  assert.equal(await dav.status('LOCK', '', lockInfo('shared')), 423);
  assert.equal(await dav.move('Folder', 'Other', { if: `<${dav.url}Folder/a.md> (${token})` }), 201);
  assert.equal(await dav.put('Other/a.md', 'the lock stayed behind'), 204);
});

it('grants an exclusive lock once between two servers of one database', async (t) => {
  const second = await startServer(server.storage.env);
  t.after(() => second.close());
  const dav = await mount(server);
  const send = (on, method, body, headers) =>
    on.call(method, `${dav.top}a.md`, body && Buffer.from(body), { authorization: dav.authorization, ...headers });
  const granted = await send(server, 'LOCK', lockInfo());
  assert.deepEqual([granted.status, (await send(second, 'LOCK', lockInfo())).status], [201, 423]);
  assert.equal((await send(second, 'PUT', 'text')).status, 423);
  assert.equal(
    (await send(second, 'UNLOCK', undefined, { 'lock-token': granted.headers.get('lock-token') })).status,
    204,
  );
  assert.equal(await dav.put('a.md', 'text'), 204);
});
