import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventually, PASSWORD, seedVault, setStage, textsOf } from './support/index.js';

const stage = setStage();

/** A device that holds the vault and the app, and has then lost its network. */
const openOffline = async (notes) => {
  const seeded = await seedVault(stage.server, notes);
  const device = await stage.device({ account: await stage.server.signIn(seeded.account.email), path: seeded.path });
  await device.heading('Recent').waitFor();
  await device.installed();
  await device.setOffline(true);
  await device.button('Offline · Your notes are on this device').waitFor();
  const serverHolds = (expected) => eventually(async () => assert.deepEqual(await seeded.onServer(), expected));
  return { ...seeded, device, serverHolds };
};

const append = async (device, name, text) => {
  await device.button(name).click();
  await device.field('Note text').click();
  await device.page.keyboard.press('Control+End');
  await device.page.keyboard.type(text);
  await device.button('Back').click();
  await device.button('Offline · 1 queued change').waitFor();
};

test('an offline edit is counted in the banner, survives a reload, and reaches the server on reconnecting', async () => {
  const { device, onServer, serverHolds } = await openOffline({ 'Plan.md': 'Sow peas' });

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
  const { device } = await openOffline({ 'Plan.md': 'Sow peas' });
  await append(device, 'Plan', ' and beans');

  await device.button('Offline · 1 queued change').click();
  await device.row('Plan').getByText('Edited').waitFor();
  await device.assertAccessible();
  const { bytes } = await device.download(() => device.button('Export').click());
  assert.deepEqual(textsOf(bytes), { 'Plan.md': 'Sow peas and beans' });
});

test('a conflict is announced, and both texts are kept', async () => {
  const { account, device, documents, serverHolds } = await openOffline({ 'Plan.md': 'Sow' });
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
  const { device } = await openOffline({ 'Plan.md': 'Sow' });
  await append(device, 'Plan', ' peas');

  await device.button('Back').click();
  await device.button('Settings').click();
  await device.button('Sign out').click();
  await device.heading('1 change has not been sent').waitFor();
  await device.choose('Review or export first');
  await device.row('Plan').waitFor();
});

test('when the session is revoked, a queued edit waits for the next sign-in', async () => {
  const { account, device, serverHolds } = await openOffline({ 'Plan.md': 'Sow' });
  await append(device, 'Plan', ' peas');
  const { accessToken } = JSON.parse(await device.page.evaluate(() => localStorage.getItem('mdvault.session')));
  await stage.server.as(accessToken).ok('POST', '/auth/logout');

  await device.setOffline(false);
  await device.page.getByText('You were signed out').waitFor();
  assert.equal(await device.field('E-mail').inputValue(), account.email);
  await device.field('Password').fill(PASSWORD);
  await device.button('Sign in').click();
  await serverHolds({ 'Plan.md': 'Sow peas' });
});

test('edits to a vault that was deleted elsewhere are kept for export', async () => {
  const { account, device, vault } = await openOffline({ 'Plan.md': 'Sow' });
  await append(device, 'Plan', ' peas');
  await account.ok('DELETE', `/vaults/${vault.id}`);

  await device.setOffline(false);
  await device.page.getByRole('button', { name: 'was deleted elsewhere' }).click();
  const { bytes } = await device.download(() => device.button('Export as a zip').click());
  assert.deepEqual(textsOf(bytes), { 'Plan.md': 'Sow peas' });
  await device.assertAccessible();

  await device.button('Remove from this device').click();
  await device.choose('Remove');
  await device.text('Everything is synced').waitFor();
});
