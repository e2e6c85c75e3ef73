import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { startServer } from '../../../server/__tests__/harness.js';
import { createClient, createMemoryStorage, openReplica } from '../../index.js';
import { createLive } from '../../live/index.js';
import { createSearch } from '../index.js';

const WORDS = [
  'apple',
  'apples',
  'apply',
  'pear',
  'plum',
  'Crème',
  '東京',
  '京都',
  'to-do',
  '#home',
  '#home/beds',
  'the',
];
const QUERIES = ['apple ', 'app', 'p', 'creme pear?', '東京', 'to-do', '"pear plum"', 'the tag:home', 'path:1'];

let server;
before(async () => (server = await startServer()));
after(() => server.close());

/** A device with one synced vault. `open` starts the app, again and again, on the same storage. */
const setUp = async (t) => {
  const account = await server.signUp();
  const { id } = await account.addVault();
  const values = new Map();
  const memory = createMemoryStorage(values);
  const state = { online: true, full: false, writes: 0 };
  const isIndex = (key) => key.includes('/cache/search/');
  const storage = {
    ...memory,
    async write(pairs) {
      if (isIndex(pairs[0][0]) && state.full) throw new Error('The disk is full');
      if (isIndex(pairs[0][0])) state.writes += 1;
      return memory.write(pairs);
    },
  };

  const open = async (options) => {
    const fetchIfOnline = (...request) => (state.online ? fetch(...request) : Promise.reject(new TypeError('offline')));
    const client = createClient({ url: server.url, session: account, fetch: fetchIfOnline });
    const replica = await openReplica({ client, storage, account: account.email, live: createLive });
    await replica.sync();
    const search = createSearch(replica, options);
    const close = () => search.close().then(replica.close);
    t.after(close);
    const titles = async (text) => (await search.query(id, text)).results.map(({ title }) => title);
    return { replica, search, close, titles, vault: replica.vault(id), update: () => search.update(id) };
  };
  return { account, id, values, state, open, indexKeys: () => [...values.keys()].filter(isIndex) };
};

test('offline, a new note, an edit, a rename and a delete each show in the next search', async (t) => {
  const { open, state } = await setUp(t);
  const { vault, titles } = await open();
  state.online = false;
  const { id } = await vault.createNote({ path: 'One.md', body: 'apples' });
  assert.deepEqual(await titles('apples'), ['One']);
  await vault.saveNote(id, { body: 'pears', base: 'apples' });
  assert.deepEqual([await titles('apples'), await titles('pears')], [[], ['One']]);
  await vault.moveNote(id, 'Fruit.md');
  assert.deepEqual([await titles('one'), await titles('fruit')], [[], ['Fruit']]);
  await vault.deleteNote(id);
  assert.deepEqual(await titles('pears'), []);
});

test('unsent edits of a shared note are found', async (t) => {
  const { account, id, open, state } = await setUp(t);
  const note = await account.addNote({ id }, 'One.md', 'apples');
  await account.ok('POST', `/documents/${note.id}/collaborators`, {
    email: (await server.signUp()).email,
    role: 'edit',
  });
  const { vault, titles } = await open();
  assert.deepEqual(await titles('apples'), ['One']);
  state.online = false;
  for (const [base, body] of [
    ['apples', 'pears'],
    ['pears', 'plums'],
  ]) {
    await vault.saveNote(note.id, { body, base });
    assert.deepEqual([await titles(base), await titles(body)], [[], ['One']]);
  }
});

test('notes are indexed in the background, and not again at the next launch', async (t) => {
  const { account, id, open, state, indexKeys } = await setUp(t);
  await account.addNote({ id }, 'One.md', 'apples');
  const first = await open({ quietMs: 1 });
  first.search.start();
  while (!indexKeys().some((key) => key.includes('/head/'))) await sleep(10);
  await first.close();

  Object.assign(state, { online: false, writes: 0 });
  const { titles, update } = await open();
  await update();
  assert.deepEqual([await titles('apples'), state.writes], [['One'], 0]);
});

