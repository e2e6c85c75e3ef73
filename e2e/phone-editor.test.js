import assert from 'node:assert/strict';
import { register } from 'node:module';
import { test } from 'node:test';

import { editorOn, seedNotes } from './editor/notes.js';
import { openWebView } from './editor/webView.js';
import { eventually, setStage } from './support/index.js';
import { createClient, createMemoryStorage, openReplica } from '../sdk/index.js';

register('./editor/appModules.js', import.meta.url);
const { createSession } = await import('../app/src/screens/Editor/modules/session.js');
const { WORDS } = await import('../app/src/modules/wording/index.js');

const DELAY_MS = 40;

const stage = setStage();

/** The phone's two halves: the app's own session and replica here in Node, and its exported web view in Chromium. */
const openOnPhone = async (t, bodies) => {
  const seeded = await seedNotes(stage.server, bodies);
  const [note] = seeded.notes;
  const vaultId = seeded.vault.id;
  const client = createClient({ session: seeded.account, url: stage.server.url });
  const replica = await openReplica({ account: seeded.account.email, client, storage: createMemoryStorage() });
  await replica.sync();

  const events = [];
  const session = createSession({
    deliver: (message) => webView.call('deliver', message),
    note: await replica.vault(vaultId).readNote(note.id),
    onEvent: (event) => events.push(event),
    replica,
    vaultId,
  });
  const webView = await openWebView(stage.browser, {
    actions: { onAsk: session.ask, onMessage: session.host.receive },
    delayMs: DELAY_MS,
    props: { labels: WORDS.editor.surface, look: { '--font-body': 'font-default', '--scale': 1 } },
  });
  const stop = session.start();
  t.after(async () => {
    stop();
    await session.flush();
    await Promise.all([webView.close(), replica.close()]);
    assert.deepEqual(webView.problems, []);
  });

  await webView.load();
  const editor = editorOn(webView.page);
  await editor.box.waitFor();

  const reaches = (body) =>
    eventually(async () => {
      await replica.sync();
      assert.equal((await seeded.read(note)).body, body);
    });
  return { ...seeded, editor, events, note, page: webView.page, reaches, replica, session, webView };
};

test('typing, suggestions and the formatting bar work across the bridge, with its own fonts', async (t) => {
  const { editor, page, reaches, session } = await openOnPhone(t, { 'A.md': '\uFEFFTo do\r\n', 'Soil.md': '' });
  await editor.append('read [[so');
  await editor.pick('Soil');
  session.host.run('format', 'task');

  await reaches('\uFEFFTo do\r\n- [ ] read [[Soil]]');
  assert.ok(await page.evaluate(() => [...document.fonts].some(({ status }) => status === 'loaded')));
});

test('a web view that is reloaded in mid-edit comes back with every word and the caret', async (t) => {
  const { editor, page, reaches, session, webView } = await openOnPhone(t, { 'A.md': 'start  end' });
  await editor.press('Control+Home', ...Array(6).fill('ArrowRight'));

  // These keystrokes are still on their way to the app when the page dies.
  const release = webView.holdUp();
  await page.keyboard.type('mid');
  await page.reload();
  assert.equal(session.host.text(), 'start  end');
  release();

  await editor.shows('start mid end');
  await editor.box.focus();
  await page.keyboard.type('dle');
  await reaches('start middle end');
});

test('an edit from another device that crosses typing on the bridge loses neither', async (t) => {
  const { editor, note, page, reaches, replica, rewrite, session, webView } = await openOnPhone(t, {
    'A.md': 'one\ntwo',
  });
  await editor.press('Control+End');
  const release = webView.holdDown();
  await rewrite(note, 'zero\none\ntwo');
  await replica.sync();
  await eventually(() => assert.equal(session.host.text(), 'zero\none\ntwo'));

  await page.keyboard.type(' and');
  release();
  await editor.shows('zero\none\ntwo and');
  await page.keyboard.type(' three');
  await reaches('zero\none\ntwo and three');
});

test('a large note crosses once, however much is typed', async (t) => {
  const body = 'A line of a long note.\n'.repeat(50_000);
  const { editor, reaches, webView } = await openOnPhone(t, { 'Long.md': body });
  await editor.append('a few more words');
  webView.setProps({ search: 'few' });

  await reaches(`${body}a few more words`);
  assert.ok(webView.bytesDown() < body.length * 1.1);
});

test('no link navigates the web view, and the preview survives a reload', async (t) => {
  const body =
    '[site](https://site.example) [[Soil#Lime]] [file](file:///notes) <a href="https://site.example">raw</a>';
  const { editor, events, page, webView } = await openOnPhone(t, { 'A.md': body });
  const address = page.url();
  webView.setProps({ preview: true });
  await editor.preview.waitFor();
  await page.reload();

  await editor.preview.getByRole('link', { name: 'site', exact: true }).tap();
  await editor.preview.locator('a.unresolved', { hasText: 'Soil' }).tap();
  await eventually(() =>
    assert.deepEqual(events, [
      { type: 'openAddress', url: 'https://site.example' },
      { anchor: 'Lime', target: 'Soil', type: 'openLink' },
    ]),
  );
  assert.equal(await editor.preview.locator('[href^="file:"]').count(), 0);
  assert.equal(page.url(), address);
});
