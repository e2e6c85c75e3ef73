import assert from 'node:assert/strict';
import { it } from 'node:test';

import { zipSync } from 'fflate';

import { useRig } from './support/rig.js';

const rig = useRig();

const pathsOf = (entries) => entries.map(({ path }) => path).sort();

it('renames a note and a folder by letter case alone', async () => {
  const { device, ids, onServer } = await rig.scene({ 'work/plan.md': 'one' });
  const [phone, laptop] = [await device(), await device()];
  await phone.vault.moveNote(ids['work/plan.md'], 'work/Plan.md');
  await phone.vault.moveFolder('work', 'Work');
  await phone.sync();
  await laptop.sync();

  assert.deepEqual(await onServer(), { 'Work/Plan.md': 'one' });
  assert.deepEqual(pathsOf(laptop.vault.entries()), ['Work', 'Work/Plan.md']);
  assert.deepEqual([laptop.vault.get(ids['work/plan.md']).path, laptop.vault.trash()], ['Work/Plan.md', []]);
});

it('takes a composed and a decomposed name for one', async () => {
  const { device, onServer } = await rig.scene();
  const [phone, laptop] = [await device(), await device()];
  const [composed, decomposed] = ['NFC', 'NFD'].map((form) => 'Café/Été.md'.normalize(form));
  const { id } = await phone.vault.createNote({ path: composed, body: 'same' });
  await laptop.vault.createNote({ path: decomposed, body: 'same' });
  await phone.sync();
  await laptop.sync();

  assert.deepEqual(await onServer(), { [composed]: 'same' });
  assert.equal(laptop.vault.catalog.byPath(decomposed).id, id);
  await assert.rejects(laptop.vault.createNote({ path: decomposed }), { code: 'path_taken' });
});

it('rewrites links in a note with unsent edits, and under an editor that is still open', async () => {
  const before = 'See [[Old#Top|this]] and `[[Old]]`.\n\nEnd.\n';
  const { device, ids, onServer } = await rig.scene({ 'Old.md': 'me: [[Old]]', 'B.md': before, 'C.md': '[[B]]' });
  const phone = await device();
  const edited = `${before}Unsent.\n`;
  await phone.edit(ids['B.md'], edited);
  assert.equal(phone.vault.countBrokenLinks('Old.md', 'F/Old.md'), 0);
  assert.deepEqual(await phone.vault.moveNote(ids['Old.md'], 'New.md', { rewriteLinks: true }), { rewritten: 2 });
  await phone.vault.saveNote(ids['B.md'], { body: `${edited}Typed.\n`, base: edited });
  await phone.sync();

  assert.deepEqual(await onServer(), {
    'New.md': 'me: [[New]]',
    'B.md': 'See [[New#Top|this]] and `[[Old]]`.\n\nEnd.\nUnsent.\nTyped.\n',
    'C.md': '[[B]]',
  });
  assert.deepEqual(pathsOf(phone.vault.catalog.backlinks(ids['Old.md'])), ['B.md']);
});

it('rewrites the links that spell out a renamed folder, and downloads no text again for the move', async () => {
  const { device, onServer } = await rig.scene({
    'F/A.md': 'a long text',
    'G/A.md': 'other',
    'B.md': '[[F/A]] [[G/A]]',
  });
  const [phone, laptop] = [await device(), await device()];
  await phone.vault.moveFolder('F', 'H', { rewriteLinks: true });
  await phone.sync();
  let received = '';
  laptop.intercept = async (_url, _init, send) => {
    const response = await send();
    received += await response.clone().text();
    return response;
  };
  await laptop.sync();

  assert.deepEqual(await laptop.notes(), await onServer());
  assert.equal((await laptop.notes())['B.md'], '[[H/A]] [[G/A]]');
  assert.doesNotMatch(received, /a long text/);
});

it('undoes the deletion of a folder, before and after it was sent', async () => {
  const notes = { 'F/A.md': 'a', 'F/G/B.md': 'b' };
  const { device, onServer } = await rig.scene(notes);
  const phone = await device();
  await phone.vault.createFolder('F/Empty');
  await phone.sync();
  const everything = pathsOf(phone.vault.entries());

  const unsent = await phone.vault.deleteFolder('F');
  assert.deepEqual([phone.vault.entries(), phone.replica.status.queued, phone.replica.vaults[0].noteCount], [[], 1, 0]);
  await unsent.undo();
  assert.deepEqual([pathsOf(phone.vault.entries()), phone.replica.status.queued], [everything, 0]);

  const sent = await phone.vault.deleteFolder('F');
  await phone.sync();
  assert.deepEqual(await onServer(), {});
  await sent.undo();
  await phone.sync();
  assert.deepEqual([await onServer(), pathsOf(phone.vault.entries())], [notes, everything]);
});

