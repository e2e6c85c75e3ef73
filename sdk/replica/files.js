import { fromByteArray, toByteArray } from 'base64-js';

import { notFound } from './editing.js';
import { isOffline, unreachable } from '../client.js';

const FILE_TIMEOUT_MS = 5 * 60_000;
const NOTES_PER_READ = 50;
const TYPES = {
  avif: 'image/avif',
  bmp: 'image/bmp',
  gif: 'image/gif',
  jpeg: 'image/jpeg',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  png: 'image/png',
  svg: 'image/svg+xml',
  webp: 'image/webp',
};

export const typeOf = (path) => TYPES[path.split('.').pop().toLowerCase()] ?? 'application/octet-stream';

/** Where an attachment is cached, in the cache named `files`. */
export const fileKey = (vaultId, { id, etag }) => `${vaultId}/${id}.${etag}`;

/** A vault's attachments, fetched on first use, and everything that it holds, for an export. */
export const createFiles = (context, view, notes) => {
  const cache = context.cache('files');
  const fetching = new Map();

  const cached = async (row) => (await cache.read([fileKey(view.vaultId, row)]))[0];
  const download = async ({ id, size }) => {
    const bytes = await context.client.getFile(
      { id: view.vaultId, fileId: id },
      { as: 'bytes', timeout: FILE_TIMEOUT_MS },
    );
    if (bytes.length !== size) throw unreachable('The file has changed, or did not arrive whole. Sync and try again.');
    return bytes;
  };

  const fetchAndKeep = async (row) => {
    const base64 = fromByteArray(await download(row));
    // A device with no room can still show the file.
    await cache.write([[fileKey(view.vaultId, row), base64]]).catch(() => {});
    return base64;
  };

  const readFile = async (id) => {
    await view.load();
    const row = view.get(id);
    if (row?.kind !== 'file') throw notFound('file');
    if (!fetching.has(id)) {
      const found = cached(row).then((base64) => base64 ?? fetchAndKeep(row));
      fetching.set(
        id,
        found.finally(() => fetching.delete(id)),
      );
    }
    return { type: typeOf(row.path), base64: await fetching.get(id) };
  };

  const contents = async function* () {
    await view.load();
    const rows = view.all().filter(({ deletedAt }) => !deletedAt);
    const itemOf = ({ id, kind, path, updatedAt }) => ({ id, kind, path, updatedAt });
    const ofKind = (kind) => rows.filter((row) => row.kind === kind);

    yield* ofKind('folder').map(itemOf);
    for (const waiting = ofKind('note'); waiting.length > 0;) {
      const some = waiting.splice(0, NOTES_PER_READ);
      const bodies = await notes.readBodies(some.map(({ id }) => id));
      for (const [at, row] of some.entries()) if (bodies[at] !== undefined) yield { ...itemOf(row), body: bodies[at] };
    }
    let isReachable = true;
    for (const row of ofKind('file')) {
      const base64 = await cached(row);
      const miss = (error) => {
        if (isOffline(error)) isReachable = false;
      };
      const bytes = base64 === undefined ? isReachable && (await download(row).catch(miss)) : toByteArray(base64);
      yield { ...itemOf(row), ...(bytes ? { bytes } : { missing: true }) };
    }
  };

  return { readFile, contents };
};
