import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { migrate } from './migrate.js';

export const SQLITE_FILE = 'vault.db';

const connect = async ({ databaseUrl, dataFolder }, log) => {
  if (databaseUrl && databaseUrl !== ':memory:') return (await import('./postgres.js')).openPostgres(databaseUrl, log);
  return (await import('./sqlite.js')).openSqlite(databaseUrl ?? join(dataFolder, SQLITE_FILE));
};

/**
 * Opens and migrates the database: PostgreSQL when `databaseUrl` is set, else SQLite in the data folder.
 * `notices.publish(topic, payload)` reaches `notices.subscribe(topic, listener)` in every server process. A notice is a
 * small hint that can be lost, never the only record of something.
 *
 * `transact(work)` is a transaction that may share its commit with others.
 * SQLite has one connection, so inside a transaction use only its `trx`, and wait for nothing but queries.
 */
export const openDatabase = async (settings, log) => {
  mkdirSync(settings.dataFolder, { recursive: true, mode: 0o700 });
  const database = await connect(settings, log);
  try {
    await migrate(database.db, database.types);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
};
