import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { buildServer, readSettings } from '../index.js';

export const PASSWORD = 'correct horse battery';

const POSTGRES = process.env.MDVAULT_TEST_DATABASE_URL;

const administer = async (statement) => {
  const client = new pg.Client(POSTGRES);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** A new data folder, and a new PostgreSQL database when MDVAULT_TEST_DATABASE_URL names a server. */
export const makeStorage = async () => {
  const env = { MDVAULT_DATA: await mkdtemp(join(tmpdir(), 'mdvault-')) };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (POSTGRES) {
    await administer(`create database ${name}`);
    env.MDVAULT_DATABASE_URL = new URL(name, POSTGRES).href;
  }
  const remove = async () => {
    await rm(env.MDVAULT_DATA, { recursive: true, force: true });
    if (POSTGRES) await administer(`drop database ${name} with (force)`);
  };
  return { env, remove };
};

/**
 * The real server on a loopback port with fresh storage.
 * @param {Record<string, string>} [env] settings, as environment variables
 */
export const startServer = async (env = {}) => {
  const storage = await makeStorage();
  let aheadMs = 0;

  const listen = async (port) => {
    const settings = readSettings({ ...storage.env, ...env });
    server.app = await buildServer(settings, { now: () => Date.now() + aheadMs });
    server.url = await server.app.listen({ host: '127.0.0.1', port });
  };

  /** Calls the API. A Buffer is sent as it is, anything else as JSON; a JSON answer is parsed into `body`. */
  const call = async (method, path, payload, headers = {}) => {
    const json = payload !== undefined && !Buffer.isBuffer(payload);
    const response = await fetch(server.url + path, {
      method,
      headers: { ...(json && { 'content-type': 'application/json' }), ...headers },
      body: json ? JSON.stringify(payload) : payload,
      redirect: 'manual',
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('application/json');
    return { status: response.status, headers: response.headers, bytes, body: isJson ? JSON.parse(bytes) : undefined };
  };

  /** Calls as the holder of `token`. `ok` gives the answer's body, and throws on a refusal. */
  const as = (token) => {
    const send = (method, path, payload, headers) =>
      call(method, path, payload, { authorization: `Bearer ${token}`, ...headers });
    const ok = async (...request) => {
      const { status, body, bytes } = await send(...request);
      if (status >= 300) throw new Error(`${request[0]} ${request[1]} gave ${status}: ${bytes}`);
      return body;
    };
    return {
      call: send,
      ok,
      addVault: (name = 'Notes') => ok('POST', '/vaults', { name }),
      addNote: (vault, path, body = '') => ok('POST', `/vaults/${vault.id}/documents`, { path, body }),
      save: (note, body) => ok('PUT', `/documents/${note.id}`, { body }, { 'if-match': note.etag }),
    };
  };

  const enter = async (path, email) => {
    const session = await as('').ok('POST', path, { email, password: PASSWORD });
    return { ...session, email, ...as(session.accessToken) };
  };

  const server = {
    storage,
    call,
    as,
    /** Another session of an account, as a second device would have. */
    signIn: (email) => enter('/auth/login', email),
    async signUp({ plan, email = `${randomUUID()}@example.com` } = {}) {
      const account = await enter('/auth/signup', email);
      if (plan) await server.app.db.updateTable('users').set({ plan }).where('id', '=', account.user.id).execute();
      return account;
    },
    /** Moves the server's clock on. Access tokens last 15 minutes. */
    travel: (ms) => (aheadMs += ms),
    async restart() {
      await server.app.close();
      await listen(Number(new URL(server.url).port));
    },
    async close() {
      await server.app.close();
      await storage.remove();
    },
  };
  await listen(0);
  return server;
};
