import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';

import { createPhoneStore } from './support/phoneStore.js';
import { notesIn, useRig } from './support/rig.js';
import { LIMITS } from '../../core/limits.js';
import { createClient, createMemoryStorage, openReplica } from '../index.js';

const rig = useRig();

const keyHolding = ({ values }, text) => [...values].find(([, value]) => value.includes(text))[0];
const manyNotes = (count, size) =>
  Array.from({ length: count }, (_, at) => ({
    path: `F${at % 20}/Note ${at}.md`,
    body: `#tag [[Note 0]] ${at} `.padEnd(size, 'words '),
  }));

it('loses and repeats nothing when it is killed at each write of a sync in turn', async () => {
  const { account, device, ids, onServer, vaultId } = await rig.scene({ 'Mine.md': '', 'Theirs.md': '' });
  const phone = await device();
  const expected = {};
  let fuse = 0;
  for (let survived = false; !survived; fuse += 1) {
    Object.assign(expected, {
      'Mine.md': `mine ${fuse}`,
      'Theirs.md': `theirs ${fuse}`,
      [`Up ${fuse}.md`]: 'up',
      [`Down ${fuse}.md`]: 'down',
    });
    await account.ok('PUT', `/documents/${ids['Theirs.md']}`, { body: `theirs ${fuse}` }, { 'if-match': '*' });
    await account.addNote({ id: vaultId }, `Down ${fuse}.md`, 'down');
    await phone.edit(ids['Mine.md'], `mine ${fuse}`);
    await phone.vault.createNote({ path: `Up ${fuse}.md`, body: 'up' });

    phone.phone.fuse = fuse;
    await phone.sync();
    survived = phone.phone.fuse !== Infinity;
    phone.phone.fuse = Infinity;
    await phone.launch();
    assert.equal((await phone.notes())['Mine.md'], `mine ${fuse}`);
    await phone.sync();
    assert.deepEqual([await phone.notes(), await onServer(), phone.replica.queue], [expected, expected, []]);
  }
  assert(fuse > 8);

  const fresh = await device();
  await phone.replica.tidy();
  assert.equal(phone.phone.values.size, fresh.phone.values.size + 1, 'only the empty queue is extra');
});

it('has a save on disk, under its own note, by the time it resolves', async () => {
  const { device, ids } = await rig.scene({ 'A.md': 'a', 'B.md': 'b' });
  const phone = await device();
  await Promise.all([
    phone.vault.saveNote(ids['A.md'], { body: 'typed in A', base: 'a' }),
    phone.vault.readNote(ids['B.md']),
    phone.vault.saveNote(ids['B.md'], { body: 'typed in B', base: 'b' }),
  ]);
  await phone.launch();
  assert.deepEqual(await phone.notes(), { 'A.md': 'typed in A', 'B.md': 'typed in B' });
});

it('reads back a 5 MiB note and 20 MB of changes after a restart, and sends them', async () => {
  const { device } = await rig.scene();
  const phone = await device();
  const largest = `\ufeff${'語😀\0'.repeat(LIMITS.noteBytes / 8 - 1)}12345`;
  assert.equal(Buffer.byteLength(largest), LIMITS.noteBytes);
  const notes = [{ path: 'Largest.md', body: largest }, ...manyNotes(15, 1_000_000)];
  for (const note of notes) await phone.vault.createNote(note);
  await phone.launch();

  const isWhole = async (each) =>
    Object.entries(await each.notes()).filter(([path, body]) =>
      notes.some((note) => note.path === path && note.body === body),
    ).length === 16;
  assert(await isWhole(phone));
  await phone.sync();
  assert(await isWhole(await device()));
});

it('holds 10,000 notes, resumes their download, shows the recent ones first, and saves at the cost of a small vault', async () => {
  const costOf = async (count) => {
    const { account, device, vaultId } = await rig.scene({}, { plan: 'pro' });
    const source = await device();
    await source.vault.createNotes(manyNotes(count, 500));
    await source.sync();

    const phone = await rig.device(account, { vaultId });
    phone.intercept = (_url, _init, send) =>
      phone.requests.length > 3 ? Promise.reject(new TypeError('gone')) : send();
    await phone.sync();
    const { progress } = phone.replica.vaults[0];
    const readable = Object.keys(await phone.notes()).length;
    phone.intercept = undefined;
    await phone.launch();
    await phone.sync();
    const fromTheStart = phone.requests.filter(({ url }) => url.includes('cursor=&')).length;
    assert.deepEqual([Object.keys(await phone.notes()).length, fromTheStart], [count, 1]);

    await phone.launch();
    const firstScreen = await new Promise((resolve) =>
      phone.replica.subscribe(({ type }) => type === 'entries' && resolve(phone.vault.catalog.recent().length)),
    );
    await phone.vault.load();
    const { written } = phone.phone;
    await phone.edit(phone.vault.catalog.byPath('F0/Note 0.md').id, 'edited');
    await phone.sync();
    return { progress, readable, firstScreen, saveWritten: phone.phone.written - written };
  };
  const [small, large] = [await costOf(100), await costOf(10_000)];

  assert.deepEqual([large.progress, large.firstScreen], [{ done: large.readable, total: 10_000 }, 20]);
  assert(large.readable > 0 && large.readable < 10_000);
  assert(large.saveWritten < 1.5 * small.saveWritten, `${large.saveWritten} bytes against ${small.saveWritten}`);
});

