import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFits, gardenNote, visitor } from './sharing/garden.js';
import { DESKTOP, setStage, SMALL_PHONE } from './support/index.js';

const stage = setStage();

test('a one-view link refuses a wrong password, shows the note, and then says that it has expired', async () => {
  const { url } = await (await gardenNote(stage.server)).link({ password: 'pw1', maxViews: 1 });
  const reader = await visitor(stage, url);
  const enter = async (password) => {
    await reader.page.getByLabel('Password').fill(password);
    await reader.button('Open note').click();
  };
  await enter('wrong');
  await reader.text('The password is wrong.').waitFor();
  await reader.assertAccessible();
  await reader.shoot('link-password');

  await enter('pw1');
  await reader.heading('Garden plan').waitFor();
  await reader.page.waitForFunction(() => document.querySelector('img').naturalWidth === 640);
  assert.doesNotMatch(await reader.page.content(), /private|fence/);
  await reader.assertAccessible();
  await reader.shoot('link-note');

  const next = await visitor(stage, url);
  await next.heading('Link expired').waitFor();
  await next.shoot('link-expired');
});

test('a profile leads to its published notes, on a small phone and on a desktop', async () => {
  const { owner, publish } = await gardenNote(stage.server);
  await publish();
  const bio = 'Notes from an allotment.\nMostly about soil.';
  await owner.ok('PATCH', '/account', { handle: 'gardener', displayName: 'The Gardener', bio });

  for (const [name, viewport] of Object.entries({ small: { ...SMALL_PHONE, height: 1100 }, wide: DESKTOP })) {
    const reader = await visitor(stage, `${stage.server.url}/@gardener`, viewport);
    const inApp = await reader.page.getByRole('link', { name: 'Open in the app' }).getAttribute('href');
    assert.equal(inApp, `mdvault://profile/gardener?server=${encodeURIComponent(stage.server.url)}`);
    await assertFits(reader);
    await reader.assertAccessible();
    await reader.shoot(`profile-${name}`);

    await reader.page.getByRole('link', { name: 'Garden plan' }).click();
    await reader.heading('This month').waitFor();
    await assertFits(reader);
    await reader.shoot(`published-${name}`);
  }
});

test('an embedded drawing runs no script, even when it is opened by itself', async () => {
  const { url } = await (await gardenNote(stage.server)).publish();
  const reader = await visitor(stage, url);
  await reader.page.goto(await reader.page.locator('img').evaluate(({ src }) => src));
  assert.equal(await reader.page.title(), '');
  assert.match(reader.problems.splice(0).join(), /Blocked script execution/);
});
