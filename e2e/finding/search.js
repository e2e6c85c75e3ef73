import assert from 'node:assert/strict';

import { openTab } from './vault.js';
import { eventually } from '../support/index.js';

/** `openTab` at Search, with the ways to use that screen. */
export const openSearch = async (stage, options) => {
  const opened = await openTab(stage, 'search', options);
  const field = opened.device.field('Search this vault');
  const results = opened.device.page.getByTestId('result');
  const titles = () => results.getByTestId('title').allTextContents();
  await field.waitFor();

  return {
    ...opened,
    field,
    results,
    leadsWith: (title) => eventually(async () => assert.equal((await titles())[0], title)),
    lists: (expected) => eventually(async () => assert.deepEqual(await titles(), expected)),
  };
};
