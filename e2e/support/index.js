import { after, afterEach, before } from 'node:test';

import { launchBrowser } from './browser.js';
import { openDevice } from './device.js';
import { startServer } from '../../server/__tests__/harness.js';

export { DESKTOP, PHONE, SMALL_PHONE } from './browser.js';
export { eventually } from '../../server/__tests__/eventually.js';
export { manyNotes, seedVault, textsOf, zipOf } from './vault.js';
export { PASSWORD } from '../../server/__tests__/harness.js';

/**
 * Gives a test file the real server and Chromium. MDVAULT_WEB names the web build, which is app/dist otherwise.
 * `stage.device({ account, path, ...contextOptions })` opens a profile. After each test its devices are closed, and
 * their consoles must have stayed clean.
 * @param {Record<string, string>} [env] the server's settings
 */
export const setStage = (env = {}) => {
  const devices = [];
  const stage = {
    async device(options) {
      devices.push(await openDevice(stage.browser, stage.server, options));
      return devices.at(-1);
    },
  };

  before(async () => {
    const { MDVAULT_WEB } = process.env;
    [stage.server, stage.browser] = await Promise.all([
      startServer({ ...(MDVAULT_WEB && { MDVAULT_WEB }), ...env }),
      launchBrowser(),
    ]);
  });
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));
  after(async () => {
    await stage.browser?.close();
    await stage.server?.close();
  });

  return stage;
};
