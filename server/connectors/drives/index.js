import { checkPath } from '../../../core/paths.js';
import { withDeadline } from '../../outbound/outbound.js';
import { asDriveCall, unreachable } from '../errors.js';

/**
 * @typedef {{ name: string, isFolder: boolean, size?: number, modifiedAt?: number, etag?: string }} Item
 * @typedef {{ bytes: Buffer, etag?: string }} Seen a file as it was just read
 * @typedef {object} Drive
 * @property {(folder: string, page?: unknown) => Promise<{ items: Item[], next?: unknown }>} list one page of a folder
 * @property {(path: string) => Promise<Seen | undefined>} read undefined only when the drive says there is no such file
 * @property {(path: string, bytes: Buffer, seen?: Seen) => Promise<void>} write
 * @property {(path: string, seen: Seen) => Promise<void>} remove
 * @property {(path: string) => Promise<void>} makeFolder
 * @property {string} [hostKey]
 * @typedef {(credentials: object, context: { outbound: object, signal: AbortSignal, hostKey?: string }) => Promise<Drive>} Open
 *   the drive stays open until `signal` aborts
 */

const LISTED_ITEMS = 200_000;

const withoutQuery = (url) => url.split(/[?#]/)[0];

/** The three drives. An adapter and its library load when the first drive of its kind is opened. */
export const PROVIDERS = {
  driveA: {
    load: () => import('./webdav.js'),
    addressOf: ({ url }) => withoutQuery(url),
  },
  driveB: {
    load: () => import('./s3.js'),
    addressOf: ({ endpoint, bucket }) => `${withoutQuery(endpoint).replace(/\/$/, '')}/${bucket}`,
  },
  driveC: {
    load: () => import('./sftp.js'),
    addressOf: ({ host, port = 22 }) => `sftp://${host.toLowerCase()}:${port}`,
    // A folder is under the login folder unless it starts with a slash.
    hasAbsolutePaths: true,
  },
};

/** A folder as the user typed it, in the form that its drive takes. The top is the empty string. */
export const checkFolder = (provider, typed) => {
  const folder = typed.split('/').filter(Boolean).join('/');
  return folder && (PROVIDERS[provider].hasAbsolutePaths && typed.startsWith('/') ? '/' : '') + checkPath(folder);
};

/** Opens a drive for `work(drive)`, for at most `limitMs`. There `list(folder)` gives all the pages, or fails. */
export const withDrive = (app, { provider, credentials, hostKey, limitMs, signal: stopping }, work) =>
  withDeadline(limitMs, stopping, async (signal) => {
    const { open } = await PROVIDERS[provider].load();
    const drive = await asDriveCall(open(credentials, { outbound: app.outbound, signal, hostKey }));
    const guarded = (name) => [name, (...args) => asDriveCall(drive[name](...args))];
    let room = LISTED_ITEMS;

    const list = async (folder) => {
      const pages = [];
      for (let next; pages.length === 0 || next;) {
        const page = await asDriveCall(drive.list(folder, next));
        if ((room -= page.items.length || 1) < 0)
          throw unreachable(`It holds over ${LISTED_ITEMS} files. Choose a smaller folder.`);
        pages.push(page.items);
        next = page.next;
      }
      return pages.flat();
    };
    return work({
      hostKey: drive.hostKey,
      list,
      ...Object.fromEntries(['read', 'write', 'remove', 'makeFolder'].map(guarded)),
    });
  });
