import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, describe, test } from 'node:test';

import { assertRevealed, EMBED_AT_ONCE, holdNextPost, openTab } from './finding/vault.js';
import { eventually, setStage, SMALL_PHONE } from './support/index.js';

const ACIDITY = 'what soil acidity did I note?';
const DAY_MS = 86_400_000;
const KEYBOARD_HEIGHT = 260;

const modelServer = createServer((_request, response) =>
  response.end(JSON.stringify({ choices: [{ message: { content: 'The north bed is at 6.2 [1].' } }] })),
);
await once(modelServer.listen(0, '127.0.0.1'), 'listening');

const openChat = async (stage, options) => {
  const opened = await openTab(stage, 'chat', { embedded: true, plan: 'pro', ...options });
  const { account, device, vault } = opened;
  const field = device.field('Ask about your notes');
  await device.text('Ask your notes').waitFor();

  return {
    ...opened,
    field,
    async ask(question) {
      await field.fill(question);
      await device.button('Send').click();
    },
    async askElsewhere(count) {
      for (let n = 1; n <= count; n += 1)
        await account.ok('POST', `/vaults/${vault.id}/chat`, { content: `Question ${n}` });
    },
  };
};

describe('quoting from notes', () => {
  const stage = setStage(EMBED_AT_ONCE);

  test('an answer cites its note, says that it quotes, counts against the quota and opens at the passage', async () => {
    const { ask, device, field } = await openChat(stage);
    await device.text('200 of 200 messages left today').waitFor();
    assert.ok(await device.button('Send').isDisabled());
    await device.assertAccessible();
    await device.shoot('chat-empty');

    await ask('who won the battle of Trafalgar?');
    await device.text('This vault holds nothing relevant to that.').waitFor();
    await ask(ACIDITY);
    await device.text('Quoted from your notes:').waitFor();
    await device.text('198 of 200 messages left today').waitFor();
    assert.equal(await field.inputValue(), '');
    await device.assertAccessible();
    await device.shoot('chat-answer');

    await device.button('Source 1: Garden').click();
    await assertRevealed(device, 'Tested the garden soil pH');
  });

  test('each vault has its own thread, which pages back and can be cleared', async () => {
    const { account, askElsewhere, device, path, vault } = await openChat(stage);
    await askElsewhere(26);
    await device.visit(`vaults/${(await account.addVault('Other')).id}/chat`);
    await device.text('Ask your notes').waitFor();

    await device.visit(`${path}/chat`);
    await eventually(async () => {
      assert.ok((await device.text('Question 26').boundingBox()).y < device.page.viewportSize().height);
    });
    assert.equal(await device.text('Question 1').count(), 0);
    await device.button('Show earlier messages').click();
    await device.text('Question 1').waitFor();

    await device.button('Clear chat').click();
    await device.choose('Clear');
    await device.text('Ask your notes').waitFor();
    assert.deepEqual((await account.ok('GET', `/vaults/${vault.id}/chat`)).messages, []);
  });

  test('a question that fails comes back to the field with what was typed since, and outlasts a reload', async () => {
    const { ask, device, field } = await openChat(stage);
    const request = await holdNextPost(device, '/chat');
    await ask('what soil acidity');
    await device.text('Reading your notes…').waitFor();
    await field.fill('did I note?');
    assert.ok(await device.button('Send').isDisabled());
    await request.lose();

    await device.page.getByRole('alert').getByText('Not answered. The server cannot be reached.').waitFor();
    assert.equal(await field.inputValue(), ACIDITY);
    await device.assertAccessible();
    await device.page.reload();
    await eventually(async () => assert.equal(await field.inputValue(), ACIDITY));
    await field.press('Enter');
    await device.button('Source 1: Garden').waitFor();
  });

  test('offline, the thread can still be read and a question waits in the field', async () => {
    const { ask, device, field } = await openChat(stage);
    await device.installed();
    await device.setOffline(true);
    await device.text('Chat needs your server').waitFor();
    await device.shoot('chat-offline');
    await device.setOffline(false);
    await ask(ACIDITY);
    await device.button('Source 1: Garden').waitFor();

    await device.setOffline(true);
    await device.page.getByText('You are offline.').waitFor();
    await device.assertAccessible();
    await device.page.reload();
    await device.button('Source 1: Garden').waitFor();
    await device.page.getByText('You are offline.').waitFor();
    await field.fill('how do I make bread?');
    assert.ok(await device.button('Send').isDisabled());

    await device.setOffline(false);
    await device.button('Send').click();
    await device.button('Source 1: Sourdough').waitFor();
  });

  test('in the room that a keyboard leaves on a small phone, the field keeps its focus under the newest answer', async () => {
    const viewport = { ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT };
    const { device, field } = await openChat(stage, { viewport });
    await field.focus();
    for (const [question, title] of [
      [ACIDITY, 'Garden'],
      ['how do I make bread?', 'Sourdough'],
    ]) {
      await device.page.keyboard.type(`${question}\n`);
      await device.button(`Source 1: ${title}`).waitFor();
    }

    await eventually(async () => {
      const [asked, box] = await Promise.all([device.text('how do I make bread?').boundingBox(), field.boundingBox()]);
      assert.ok(asked.y > 0 && asked.y + asked.height < box.y && box.y + box.height < viewport.height);
    });
    await device.shoot('chat-keyboard');
  });

  test('at the quota sending stops and the question is kept, until Pro raises it', async () => {
    const { ask, askElsewhere, device, field } = await openChat(stage, { plan: 'free' });
    await askElsewhere(20);
    await ask(ACIDITY);

    await device.text('You have sent today’s 20 messages. You can send more after midnight.').waitFor();
    assert.equal(await field.inputValue(), ACIDITY);
    assert.ok(await device.button('Send').isDisabled());
    await device.assertAccessible();
    await device.shoot('chat-quota');

    await device.button('Pro has 200 messages a day').click();
    await device.button('Get Pro').click();
    await device.text('180 of 200 messages left today').waitFor();
    assert.ok(await device.button('Send').isEnabled());
  });

  test('sending comes back by itself after midnight', async () => {
    const { ask, askElsewhere, device, field } = await openChat(stage, { plan: 'free' });
    await device.page.clock.install();
    await askElsewhere(19);
    await ask(ACIDITY);
    await device.page.getByText('You can send more after midnight.').waitFor();
    await field.fill('and the slugs?');
    assert.ok(await device.button('Send').isDisabled());

    stage.server.travel(DAY_MS);
    await eventually(async () => {
      await device.page.clock.fastForward(1000);
      assert.ok(await device.text('20 of 20 messages left today').isVisible());
    });
    assert.ok(await device.button('Send').isEnabled());
  });
});

describe('with a model server, before the notes are embedded', () => {
  const stage = setStage({
    MDVAULT_CHAT_URL: `http://127.0.0.1:${modelServer.address().port}`,
    MDVAULT_EMBED_DELAY_MS: `${DAY_MS}`,
  });
  after(() => modelServer.close());

  test('a written answer says so, and one that needs the index says that it is still being built', async () => {
    const { ask, device } = await openChat(stage, { embedded: false });
    await ask('how acidic is the ground?');
    await device.page.getByText(/^This vault is still indexing.* Ask again shortly\.$/).waitFor();

    await ask('garden soil pH');
    await device.page.getByText('The north bed is at 6.2 [1].').waitFor();
    await device.page.getByText('Written by your server’s model').waitFor();
    await device.button('Source 1: Garden').waitFor();
    await device.assertAccessible();
    await device.shoot('chat-written');
  });
});
