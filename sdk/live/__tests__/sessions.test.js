import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { openDevice, reaches, shows } from './support.js';
import { LIMITS } from '../../../core/limits.js';
import { LIVE } from '../../../core/live.js';
import { eventually } from '../../../server/__tests__/eventually.js';
import { startServer } from '../../../server/__tests__/harness.js';
import { shareNote } from '../../../server/realtime/__tests__/support.js';
import { createTabs } from '../../__tests__/support/tabs.js';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

const pairOn = async (t, body, options) => {
  const shared = await shareNote(server, body, options);
  const [ann, bob] = await Promise.all(
    [shared.owner, shared.guest].map((account) => openDevice(t, server, account, shared.note)),
  );
  return { ...shared, ann, bob, annLive: await ann.join(), bobLive: await bob.join() };
};

test('two devices type at once while one goes offline, and end with the same text', async (t) => {
  const { bob, annLive, bobLive, read } = await pairOn(t, '|');
  bob.setOffline(true);
  await reaches(bobLive, { status: 'offline' });
  for (const letter of 'nna') annLive.text.insert(0, letter);
  for (const letter of 'bob') bobLive.text.insert(bobLive.text.length, letter);
  await reaches(annLive, { unsent: false });
  assert.equal(bobLive.getState().unsent, true);

  bob.setOffline(false);
  await reaches(bobLive, { status: 'live', unsent: false });
  await Promise.all([shows(annLive, 'ann|bob'), shows(bobLive, 'ann|bob')]);
  assert.equal((await read()).body, 'ann|bob');
});

test('people and their cursors appear, move and go', async (t) => {
  const { guest, annLive, bobLive } = await pairOn(t, 'text');
  const othersOf = ({ awareness }) => [...awareness.getStates().values()].filter(({ user }) => user);
  bobLive.awareness.setLocalStateField('cursor', { head: 3 });

  const user = { id: guest.user.id, name: guest.user.displayName };
  await eventually(() => assert.deepEqual(othersOf(annLive), [{ user, cursor: { head: 3 } }]));
  await eventually(() => assert.equal(othersOf(bobLive).length, 1));
  await bobLive.close();
  await eventually(() => assert.deepEqual(othersOf(annLive), []));
});

test('an update that is lost with its socket stays unsent, and goes after reconnecting', async (t) => {
  const { bob, annLive, bobLive } = await pairOn(t, 'text');
  bob.network.isMuted = true;
  bobLive.text.insert(0, 'bob ');
  annLive.text.insert(4, ' ann');
  await Promise.all([bobLive.flush(), reaches(annLive, { unsent: false })]);
  assert.equal(bobLive.getState().unsent, true);

  bob.setOffline(true);
  bob.network.isMuted = false;
  bob.setOffline(false);
  await Promise.all([
    shows(annLive, 'bob text ann'),
    shows(bobLive, 'bob text ann'),
    reaches(bobLive, { unsent: false }),
  ]);
});

test('a half-open socket shows as offline, and the edits go once the expired token is renewed', async (t) => {
  const own = await startServer();
  const { guest, note } = await shareNote(own, 'text');
  const bob = await openDevice(t, own, guest, note);
  t.after(() => own.close());
  const intervals = t.mock.method(globalThis, 'setInterval');
  const session = await bob.join();
  const beats = intervals.mock.calls.filter((call) => call.arguments[1] === LIVE.heartbeatMs);

  bob.network.isMuted = true;
  own.travel(3 * 24 * 60 * 60_000);
  session.text.insert(0, 'days later ');
  for (const call of [...beats, ...beats]) call.arguments[0]();
  assert.deepEqual(session.getState(), { status: 'offline', role: 'edit', unsent: true, error: null });

  bob.network.isMuted = false;
  await reaches(session, { status: 'live', unsent: false });
  assert.equal((await (await own.signIn(guest.email)).ok('GET', `/documents/${note.id}`)).body, 'days later text');
});

test('sessions carry on through a restart of the server', async (t) => {
  const { annLive, bobLive } = await pairOn(t, 'text');
  annLive.text.insert(0, 'before ');
  await server.restart();
  bobLive.text.insert(bobLive.text.length, ' after');
  await Promise.all([shows(annLive, 'before text after'), shows(bobLive, 'before text after')]);
});

test('a save during a session travels as an update: no conflict, no doubling', async (t) => {
  const { ann, annLive, bobLive } = await pairOn(t, 'one\ntwo\n');
  bobLive.text.insert(0, 'bob ');
  await shows(annLive, 'bob one\ntwo\n');
  await ann.edit(() => 'bob one\ntwo\nthree\n');
  await ann.replica.sync();

  await shows(bobLive, 'bob one\ntwo\nthree\n');
  assert.deepEqual(ann.replica.conflicts, []);
  assert.equal(ann.vault.entries().filter(({ kind }) => kind === 'note').length, 1);
});