it('restores a note beside the one that has taken its place', async () => {
  const { device, ids, onServer } = await rig.scene({ 'A.md': 'old' });
  const phone = await device();
  await phone.vault.deleteNote(ids['A.md']);
  await phone.vault.createNote({ path: 'A.md', body: 'new' });
  assert.equal((await phone.vault.restoreNote(ids['A.md'])).path, 'A 2.md');
  await phone.sync();
  assert.deepEqual(await onServer(), { 'A.md': 'new', 'A 2.md': 'old' });
});

it('names the cause of a bad path or text, and changes nothing', async () => {
  const { device, ids } = await rig.scene({ 'A.md': 'a', 'F/B.md': 'b' });
  const { vault, replica } = await device();
  for (const [attempt, code] of [
    [() => vault.createNote({ path: '../A.md' }), 'invalid_path'],
    [() => vault.createNote({ path: 'a.MD' }), 'path_taken'],
    [() => vault.createNote({ path: 'A.md/B.md' }), 'path_taken'],
    [() => vault.createFolder('f'), 'path_taken'],
    [() => vault.moveNote(ids['A.md'], 'F/B.md'), 'path_taken'],
    [() => vault.moveFolder('F', 'F/Inner'), 'invalid_path'],
    [() => vault.deleteFolder('Nowhere'), 'not_found'],
    [() => vault.saveNote(ids['A.md'], { body: 'x'.repeat(5 * 1024 * 1024 + 1), base: 'a' }), 'note_too_large'],
    [() => vault.saveNote(ids['A.md'], { body: 'half \ud83d', base: 'a' }), 'invalid_text'],
  ]) {
    await assert.rejects(attempt, { code });
  }
  assert.deepEqual(replica.queue, []);
});

it('imports files with their dates, and says which it skipped', async () => {
  const { account, device } = await rig.scene({ 'A.md': 'a' });
  const phone = await device();
  const updatedAt = '2020-02-03T04:05:06.000Z';
  const { created, skipped } = await phone.vault.createNotes([
    { path: 'B.md', updatedAt },
    { path: 'b.md' },
    { path: 'A.md' },
  ]);
  assert.deepEqual([pathsOf(created), pathsOf(skipped)], [['B.md'], ['A.md', 'b.md']]);
  await phone.sync();
  assert.equal((await account.ok('GET', `/documents/${created[0].id}`)).updatedAt, updatedAt);
});

it('fetches an attachment once, and exports everything offline with the unsent changes', async () => {
  const { account, device, vaultId } = await rig.scene();
  const [picture, other] = [Uint8Array.of(137, 80, 0, 255), Uint8Array.of(1)];
  const zip = Buffer.from(zipSync({ 'A.md': Buffer.from('a'), 'pic.png': picture, 'other.pdf': other }));
  await account.ok('POST', `/vaults/${vaultId}/import`, zip, { 'content-type': 'application/zip' });
  const phone = await device();
  const idOf = (path) => phone.vault.catalog.byPath(path).id;
  const expected = { type: 'image/png', base64: Buffer.from(picture).toString('base64') };
  assert.deepEqual(await phone.vault.readFile(idOf('pic.png')), expected);

  phone.isOnline = false;
  await phone.launch();
  await phone.vault.load();
  await phone.edit(idOf('A.md'), 'unsent');
  assert.deepEqual(await phone.vault.readFile(idOf('pic.png')), expected);
  await assert.rejects(phone.vault.readFile(idOf('other.pdf')), { code: 'offline' });
  const items = {};
  for await (const { path, body, bytes, missing } of phone.vault.contents()) items[path] = body ?? bytes ?? missing;
  assert.deepEqual(items, { 'A.md': 'unsent', 'pic.png': picture, 'other.pdf': true });
});

it('creates, renames and deletes a vault for every device', async () => {
  const { device } = await rig.scene();
  const [phone, laptop] = [await device(), await device()];
  const names = async () => (await laptop.sync()) ?? laptop.replica.vaults.map(({ name }) => name);
  const { id } = await phone.replica.createVault('Work');
  await phone.replica.vault(id).createNote({ path: 'A.md', body: 'secret plan' });
  await phone.sync();
  await phone.replica.renameVault(id, 'Job');
  assert.deepEqual(await names(), ['Notes', 'Job']);

  await phone.replica.deleteVault(id);
  assert.deepEqual(await names(), ['Notes']);
  for (const each of [phone, laptop]) assert.doesNotMatch([...each.phone.values.values()].join(), /secret plan/);
});
