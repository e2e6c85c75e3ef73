import assert from 'node:assert/strict';
import { cp, rename, rm } from 'node:fs/promises';
import { test } from 'node:test';

import { manyNotes, PASSWORD, seedVault, setStage, textsOf, zipOf } from './support/index.js';
import { append, openOffline } from './support/offline.js';
import { PLANS } from '../core/limits.js';

const stage = setStage();

test('when the session is revoked, a queued edit waits for the next sign-in', async () => {
  const { account, device, serverHolds } = await openOffline(stage, { 'Plan.md': 'Sow' });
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
  const { account, device, vault } = await openOffline(stage, { 'Plan.md': 'Sow' });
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

test('words typed in the last second before a session is revoked are kept', async () => {
  const { account, path, serverHolds } = await seedVault(stage.server, { 'Plan.md': 'Sow' });
  const session = await stage.server.signIn(account.email);
  const device = await stage.device({ account: session, path });
  await device.button('Plan').click();
  await device.field('Note text').click();

  await device.page.keyboard.press('Control+End');
  await device.page.keyboard.insertText(' peas');
  await session.ok('POST', '/auth/logout');
  await device.page.evaluate(() => window.dispatchEvent(new Event('online')));

  await device.field('Password').fill(PASSWORD);
  await device.button('Sign in').click();
  await serverHolds({ 'Plan.md': 'Sow peas' });
});

test('a refused change shows its cause, and goes through when retried once there is room', async () => {
  const { account, device, documents, onServer, vault } = await openOffline(stage, { 'Plan.md': 'Sow' });
  await device.field('Find a note').fill('Late');
  await device.row('Create “Late”').click();
  await device.field('Note text').waitFor();
  await device.button('Back').click();
  await account.ok('POST', `/vaults/${vault.id}/import`, zipOf(manyNotes(PLANS.free.documents - 1)));

  await device.setOffline(false);
  await device.button('1 change refused').click();
  await device
    .row('Late')
    .getByText(/Free plan/)
    .waitFor();
  await device.assertAccessible();

  await device.row('Late').click();
  const { etag, id } = documents['Plan.md'];
  await account.ok('DELETE', `/documents/${id}`, undefined, { 'if-match': etag });
  await device.choose('Try again');
  await device.text('Everything is synced').waitFor();
  assert.ok('Late.md' in (await onServer()));
});

test('after the server is restored from a backup, the device offers to upload its newer text', async () => {
  const { server } = stage;
  const folder = server.storage.env.MDVAULT_DATA;
  const { device, serverHolds } = await openOffline(stage, { 'Plan.md': 'Sow' });
  await server.app.close();
  await cp(folder, `${folder}-backup`, { recursive: true });
  await server.restart();

  await append(device, 'Plan', ' peas');
  await device.setOffline(false);
  await device.page.getByRole('button', { name: /Offline/ }).waitFor({ state: 'hidden' });
  await serverHolds({ 'Plan.md': 'Sow peas' });
  await server.app.close();
  await rm(folder, { recursive: true });
  await rename(`${folder}-backup`, folder);
  await server.restart();

  await device.page.reload();
  await device.page.getByRole('button', { name: 'The server has lost changes' }).click();
  await device.assertAccessible();
  await device.button('Upload my newer notes').click();
  await device.text('Everything is synced').waitFor();
  await serverHolds({ 'Plan.md': 'Sow peas' });
});
