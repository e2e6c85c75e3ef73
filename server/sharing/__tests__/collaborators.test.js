import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';

import WebSocket from 'ws';

import { imagesIn, ownNote, PNG } from './support.js';
import { startServer } from '../../__tests__/harness.js';
import { purge } from '../../documents/trash.js';
import { joinNote } from '../../realtime/__tests__/support.js';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

const withGuest = async (...note) => {
  const [owned, guest] = await Promise.all([ownNote(server, ...note), server.signUp()]);
  await owned.invite(guest);
  const canSee = async (target) =>
    (await guest.call('GET', `${owned.address}/image?target=${encodeURIComponent(target)}`)).status === 200;
  return { ...owned, guest, canSee };
};

test('an invitation by e-mail, however it is typed, lists the note for the guest', async () => {
  const { owner, guest, note, address, invite } = await withGuest('---\ntitle: The plan\n---\n');
  await invite({ email: ` ${guest.email.toUpperCase()} ` }, 'view');

  const { id: userId, email, displayName } = guest.user;
  const listed = await owner.ok('GET', `${address}/collaborators`);
  assert.deepEqual(listed, [{ docId: note.id, userId, email, displayName, role: 'view' }]);
  const { crdtEpoch, etag } = await owner.ok('GET', address);
  assert.deepEqual((await guest.ok('GET', '/sync/heads')).shared, [
    { id: note.id, title: 'The plan', role: 'view', ownerName: owner.user.displayName, crdtEpoch, etag },
  ]);
});

test('an unknown address or one’s own is refused, and leaves the note unshared', async () => {
  const { owner, address } = await ownNote(server, 'text');
  const codeFor = async (email, role = 'edit') =>
    (await owner.call('POST', `${address}/collaborators`, { email, role })).body.code;
  assert.equal(await codeFor(owner.email), 'own_document');
  assert.equal(await codeFor(owner.email, 'own'), 'invalid_request');
  for (let count = 0; count < 30; count += 1) assert.equal(await codeFor(`${count}@example.com`), 'no_such_account');
  assert.equal(await codeFor('next@example.com'), 'too_many_attempts');
  assert.equal((await owner.ok('GET', address)).crdtEpoch, null);
});

test('a guest sees nothing else of the vault', async () => {
  const { guest, vault, address } = await withGuest('[[Diary]]', { 'Diary.md': Buffer.from('[[Plan]] secret') });
  assert.equal((await guest.ok('GET', address)).path, 'Plan.md');
  for (const part of ['links', 'backlinks', 'versions', 'related', 'collaborators']) {
    assert.equal((await guest.call('GET', `${address}/${part}`)).status, 403, part);
  }
  for (const part of ['documents', 'tags', 'changes', 'export', 'chat']) {
    assert.equal((await guest.call('GET', `/vaults/${vault.id}/${part}`)).status, 404, part);
  }
  assert.equal((await guest.call('POST', '/search', { vaultId: vault.id, query: 'secret' })).status, 404);
  assert.equal((await guest.call('DELETE', address)).status, 403);
});

test('a guest may leave, but may neither invite nor remove others', async () => {
  const { guest, address, invite } = await withGuest('text');
  const other = await server.signUp();
  assert.equal(
    (await guest.call('POST', `${address}/collaborators`, { email: other.email, role: 'edit' })).status,
    403,
  );
  await invite(other);
  assert.equal((await guest.call('DELETE', `${address}/collaborators/${other.user.id}`)).status, 403);
  await guest.ok('DELETE', `${address}/collaborators/${guest.user.id}`);
  assert.equal((await guest.call('GET', address)).status, 404);
});

test('a guest’s devices are nudged when the note changes or goes', async () => {
  const { owner, guest, vault, note } = await withGuest('text');
  const headers = { authorization: `Bearer ${guest.accessToken}` };
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/sync/nudges`, { headers });
  await once(socket, 'message');
  for (const change of [() => owner.save(note, 'changed'), () => owner.ok('DELETE', `/vaults/${vault.id}`)]) {
    const [[nudge]] = await Promise.all([once(socket, 'message'), change()]);
    assert.equal(String(nudge), '{}');
  }
  socket.close();
});

const FILES = Object.fromEntries(['a', 'b', 'c', 'secret'].map((name) => [`${name}.png`, PNG]));

test('readers get the images that the owner embedded, and none that a guest names', async () => {
  const { owner, guest, note, link, canSee } = await withGuest('![[a.png]]\n', FILES);
  const [ann, bob] = [await joinNote(server, owner, note), await joinNote(server, guest, note)];
  for (const [at, letter] of [...'![[b.png]]\n'].entries()) {
    await ann.insert(-1, letter);
    await bob.insert(at, '![[secret.png]] '[at]);
  }
  await bob.insert(11, 'ng]] ');
  await ann.shows('![[secret.png]] ![[a.png]]\n![[b.png]]\n');
  await ann.insert(0, 'The owner edits this line. ');

  assert.deepEqual(await Promise.all(Object.keys(FILES).map(canSee)), [true, true, false, false]);
  const { html } = (await server.call('POST', `/shared/${(await link()).token}`, {})).body;
  assert.deepEqual(
    imagesIn(html).map(({ alt }) => alt),
    ['a.png', 'b.png'],
  );
  assert.match(html, /<span class="missing-image">secret.png<\/span>/);
});

test('whole-text writes and restores follow the same rule', async () => {
  const { owner, guest, address, canSee } = await withGuest('![owner][ref]\n\n[ref]: /a.png\n', FILES);
  const change = async (account, edit) => {
    const current = await account.ok('GET', address);
    await account.save(current, edit(current.body));
  };
  assert.equal(await canSee('/a.png'), true);
  await change(guest, (body) => `${body.replace('/a.png', '/secret.png')}\n<img src="/c.png">\n`);
  await change(owner, (body) => `${body.replace('![owner]', 'See ![owner]')}\n![[b.png]]\n`);
  assert.deepEqual(await Promise.all(['/a.png', 'b.png', '/c.png', '/secret.png'].map(canSee)), [
    false,
    true,
    false,
    false,
  ]);

  await change(guest, () => 'tidied');
  const [, named] = await owner.ok('GET', `${address}/versions`);
  const { body } = await owner.ok('POST', `${address}/versions/${named.id}/restore`);
  assert.match(body, /secret/);
  assert.equal(await canSee('/secret.png'), false);
});

test('erasing a note from the trash leaves none of its sharing behind', async () => {
  const { owner, vault, note, address, link } = await withGuest('![[a.png]]', FILES);
  await link();
  const TABLES = ['collaborators', 'shareLinks', 'liveDocuments', 'crdtUpdates', 'crdtBranches', 'ownerEmbeds'];
  const rowsOf = (table) => server.app.db.selectFrom(table).select('docId').where('docId', '=', note.id).execute();
  const counts = async () => (await Promise.all(TABLES.map(rowsOf))).map(({ length }) => length);
  await owner.ok('DELETE', address);
  assert.deepEqual(await counts(), [1, 1, 1, 1, 1, 1]);
  await purge(server.app, vault, [note.id]);
  assert.deepEqual(await counts(), [0, 0, 0, 0, 0, 0]);
});
