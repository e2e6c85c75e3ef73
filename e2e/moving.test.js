import assert from 'node:assert/strict';
import { test } from 'node:test';

import { manyNotes, seedVault, setStage, textsOf, zipOf } from './support/index.js';
import { PLANS } from '../core/limits.js';

const stage = setStage();

const openImport = async (notes = {}) => {
  const seeded = await seedVault(stage.server, notes);
  const device = await stage.device({ account: seeded.account, path: seeded.path });
  await device.button('Actions for Notes').click();
  await device.choose('Import notes');
  await device.button('Choose files').waitFor();
  return { ...seeded, device };
};

test('text files import offline, and what is skipped is listed with its cause', async () => {
  const { device, serverHolds } = await openImport({ 'Same.md': 'same', 'Taken.md': 'mine' });
  await device.assertAccessible();
  await device.installed();
  await device.setOffline(true);

  await device.pickFiles('Choose files', {
    'Legacy.md': Buffer.from('café', 'latin1'),
    'Notepad.txt': Buffer.from('\ufeffwide', 'utf16le'),
    'photo.png': 'x',
    'Same.md': 'same',
    'Taken.md': 'theirs',
    'Windows.md': '\ufeffone\r\ntwo',
  });
  await device.text('Imported 2 notes. 1 was already here. Skipped 3.').waitFor();
  for (const cause of ['legacy encoding', 'Put attachments in a zip', 'already has this name'])
    await device.page.getByText(cause).waitFor();
  await device.assertAccessible();

  await device.setOffline(false);
  const expected = { 'Notepad.md': 'wide', 'Same.md': 'same', 'Taken.md': 'mine', 'Windows.md': '\ufeffone\r\ntwo' };
  await serverHolds(expected);
});

test('a zip keeps its folders and attachments, and importing it twice adds nothing', async () => {
  const { device } = await openImport();
  const files = { 'Garden/plan.svg': '<svg/>', 'Garden/Soil.md': '![[plan.svg]]', '日记/春.md': '播种' };
  const zip = zipOf({ ...files, '__MACOSX/Garden/._Soil.md': 'junk' });

  await device.pickFiles('Choose files', { 'vault.zip': zip });
  await device.text('Imported 2 notes and 1 attachment.').waitFor();
  await device.text('Recent').waitFor();
  await device.pickFiles('Import more', { 'broken.zip': zip.subarray(0, 40), 'vault.zip': zip });
  await device.text('Imported 0 notes. 3 were already here. Skipped 1.').waitFor();
  await device.page.getByText('not a readable zip').waitFor();
  await device.choose('Done');

  await device.button('日记, 1 note').waitFor();
  await device.button('Actions for Notes').click();
  const { bytes, name } = await device.download(() => device.choose('Export as a zip'));
  assert.equal(name, 'Notes.zip');
  assert.deepEqual(textsOf(bytes), files);
});

test('an export made offline holds the changes that have not been sent', async () => {
  const { device } = await openImport({ 'Sent.md': 'sent' });
  await device.installed();
  await device.setOffline(true);
  await device.pickFiles('Choose files', { 'Unsent.md': 'unsent' });
  await device.choose('Done');

  await device.button('Actions for Notes').click();
  const { bytes } = await device.download(() => device.choose('Export as a zip'));
  assert.deepEqual(textsOf(bytes), { 'Sent.md': 'sent', 'Unsent.md': 'unsent' });
});

test('a Free account at its limit is told why a note was left out, and why it cannot add one', async () => {
  const { device } = await openImport();

  await device.pickFiles('Choose files', { 'many.zip': zipOf(manyNotes(PLANS.free.documents + 1)) });
  await device.text('Imported 500 notes. Skipped 1.').waitFor();
  await device.choose('Done');

  await device.button('Many, 500 notes').click();
  await device.button('0').waitFor();
  assert.ok(
    (await device.page.getByRole('button', { name: /^Actions for \d+$/ }).count()) < 200,
    'the tree is virtualised',
  );
  await device.button('New note').click();
  await device.page.getByText('The Free plan holds 500 notes').waitFor();
});
