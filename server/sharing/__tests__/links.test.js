import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { imagesIn, MINUTE, ownNote, PNG, submit } from './support.js';
import { PASSWORD, startServer } from '../../__tests__/harness.js';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

const open = ({ token }, password) => server.call('POST', `/shared/${token}`, { password });
const statusesOf = async (requests) => (await Promise.all(requests)).map(({ status }) => status).sort();
const times = (count, make) => Array.from({ length: count }, make);

test('a one-view link refuses a wrong password, shows the note once, and has then expired', async () => {
  const { owner, address, link } = await ownNote(server, 'Hello **there**');
  const made = await link({ password: 'pw1', maxViews: 1 });
  assert.match(made.token, /^[\w-]{32}$/);
  assert.equal(made.url, `${server.url}/shared/${made.token}`);

  assert.equal((await open(made, 'wrong')).status, 401);
  assert.deepEqual((await open(made, 'pw1')).body, { title: 'Plan', html: '<p>Hello <strong>there</strong></p>\n' });
  const third = await open(made, 'pw1');
  assert.equal(third.status, 410);
  assert.match(third.body.message, /expired/);
  assert.deepEqual(await owner.ok('GET', `${address}/share-links`), [{ ...made, views: 1, state: 'used_up' }]);
  assert.doesNotMatch(JSON.stringify(made), /argon2|signingKey/);
});

test('of twenty simultaneous opens, exactly as many succeed as the link allows', async () => {
  const { link } = await ownNote(server, 'text');
  for (const maxViews of [1, 20]) {
    const made = await link({ password: 'pw1', maxViews });
    const expected = times(20, (_, at) => (at < maxViews ? 200 : 410));
    assert.deepEqual(await statusesOf(times(20, () => open(made, 'pw1'))), expected);
  }
});

test('a link preview spends no view and learns nothing of the note', async () => {
  const { link } = await ownNote(server, 'Secret words');
  const made = await link({ maxViews: 1 });
  for (const method of ['GET', 'HEAD']) {
    const page = await server.call(method, `/shared/${made.token}`);
    assert.equal(page.status, 200);
    assert.doesNotMatch(String(page.bytes), /Secret|Plan/);
  }
  assert.deepEqual((await server.call('GET', `/shared/${made.token}/status`)).body, {
    passwordRequired: false,
    viewsLimited: true,
  });
  assert.equal((await server.call('POST', `/shared/${made.token}`)).status, 200);
});

test('five wrong passwords within ten minutes lock the link for ten, from the fifth', async () => {
  const { link } = await ownNote(server, 'text');
  const [made, other] = [await link({ password: 'pw1' }), await link({ password: 'pw1' })];
  await open(made, 'too long ago to count');
  server.travel(6 * MINUTE);
  for (let count = 0; count < 3; count += 1) await open(made, 'wrong');
  server.travel(5 * MINUTE);
  await open(made, 'wrong');
  assert.equal((await open(made)).body.code, 'password_required');
  assert.equal((await open(made, 'pw1')).status, 200);

  assert.equal((await open(made, 'wrong')).status, 401);
  server.travel(9 * MINUTE);
  await server.restart();
  const locked = await open(made, 'pw1');
  assert.deepEqual([locked.status, locked.body.code], [429, 'link_locked']);
  assert.ok(Number(locked.headers.get('retry-after')) <= 60);
  assert.equal((await open(other, 'pw1')).status, 200);
  server.travel(MINUTE);
  assert.equal((await open(made, 'pw1')).status, 200);
});

test('guesses made all at once get five answers', async () => {
  const made = await (await ownNote(server, 'text')).link({ password: 'pw1' });
  const statuses = await statusesOf(times(30, (_, at) => open(made, `guess ${at}`)));
  assert.deepEqual(statuses, [...times(5, () => 401), ...times(25, () => 429)]);
});

test('a link ends at its date, whichever time zone that was given in', async () => {
  const { link } = await ownNote(server, 'text');
  const inTokyo = `${new Date(server.app.now() + 5 * MINUTE + 9 * 60 * MINUTE).toISOString().slice(0, 19)}+09:00`;
  const made = await link({ expiresAt: inTokyo });
  assert.equal((await open(made)).status, 200);
  server.travel(6 * MINUTE);
  assert.equal((await open(made)).status, 410);
});

test('a password matches however its accents were composed, also through the page’s form', async () => {
  const made = await (await ownNote(server, 'Inside')).link({ password: 'crème & +1'.normalize('NFD') });
  const refused = await submit(server, made, { password: 'creme' });
  assert.equal(refused.status, 401);
  assert.match(String(refused.bytes), /The password is wrong/);
  assert.match(String((await submit(server, made, { password: 'crème & +1' })).bytes), /<p>Inside<\/p>/);
});

test('wrong options are refused, and only the owner manages links', async () => {
  const { owner, vault, address, link, invite } = await ownNote(server, 'text');
  const wrong = [{ maxViews: 0 }, { maxViews: 1.5 }, { maxViews: 2 ** 40 }, { password: 5 }];
  for (const options of [...wrong, { expiresAt: 'tomorrow' }, { expiresAt: '2030-06-30T23:59:60Z' }]) {
    assert.equal((await owner.call('POST', `${address}/share-links`, options)).status, 400, JSON.stringify(options));
  }
  const made = await link({ password: null, expiresAt: null, maxViews: null });
  const guest = await server.signUp();
  await invite(guest);
  assert.equal((await guest.call('GET', `${address}/share-links`)).status, 403);
  assert.equal((await guest.call('POST', `${address}/share-links`, {})).status, 403);
  const other = await owner.addNote(vault, 'Other.md');
  assert.equal((await owner.call('DELETE', `/documents/${other.id}/share-links/${made.id}`)).status, 404);
  assert.equal((await open({ token: 'x'.repeat(32) })).status, 404);
});

for (const [what, end] of Object.entries({
  'revoking the link': ({ owner, address }, { id }) => owner.ok('DELETE', `${address}/share-links/${id}`),
  'deleting the note': ({ owner, address }) => owner.ok('DELETE', address),
  'deleting the vault': ({ owner, vault }) => owner.ok('DELETE', `/vaults/${vault.id}`),
  'deleting the account': ({ owner }) => owner.ok('DELETE', '/account', { password: PASSWORD }),
})) {
  test(`${what} stops the link and its images at once`, async () => {
    const owned = await ownNote(server, '![[photo.png]]', { 'photo.png': PNG });
    const made = await owned.link();
    const [{ src }] = imagesIn((await open(made)).body.html);
    await end(owned, made);
    for (const { status } of [await open(made), await fetch(src), await fetch(made.url)]) {
      assert.ok(status === 410 || status === 404);
    }
  });
}

test('the last allowed view gets its images, for an hour, and no other file', async () => {
  const { owner, vault, link } = await ownNote(server, '![[photo.png]]', { 'photo.png': PNG, 'other.png': PNG });
  const [{ src }] = imagesIn((await open(await link({ password: 'pw1', maxViews: 1 }), 'pw1')).body.html);
  const image = await fetch(src);
  assert.equal(image.headers.get('content-type'), 'image/png');
  assert.match(image.headers.get('content-security-policy'), /sandbox/);
  assert.deepEqual(Buffer.from(await image.arrayBuffer()), PNG);

  const { changes } = await owner.ok('GET', `/vaults/${vault.id}/changes`);
  const idOf = (name) => changes.find(({ path }) => path === name).id;
  assert.equal((await fetch(src.replace(idOf('photo.png'), idOf('other.png')))).status, 404);
  server.travel(61 * MINUTE);
  assert.equal((await fetch(src)).status, 410);
});
