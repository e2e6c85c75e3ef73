import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { filler, household, startSemanticServer } from './support.js';

let server;
before(async () => (server = await startSemanticServer()));
after(() => server.close());

describe('in a personal vault', () => {
  let home;
  before(async () => (home = await server.embeddedVaultWith(household.notes)));

  test('most questions in other words find their note first', async () => {
    const missed = [];
    for (const [question, path] of Object.entries(household.questions)) {
      if ((await home.pathsFor(question))[0] !== path) missed.push(question);
    }
    assert.ok(missed.length <= 3, missed.join('\n'));
  });

  test('a note that shares no word with the question is found, which keywords cannot do', async () => {
    const query = 'dog vaccination';
    assert.deepEqual(await home.owner.ok('POST', '/search', { vaultId: home.vault.id, query }), []);
    assert.deepEqual(await home.pathsFor(query), ['Biscuit.md']);
  });

  test('a rambling, half-remembered question is answered though its note has none of its words', async () => {
    const [first] = await home.pathsFor('something my boss said about moving up and earning a bit more next year');
    assert.equal(first, 'Work/One to one.md');
  });

  test('a rare word finds its note by meaning, and gibberish finds nothing', async () => {
    assert.deepEqual(await home.pathsFor('insomnia'), ['Sleep.md']);
    assert.deepEqual(await home.pathsFor('wifi'), ['Home network.md']);
    for (const query of ['asdfghjkl', 'zzzqqq xyzzy']) assert.deepEqual(await home.pathsFor(query), []);
  });

  test('unrelated questions get no matches', async () => {
    const answered = [];
    for (const question of household.unrelated) if ((await home.search(question)).length > 0) answered.push(question);
    assert.ok(answered.length <= 1, answered.join('\n'));
  });

  test('a result has its passage in the body and its words marked in the snippet', async () => {
    const [result] = await home.search('what soil acidity did I note?');
    const { id, body } = home.notes['Garden.md'];
    assert.deepEqual([result.docId, result.title], [id, 'Garden']);
    assert.match(body.slice(...result.passage), /^# Beds.*autumn\.$/s);
    assert.deepEqual(
      result.highlights.map((range) => result.snippet.slice(...range)),
      ['soil'],
    );
    assert.ok(result.score >= 0.3 && result.score < 1);
  });

  test('an exact code is found though it means nothing', async () => {
    assert.equal((await home.pathsFor('E4417'))[0], 'Home network.md');
  });

  test('filters and phrases narrow the results', async () => {
    assert.deepEqual(await home.pathsFor('will I get a higher salary path:Work/One'), ['Work/One to one.md']);
    assert.deepEqual(await home.pathsFor('dog vaccination path:Work'), []);
    assert.deepEqual(await home.pathsFor('"ten percent" overpayment'), ['Mortgage.md']);
    assert.deepEqual(await home.pathsFor('path:Trips'), ['Trips/Lisbon.md']);
  });

  test('punctuation, operators and odd characters are plain text', async () => {
    for (const query of [
      '',
      '   ',
      '?!',
      '"',
      "it's",
      'AND',
      'NOT',
      'C++',
      '\0',
      '\ud83d',
      '[SEP]',
      '🌱'.repeat(500),
    ]) {
      assert.ok(Array.isArray(await home.search(query)), query);
    }
  });

  test('a query past the limit is refused with the limit', async () => {
    const request = { vaultId: home.vault.id, query: 'a'.repeat(1001) };
    const { status, body } = await home.owner.call('POST', '/search/semantic', request);
    assert.equal(status, 400);
    assert.match(body.message, /1000 characters/);
  });

  test("a collaborator on one note learns nothing of the owner's others", async () => {
    const { id } = home.notes['Garden.md'];
    const guest = await server.vaultWith({});
    await home.owner.ok('POST', `/documents/${id}/collaborators`, { email: guest.owner.email, role: 'edit' });
    const statusOf = async (...request) => (await guest.owner.call(...request)).status;

    assert.equal(await statusOf('POST', '/search/semantic', { vaultId: home.vault.id, query: 'dog' }), 404);
    assert.equal(await statusOf('POST', `/vaults/${home.vault.id}/chat`, { content: 'dog' }), 404);
    assert.equal(await statusOf('GET', `/vaults/${home.vault.id}/chat`), 404);
    assert.equal(await statusOf('GET', `/vaults/${home.vault.id}/index`), 404);
    assert.equal(await statusOf('GET', `/documents/${id}/related`), 403);
    assert.deepEqual(await guest.search('dog vaccination'), []);
    assert.equal((await guest.ask('dog vaccination')).kind, 'nothing_relevant');
  });
});

test('the server refuses a Free account', async () => {
  const { owner, vault, notes } = await server.vaultWith({ 'A.md': 'text' }, 'free');
  for (const request of [
    ['POST', '/search/semantic', { vaultId: vault.id, query: 'text' }],
    ['GET', `/documents/${notes['A.md'].id}/related`],
  ]) {
    const { status, body } = await owner.call(...request);
    assert.deepEqual([status, body.code], [403, 'pro_required']);
  }
});

test('an answer at the end of a very long paragraph is found by meaning', async () => {
  const answer = 'The spare house key is hidden under the blue flowerpot by the shed door.';
  const body = `${filler(300)} ${answer}`;
  const { search } = await server.embeddedVaultWith({ 'Log.md': body, 'Car.md': household.notes['Car.md'] });
  const [{ path, passage }] = await search('how do I get in when locked out of my home');
  assert.equal(path, 'Log.md');
  assert.ok(body.slice(...passage).endsWith(answer));
  assert.ok(passage[1] - passage[0] <= 1200);
});

test('an exact code deep in a note of many windows is found at its place', async () => {
  const others = (from) => Array.from({ length: 40 }, (_, n) => `# Fault\n\nError E${from + n}. ${filler(2, n)}\n\n`);
  const body = [...others(4300), `# Minutes\n\n${filler(8)} E4417\n\n`, ...others(4420)].join('');
  const { search } = await server.embeddedVaultWith({ 'Log.md': body });
  const [{ passage }] = await search('E4417');
  assert.match(body.slice(...passage), /E4417/);
});

test('one line of a diary is found among lines on other subjects', async () => {
  const lines = ['Car.md', 'Gifts.md', 'Biscuit.md', 'Taxes.md', 'Sleep.md'].map(
    (path) => household.notes[path].split('. ')[0],
  );
  const body = lines.map((line) => `- ${line}`).join('\n');
  const { search } = await server.embeddedVaultWith({ 'Monday.md': body, 'Git.md': household.notes['Git.md'] });
  const [{ passage }] = await search('dog vaccination');
  assert.equal(body.slice(...passage), '- The vet gave Biscuit her rabies booster');
});

test('passages count UTF-16 units in a note with a byte-order mark, CRLF, emoji and a NUL', async () => {
  const body = `\uFEFF# 🌱🌱 Log\0\r\n\r\n${filler(20)}\r\n\r\n# Pets\r\n\r\n${household.notes['Biscuit.md']}\r\n`;
  const { search } = await server.embeddedVaultWith({ 'Log.md': body });
  const [{ passage }] = await search('dog vaccination');
  assert.equal(body.slice(...passage), `# Pets\r\n\r\n${household.notes['Biscuit.md']}`);
});

test('an empty note is found by its title', async () => {
  const { pathsFor } = await server.embeddedVaultWith({ 'Wedding guest list.md': '', 'Car.md': 'Oil changed.' });
  assert.deepEqual(await pathsFor('who is invited to the marriage'), ['Wedding guest list.md']);
});

test('a language that the model does not read is ranked by its words', async () => {
  const { pathsFor } = await server.embeddedVaultWith({
    '花园.md': '周日测了花园土壤的酸碱度，北边的苗床偏酸，秋天要加石灰。',
    '汽车.md': '八万四千公里时换了机油，前刹车片还能再开五千公里。',
  });
  assert.deepEqual(await pathsFor('土壤的酸碱度是多少'), ['花园.md']);
  assert.deepEqual(await pathsFor('谁赢得了滑铁卢战役'), []);
});

test('related notes are on the same subject, and leave out the note itself and deleted ones', async () => {
  const { owner, notes, remove } = await server.embeddedVaultWith({
    'Sourdough.md': household.notes['Sourdough.md'],
    'Baguettes.md': 'Mix flour, water, salt and yeast. Let the dough rise, shape it and bake in a hot oven with steam.',
    'Mortgage.md': household.notes['Mortgage.md'],
  });
  const related = async () =>
    (await owner.ok('GET', `/documents/${notes['Sourdough.md'].id}/related`)).map(({ title }) => title);
  assert.deepEqual(await related(), ['Baguettes']);
  await remove(notes['Baguettes.md']);
  assert.deepEqual(await related(), []);
});
