import { zipSync } from 'fflate';

export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8/5+hHgAHggJ/PchI7wAAAABJRU5ErkJggg==',
  'base64',
);
export const MINUTE = 60_000;

/** An owner whose vault holds a note and these other files. */
export const ownNote = async (server, body, files = {}, path = 'Private/Plan.md') => {
  const owner = await server.signUp();
  const vault = await owner.addVault();
  if (Object.keys(files).length > 0) {
    const zip = Buffer.from(zipSync(files));
    await owner.ok('POST', `/vaults/${vault.id}/import`, zip, { 'content-type': 'application/zip' });
  }
  const note = await owner.addNote(vault, path, body);
  const address = `/documents/${note.id}`;
  return {
    owner,
    vault,
    note,
    address,
    link: (options = {}) => owner.ok('POST', `${address}/share-links`, options),
    publish: (published = true) => owner.ok('PUT', `${address}/published`, { published }),
    invite: ({ email }, role = 'edit') => owner.ok('POST', `${address}/collaborators`, { email, role }),
  };
};

export const imagesIn = (html) =>
  [...html.matchAll(/<img src="([^"]+)" alt="([^"]*)"/g)].map(([, src, alt]) => ({ src, alt }));

/** Sends the form of a share link's page, as a browser does. */
export const submit = (server, { token }, fields = {}) =>
  server.call('POST', `/shared/${token}`, Buffer.from(String(new URLSearchParams(fields))), {
    'content-type': 'application/x-www-form-urlencoded',
  });
