import { readdir } from 'node:fs/promises';

import { Migrator } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);
const UNKNOWN_MIGRATION = /previously executed migration .* is missing/;

/**
 * Applies the numbered migrations. Each gets the column types that differ between the databases: `bytes`, and `key`
 * for text that is compared by range. Times are ISO text and flags are 0 or 1 on both.
 */
export const migrate = async (db, types) => {
  const load = async (file) => {
    const { up } = await import(new URL(file, FOLDER));
    // SQLite can roll a schema change back, though Kysely does not ask it to.
    const apply = (on) => (on.isTransaction ? up(on, types) : on.transaction().execute((trx) => up(trx, types)));
    return [file.replace(/\.js$/, ''), { up: apply }];
  };
  const getMigrations = async () => Object.fromEntries(await Promise.all((await readdir(FOLDER)).map(load)));
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (UNKNOWN_MIGRATION.test(error?.message))
    throw new Error('its data was written by a newer version of Markdown Vault. Upgrade, or restore a backup.');
  if (error) throw error;
};
