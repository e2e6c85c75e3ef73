import assert from 'node:assert/strict';
import { test } from 'node:test';

import { editorOn, openFirstNote } from './editor/notes.js';
import { eventually, setStage, SMALL_PHONE } from './support/index.js';

const stage = setStage();

/** An owner with the Share sheet open on People, and a guest on their list of vaults. */
const openPeople = async (body, options) => {
  const owner = await openFirstNote(stage, { 'Plan.md': body }, options);
  const account = await stage.server.signUp();
  await account.ok('PATCH', '/account', { displayName: 'Guest' });
  const device = await stage.device({ account });
  await owner.device.button('Collaborators').click();

  const invite = async (email = account.email) => {
    await owner.device.field('E-mail').fill(email);
    await owner.device.button('Invite').click();
  };
  return { guest: { account, device, editor: editorOn(device.page), page: device.page }, invite, owner };
};

const join = async ({ device, editor }) => {
  await device.heading('Shared with me').waitFor();
  await device.row('Plan').click();
  await editor.box.waitFor();
};

test('someone invited through the sheet types with the owner, goes offline, returns, and both have one text', async () => {
  const { guest, invite, owner } = await openPeople('Owner:\nGuest:');
  await invite(` ${guest.account.email.toUpperCase()} `);
  await owner.device.button('Actions for Guest').waitFor();
  await owner.device.assertAccessible();
  await owner.device.button('Close').click();
  await join(guest);
  await owner.device.button('Here now: Guest').waitFor();

  await Promise.all([owner.editor.press('Control+Home', 'End'), guest.editor.press('Control+End')]);
  await Promise.all([owner.page.keyboard.type(' beans'), guest.page.keyboard.type(' peas')]);
  await guest.device.setOffline(true);
  await Promise.all([owner.page.keyboard.type(' and kale'), guest.page.keyboard.type(' and leeks')]);
  await guest.device.setOffline(false);

  const text = 'Owner: beans and kale\nGuest: peas and leeks';
  await Promise.all([owner.editor.shows(text), guest.editor.shows(text), owner.holds(owner.note, text)]);
});

test('a viewer is made an editor and then removed, and their open note follows each step', async () => {
  const { guest, invite, owner } = await openPeople('text', { viewport: SMALL_PHONE });
  await owner.device.button('Can view').click();
  await invite();
  await join(guest);
  await guest.device.text('View only').waitFor();

  await owner.device.button('Actions for Guest').click();
  await owner.device.choose('Can edit');
  await eventually(async () => assert.equal(await guest.editor.box.getAttribute('contenteditable'), 'true'));
  await guest.editor.append(' too');
  await owner.holds(owner.note, 'text too');

  await owner.device.button('Actions for Guest').click();
  await owner.device.choose('Remove');
  await owner.device.heading('Remove Guest?').waitFor();
  await owner.device.choose('Remove');
  await guest.device.text('This note is no longer shared with you.').waitFor();
  await owner.device.button('Actions for Guest').waitFor({ state: 'detached' });
  await guest.device.button('Back').click();
  await guest.device.heading('Shared with me').waitFor({ state: 'detached' });
});

test('a collaborator leaves, and what they typed last stays', async () => {
  const { guest, invite, owner } = await openPeople('text');
  await invite();
  await join(guest);
  await guest.editor.append(' and goodbye');
  await guest.device.button('More').click();
  await guest.device.choose('Collaborators');
  await guest.device.button('Leave this note').waitFor();
  await guest.device.assertAccessible();
  await guest.device.button('Leave this note').click();

  await guest.device.text('Create your first vault').waitFor();
  await guest.device.heading('Shared with me').waitFor({ state: 'detached' });
  await owner.holds(owner.note, 'text and goodbye');
  assert.deepEqual(await owner.account.ok('GET', `/documents/${owner.note.id}/collaborators`), []);
});

test('an address that cannot be invited is refused beside the field, and is not dropped without a question', async () => {
  const { invite, owner } = await openPeople('text');
  const refusals = {
    'no address': 'Enter an e-mail address, such as name@example.com.',
    [owner.account.email]: 'This note is yours already.',
    'nobody@example.com': 'No account on this server has that e-mail.',
  };
  for (const [email, refusal] of Object.entries(refusals)) {
    await invite(email);
    await owner.device.text(refusal).waitFor();
  }

  await owner.device.button('Close').click();
  await owner.device.choose('Discard');
  await owner.page.getByRole('dialog').waitFor({ state: 'detached' });
});

test('offline the sheet says why it cannot share, and carries on by itself when the network is back', async () => {
  const { device } = await openFirstNote(stage, { 'Plan.md': 'text' });
  await device.installed();
  await device.setOffline(true);
  await device.button('Share').click();
  await device.text('Sharing needs a connection').waitFor();
  await device.assertAccessible();

  await device.setOffline(false);
  await device.button('Create link').waitFor();
});
