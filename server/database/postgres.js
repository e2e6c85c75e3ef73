import { randomUUID } from 'node:crypto';

import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { createNotices } from './notices.js';

const CHANNEL = 'mdvault';
const RELISTEN_MS = 1000;
const CONNECT_MS = 20_000;
// A process that freezes inside a write would otherwise hold that vault's lock for good.
const IDLE_IN_TRANSACTION_MS = 60_000;

export const openPostgres = async (connectionString, log) => {
  const report = (error) => log.warn(`PostgreSQL: ${error.message}`);
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const connection = { connectionString, connectionTimeoutMillis: CONNECT_MS, keepAlive: true };
  const pool = new pg.Pool({ ...connection, types, idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_MS });
  // The pool hears of idle connections only. One that breaks inside a transaction would end the process.
  pool.on('connect', (client) => client.on('error', report)).on('error', () => {});
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  const origin = randomUUID();
  const notices = createNotices((topic, payload) =>
    pool.query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify({ origin, topic, payload })]).catch(report),
  );

  let listener;
  let retry;
  const listen = async () => {
    listener = new pg.Client(connection);
    listener.on('error', report);
    listener.on('end', () => {
      retry = setTimeout(() => listen().catch(report), RELISTEN_MS).unref();
    });
    listener.on('notification', ({ payload }) => {
      const notice = JSON.parse(payload);
      if (notice.origin !== origin) notices.deliver(notice.topic, notice.payload);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  };
  await listen();

  const close = async () => {
    clearTimeout(retry);
    await listener.removeAllListeners('end').end();
    await db.destroy();
  };
  const transact = (work) => db.transaction().execute(work);
  // Keys sort by their bytes, as in SQLite, so that a folder's contents are one range.
  return { db, transact, notices, types: { bytes: 'bytea', key: sql`text collate "C"` }, close };
};
