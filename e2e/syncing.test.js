import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventually, seedVault, setStage } from './support/index.js';
import { openOffline } from './support/offline.js';

const stage = setStage();

const openNote = async ({ account, documents, path }) => {
  const session = await stage.server.signIn(account.email);
  const device = await stage.device({ account: session, path: `${path}/notes/${documents['Plan.md'].id}` });
  await device.field('Note text').click();
  return device;
};

/** A device that gets no nudge and whose timers stand still, so that only what the test does can make it sync. */
const openDeaf = async ({ account, path }) => {
  const device = await stage.device({ account });
  await device.page.routeWebSocket(/nudges/, () => {});
  await device.page.addInitScript(() => {
    const { setTimeout } = window;
    window.setTimeout = (work, ms, ...rest) => (ms >= 30_000 ? 0 : setTimeout(work, ms, ...rest));
  });
  await device.visit(path);
  await device.button('Plan').waitFor();
  return device;
};

test('an edit shows in the open editor of another device, whose cursor stays with its words', async () => {
  const seeded = await seedVault(stage.server, { 'Plan.md': 'Sow\n\nWater the peas\n\nPick' });
  const [here, there] = [await openNote(seeded), await openNote(seeded)];
  for (const key of ['Control+Home', 'ArrowDown', 'ArrowDown', 'End']) await there.page.keyboard.press(key);

  await here.page.keyboard.press('Control+Home');
  await here.page.keyboard.insertText('First dig. ');
  await here.page.keyboard.press('Control+End');
  await here.page.keyboard.insertText(' in June');
  await there.field('Note text').getByText('Pick in June').waitFor();

  await there.page.keyboard.type(' daily');
  await seeded.serverHolds({ 'Plan.md': 'First dig. Sow\n\nWater the peas daily\n\nPick in June' });
  await here.field('Note text').getByText('Water the peas daily').waitFor();
});

const OCCASIONS = {
  'on launch': ({ page }) => page.reload(),
  'on return to the app': ({ page }) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
  'on reconnecting': ({ setOffline }) => setOffline(true).then(() => setOffline(false)),
};

for (const [occasion, bringAbout] of Object.entries(OCCASIONS)) {
  test(`sync runs ${occasion}`, async () => {
    const seeded = await seedVault(stage.server, { 'Plan.md': '' });
    const device = await openDeaf(seeded);
    await seeded.account.addNote(seeded.vault, 'News.md');

    await bringAbout(device);
    await device.button('News').waitFor();
  });
}

test('notes are deleted for good after a question, offline too, and leave the trash of other devices', async () => {
  const names = ['Old plan', 'Receipts from the long summer in the mountains', 'Scraps'];
  const notes = Object.fromEntries([...names, 'Kept'].map((name) => [`${name}.md`, name]));
  const { account, device, path, vault } = await openOffline(stage, notes);
  const trashOnServer = async () => (await account.ok('GET', `/vaults/${vault.id}/trash`)).map((note) => note.title);
  const openTrash = async ({ button, choose }) => {
    await button('Actions for Notes').click();
    await choose('Trash');
  };
  for (const name of names) {
    await device.button(`Actions for ${name}`).click();
    await device.choose('Delete');
  }
  await openTrash(device);
  await device.button('Delete Scraps for good').waitFor();
  await device.assertAccessible();
  await device.shoot('trash');

  await device.button('Delete Scraps for good').click();
  await device.choose('Cancel');
  await device.button('Delete Old plan for good').click();
  await device.choose('Delete for good');
  await device.button('Restore Old plan').waitFor({ state: 'hidden' });
  await device.setOffline(false);
  await eventually(async () => assert.deepEqual((await trashOnServer()).sort(), names.slice(1)));

  const other = await stage.device({ account, path });
  await openTrash(other);
  await other.button('Restore Scraps').waitFor();
  await device.button('Empty the trash').click();
  await device.heading('Delete 2 items for good?').waitFor();
  await device.choose('Delete for good');
  await other.text('The trash is empty').waitFor();
  assert.deepEqual(await trashOnServer(), []);
});
