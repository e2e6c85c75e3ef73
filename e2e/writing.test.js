import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openFirstNote } from './editor/notes.js';
import { eventually, setStage, SMALL_PHONE } from './support/index.js';
import { LIMITS } from '../core/index.js';

const stage = setStage();

const paste = (editor, text) =>
  editor.box.evaluate((content, pasted) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', pasted);
    content.dispatchEvent(new ClipboardEvent('paste', { bubbles: true, cancelable: true, clipboardData }));
  }, text);

test('lists continue and end, and the formatting bar edits, undoes and redoes', async () => {
  const { device, editor, holds, note, page } = await openFirstNote(stage, { 'List.md': '' });
  await editor.append('1. one\ntwo\n\n\nmilk');
  await device.button('Task').tap();
  await page.keyboard.type('\neggs');
  await device.button('Bold').tap();
  await editor.shows('1. one\n2. two\n\n- [ ] milk\n- [ ] **eggs**');
  await device.assertAccessible();

  await device.button('Undo').tap();
  await editor.shows('1. one\n2. two\n\n- [ ] milk\n- [ ] eggs');
  await device.button('Redo').tap();
  await editor.box.locator('.md-box').first().tap();
  await holds(note, '1. one\n2. two\n\n- [x] milk\n- [ ] **eggs**');
  await device.text('Saved').waitFor();
});

test('[[ suggests notes and their headings, and # suggests tags', async () => {
  const { device, editor, holds, note, page } = await openFirstNote(stage, {
    'Today.md': '',
    'Garden/Soil test.md': '# Acidity\n#garden/soil',
  });
  await editor.append('See [[soil');
  await editor.option('Soil test').waitFor();
  await device.assertAccessible();
  await editor.pick('Soil test');
  await page.keyboard.type(' [[Soil test#ac');
  await editor.pick('Acidity');
  await page.keyboard.type(' #gar');
  await editor.pick('#garden/soil');

  await holds(note, 'See [[Soil test]] [[Soil test#Acidity]] #garden/soil ');
});

test('frontmatter is folded, opens on a tap, and is marked while it is invalid', async () => {
  const { device, editor, holds, note, page } = await openFirstNote(stage, { 'A.md': '---\nstatus: draft\n---\nBody' });
  await editor.shows('Body');
  await device.button('Properties status').tap();
  await editor.shows('---\nstatus: draft\n---\nBody');

  await editor.press('Control+Home', 'ArrowDown', 'End');
  await page.keyboard.type(': [');
  await page.getByText(/^Invalid YAML: .* on line 2$/).waitFor();
  await holds(note, '---\nstatus: draft: [\n---\nBody');
  await device.assertAccessible();
});

test('a note saved by Windows keeps its byte-order mark and line ends', async () => {
  const { editor, holds, note, page } = await openFirstNote(stage, { 'A.md': '\uFEFF# Plan\r\n\r\n- one\r\nend' });
  await editor.shows('# Plan\n\n- one\nend');
  await editor.press('Control+Home', 'ArrowDown', 'ArrowDown', 'End');
  await page.keyboard.type('!\n');
  await paste(editor, 'a\r\nb');

  await holds(note, '\uFEFF# Plan\r\n\r\n- one!\r\n- a\r\nb\r\nend');
});

test('find counts the matches and steps through them', async () => {
  const body = `Pear\n${'filler\n'.repeat(300)}pear and a pear`;
  const { device, editor } = await openFirstNote(stage, { 'A.md': body });
  await editor.press('Control+f');
  await device.field('Find in note').fill('pear');
  await device.text('1 of 3').waitFor();
  await device.button('Next match').tap();
  await device.text('2 of 3').waitFor();
  await editor.box.getByText('pear and a pear').waitFor();
  await device.assertAccessible();

  await device.field('Find in note').fill('quince');
  await device.text('No matches').waitFor();
});

test('the caret stays above the formatting bar when the keyboard takes half of a small screen', async () => {
  const { editor, page } = await openFirstNote(stage, { 'A.md': 'line\n'.repeat(80) }, { viewport: SMALL_PHONE });
  const assertCaretClear = () =>
    eventually(async () => {
      const bar = await page.getByRole('toolbar', { name: 'Formatting' }).boundingBox();
      const caret = await page.evaluate(() => getSelection().getRangeAt(0).getBoundingClientRect().toJSON());
      assert.ok(caret.top > 56 && caret.bottom <= bar.y, `caret at ${caret.bottom}, bar at ${bar.y}`);
    });

  await editor.append('last');
  await page.setViewportSize({ ...SMALL_PHONE, height: 300 });
  await assertCaretClear();
  await page.keyboard.type('\n\n\nfurther');
  await assertCaretClear();
});

