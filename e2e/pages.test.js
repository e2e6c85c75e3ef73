import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DESKTOP, setStage, SMALL_PHONE } from './support/index.js';
import { ownNote } from '../server/sharing/__tests__/support.js';

const stage = setStage();

const DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="200"><script>document.title = 'ran'</script>
<rect width="640" height="200" fill="#9bc995"/><circle cx="520" cy="60" r="36" fill="#fef984"/></svg>`;
const BODY = `---
budget: private
---
The beds by the south wall get sun until five. %%Ask about the fence.%% See [[Seed list]] and ==test the soil== first. #garden

![[beds.svg|The beds]]

## This month

- [x] Order lime
- [ ] Measure the pH at https://example.com/${'a-very-long-address/'.repeat(5)}

> [!tip] Blueberries
> They want it sour: 4.5 to 5.5.

| Bed | Crop | Sown | Harvest | Neighbours | pH |
|---|---|---|---|---|--:|
| South | Tomatoes | February | September | Marigolds | 6.4 |

\`\`\`
lime = area * 0.15 // kilograms per square metre, spread in autumn
\`\`\`
`;

const gardenNote = () => ownNote(stage.server, BODY, { 'beds.svg': Buffer.from(DRAWING) }, 'Garden plan.md');

const visitor = async (url, viewport) => {
  const device = await stage.device({ path: '../health', ...(viewport && { viewport }) });
  await device.page.goto(url);
  return device;
};

const assertFits = async ({ page }) =>
  assert.equal(await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth), 0);

test('a one-view link refuses a wrong password, shows the note, and then says that it has expired', async () => {
  const { url } = await (await gardenNote()).link({ password: 'pw1', maxViews: 1 });
  const reader = await visitor(url);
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

  const next = await visitor(url);
  await next.heading('Link expired').waitFor();
  await next.shoot('link-expired');
});

test('a profile leads to its published notes, on a small phone and on a desktop', async () => {
  const { owner, publish } = await gardenNote();
  await publish();
  const bio = 'Notes from an allotment.\nMostly about soil.';
  await owner.ok('PATCH', '/account', { handle: 'gardener', displayName: 'The Gardener', bio });

  for (const [name, viewport] of Object.entries({ small: { ...SMALL_PHONE, height: 1100 }, wide: DESKTOP })) {
    const reader = await visitor(`${stage.server.url}/@gardener`, viewport);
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
  const { url } = await (await gardenNote()).publish();
  const reader = await visitor(url);
  await reader.page.goto(await reader.page.locator('img').evaluate(({ src }) => src));
  assert.equal(await reader.page.title(), '');
  assert.match(reader.problems.splice(0).join(), /Blocked script execution/);
});
