import assert from 'node:assert/strict';
import { test } from 'node:test';

import { editorOn, openFirstNote } from './editor/notes.js';
import { eventually, setStage } from './support/index.js';
import { SHARED } from '../sdk/index.js';

const stage = setStage();

/** One note open in two profiles. The invitation is made while the owner already has it open. */
const shareNote = async (body, role = 'edit') => {
  const { account, device, editor, holds, note, page, rewrite } = await openFirstNote(stage, { 'Plan.md': body });
  const invited = await stage.server.signUp();
  await invited.ok('PATCH', '/account', { displayName: 'Guest' });
  await account.ok('POST', `/documents/${note.id}/collaborators`, { email: invited.email, role });

  const other = await stage.device({ account: invited, path: `vaults/${SHARED}/notes/${note.id}` });
  await device.button('Here now: Guest').waitFor();
  await other.page.getByRole('img', { name: /^Here now/ }).waitFor();

  return {
    owner: { ...editor, device, page },
    guest: { ...editorOn(other.page), device: other, page: other.page },
    holds: (text) => holds(note, text),
    remove: () => account.ok('DELETE', `/documents/${note.id}/collaborators/${invited.user.id}`),
    rewrite: (text) => rewrite(note, text),
  };
};

const bothShow = ({ guest, owner }, text) => Promise.all([owner.shows(text), guest.shows(text)]);

test('two people type at once, one goes offline and returns, and both end with the same text', async () => {
  const shared = await shareNote('Owner:\nGuest:');
  const { guest, holds, owner } = shared;
  await Promise.all([owner.press('Control+Home', 'End'), guest.press('Control+End')]);
  await Promise.all([owner.page.keyboard.type(' beans'), guest.page.keyboard.type(' peas')]);
  await bothShow(shared, 'Owner: beans\nGuest: peas');
  await owner.box.locator('.md-peer-caret[data-name="Guest"]').waitFor({ state: 'attached' });
  await owner.device.assertAccessible();

  await guest.device.setOffline(true);
  await Promise.all([owner.page.keyboard.type(' and kale'), guest.page.keyboard.type(' and leeks')]);
  await guest.device.setOffline(false);

  await bothShow(shared, 'Owner: beans and kale\nGuest: peas and leeks');
  await holds('Owner: beans and kale\nGuest: peas and leeks');
});

test('a CRLF note with emoji is edited where typed, and keeps its line ends', async () => {
  const shared = await shareNote('\uFEFFone 🌱\r\ntwo 🌱\r\nthree');
  const { guest, holds, owner } = shared;
  await owner.press('Control+Home', 'End', 'Shift+ArrowLeft');
  await guest.press('Control+Home', 'ArrowDown', 'End');
  await Promise.all([owner.page.keyboard.insertText('🌲'), guest.page.keyboard.insertText('🌳')]);
  await guest.page.keyboard.type('\nnew');

  await bothShow(shared, 'one 🌲\ntwo 🌱🌳\nnew\nthree');
  await holds('\uFEFFone 🌲\r\ntwo 🌱🌳\r\nnew\r\nthree');
});

test('edits that arrive during an input method’s composition lose and double nothing', async () => {
  const shared = await shareNote('top\nsay ');
  const { guest, owner } = shared;
  const keyboard = await owner.device.context.newCDPSession(owner.page);
  const compose = (text) =>
    keyboard.send('Input.imeSetComposition', { selectionEnd: text.length, selectionStart: text.length, text });

  await owner.press('Control+End');
  await compose('ni');
  await guest.shows('top\nsay ni');
  await guest.press('Control+Home');
  await guest.page.keyboard.type('the ');
  await owner.shows('the top\nsay ni');

  await compose('nihao');
  await guest.press('Control+End', 'Home');
  await guest.page.keyboard.type('we ');
  await owner.shows('the top\nwe say nihao');

  await keyboard.send('Input.insertText', { text: '你好' });
  await owner.page.keyboard.type('!');
  await bothShow(shared, 'the top\nwe say 你好!');
});

test('undo takes back only one’s own typing', async () => {
  const shared = await shareNote('|');
  const { guest, owner } = shared;
  await owner.press('Control+Home', 'a');
  await guest.shows('a|');
  await guest.append('b');
  await owner.shows('a|b');

  await owner.press('Control+z', 'Control+z');
  await bothShow(shared, '|b');
});

test('a write from outside the session reaches both editors', async () => {
  const shared = await shareNote('first');
  await shared.guest.append(' typed');
  await shared.holds('first typed');
  await shared.rewrite('# Title\nfirst typed');

  await bothShow(shared, '# Title\nfirst typed');
});

test('a viewer follows the text but cannot change it', async () => {
  const shared = await shareNote('- [ ] sow', 'view');
  const { guest, holds, owner } = shared;
  await guest.device.text('View only').waitFor();
  await guest.append('x');
  await guest.box.locator('.md-box').tap();
  await owner.append(' beans');

  await bothShow(shared, '- [ ] sow beans');
  await holds('- [ ] sow beans');
  assert.equal(await guest.device.button('History').count(), 0);
});

test('someone who is removed is told at once, and the owner carries on', async () => {
  const { guest, holds, owner, remove } = await shareNote('text');
  await remove();
  await guest.device.text('This note is no longer shared with you.').waitFor();
  await eventually(async () => assert.equal(await guest.box.getAttribute('contenteditable'), 'false'));
  await owner.device.button('Here now: Guest').waitFor({ state: 'detached' });

  await owner.append(' alone');
  await holds('text alone');
  await guest.shows('text');
});