test('what was typed in the last second is kept on leaving, and on reloading', async () => {
  const { device, editor, holds, note, page, pathOf } = await openFirstNote(stage, { 'A.md': '' });
  await editor.append('left');
  await device.button('Back').tap();
  await holds(note, 'left');

  await device.visit(pathOf(note));
  await editor.append(', reloaded');
  await page.reload();
  await editor.shows('left, reloaded');
  await holds(note, 'left, reloaded');
});

test('a long note reopens where it was left', async () => {
  const lines = Array.from({ length: 400 }, (_, n) => `Line ${n}`);
  const { device, editor, page } = await openFirstNote(stage, { 'Long.md': lines.join('\n\n') });
  const last = editor.box.getByText('Line 399');

  // The place is recorded once scrolling has rested, which nothing on screen tells.
  await eventually(async () => {
    await editor.press('Control+End');
    await page.waitForTimeout(1000);
    await page.reload();
    await device.button('History').waitFor();
    await last.waitFor({ timeout: 5000 });
  });
});

test('a padded table is drawn compactly, except at the caret, and keeps its text', async () => {
  const table = '| Bed      | pH  |\n|----------|-----|\n| North    | 6.5 |';
  const { editor, holds, note } = await openFirstNote(stage, { 'Beds.md': table });
  await editor.shows('| Bed | pH  |\n|---|---|\n| North | 6.5 |');

  await editor.append('!');
  await editor.shows('| Bed | pH  |\n|---|---|\n| North    | 6.5 |!');
  await holds(note, `${table}!`);
});

test('a save that fails says so, holds the user back, and succeeds once there is room', async () => {
  const { device, editor, holds, note, page } = await openFirstNote(stage, { 'A.md': 'kept' });
  await device.text('Saved').waitFor();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.isFull = true;
    IDBObjectStore.prototype.put = function (...input) {
      if (window.isFull) throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
      return put.apply(this, input);
    };
  });

  await editor.append(' and more');
  await device.text('Not saved').waitFor();
  await device.button('Back').tap();
  await device.button('Keep editing').tap();

  await page.evaluate(() => (window.isFull = false));
  await page.getByRole('button', { name: /^Not saved\./ }).tap();
  await holds(note, 'kept and more');
});

test('a note at the size limit refuses more with a message, and still takes deletions and lists', async () => {
  const ending = '\n- end';
  const body = `${'x'.repeat(63)}\n`.repeat(LIMITS.noteBytes / 64).slice(0, -ending.length) + ending;
  const { editor, note, page, read } = await openFirstNote(stage, { 'Large.md': body });
  await editor.append('é');
  await page.getByText(/A note can hold at most 5 MB/).waitFor();

  await editor.press('Control+Home', 'Shift+End', 'Backspace');
  await editor.append('\nnext');
  await eventually(async () => assert.match((await read(note)).body.slice(-20), /\n- end\n- next$/));
});

test('an edit from another device appears without moving the caret', async () => {
  const { editor, holds, note, page, rewrite } = await openFirstNote(stage, { 'A.md': 'first\n\nlast' });
  await editor.press('Control+End', 'ArrowLeft', 'ArrowLeft');
  await rewrite(note, 'a new start\nfirst\n\nlast');
  await editor.shows('a new start\nfirst\n\nlast');

  await page.keyboard.type('te');
  await holds(note, 'a new start\nfirst\n\nlatest');
  await editor.press('Control+z', 'Control+z');
  await editor.shows('a new start\nfirst\n\nlast');
});

test('a note is renamed from its title and deleted from its menu', async () => {
  const { device, editor, note, read } = await openFirstNote(stage, { 'Draft.md': 'text' });
  await editor.append(' typed just now');
  await device.heading('Draft').tap();
  await device.field('Name').fill('Essay');
  await device.button('Rename').tap();
  await device.heading('Essay').waitFor();
  await eventually(async () => {
    const { body, path } = await read(note);
    assert.deepEqual({ body, path }, { body: 'text typed just now', path: 'Essay.md' });
  });

  await device.button('More').tap();
  await device.row('Delete').tap();
  await device.button('Undo').waitFor();
  await editor.box.waitFor({ state: 'detached' });
});
