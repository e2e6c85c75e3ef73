import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { zipSync } from 'fflate';

import { openDevice, reaches } from './support.js';
import { startServer } from '../../../server/__tests__/harness.js';
import { backUp, shareNote } from '../../../server/realtime/__tests__/support.js';
import { MAX_EDITS } from '../../../server/realtime/state.js';
import { createTabs } from '../../__tests__/support/tabs.js';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

const pairOn = async (t, body) => {
  const shared = await shareNote(server, body);
  const [ann, bob] = await Promise.all(
    [shared.owner, shared.guest].map((account) => openDevice(t, server, account, shared.note)),
  );
  return { ...shared, ann, bob };
};
const bodiesOf = async ({ vault }) => {
  const notes = vault.entries().filter(({ kind }) => kind === 'note');
  const bodies = await vault.readBodies(notes.map(({ id }) => id));
  return Object.fromEntries(notes.map(({ path }, at) => [path, bodies[at]]));
};

test('a shared note is on the guest’s device without being opened, and follows changes', async (t) => {
  const { bob, owner, note, read } = await pairOn(t, 'first');
  assert.deepEqual(
    bob.replica.shared.map(({ id, title, role }) => ({ id, title, role })),
    [{ id: note.id, title: 'Plan', role: 'edit' }],
  );
  await owner.save(await read(), 'second');
  await bob.replica.sync();
  assert.equal(await (await bob.restart({ isOffline: true })).read(), 'second');
});

test('a deletion made offline survives a kill, and drains without the note being opened', async (t) => {
  const { ann, bob } = await pairOn(t, 'keep drop');
  bob.setOffline(true);
  const session = await bob.open();
  session.text.delete(4, 5);
  await session.flush();

  const again = await bob.restart({ isOffline: true });
  assert.equal(again.replica.status.queued, 1);
  again.setOffline(false);
  await again.replica.sync();
  assert.equal(again.replica.status.queued, 0);
  await ann.replica.sync();
  assert.equal(await ann.read(), 'keep');
});

test('offline edits of the same words merge, with no conflict copy', async (t) => {
  const { ann, bob, read } = await pairOn(t, 'one\r\ntwo\r\n');
  await ann.edit((text) => text.replace('two', 'two ann'));
  await bob.edit((text) => text.replace('two', 'bob two'));
  for (const device of [ann, bob, ann]) await device.replica.sync();

  const merged = 'one\r\nbob two ann\r\n';
  assert.deepEqual(await bodiesOf(ann), { 'Private/Plan.md': merged });
  assert.deepEqual([await bob.read(), (await read()).body], [merged, merged]);
});

test('a long offline session is stored in few pieces, and reads back whole', async (t) => {
  const { bob, read } = await pairOn(t, '');
  for (let count = 0; count < 220; count += 1) {
    await bob.edit((text) => `${text}${count},`);
    if (count < 105) await bob.replica.sync();
  }
  const text = await bob.read();
  assert.ok([...bob.values.keys()].filter((key) => key.includes('/live/')).length < 100);

  const again = await bob.restart();
  assert.deepEqual([await again.read(), (await read()).body], [text, text]);
});

test('an edit queued before the note was shared replays by its etag first', async (t) => {
  const [owner, guest] = await Promise.all([server.signUp(), server.signUp()]);
  const note = await owner.addNote(await owner.addVault(), 'Plan.md', 'text');
  const ann = await openDevice(t, server, owner, note);
  await ann.edit((text) => `queued ${text}`);
  await owner.ok('POST', `/documents/${note.id}/collaborators`, { email: guest.email, role: 'edit' });
  assert.equal(await ann.open(), undefined);

  await ann.replica.sync();
  assert.equal((await ann.join()).text.toString(), 'queued text');
  assert.deepEqual(ann.replica.conflicts, []);
});

test('after a restore from backup the histories are not merged, and the device’s text is kept as a copy', async (t) => {
  const { ann, bob, owner, vault, read } = await pairOn(t, 'old');
  const restore = await backUp(server, vault);
  await bob.edit((text) => `${text} acknowledged`);
  await bob.replica.sync();
  await bob.edit((text) => `${text} unsent`);
  await restore();
  await owner.save(await read(), 'old acknowledged');

  await bob.replica.sync();
  assert.equal(await bob.read(), 'old acknowledged');
  assert.equal((await bob.replica.exportChanges())[0].body, 'old acknowledged unsent');
  await ann.replica.sync();
  assert.deepEqual(await bodiesOf(ann), { 'Private/Plan.md': 'old acknowledged' });
});

