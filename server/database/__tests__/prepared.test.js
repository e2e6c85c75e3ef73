import assert from 'node:assert/strict';
import { it } from 'node:test';

import { inserter, prepared, preparedForMany } from '../prepared.js';
import { openWords } from './words.js';

it('stores and finds lists of any length, whatever the order of their columns and their text', async () => {
  const { db } = await openWords();
  const add = inserter('words');
  const find = preparedForMany((on, places, least) =>
    on.selectFrom('words').selectAll().where('at', 'in', places).where('at', '>=', least),
  );
  for (const length of [0, 1, 3, 127, 128, 129, 300]) {
    const rows = Array.from({ length }, (_, at) => (at % 2 ? { at, word: `\0${at}` } : { word: null, at }));
    await db.deleteFrom('words').execute();
    await add(db, rows);
    assert.deepEqual(await find(db, [...rows.keys()], 2), rows.slice(2));
  }
});

it('builds a query once for a database and its transactions', async () => {
  const { db } = await openWords();
  let builds = 0;
  const add = prepared((on, word) => (builds += 1) && on.insertInto('words').values({ word }).returning('word'));
  assert.deepEqual(await db.transaction().execute((trx) => add(trx, 'one')), [{ word: 'one' }]);
  assert.deepEqual([await add(db, 'two'), builds], [[{ word: 'two' }], 1]);
});
