import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openFirstNote } from './editor/notes.js';
import { eventually, setStage } from './support/index.js';

const stage = setStage();

/** Edits one note offline while another device changes it, and reconnects. */
const makeConflict = async (theirs) => {
  const opened = await openFirstNote(stage, { 'Plan.md': 'Sow beans\n\nWater daily' });
  const { device, editor, note, page, rewrite } = opened;
  await device.installed();
  await device.setOffline(true);
  await editor.append(' at dusk');
  await device.text('Saved on this device').waitFor();
  await rewrite(note, theirs);
  await device.setOffline(false);
  return { ...opened, banner: page.getByRole('button', { name: /^This is your text/ }) };
};

test('restoring the older of two versions brings its text back as a third version', async () => {
  const { account, device, editor, note, page, read } = await openFirstNote(stage, { 'Plan.md': 'Sow beans in May' });
  const { secret } = await account.ok('POST', '/tokens', { label: 'script' });
  await stage.server.as(secret).save(await read(note), 'Sow peas in May');
  await editor.shows('Sow peas in May');

  await device.button('History').tap();
  await page.getByRole('button', { name: /15 B · API/ }).waitFor();
  await device.assertAccessible();
  await page.getByRole('button', { name: /16 B$/ }).tap();
  await device.text('Sow beans in May').waitFor();
  await device.text('− Current text').waitFor();
  await device.assertAccessible();
  await device.button('Restore').tap();

  await editor.shows('Sow beans in May');
  const versions = await account.ok('GET', `/documents/${note.id}/versions`);
  assert.deepEqual(
    versions.map(({ body, source }) => [source, body]),
    [
      ['restore', 'Sow beans in May'],
      ['api', 'Sow peas in May'],
      ['app', 'Sow beans in May'],
    ],
  );
});

test('history says that it needs the server when offline', async () => {
  const { device, page } = await openFirstNote(stage, { 'Plan.md': 'text' });
  await device.installed();
  await device.setOffline(true);
  await device.button('History').tap();
  await page.getByText(/The server cannot be reached/).waitFor();

  await device.setOffline(false);
  await device.button('Try again').tap();
  await page.getByRole('button', { name: /4 B$/ }).waitFor();
});

test('a writer stays with their own text through a conflict, and merges both edits in a tap', async () => {
  const { banner, device, editor, holds, note } = await makeConflict('Sow peas\n\nWater daily');
  await banner.waitFor();
  await device.heading('Plan (conflict)').waitFor();
  await editor.shows('Sow beans\n\nWater daily at dusk');

  await editor.append('!');
  await banner.tap();
  await device.text('Water daily at dusk!').waitFor();
  await device.assertAccessible();
  await device.button('Merge').tap();

  await editor.shows('Sow peas\n\nWater daily at dusk!');
  await holds(note, 'Sow peas\n\nWater daily at dusk!');
});

for (const [choice, kept] of [
  ['Keep mine', 'Sow beans\n\nWater daily at dusk'],
  ['Keep theirs', 'Sow beans\n\nWater daily at dawn'],
]) {
  test(`"${choice}" settles a conflict over the same words`, async () => {
    const { account, banner, device, editor, holds, note, page } = await makeConflict(
      'Sow beans\n\nWater daily at dawn',
    );
    await banner.tap();
    await page.getByText(/Both changed the same words/).waitFor();
    await device.button(choice).tap();

    await editor.shows(kept);
    await holds(note, kept);
    await eventually(async () => assert.equal((await account.ok('GET', '/vaults'))[0].documentCount, 1));
  });
}
