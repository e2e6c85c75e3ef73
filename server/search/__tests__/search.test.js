import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startServer } from '../../__tests__/harness.js';

let server;
let owner;
before(async () => {
  server = await startServer();
  owner = await server.signUp();
});
after(() => server.close());

/** A vault with these notes, by name. */
const vaultWith = async (bodies) => {
  const vault = await owner.addVault();
  const notes = {};
  for (const [name, body] of Object.entries(bodies)) notes[name] = await owner.addNote(vault, `${name}.md`, body);
  const search = (query, limit) => owner.ok('POST', '/search', { vaultId: vault.id, query, limit });
  return {
    vault,
    notes,
    search,
    titles: async (query) => (await search(query)).map(({ title }) => title),
    marks: async (query) => {
      const [{ snippet, highlights }] = await search(query);
      return highlights.map((range) => snippet.slice(...range));
    },
  };
};

test('a word finds its note, with a highlight and the passage', async () => {
  const { search, notes } = await vaultWith({ 'Work/Goals': 'Intro.\n\nThe quarterly plan.', Other: 'Nothing.' });
  const [{ score, ...result }, ...others] = await search('quarterly');
  assert.deepEqual(result, {
    docId: notes['Work/Goals'].id,
    title: 'Goals',
    path: 'Work/Goals.md',
    snippet: 'The quarterly plan.',
    highlights: [[4, 13]],
    passage: [8, 27],
  });
  assert.deepEqual([score > 0, others, await search('absent')], [true, [], []]);
});

test('a word in the title counts for more than one in the body', async () => {
  const { titles, search } = await vaultWith({ Pears: 'one two', One: 'pears two' });
  assert.deepEqual(await titles('pear'), ['Pears', 'One']);
  assert.equal((await search('pear', 1)).length, 1);
});

test('notes with the literal text of a punctuated query come first', async () => {
  const literals = ['C++', 'C#', '.NET', 'to-do', "O'Brien", "don't", 'E_FAIL', '3.14'];
  const filler = ' among many other words'.repeat(20);
  const { titles, marks } = await vaultWith({
    ...Object.fromEntries(literals.map((literal, index) => [`note${index}`, `About ${literal}${filler}`])),
    Decoy: 'C, c, net, net, to do, to do, O Brien, don t, e fail, 3 14',
  });
  for (const [index, literal] of literals.entries()) {
    assert.equal((await titles(literal))[0], `note${index}`, literal);
    assert.deepEqual(await marks(literal), [literal]);
  }
});

test('operators, punctuation and an open quote are plain text', async () => {
  const { titles } = await vaultWith({ One: 'salt and pepper', Two: 'not sweet' });
  const expected = {
    AND: ['One'],
    NOT: ['Two'],
    '"pepper': ['One'],
    'sweet*)^': ['Two'],
    '?!* -- ""': [],
    '': [],
    '\0\ud800': [],
  };
  for (const [query, found] of Object.entries(expected)) assert.deepEqual(await titles(query), found, query);
});

test('a whole question gets the best partial matches', async () => {
  const { titles } = await vaultWith({
    Beds: 'The soil is acid.',
    Boots: 'Soil on them.',
    Chat: 'What did I do about it?',
  });
  assert.deepEqual(await titles('What did I scribble about acid soils in Zanzibar?'), ['Beds', 'Boots']);
});

test('a word is found at every stage of being typed, and as a whole word first', async () => {
  const { titles } = await vaultWith({ A: 'organizations running happily', B: 'plan', C: 'planet planet' });
  for (const word of ['organization', 'running', 'happily']) {
    for (let length = 1; length <= word.length; length += 1)
      assert.deepEqual(await titles(word.slice(0, length)), ['A'], word.slice(0, length));
  }
  assert.deepEqual([await titles('plan'), await titles('plan ')], [['B', 'C'], ['B']]);
});

test('a phrase must appear word for word', async () => {
  const { titles } = await vaultWith({
    One: 'To be, or\nnot to **be**',
    Two: 'to not be or be to',
    'Red wine': 'x',
    Three: 'wine, red wines',
  });
  assert.deepEqual([await titles('"or not to be"'), await titles('“red wine”')], [['One'], ['Red wine']]);
});

