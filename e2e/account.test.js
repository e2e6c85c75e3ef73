import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventually, PASSWORD, seedVault, setStage } from './support/index.js';
import { storedOn } from './support/stored.js';

const NEW_PASSWORD = 'a better password';

const stage = setStage();

const signInStatus = async (email, password) =>
  (await stage.server.call('POST', '/auth/login', { email, password })).status;

/** Two devices that both hold the account's note. */
const openTwice = async () => {
  const { account, path } = await seedVault(stage.server, { 'Diary.md': 'Hidden words' });
  const devices = [
    await stage.device({ account, path }),
    await stage.device({ account: await stage.server.signIn(account.email), path }),
  ];
  for (const device of devices) await device.button('Diary').waitFor();
  await devices[0].visit('settings/account');
  return { account, devices };
};

const assertEmpty = async (device) => {
  const { indexed, local } = await storedOn(device);
  assert.deepEqual(indexed, []);
  assert.deepEqual(Object.keys(local), ['mdvault.settings']);
  assert.doesNotMatch(local['mdvault.settings'], /@/);
};

test('the profile is edited, with each fault at its field, and shows on the public page', async () => {
  const { account } = await seedVault(stage.server);
  await (await stage.server.signUp()).ok('PATCH', '/account', { handle: 'taken' });
  const device = await stage.device({ account, path: 'settings' });
  await device.row('Account and profile').click();

  await device.field('Display name').fill('The Gardener');
  await device.field('Bio').fill('Soil, mostly.');
  await device.field('Handle').fill('no spaces');
  await device.button('Save profile').click();
  await device.page.getByText('A handle is 3 to 30').waitFor();
  await device.field('Handle').fill('taken');
  await device.button('Save profile').click();
  await device.text('Someone else has this handle.').waitFor();
  await device.assertAccessible();

  await device.field('Handle').fill('Gardener');
  await device.button('Save profile').click();
  await device.row('@gardener').waitFor();
  assert.equal(await device.field('Handle').inputValue(), 'gardener');
  assert.ok(await device.button('Save profile').isDisabled());
  await device.row('View public profile').click();
  await device.heading('The Gardener').waitFor();
});

test('an edit of the profile keeps what another device changed meanwhile', async () => {
  const { account } = await seedVault(stage.server);
  const device = await stage.device({ account, path: 'settings/account' });
  await device.field('Display name').fill('From the phone');
  await account.ok('PATCH', '/account', { bio: 'From the laptop' });

  await device.button('Save profile').click();
  await device.text('Your profile was saved.').waitFor();
  const { bio, displayName } = await account.ok('GET', '/account');
  assert.deepEqual([displayName, bio], ['From the phone', 'From the laptop']);
  assert.equal(await device.field('Bio').inputValue(), 'From the laptop');
});

test('changing the password signs the other device out, and keeps this one in', async () => {
  const { account, devices } = await openTwice();
  const [device, other] = devices;
  await device.row('Change password').click();
  await device.field('Current password').fill('not the password');
  await device.field('New password').fill(NEW_PASSWORD);
  await device.field('Repeat new password').fill('a slip');
  await device.button('Save password').click();
  await device.text('This is not the same as the new password.').waitFor();
  await device.field('Repeat new password').fill(NEW_PASSWORD);
  await device.button('Save password').click();
  await device.text('The password is wrong.').waitFor();
  await device.assertAccessible();

  await device.field('Current password').fill(PASSWORD);
  await device.button('Save password').click();
  await device.heading('Account and profile').waitFor();
  assert.equal((await account.call('GET', '/account')).status, 200);
  assert.equal(await signInStatus(account.email, PASSWORD), 401);

  await other.page.getByText('You were signed out').waitFor();
  await other.signIn(account.email, NEW_PASSWORD);
  await other.button('Sign in').waitFor({ state: 'detached' });
});

test('deleting the account ends sign-in and tokens, and leaves nothing on its devices', async () => {
  const { account, devices } = await openTwice();
  const [device, other] = devices;
  const token = stage.server.as((await account.ok('POST', '/tokens', { label: 'Script' })).secret);
  assert.match(JSON.stringify(await storedOn(device)), /Diary/);
  const draftKey = ['mdvault', 'unsaved', stage.server.url, account.email, '1'].map(encodeURIComponent).join('/');
  await device.page.evaluate((key) => localStorage.setItem(key, 'Typed as a tab closed'), draftKey);

  await device.row('Delete account').click();
  await device.text('1 vault and 1 note').waitFor();
  await device.field('Password').fill('not the password');
  await device.button('Delete my account').click();
  await device.text('The password is wrong.').waitFor();
  await device.assertAccessible();
  assert.equal((await token.call('GET', '/vaults')).status, 200);

  await device.field('Password').fill(PASSWORD);
  await device.button('Delete my account').click();
  await device.text('Your account was deleted.').waitFor();
  assert.equal((await token.call('GET', '/vaults')).status, 401);
  await device.signIn(account.email, PASSWORD);
  await device.text('The e-mail or password is wrong.').waitFor();
  await assertEmpty(device);

  await other.button('Remove my notes from this device').click();
  await other.choose('Remove notes');
  await other.text('Your notes were removed from this device.').waitFor();
  await assertEmpty(other);
});

test('the app reports its time zone on signing up, and again after travelling', async () => {
  const { db } = stage.server.app;
  const email = 'traveller@example.com';
  const zone = async () =>
    (await db.selectFrom('users').select('timeZone').where('email', '=', email).executeTakeFirst()).timeZone;

  const atHome = await stage.device({ timezoneId: 'Europe/Lisbon' });
  await atHome.signUp(email, PASSWORD);
  await atHome.text('Create your first vault').waitFor();
  assert.equal(await zone(), 'Europe/Lisbon');
  await atHome.page.close();

  await stage.device({ account: await stage.server.signIn(email), timezoneId: 'Asia/Tokyo' });
  await eventually(async () => assert.equal(await zone(), 'Asia/Tokyo'));
});
