import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import axe from 'axe-core';

import { PHONE } from './browser.js';
import { PATIENCE_MS } from '../../server/__tests__/eventually.js';

const REPAINT_MS = 400;
// Chromium itself logs every request that fails or is refused. Those are the network's news, not the app's faults.
const NETWORK_LOG = /^Failed to load resource|^WebSocket connection to .* failed/;
const SERIOUS = new Set(['serious', 'critical']);

/** The control of that role and exact name that a user can see. Screens under a sheet are left out. */
const control = (page, role) => (name) => page.getByRole(role, { name, exact: true }).filter({ visible: true });

/** A browser profile of its own, as a separate phone would be. With `account` it starts signed in. */
export const openDevice = async (browser, server, { account, path = '', ...options } = {}) => {
  const context = await browser.newContext({ hasTouch: true, locale: 'en-US', viewport: PHONE, ...options });
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !NETWORK_LOG.test(message.text()))
      problems.push(message.text());
  });

  if (account) {
    const { accessToken, refreshToken, user } = account;
    await page.goto(`${server.url}/health`);
    const session = JSON.stringify({ accessToken, refreshToken, server: server.url, user });
    await page.evaluate((json) => localStorage.setItem('mdvault.session', json), session);
  }

  const device = {
    context,
    page,
    problems,
    button: control(page, 'button'),
    field: control(page, 'textbox'),
    heading: control(page, 'heading'),
    radio: control(page, 'radio'),
    tab: control(page, 'tab'),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    /** A list row or card, by one of its lines. */
    row: (title) => page.getByRole('button').filter({ has: page.getByText(title, { exact: true }), visible: true }),

    /** Opens one of the app's pages, such as `vaults/<id>/notes/<id>`. */
    visit: (to = '') => page.goto(`${server.url}/app/${to}`),

    /** Waits until the service worker holds the app, so that it can start with no network. */
    installed: () => page.waitForFunction(() => navigator.serviceWorker.controller),

    setOffline: (offline) => context.setOffline(offline),

    /** Chooses a row of the sheet that is open, and waits for that sheet to go. */
    async choose(name) {
      const option = page.getByRole('dialog').getByRole('button', { name }).first();
      const element = await option.elementHandle();
      await element.click();
      await element.waitForElementState('hidden');
    },

    /** Runs `start`, and gives the file that it downloads. */
    async download(start) {
      const [file] = await Promise.all([page.waitForEvent('download'), start()]);
      return { bytes: await readFile(await file.path()), name: file.suggestedFilename() };
    },

    /** Presses a button that opens the file picker, and picks `files`: an object of names and contents. */
    async pickFiles(button, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), device.button(button).click()]);
      const mimeType = 'application/octet-stream';
      await chooser.setFiles(
        Object.entries(files).map(([name, data]) => ({ buffer: Buffer.from(data), mimeType, name })),
      );
    },

    async signIn(email, password) {
      await device.field('E-mail').fill(email);
      await device.field('Password').fill(password);
      await device.button('Sign in').click();
    },

    /** Creates an account through the form. */
    async signUp(email, password) {
      await device.radio('Create account').click();
      await device.field('E-mail').fill(email);
      await device.field('Password').fill(password);
      await device.button('Create account').click();
    },

    async assertAccessible() {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
      const serious = violations.filter(({ impact }) => SERIOUS.has(impact));
      assert.deepEqual(
        serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`)),
        [],
      );
    },

    /** Saves `<name>-light.png` and `<name>-dark.png` when MDVAULT_SHOTS names a folder. */
    async shoot(name) {
      if (!process.env.MDVAULT_SHOTS) return;
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(REPAINT_MS);
        await page.screenshot({ path: join(process.env.MDVAULT_SHOTS, `${name}-${colorScheme}.png`) });
      }
    },

    /** Closes the profile, and fails if the app wrote an error or a warning to the console. */
    async close() {
      await context.close();
      assert.deepEqual(problems, []);
    },
  };

  await device.visit(path);
  return device;
};
