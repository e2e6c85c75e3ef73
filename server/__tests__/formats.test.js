import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import { PASSWORD, startServer } from './harness.js';
import { DATABASE, davAs, openSample, SAMPLES, SOIL } from './sample.js';
import { joinNote } from '../realtime/__tests__/support.js';

const MIGRATIONS = readdirSync(new URL('../database/migrations', import.meta.url));
const samples = readdirSync(SAMPLES)
  .filter((file) => file.startsWith(DATABASE) && file.endsWith('.json'))
  .map((file) => file.replace('.json', ''));

/** An answer without the fields that were added after `earlier` was given. */
const shapedLike = (answer, earlier) => {
  if (Array.isArray(answer)) return answer.map((item, at) => shapedLike(item, earlier?.[at]));
  if (!(answer instanceof Object && earlier instanceof Object)) return answer;
  return Object.fromEntries(Object.keys(earlier).map((name) => [name, shapedLike(answer[name], earlier[name])]));
};

test('the current format has a sample', () => assert.ok(samples.includes(`${DATABASE}-${MIGRATIONS.length}`)));

for (const name of samples) {
  test(`the stored database ${name} opens whole`, async (t) => {
    const { server, keys, answers } = await openSample(name);
    t.after(server.close);
    const owner = await server.signIn(keys.email);
    for (const [path, earlier] of Object.entries(answers))
      assert.deepEqual(shapedLike(await owner.ok('GET', path), earlier), earlier, path);

    const dav = davAs(server, keys);
    assert.deepEqual((await dav('GET', 'Garden/Soil.md')).bytes, Buffer.from(SOIL));
    assert.deepEqual([...(await dav('GET', 'Garden/beds.png')).bytes], [137, 80, 0, 255]);
    assert.equal((await server.call('POST', '/auth/refresh', { refreshToken: keys.refreshToken })).status, 200);
    assert.match((await server.call('POST', `/shared/${keys.link}`, { password: PASSWORD })).body.html, /pH of 6\.2/);
    const hook = await server.app.db.selectFrom('webhooks').selectAll().executeTakeFirst();
    assert.equal(server.app.secrets.unseal(hook.id, hook.sealedSecret), PASSWORD);

    const find = async (path, query) =>
      (await server.as(keys.token).ok('POST', path, { vaultId: keys.vaultId, query }))[0];
    assert.equal((await find('/search', '土壤')).title, 'Soil');
    await server.app.jobs.drain();
    assert.equal((await find('/search/semantic', 'how acidic is the earth?')).title, 'Soil');

    await (await joinNote(server, owner, { id: keys.liveNoteId })).insert(0, 'Reap in June. ');
    const { body } = await owner.ok('GET', `/documents/${keys.liveNoteId}`);
    assert.equal(body, 'Reap in June. Sow in April. Dig in March. #todo');
  });
}

test('a database of a newer release is refused, and the message says so', async (t) => {
  const server = await startServer();
  t.after(server.close);
  const migration = { name: '999-later', timestamp: server.app.timestamp() };
  await server.app.db.insertInto('kysely_migration').values(migration).execute();
  await assert.rejects(server.restart(), /written by a newer version/);
});
