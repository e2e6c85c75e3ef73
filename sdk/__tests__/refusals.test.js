import assert from 'node:assert/strict';
import { it } from 'node:test';

import { sql } from 'kysely';

import { notesIn, useRig } from './support/rig.js';
import { PLANS } from '../../core/limits.js';

const rig = useRig();

const LIMIT = PLANS.free.documents;

const atTheLimit = async (count = LIMIT, plan = undefined) => {
  const scene = await rig.scene({ 'A.md': 'one' }, { plan });
  const phone = await scene.device();
  await phone.vault.createNotes(Array.from({ length: count - 1 }, (_, at) => ({ path: `Filler/${at}.md` })));
  await phone.sync();
  return { ...scene, phone, id: scene.ids['A.md'] };
};

it('sets aside a note past the Free limit, exportable, while the others keep syncing', async () => {
  const { phone, id, onServer } = await atTheLimit();
  const extra = await phone.vault.createNote({ path: 'Extra.md', body: 'draft' });
  await phone.syncAndLoseReply();
  await phone.edit(extra.id, 'longer draft');
  await phone.vault.moveNote(extra.id, 'Later.md');
  await phone.edit(id, 'two');
  await phone.sync();
  await phone.launch();
  await phone.vault.load();

  const { queue, status } = phone.replica;
  assert.deepEqual([status.queued, status.refused, queue[0].refusal.code], [0, 1, 'document_limit']);
  assert.deepEqual(await phone.replica.exportChanges(), [{ id: queue[0].id, path: 'Later.md', body: 'longer draft' }]);
  assert.equal((await onServer())['A.md'], 'two');

  await phone.vault.deleteNote(id);
  await phone.sync();
  await phone.replica.retryChange(queue[0].id);
  assert.deepEqual([(await onServer())['Later.md'], phone.replica.queue], ['longer draft', []]);
});

it('sends what the limit refused as soon as the account is Pro', async () => {
  const { account, phone, onServer } = await atTheLimit();
  await phone.vault.createNote({ path: 'Extra.md', body: 'draft' });
  await phone.sync();
  await account.ok('PUT', '/account/plan', { plan: 'pro' });
  await phone.sync();
  assert.equal((await onServer())['Extra.md'], 'draft');
});

it('discards a refused change only when told to', async () => {
  const { phone } = await atTheLimit();
  const { id } = await phone.vault.createNote({ path: 'Extra.md', body: 'a spare draft' });
  await phone.replica.discardChange(phone.replica.queue[0].id);
  await phone.sync();
  assert.equal((await phone.vault.readNote(id)).body, 'a spare draft');

  await phone.replica.discardChange(phone.replica.queue[0].id);
  assert.deepEqual([phone.replica.queue, phone.vault.get(id)], [[], undefined]);
  assert.doesNotMatch([...phone.phone.values.values()].join(), /a spare draft/);
});

it('keeps a conflict copy and allows edits after Pro has lapsed above the limit', async () => {
  const { account, phone, id, onServer } = await atTheLimit(LIMIT + 1, 'pro');
  await account.ok('PUT', '/account/plan', { plan: 'free' });
  await account.ok('PUT', `/documents/${id}`, { body: 'theirs' }, { 'if-match': '*' });
  await phone.edit(id, 'mine');
  await phone.edit(phone.vault.catalog.byPath('Filler/0.md').id, 'edited');
  await phone.sync();

  const notes = await onServer();
  assert.deepEqual([notes['A.md'], notes['A (conflict).md'], notes['Filler/0.md']], ['theirs', 'mine', 'edited']);
});

it('keeps the edits to a vault that was deleted elsewhere, and offers them for export', async () => {
  const { account, device, ids, vaultId } = await rig.scene({ 'A.md': 'one', 'B.md': 'other' });
  const phone = await device();
  await phone.edit(ids['A.md'], 'two');
  await account.ok('DELETE', `/vaults/${vaultId}`);
  await phone.sync();
  await phone.launch();

  assert.deepEqual([phone.replica.vaults[0].state, phone.replica.queue[0].refusal.code], ['deleted', 'vault_deleted']);
  assert.deepEqual(
    (await phone.replica.exportChanges()).map(({ body }) => body),
    ['two'],
  );
  assert.deepEqual(await notesIn(phone.vault), { 'A.md': 'two', 'B.md': 'other' });
  await phone.replica.forgetVault(vaultId);
  assert.deepEqual([phone.replica.vaults, phone.replica.queue], [[], []]);
});

it('keeps a save from an editor that was open while its vault was deleted', async () => {
  const { account, device, ids, vaultId } = await rig.scene({ 'F/A.md': 'one' });
  const phone = await device();
  const { body: base } = await phone.vault.readNote(ids['F/A.md']);
  await account.ok('DELETE', `/vaults/${vaultId}`);
  await phone.sync();
  assert.deepEqual(phone.replica.vaults, []);

  await phone.vault.saveNote(ids['F/A.md'], { body: 'two', base });
  await phone.sync();
  assert.deepEqual(
    (await phone.replica.exportChanges()).map(({ path, body }) => [path, body]),
    [['F/A.md', 'two']],
  );
  assert.deepEqual(
    phone.replica.vaults.map(({ name, state }) => [name, state]),
    [['Notes', 'deleted']],
  );
});

it("says so when the server's disk is full, keeps both texts, and still fetches", async (t) => {
  if (process.env.MDVAULT_TEST_DATABASE_URL) return t.skip('Only SQLite can be given a size limit.');
  const { account, device, ids, onServer, vaultId } = await rig.scene({ 'A.md': 'one' });
  const phone = await device();
  await account.addNote({ id: vaultId }, 'B.md', 'news');
  const body = 'two '.repeat(1_000_000);
  await phone.edit(ids['A.md'], body);
  await sql`pragma max_page_count = 1`.execute(rig.server.app.db);
  await phone.sync();
  await sql`pragma max_page_count = 1000000`.execute(rig.server.app.db);

  assert.match(phone.replica.status.error.message, /^Not saved: the server's storage is full/);
  assert.deepEqual(
    [await onServer(), await phone.notes()],
    [
      { 'A.md': 'one', 'B.md': 'news' },
      { 'A.md': body, 'B.md': 'news' },
    ],
  );
  await phone.sync();
  assert.equal((await onServer())['A.md'], body);
});
