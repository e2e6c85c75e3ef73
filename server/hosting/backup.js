import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import Database from 'better-sqlite3';

import { requireData } from './operator.js';
import { VaultError } from '../../core/errors.js';
import { SQLITE_FILE } from '../database/open.js';
import { SECRET_KEY_FILE } from '../outbound/secrets.js';
import { INDEX_FOLDER } from '../search/files.js';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

const requireSqlite = ({ databaseUrl }, advice) => {
  if (!databaseUrl) return;
  const message = `This server's data is in PostgreSQL, which has its own tools. ${advice}`;
  throw new VaultError(400, 'use_postgres_tools', message);
};

const withDatabase = (file, options, use) => {
  const database = new Database(file, { fileMustExist: true, ...options });
  try {
    return use(database);
  } finally {
    database.close();
  }
};

/** Checks every page of a copy, and counts what it holds. */
const inspect = (file, origin) => {
  try {
    return withDatabase(file, {}, (database) => {
      const verdict = database.pragma('quick_check', { simple: true });
      if (verdict !== 'ok') throw new Error(verdict);
      return database
        .prepare(
          `select (select count(*) from users where deletedAt is null) as accounts,
            count(*) as vaults, coalesce(sum(documentCount), 0) as documents from vaults where deletedAt is null`,
        )
        .get();
    });
  } catch (error) {
    throw new VaultError(422, 'damaged_database', `${origin} is not a sound vault database: ${error.message}`);
  }
};

const flush = async (path) => {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
};

/** Fills a new folder inside `parent` with a checked database and its key, so that no one ever sees half a copy. */
const withCopy = async (source, parent, copyDatabase, use) => {
  await mkdir(parent, PRIVATE_FOLDER);
  const staging = await mkdtemp(join(parent, '.copy-'));
  try {
    await copyDatabase(join(source, SQLITE_FILE), join(staging, SQLITE_FILE));
    if (existsSync(join(source, SECRET_KEY_FILE)))
      await copyFile(join(source, SECRET_KEY_FILE), join(staging, SECRET_KEY_FILE));
    for (const name of await readdir(staging)) {
      await chmod(join(staging, name), 0o600);
      await flush(join(staging, name));
    }
    return await use(staging, inspect(join(staging, SQLITE_FILE), join(source, SQLITE_FILE)));
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
};

/** Copies the server's data as of one moment into a new folder. The server may be running, and is not held up. */
export const backUp = async (settings, target) => {
  requireSqlite(
    settings,
    `Run: pg_dump --format=custom --file=vault.dump "$MDVAULT_DATABASE_URL", and keep ${SECRET_KEY_FILE}.`,
  );
  requireData(settings);
  const folder = resolve(target);
  if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new VaultError(409, 'backup_exists', `${folder} is not empty. Name a new folder for each backup.`);
  }
  const snapshot = (from, to) => withDatabase(from, {}, (database) => database.prepare('vacuum into ?').run(to));
  return withCopy(settings.dataFolder, dirname(folder), snapshot, async (staging, counts) => {
    await rename(staging, folder);
    return { folder, ...counts };
  });
};

/** A running server always holds a shared lock on its database. */
const isInUse = (file) => {
  try {
    withDatabase(file, { timeout: 0 }, (database) => database.exec('pragma locking_mode = exclusive; begin exclusive'));
    return false;
  } catch (error) {
    // Any other failure is damage, which is what a restore is for.
    return error.code === 'SQLITE_BUSY';
  }
};

/** Puts a backup into the data folder of a stopped server. What was there is set aside, never erased. */
export const restore = async (settings, source, { force = false } = {}) => {
  requireSqlite(
    settings,
    'Run, on an empty database: pg_restore --no-owner --dbname="$MDVAULT_DATABASE_URL" vault.dump',
  );
  const { dataFolder } = settings;
  const current = join(dataFolder, SQLITE_FILE);
  if (!existsSync(join(source, SQLITE_FILE))) {
    throw new VaultError(404, 'not_a_backup', `${source} is not a backup: it holds no ${SQLITE_FILE}.`);
  }
  if (existsSync(current) && isInUse(current)) {
    throw new VaultError(409, 'server_running', `A server is using ${dataFolder}. Stop it first.`);
  }
  if (existsSync(current) && !force) {
    throw new VaultError(409, 'data_exists', `${dataFolder} holds a server's data. Add --force to set that aside.`);
  }
  // A folder copied by hand may have changes in its log that the database file lacks.
  const copy = (from, to) =>
    existsSync(`${from}-wal`)
      ? withDatabase(from, { readonly: true }, (database) => database.prepare('vacuum into ?').run(to))
      : copyFile(from, to);

  return withCopy(source, dataFolder, copy, async (staging, counts) => {
    const old = (await readdir(dataFolder)).filter((name) => name.startsWith(SQLITE_FILE) || name === SECRET_KEY_FILE);
    const setAside = old.length > 0 ? await mkdtemp(join(dataFolder, 'replaced-')) : null;
    for (const name of old) await rename(join(dataFolder, name), join(setAside, name));
    await rm(join(dataFolder, INDEX_FOLDER), { recursive: true, force: true });
    for (const name of await readdir(staging)) await rename(join(staging, name), join(dataFolder, name));
    return { folder: dataFolder, setAside, ...counts };
  });
};