test('indexing rests while someone types, and goes on afterwards', async (t) => {
  const { account, id, open, state } = await setUp(t);
  await account.addNote({ id }, 'One.md', 'apples');
  const { search, titles, update } = await open();
  const clock = t.mock.method(performance, 'now', () => 0);
  search.holdBack();
  const updated = update();
  await sleep(50);
  const writesWhileHeld = state.writes;
  clock.mock.restore();
  await updated;
  assert.deepEqual([writesWhileHeld, state.writes > 0, await titles('apples')], [0, true, ['One']]);
});

test('terms are found in every block of a large index, also after merging', async (t) => {
  const { open } = await setUp(t);
  const { vault, titles, update } = await open();
  for (let note = 0; note < 5; note += 1) {
    await vault.createNote({
      path: `${note}.md`,
      body: Array.from({ length: 6000 }, (_, n) => `w${n * 5 + note}`).join(' '),
    });
    await update();
  }
  for (let n = 0; n < 30_000; n += 97) assert.deepEqual(await titles(`w${n} `), [`${n % 5}`]);
  assert.equal((await titles('w2999')).length, 5);
});

test('many saves leave a small index, without the words that were removed', async (t) => {
  const { open, indexKeys, values } = await setUp(t);
  const { vault, update } = await open();
  const { id } = await vault.createNote({ path: 'One.md', body: 'secret' });
  for (let n = 0; n < 30; n += 1) {
    await update();
    await vault.saveNote(id, { body: `draft ${n}`, base: (await vault.readNote(id)).body });
  }
  await update();
  assert.equal(indexKeys().length, 2);
  assert.doesNotMatch(
    indexKeys()
      .map((key) => values.get(key))
      .join(),
    /secret/,
  );
});

test('a lost or garbled part of the index is built again', async (t) => {
  const { open, indexKeys, values } = await setUp(t);
  const first = await open();
  await first.vault.createNote({ path: 'One.md', body: 'apples' });
  await first.update();
  await first.close();

  for (const part of ['/head/', '/block/']) {
    for (const key of indexKeys()) if (key.includes(part)) values.set(key, '{ garbled');
    const { titles, close } = await open();
    assert.deepEqual(await titles('apples'), ['One']);
    await close();
  }
});

test('with full storage a search says how many notes it could not see and why, and later recovers', async (t) => {
  const { id, open, state } = await setUp(t);
  const { vault, search, titles } = await open();
  await vault.createNote({ path: 'One.md', body: 'apples' });
  state.full = true;
  const { results, pending, error } = await search.query(id, 'apples');
  assert.deepEqual([results, pending, error.code], [[], 1, 'storage_full']);
  state.full = false;
  assert.deepEqual(await titles('apples'), ['One']);
});

test('a tab goes on finding notes after another has merged the segments it knew', async (t) => {
  const { id, open } = await setUp(t);
  const { replica, vault, titles, update } = await open();
  const otherTab = createSearch(replica);
  t.after(otherTab.close);
  for (let n = 0; n < 9; n += 1) {
    await vault.createNote({ path: `${n}.md`, body: 'apples' });
    await update();
    assert.equal((await otherTab.query(id, 'apples')).results.length, n + 1);
    await otherTab.update(id);
    assert.equal((await titles('apples')).length, n + 1);
  }
});

test('after any edits the device gives the same results as the server', async (t) => {
  const body = fc.array(fc.constantFrom(...WORDS)).map((words) => words.join(' '));
  const steps = fc.sample(fc.record({ name: fc.nat(11), body, remove: fc.nat(5) }), { seed: 7, numRuns: 80 });
  const { account, id, open } = await setUp(t);
  const { replica, vault, search, update } = await open();
  const comparable = (results) =>
    results
      .map((result) => ({ ...result, score: result.score.toFixed(9) }))
      .sort((a, b) => a.path.localeCompare(b.path));

  for (const [index, step] of steps.entries()) {
    const note = vault.catalog.byPath(`${step.name}.md`);
    if (!note) await vault.createNote({ path: `${step.name}.md`, body: step.body });
    else if (step.remove === 0) await vault.deleteNote(note.id);
    else await vault.saveNote(note.id, { body: step.body, base: (await vault.readNote(note.id)).body });
    await update();
    if (index % 20 < 19) continue;

    await replica.sync();
    for (const query of QUERIES) {
      const { results } = await search.query(id, query);
      assert.deepEqual(
        comparable(results),
        comparable(await account.ok('POST', '/search', { vaultId: id, query })),
        query,
      );
    }
  }
});
