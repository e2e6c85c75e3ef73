import assert from 'node:assert/strict';
import { it } from 'node:test';

import { useRig } from './support/rig.js';

const rig = useRig();

const BASE = 'first\n\nsecond\n\nthird\n';
const [TOP, BOTTOM, BOTH] = [
  BASE.replace('first', 'FIRST'),
  BASE.replace('third', 'THIRD'),
  'FIRST\n\nsecond\n\nTHIRD\n',
];
const YEAR_MS = 365 * 24 * 60 * 60_000;

const twoDevices = async (notes = { 'A.md': BASE }, settings) => {
  const scene = await rig.scene(notes);
  const [phone, laptop] = [await scene.device(settings), await scene.device()];
  const syncBoth = async () => {
    for (const device of [laptop, phone, laptop]) await device.sync();
  };
  return { ...scene, id: scene.ids['A.md'], phone, laptop, syncBoth };
};

/** The laptop's edit reaches the server first. */
const conflicted = async () => {
  const scene = await twoDevices();
  await scene.phone.edit(scene.id, TOP);
  await scene.laptop.edit(scene.id, BOTTOM);
  const announced = [];
  scene.phone.replica.subscribe(({ conflict }) => conflict && announced.push(conflict));
  await scene.syncBoth();
  return { ...scene, announced, copyId: scene.phone.replica.conflicts[0].noteId };
};

it('sees no conflict in the same edit on two devices', async () => {
  const { id, phone, laptop, syncBoth, onServer } = await twoDevices();
  for (const device of [phone, laptop]) await device.edit(id, TOP);
  await syncBoth();
  assert.deepEqual([await onServer(), phone.replica.conflicts], [{ 'A.md': TOP }, []]);
});

it('sees no conflict in an edit that was typed and taken back', async () => {
  const { id, phone, laptop, syncBoth } = await twoDevices();
  await phone.edit(id, TOP);
  await phone.edit(id, BASE);
  await laptop.edit(id, BOTTOM);
  await syncBoth();
  assert.deepEqual(await phone.notes(), { 'A.md': BOTTOM });
});

it('announces a conflict copy once, and still has all three texts after a restart', async () => {
  const { id, phone, laptop, announced, copyId } = await conflicted();
  assert.deepEqual(
    announced.map(({ path, originalId }) => [path, originalId]),
    [['A (conflict).md', id]],
  );
  assert.deepEqual(await laptop.notes(), { 'A.md': BOTTOM, 'A (conflict).md': TOP });

  await phone.replica.tidy();
  await phone.launch();
  const { base, mine, theirs, merged } = await phone.replica.readConflict(copyId);
  assert.deepEqual([base, mine, theirs, merged], [BASE, TOP, BOTTOM, { text: BOTH, clean: true }]);
});

for (const [name, decision, expected] of [
  ['merging', { body: BOTH }, { 'A.md': BOTH }],
  ['keeping mine', { keep: 'mine' }, { 'A.md': TOP }],
  ['keeping theirs', { keep: 'theirs' }, { 'A.md': BOTTOM }],
  ['keeping both', { keep: 'both' }, { 'A.md': BOTTOM, 'A (conflict).md': TOP }],
]) {
  it(`resolves a conflict by ${name}, and neither text is gone`, async () => {
    const { id, phone, copyId, syncBoth, onServer, versionsOf } = await conflicted();
    await phone.replica.resolveConflict(copyId, decision);
    await syncBoth();
    assert.deepEqual([await onServer(), phone.replica.conflicts], [expected, []]);
    assert([...(await versionsOf(id)), expected['A.md']].includes(BOTTOM));
    assert.equal((await phone.vault.readNote(copyId)).body, TOP);
  });
}

