import assert from 'node:assert/strict';
import { test } from 'node:test';

import { manyNotes, PASSWORD, seedVault, setStage, textsOf, zipOf } from './support/index.js';
import { append, openOffline } from './support/offline.js';

const stage = setStage();

test('an offline edit is counted in the banner, survives a reload, and reaches the server on reconnecting', async () => {
  const { device, onServer, serverHolds } = await openOffline(stage, { 'Plan.md': 'Sow peas' });

  await append(device, 'Plan', ' and beans');
  await device.page.reload();
  await device.button('Offline · 1 queued change').waitFor();
  await device.assertAccessible();
  assert.deepEqual(await onServer(), { 'Plan.md': 'Sow peas' });

  await device.setOffline(false);
  await device.page.getByRole('button', { name: /queued change|Offline/ }).waitFor({ state: 'hidden' });
  await serverHolds({ 'Plan.md': 'Sow peas and beans' });
});

test('the banner lists what is queued and exports it', async () => {
  const { device } = await openOffline(stage, { 'Plan.md': 'Sow peas' });
  await append(device, 'Plan', ' and beans');

  await device.button('Offline · 1 queued change').click();
  await device.row('Plan').getByText('Edited').waitFor();
  await device.assertAccessible();
  const { bytes } = await device.download(() => device.button('Export').click());
  assert.deepEqual(textsOf(bytes), { 'Plan.md': 'Sow peas and beans' });
});

test('a conflict is announced, and both texts are kept', async () => {
  const { account, device, documents, serverHolds } = await openOffline(stage, { 'Plan.md': 'Sow' });
  await append(device, 'Plan', ' peas');
  await account.save(documents['Plan.md'], 'Sow beans');

  await device.setOffline(false);
  await device.page.getByText('A note was changed in two places').waitFor();
  await serverHolds({ 'Plan (conflict).md': 'Sow peas', 'Plan.md': 'Sow beans' });
  await device.button('Dismiss').click();
  await device.button('1 conflict to review').click();
  await device.row('Plan (conflict)').click();
  await device.page.waitForURL(/conflicts/);
});

test('another device’s new note appears without being asked for', async () => {
  const { account, path, vault } = await seedVault(stage.server, { 'Plan.md': '' });
  const device = await stage.device({ account, path });
  await device.button('Plan').waitFor();

  await account.addNote(vault, 'From elsewhere.md');
  await device.button('From elsewhere').waitFor();
});

test('signing out with an unsent change warns first', async () => {
  const { device } = await openOffline(stage, { 'Plan.md': 'Sow' });
  await append(device, 'Plan', ' peas');

  await device.button('Back').click();
  await device.button('Settings').click();
  await device.button('Sign out').click();
  await device.heading('1 change has not been sent').waitFor();
  await device.choose('Review or export first');
  await device.row('Plan').waitFor();
});

test('a first download shows its progress, and carries on after an interruption', async () => {
  const { account, vault } = await seedVault(stage.server);
  await account.ok('POST', `/vaults/${vault.id}/import`, zipOf(manyNotes(100, ' word'.repeat(20_000))));
  const device = await stage.device();
  // Until the next load, every page of the feed but the first is lost on its way.
  await device.page.evaluate(() => {
    const { fetch } = window;
    let pages = 0;
    window.fetch = (url, ...rest) =>
      url.includes('/changes') && (pages += 1) > 1 ? new Promise(() => {}) : fetch(url, ...rest);
  });

  await device.signIn(account.email, PASSWORD);
  await device.row('Notes').click();
  await device.page.getByRole('progressbar', { name: /^Downloading [1-9]\d? of 100$/ }).waitFor();
  await device.heading('Recent').waitFor();
  await device.assertAccessible();

  await device.page.reload();
  await device.button('Many, 100 notes').waitFor();
  await device.page.getByRole('progressbar').waitFor({ state: 'hidden' });
});
