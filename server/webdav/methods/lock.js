import { randomUUID } from 'node:crypto';

import { depthOf } from './propfind.js';
import { contentFor, writeAlone } from './write.js';
import { VaultError } from '../../../core/errors.js';
import { foldName } from '../../../core/paths.js';
import { hrefsOf } from '../addresses.js';
import { readXmlBody } from '../body.js';
import { preconditionFailed, tokensOf } from '../conditions.js';
import { describeLock, locked } from '../locks.js';
import { childAt, dav, writeXml, XML_HEAD, XML_TYPE } from '../xml.js';

const DEFAULT_SECONDS = 600;
const LONGEST_SECONDS = 3600;
const LOCKS_PER_VAULT = 500;
const OWNER_CHARACTERS = 1024;

const expiryOf = ({ headers: { timeout = `Second-${DEFAULT_SECONDS}` } }, now) => {
  const seconds = Number(timeout.match(/Second-(\d+)/i)?.[1]) || LONGEST_SECONDS;
  return new Date(Date.parse(now) + Math.min(seconds, LONGEST_SECONDS) * 1000).toISOString();
};

const readLockInfo = (root) => {
  const scope = ['exclusive', 'shared'].find((name) => childAt(root, 'lockscope', name));
  const owner = childAt(root, 'owner') ? writeXml(childAt(root, 'owner')) : '';
  if (scope && owner.length <= OWNER_CHARACTERS) return { scope, owner };
  throw new VaultError(
    400,
    'invalid_xml',
    `A lock needs a lockscope, and an owner of at most ${OWNER_CHARACTERS} characters.`,
  );
};

const refresh = async (request, { draft, locks }, path) => {
  const tokens = tokensOf(request);
  const held = locks.on(foldName(path)).find(({ token }) => tokens.includes(token));
  if (!held) throw preconditionFailed('The If header names no lock on this.');
  const expiresAt = expiryOf(request, draft.now);
  await draft.trx.updateTable('davLocks').set({ expiresAt }).where('token', '=', held.token).execute();
  return { granted: { ...held, expiresAt } };
};

const grant = async (request, view, path, { scope, owner }) => {
  const { draft, locks } = view;
  const [pathKey, depth] = [foldName(path), depthOf(request, ['0', 'infinity'])];
  const others = [...locks.on(pathKey), ...(depth === '0' ? [] : locks.below(pathKey))];
  if (others.some((other) => [scope, other.scope].includes('exclusive'))) throw locked();
  if (locks.count >= LOCKS_PER_VAULT) {
    throw new VaultError(429, 'too_many_locks', `A vault can hold ${LOCKS_PER_VAULT} locks at a time.`);
  }

  const created = !(await view.find(path));
  if (created) {
    await view.requireFolderFor(path);
    locks.require(tokensOf(request), pathKey, { structural: true });
    // Locking a free path makes an empty file. A note that was set aside comes back instead, with its text.
    if (!(await view.show(await draft.byPath(path)))) await view.put(path, contentFor(path, Buffer.alloc(0)));
  }
  const vaultId = draft.vault.id;
  const token = `opaquelocktoken:${randomUUID()}`;
  const granted = { token, vaultId, path, pathKey, scope, depth, owner, expiresAt: expiryOf(request, draft.now) };
  await draft.trx.deleteFrom('davLocks').where('vaultId', '=', vaultId).where('expiresAt', '<=', draft.now).execute();
  await draft.trx.insertInto('davLocks').values(granted).execute();
  return { granted, created };
};

export const lock = async (request, reply, path) => {
  const root = await readXmlBody(request, 'lockinfo');
  const { granted, created } = await writeAlone(request, path, (view) =>
    root ? grant(request, view, path, readLockInfo(root)) : refresh(request, view, path),
  );
  const discovery = dav('lockdiscovery', describeLock(granted, hrefsOf(request), request.server.timestamp()));
  return reply
    .status(created ? 201 : 200)
    .header('lock-token', `<${granted.token}>`)
    .type(XML_TYPE)
    .send(`${XML_HEAD}<D:prop xmlns:D="DAV:">${discovery}</D:prop>`);
};

export const unlock = async (request, reply, path) => {
  const token = request.headers['lock-token']?.replace(/^<|>$/g, '');
  if (!token) throw new VaultError(400, 'invalid_request', 'The Lock-Token header is missing.');
  await writeAlone(request, path, async ({ draft, locks }) => {
    if (!locks.on(foldName(path)).some((held) => held.token === token)) {
      throw new VaultError(409, 'no_such_lock', 'That token holds no lock on this.');
    }
    await draft.trx.deleteFrom('davLocks').where('token', '=', token).execute();
  });
  return reply.status(204).send();
};
