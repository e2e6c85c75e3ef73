import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startServer } from '../../__tests__/harness.js';
import { dayIn } from '../midnight.js';

const MINUTE_MS = 60_000;

/** A Free account at 09:00 UTC on a day to come. Its questions hold no word, so no model is needed. */
const begin = async (t, timeZone) => {
  const server = await startServer();
  t.after(() => server.close());
  let account = await server.signUp();
  const vault = await account.addVault();
  const goTo = async (time) => {
    server.travel(Date.parse(time) - server.app.now());
    account = await server.signIn(account.email);
  };
  const send = () => account.call('POST', `/vaults/${vault.id}/chat`, { content: '?' });
  const user = {
    goTo,
    send,
    sendMany: (count) => Promise.all(Array.from({ length: count }, send)),
    moveTo: (zone) => account.ok('PATCH', '/account', { timeZone: zone }),
    upgrade: () => account.ok('PUT', '/account/plan', { plan: 'pro' }),
    quota: async () => (await account.ok('GET', `/vaults/${vault.id}/chat`)).quota,
  };
  await goTo('2100-03-10T09:00:00Z');
  await user.moveTo(timeZone);
  return user;
};

test('exactly 20 of 30 parallel messages pass on Free, and Pro allows 200', async (t) => {
  const user = await begin(t, 'UTC');
  const answers = await user.sendMany(30);
  assert.equal(answers.filter(({ status }) => status === 200).length, 20);
  const { status, body, headers } = await user.send();
  assert.deepEqual([status, body.code], [429, 'chat_quota_reached']);
  assert.deepEqual(body.quota, { limit: 20, used: 20, remaining: 0, resetsAt: '2100-03-11T00:00:00.000Z' });
  assert.ok(headers.get('retry-after') > 0);

  await user.upgrade();
  assert.equal((await user.send()).body.quota.remaining, 179);
});

test("the quota returns at the user's midnight", async (t) => {
  const user = await begin(t, 'Asia/Kolkata');
  await user.sendMany(20);
  await user.goTo('2100-03-10T18:25:00Z');
  assert.equal((await user.send()).status, 429);
  await user.goTo('2100-03-10T18:30:00Z');
  assert.equal((await user.send()).body.quota.remaining, 19);
});

test('moving east, to where it is already tomorrow, gives no fresh quota', async (t) => {
  const user = await begin(t, 'UTC');
  await user.sendMany(20);
  await user.goTo('2100-03-10T12:00:00Z');
  await user.moveTo('Pacific/Kiritimati');
  assert.equal((await user.send()).status, 429);
  assert.equal((await user.quota()).resetsAt, '2100-03-11T00:00:00.000Z');
});

test('moving west does not give the same date twice', async (t) => {
  const user = await begin(t, 'UTC');
  await user.sendMany(20);
  await user.moveTo('Pacific/Honolulu');
  await user.goTo('2100-03-11T00:30:00Z');
  assert.equal((await user.send()).status, 429);
  await user.goTo('2100-03-11T10:00:00Z');
  assert.equal((await user.send()).status, 200);
});

test('a day ends at local midnight on the days when clocks change', () => {
  const lengthOf = (zone, start) => (dayIn(zone, Date.parse(start)).endsAt - Date.parse(start)) / MINUTE_MS / 60;
  assert.equal(lengthOf('Europe/Berlin', '2024-03-31T00:00:00+01:00'), 23);
  assert.equal(lengthOf('Europe/Berlin', '2024-10-27T00:00:00+02:00'), 25);
  // There the next day began at 01:00.
  assert.equal(lengthOf('America/Santiago', '2024-09-07T00:00:00-04:00'), 24);
  assert.equal(dayIn('Pacific/Auckland', Date.parse('2024-12-31T12:00:00Z')).date, '2025-01-01');
});
