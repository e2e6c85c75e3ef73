import { openSqlite } from '../sqlite.js';

/** A database in memory with one table, `words`. */
export const openWords = async () => {
  const database = openSqlite(':memory:');
  await database.db.schema.createTable('words').addColumn('at', 'integer').addColumn('word', 'text').execute();
  return database;
};
