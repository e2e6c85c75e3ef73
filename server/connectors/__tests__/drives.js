import { randomUUID } from 'node:crypto';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';

import ssh2 from 'ssh2';

import { serveWithRclone } from '../../webdav/__tests__/programs.js';

const USER = 'owner';
const BUCKET = 'bucket';
export const DRIVE_PASSWORD = 'the password of the drive';

const userFlags = (password) => ['--user', USER, '--pass', password];

const KINDS = {
  driveA: {
    protocol: 'webdav',
    flags: userFlags,
    credentials: (port, password) => ({ url: `http://127.0.0.1:${port}/${BUCKET}`, username: USER, password }),
  },
  driveB: {
    protocol: 's3',
    flags: (password) => ['--auth-key', `${USER},${password}`],
    credentials: (port, secretAccessKey) => ({
      endpoint: `http://127.0.0.1:${port}`,
      bucket: BUCKET,
      accessKeyId: USER,
      secretAccessKey,
    }),
  },
  driveC: {
    protocol: 'sftp',
    served: BUCKET,
    flags: (password, keyFile) => [...userFlags(password), '--key', keyFile, '--authorized-keys', `${keyFile}.users`],
    credentials: (port, password) => ({ host: '127.0.0.1', port, username: USER, password }),
  },
};

/** A new folder of a drive, read and changed directly on disk. */
const folderIn = (top) => {
  const id = `Notes ${randomUUID()}`;
  const fileAt = (path) => join(top, id, path);
  const placed = (path) => (mkdirSync(dirname(fileAt(path)), { recursive: true }), fileAt(path));
  // With its cache off, rclone reads every folder on the way for each request, so earlier tests' folders would slow it.
  for (const earlier of readdirSync(top)) rmSync(join(top, earlier), { recursive: true });
  mkdirSync(fileAt(''));
  return {
    id,
    fileAt,
    write(path, text, modifiedAt) {
      writeFileSync(placed(path), text);
      if (modifiedAt) utimesSync(fileAt(path), modifiedAt, modifiedAt);
    },
    rename: (from, to) => renameSync(fileAt(from), placed(to)),
    remove: (path) => rmSync(fileAt(path), { recursive: true }),
    texts: () =>
      Object.fromEntries(
        readdirSync(fileAt(''), { recursive: true, withFileTypes: true })
          .filter((entry) => entry.isFile())
          .map((entry) => join(entry.parentPath, entry.name))
          .map((file) => [relative(fileAt(''), file), readFileSync(file, 'utf8')]),
      ),
  };
};

/** A real drive of this kind, served by rclone on loopback. */
export const startDrive = async (provider, extraFlags = []) => {
  const { protocol, served = '', flags, credentials } = KINDS[provider];
  const scratch = mkdtempSync(join(tmpdir(), 'mdvault-drive-'));
  const [root, keyFile] = [join(scratch, 'root'), join(scratch, 'host-key')];
  mkdirSync(join(root, BUCKET), { recursive: true });
  const changeHostKey = () => writeFileSync(keyFile, ssh2.utils.generateKeyPairSync('ecdsa', { bits: 256 }).private);
  const serve = (password, port) =>
    serveWithRclone(
      protocol,
      join(root, served),
      ['--dir-cache-time=0s', ...flags(password, keyFile), ...extraFlags],
      port,
    );
  const passphrase = 'of the key';
  const userKey = ssh2.utils.generateKeyPairSync('ecdsa', { bits: 256, passphrase, cipher: 'aes256-ctr', rounds: 1 });
  writeFileSync(`${keyFile}.users`, userKey.public);
  changeHostKey();
  let running = await serve(DRIVE_PASSWORD);

  return {
    provider,
    changeHostKey,
    userKey: { privateKey: userKey.private, passphrase },
    credentials: (password = DRIVE_PASSWORD) => credentials(running.port, password),
    addFolder: () => folderIn(join(root, BUCKET)),
    stop: () => running.stop(),
    async restart(password = DRIVE_PASSWORD) {
      await running.stop();
      running = await serve(password, running.port);
    },
    async close() {
      await running.stop();
      rmSync(scratch, { recursive: true });
    },
  };
};

/** A new account whose vault is connected to a new folder of the drive, after the first sync. */
export const connect = async (server, drive, { files = {}, notes = {} } = {}) => {
  const account = await server.signUp();
  const owner = server.as((await server.app.credentials.issue(account.user.id, 'api')).secret);
  const vault = await owner.addVault();
  const folder = drive.addFolder();
  for (const [path, text] of Object.entries(files)) folder.write(path, text);
  for (const [path, text] of Object.entries(notes)) await owner.addNote(vault, path, text);

  const choices = {
    vaultId: vault.id,
    provider: drive.provider,
    credentials: drive.credentials(),
    remoteFolderId: folder.id,
  };
  const { id } = await owner.ok('POST', '/connectors', choices);
  const settled = async () => {
    await server.app.jobs.drain();
    return owner.ok('GET', `/connectors/${id}`);
  };
  const list = () => owner.ok('GET', `/vaults/${vault.id}/documents?limit=10000`);
  const read = (note) => owner.ok('GET', `/documents/${note.id}`);
  const note = async (path) => read((await list()).find((each) => each.path === path));

  return {
    ...{ id, owner, vault, folder, choices, settled, list, note },
    first: await settled(),
    sync: (body) => owner.ok('POST', `/connectors/${id}/sync`, body).then(settled),
    texts: async () =>
      Object.fromEntries((await Promise.all((await list()).map(read))).map(({ path, body }) => [path, body])),
    edit: async (path, text) => owner.save(await note(path), text),
    move: async (from, path) => owner.ok('POST', `/documents/${(await note(from)).id}/move`, { path }),
    remove: async (path) => owner.ok('DELETE', `/documents/${(await note(path)).id}`),
    trash: async () => (await owner.ok('GET', `/vaults/${vault.id}/trash`)).map(({ path }) => path),
    history: async (path) =>
      (await owner.ok('GET', `/documents/${(await note(path)).id}/versions`)).map(
        ({ source, body }) => `${source}: ${body}`,
      ),
  };
};
