import assert from 'node:assert/strict';
import { it } from 'node:test';

import { isReplay, useRig } from './support/rig.js';
import { eventually } from '../../server/__tests__/eventually.js';

const rig = useRig();

const refusal = (status, code, details) => Response.json({ code, message: code, ...details }, { status });

it('makes one document, version and event of a create whose reply was lost', async () => {
  const { device, onServer, versionsOf, vaultId } = await rig.scene();
  const events = [];
  rig.server.app.writer.follow((draft, changes) => draft.vault.id === vaultId && events.push(...changes));
  const phone = await device();
  const { id } = await phone.vault.createNote({ path: 'A.md', body: 'one' });
  await phone.syncAndLoseReply();
  assert.deepEqual([phone.replica.status.queued, phone.replica.queue[0].attempts], [1, 1]);

  await phone.sync();
  assert.deepEqual(await onServer(), { 'A.md': 'one' });
  assert.deepEqual(await versionsOf(id), ['one']);
  assert.deepEqual([events.length, phone.replica.status.queued], [1, 0]);
});

it('knows the retry of an update by its id, even after another device has built on it', async () => {
  const { device, ids, onServer } = await rig.scene({ 'A.md': 'one' });
  const [phone, laptop] = [await device(), await device()];
  await phone.edit(ids['A.md'], 'two');
  await phone.syncAndLoseReply();
  await laptop.sync();
  await laptop.edit(ids['A.md'], 'three');
  await laptop.sync();

  await phone.sync();
  assert.deepEqual(await onServer(), { 'A.md': 'three' });
  assert.deepEqual(await phone.notes(), { 'A.md': 'three' });
});

it('folds three offline edits into one change', async () => {
  const { device, ids, onServer } = await rig.scene({ 'A.md': 'one' });
  const phone = await device();
  phone.isOnline = false;
  for (const body of ['two', 'three', 'four']) {
    await phone.edit(ids['A.md'], body);
    await phone.sync();
  }
  assert.deepEqual([phone.replica.status.online, phone.replica.status.queued], [false, 1]);

  phone.isOnline = true;
  await phone.sync();
  assert.equal(phone.requests.filter((request) => isReplay(request.url, request)).length, 1);
  assert.deepEqual(await onServer(), { 'A.md': 'four' });
  assert.deepEqual([phone.replica.status.online, phone.replica.status.queued], [true, 0]);
});

it('does not conflict with its own save whose reply was lost, also across a restart', async () => {
  const { device, ids, onServer } = await rig.scene({ 'A.md': 'one' });
  const phone = await device();
  await phone.edit(ids['A.md'], 'two');
  await phone.syncAndLoseReply();
  await phone.launch();
  await phone.edit(ids['A.md'], 'three');
  await phone.edit(ids['A.md'], 'four');
  assert.equal(phone.replica.status.queued, 1);

  await phone.sync();
  assert.deepEqual(await onServer(), { 'A.md': 'four' });
});

it('keeps what is typed while a save is in flight, and does not count it as sent', async () => {
  const { device, ids, onServer } = await rig.scene({ 'A.md': 'one' });
  const phone = await device();
  await phone.edit(ids['A.md'], 'two');
  phone.intercept = async (url, init, send) => {
    const response = await send();
    if (!isReplay(url, init)) return response;
    await phone.edit(ids['A.md'], 'three');
    phone.isOnline = false;
    return response;
  };
  await phone.sync();
  assert.deepEqual([await phone.notes(), await onServer()], [{ 'A.md': 'three' }, { 'A.md': 'two' }]);
  assert.equal(phone.replica.status.queued, 1);

  Object.assign(phone, { isOnline: true, intercept: undefined });
  await phone.sync();
  assert.deepEqual(await onServer(), { 'A.md': 'three' });
});

it('keeps what is typed while a pull is in flight', async () => {
  const { account, device, ids, onServer } = await rig.scene({ 'A.md': 'one' });
  const phone = await device();
  await account.ok('PUT', `/documents/${ids['A.md']}`, { body: 'theirs' }, { 'if-match': '*' });
  phone.intercept = async (url, _, send) => {
    if (url.includes('/changes?')) await phone.edit(ids['A.md'], 'mine');
    return send();
  };
  await phone.sync();
  assert.deepEqual([await phone.notes(), phone.replica.status.queued], [{ 'A.md': 'mine' }, 1]);

  phone.intercept = undefined;
  await phone.sync();
  assert.deepEqual(await onServer(), { 'A.md': 'theirs', 'A (conflict).md': 'mine' });
});

