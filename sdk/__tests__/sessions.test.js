import assert from 'node:assert/strict';
import { it } from 'node:test';

import { createPhoneStore } from './support/phoneStore.js';
import { useRig } from './support/rig.js';
import { createTabs } from './support/tabs.js';
import { PASSWORD, startServer } from '../../server/__tests__/harness.js';
import { readBatch } from '../../server/sync/batches.js';
import { createClient } from '../index.js';

const rig = useRig();

const expireTokens = () => rig.server.travel(20 * 60_000);
const isRefresh = ({ url }) => url.endsWith('/auth/refresh');

it('refreshes once for requests that expire together, and in two tabs at once', async () => {
  const { device } = await rig.scene();
  const tab = await device();
  const other = await device({ session: tab.session });
  expireTokens();
  await Promise.all([tab, tab, tab, other].map(({ client }) => client.getAccount()));
  assert.deepEqual(
    [tab, other].map(({ requests }) => requests.filter(isRefresh).length),
    [1, 1],
  );
});

it("stays signed in when the refresh's reply is lost", async () => {
  const phone = await (await rig.scene()).device();
  expireTokens();
  phone.intercept = (url, _, send) =>
    isRefresh({ url }) ? send().then(() => Promise.reject(new TypeError('reset'))) : send();
  await phone.sync();
  assert.deepEqual([phone.replica.status.online, phone.replica.status.signedOut], [false, false]);

  phone.intercept = undefined;
  await phone.sync();
  assert.deepEqual([phone.replica.status.online, Boolean(phone.session)], [true, true]);
});

it('keeps the queue when the refresh is refused, shows it to no one else, and resumes for the same account', async (t) => {
  const { account, device, ids, onServer } = await rig.scene({ 'A.md': 'one' });
  const phone = await device();
  await phone.edit(ids['A.md'], 'private words');
  const { accessToken } = phone.session;
  await rig.server.as(accessToken).ok('POST', '/auth/logout');
  await phone.sync();
  assert.deepEqual([phone.session, phone.replica.status.signedOut, phone.replica.status.queued], [null, true, 1]);
  await phone.replica.close();

  const elsewhere = await startServer();
  t.after(elsewhere.close);
  const strangers = [
    await rig.device(await rig.server.signUp(), { phone: phone.phone }),
    await rig.device(await elsewhere.signUp({ email: account.email }), { phone: phone.phone, server: elsewhere }),
  ];
  for (const { replica, requests } of strangers) {
    await replica.sync();
    assert.deepEqual([replica.vaults, replica.queue], [[], []]);
    for (const secret of ['private words', accessToken]) assert(!JSON.stringify(requests).includes(secret));
    await replica.wipe();
  }

  await device({ phone: phone.phone });
  assert.deepEqual(await onServer(), { 'A.md': 'private words' });
});

it('leaves nothing of an account after a wipe, and takes no further save', async () => {
  const { device, ids } = await rig.scene({ 'A.md': 'x'.repeat(700_000) });
  const phone = await device();
  await phone.replica.search.update(phone.vault.id);
  await phone.replica.wipe();
  await assert.rejects(phone.vault.saveNote(ids['A.md'], { body: 'late', base: '' }), { code: 'closed' });
  assert.equal(phone.phone.values.size, 0);
});

it('lets no other tab write the notes back after a wipe', async () => {
  const { device } = await rig.scene({ 'A.md': 'private words' });
  const browser = { phone: createPhoneStore(), tabs: createTabs() };
  const [left, right] = [await device(browser), await device(browser)];
  await Promise.all([right.sync(), left.replica.wipe()]);
  await right.sync();
  assert.equal(browser.phone.values.size, 0);
});

it("keeps each tab's offline changes, and sends each once", async () => {
  const { device, ids, onServer } = await rig.scene({ 'A.md': 'a', 'B.md': 'b' });
  const browser = { phone: createPhoneStore(), tabs: createTabs() };
  const [left, right] = [await device(browser), await device(browser)];
  await Promise.all([
    left.edit(ids['A.md'], 'left'),
    right.edit(ids['B.md'], 'right'),
    left.vault.createNote({ path: 'L.md', body: 'l' }),
    right.vault.createNote({ path: 'R.md', body: 'r' }),
  ]);
  const expected = { 'A.md': 'left', 'B.md': 'right', 'L.md': 'l', 'R.md': 'r' };
  assert.deepEqual([await left.notes(), await right.notes()], [expected, expected]);

  await Promise.all([left.sync(), right.sync()]);
  const sent = [...left.requests, ...right.requests].flatMap(({ body }) =>
    body ? readBatch(Buffer.from(body)).changes : [],
  );
  assert.deepEqual([sent.length, await onServer()], [4, expected]);
  assert.deepEqual([left.replica.status.queued, right.replica.status.queued], [0, 0]);
});

it('signs in and out, and reports a wrong password without trying to refresh', async () => {
  const { email } = await rig.server.signUp();
  const sessions = [];
  const client = createClient({
    url: `${rig.server.url}/`,
    onSession: (session) => sessions.push(session?.user.email),
  });
  await assert.rejects(client.signIn({ email, password: 'wrong password' }), { status: 401 });
  await client.signIn({ email, password: PASSWORD });
  await client.signOut();
  assert.deepEqual(sessions, [email, undefined]);
  await assert.rejects(client.getAccount(), { code: 'unauthorized' });
});

it('puts the fields of a call in its path, query, headers and body', async () => {
  const { account, vaultId, ids } = await rig.scene({ 'a & b?/#1.md': 'one' });
  const client = createClient({ url: rig.server.url, token: account.accessToken });
  const [{ id, etag }] = await client.listDocuments({ id: vaultId, folder: 'a & b?', after: undefined });
  assert.equal(id, ids['a & b?/#1.md']);
  assert.equal((await client.updateDocument({ id, etag, body: 'two' })).body, 'two');
  await assert.rejects(client.updateDocument({ id, etag, body: 'three' }), { status: 412, code: 'stale_etag' });
  await assert.rejects(client.getDocument({}), { message: '"id" is missing.' });
});

it('tells a time-out from a cancelled call', async () => {
  const hang = (_, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const client = createClient({ url: rig.server.url, fetch: hang });
  await assert.rejects(client.getHealth({}, { timeout: 1 }), { status: 0, code: 'timeout' });
  const controller = new AbortController();
  const call = client.getHealth({}, { signal: controller.signal });
  controller.abort();
  await assert.rejects(call, { code: 'cancelled' });
});
