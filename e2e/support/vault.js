import assert from 'node:assert/strict';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { eventually } from '../../server/__tests__/eventually.js';

/** A new account with one vault that holds `notes`, an object of paths and texts. */
export const seedVault = async (server, notes = {}, { name = 'Notes', plan } = {}) => {
  const account = await server.signUp({ plan });
  const vault = await account.addVault(name);
  const documents = {};
  for (const [path, body] of Object.entries(notes)) documents[path] = await account.addNote(vault, path, body);

  /** What the server holds now, as an object of paths and texts. */
  const onServer = async () => {
    const { bytes } = await account.call('GET', `/vaults/${vault.id}/export`);
    return textsOf(bytes);
  };

  const serverHolds = (expected) => eventually(async () => assert.deepEqual(await onServer(), expected));

  return { account, serverHolds, documents, onServer, path: `vaults/${vault.id}`, vault };
};

/** A zip of an object of paths and texts. */
export const zipOf = (files) =>
  Buffer.from(zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, strToU8(text)]))));

export const manyNotes = (count, text = '') =>
  Object.fromEntries(Array.from({ length: count }, (_, n) => [`Many/${n}.md`, `${n}${text}`]));

/** The files of a zip as an object of paths and texts. */
export const textsOf = (zip) =>
  Object.fromEntries(
    Object.entries(unzipSync(zip))
      .filter(([path]) => !path.endsWith('/'))
      .map(([path, bytes]) => [path, Buffer.from(bytes).toString()]),
  );
