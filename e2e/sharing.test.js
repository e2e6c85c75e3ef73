import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFits, gardenNote, visitor } from './sharing/garden.js';
import { DESKTOP, eventually, setStage, SMALL_PHONE } from './support/index.js';
import { startServer } from '../server/__tests__/harness.js';
import { ownNote } from '../server/sharing/__tests__/support.js';

const stage = setStage();

const openSheet = async (options) => {
  const garden = await gardenNote(stage.server);
  const device = await stage.device({
    account: garden.owner,
    path: `vaults/${garden.vault.id}/notes/${garden.note.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  await device.button('Share').click();

  const copyLink = async () => {
    await device.button('Copy link').click();
    await device.text('Link copied').waitFor();
    return device.page.evaluate(() => navigator.clipboard.readText());
  };
  return { ...garden, copyLink, device };
};

const inApp = (url) => new URL(url).pathname.slice(1);

const enter = async (reader, password) => {
  await reader.field('Password').fill(password);
  await reader.button('Open note').click();
};

test('a one-view link made in the sheet refuses a wrong password, shows the note, and has then expired', async () => {
  const { copyLink, device } = await openSheet();
  await device.field('Password').fill('pw1');
  await device.field('View limit').fill('1');
  await device.assertAccessible();
  await device.button('Create link').click();
  await device.text('0 of 1 view').waitFor();
  await device.assertAccessible();
  const path = inApp(await copyLink());

  const reader = await stage.device({ path });
  await enter(reader, 'wrong');
  await reader.text('The password is wrong.').waitFor();
  await reader.assertAccessible();
  await enter(reader, 'pw1');
  await reader.page.getByRole('img', { name: 'The beds' }).first().waitFor();
  assert.doesNotMatch(await reader.page.locator('body').innerText(), /private|fence/);
  await reader.assertAccessible();

  await reader.page.emulateMedia({ colorScheme: 'dark' });
  await reader.page.waitForFunction(() => document.documentElement.style.colorScheme === 'dark');
  await reader.heading('This month').waitFor();
  await reader.shoot('app-link-note');

  await reader.visit(path);
  await reader.text('Link expired').waitFor();
  await reader.assertAccessible();
  await reader.shoot('app-link-expired');

  await device.button('Close').click();
  await device.button('Share').click();
  await device.text('No views left').waitFor();
  await device.text('1 of 1 view').waitFor();
});

test('a link lasts to the end of its day where the owner is, and stops at once when it is revoked', async () => {
  const { address, copyLink, device, owner } = await openSheet({ timezoneId: 'Asia/Tokyo', viewport: SMALL_PHONE });
  const day = device.page.getByLabel('Expiry date');
  await day.pressSequentially('12');
  await device.field('View limit').fill('0');
  await device.button('Create link').click();
  await device.text('Choose today or a later day.').waitFor();
  await device.text('Enter a whole number from 1 to 1,000,000,000.').waitFor();

  await day.fill('2099-03-01');
  await device.field('View limit').fill('');
  await device.button('Create link').click();
  const reader = await visitor(stage, await copyLink());
  const [link] = await owner.ok('GET', `${address}/share-links`);
  assert.deepEqual([link.expiresAt, link.maxViews, link.hasPassword], ['2099-03-01T14:59:59.999Z', null, false]);

  await device.button('Revoke').click();
  await device.heading('Revoke this link?').waitFor();
  await device.choose('Revoke');
  await device.text('Revoked').waitFor();
  await reader.button('Open note').click();
  await reader.heading('Link expired').waitFor();
});

test('a note is published, read from its profile with no account, and gone once it is unpublished', async () => {
  const { copyLink, device, note, owner } = await openSheet({ viewport: DESKTOP });
  const { handle } = await owner.ok('PATCH', '/account', { bio: '<b>Soil</b> notes.', displayName: 'The Gardener' });
  await device.radio('Publish').click();
  await device.button('Publish').click();
  assert.equal(await copyLink(), `${stage.server.url}/@${handle}/${note.id}`);
  await device.assertAccessible();

  const reader = await stage.device({ path: `profile/${handle}`, viewport: SMALL_PHONE });
  await reader.heading('The Gardener').waitFor();
  await reader.text('<b>Soil</b> notes.').waitFor();
  await reader.assertAccessible();
  await reader.shoot('app-profile');
  await reader.row('Garden plan').click();
  await reader.heading('This month').waitFor();
  await assertFits(reader);
  await reader.assertAccessible();
  await reader.shoot('app-published');

  await device.button('Unpublish').click();
  await device.button('Publish').waitFor();
  await reader.page.reload();
  await reader.text('Nothing here').waitFor();
  await device.row('Your public profile').click();
  await device.text('Nothing is published here yet.').waitFor();
});

test('a link to another server opens while signed in, and that server gets no token', async (t) => {
  const other = await startServer();
  t.after(() => other.close());
  const { token } = await (await gardenNote(other)).link();
  const account = await stage.server.signUp();
  const reader = await stage.device({ account });
  const sent = [];
  reader.context.on('request', (request) => request.url().startsWith(other.url) && sent.push(request));

  await reader.visit(`shared/${token}?server=${encodeURIComponent(other.url)}`);
  await reader.text(`From ${new URL(other.url).host}`).waitFor();
  await reader.page.getByRole('img', { name: 'The beds' }).first().waitFor();
  assert.ok(sent.length >= 3);
  const everything = JSON.stringify(sent.map((request) => [request.url(), request.headers(), request.postData()]));
  for (const secret of ['authorization', account.accessToken, account.refreshToken])
    assert.ok(!everything.includes(secret));

  await reader.button('Back').click();
  await reader.text('Create your first vault').waitFor();
});

test('a link inside a long note leads to its heading', async () => {
  const body = `[[#The end]]\n\n${'A paragraph.\n\n'.repeat(300)}## The end\n\n${'More.\n\n'.repeat(30)}`;
  const { url } = await (await ownNote(stage.server, body)).link();
  const reader = await stage.device({ path: inApp(url) });
  await reader.page.getByRole('link', { name: 'The end' }).press('Enter');
  await eventually(async () => assert.ok(Math.abs((await reader.heading('The end').boundingBox()).y) < 200));
});
