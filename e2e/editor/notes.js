import assert from 'node:assert/strict';

import { eventually, seedVault } from '../support/index.js';

/** The editor's controls on a page, whether that is the web app or a phone's web view. */
export const editorOn = (page) => {
  const box = page.getByRole('textbox', { name: 'Note text' }).filter({ visible: true });

  const editor = {
    box,
    preview: page.getByRole('document', { name: 'Note preview' }).filter({ visible: true }),
    option: (name) => page.getByRole('option').filter({ has: page.getByText(name, { exact: true }) }),

    /** The lines that are drawn. */
    text: () =>
      box.evaluate((content) => {
        const lines = [...content.querySelectorAll('.cm-line')];
        return lines.map((line) => (line.querySelector('.cm-placeholder') ? '' : line.textContent)).join('\n');
      }),
    shows: (text) => eventually(async () => assert.equal(await editor.text(), text)),

    /** Presses keys, such as `Control+End`, one after another. */
    async press(...keys) {
      for (const key of keys) await box.press(key);
    },
    async append(text) {
      await editor.press('Control+End');
      await page.keyboard.type(text);
    },

    /** Picks a suggestion with a tap. The list ignores taps in the instant after it opens, so this repeats. */
    async pick(name) {
      await editor.option(name).waitFor();
      await eventually(async () => {
        await editor.option(name).click({ timeout: 2000 });
        await editor.option(name).waitFor({ state: 'detached', timeout: 1000 });
      });
    },
  };
  return editor;
};

/** `seedVault` with its notes as a list, and the ways to read and write one on the server. */
export const seedNotes = async (server, bodies, options) => {
  const { account, documents, vault } = await seedVault(server, bodies, options);

  const read = (note) => account.ok('GET', `/documents/${note.id}`);
  return {
    account,
    notes: Object.values(documents),
    vault,
    read,
    pathOf: (note) => `vaults/${vault.id}/notes/${note.id}`,
    /** Waits until the server holds `body` for a note. */
    holds: (note, body) => eventually(async () => assert.equal((await read(note)).body, body)),
    /** Writes a note as another device would. */
    rewrite: async (note, body) => account.save(await read(note), body),
  };
};

/** Seeds a vault and opens its first note on a new device. */
export const openFirstNote = async (stage, bodies, options) => {
  const seeded = await seedNotes(stage.server, bodies);
  const [note] = seeded.notes;
  const device = await stage.device({ account: seeded.account, path: seeded.pathOf(note), ...options });
  const editor = editorOn(device.page);
  await editor.box.waitFor();
  return { ...seeded, device, editor, note, page: device.page };
};