test('a restore from before the note was shared leaves the owner the text that only their device has', async (t) => {
  const [owner, guest] = await Promise.all([server.signUp(), server.signUp()]);
  const vault = await owner.addVault();
  const note = await owner.addNote(vault, 'Plan.md', 'old');
  const restore = await backUp(server, vault);
  await owner.ok('POST', `/documents/${note.id}/collaborators`, { email: guest.email, role: 'edit' });
  const ann = await openDevice(t, server, owner, note);
  await ann.edit((text) => `${text} acknowledged`);
  await ann.replica.sync();
  await restore();

  await ann.replica.sync();
  assert.deepEqual(await bodiesOf(ann), { 'Plan.md': 'old', 'Plan (conflict).md': 'old acknowledged' });
});

test('a shared note that was deleted elsewhere with nothing unsent leaves no copy', async (t) => {
  const { ann, owner, address } = await pairOn(t, 'text');
  await ann.edit((text) => `edited ${text}`);
  await ann.replica.sync();
  await owner.ok('DELETE', address);
  await ann.replica.sync();
  assert.deepEqual(await bodiesOf(ann), {});
});

test('unsent edits from another epoch become one conflict copy, however many tabs hold them', async (t) => {
  const [owner, guest] = await Promise.all([server.signUp(), server.signUp()]);
  const vault = await owner.addVault();
  const note = await owner.addNote(vault, 'Plan.md', 'text');
  const restore = await backUp(server, vault);
  const invite = () => owner.ok('POST', `/documents/${note.id}/collaborators`, { email: guest.email, role: 'edit' });
  await invite();
  const shared = { values: new Map(), tabs: createTabs() };
  const tabs = [await openDevice(t, server, owner, note, shared), await openDevice(t, server, owner, note, shared)];
  for (const tab of tabs) tab.setOffline(true);
  const sessions = await Promise.all(tabs.map((tab) => tab.open()));
  sessions[0].text.insert(0, 'unsent ');
  await sessions[0].flush();
  await restore();
  await invite();

  for (const tab of tabs) tab.setOffline(false);
  await Promise.all(sessions.map((session) => reaches(session, { status: 'reset' })));
  await tabs[0].replica.sync();
  assert.deepEqual(await bodiesOf(tabs[0]), { 'Plan.md': 'text', 'Plan (conflict).md': 'unsent text' });
});

test('edits of a shared note that was deleted elsewhere stay in the vault', async (t) => {
  const { ann, owner, address } = await pairOn(t, 'text');
  await ann.edit((text) => `edited ${text}`);
  await owner.ok('DELETE', address);
  await ann.replica.sync();
  assert.deepEqual(await bodiesOf(ann), { 'Private/Plan (conflict).md': 'edited text' });
});

test('edits of a shared note whose vault was deleted elsewhere can be exported', async (t) => {
  const { ann, owner, vault } = await pairOn(t, 'text');
  await ann.edit((text) => `edited ${text}`);
  await owner.ok('DELETE', `/vaults/${vault.id}`);
  await ann.replica.sync();
  assert.equal((await ann.replica.exportChanges())[0].body, 'edited text');
});

test('more scattered edits than one update may hold become a copy, and the note goes on syncing', async (t) => {
  const { ann } = await pairOn(t, 'text');
  ann.setOffline(true);
  const session = await ann.open();
  session.text.doc.transact(() => Array.from({ length: MAX_EDITS + 1 }, () => session.text.insert(0, 'x')));
  await session.close();
  ann.setOffline(false);
  await ann.replica.sync();
  const copy = `${'x'.repeat(MAX_EDITS + 1)}text`;
  assert.deepEqual(await bodiesOf(ann), { 'Private/Plan.md': 'text', 'Private/Plan (conflict).md': copy });
});

test('a save that could not be stored is not made twice by the next one', async (t) => {
  const { bob, note } = await pairOn(t, 'a');
  bob.disk.isFull = true;
  await assert.rejects(bob.vault.saveNote(note.id, { base: 'a', body: 'ab' }), { code: 'storage_full' });
  bob.disk.isFull = false;
  assert.equal((await bob.vault.saveNote(note.id, { base: 'a', body: 'abc' })).body, 'abc');
});

test('a stored piece that cannot be read is fetched again, and unsent edits survive it', async (t) => {
  const { bob, read } = await pairOn(t, 'text');
  await bob.edit((text) => `unsent ${text}`);
  for (const key of bob.values.keys()) if (key.includes('/kept/')) bob.values.set(key, '{"seq":');

  const again = await bob.restart();
  await again.replica.sync();
  assert.deepEqual([await again.read(), (await read()).body], ['unsent text', 'unsent text']);
});

