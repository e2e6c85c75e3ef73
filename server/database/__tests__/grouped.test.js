import assert from 'node:assert/strict';
import { it } from 'node:test';

import { sql } from 'kysely';

import { openWords } from './words.js';

const add = (word) => (trx) => trx.insertInto('words').values({ word }).execute();
const wordsIn = async (db) => (await db.selectFrom('words').select('word').execute()).map(({ word }) => word);

it('commits writes that arrive together at once, and takes back only the one that fails', async () => {
  const { db, transact } = await openWords();
  const transactions = new Set();
  const write = (word) =>
    transact(async (trx) => {
      await add(word)(trx);
      transactions.add(trx);
      if (word === 'two') throw new Error('refused');
      return word;
    });

  const answers = await Promise.all(['one', 'two', 'three'].map((word) => write(word).catch(({ message }) => message)));
  assert.deepEqual(answers, ['one', 'refused', 'three']);
  assert.deepEqual([await wordsIn(db), transactions.size], [['one', 'three'], 1]);
});

it('acknowledges only what was stored when the disk fills in the middle of a group, and goes on afterwards', async () => {
  const { db, transact } = await openWords();
  await sql`pragma max_page_count = 10`.execute(db);
  const words = ['before', 'large'.repeat(100_000), 'after'];
  const answers = await Promise.allSettled(words.map((word) => transact(add(word))));

  assert.equal(answers[1].reason.code, 'SQLITE_FULL');
  await transact(add('later'));
  assert.deepEqual(await wordsIn(db), [...words.filter((_, at) => answers[at].status === 'fulfilled'), 'later']);
});
