import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';

import ssh2 from 'ssh2';

import { readNoteBytes } from './http.js';
import { readPrivateKey } from './privateKey.js';
import { VaultError } from '../../../core/errors.js';
import { folderOf, joinPath } from '../../../core/paths.js';
import { fileProblem, noFolder, refused, unreachable } from '../errors.js';

const { EOF, NO_SUCH_FILE, PERMISSION_DENIED, FAILURE } = ssh2.utils.sftp.STATUS_CODE;
const READ_BYTES = 32 * 1024;
const PERMISSIONS = 0o777;

/** As `ssh-keygen -l` prints it. */
const fingerprintOf = (key) => `SHA256:${hash('sha256', key, 'base64').replace(/=+$/, '')}`;

const signIn = async (client, options, pinned) => {
  let hostKey;
  // This runs before any credential is sent.
  const hostVerifier = (key) => (hostKey = fingerprintOf(key)) === (pinned ?? hostKey);
  await once(client.connect({ ...options, hostVerifier }), 'ready').catch((error) => {
    if (error.level === 'client-authentication') throw refused();
    if (!pinned || !hostKey || hostKey === pinned) throw error;
    const message = `The server's host key is now ${hostKey}, not ${pinned}. If that is expected, disconnect it and connect again.`;
    throw new VaultError(422, 'host_key_changed', message);
  });
  return hostKey;
};

const waysToSignIn = ({ username, password, privateKey, passphrase }) =>
  [
    privateKey && { type: 'publickey', username, key: readPrivateKey(privateKey, passphrase) },
    password && { type: 'password', username, password },
  ].filter(Boolean);

const unless = (code, fallback) => (error) => (error.code === code ? fallback : Promise.reject(error));

/** @type {import('./index.js').Open} */
export const open = async (credentials, { outbound, signal, hostKey: pinned }) => {
  const authHandler = waysToSignIn(credentials);
  const sock = await outbound.connect(credentials.host, credentials.port ?? 22, signal);
  const client = new ssh2.Client().on('error', () => sock.destroy());

  // The library drops calls that are made on a closed connection, so they are failed here.
  const waiting = new Set();
  const lost = () => unreachable('The connection was lost.');
  sock.on('close', () => waiting.forEach((reject) => reject(lost())));
  const whileOpen = (start) => {
    let fail;
    return new Promise((resolve, reject) => {
      waiting.add((fail = reject));
      if (sock.destroyed) reject(lost());
      else start((error, value) => (error ? reject(error) : resolve(value)));
    }).finally(() => waiting.delete(fail));
  };

  const hostKey = await whileOpen((done) =>
    signIn(client, { sock, username: credentials.username, authHandler }, pinned).then((key) => done(null, key), done),
  );
  const sftp = (await whileOpen((done) => client.sftp(done))).on('error', () => sock.destroy());
  const call = (name, ...args) => whileOpen((done) => sftp[name](...args, done));
  const ofFile =
    (work) =>
    (...args) =>
      work(...args).catch((error) => {
        throw [NO_SUCH_FILE, PERMISSION_DENIED, FAILURE].includes(error.code) ? fileProblem(error.message) : error;
      });

  const chunksOf = async function* (handle) {
    for (let position = 0; ;) {
      const chunk = Buffer.allocUnsafe(READ_BYTES);
      const length = await call('read', handle, chunk, 0, READ_BYTES, position);
      if (!length) return;
      position += length;
      yield chunk.subarray(0, length);
    }
  };

  return {
    hostKey,

    list: ofFile(async (folder, page) => {
      const handle = page ?? (await call('opendir', folder || '.').catch(unless(NO_SUCH_FILE)));
      if (!handle) throw noFolder(folder);
      const found = await call('readdir', handle).catch(unless(EOF));
      if (!found) await call('close', handle);
      // Links are left out: they could lead out of the folder, or in a circle.
      const items = (found || [])
        .filter(({ attrs }) => attrs.isFile() || attrs.isDirectory())
        .map(({ filename: name, attrs }) => ({
          name,
          isFolder: attrs.isDirectory(),
          size: attrs.size,
          modifiedAt: attrs.mtime * 1000,
        }));
      return { items, next: found && handle };
    }),

    read: ofFile(async (path) => {
      const handle = await call('open', path, 'r').catch(unless(NO_SUCH_FILE));
      return handle && { bytes: await readNoteBytes(chunksOf(handle)).finally(() => call('close', handle)) };
    }),

    // Written beside the file and renamed over it, so that a lost connection never leaves half a note.
    write: ofFile(async (path, bytes, seen) => {
      const temporary = joinPath(folderOf(path), `.${randomUUID()}~`);
      const options = seen ? { mode: (await call('stat', path)).mode & PERMISSIONS } : { mode: 0o644 };
      await call('writeFile', temporary, bytes, options);
      await call(seen ? 'ext_openssh_rename' : 'rename', temporary, path).catch(async (error) => {
        await call('unlink', temporary);
        throw error;
      });
    }),

    remove: ofFile((path) => call('unlink', path).catch(unless(NO_SUCH_FILE))),
    // The protocol has no code for a folder that exists already. If it is missing after all, the write says so.
    makeFolder: ofFile((path) => call('mkdir', path).catch(unless(FAILURE))),
  };
};