test('a removed collaborator keeps their unsent text, and the owner carries on', async (t) => {
  const { bob, annLive, bobLive, owner, guest, address, read } = await pairOn(t, 'text');
  bob.setOffline(true);
  bobLive.text.insert(0, 'unsent ');
  await owner.ok('DELETE', `${address}/collaborators/${guest.user.id}`);
  bob.setOffline(false);
  await reaches(bobLive, { status: 'removed' });
  await bob.replica.sync();

  assert.deepEqual(bob.replica.shared, []);
  assert.deepEqual([bob.replica.status.queued, bob.replica.status.refused], [0, 1]);
  assert.equal((await bob.replica.exportChanges())[0].body, 'unsent text');
  annLive.text.insert(4, '!');
  await reaches(annLive, { unsent: false });
  assert.equal((await read()).body, 'text!');
});

test('a removal with nothing unsent leaves nothing of the note on the device', async (t) => {
  const { bob, bobLive, owner, guest, address } = await pairOn(t, 'text');
  await owner.ok('DELETE', `${address}/collaborators/${guest.user.id}`);
  await reaches(bobLive, { status: 'removed' });
  await bobLive.close();
  await bob.replica.sync();
  assert.deepEqual(bob.replica.queue, []);
  assert.deepEqual(
    [...bob.values.keys()].filter((key) => key.includes('/live/')),
    [],
  );
});

test('an editor who is made a viewer keeps their unsent text, and sees the note as it is', async (t) => {
  const { bob, bobLive, guest, invite } = await pairOn(t, 'text');
  await invite(guest, 'view');
  await reaches(bobLive, { role: 'view' });
  bobLive.text.insert(0, 'too late ');
  await reaches(bobLive, { status: 'reset' });
  await bob.replica.sync();

  assert.equal((await bob.replica.exportChanges())[0].body, 'too late text');
  assert.equal(await bob.read(), 'text');
  await assert.rejects(
    bob.edit(() => 'changed'),
    { code: 'forbidden' },
  );
});

test('a signed-out device keeps its unsent text, and sends it after signing in again', async (t) => {
  const { bob, annLive, bobLive, guest, note } = await pairOn(t, 'text');
  await guest.ok('POST', '/auth/logout');
  await reaches(bobLive, { status: 'offline' });
  bobLive.text.insert(0, 'kept ');
  await bob.replica.close();

  await openDevice(t, server, await server.signIn(guest.email), note, { values: bob.values });
  await shows(annLive, 'kept text');
});

test('growth past the size limit is shown as an error, and goes through once text is removed', async (t) => {
  const { ann, bob, annLive, bobLive, read } = await pairOn(t, '');
  const half = LIMITS.noteBytes * 0.6;
  bob.setOffline(true);
  annLive.text.insert(0, 'a'.repeat(half));
  bobLive.text.insert(0, 'b'.repeat(half));
  bob.setOffline(false);
  await eventually(() => assert.equal(annLive.text.length, 2 * half));
  await ann.replica.sync();
  assert.equal(ann.replica.status.error, null);
  await assert.rejects(
    ann.edit((text) => `${text}!`),
    { code: 'note_too_large' },
  );

  annLive.text.insert(0, 'more');
  await eventually(() => assert.equal(annLive.getState().error.code, 'note_too_large'));
  annLive.text.delete(4, half);
  await reaches(annLive, { error: null, unsent: false });
  assert.equal((await read()).size, half + 4);
});

test('a full device says so, and the edit is stored once there is room', async (t) => {
  const { bob, bobLive } = await pairOn(t, 'text');
  bob.setOffline(true);
  bob.disk.isFull = true;
  bobLive.text.insert(0, 'late ');
  await assert.rejects(bobLive.flush(), { code: 'storage_full' });
  assert.equal(bobLive.getState().error.code, 'storage_full');

  bob.disk.isFull = false;
  await bobLive.flush();
  assert.equal(bobLive.getState().error, null);
  assert.equal(await (await bob.restart({ isOffline: true })).read(), 'late text');
});

test('two offline tabs see each other’s edits, and each edit arrives once', async (t) => {
  const { guest, note, read } = await shareNote(server, '|');
  const shared = { values: new Map(), tabs: createTabs() };
  const tabs = [await openDevice(t, server, guest, note, shared), await openDevice(t, server, guest, note, shared)];
  for (const tab of tabs) tab.setOffline(true);
  const [left, right] = await Promise.all(tabs.map((tab) => tab.open()));
  for (let count = 0; count < 150; count += 1) {
    left.text.insert(0, 'l');
    right.text.insert(right.text.length, 'r');
    await Promise.all([left.flush(), right.flush()]);
  }
  const text = `${'l'.repeat(150)}|${'r'.repeat(150)}`;
  await Promise.all([shows(left, text), shows(right, text)]);

  tabs[1].setOffline(false);
  await tabs[1].replica.sync();
  assert.equal((await read()).body, text);
  await reaches(left, { status: 'offline', unsent: false });
});
