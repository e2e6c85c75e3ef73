import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { PASSWORD, startServer } from '../../__tests__/harness.js';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

test('a profile changes in the fields that are sent', async () => {
  const owner = await server.signUp();
  const change = (fields) => owner.ok('PATCH', '/account', fields);
  await change({ handle: 'Field-Notes', displayName: ' Gardener ', bio: 'Soil.\nSeeds.' });
  const { handle, displayName, bio, timeZone } = await change({ timeZone: 'Europe/Lisbon' });
  assert.deepEqual([handle, displayName, bio, timeZone], ['field-notes', 'Gardener', 'Soil.\nSeeds.', 'Europe/Lisbon']);
  assert.equal((await change({ bio: '' })).bio, null);
  assert.equal((await change({ plan: 'pro', email: 'other@example.com' })).plan, 'free');
  assert.equal((await owner.ok('GET', '/account')).email, owner.email);
});

test('a refused profile names its field and changes nothing', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  for (const [fields, status] of [
    [{ handle: other.user.handle.toUpperCase() }, 409],
    [{ handle: 'a/b' }, 400],
    [{ handle: 'ab' }, 400],
    [{ displayName: '  ' }, 400],
    [{ displayName: 'a\0b' }, 400],
    [{ bio: 'x'.repeat(501) }, 400],
    [{ timeZone: 'Mars/Olympus' }, 400],
  ]) {
    const answer = await owner.call('PATCH', '/account', fields);
    assert.deepEqual([answer.status, answer.body.field], [status, Object.keys(fields)[0]]);
  }
  assert.deepEqual(await owner.ok('GET', '/account'), owner.user);
});

test('an API token is shown once, listed with its last use, and revoked at once', async () => {
  const owner = await server.signUp();
  const { secret, ...listed } = await owner.ok('POST', '/tokens', { label: 'Backup script' });
  assert.deepEqual(await owner.ok('GET', '/tokens'), [{ ...listed, label: 'Backup script', lastUsedAt: null }]);
  await server.as(secret).addVault();
  assert.ok((await owner.ok('GET', '/tokens'))[0].lastUsedAt);
  await owner.ok('DELETE', `/tokens/${listed.id}`);
  assert.equal((await server.as(secret).call('GET', '/vaults')).status, 401);
});

test('an app password opens WebDAV until it is revoked', async () => {
  const owner = await server.signUp();
  const vault = await owner.addVault();
  const { id, secret } = await owner.ok('POST', '/app-passwords', { label: 'Editor' });
  const headers = { authorization: `Basic ${btoa(`${owner.email}:${secret}`)}`, depth: '0' };
  const list = async () => (await server.call('PROPFIND', `/dav/${vault.id}/`, undefined, headers)).status;
  assert.equal(await list(), 207);
  assert.ok((await owner.ok('GET', '/app-passwords'))[0].lastUsedAt);
  assert.equal((await owner.call('DELETE', `/tokens/${id}`)).status, 404);
  await owner.ok('DELETE', `/app-passwords/${id}`);
  assert.equal(await list(), 401);
});

test("no one lists or revokes another's tokens", async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const { id } = await owner.ok('POST', '/tokens', { label: 'Mine' });
  assert.deepEqual(await other.ok('GET', '/tokens'), []);
  assert.equal((await other.call('DELETE', `/tokens/${id}`)).status, 404);
  assert.equal((await owner.ok('GET', '/tokens')).length, 1);
});

test('an API token cannot make credentials, change the password or delete the account', async () => {
  const owner = await server.signUp();
  const script = server.as((await owner.ok('POST', '/tokens', { label: 'Script' })).secret);
  for (const request of [
    ['POST', '/tokens', { label: 'Another' }],
    ['POST', '/app-passwords', { label: 'Another' }],
    ['PUT', '/account/password', { password: PASSWORD, newPassword: PASSWORD }],
    ['DELETE', '/account', { password: PASSWORD }],
  ]) {
    assert.equal((await script.call(...request)).body.code, 'session_required');
  }
});

test('a token needs a label, and an account has at most a hundred', async () => {
  const owner = await server.signUp();
  assert.equal((await owner.call('POST', '/tokens', { label: ' ' })).body.message, 'A label cannot be empty.');
  for (let count = 0; count < 100; count += 1) await owner.ok('POST', '/tokens', { label: 'Script' });
  assert.equal((await owner.call('POST', '/tokens', { label: 'Script' })).body.code, 'too_many');
});
