import { after, afterEach, before } from 'node:test';

import WebSocket from 'ws';

import { createPhoneStore } from './phoneStore.js';
import { startServer } from '../../../server/__tests__/harness.js';
import { NO_EMBEDDING } from '../../../server/__tests__/settings.js';
import { createAsyncStorage, createClient, openReplica } from '../../index.js';

/** Whether a request replays changes. */
export const isReplay = (url, { method }) => method === 'POST' && url.includes('/changes?');

/** The notes that a vault shows, as `{ path: body }`. */
export const notesIn = async (vault) => {
  const notes = {};
  for await (const { kind, path, body } of vault.contents()) if (kind === 'note') notes[path] = body;
  return notes;
};

/**
 * The real replica on a phone's storage, talking to `server` over HTTP. `device.intercept(url, init, send)` stands
 * between them when set.
 */
const openDevice = async (server, account, { phone = createPhoneStore(), session, vaultId, ...settings }) => {
  const device = { phone, requests: [], session: session ?? (await server.signIn(account.email)), isOnline: true };
  const through = async (url, init) => {
    if (!device.isOnline) throw new TypeError('fetch failed');
    device.requests.push({ url, ...init });
    const send = () => fetch(url, init);
    return device.intercept ? device.intercept(url, init, send) : send();
  };

  return Object.assign(device, {
    /** Starts the app, ending its earlier life as a kill would. */
    async launch() {
      await device.stop?.();
      const connection = phone.connect();
      const onSession = (next) => (device.session = next);
      const client = createClient({ url: server.url, session: device.session, onSession, fetch: through, WebSocket });
      const replica = await openReplica({
        client,
        storage: createAsyncStorage(connection),
        account: account.email,
        ...settings,
      });
      const stop = () => connection.kill() ?? replica.close();
      return Object.assign(device, {
        client,
        replica,
        stop,
        sync: replica.sync,
        vault: vaultId && replica.vault(vaultId),
      });
    },

    /** Replaces a note's text, as if it had been opened and typed in. */
    edit: async (id, body) => device.vault.saveNote(id, { body, base: (await device.vault.readNote(id)).body }),
    notes: () => notesIn(device.vault),

    /** Syncs, and lets the server take the changes but loses its reply. */
    async syncAndLoseReply() {
      device.intercept = (url, init, send) =>
        isReplay(url, init) ? send().then(() => Promise.reject(new TypeError('reset'))) : send();
      await device.sync();
      device.intercept = undefined;
    },
  }).launch();
};

/** One server for a test file, and for each test `await rig.scene(notes)`: a new account with a vault of those notes. */
export const useRig = () => {
  const devices = [];
  const rig = {
    async device(account, options = {}) {
      devices.push(await openDevice(options.server ?? rig.server, account, options));
      return devices.at(-1);
    },

    async scene(notes = {}, { plan, server = rig.server } = {}) {
      const account = await server.signUp({ plan });
      const vault = await account.addVault();
      const ids = {};
      for (const [path, body] of Object.entries(notes)) ids[path] = (await account.addNote(vault, path, body)).id;

      /** Another device of the account, which has synced. */
      const device = async (options) => {
        const opened = await rig.device(account, { server, vaultId: vault.id, ...options });
        await opened.sync();
        return opened;
      };
      const onServer = async () => {
        const { changes } = await account.ok('GET', `/vaults/${vault.id}/changes`);
        return Object.fromEntries(
          changes.filter(({ kind, deletedAt }) => kind === 'note' && !deletedAt).map(({ path, body }) => [path, body]),
        );
      };
      const versionsOf = async (id) => {
        const versions = await account.ok('GET', `/documents/${id}/versions`);
        return Promise.all(
          versions.map(async (version) => (await account.ok('GET', `/documents/${id}/versions/${version.id}`)).body),
        );
      };
      return { account, vaultId: vault.id, ids, device, onServer, versionsOf };
    },
  };
  before(async () => (rig.server = await startServer(NO_EMBEDDING)));
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.stop())));
  after(() => rig.server.close());
  return rig;
};
