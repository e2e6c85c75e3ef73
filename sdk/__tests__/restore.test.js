import assert from 'node:assert/strict';
import { cpSync, rmSync } from 'node:fs';
import { it } from 'node:test';

import { useRig } from './support/rig.js';

const rig = useRig();
const onSqlite = { skip: Boolean(process.env.MDVAULT_TEST_DATABASE_URL) && 'These copy the data folder.' };

/** Copies the data folder as an operator might, and gives the function that copies it back. */
const copyDataFolder = async (t) => {
  const { server } = rig;
  const [data, copy] = [server.storage.env.MDVAULT_DATA, `${server.storage.env.MDVAULT_DATA}-copy`];
  const whileStopped = async (work) => {
    await server.app.close();
    work();
    await server.restart();
  };
  t.after(() => rmSync(copy, { recursive: true }));
  await whileStopped(() => cpSync(data, copy, { recursive: true }));
  return () => whileStopped(() => rmSync(data, { recursive: true }) ?? cpSync(copy, data, { recursive: true }));
};

const NOTES = { 'Edited.md': 'old', 'Moved.md': 'moved', 'Deleted.md': 'deleted', 'Same.md': 'same' };
const NEWER = { 'Edited.md': 'newer', 'F/Moved.md': 'moved', 'Same.md': 'same', 'New.md': 'new' };

const afterARestore = async (t) => {
  const scene = await rig.scene(NOTES);
  const { ids } = scene;
  const [phone, laptop] = [await scene.device(), await scene.device()];
  await phone.edit(ids['Edited.md'], 'at the backup');
  await phone.sync();
  const restore = await copyDataFolder(t);
  await phone.edit(ids['Edited.md'], 'newer');
  await phone.vault.moveNote(ids['Moved.md'], 'F/Moved.md');
  await phone.vault.deleteNote(ids['Deleted.md']);
  await phone.vault.createNote({ path: 'New.md', body: 'new' });
  await phone.sync();
  await laptop.sync();
  await restore();
  return { ...scene, phone, laptop };
};

it('notices a restored server, deletes nothing, and uploads its newer text when asked', onSqlite, async (t) => {
  const { phone, laptop, ids, vaultId, onServer, versionsOf } = await afterARestore(t);
  await phone.edit(ids['Edited.md'], 'newest');
  await phone.sync();
  assert.equal(phone.replica.vaults[0].state, 'lost');
  assert.deepEqual(await phone.notes(), { ...NEWER, 'Edited.md': 'newest' });
  assert.deepEqual(await onServer(), { ...NOTES, 'Edited.md': 'at the backup' });

  await laptop.sync();
  for (const { replica } of [laptop, phone]) await replica.recoverVault(vaultId);
  await laptop.sync();
  const expected = { ...NEWER, 'Edited.md': 'newest', 'Deleted.md': 'deleted' };
  assert.deepEqual([await onServer(), await phone.notes(), await laptop.notes()], [expected, expected, expected]);
  assert((await versionsOf(ids['Edited.md'])).includes('at the backup'));
});

it('notices even when the counter has been overtaken, and keeps what was written since', onSqlite, async (t) => {
  const { account, phone, ids, vaultId, onServer } = await afterARestore(t);
  for (let n = 0; n < 10; n += 1)
    await account.ok('PUT', `/documents/${ids['Edited.md']}`, { body: `since ${n}` }, { 'if-match': '*' });
  await phone.sync();
  await phone.replica.recoverVault(vaultId);

  const notes = await onServer();
  assert.deepEqual([notes['Edited.md'], notes['Edited (conflict).md']], ['since 9', 'newer']);
  assert.deepEqual(await phone.notes(), notes);
});

it("takes the restored server's notes as they are when asked to", onSqlite, async (t) => {
  const { phone, vaultId, onServer } = await afterARestore(t);
  await phone.sync();
  await phone.replica.recoverVault(vaultId, { upload: false });
  const expected = { ...NOTES, 'Edited.md': 'at the backup' };
  assert.deepEqual(
    [await phone.notes(), await onServer(), phone.replica.vaults[0].state],
    [expected, expected, 'synced'],
  );
});

