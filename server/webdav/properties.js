import { STATUS_CODES } from 'node:http';

import { lookup } from 'mime-types';

import { describeLock, lockKind } from './locks.js';
import { dav, DAV, escapeXml, XML_HEAD } from './xml.js';
import { nameOf } from '../../core/paths.js';

const SUPPORTED_LOCKS = ['exclusive', 'shared'].map((scope) => dav('lockentry', lockKind(scope))).join('');
const COLLECTION = dav('collection');
const LAST_FOUR_DIGIT_YEAR = Date.UTC(9999, 11, 31);

const ofFiles = (valueOf) => (entry) => (entry.kind === 'folder' ? undefined : valueOf(entry));

export const httpDate = (time) => new Date(time).toUTCString();

/** A time in milliseconds from a client as the database holds it, or undefined if it is no usable time. */
export const clientTime = (ms) => (ms >= 0 && ms <= LAST_FOUR_DIGIT_YEAR ? new Date(ms).toISOString() : undefined);

const typeOf = ({ kind, path }) =>
  kind === 'note' ? 'text/markdown; charset=utf-8' : lookup(path) || 'application/octet-stream';

/** The key of a property's name. */
export const keyOf = ({ uri, name }) => `${name} ${uri}`;

/** The properties that the server works out, by key. `valueOf` gives XML, or undefined where one does not apply. */
export const LIVE = new Map(
  Object.entries({
    resourcetype: ({ kind }) => (kind === 'folder' ? COLLECTION : ''),
    displayname: ({ path }, { vault }) => escapeXml(nameOf(path) || vault.name),
    creationdate: ({ createdAt }) => `${createdAt.slice(0, 19)}Z`,
    getlastmodified: ({ updatedAt }) => httpDate(updatedAt),
    getcontentlength: ofFiles(({ size }) => String(size)),
    getcontenttype: ofFiles(typeOf),
    getetag: ofFiles(({ etag }) => `"${etag}"`),
    supportedlock: () => SUPPORTED_LOCKS,
    lockdiscovery: ({ pathKey }, { locks, hrefOf, now }) =>
      locks
        .on(pathKey)
        .map((lock) => describeLock(lock, hrefOf, now))
        .join(''),
  }).map(([name, valueOf]) => [keyOf({ uri: DAV, name }), { name, valueOf }]),
);

/** The properties that clients have set on an entry: their XML by key. */
export const readProperties = async (db, id) => {
  const row = await db.selectFrom('davProperties').select('properties').where('id', '=', id).executeTakeFirst();
  return JSON.parse(row?.properties ?? '{}');
};

export const writeProperties = async ({ trx, vault }, { id }, properties) => {
  await trx.deleteFrom('davProperties').where('id', '=', id).execute();
  if (Object.keys(properties).length === 0) return;
  const row = { id, vaultId: vault.id, entryId: id === vault.id ? null : id, properties: JSON.stringify(properties) };
  await trx.insertInto('davProperties').values(row).execute();
};

export const MULTISTATUS_START = `${XML_HEAD}<D:multistatus xmlns:D="DAV:">`;
export const MULTISTATUS_END = '</D:multistatus>';

export const propstat = (status, properties) =>
  dav('propstat', dav('prop', properties) + dav('status', `HTTP/1.1 ${status} ${STATUS_CODES[status]}`));

export const response = (href, propstats) => dav('response', dav('href', href) + propstats);
