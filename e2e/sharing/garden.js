import assert from 'node:assert/strict';

import { ownNote } from '../../server/sharing/__tests__/support.js';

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

/** An owner and a note with private parts, an image, tasks, a callout, a wide table and code. */
export const gardenNote = (server) => ownNote(server, BODY, { 'beds.svg': Buffer.from(DRAWING) }, 'Garden plan.md');

export const assertFits = async ({ page }) =>
  assert.equal(await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth), 0);

/** A browser with no account and no app, at one of the server's pages. */
export const visitor = async (stage, url, viewport) => {
  const device = await stage.device({ path: '../health', ...(viewport && { viewport }) });
  await device.page.goto(url);
  return device;
};