test('tag: and path: narrow a search, or list notes by themselves', async () => {
  const { titles } = await vaultWith({
    'Café/One': 'seed #home/beds',
    'Café/Two': 'seed #homework',
    Three: 'pot #home',
  });
  const expected = {
    'seed tag:home': ['One'],
    'tag:#Home': ['One', 'Three'],
    'path:cafe/ tag:homework': ['Two'],
    'pot path:cafe': [],
  };
  for (const [query, found] of Object.entries(expected)) assert.deepEqual((await titles(query)).sort(), found, query);
});

test('a short CJK word is found and highlighted in an unspaced sentence', async () => {
  const { marks, titles } = await vaultWith({ One: '我的猫住在東京都', Two: '京都の鍵', Three: '서울에서 만나요' });
  for (const word of ['猫', '東京', '서울']) assert.deepEqual(await marks(word), [word]);
  assert.deepEqual(await titles('東京'), ['One']);
});

test('kana that differ by a voicing mark are different words', async () => {
  const { titles } = await vaultWith({ Key: 'かぎとがっこう'.normalize('NFD'), Oyster: 'かきとかっこう' });
  const expected = { かぎ: 'Key', かき: 'Oyster', がっこう: 'Key', かっこう: 'Oyster' };
  for (const [query, title] of Object.entries(expected)) assert.deepEqual(await titles(query), [title]);
});

test('accents need not be typed, and the snippet keeps them', async () => {
  for (const spelling of ['Crème', 'Cre\u0300me']) {
    const { marks } = await vaultWith({ Pudding: `Une ${spelling} brûlée` });
    for (const query of ['creme', 'crème', 'CRE\u0300ME']) assert.deepEqual(await marks(query), [spelling]);
  }
});

test('emoji beside the match and at the cut are never split', async () => {
  const { search } = await vaultWith({
    One: `${'😀'.repeat(99)}seed${'😀'.repeat(99)}`,
    Two: `${'😀'.repeat(99)}.seed.${'😀'.repeat(99)}`,
  });
  const results = await search('seed');
  assert.equal(results.length, 2);
  for (const { snippet, highlights } of results) {
    assert.deepEqual(
      [snippet.slice(...highlights[0]), snippet.isWellFormed(), snippet.length <= 160],
      ['seed', true, true],
    );
  }
});

test('HTML in a snippet is neither escaped nor added to', async () => {
  const body = 'Try <img src=x onerror=alert(1)> & seed';
  assert.equal((await (await vaultWith({ One: body })).search('seed'))[0].snippet, body);
});

test('an edit, a delete and a restore each show in the very next search', async () => {
  const { titles, notes } = await vaultWith({ One: 'apples' });
  assert.deepEqual(await titles('apples'), ['One']);
  const saved = await owner.save(notes.One, `${'filler '.repeat(10_000)}pears`);
  assert.deepEqual([await titles('apples'), await titles('pears')], [[], ['One']]);
  await owner.ok('DELETE', `/documents/${saved.id}`, undefined, { 'if-match': saved.etag });
  assert.deepEqual(await titles('pears'), []);
  await owner.ok('POST', `/vaults/${saved.vaultId}/trash/${saved.id}/restore`);
  assert.deepEqual(await titles('pears'), ['One']);
});

test('other vaults change neither results nor scores, and other accounts are refused', async () => {
  const { search, vault } = await vaultWith({ One: 'apples', Two: 'pears' });
  const alone = await search('apples pears');
  const stranger = await server.signUp();
  await stranger.addNote(await stranger.addVault(), 'Mine.md', 'apples');
  assert.deepEqual(await search('apples pears'), alone);
  assert.equal((await stranger.call('POST', '/search', { vaultId: vault.id, query: 'apples' })).status, 404);
});

test('a query past 1,000 characters is refused with the limit', async () => {
  const { status, body } = await owner.call('POST', '/search', {
    vaultId: (await owner.addVault()).id,
    query: 'a'.repeat(1001),
  });
  assert.deepEqual([status, body.code], [400, 'query_too_long']);
});
