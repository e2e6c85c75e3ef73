import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import { LIMITS } from '../../../core/limits.js';
import { startServer } from '../../__tests__/harness.js';

const MINUTE = 60_000;
const server = await startServer();
after(() => server.close());

const start = async (path = 'a.md') => {
  const owner = await server.signUp();
  const vault = await owner.addVault();
  const note = await owner.addNote(vault, path, 'first');
  const api = server.as((await server.app.credentials.issue(owner.user.id, 'api')).secret);
  const versions = () => api.ok('GET', `/documents/${note.id}/versions`);
  const history = async () => (await versions()).map(({ body, source }) => `${source}: ${body}`);
  const storedTexts = async () =>
    (await server.app.db.selectFrom('contents').select('etag').where('entryId', '=', note.id).execute()).length;
  return { owner, api, vault, note, versions, history, storedTexts };
};

describe('versions', () => {
  it('are five minutes apart while one device saves, and hold where it left off', async () => {
    const { owner, note, history, storedTexts } = await start();
    const third = await owner.save(await owner.save(note, 'second'), 'third');
    assert.deepEqual(await history(), ['app: first']);
    assert.equal(await storedTexts(), 2);
    server.travel(5 * MINUTE);
    await owner.save(third, 'fourth');
    assert.deepEqual(await history(), ['app: fourth', 'app: third', 'app: first']);
  });

  it('keep recent text that another device or an outside write replaces', async () => {
    const { owner, api, note, history } = await start();
    const tablet = await server.signIn(owner.email);
    await api.save(await tablet.save(await owner.save(note, 'phone'), 'tablet'), 'script');
    assert.deepEqual(await history(), ['api: script', 'app: tablet', 'app: phone', 'app: first']);
  });

  it('gain one with source restore when the older of two is restored', async () => {
    const { owner, api, note, versions, history } = await start();
    await api.save(note, 'second');
    const restored = await owner.ok('POST', `/documents/${note.id}/versions/${(await versions())[1].id}/restore`);
    assert.equal(restored.body, 'first');
    assert.deepEqual(await history(), ['restore: first', 'api: second', 'app: first']);
  });

  it('keep recent text that a restore on the same device replaces', async () => {
    const { owner, note, versions, history } = await start();
    await owner.save(note, 'second');
    await owner.ok('POST', `/documents/${note.id}/versions/${(await versions())[0].id}/restore`);
    assert.deepEqual(await history(), ['restore: first', 'app: second', 'app: first']);
  });

  it('are the newest hundred, and older text is dropped', async () => {
    const { api, note, versions, storedTexts } = await start();
    for (let n = 1; n <= 105; n += 1) await api.save({ ...note, etag: '*' }, `text ${n}`);
    const kept = await versions();
    assert.deepEqual([kept.length, kept[0].body, kept.at(-1).body], [LIMITS.versionsPerNote, 'text 105', 'text 6']);
    assert.equal(await storedTexts(), LIMITS.versionsPerNote);
  });
});

describe('the trash', () => {
  it('frees the path, and restores beside what took it, with history', async () => {
    const { owner, vault, note, history } = await start('Plans/a.md');
    await owner.ok('POST', `/vaults/${vault.id}/folders/delete`, { path: 'plans' });
    assert.equal((await owner.call('GET', `/documents/${note.id}`)).status, 404);
    await owner.addNote(vault, 'Plans/a.md', 'unrelated');

    const [trashed] = await owner.ok('GET', `/vaults/${vault.id}/trash`);
    const restored = await owner.ok('POST', `/vaults/${vault.id}/trash/${trashed.id}/restore`);
    assert.deepEqual([restored.id, restored.path], [note.id, 'Plans/a 2.md']);
    assert.deepEqual(await history(), ['app: first']);
    assert.equal((await owner.ok('GET', `/vaults/${vault.id}`)).documentCount, 2);
  });

  it('erases text after thirty days and keeps the tombstone', async () => {
    const { api, vault, note, storedTexts } = await start();
    await api.ok('DELETE', `/documents/${note.id}`);
    const wait = async (days) => {
      server.travel(days * 24 * 60 * MINUTE);
      await server.app.jobs.drain();
      return [(await api.ok('GET', `/vaults/${vault.id}/trash`)).length, await storedTexts()];
    };
    assert.deepEqual(await wait(29), [1, 1]);
    assert.deepEqual(await wait(2), [0, 0]);
    assert.ok(
      (await server.app.db.selectFrom('entries').selectAll().where('id', '=', note.id).executeTakeFirst()).deletedAt,
    );
    assert.equal((await api.call('POST', `/vaults/${vault.id}/trash/${note.id}/restore`)).status, 404);
  });

  it('erases on request, but never a live note', async () => {
    const { api, vault, note, storedTexts } = await start();
    await api.ok('DELETE', `/vaults/${vault.id}/trash/${note.id}`);
    assert.equal(await storedTexts(), 1);
    await api.ok('DELETE', `/documents/${note.id}`);
    await api.ok('DELETE', `/vaults/${vault.id}/trash/${note.id}`);
    assert.equal(await storedTexts(), 0);
  });
});
