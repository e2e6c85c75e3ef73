import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';

import { eventually, seedVault, setStage } from './support/index.js';
import { createClient } from '../sdk/index.js';
import { startReceiver, withStatus } from '../server/outbound/__tests__/receiver.js';

const stage = setStage({ MDVAULT_ALLOW_HOSTS: '127.0.0.1' });

const open = async (path = 'settings/integrations') => {
  const seeded = await seedVault(stage.server);
  const permissions = ['clipboard-read', 'clipboard-write'];
  return { ...seeded, device: await stage.device({ account: seeded.account, path, permissions }) };
};

/** Presses a copy button, and gives what it put on the clipboard. */
const copyWith = async ({ button, page }, name) => {
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await button(name).click();
  return eventually(async () => {
    const text = await page.evaluate(() => navigator.clipboard.readText());
    assert.notEqual(text, '');
    return text;
  });
};

const createSecret = async (device, button, label) => {
  await device.button(button).click();
  await device.field('Name').fill(label);
  await device.choose('Create');
  return copyWith(device, 'Copy');
};

const assertSigned = ({ body, headers }, secret) =>
  assert.equal(headers['x-vault-signature'], `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`);

test('a file put over WebDAV appears in the vault, and its webhook delivery is logged', async (t) => {
  const receiver = await startReceiver(t);
  const { device } = await open('');
  await device.button('Settings').click();
  await device.row('Integrations').click();
  await device.row('Add a webhook').click();
  await device.field('URL').fill(receiver.url);
  await device.assertAccessible();
  await device.button('Add webhook').click();
  const secret = await copyWith(device, 'Copy');
  await device.assertAccessible();
  await device.button('Done').click();
  await device.page.getByText('Nothing has been sent yet').waitFor();
  await device.button('Back').click();

  await device.row('WebDAV').click();
  const address = await copyWith(device, 'Copy the address of Notes');
  const user = await copyWith(device, 'Copy user name');
  const password = await createSecret(device, 'Create an app password', 'Laptop');
  await device.assertAccessible();
  const headers = { authorization: `Basic ${btoa(`${user}:${password}`)}` };
  const put = () => fetch(`${address}Ideas.md`, { body: 'From my laptop', headers, method: 'PUT' });
  assert.equal((await put()).status, 201);
  await device.page.getByText('Last used').waitFor();

  await device.button('Revoke Laptop').click();
  await device.choose('Revoke');
  await device.text('“Laptop” was revoked.').waitFor();
  assert.equal(await device.text(password).count(), 0);
  assert.equal((await put()).status, 401);

  await device.button('Back').click();
  await device.row(`127.0.0.1:${receiver.port}`).waitFor();
  await device.assertAccessible();
  await device.row(`127.0.0.1:${receiver.port}`).click();
  for (const line of ['document.created', 'Ideas.md', 'Delivered · HTTP 200']) await device.text(line).waitFor();
  await device.assertAccessible();
  assertSigned(receiver.requests[0], secret);

  for (const beneath of ['Integrations', 'Settings', 'My vaults']) {
    await device.button('Back').click();
    await device.heading(beneath).waitFor();
  }
  await device.row('Notes').click();
  await device.button('Ideas').click();
  await device.field('Note text').getByText('From my laptop').waitFor();
});

test('a token is shown once, works with the SDK, and stops working when revoked', async () => {
  const { device } = await open();
  await device.row('API tokens').click();
  const url = await copyWith(device, 'Copy server address');
  const token = await createSecret(device, 'Create a token', 'Backup');
  await device.page.getByText('Never used').waitFor();
  await device.assertAccessible();

  const client = createClient({ token, url });
  assert.equal((await client.listVaults())[0].name, 'Notes');
  await device.page.reload();
  await device.page.getByText('Last used').waitFor();
  assert.equal(await device.text(token).count(), 0);

  await device.button('Revoke Backup').click();
  await device.choose('Revoke');
  await device.page.getByText('You have none yet').waitFor();
  await assert.rejects(client.listVaults(), { status: 401 });
});

test('the webhook form shows each fault at its field, and asks before it is left', async () => {
  const { account, device } = await open();
  await device.row('Add a webhook').click();
  await device.field('URL').fill('my receiver');
  for (const event of ['Created', 'Updated', 'Deleted', 'Published']) await device.button(event).click();
  await device.button('Add webhook').click();
  await device.text('Enter an address that starts with https://.').waitFor();
  await device.text('Choose at least one event.').waitFor();
  await device.assertAccessible();

  await device.button('Deleted').click();
  await device.field('URL').fill(stage.server.url.replace('127.0.0.1', 'localhost'));
  await device.button('Add webhook').click();
  await device.page.getByText('unless its host is in MDVAULT_ALLOW_HOSTS').waitFor();
  assert.equal(await device.field('URL').getAttribute('aria-invalid'), 'true');

  await device.button('Back').click();
  await device.choose('Keep editing');
  assert.match(await device.field('URL').inputValue(), /localhost/);
  await device.button('Back').click();
  await device.choose('Discard');
  await device.heading('Integrations').waitFor();
  assert.deepEqual(await account.ok('GET', '/webhooks'), []);
});

test('a webhook that failed too often is mended, reactivated and deleted', async (t) => {
  const [broken, working] = [await startReceiver(t, withStatus(500)), await startReceiver(t)];
  const { account, device, vault } = await open();
  const { id } = await account.ok('POST', '/webhooks', { events: ['document.created'], url: broken.url });
  await stage.server.app.db.updateTable('webhooks').set({ failures: 49 }).where('id', '=', id).execute();
  await account.addNote(vault, 'Late.md');

  await device.row('Inactive · 50 failures in a row · 1 waiting').click();
  await device.text('Failed · HTTP 500').waitFor();
  await device.assertAccessible();
  await device.row('Edit webhook').click();
  assert.equal(await device.field('URL').inputValue(), `${broken.url}/`);
  await device.field('URL').fill(working.url);
  await device.button('Published').click();
  await device.field('New secret (optional)').fill('a new secret');
  await device.button('Save').click();
  await device.row('Edit webhook').getByText('Created, Published').waitFor();

  await device.button('Reactivate').click();
  await device.text('Delivered · HTTP 200 · Try 2').waitFor();
  assertSigned(working.requests[0], 'a new secret');

  await device.row('Delete webhook').click();
  await device.choose('Delete webhook');
  await device.heading('Integrations').waitFor();
  await device.text('Created, Published').waitFor({ state: 'detached' });
  assert.deepEqual(await account.ok('GET', '/webhooks'), []);
});

test('offline, Integrations says so, and loads by itself on reconnecting', async () => {
  const { device } = await open();
  await device.row('Connect a drive').waitFor();
  await device.setOffline(true);
  await device.page.getByText('The server cannot be reached').waitFor();
  await device.assertAccessible();
  await device.setOffline(false);
  await device.row('Connect a drive').waitFor();
});