for (const [name, answer] of [
  ['a sign-in page', () => new Response('<html>Sign in</html>', { headers: { 'content-type': 'text/html' } })],
  ['a page that asks for a sign-in with 401', () => new Response('<html>No</html>', { status: 401 })],
  ["someone else's JSON", () => Response.json({ ok: true })],
  ["a proxy's error page", () => new Response('Bad gateway', { status: 502 })],
]) {
  it(`takes ${name} for being offline, not for an acknowledgement or an empty account`, async () => {
    const { device, ids, onServer } = await rig.scene({ 'A.md': 'one' });
    const phone = await device();
    await phone.edit(ids['A.md'], 'two');
    for (const intercept of [(url, init, send) => (isReplay(url, init) ? answer() : send()), answer]) {
      phone.intercept = intercept;
      await phone.sync();
      const { online, queued, signedOut } = phone.replica.status;
      assert.deepEqual([online, queued, signedOut, phone.replica.vaults[0].state], [false, 1, false, 'pending']);
    }
    phone.intercept = undefined;
    await phone.sync();
    assert.deepEqual(await onServer(), { 'A.md': 'two' });
  });
}

it('keeps a change queued through 429 and 500, and counts the attempts', async () => {
  const { device, ids, onServer } = await rig.scene({ 'A.md': 'one' });
  const phone = await device();
  await phone.edit(ids['A.md'], 'two');
  for (const answer of [refusal(429, 'too_many', { retryAfter: 1 }), refusal(500, 'server_error')]) {
    phone.intercept = (url, init, send) => (isReplay(url, init) ? answer : send());
    await phone.sync();
  }
  const { status, queue } = phone.replica;
  assert.deepEqual([status.error.code, status.refused, queue[0].attempts], ['server_error', 0, 2]);

  phone.intercept = undefined;
  await phone.sync();
  assert.deepEqual([await onServer(), phone.replica.status.error], [{ 'A.md': 'two' }, null]);
});

it('sends smaller batches to a proxy that refuses large ones, and sets aside only what never fits', async () => {
  const { device, onServer } = await rig.scene();
  const phone = await device();
  const bodies = ['a'.repeat(3000), 'b'.repeat(9000), 'c'.repeat(3000), 'd'];
  await phone.vault.createNotes(bodies.map((body) => ({ path: `${body[0]}.md`, body })));
  phone.intercept = (_, init, send) => (init.body?.length > 5000 ? new Response('Too large', { status: 413 }) : send());
  await phone.sync();

  assert.deepEqual(Object.keys(await onServer()), ['a.md', 'c.md', 'd.md']);
  assert.deepEqual(
    phone.replica.queue.map(({ path, refusal: { code } }) => [path, code]),
    [['b.md', 'too_large']],
  );
});

it('asks one question when nothing has changed', async () => {
  const phone = await (await rig.scene({ 'A.md': 'one' })).device();
  const { written } = phone.phone;
  phone.requests.length = 0;
  await phone.sync();
  assert.deepEqual([phone.requests.length, phone.phone.written], [1, written]);
});

it('shows an edit on another open device without being asked, also after the server has restarted', async () => {
  const { device, ids } = await rig.scene({ 'A.md': 'one' });
  const [phone, laptop] = [await device(), await device()];
  const changed = [];
  laptop.replica.subscribe((event) => event.type === 'entries' && changed.push(...event.ids));
  for (const { replica } of [phone, laptop]) replica.start({ index: false });

  await phone.edit(ids['A.md'], 'two');
  await eventually(async () => assert.equal((await laptop.notes())['A.md'], 'two'));
  assert(changed.includes(ids['A.md']));

  await rig.server.restart();
  await phone.edit(ids['A.md'], 'three');
  await eventually(async () => assert.equal((await laptop.notes())['A.md'], 'three'));
  await phone.replica.createVault('Second');
  await eventually(() => assert.equal(laptop.replica.vaults.length, 2));
});
