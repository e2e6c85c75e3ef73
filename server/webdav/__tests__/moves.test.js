import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { mount } from './client.js';
import { startServer } from '../../__tests__/harness.js';

const server = await startServer();
after(() => server.close());

/** A vault whose Note.md is published, shared by a link and linked to. */
const start = async () => {
  const dav = await mount(server);
  const { owner, vault } = dav;
  const note = await owner.addNote(vault, 'Note.md', 'old');
  await owner.addNote(vault, 'Index.md', '[[Note]]');
  await owner.ok('PUT', `/documents/${note.id}/published`, { published: true });
  const { token } = await owner.ok('POST', `/documents/${note.id}/share-links`, {});
  const openLink = () => server.call('POST', `/shared/${token}`, {});

  const assertSaved = async () => {
    await wait();
    const { path, body, published } = await owner.ok('GET', `/documents/${note.id}`);
    assert.deepEqual([path, body, published], ['Note.md', 'new', true]);
    assert.deepEqual(await dav.history(note), ['webdav: new', 'api: old']);
    assert.match((await openLink()).body.html, /new/);
    assert.equal((await owner.ok('GET', `/documents/${note.id}/backlinks`)).length, 1);
    assert.deepEqual(await dav.names(), ['Index.md', 'Note.md']);
  };
  return { ...dav, note, openLink, assertSaved };
};

const wait = () => {
  server.travel(60_000);
  return server.app.jobs.drain();
};

for (const temporary of ['Note.md.tmp123', '.Note.tmp.md']) {
  it(`keeps a note's identity when ${temporary} is moved over it`, async () => {
    const dav = await start();
    await dav.put(temporary, 'new');
    assert.equal(await dav.move(temporary, 'Note.md'), 204);
    await dav.assertSaved();
  });
}

it('updates the same note when it is moved aside, written anew and its backup deleted', async () => {
  const dav = await start();
  assert.equal(await dav.move('Note.md', 'Note.md~'), 201);
  assert.deepEqual([await dav.status('GET', 'Note.md'), await dav.read('Note.md~')], [404, 'old']);
  assert.equal(await dav.put('Note.md', 'new', { 'if-none-match': '*' }), 201);
  await dav.send('DELETE', 'Note.md~');
  await dav.assertSaved();
  assert.deepEqual(await dav.trash(), []);
});

it('updates the same note when it is moved aside and a file from a temporary folder takes its place', async () => {
  const dav = await start();
  await dav.send('MKCOL', 'Note.md.sb-1');
  await dav.put('Note.md.sb-1/Note.md', 'new');
  await dav.move('Note.md', 'Note.md.sb-2');
  assert.equal(await dav.move('Note.md.sb-1/Note.md', 'Note.md', { overwrite: 'F' }), 201);
  for (const path of ['Note.md.sb-1', 'Note.md.sb-2']) await dav.send('DELETE', path);
  await dav.assertSaved();
});

it('updates the same note when its backup is a note too', async () => {
  const dav = await start();
  await dav.move('Note.md', 'Note.backup.md');
  await dav.put('Note.md', 'new');
  await dav.send('DELETE', 'Note.backup.md');
  await dav.assertSaved();
});

it('leaves a renamed note alone when its old name is used again', async () => {
  const dav = await start();
  await dav.move('Note.md', 'Renamed.md');
  await dav.put('Note.md', 'unrelated');
  await wait();
  await dav.send('DELETE', 'Renamed.md');
  assert.deepEqual(
    (await dav.trash()).map(({ id }) => id),
    [dav.note.id],
  );
  assert.equal((await dav.notes()).at(-1).published, false);
});

it('trashes a note that stays renamed to another type, unless it was edited meanwhile', async () => {
  const dav = await start();
  await dav.move('Note.md', 'Note.txt');
  await dav.move('Index.md', 'Index.txt');
  await dav.owner.save((await dav.notes())[0], 'edited in the app');
  await wait();
  assert.deepEqual(await dav.names(), ['Index.md', 'Index.txt', 'Note.txt']);
  assert.deepEqual(
    (await dav.trash()).map(({ id }) => id),
    [dav.note.id],
  );
});

it('renames a note by letter case, directly or by way of a temporary name', async () => {
  const dav = await start();
  assert.equal(await dav.move('Note.md', 'note.md', { overwrite: 'T' }), 201);
  await dav.move('note.md', 'rename.tmp');
  await dav.move('rename.tmp', 'NOTE.md');
  await wait();
  assert.equal((await dav.owner.ok('GET', `/documents/${dav.note.id}`)).path, 'NOTE.md');
  assert.deepEqual([await dav.names(), await dav.trash()], [['Index.md', 'NOTE.md'], []]);
});

it("gives a new file at a deleted note's path neither its link nor its published state", async () => {
  const dav = await start();
  await dav.send('DELETE', 'Note.md');
  assert.equal(await dav.put('Note.md', 'unrelated'), 201);
  const fresh = (await dav.notes()).at(-1);
  assert.deepEqual([fresh.id === dav.note.id, fresh.published], [false, false]);
  assert.notEqual((await dav.openLink()).status, 200);
});

it('changes nothing when a move or copy is refused', async () => {
  const dav = await start();
  await dav.put('legacy.txt', Buffer.from('caf\xe9', 'latin1'));
  await dav.send('MKCOL', 'Folder.md');
  assert.equal(await dav.move('Index.md', 'Note.md', { overwrite: 'F' }), 412);
  assert.equal(await dav.copy('Index.md', 'Note.md', { overwrite: 'F' }), 412);
  assert.equal(await dav.move('legacy.txt', 'Folder.md'), 422);
  assert.equal(await dav.move('Folder.md', 'Folder.md/inside'), 403);
  assert.equal(await dav.copy('Note.md', 'NOTE.md'), 403);
  assert.equal(await dav.move('Note.md', '', { destination: `${(await mount(server)).url}Note.md` }), 502);
  assert.equal(await dav.move('Note.md', '', { destination: `${dav.url}%2e%2e/Note.md` }), 400);
  assert.equal(await dav.status('DELETE', ''), 403);
  assert.deepEqual(await dav.names(), ['Folder.md', 'Index.md', 'legacy.txt', 'Note.md']);
  assert.equal(await dav.read('Note.md'), 'old');
});

it('puts all of a deleted folder in the trash, from where it comes back', async () => {
  const dav = await mount(server);
  await dav.owner.addNote(dav.vault, 'Folder/Deep/a.md', 'text');
  await dav.put('Folder/photo.png', 'image');
  assert.equal(await dav.status('DELETE', 'Folder'), 204);
  assert.deepEqual(await dav.names(), []);
  for (const { id } of await dav.trash()) await dav.owner.ok('POST', `/vaults/${dav.vault.id}/trash/${id}/restore`);
  assert.deepEqual([await dav.read('Folder/Deep/a.md'), await dav.read('Folder/photo.png')], ['text', 'image']);
});
