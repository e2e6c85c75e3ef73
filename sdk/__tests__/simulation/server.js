import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';

import { changeUser, insertUser } from '../../../server/accounts/users.js';
import { SQLITE_FILE } from '../../../server/database/open.js';
import { buildServer, readSettings } from '../../../server/index.js';

/** The real server on a SQLite file, called without a socket. Several runs use one, each with its own account. */
export const startSimulatedServer = async () => {
  const folder = await mkdtemp(join(tmpdir(), 'mdvault-simulation-'));
  const [file, copy] = [join(folder, SQLITE_FILE), join(folder, 'backup.db')];
  let aheadMs = 0;

  const boot = async () => {
    server.app = await buildServer(readSettings({ MDVAULT_DATA: folder }), { now: () => Date.now() + aheadMs });
    await server.app.ready();
    // No run cuts the power, so waiting for the disk would only slow it.
    for (const pragma of ['synchronous = off', 'journal_mode = memory', 'locking_mode = exclusive'])
      await sql.raw(`pragma ${pragma}`).execute(server.app.db);
  };

  const server = {
    travel: (ms) => (aheadMs += ms),

    async addUser() {
      const { db, timestamp } = server.app;
      return insertUser(db, { email: `${crypto.randomUUID()}@example.com`, createdAt: timestamp() });
    },
    setPlan: (user, plan) => changeUser(server.app.db, user.id, { plan }),

    /** A session as signing in gives one, without the cost of a password hash. */
    async signIn(user) {
      const { secret: refreshToken } = await server.app.credentials.issue(user.id, 'session');
      return (await server.app.inject({ method: 'POST', url: '/auth/refresh', payload: { refreshToken } })).json();
    },

    /** Removes what a run has left, which the next would otherwise pay for indexing and backing up. */
    async clear(vaultId) {
      await server.app.db.deleteFrom('users').execute();
      server.app.notices.publish('vault', { vaultId, deleted: true });
    },

    async backUp() {
      await rm(copy, { force: true });
      await sql`vacuum into ${copy}`.execute(server.app.db);
    },
    async restart({ fromBackup = false } = {}) {
      await server.app.close();
      if (fromBackup) await copyFile(copy, file);
      await boot();
    },
    async close() {
      await server.app.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
  await boot();
  return server;
};
