import assert from 'node:assert/strict';

import { household } from '../../server/semantic/__tests__/support.js';
import { eventually, seedVault } from '../support/index.js';

/** Settings for a server that embeds each note as soon as it is saved. */
export const EMBED_AT_ONCE = { MDVAULT_EMBED_DELAY_MS: '0', MDVAULT_EMBED_THREADS: '1' };

/**
 * A device at one tab of a new vault.
 * @param {{ notes?: object, plan?: string, embedded?: boolean }} [options] `embedded` waits for the server's model
 */
export const openTab = async (stage, tab, { embedded, notes = household.notes, plan, ...options } = {}) => {
  const seeded = await seedVault(stage.server, notes, { plan });
  const { account, path, vault } = seeded;
  if (embedded) {
    await eventually(async () =>
      assert.equal((await account.ok('GET', `/vaults/${vault.id}/index`)).semanticPending, 0),
    );
  }
  const session = await stage.server.signIn(account.email);
  return { ...seeded, device: await stage.device({ account: session, path: `${path}/${tab}`, ...options }) };
};

/** Changes a plan in the database, with no word to the account's devices. */
export const setPlanQuietly = (stage, { user }, plan) =>
  stage.server.app.db.updateTable('users').set({ plan }).where('id', '=', user.id).execute();

/** The paths that the page requests from now on and that match `pattern`. */
export const watchRequests = ({ page }, pattern) => {
  const paths = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pattern.test(pathname)) paths.push(pathname);
  });
  return paths;
};

/** Holds the page's next POST to an address ending in `ending`, as a slow network would, until it is let go or lost. */
export const holdNextPost = async ({ page }, ending, { deaf = false } = {}) => {
  await page.evaluate(
    (hold) => {
      const { fetch } = window;
      delete window.held;
      window.fetch = async (url, { signal, ...request } = {}) => {
        if (request.method !== 'POST' || !url.endsWith(hold.ending)) return fetch(url, { signal, ...request });
        window.fetch = fetch;
        await new Promise((release, lose) => {
          window.held = { lose, release };
          if (!hold.deaf) signal.addEventListener('abort', lose);
        });
        const response = await fetch(url, request);
        await response.clone().text();
        window.held.isAnswered = true;
        return response;
      };
    },
    { deaf, ending },
  );
  return {
    begun: () => page.waitForFunction(() => window.held),
    lose: () => page.evaluate(() => window.held.lose(new TypeError('Failed to fetch'))),
    async release() {
      await page.evaluate(() => window.held.release());
      await page.waitForFunction(() => window.held.isAnswered);
    },
  };
};

/** Waits until the editor shows `text` as the marked passage, inside the window. */
export const assertRevealed = ({ page }, text) =>
  eventually(async () => {
    const { y, height } = await page.locator('.md-revealed', { hasText: text }).boundingBox();
    assert.ok(y > 0 && y + height < page.viewportSize().height);
  });