it('gives a second conflict its own name, and no copy is published or shared', async () => {
  const { account, id, phone, laptop, syncBoth, onServer } = await conflicted();
  await account.ok('PUT', `/documents/${id}/published`, { published: true });
  await phone.edit(id, 'mine again');
  await laptop.edit(id, 'theirs again');
  await laptop.sync();
  const guest = await rig.server.signUp();
  await account.ok('POST', `/documents/${id}/collaborators`, { email: guest.email, role: 'edit' });
  await account.ok('POST', `/documents/${id}/share-links`, {});
  await syncBoth();

  assert.deepEqual(await onServer(), {
    'A.md': 'theirs again',
    'A (conflict).md': TOP,
    'A (conflict 2).md': 'mine again',
  });
  assert.deepEqual(
    phone.vault
      .entries()
      .filter(({ published }) => published)
      .map(({ path }) => path),
    ['A.md'],
  );

  const sharing = {};
  for (const entry of phone.vault.entries()) {
    const count = async (list) => (await account.ok('GET', `/documents/${entry.id}/${list}`)).length;
    sharing[entry.path] = [await count('collaborators'), await count('share-links'), Boolean(entry.crdtEpoch)];
  }
  assert.deepEqual(sharing, {
    'A.md': [1, 1, true],
    'A (conflict).md': [0, 0, false],
    'A (conflict 2).md': [0, 0, false],
  });
  assert.deepEqual(
    (await guest.ok('GET', '/sync/heads')).shared.map((note) => note.id),
    [id],
  );
});

it('sends typing that follows a conflict to the copy', async () => {
  const { id, phone, copyId, syncBoth, onServer } = await conflicted();
  const saved = await phone.vault.saveNote(id, { body: `${TOP}more`, base: TOP });
  assert.deepEqual(saved, { id: copyId, body: `${TOP}more`, conflict: true });
  await syncBoth();
  assert.deepEqual(await onServer(), { 'A.md': BOTTOM, 'A (conflict).md': `${TOP}more` });
});

it('merges a save with a text that arrived under the open editor, or else keeps it as a copy', async () => {
  const { id, phone, laptop, syncBoth, onServer } = await twoDevices();
  await laptop.edit(id, BOTTOM);
  await syncBoth();
  assert.deepEqual(await phone.vault.saveNote(id, { body: TOP, base: BASE }), { id, body: BOTH, conflict: false });

  const clashing = BASE.replace('third', '3rd');
  assert.equal((await phone.vault.saveNote(id, { body: clashing, base: BASE })).conflict, true);
  await syncBoth();
  assert.deepEqual(await onServer(), { 'A.md': BOTH, 'A (conflict).md': clashing });
});

for (const skew of [-20 * YEAR_MS, 20 * YEAR_MS]) {
  it(`goes by revisions when a device's clock is years ${skew < 0 ? 'behind' : 'ahead'}`, async () => {
    const { id, phone, laptop, syncBoth, onServer } = await twoDevices(undefined, { now: () => Date.now() + skew });
    await phone.edit(id, 'two');
    await syncBoth();
    await laptop.edit(id, 'three');
    await syncBoth();
    assert.deepEqual(await phone.notes(), { 'A.md': 'three' });

    await phone.edit(id, 'mine');
    await laptop.edit(id, 'theirs');
    await syncBoth();
    assert.deepEqual(await onServer(), { 'A.md': 'theirs', 'A (conflict).md': 'mine' });
  });
}

