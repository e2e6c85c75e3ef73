import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { openSearch } from './finding/search.js';
import { assertRevealed, EMBED_AT_ONCE, holdNextPost, setPlanQuietly, watchRequests } from './finding/vault.js';
import { setStage } from './support/index.js';

const ACIDITY = 'how acidic is the ground?';
const EMBED_DELAY_MS = 600_000;

const openByMeaning = async (stage, options) => {
  const opened = await openSearch(stage, { embedded: true, plan: 'pro', ...options });
  await opened.device.radio('Meaning').click();
  return opened;
};

describe('with every note embedded', () => {
  const stage = setStage(EMBED_AT_ONCE);

  test('a Free user who picks the semantic mode is offered Pro with no request made, and has it on upgrading', async () => {
    const { device, field, leadsWith } = await openSearch(stage);
    const requests = watchRequests(device, /^\/search|\/index$/);
    await field.fill(ACIDITY);

    await device.radio('Meaning · Pro').click();
    await device.heading('Upgrade to Pro').waitFor();
    await device.button('Close').click();
    assert.ok(await device.radio('Keywords').isChecked());
    await device.page.waitForURL(/query=/);
    await device.button('Search by meaning').click();
    await device.button('Get Pro').waitFor();
    assert.deepEqual(requests, []);

    await device.button('Get Pro').click();
    await leadsWith('Garden');
    assert.ok(await device.radio('Meaning').isChecked());
    assert.ok(requests.includes('/search/semantic'));
  });

  test('a question in other words finds its passage, and an unrelated one finds nothing', async () => {
    const { device, field, leadsWith, results } = await openByMeaning(stage);
    await device.heading('Search by meaning').waitFor();
    await device.shoot('meaning-guide');

    await field.fill(ACIDITY);
    await leadsWith('Garden');
    await device.assertAccessible();
    await device.shoot('meaning-results');
    await results.first().click();
    await assertRevealed(device, 'Tested the garden soil pH');

    await device.button('Back').click();
    await field.fill('who won the battle of Trafalgar?');
    await device.text('No matches').waitFor();
    await device.button('Search by keywords').click();
    assert.ok(await device.radio('Keywords').isChecked());
  });

  test('a late reply does not replace a newer one', async () => {
    const { device, field, leadsWith, results } = await openByMeaning(stage);
    const slow = await holdNextPost(device, '/search/semantic', { deaf: true });
    await field.fill(ACIDITY);
    await slow.begun();
    await field.fill('how do I make bread?');
    await leadsWith('Sourdough');

    await slow.release();
    await results.first().click();
    await assertRevealed(device, 'Feed the starter');
  });

  test('a time-out offers a retry', async () => {
    const { device, field, leadsWith } = await openByMeaning(stage);
    await device.page.clock.install();
    const stuck = await holdNextPost(device, '/search/semantic');
    await field.fill(ACIDITY);
    await stuck.begun();
    await device.page.clock.fastForward(15_000);

    await device.text('The server took too long to answer.').waitFor();
    await device.assertAccessible();
    await device.button('Try again').click();
    await leadsWith('Garden');
    await device.button('Try again').waitFor({ state: 'hidden' });
  });

  test('offline, keyword results stand in until the server is back', async () => {
    const { device, field, leadsWith, lists } = await openByMeaning(stage);
    await field.fill('slugs');
    await leadsWith('Garden');
    await device.tab('Notes').click();
    await device.heading('Recent').waitFor();
    await device.tab('Search').click();

    await device.setOffline(true);
    await device.text('You are offline, and search by meaning needs your server.').waitFor();
    await device.text('1 keyword match').waitFor();
    await lists(['Garden']);
    await device.assertAccessible();
    await device.shoot('meaning-offline');

    await field.fill('making bread');
    await device.setOffline(false);
    await leadsWith('Sourdough');
  });

  test('when the server refuses a plan that has lapsed, Pro is offered and keywords take over', async () => {
    const { account, device, field, lists } = await openByMeaning(stage);
    const request = await holdNextPost(device, '/search/semantic');
    // So that the refusal is the first that this device hears of it.
    await device.context.route('**/sync/heads', () => {});
    await device.tab('Notes').click();
    await device.heading('Recent').waitFor();
    await device.tab('Search').click();
    await field.fill('slugs');
    await request.begun();
    await setPlanQuietly(stage, account, 'free');
    await request.release();

    await device.heading('Upgrade to Pro').waitFor();
    await device.button('Close').click();
    await device.radio('Meaning · Pro').waitFor();
    await lists(['Garden']);
  });

  test('notes that are close in meaning are listed beside the backlinks', async () => {
    const notes = {
      'Sourdough.md': 'Feed the starter with flour and water, proof the loaf overnight, and bake it in a hot oven.',
      'Baguettes.md': 'Knead the bread dough, let it rise twice, and bake with steam for a crisp crust.',
      'Car.md': 'The mechanic says that the front brake pads are worn.',
    };
    const { device, documents, path } = await openSearch(stage, { embedded: true, notes, plan: 'pro' });
    await device.visit(`${path}/notes/${documents['Sourdough.md'].id}`);
    await device.page.getByRole('button', { name: /backlinks/i }).click();

    await device.row('Baguettes').waitFor();
    assert.equal(await device.row('Car').count(), 0);
    await device.row('Baguettes').click();
    await device.field('Note text').getByText('Knead the bread dough').waitFor();
  });
});

describe('while the server is indexing', () => {
  const stage = setStage({ ...EMBED_AT_ONCE, MDVAULT_EMBED_DELAY_MS: `${EMBED_DELAY_MS}` });

  test('its progress shows, and results arrive by themselves', async () => {
    const { device, field, leadsWith } = await openByMeaning(stage, { embedded: false });
    const progress = device.page.getByRole('progressbar', { name: /^Indexing on your server · \d+ notes to go$/ });
    await field.fill(ACIDITY);
    await progress.waitFor();
    await device.page.getByText('Some notes are not indexed yet.').waitFor();
    await device.assertAccessible();
    await device.shoot('meaning-indexing');

    stage.server.travel(EMBED_DELAY_MS);
    await stage.server.app.jobs.drain();
    await leadsWith('Garden');
    await progress.waitFor({ state: 'hidden' });
  });
});

describe('with a model that cannot load', () => {
  const stage = setStage({ ...EMBED_AT_ONCE, MDVAULT_MODEL: import.meta.dirname });

  test('search says why, and keywords stand in', async () => {
    const { device, field, lists } = await openByMeaning(stage, { embedded: false });
    await field.fill('slugs');

    await lists(['Garden']);
    await device.page.getByRole('alert').getByText('The search model could not be read from its folder').waitFor();
    await device.assertAccessible();
    await device.shoot('meaning-no-model');
  });
});
