import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { PASSWORD, setStage } from './support/index.js';
import { startIssuer } from '../server/accounts/__tests__/issuer.js';
import { createInvite } from '../server/accounts/admission.js';

const BUTTON = 'Continue with Company login';
const HOUR_MS = 60 * 60_000;

const issuer = await startIssuer();
after(issuer.close);

const open = (stage) => {
  issuer.redirectUris.push(`${stage.server.url}/app/provider`);
  return stage.device();
};

const openPopUp = async (device) =>
  (await Promise.all([device.page.waitForEvent('popup'), device.button(BUTTON).click()]))[0];

const continueAs = async (device, name) => {
  const popUp = await openPopUp(device);
  await popUp.getByLabel('User name').fill(name);
  await Promise.all([popUp.waitForEvent('close'), popUp.getByRole('button').dispatchEvent('click')]);
};

describe('on a server with a provider', () => {
  const stage = setStage(issuer.env);

  const signUpAs = async (name) => {
    const device = await open(stage);
    await continueAs(device, name);
    await device.text('Create your first vault').waitFor();
    await device.visit('settings/account');
    return device;
  };

  test('the provider makes an account, which can be given a password', async () => {
    const device = await signUpAs('first');
    await device.row('Set a password').click();
    await device.field('New password').fill(PASSWORD);
    await device.field('Repeat new password').fill(PASSWORD);
    await device.button('Save password').click();

    await device.row('Change password').waitFor();
    assert.ok((await stage.server.signIn('first@example.com')).user.hasPassword);
  });

  test('a closed pop-up changes nothing, and an e-mail that has an account is refused with the cause', async () => {
    await stage.server.signUp({ email: 'second@example.com' });
    const device = await open(stage);
    await (await openPopUp(device)).close();

    await continueAs(device, 'second');
    await device.page.getByText('An account with this e-mail already exists').waitFor();
    await device.assertAccessible();
  });

  test('an account without a password is deleted after signing in again', async () => {
    const { app } = stage.server;
    const device = await signUpAs('third');
    await app.db
      .updateTable('credentials')
      .set({ createdAt: app.timestamp(-HOUR_MS) })
      .execute();
    const askToDelete = async () => {
      await device.visit('settings/account/delete');
      await device.field('E-mail').fill('third@example.com');
      await device.button('Delete my account').click();
    };

    await askToDelete();
    await device.choose('Sign in again');
    await device.button(BUTTON).click();
    await device.button(BUTTON).waitFor({ state: 'detached' });
    await askToDelete();
    await device.text('Your account was deleted.').waitFor();
    assert.deepEqual(await app.db.selectFrom('identities').selectAll().where('subject', '=', 'third').execute(), []);
  });
});

describe('on a server with a provider and invites', () => {
  const stage = setStage({ ...issuer.env, MDVAULT_SIGNUP: 'invite' });

  test('a first sign-in asks for the code, without a second visit to the provider', async () => {
    const { app } = stage.server;
    const device = await open(stage);
    await continueAs(device, 'invited');
    await device.page.getByText('Enter the invite code').waitFor();
    const popUps = [];
    device.page.on('popup', (popUp) => popUps.push(popUp));

    await device.field('Invite code').fill('a guess');
    await device.button(BUTTON).click();
    await device.text('This invite code is wrong, used or expired.').waitFor();
    await device.field('Invite code').fill((await createInvite(app.db, app.timestamp(HOUR_MS))).code.toLowerCase());
    await device.button(BUTTON).click();
    await device.text('Create your first vault').waitFor();
    assert.deepEqual(popUps, []);
  });
});

describe('on a server without a provider', () => {
  const stage = setStage();

  test('there is no button for one', async () => {
    const device = await stage.device();
    await device.signIn('nobody@example.com', PASSWORD);
    await device.text('The e-mail or password is wrong.').waitFor();
    assert.equal(await device.page.getByText('Continue with').count(), 0);
  });
});
