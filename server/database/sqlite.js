import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

import { groupCommits } from './grouped.js';
import { createNotices } from './notices.js';

const STATEMENT_CACHE_CHARACTERS = 500_000;

export const openSqlite = (file) => {
  const sqlite = new Database(file);
  sqlite.pragma('page_size = 8192');
  sqlite.pragma('journal_mode = WAL');
  // WAL's default would let a power cut take back an acknowledged write.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Erased notes must not linger in free pages.
  sqlite.pragma('secure_delete = ON');

  // An immediate transaction waits its turn when an operator command writes too; a deferred one would fail.
  const statements = new LRUCache({
    maxSize: STATEMENT_CACHE_CHARACTERS,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => sqlite.prepare(sql === 'begin' ? 'begin immediate' : sql),
  });
  // When the disk fills, SQLite rolls back by itself, and a failing rollback would hide that cause.
  const prepare = (sql) => statements.memo(sql === 'rollback' && !sqlite.inTransaction ? 'select 1' : sql);
  const db = new Kysely({ dialect: new SqliteDialect({ database: { prepare, close: () => sqlite.close() } }) });

  return {
    db,
    transact: groupCommits(db),
    notices: createNotices(),
    types: { bytes: 'blob', key: 'text' },
    close: () => db.destroy(),
  };
};
