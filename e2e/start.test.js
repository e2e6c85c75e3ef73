import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { eventually, PASSWORD, seedVault, setStage } from './support/index.js';
import { storedOn } from './support/stored.js';
import { createInvite } from '../server/accounts/admission.js';

const HOUR_MS = 60 * 60_000;

const stage = setStage();

test('a new account is asked to create its first vault', async () => {
  const device = await stage.device();
  await device.heading('Your notes, where you keep them.').waitFor();
  await device.assertAccessible();

  await device.signUp('owner@example.com', PASSWORD);
  await device.text('Create your first vault').waitFor();
  await device.assertAccessible();

  await device.button('Create a vault').click();
  await device.field('Vault name').fill('Garden');
  await device.assertAccessible();
  await device.page.keyboard.press('Enter');
  await device.text('Write your first note').waitFor();
  await device.assertAccessible();

  await device.button('Back').click();
  await device.row('Garden').getByText('0 notes').waitFor();
  await device.assertAccessible();
});

test('a wrong password is explained and the form keeps what was typed', async () => {
  const { account } = await seedVault(stage.server);
  const device = await stage.device();

  await device.signIn(account.email, 'not the password');
  await device.page
    .getByRole('alert')
    .getByText(/password/i)
    .waitFor();
  assert.equal(await device.field('E-mail').inputValue(), account.email);

  await device.signIn(account.email, PASSWORD);
  await device.row('Notes').waitFor();
});

test('a self-hosted address must be HTTPS and answer, and the managed server never stands in', async () => {
  const { account } = await seedVault(stage.server);
  const device = await stage.device();
  const logins = [];
  device.page.on('request', (request) => request.url().endsWith('/auth/login') && logins.push(request.url()));

  await device.radio('Self-hosted').click();
  await device.field('Server address').fill('http://notes.example.com');
  await device.signIn(account.email, PASSWORD);
  await device.page.getByText('must start with https://').waitFor();

  await device.field('Server address').fill(`${stage.server.url}/nothing-here`);
  await device.button('Sign in').click();
  await device.page.getByText('No Markdown Vault server answered').waitFor();
  assert.deepEqual(logins, []);

  await device.field('Server address').fill(`${stage.server.url}/app/sign-in`);
  await device.button('Sign in').click();
  await device.row('Notes').waitFor();
});

test('a vault is renamed, and deleted only once its name is typed', async () => {
  const { account } = await seedVault(stage.server, { 'A.md': 'a' });
  const device = await stage.device({ account });

  await device.button('Actions for Notes').click();
  await device.choose('Rename vault');
  await device.field('Vault name').fill('Archive');
  await device.choose('Rename');

  await device.button('Actions for Archive').click();
  await device.choose('Delete vault');
  await device.field('Type the vault’s name to confirm').fill('Archiv');
  assert.ok(await device.button('Delete vault').isDisabled());
  await device.field('Type the vault’s name to confirm').fill('Archive');
  await device.choose('Delete vault');

  await device.text('Create your first vault').waitFor();
  assert.deepEqual(await account.ok('GET', '/vaults'), []);
});

test('the app reopens where it was left, in the chosen theme', async () => {
  const { account } = await seedVault(stage.server, { 'Plans/Spring.md': 'Sow peas' });
  const device = await stage.device({ account });

  await device.button('Settings').click();
  await device.assertAccessible();
  await device.radio('Dark').click();
  await device.assertAccessible();
  await device.button('Back').click();
  await device.row('Notes').click();
  await device.button('Plans, 1 note').click();
  await device.button('Spring').click();
  await device.field('Note text').getByText('Sow peas').waitFor();

  await device.visit();
  await device.field('Note text').getByText('Sow peas').waitFor();
  assert.equal(await device.page.evaluate(() => document.documentElement.style.colorScheme), 'dark');
  await device.button('Back').click();
  await device.button('Actions for Spring').waitFor();
  await device.button('Back').click();
  await device.row('Last opened').getByText('Spring').waitFor();
});

test('after signing out, the next account finds nothing of the last one on the device', async () => {
  const first = await seedVault(stage.server, { 'Secret.md': 'Hidden words' }, { name: 'Private' });
  const second = await seedVault(stage.server, {}, { name: 'Work' });
  const device = await stage.device({ account: first.account });
  await device.row('Private').getByText('1 note').waitFor();

  await device.button('Settings').click();
  await device.button('Sign out').click();
  await device.choose('Sign out');
  await device.signIn(second.account.email, PASSWORD);
  await device.row('Work').waitFor();

  const stored = JSON.stringify(await storedOn(device));
  assert.match(stored, /Work/);
  assert.doesNotMatch(stored, /Private|Secret|Hidden words/);
  await eventually(async () => assert.equal((await first.account.call('GET', '/account')).status, 401));
});

test('signing out in one tab signs the others out', async () => {
  const { account } = await seedVault(stage.server);
  const device = await stage.device({ account, path: 'settings' });
  const other = await device.context.newPage();
  await other.goto(`${stage.server.url}/app/settings`);
  await other.getByRole('heading', { name: 'Settings' }).waitFor();

  await device.page.bringToFront();
  await device.button('Sign out').click();
  await device.choose('Sign out');
  await other.getByRole('button', { name: 'Sign in' }).waitFor();
});

describe('on a server that asks for an invite code', () => {
  const guarded = setStage({ MDVAULT_SIGNUP: 'invite' });

  test('signing up asks for it, and shows a wrong one beside its field', async () => {
    const device = await guarded.device();
    await device.signUp('owner@example.com', PASSWORD);
    await device.page.getByText('Enter the invite code').waitFor();

    await device.field('Invite code').fill('a guess');
    await device.button('Create account').click();
    await device.field('Invite code').and(device.page.locator('[aria-invalid=true]')).waitFor();
    const { app } = guarded.server;
    const { code } = await createInvite(app.db, app.timestamp(HOUR_MS));
    await device.field('Invite code').fill(code);
    await device.button('Create account').click();
    await device.text('Create your first vault').waitFor();
  });
});