it('offers a whole vault to a server that was emptied, once the account exists again', onSqlite, async (t) => {
  const empty = await copyDataFolder(t);
  const { account, device, vaultId } = await rig.scene(NOTES);
  const phone = await device();
  await empty();
  await phone.sync();
  assert.equal(phone.replica.status.signedOut, true);

  const anew = await rig.server.signUp({ email: account.email });
  const again = await rig.device(anew, { phone: phone.phone, vaultId });
  await again.sync();
  assert.deepEqual(
    [again.replica.vaults[0].state, await again.notes(), await anew.ok('GET', '/vaults')],
    ['lost', NOTES, []],
  );

  await again.replica.recoverVault(vaultId);
  const fresh = await rig.device(anew, { vaultId });
  await fresh.sync();
  assert.deepEqual(await fresh.notes(), NOTES);
});

it('takes a retried conflict for the copy that another device has brought back', onSqlite, async (t) => {
  const { device, ids, vaultId, onServer } = await rig.scene({ 'A.md': 'base' });
  const [phone, laptop] = [await device(), await device()];
  const restore = await copyDataFolder(t);
  await laptop.edit(ids['A.md'], 'theirs');
  await laptop.sync();
  await phone.edit(ids['A.md'], 'mine');
  await phone.syncAndLoseReply();
  await laptop.sync();
  await restore();

  await laptop.sync();
  await laptop.replica.recoverVault(vaultId);
  await phone.sync();
  const expected = { 'A.md': 'theirs', 'A (conflict).md': 'mine' };
  assert.deepEqual([await onServer(), await phone.notes(), phone.replica.queue], [expected, expected, []]);
});

it('shows a note that a restore brings back, after its text had joined another note', onSqlite, async (t) => {
  const { device, ids, vaultId, onServer } = await rig.scene({ 'Plan.md': 'old' });
  const [phone, laptop] = [await device(), await device()];
  const restore = await copyDataFolder(t);
  await laptop.vault.deleteNote(ids['Plan.md']);
  await laptop.vault.eraseNotes([ids['Plan.md']]);
  await laptop.vault.createNote({ path: 'Plan.md', body: 'new' });
  await laptop.sync();
  await phone.edit(ids['Plan.md'], 'new');
  await phone.sync();

  await restore();
  await phone.sync();
  await phone.replica.recoverVault(vaultId);
  assert.deepEqual(await onServer(), { 'Plan.md': 'old', 'Plan (conflict).md': 'new' });
  assert.deepEqual(await phone.notes(), await onServer());
});

it("versions another device's text that it brings back, before its own edit replaces that", onSqlite, async (t) => {
  const { device, ids, vaultId, versionsOf } = await rig.scene({ 'A.md': 'base' });
  const [phone, laptop] = [await device(), await device()];
  const restore = await copyDataFolder(t);
  await laptop.edit(ids['A.md'], 'theirs');
  await laptop.sync();
  await phone.sync();
  await phone.edit(ids['A.md'], 'mine');
  await restore();

  await phone.sync();
  await phone.replica.recoverVault(vaultId);
  assert.deepEqual([await phone.notes(), await versionsOf(ids['A.md'])], [{ 'A.md': 'mine' }, ['theirs', 'base']]);
});

it('misses no note when the server is restored between two pages of a download', onSqlite, async (t) => {
  const notes = { 'A.md': 'a', 'B.md': 'b', 'C.md': 'c' };
  const { account, device, ids, vaultId } = await rig.scene(notes);
  const [phone, laptop] = [await rig.device(account, { vaultId }), await device()];
  const restore = await copyDataFolder(t);
  // The edit takes the note to the end of the feed, and the restore back to its start.
  await laptop.edit(ids['A.md'], 'newer');
  await laptop.sync();

  phone.intercept = (url, init, send) => {
    if (!url.includes('/changes?')) return send();
    phone.isOnline = false;
    return fetch(`${url}&limit=1`, init);
  };
  await phone.sync();
  assert.deepEqual(await phone.notes(), { 'B.md': 'b' });

  await restore();
  Object.assign(phone, { intercept: undefined, isOnline: true });
  await phone.sync();
  await phone.replica.recoverVault(vaultId);
  assert.deepEqual([await phone.notes(), phone.replica.vaults[0].state], [notes, 'synced']);
});
