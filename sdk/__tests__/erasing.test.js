import assert from 'node:assert/strict';
import { it } from 'node:test';

import { useRig } from './support/rig.js';
import { LIMITS } from '../../core/limits.js';

const DAY_MS = 24 * 60 * 60_000;

const rig = useRig();

const holdsSecret = ({ phone }) => [...phone.values.values()].some((value) => /secret/i.test(value));
const trashOf = ({ vault }) => vault.trash().map(({ path }) => path);

/** Two devices that both list one note in the trash. */
const withTrash = async () => {
  const scene = await rig.scene({ 'Secret.md': 'a secret', 'Plan.md': 'peas' });
  const [here, there] = [await scene.device(), await scene.device()];
  const id = scene.ids['Secret.md'];
  await here.vault.deleteNote(id);
  await here.sync();
  await there.sync();
  assert.deepEqual([trashOf(there), holdsSecret(there)], [['Secret.md'], true]);
  const storedTexts = () => rig.server.app.db.selectFrom('contents').selectAll().where('entryId', '=', id).execute();
  return { ...scene, here, there, id, storedTexts };
};

it('erases a note offline, and leaves its text on neither the server nor any device', async () => {
  const { here, there, id, storedTexts } = await withTrash();
  await here.vault.eraseNotes([id]);
  await here.launch();
  await here.vault.load();
  assert.deepEqual([trashOf(here), here.replica.queue.map(({ op }) => op)], [[], ['erase']]);
  await assert.rejects(here.vault.restoreNote(id), { code: 'not_found' });

  await here.sync();
  await there.sync();
  assert.deepEqual(await storedTexts(), []);
  for (const device of [here, there]) assert.deepEqual([trashOf(device), holdsSecret(device)], [[], false]);
});

it('erases a note that was written, deleted and erased without a sync between', async () => {
  const { account, vaultId, device } = await rig.scene();
  const here = await device();
  const { id } = await here.vault.createNote({ path: 'Secret.md', body: 'a secret' });
  await here.vault.deleteNote(id);
  await here.vault.eraseNotes([id]);
  await here.sync();
  assert.deepEqual([await account.ok('GET', `/vaults/${vaultId}/trash`), holdsSecret(here)], [[], false]);
});

it('does not erase the history of an equal note that its own unsent note turned out to be', async () => {
  const { account, vaultId, device } = await rig.scene();
  const here = await device();
  await account.save(await account.addNote({ id: vaultId }, 'Untitled.md', 'earlier words'), '');
  const { id } = await here.vault.createNote({ path: 'Untitled.md' });
  await here.vault.deleteNote(id);
  await here.vault.eraseNotes([id]);
  await here.sync();
  assert.deepEqual(trashOf(here), ['Untitled.md']);
});

it('spares a note that another device has restored meanwhile, and never erases a live one', async () => {
  const { here, there, id, ids } = await withTrash();
  await there.vault.restoreNote(id);
  await there.sync();
  await here.vault.eraseNotes([id, ids['Plan.md']]);
  await here.sync();
  assert.deepEqual(await here.notes(), { 'Secret.md': 'a secret', 'Plan.md': 'peas' });
});

it('spares a text that reached the trash after the device last looked', async () => {
  const { here, there, id } = await withTrash();
  await there.edit(id, 'unseen');
  await there.vault.deleteNote(id);
  await there.sync();
  await here.vault.eraseNotes([id]);
  await here.sync();
  assert.deepEqual([trashOf(here), (await here.vault.readNote(id)).body], [['Secret.md'], 'unseen']);
});

for (const [state, remove] of Object.entries({
  'in the trash': () => {},
  'erased offline': ({ vault }, id) => vault.eraseNotes([id]),
  'erased on the server': ({ vault, sync }, id) => vault.eraseNotes([id]).then(() => sync()),
})) {
  it(`brings typing in a note that is ${state} back beside the note that took its name`, async () => {
    const { here, id, onServer } = await withTrash();
    const { body: base } = await here.vault.readNote(id);
    await remove(here, id);
    await here.vault.createNote({ path: 'Secret.md', body: 'unrelated' });
    await here.vault.saveNote(id, { body: 'typed on', base });

    const expected = { 'Plan.md': 'peas', 'Secret.md': 'unrelated', 'Secret 2.md': 'typed on' };
    assert.deepEqual(await here.notes(), expected);
    await here.sync();
    assert.deepEqual([await here.notes(), await onServer(), here.replica.conflicts], [expected, expected, []]);
  });
}

it('keeps the trash on a device whose clock is years ahead', async () => {
  const { device, id } = await withTrash();
  const ahead = await device({ now: () => Date.now() + 1000 * DAY_MS });
  await ahead.replica.tidy();
  await ahead.vault.restoreNote(id);
  assert.equal((await ahead.notes())['Secret.md'], 'a secret');
});

it('lets go of a text that was erased through the API', async () => {
  const { account, vaultId, there, id } = await withTrash();
  await account.ok('DELETE', `/vaults/${vaultId}/trash/${id}`);
  await there.sync();
  assert.deepEqual([trashOf(there), holdsSecret(there)], [[], false]);
});

it("lets go of a text whose days in the trash are over, whatever the device's clock says", async () => {
  const { there, storedTexts } = await withTrash();
  rig.server.travel((LIMITS.trashDays + 1) * DAY_MS);
  await rig.server.app.jobs.drain();
  await there.sync();
  assert.deepEqual([trashOf(there), holdsSecret(there), await storedTexts()], [[], false, []]);
});
