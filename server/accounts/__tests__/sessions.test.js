import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, test } from 'node:test';

import { PASSWORD, startServer } from '../../__tests__/harness.js';

const MINUTE = 60_000;

let server;
beforeEach(async () => (server = await startServer()));
afterEach(() => server.close());

const signUp = (fields) =>
  server.call('POST', '/auth/signup', { email: `${randomUUID()}@example.com`, password: PASSWORD, ...fields });
const signIn = (email, password, headers) => server.call('POST', '/auth/login', { email, password }, headers);
const refresh = ({ refreshToken }) => server.call('POST', '/auth/refresh', { refreshToken });
const statusWith = async (token) => (await server.as(token).call('GET', '/account')).status;

test('a new account is on the Free plan, with a handle that does not give its e-mail away', async () => {
  const { user } = (await signUp({ email: ' Gardener@Example.com ', timeZone: 'Asia/Tokyo' })).body;
  assert.deepEqual([user.email, user.plan, user.timeZone], ['gardener@example.com', 'free', 'Asia/Tokyo']);
  assert.doesNotMatch(user.handle + user.displayName, /gardener/i);
  assert.equal((await signUp({ email: 'GARDENER@example.com' })).body.code, 'email_taken');
  assert.equal((await signUp({ timeZone: 'Mars/Olympus' })).body.user.timeZone, 'UTC');
});

test('a refused sign-up says which field is wrong, and why', async () => {
  for (const [fields, field, message] of [
    [{ password: 'short' }, 'password', 'A password needs at least 8 characters.'],
    [{ password: 'x'.repeat(257) }, 'password', 'A password can be at most 256 characters long.'],
    [{ email: 'no at sign' }, 'email', 'Enter an e-mail address, such as name@example.com.'],
    [{ email: 'nul\0@example.com' }, 'email', 'Enter an e-mail address, such as name@example.com.'],
  ]) {
    const { status, body } = await signUp(fields);
    assert.deepEqual([status, body], [400, { code: 'invalid_field', field, message }]);
  }
});

test('sign-in takes either Unicode form, and does not tell a wrong e-mail from a wrong password', async () => {
  const [email, password] = ['josé@example.com', 'crème brûlée'];
  await signUp({ email, password });
  assert.equal((await signIn(email.normalize('NFD'), password.normalize('NFD'))).status, 200);
  const [wrongPassword, wrongEmail] = [await signIn(email, PASSWORD), await signIn('nobody@example.com', password)];
  assert.equal(wrongPassword.status, 401);
  assert.deepEqual(wrongPassword.body, wrongEmail.body);
});

test('the database holds no password or token as it was given', async () => {
  const owner = await server.signUp();
  const made = await Promise.all(['/tokens', '/app-passwords'].map((path) => owner.ok('POST', path, { label: 'A' })));
  const read = (table) => server.app.db.selectFrom(table).selectAll().execute();
  const stored = JSON.stringify([await read('users'), await read('credentials')]);
  for (const secret of [PASSWORD, owner.accessToken, owner.refreshToken, ...made.map((one) => one.secret)]) {
    assert.ok(!stored.includes(secret));
  }
  assert.match(stored, /\$argon2id\$/);
});

test('an access token expires, and any number of refreshes at once all succeed', async () => {
  const owner = await server.signUp();
  server.travel(16 * MINUTE);
  assert.equal(await statusWith(owner.accessToken), 401);
  for (const { body } of await Promise.all([refresh(owner), refresh(owner), refresh(owner)])) {
    assert.equal(await statusWith(body.accessToken), 200);
  }
});

test('a session lasts while it is used, and ends after a year without use', async () => {
  const owner = await server.signUp();
  for (const [days, status] of [
    [300, 200],
    [300, 200],
    [366, 401],
  ]) {
    server.travel(days * 24 * 60 * MINUTE);
    assert.equal((await refresh(owner)).status, status);
  }
});

test('each kind of token works only in its own place', async () => {
  const owner = await server.signUp();
  const appPassword = await owner.ok('POST', '/app-passwords', { label: 'Editor' });
  assert.equal(await statusWith(owner.refreshToken), 401);
  assert.equal(await statusWith(appPassword.secret), 401);
  assert.equal((await refresh({ refreshToken: owner.accessToken })).status, 401);
});

test('signing out ends that session at once, and no other', async () => {
  const phone = await server.signUp();
  const laptop = await server.signIn(phone.email);
  await phone.ok('POST', '/auth/logout');
  assert.deepEqual([await statusWith(phone.accessToken), (await refresh(phone)).status], [401, 401]);
  assert.equal(await statusWith(laptop.accessToken), 200);
});

test('ten wrong passwords stop further tries for a while, also in parallel and across a restart', async () => {
  const [{ email }, other] = [await server.signUp(), await server.signUp()];
  // An address that a client claims for itself does not count.
  const guess = (_, at) => signIn(email, 'a wrong guess', { 'x-forwarded-for': `127.0.0.${at + 2}` });
  const guesses = await Promise.all(Array.from({ length: 16 }, guess));
  assert.equal(guesses.filter(({ status }) => status === 401).length, 10);

  await server.restart();
  const { status, headers } = await signIn(email, PASSWORD);
  assert.equal(status, 429);
  assert.ok(headers.get('retry-after') > 0);
  assert.equal((await signIn(other.email, PASSWORD)).status, 200);
  server.travel(15 * MINUTE);
  assert.equal((await signIn(email, PASSWORD)).status, 200);
});

test('right passwords are not counted as guesses', async () => {
  const { email } = await server.signUp();
  for (let count = 0; count < 12; count += 1) assert.equal((await signIn(email, PASSWORD)).status, 200);
});

test('changing the password needs the old one, and signs the other devices out', async () => {
  const phone = await server.signUp();
  const laptop = await server.signIn(phone.email);
  const token = await phone.ok('POST', '/tokens', { label: 'Script' });
  const newPassword = 'a different phrase';
  const change = (body) => phone.call('PUT', '/account/password', body);
  assert.equal((await change({ password: 'not the old one', newPassword })).body.code, 'wrong_password');
  assert.equal((await change({ newPassword })).body.code, 'wrong_password');
  assert.equal((await change({ password: PASSWORD, newPassword: 'short' })).body.field, 'newPassword');
  assert.equal(await statusWith(laptop.accessToken), 200);

  assert.equal((await change({ password: PASSWORD, newPassword })).status, 200);
  const held = [phone.accessToken, token.secret, laptop.accessToken];
  assert.deepEqual(await Promise.all(held.map(statusWith)), [200, 200, 401]);
  assert.equal((await refresh(laptop)).status, 401);
  assert.equal((await signIn(phone.email, PASSWORD)).status, 401);
  assert.equal((await signIn(phone.email, newPassword)).status, 200);
});

test('a signed-in device cannot guess the password without limit', async () => {
  const owner = await server.signUp();
  const guess = async () => (await owner.call('DELETE', '/account', { password: 'a wrong guess' })).status;
  for (let count = 0; count < 10; count += 1) assert.equal(await guess(), 403);
  assert.equal(await guess(), 429);
});
