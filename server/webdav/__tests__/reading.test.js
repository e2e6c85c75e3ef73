import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { mount } from './client.js';
import { PASSWORD, startServer } from '../../__tests__/harness.js';

const server = await startServer({ MDVAULT_LOG: 'silent' });
after(() => server.close());

it('lets in only a live app password, with its own e-mail, to its own vaults', async () => {
  const [dav, stranger] = [await mount(server), await mount(server)];
  const { email, accessToken, user } = dav.account;
  const as = (name, password) =>
    dav.send('PROPFIND', '', undefined, { authorization: `Basic ${btoa(`${name}:${password}`)}` });
  assert.equal((await as(email.toUpperCase(), dav.secret)).status, 207);
  for (const pair of [
    [email, PASSWORD],
    [email, accessToken],
    [email, ''],
    [stranger.account.email, dav.secret],
  ]) {
    const { status, headers } = await as(...pair);
    assert.deepEqual([status, headers.get('www-authenticate').startsWith('Basic ')], [401, true]);
  }
  assert.equal((await as(stranger.account.email, stranger.secret)).status, 404);
  assert.equal((await server.as(dav.secret).call('GET', '/vaults')).status, 401);
  await server.app.credentials.revoke(user.id, dav.passwordId);
  assert.equal((await as(email, dav.secret)).status, 401);
});

it('judges each of many requests at once by its own password and vault', async () => {
  const [dav, stranger] = [await mount(server), await mount(server)];
  const basic = ({ account }, { secret }) => ({ authorization: `Basic ${btoa(`${account.email}:${secret}`)}` });
  const round = () =>
    Promise.all([
      dav.status('PROPFIND', ''),
      stranger.status('PROPFIND', ''),
      dav.status('PROPFIND', '', undefined, basic(stranger, stranger)),
      dav.status('PROPFIND', '', undefined, basic(dav, stranger)),
    ]);
  assert.deepEqual(await Promise.all(Array.from({ length: 10 }, round)), Array(10).fill([207, 207, 404, 401]));
});

it('lists an empty folder, one level or all, at the same address after the vault is renamed', async () => {
  const dav = await mount(server);
  await dav.owner.addNote(dav.vault, '🌱/deep/a.md');
  await dav.owner.addNote(dav.vault, '🌱 sibling.md');
  await dav.send('MKCOL', '🌱/e');
  await dav.owner.ok('PATCH', `/vaults/${dav.vault.id}`, { name: 'Renamed <&>' });
  assert.deepEqual(await dav.names('🌱'), ['deep', 'e']);
  const everything = (await dav.list('', 'infinity')).map(({ get }) => get('displayname'));
  assert.deepEqual(everything, ['Renamed <&>', '🌱', '🌱 sibling.md', 'deep', 'a.md', 'e']);
});

it('decodes names once, in the address and in Destination, and lists hrefs that fetch them', async () => {
  const dav = await mount(server);
  const names = [
    'a b.md',
    '100%.md',
    '%20.md',
    '%2F.md',
    '#1.md',
    'a+b.md',
    'a&b<c>.md',
    'why?.md',
    '🌱.md',
    "it's;x=1.md",
  ];
  for (const name of names) {
    await dav.put(`${name}.tmp`, name);
    assert.equal(await dav.move(`${name}.tmp`, name), 201);
  }
  const fetched = {};
  for (const { href, get } of (await dav.list()).slice(1)) {
    fetched[get('displayname')] = String(
      (await server.call('GET', href, undefined, { authorization: dav.authorization })).bytes,
    );
  }
  assert.deepEqual(fetched, Object.fromEntries(names.map((name) => [name, name])));
});

it('finds one file under both Unicode forms, and reads an unescaped Destination as UTF-8', async () => {
  const dav = await mount(server);
  await dav.put('Crème.md', 'one');
  assert.equal(await dav.put('Cre\u0300me.md', 'two'), 204);
  await dav.move('Crème.md', '', { destination: Buffer.from(`${dav.top}花园.md`).toString('latin1') });
  assert.deepEqual([await dav.names(), await dav.read('花园.md')], [['花园.md'], 'two']);
});

it('answers ranges and conditional reads, and lets no file run as a page', async () => {
  const dav = await mount(server);
  await dav.put('a.html', '0123456789');
  const get = async (headers) => {
    const { status, bytes } = await dav.send('GET', 'a.html', undefined, headers);
    return status < 300 ? `${status} ${bytes}` : status;
  };
  const { headers } = await dav.send('HEAD', 'a.html');
  assert.equal(headers.get('content-length'), '10');
  assert.match(headers.get('content-security-policy'), /sandbox/);
  assert.equal(await get({ range: 'bytes=2-4' }), '206 234');
  assert.equal(await get({ range: 'bytes=8-99' }), '206 89');
  assert.equal(await get({ range: 'bytes=-3' }), '206 789');
  assert.equal(await get({ range: 'bytes=10-' }), 416);
  assert.equal(await get({ range: 'bytes=2-4', 'if-range': '"stale"' }), '200 0123456789');
  assert.equal(await get({ 'if-none-match': headers.get('etag') }), 304);
});

it('answers with an error, never a short listing, when the database fails', async (t) => {
  const dav = await mount(server);
  const rename = (from, to) => server.app.db.schema.alterTable('entries').renameColumn(from, to).execute();
  await rename('size', 'broken');
  t.after(() => rename('broken', 'size'));
  assert.equal(await dav.status('PROPFIND', '', undefined, { depth: '1' }), 500);
});

it('gives hrefs and takes destinations under the public address of a proxy', async (t) => {
  const publicUrl = 'https://vault.example.com/notes';
  const proxied = await startServer({ MDVAULT_PUBLIC_URL: publicUrl, MDVAULT_SIGNUP: 'open' });
  t.after(() => proxied.close());
  const dav = await mount(proxied);
  await dav.put('a.md', 'text');
  assert.equal(await dav.move('a.md', '', { destination: `${publicUrl}${dav.top}b.md` }), 201);
  assert.deepEqual(
    (await dav.list()).map(({ href }) => href),
    [`/notes${dav.top}`, `/notes${dav.top}b.md`],
  );
});