for (const [first, second] of [
  ['phone', 'laptop'],
  ['laptop', 'phone'],
]) {
  const order = first === 'phone' ? 'arrives first' : 'arrives last';
  const meet = async (scene) => {
    for (const name of [first, second, first]) await scene[name].sync();
    assert.deepEqual(await scene.phone.notes(), await scene.laptop.notes());
    return scene.onServer();
  };

  it(`keeps an edited note visible when its deletion ${order}`, async () => {
    const scene = await twoDevices();
    await scene.phone.vault.deleteNote(scene.id);
    await scene.laptop.edit(scene.id, TOP);
    assert.deepEqual(await meet(scene), { 'A.md': TOP });
  });

  it(`spares unseen work when the deletion of its folder ${order}`, async () => {
    const scene = await twoDevices({ 'F/A.md': 'a', 'F/G/B.md': 'b' });
    await scene.phone.vault.deleteFolder('F');
    await scene.laptop.edit(scene.ids['F/A.md'], 'edited');
    await scene.laptop.vault.createNote({ path: 'F/New.md', body: 'new' });
    assert.deepEqual(await meet(scene), { 'F/A.md': 'edited', 'F/New.md': 'new' });
  });

  it(`joins an edit with a rename of the note and its folder that ${order}`, async () => {
    const scene = await twoDevices({ 'F/A.md': 'one' });
    const id = scene.ids['F/A.md'];
    await scene.phone.vault.moveNote(id, 'F/B.md');
    await scene.phone.vault.moveFolder('F', 'G');
    await scene.laptop.edit(id, 'two');
    assert.deepEqual(await meet(scene), { 'G/B.md': 'two' });
    assert.equal(scene.laptop.vault.catalog.byPath('G/B.md').id, id);
    assert((await scene.versionsOf(id)).includes('one'));
  });

  it(`joins a note's new name with a rename of its folder that ${order}`, async () => {
    const scene = await twoDevices({ 'F/A.md': 'one' });
    await scene.phone.vault.moveFolder('F', 'G');
    await scene.laptop.vault.moveNote(scene.ids['F/A.md'], 'F/B.md');
    assert.deepEqual(await meet(scene), { 'G/B.md': 'one' });
  });
}

it('leaves a note deleted when a device returns with an untouched copy, and restores it offline', async () => {
  const { id, phone, laptop, syncBoth, onServer } = await twoDevices();
  await laptop.edit(id, TOP);
  await laptop.vault.deleteNote(id);
  await syncBoth();
  assert.deepEqual([await phone.notes(), await onServer()], [{}, {}]);
  assert.deepEqual(
    phone.vault.trash().map(({ path }) => path),
    ['A.md'],
  );

  await phone.vault.restoreNote(id);
  assert.deepEqual(await phone.notes(), { 'A.md': TOP });
  await syncBoth();
  assert.deepEqual([await laptop.notes(), laptop.vault.trash()], [{ 'A.md': TOP }, []]);
});

it('brings back an edit to a note that has been erased from the trash', async () => {
  const { account, vaultId, id, phone, onServer } = await twoDevices();
  await account.ok('DELETE', `/documents/${id}`);
  await account.ok('DELETE', `/vaults/${vaultId}/trash/${id}`);
  await phone.edit(id, TOP);
  await phone.sync();
  await phone.vault.saveNote(id, { body: BOTH, base: TOP });
  await phone.sync();
  assert.deepEqual(await onServer(), { 'A.md': BOTH });
});

it('keeps both notes when two devices create one path, and one when the texts are equal', async () => {
  const { phone, laptop, syncBoth, onServer } = await twoDevices({});
  await laptop.vault.createNotes([
    { path: 'A.md', body: 'theirs' },
    { path: 'Today.md', body: '# Today' },
  ]);
  const { created } = await phone.vault.createNotes([
    { path: 'a.md', body: 'mine' },
    { path: 'Today.md', body: '# Today' },
  ]);
  await syncBoth();
  await phone.vault.saveNote(created[1].id, { body: '# Today\nRain', base: '# Today' });
  await syncBoth();
  assert.deepEqual(await onServer(), { 'A.md': 'theirs', 'A (conflict).md': 'mine', 'Today.md': '# Today\nRain' });
});

it('versions a text that no version holds before another device replaces it', async () => {
  const { id, phone, laptop, syncBoth, versionsOf } = await twoDevices();
  rig.server.travel(2 * 60_000);
  await phone.edit(id, TOP);
  await syncBoth();
  assert.deepEqual(await versionsOf(id), [BASE]);
  await laptop.edit(id, BOTH);
  await syncBoth();
  assert.deepEqual(await versionsOf(id), [TOP, BASE]);
});
