import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { setPlanQuietly } from './finding/vault.js';
import { setStage, SMALL_PHONE } from './support/index.js';

const openSheet = async (stage, options) => {
  const account = await stage.server.signUp();
  const device = await stage.device({ account, path: 'settings', ...options });
  await device.row('Free plan').click();
  await device.heading('Upgrade to Pro').waitFor();
  return { account, device, planOnServer: async () => (await account.ok('GET', '/account')).plan };
};

describe('where users choose their plan', () => {
  const stage = setStage();

  test('Pro is taken in one tap, and given up after a question', async () => {
    const { device, planOnServer } = await openSheet(stage, { viewport: SMALL_PHONE });
    await device.button('Restore my plan').click();
    await device.text('You are on the Free plan.').waitFor();
    await device.assertAccessible();
    await device.button('Get Pro').click();
    await device.row('Pro plan').click();
    assert.equal(await planOnServer(), 'pro');

    await device.button('Go back to Free').click();
    await device.button('Keep Pro').click();
    await device.button('Go back to Free').click();
    assert.equal(await planOnServer(), 'pro');
    await device.button('Switch to Free').click();
    await device.row('Free plan').waitFor();
    assert.equal(await planOnServer(), 'free');
  });

  test('a plan changed on another device shows in the open sheet', async () => {
    const { account, device } = await openSheet(stage);
    await account.ok('PUT', '/account/plan', { plan: 'pro' });
    await device.heading('You have Pro').waitFor();
    await device.button('Close').click();
    await device.row('Pro plan').waitFor();

    await account.ok('PUT', '/account/plan', { plan: 'free' });
    await device.row('Free plan').waitFor();
  });

  test('offline, the sheet says that nothing changed and can be tried again', async () => {
    const { device, planOnServer } = await openSheet(stage);
    await device.setOffline(true);
    await device.button('Get Pro').click();
    await device.page.getByRole('alert').getByText('The server cannot be reached.').waitFor();
    assert.equal(await planOnServer(), 'free');

    await device.setOffline(false);
    await device.button('Get Pro').click();
    await device.row('Pro plan').waitFor();
  });
});

describe('where only the operator changes plans', () => {
  const stage = setStage({ MDVAULT_PLANS: 'operator' });

  test('the sheet says whom to ask, and finds the plan once it is changed', async () => {
    const { account, device } = await openSheet(stage);
    await device.page.getByText(`Ask them to put ${account.email} on Pro.`).waitFor();
    assert.equal(await device.button('Get Pro').count(), 0);

    await setPlanQuietly(stage, account, 'pro');
    await device.button('Check my plan again').click();
    await device.heading('You have Pro').waitFor();
    assert.equal(await device.button('Go back to Free').count(), 0);
    await device.assertAccessible();
  });
});
