import { escapeXml } from './xml.js';
import { VaultError } from '../../core/errors.js';
import { checkPath } from '../../core/paths.js';

// A proxy may change the scheme, the host and what stands before /dav, so only the rest is read.
const ADDRESS = /\/dav\/([0-9a-f-]{36})(?:\/(.*?)\/?)?$/s;

const invalid = (message) => new VaultError(400, 'invalid_path', message);

const decode = (encoded) => {
  if (/%2f/i.test(encoded)) throw invalid('A name cannot hold "/".');
  try {
    // Node reads headers as Latin-1, and some clients leave UTF-8 unescaped in them.
    return decodeURIComponent(encoded.replace(/[\x80-\xff]/g, (byte) => `%${byte.charCodeAt(0).toString(16)}`));
  } catch {
    throw invalid('The address is not percent-encoded UTF-8.');
  }
};

/** The path in this vault that a URL or header names, or undefined if it points elsewhere. The top is `''`. */
export const pathIn = (vaultId, address) => {
  const [, id, encoded] = address.match(ADDRESS) ?? [];
  if (id !== vaultId) return undefined;
  return encoded ? checkPath(decode(encoded)) : '';
};

/** The path that a request is for. */
export const pathOf = ({ url, vault }) => {
  if (url.includes('#')) throw invalid('Write "#" in a name as %23.');
  const path = pathIn(vault.id, url.split('?')[0]);
  if (path === undefined) throw invalid('The address must start with /dav/ and the id of the vault.');
  return path;
};

/** Gives the hrefs of a vault's entries as clients see them, which is under the path of the public URL. */
export const hrefsOf = ({ server, vault }) => {
  const top = `${escapeXml(server.settings.basePath)}/dav/${vault.id}/`;
  return ({ path, kind }) => top + encodePath(path) + (path && kind === 'folder' ? '/' : '');
};

export const encodePath = (path) => encodeURIComponent(path).replaceAll('%2F', '/');
