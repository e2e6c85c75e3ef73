import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { openDevice } from './support.js';
import { startServer } from '../../../server/__tests__/harness.js';
import { backUp, shareNote } from '../../../server/realtime/__tests__/support.js';
import { createTabs } from '../../__tests__/support/tabs.js';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

test('deleting for good spares typing that the trash did not show', async (t) => {
  const { owner, note } = await shareNote(server, 'one');
  const ann = await openDevice(t, server, owner, note);
  ann.setOffline(true);
  await ann.edit((text) => `${text} two`);
  await ann.vault.deleteNote(note.id);
  assert.equal(await ann.read(), 'one');
  await ann.vault.eraseNotes([note.id]);
  ann.setOffline(false);
  await ann.replica.sync();
  assert.deepEqual([ann.vault.trash().length, await ann.read()], [1, 'one two']);

  await ann.vault.eraseNotes([note.id]);
  await ann.replica.sync();
  assert.deepEqual(ann.vault.trash(), []);
});

const DELETIONS = {
  note: (vault, { id }) => vault.deleteNote(id),
  folder: (vault) => vault.deleteFolder('Private'),
};
for (const [kind, remove] of Object.entries(DELETIONS)) {
  test(`a guest’s typing that reaches the device after the ${kind} was deleted does not count as seen`, async (t) => {
    const { owner, guest, note, read } = await shareNote(server, 'one');
    const ann = await openDevice(t, server, owner, note);
    await guest.save(await read(), 'one two');
    ann.setOffline(true);
    await remove(ann.vault, note);
    await ann.replica.sync();
    ann.setOffline(false);
    await ann.replica.live.sync([note]);
    await ann.replica.sync();

    assert.deepEqual([ann.vault.trash(), await ann.read()], [[], 'one two']);
  });
}

test('tabs that have mixed the histories from before and after a restore end with the server’s text', async (t) => {
  const { owner, guest, vault, note, read } = await shareNote(server, 'old');
  const browser = { values: new Map(), tabs: createTabs() };
  const [first, second] = [
    await openDevice(t, server, guest, note, browser),
    await openDevice(t, server, guest, note, browser),
  ];
  const restore = await backUp(server, vault);
  await owner.save(await read(), 'old undone');
  first.disk.isFull = true;
  await assert.rejects(first.replica.live.sync([{ ...note, vaultId: first.vault.id }]));
  first.setOffline(true);
  await restore();
  for (const body of ['new old', 'newer old']) await owner.save(await read(), body);
  await second.replica.sync();

  first.disk.isFull = false;
  first.setOffline(false);
  await first.replica.sync();
  assert.equal(await first.read(), 'newer old');
  assert.equal((await first.replica.exportChanges())[0].body, 'newer old undone');
});
