import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DESKTOP, seedVault, setStage } from './support/index.js';

const stage = setStage();

const open = async (notes, options) => {
  const seeded = await seedVault(stage.server, notes);
  const device = await stage.device({ account: seeded.account, path: seeded.path, ...options });
  return { ...seeded, device };
};

test('a new note’s link shows in the backlinks of its target, and its tag in the filter', async () => {
  const { device, serverHolds } = await open({ 'A.md': 'First' });

  await device.field('Find a note').fill('B');
  await device.row('Create “B”').click();
  await device.field('Note text').and(device.page.locator(':focus')).waitFor();
  await device.page.keyboard.insertText('See [[A]] #idea');
  await device.button('Back').click();

  await device.button('idea').click();
  await device.heading('1 note tagged #idea').waitFor();
  await device.row('B').waitFor();
  assert.equal(await device.row('A').count(), 0);
  await device.assertAccessible();

  await device.button('idea').click();
  await device.button('A').click();
  await device.page.getByRole('button', { name: /backlink/i }).click();
  await device.row('B').waitFor();
  await serverHolds({ 'A.md': 'First', 'B.md': 'See [[A]] #idea' });
});

test('one tap gives a new note that takes typing at once', async () => {
  const { device, serverHolds } = await open({ 'Untitled.md': 'Earlier' });

  await device.button('Untitled').waitFor();
  await device.button('New note').click();
  await device.field('Note text').and(device.page.locator(':focus')).waitFor();
  await device.page.keyboard.type('A thought');
  await serverHolds({ 'Untitled 2.md': 'A thought', 'Untitled.md': 'Earlier' });

  await device.button('Back').click();
  await serverHolds({ 'A thought.md': 'A thought', 'Untitled.md': 'Earlier' });
});

test('nested tags narrow the list step by step', async () => {
  const { device } = await open({ 'Beans.md': '#garden/veg', 'Roses.md': '#garden/flowers', 'Tax.md': '#money' });

  await device.button('garden').click();
  await device.heading('2 notes tagged #garden').waitFor();
  await device.button('garden/veg').click();
  await device.heading('1 note tagged #garden/veg').waitFor();
  await device.row('Beans').waitFor();
});

test('part of a name and Enter open a note from any folder', async () => {
  const { device } = await open({ 'Recipes/Sweet/Crème brûlée.md': 'Torch the sugar', 'Tax.md': '' });

  await device.field('Find a note').fill('brulee');
  await device.row('Crème brûlée').waitFor();
  await device.assertAccessible();
  await device.page.keyboard.press('Enter');
  await device.field('Note text').getByText('Torch the sugar').waitFor();
});

test('a rename refuses a taken name, then offers to rewrite the links to the note', async () => {
  const { device, serverHolds } = await open({ 'Index.md': '[[Soil#pH|acidity]] `[[Soil]]`', 'Soil.md': '# pH' });

  await device.button('Actions for Soil').click();
  await device.assertAccessible();
  await device.choose('Rename');
  await device.field('Name').fill('index');
  await device.button('Rename').click();
  await device.page.getByText('already exists in that folder').waitFor();
  await device.field('Name').fill('../Earth');
  await device.button('Rename').click();
  await device.page.getByText('cannot leave its folder').waitFor();
  await device.field('Name').fill('Earth');
  await device.choose('Rename');
  await device.assertAccessible();
  await device.choose('Update links');

  await serverHolds({ 'Earth.md': '# pH', 'Index.md': '[[Earth#pH|acidity]] `[[Soil]]`' });
});

test('folders are created, filled, renamed and moved', async () => {
  const { device, serverHolds } = await open({ 'Old/Keep.md': 'k', 'Soil.md': 's' });

  await device.button('New folder').click();
  await device.field('Folder name').fill('Garden');
  await device.choose('Create');
  await device.button('Actions for Soil').click();
  await device.choose('Move');
  await device.row('Garden').waitFor();
  await device.assertAccessible();
  await device.choose('Garden');
  await device.button('Garden, 1 note').waitFor();

  await device.button('Actions for Garden').click();
  await device.choose('Rename');
  await device.field('Name').fill('Plot');
  await device.choose('Rename');
  await device.button('Actions for Plot').click();
  await device.choose('Move');
  await device.choose('Old');

  await serverHolds({ 'Old/Keep.md': 'k', 'Old/Plot/Soil.md': 's' });
});

test('a delete can be undone at once, or later from the trash', async () => {
  const notes = { 'Drafts/One.md': '1', 'Two.md': '2' };
  const { device, serverHolds } = await open(notes);

  await device.button('Actions for Drafts').click();
  await device.choose('Delete');
  await device.choose('Delete folder');
  await device.button('Undo').click();
  await device.button('Drafts, 1 note').waitFor();

  await device.button('Actions for Two').click();
  await device.choose('Delete');
  await serverHolds({ 'Drafts/One.md': '1' });
  await device.button('Actions for Notes').click();
  await device.choose('Trash');
  await device.button('Restore Two').waitFor();
  await device.assertAccessible();
  await device.button('Restore Two').click();
  await device.text('The trash is empty').waitFor();
  await serverHolds(notes);
});

test('a wide window shows the tree beside the recent notes, and Escape closes a sheet', async () => {
  const { device } = await open({ 'Soil.md': 's' }, { viewport: DESKTOP });

  const [tree, recent] = await Promise.all(['All notes', 'Recent'].map((name) => device.heading(name).boundingBox()));
  assert.ok(tree.x + tree.width <= recent.x);
  await device.assertAccessible();

  await device.button('Actions for Soil').click();
  await device.page.getByRole('dialog').waitFor();
  await device.page.keyboard.press('Escape');
  await device.page.getByRole('dialog').waitFor({ state: 'detached' });
});
