import assert from 'node:assert/strict';
import { test } from 'node:test';

import { zipSync } from 'fflate';

import { editorOn, openFirstNote, seedNotes } from './editor/notes.js';
import { eventually, setStage } from './support/index.js';

const stage = setStage();

const PICTURE = '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="30"><rect width="40" height="30"/></svg>';
const FILLER = 'filler\n\n'.repeat(200);

const assertInView = (locator) =>
  eventually(async () => {
    const { y } = await locator.boundingBox();
    assert.ok(y > 0 && y < 400, `at ${y}`);
  });

const assertWidths = (images, widths) =>
  eventually(async () =>
    assert.deepEqual(await images.evaluateAll((all) => all.map((one) => one.naturalWidth)), widths),
  );

test('the preview renders tables and code, ticks tasks, and runs no HTML', async () => {
  const rest =
    '\r\n\r\n| a | b |\r\n|---|---|\r\n| 1 | 2 |\r\n\r\n```\r\ncode\r\n```\r\n\r\n<img src=x onerror="window.ran=1">';
  const { device, editor, holds, note, page } = await openFirstNote(stage, { 'A.md': `- [ ] one\r\n- [ ] two${rest}` });
  await device.button('Preview').tap();
  await editor.preview.getByRole('cell', { name: '2' }).waitFor();
  await editor.preview.getByRole('checkbox', { name: 'two' }).tap();

  await holds(note, `- [ ] one\r\n- [x] two${rest}`);
  assert.equal(await page.evaluate(() => window.ran), undefined);
  await device.assertAccessible();
});

test('vault images show, also offline, and a remote image is fetched only on a tap', async () => {
  const { account, notes, pathOf, vault } = await seedNotes(stage.server, {
    'Trips/A.md':
      '![[map.svg]]\n\n![route](../files/map.svg)\n\n![[lost.png]]\n\n![view](https://pictures.example/view.svg)',
  });
  await account.ok(
    'POST',
    `/vaults/${vault.id}/import`,
    Buffer.from(zipSync({ 'files/map.svg': Buffer.from(PICTURE) })),
    {
      'content-type': 'application/zip',
    },
  );
  const device = await stage.device({ account, path: pathOf(notes[0]) });
  const { box, preview } = editorOn(device.page);
  let fetched = 0;
  await device.context.route('https://pictures.example/**', (route) => {
    fetched += 1;
    return route.fulfill({ body: PICTURE, contentType: 'image/svg+xml' });
  });

  await assertWidths(box.locator('img[src]'), [40, 40]);
  await device.button('Preview').tap();
  await preview.getByText('lost.png (not in this vault)').waitFor();
  await assertWidths(preview.locator('img'), [40, 40]);
  assert.equal(fetched, 0);
  await preview.getByText('view (pictures.example)').tap();
  await assertWidths(preview.locator('img'), [40, 40, 40]);

  await device.installed();
  await device.setOffline(true);
  await device.page.reload();
  await assertWidths(preview.locator('img'), [40, 40]);
});

test('a link opens its note at the heading, from the editor and from the preview', async () => {
  const { device, editor } = await openFirstNote(stage, {
    'A.md': 'Read [[Soil#Lime and ash|this]].',
    'Garden/Soil.md': `${FILLER}## Lime and ash\n\n${FILLER}`,
  });
  await editor.box.locator('.md-link').tap();
  await assertInView(editor.box.getByText('Lime and ash').first());

  await device.button('Back').tap();
  await device.button('Preview').tap();
  await editor.preview.getByRole('link', { name: 'this' }).tap();
  await assertInView(device.heading('Lime and ash'));
});

test('an unresolved link is dimmed, and a tap creates its note beside this one', async () => {
  const { account, device, editor, note, page } = await openFirstNote(stage, { 'Garden/A.md': 'Try [[Compost]] soon' });
  await editor.box.locator('.md-missing').tap();
  await device.heading('Compost').waitFor();
  await page.getByRole('toolbar', { name: 'Formatting' }).waitFor();
  await page.keyboard.type('Turn it weekly');
  await device.button('Back').tap();

  await editor.box.locator('.md-link:not(.md-missing)').waitFor();
  await eventually(async () => {
    const [{ toDocId }] = await account.ok('GET', `/documents/${note.id}/links`);
    const { body, path } = await account.ok('GET', `/documents/${toDocId}`);
    assert.deepEqual({ body, path }, { body: 'Turn it weekly', path: 'Garden/Compost.md' });
  });
});

test('backlinks show the line that links, and open the note there', async () => {
  const { device, editor, page } = await openFirstNote(stage, {
    'Soil.md': 'Acid',
    'Diary.md': `${FILLER}- Tested the [[Soil|beds]] today\n\n${FILLER}`,
    'Code.md': '`[[Soil]]`',
  });
  await device.button('Backlinks 1').tap();
  await page.getByText('Tested the beds today').waitFor();
  await device.assertAccessible();
  await device.row('Diary').tap();

  await assertInView(editor.box.locator('.md-revealed').first());
  assert.equal((await editor.box.locator('.md-revealed').allTextContents()).join(''), '[[Soil|beds]]');
});

test('the graph is limited by hops, pans, zooms and opens a note', async () => {
  const { device, page } = await openFirstNote(stage, {
    'A.md': '[[B]]',
    'B.md': '[[C]]',
    'C.md': '[[D]]',
    'D.md': '[[E]]',
    'E.md': '',
  });
  const settled = () => page.locator('[aria-label="Graph of linked notes"][aria-busy="false"]').waitFor();
  const gap = async () => {
    const [a, b] = [await device.button('A').boundingBox(), await device.button('B').boundingBox()];
    return Math.hypot(a.x - b.x, a.y - b.y);
  };

  await device.button('More').tap();
  await device.row('Show in graph').tap();
  await device.text('2 notes, 1 link around A').waitFor();
  await device.radio('3 hops').tap();
  await device.text('4 notes, 3 links around A').waitFor();
  await device.radio('All').tap();
  await device.text('5 notes, 4 links').waitFor();
  await settled();
  await device.assertAccessible();

  const before = await device.button('C').boundingBox();
  await page.mouse.move(before.x + 4, before.y + 4);
  await page.mouse.down();
  await page.mouse.move(before.x - 8, before.y - 12, { steps: 2 });
  await page.mouse.up();
  const after = await device.button('C').boundingBox();
  assert.deepEqual([after.x - before.x, after.y - before.y].map(Math.round), [-12, -16]);

  const wide = await gap();
  await device.button('Zoom out').tap();
  await eventually(async () => assert.ok((await gap()) < wide * 0.7));

  await device.button('Fit to screen').tap();
  await device.button('D').tap();
  await editorOn(page).shows('[[E]]');
});