test('a save from an outdated text keeps both versions of a line whose words were changed twice', async (t) => {
  const { ann } = await pairOn(t, 'top\nthe cat\nend');
  const [{ id }] = ann.vault.entries().filter(({ kind }) => kind === 'note');
  await ann.edit(() => 'top\nthe cot\nend');
  await ann.vault.saveNote(id, { base: 'top\nthe cat\nend', body: 'top\nthe cut\nend' });
  assert.equal(await ann.read(), 'top\nthe cut\nthe cot\nend');
});

test('typing that goes on while the note becomes a shared one is there once', async (t) => {
  const [owner, guest] = await Promise.all([server.signUp(), server.signUp()]);
  const note = await owner.addNote(await owner.addVault(), 'Plan.md', 'one');
  const ann = await openDevice(t, server, owner, note);
  await owner.ok('POST', `/documents/${note.id}/collaborators`, { email: guest.email, role: 'edit' });

  // An editor saves what is unsaved as soon as it hears that its note has changed.
  const syncWhileTyping = async (base, body) => {
    let saving;
    const save = () => (saving ??= ann.vault.saveNote(note.id, { base, body }));
    const stop = ann.replica.subscribe(({ type }) => type === 'entries' && save());
    await ann.replica.sync();
    stop();
    await saving;
  };
  await syncWhileTyping('one', 'one two');
  await syncWhileTyping('one two', 'one two three');
  await ann.replica.sync();

  assert.deepEqual(await bodiesOf(ann), { 'Plan.md': 'one two three' });
  assert.equal((await ann.join()).text.toString(), 'one two three');
});

test('a shared note that is deleted and restored offline still holds its unsent edits', async (t) => {
  const { ann, note, read } = await pairOn(t, 'one');
  ann.setOffline(true);
  await ann.edit((text) => `${text} two`);
  await ann.vault.deleteNote(note.id);
  await ann.vault.restoreNote(note.id);
  await ann.edit((text) => `${text} three`);
  assert.equal((await ann.replica.exportChanges())[0].body, 'one two three');

  ann.setOffline(false);
  await ann.replica.sync();
  assert.deepEqual(await bodiesOf(ann), { 'Private/Plan.md': 'one two three' });
  assert.equal((await read()).body, 'one two three');
});

test('renaming images with their links shows a guest the owner’s, and not one that the guest named', async (t) => {
  const { ann, owner, guest, vault, note, read } = await pairOn(t, '![[map.png]]');
  const images = zipSync({ 'map.png': new Uint8Array(1), 'Papers/Passport.png': new Uint8Array(2) });
  await owner.ok('POST', `/vaults/${vault.id}/import`, Buffer.from(images), { 'content-type': 'application/zip' });
  await guest.save(await read(), '![[map.png]] ![[MAP.png]] ![[passport.png]]');
  await ann.replica.sync();

  for (const [from, to] of Object.entries({ 'map.png': 'route.png', 'Papers/Passport.png': 'id.png' })) {
    await ann.vault.moveNote(ann.vault.catalog.byPath(from).id, to, { rewriteLinks: true });
  }
  await ann.replica.sync();

  const statusOf = async (target) => (await guest.call('GET', `/documents/${note.id}/image?target=${target}`)).status;
  assert.equal((await read()).body, '![[route.png]] ![[route.png]] ![[id.png]]');
  assert.deepEqual([await statusOf('route.png'), await statusOf('id.png')], [200, 404]);
});

for (const isSent of [false, true]) {
  test(`a shared note that is deleted just after ${isSent ? 'sent' : 'unsent'} typing goes to the trash with it`, async (t) => {
    const { ann, note } = await pairOn(t, 'one');
    await ann.edit((text) => `${text} two`);
    if (isSent) await ann.replica.sync();
    await ann.vault.deleteNote(note.id);
    await ann.replica.sync();

    assert.deepEqual([await bodiesOf(ann), ann.replica.queue, await ann.read()], [{}, [], 'one two']);
  });
}

test('deleting a shared note spares it if a guest has typed what the owner has not seen', async (t) => {
  const { ann, bob, note } = await pairOn(t, 'one');
  await bob.edit((text) => `zero ${text}`);
  await bob.replica.sync();
  await ann.edit((text) => `${text} two`);
  await ann.vault.deleteNote(note.id);
  await ann.replica.sync();

  assert.deepEqual(await bodiesOf(ann), { 'Private/Plan.md': 'zero one two' });
});

test('typing in a shared note in the trash brings it back, with what was unsent before', async (t) => {
  const { ann, note } = await pairOn(t, 'one');
  await ann.edit((text) => `${text} two`);
  await ann.vault.deleteNote(note.id);
  await ann.edit((text) => `zero ${text}`);
  await ann.replica.sync();

  assert.deepEqual(await bodiesOf(ann), { 'Private/Plan.md': 'zero one two' });
});
