import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, before, test } from 'node:test';

import { mdvault, scratchFolder } from './command.js';
import { PASSWORD, startServer } from '../../server/__tests__/harness.js';

let server;
before(async () => (server = await startServer({ MDVAULT_SIGNUP: 'invite', MDVAULT_PLANS: 'operator' })));
after(() => server.close());

const operate = (words, input) => mdvault(words, { env: server.storage.env, input });

const join = async (email) => {
  const inviteCode = (await operate(['invite'])).stdout;
  const session = await server.as('').ok('POST', '/auth/signup', { email, password: PASSWORD, inviteCode });
  return { ...session, ...server.as(session.accessToken) };
};

const nextNotice = (topic) => new Promise((resolve) => server.app.notices.subscribe(topic, resolve));

test('the operator invites someone and sets their plan, and the running server hears of it', async () => {
  const guest = await join('guest@example.com');
  const notice = nextNotice('account');
  assert.equal(
    (await operate(['set-plan', 'Guest@example.com', 'pro'])).stdout,
    'guest@example.com is on the pro plan.\n',
  );
  assert.equal((await guest.ok('GET', '/account')).plan, 'pro');
  assert.deepEqual(await notice, { userId: guest.user.id });

  const { stdout } = await operate(['users', '--json']);
  assert.deepEqual(JSON.parse(stdout), [{ ...guest.user, plan: 'pro' }]);
  assert.equal((await operate(['set-plan', 'nobody@example.com', 'pro'])).code, 4);
  assert.equal((await operate(['set-plan', 'guest@example.com', 'gold'])).code, 2);
});

test('a reset password signs every device out', async () => {
  const email = 'forgetful@example.com';
  const phone = await join(email);
  const signIn = async (password) => (await server.call('POST', '/auth/login', { email, password })).status;
  const notice = nextNotice('revoked');
  const random = (await operate(['reset-password', email])).stdout.trim();
  assert.equal((await phone.call('GET', '/account')).status, 401);
  assert.deepEqual([await signIn(PASSWORD), await signIn(random)], [401, 200]);
  assert.deepEqual(await notice, { userId: phone.user.id });

  assert.match((await operate(['reset-password', email, '--choose'], 'short\n')).stderr, /at least 8 characters/);
  await operate(['reset-password', email, '--choose'], 'a chosen phrase\n');
  assert.equal(await signIn('a chosen phrase'), 200);
});

test('an operator command in the wrong folder makes no new server there', async (t) => {
  const cwd = scratchFolder(t);
  assert.match((await mdvault(['invite'], { cwd })).stderr, /Set MDVAULT_DATA/);
  assert.deepEqual(readdirSync(cwd), []);
});

test('a wrong setting or a taken port stops start-up, and is named', async (t) => {
  const MDVAULT_DATA = scratchFolder(t);
  for (const [env, message] of [
    [{ MDVAULT_PORT: 'eighty' }, /^mdvault: MDVAULT_PORT must be a whole number/],
    [{ MDVAULT_PORT: new URL(server.url).port }, /^mdvault: MDVAULT_PORT is in use/],
    [{ MDVAULT_DATA: `${import.meta.filename}/data` }, /^mdvault: MDVAULT_DATA /],
    [{ MDVAULT_DATABASE_URL: `postgres://vault:hidden@${new URL(server.url).host}/vault` }, /MDVAULT_DATABASE_URL /],
  ]) {
    const { code, stderr } = await mdvault(['serve'], { env: { MDVAULT_DATA, MDVAULT_PORT: '0', ...env } });
    assert.match(stderr, message);
    assert.doesNotMatch(stderr, /hidden|\n +at /);
    assert.equal(code, 2);
  }
});
