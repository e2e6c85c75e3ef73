import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openSearch } from './finding/search.js';
import { assertRevealed, watchRequests } from './finding/vault.js';
import { eventually, manyNotes, setStage, SMALL_PHONE, zipOf } from './support/index.js';
import { append, openOffline } from './support/offline.js';

const stage = setStage();

test('a word finds its note first, marked in the snippet, with no request to the server', async () => {
  const { device, field, leadsWith, results } = await openSearch(stage);
  const requests = watchRequests(device, /^\/search/);
  await device.heading('Search every word').waitFor();
  await device.assertAccessible();
  await device.shoot('search-guide');

  await field.pressSequentially('quart');
  await leadsWith('Quarterly plan');
  await field.pressSequentially('erly');
  await device.page.waitForURL(/query=quarterly/);
  assert.equal(await results.first().getByTestId('snippet').getByTestId('match').textContent(), 'quarterly');
  const mark = results.first().getByTestId('title').getByTestId('match');
  assert.equal(await mark.evaluate((span) => getComputedStyle(span).backgroundColor), 'rgb(254, 249, 132)');
  await results.first().getByText('Work/Quarterly plan.md').waitFor();
  assert.deepEqual(requests, []);
  await device.assertAccessible();

  await field.fill('zeppelin');
  await device.text('No matches').waitFor();
  await device.assertAccessible();
  await device.shoot('search-none');
});

test('a result opens its note at the match, even far down a list, and is remembered as a recent search', async () => {
  const items = Array.from({ length: 300 }, (_, n) => `- item ${n}`);
  const notes = { 'Packing.md': [...items, '- the brass sextant'].join('\r\n') };
  const { device, field, lists, results } = await openSearch(stage, { notes, viewport: SMALL_PHONE });

  await field.fill('sextant');
  await results.click();
  await assertRevealed(device, 'the brass sextant');

  await device.button('Back').click();
  await lists(['Packing']);
  await device.button('Clear').click();
  await device.page.waitForURL(/search$/);
  await device.page.reload();
  await device.button('sextant').click();
  await lists(['Packing']);
  await device.button('Clear').click();
  await device.button('Clear recent searches').click();
  await device.heading('Recent searches').waitFor({ state: 'hidden' });
});

test('offline, the vault’s search bar leads to results that include an unsent edit and outlast a reload', async () => {
  const { device } = await openOffline(stage, { 'Plan.md': 'Sow peas', 'Shed.md': 'Oil the shears' });
  await append(device, 'Plan', ' and kohlrabi');
  const result = device.page.getByTestId('result');

  for (const [word, snippet] of [
    ['shears', 'Oil the shears'],
    ['kohlrabi', 'Sow peas and kohlrabi'],
  ]) {
    await device.tab('Notes').click();
    await device.field('Find a note').fill(word);
    await device.row(`Search for “${word}”`).click();
    await result.getByText(snippet).waitFor();
  }
  await device.page.reload();
  await result.getByText('Sow peas and kohlrabi').waitFor();
});

test('the guide starts a filter, and the vault’s own tags and folders finish it', async () => {
  const notes = {
    'Beds.md': 'Last frost in May #garden',
    'Old journal/May.md': 'The frost did not last',
    'Freezer.md': 'Scrape off the <b>frost</b> #kitchen',
  };
  const { device, field, lists, results } = await openSearch(stage, { notes });

  await device.row('tag:garden').click();
  await device.button('kitchen').waitFor();
  await device.assertAccessible();
  await device.page.keyboard.type('ga');
  await device.button('kitchen').waitFor({ state: 'hidden' });
  await device.button('garden').click();
  await device.page.keyboard.type('frost');
  assert.equal(await field.inputValue(), 'tag:garden frost');
  await lists(['Beds']);

  await field.fill('frost path:jou');
  await device.button('Old journal').click();
  assert.equal(await field.inputValue(), 'frost path:"Old journal" ');
  await lists(['May']);
  await field.fill('"last frost"');
  await lists(['Beds']);
  await field.fill('scrape');
  await results.getByText('Scrape off the <b>frost</b>').waitFor();
});

test('results follow the notes as they change elsewhere', async () => {
  const { account, documents, field, lists, vault } = await openSearch(stage, { notes: { 'Old.md': 'damson jam' } });
  await field.fill('damson');
  await lists(['Old']);

  await account.save(documents['Old.md'], 'plum jam');
  await account.addNote(vault, 'New.md', 'damson gin');
  await lists(['New']);
});

test('a large vault shows how far indexing has got, and scrolls on to its hundred best matches', async () => {
  const { account, device, field, results, vault } = await openSearch(stage, { notes: {} });
  const words = Array.from({ length: 2000 }, (_, n) => `word${n}`).join(' ');
  await field.fill('quince');
  await device.text('No matches').waitFor();

  const progress = device.page.getByRole('progressbar', { name: /^Indexing on this device · \d+ notes to go$/ });
  await Promise.all([
    progress.waitFor(),
    account.ok('POST', `/vaults/${vault.id}/import`, zipOf(manyNotes(450, ` quince ${words}`))),
  ]);
  await results.first().waitFor();
  await device.page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await device.text('The best 20 matches').waitFor();

  await results.first().hover();
  await eventually(async () => {
    await device.page.mouse.wheel(0, 2000);
    assert.ok(await device.text('The best 100 matches').isVisible());
  });
});
