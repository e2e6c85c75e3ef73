import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { PASSWORD, startServer } from '../../__tests__/harness.js';
import { createInvite } from '../admission.js';

const PUBLIC = { MDVAULT_PUBLIC_URL: 'https://vault.example.com' };

const start = async (t, env) => {
  const server = await startServer(env);
  t.after(server.close);
  return {
    ...server,
    invite: async () => (await createInvite(server.app.db, server.app.timestamp(60_000))).code,
    join: (fields, headers) =>
      server.call(
        'POST',
        '/auth/signup',
        { email: `${randomUUID()}@example.com`, password: PASSWORD, ...fields },
        headers,
      ),
  };
};

test("a server for one machine is open to that machine's programs and pages only", async (t) => {
  const server = await start(t);
  assert.equal((await server.join({}, { origin: 'http://localhost:8081' })).status, 200);
  for (const headers of [{ origin: 'https://example.com' }, { origin: 'null' }, { 'x-forwarded-for': '127.0.0.2' }]) {
    assert.equal((await server.join({}, headers)).body.code, 'invite_required');
    assert.equal((await server.call('GET', '/health', undefined, headers)).body.inviteRequired, true);
  }
});

test('a server that can be reached from outside lets one person in for each invite', async (t) => {
  const server = await start(t, PUBLIC);
  assert.equal((await server.call('GET', '/health')).body.inviteRequired, true);
  assert.equal((await server.join({})).body.code, 'invite_required');
  assert.equal((await server.join({ inviteCode: 'AAAA-AAAA-AAAA-AAAA' })).body.code, 'invalid_invite');

  const inviteCode = ` ${(await server.invite()).toLowerCase().replaceAll('-', ' ')}\n`;
  const racing = await Promise.all([server.join({ inviteCode }), server.join({ inviteCode })]);
  assert.deepEqual(racing.map(({ status }) => status).sort(), [200, 403]);
});

test('an invite survives a failed sign-up, and expires', async (t) => {
  const server = await start(t, PUBLIC);
  const { user } = (await server.join({ inviteCode: await server.invite() })).body;
  assert.equal((await server.join({ email: user.email })).body.code, 'invite_required');

  const [inviteCode, unused] = [await server.invite(), await server.invite()];
  assert.equal((await server.join({ email: user.email, inviteCode })).body.code, 'email_taken');
  assert.equal((await server.join({ inviteCode })).status, 200);
  server.travel(60_000);
  assert.equal((await server.join({ inviteCode: unused })).body.code, 'invalid_invite');
});

test('where strangers can sign up, they cannot choose their plan, and each address is limited', async (t) => {
  const server = await start(t, { ...PUBLIC, MDVAULT_SIGNUP: 'open' });
  const from = (address) => server.join({}, { 'x-forwarded-for': address });
  const stranger = server.as((await from('127.0.0.2')).body.accessToken);
  assert.equal((await stranger.call('PUT', '/account/plan', { plan: 'pro' })).body.code, 'operator_sets_plans');
  assert.equal((await server.call('GET', '/health')).body.selfServicePlans, false);

  for (let count = 1; count < 20; count += 1) assert.equal((await from('127.0.0.2')).status, 200);
  assert.equal((await from('127.0.0.2')).status, 429);
  assert.equal((await from('127.0.0.3')).status, 200);
});