it('says "not saved" when the storage is full, and keeps the earlier text', async () => {
  const { device, ids, onServer } = await rig.scene({ 'A.md': 'one' });
  const phone = await device();
  await phone.edit(ids['A.md'], 'two');
  const { used } = phone.phone;
  phone.phone.capacity = used + 400_000;
  await assert.rejects(phone.edit(ids['A.md'], 'x'.repeat(1_000_000)), { code: 'storage_full', message: /^Not saved/ });
  assert.deepEqual([phone.replica.status.storageError.code, await phone.notes()], ['storage_full', { 'A.md': 'two' }]);

  await phone.edit(ids['A.md'], 'three');
  assert.equal(phone.replica.status.storageError, null);
  phone.phone.capacity = phone.phone.used;
  await phone.sync();
  assert.deepEqual(await onServer(), { 'A.md': 'three' }, 'a full device still sends what it has');
});

for (const [record, clue] of [
  ['queue', '"changes"'],
  ['root record', '"format"'],
]) {
  it(`reports an unreadable ${record}, preserves it, and sets the unsent texts aside`, async () => {
    const { device, ids, onServer } = await rig.scene({ 'A.md': 'one' });
    const phone = await device();
    await phone.edit(ids['A.md'], 'unsent words');
    const key = keyHolding(phone.phone, clue);
    const damaged = phone.phone.values.get(key).slice(0, -9);
    phone.phone.values.set(key, damaged);
    await phone.launch();
    assert.equal(phone.replica.status.storageError.code, 'queue_unreadable');

    await phone.sync();
    await phone.replica.tidy();
    await phone.launch();
    assert([...phone.phone.values.values()].includes(damaged));
    assert.deepEqual(
      (await phone.replica.exportChanges()).map(({ body }) => body),
      ['unsent words'],
    );
    await phone.replica.retryChange(phone.replica.queue[0].id);
    assert.deepEqual(Object.values(await onServer()), ['one', 'unsent words']);
  });
}

for (const [part, clue] of [
  ["a note's text", 'the text'],
  ['a part of the list', '"textSeq"'],
]) {
  it(`downloads ${part} again when the storage has lost it`, async () => {
    const phone = await (await rig.scene({ 'A.md': 'the text' })).device();
    phone.phone.values.delete(keyHolding(phone.phone, clue));
    await phone.launch();
    await phone.notes().catch((error) => assert.equal(error.code, 'storage_unreadable'));
    await phone.sync();
    await phone.launch();
    assert.deepEqual([await phone.notes(), phone.replica.vaults[0].noteCount], [{ 'A.md': 'the text' }, 1]);
  });
}

const openSample = (change = (json) => json) => {
  const stored = JSON.parse(change(readFileSync(new URL('fixtures/format-1.json', import.meta.url), 'utf8')));
  const storage = createMemoryStorage(new Map(Object.entries(stored)));
  return openReplica({
    client: createClient({ url: 'https://vault.example.com' }),
    storage,
    account: 'owner@example.com',
  });
};

it('opens what the first storage format wrote', async () => {
  const replica = await openSample();
  const vault = replica.vault(replica.vaults[0].id);
  assert.deepEqual(await notesIn(vault), {
    'Garden/Soil.md': 'pH 6.5 #garden',
    'Plan.md': 'theirs',
    'Plan (conflict).md': 'mine',
    'Unsent.md': 'See [[Soil]]',
  });
  assert.deepEqual(
    [replica.status.queued, (await replica.readConflict(replica.conflicts[0].noteId)).base],
    [1, 'base'],
  );
  assert.deepEqual(vault.catalog.tags(), [{ tag: 'garden', count: 1 }]);
});

it('refuses to touch what a later format wrote', () =>
  assert.rejects(
    openSample((json) => json.replace('format\\":1', 'format\\":2')),
    { code: 'storage_too_new' },
  ));

it('starts empty on a new phone', async () => {
  const { replica } = await rig.device(await rig.server.signUp(), { phone: createPhoneStore() });
  assert.deepEqual([replica.status.ready, replica.vaults], [false, []]);
  await replica.sync();
  assert.equal(replica.status.ready, true);
});
