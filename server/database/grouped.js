import { CompiledQuery } from 'kysely';

const [MARK, UNDO, KEEP] = ['savepoint work', 'rollback to work', 'release work'].map((sql) => CompiledQuery.raw(sql));

/** Runs one member's work. If that fails it is taken back, and the transaction goes on for the others. */
const attempt = async (trx, { work, resolve, reject }) => {
  await trx.executeQuery(MARK);
  let answer;
  try {
    const value = await work(trx);
    answer = () => resolve(value);
  } catch (error) {
    // A full disk has ended the whole transaction already.
    await trx.executeQuery(UNDO).catch(() => Promise.reject(error));
    answer = () => reject(error);
  }
  await trx.executeQuery(KEEP);
  return answer;
};

const commit = async (db, group) => {
  if (group.length === 1) return group[0].resolve(await db.transaction().execute(group[0].work));
  const answers = [];
  await db.transaction().execute(async (trx) => {
    for (const member of group) answers.push(await attempt(trx, member));
  });
  return answers.forEach((answer) => answer());
};

/**
 * Group commit for SQLite. Most of a small write is the wait for the disk, so the writes that arrive during one such
 * wait share the next. Each is still whole or undone, and none is answered before it is on the disk.
 * @returns {<T>(work: (trx: import('kysely').Transaction) => Promise<T>) => Promise<T>}
 */
export const groupCommits = (db) => {
  const waiting = [];
  const flush = () => {
    const group = waiting.splice(0);
    commit(db, group).catch((error) => group.forEach(({ reject }) => reject(error)));
  };
  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
    });
};
