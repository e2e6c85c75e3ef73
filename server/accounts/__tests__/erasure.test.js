import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { sql, SqliteAdapter } from 'kysely';

import { eventually } from '../../__tests__/eventually.js';
import { PASSWORD, startServer } from '../../__tests__/harness.js';
import { joinNote } from '../../realtime/__tests__/support.js';

const WORD = 'quokkaberry';
// These hold only hashes and times, which lead to no one.
const IMPERSONAL = ['attempts', 'invites'];
const LOCK = '<lockinfo xmlns="DAV:"><lockscope><exclusive/></lockscope><locktype><write/></locktype></lockinfo>';
const PROPERTY = `<propertyupdate xmlns="DAV:"><set><prop><label xmlns="x:">${WORD}</label></prop></set></propertyupdate>`;

const start = async (t) => {
  const server = await startServer({ MDVAULT_EMBED_DELAY_MS: '0', MDVAULT_ALLOW_HOSTS: '127.0.0.1' });
  t.after(server.close);
  return server;
};

const readTables = async ({ db }) => {
  const tables = await db.introspection.getTables();
  return Promise.all(tables.map(async ({ name }) => [name, await db.selectFrom(name).selectAll().execute()]));
};

const asBytes = (rows) =>
  Buffer.concat(
    rows.flatMap(Object.values).map((value) => (Buffer.isBuffer(value) ? value : Buffer.from(`${value}\n`))),
  );

/** The tables and files in which any of these texts can still be found. */
const placesOf = async ({ app }, texts) => {
  const files = readdirSync(app.settings.dataFolder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  const places = [
    ...(await readTables(app)).map(([name, rows]) => [name, asBytes(rows)]),
    ...files.map((file) => [file, Buffer.concat([Buffer.from(file), readFileSync(file)])]),
  ];
  return places.flatMap(([name, bytes]) =>
    texts.filter((text) => bytes.includes(text)).map((text) => `${name}: ${text}`),
  );
};

/** An account that has used every feature, also in a neighbour's note. */
const settleIn = async (server) => {
  const owner = await server.signUp({ plan: 'pro', email: `${WORD}@example.com` });
  const neighbour = await server.signUp();
  await owner.ok('PATCH', '/account', { handle: WORD, displayName: WORD, bio: WORD });
  const token = await owner.ok('POST', '/tokens', { label: WORD });
  const { secret } = await owner.ok('POST', '/app-passwords', { label: WORD });
  await owner.ok('POST', '/webhooks', { url: `${server.url}/${WORD}`, events: ['document.created'] });
  const vault = await owner.addVault(WORD);
  const note = await owner.addNote(vault, `${WORD}/Soil.md`, `The ${WORD} likes acid soil. #${WORD}`);
  await owner.ok('DELETE', `/documents/${(await owner.addNote(vault, 'Binned.md', WORD)).id}`);

  const authorization = `Basic ${btoa(`${owner.email}:${secret}`)}`;
  const dav = (method, body) =>
    server.call(method, `/dav/${vault.id}/${WORD}.png`, body && Buffer.from(body), { authorization });
  for (const request of [
    ['PUT', WORD],
    ['PROPPATCH', PROPERTY],
    ['LOCK', LOCK],
  ])
    assert.ok((await dav(...request)).status < 300);

  await owner.ok('PUT', `/documents/${note.id}/published`, { published: true });
  const link = await owner.ok('POST', `/documents/${note.id}/share-links`, {});
  await owner.ok('POST', `/documents/${note.id}/collaborators`, { email: neighbour.email, role: 'edit' });
  const theirs = await neighbour.addNote(await neighbour.addVault(), 'Ours.md', 'A plan.');
  await neighbour.ok('POST', `/documents/${theirs.id}/collaborators`, { email: owner.email, role: 'edit' });
  const sockets = [await joinNote(server, neighbour, note), await joinNote(server, owner, theirs)];
  await sockets[1].insert(0, 'Typed. ');
  await server.as(token.secret).save(await owner.ok('GET', `/documents/${theirs.id}`), 'Typed. A better plan.');

  await server.app.jobs.drain();
  assert.equal((await owner.ok('POST', '/search', { vaultId: vault.id, query: WORD })).length, 1);
  assert.equal(
    (await owner.ok('POST', `/vaults/${vault.id}/chat`, { content: `What soil for ${WORD}?` })).sources.length,
    1,
  );
  return { owner, neighbour, token, vault, note, theirs, link, dav, sockets };
};

test('deleting an account shuts every way in at once, and then leaves no trace in any table or file', async (t) => {
  const server = await start(t);
  const { owner, neighbour, token, vault, note, theirs, link, dav, sockets } = await settleIn(server);
  const traces = [WORD, owner.user.id, vault.id, note.id];
  assert.ok((await placesOf(server, traces)).length > 20);
  assert.equal((await owner.call('DELETE', '/account', { password: 'not the password' })).status, 403);

  // With the jobs stopped, nothing below owes its refusal to the erasure.
  await server.app.jobs.stop();
  await owner.ok('DELETE', '/account', { password: PASSWORD });
  const refusals = [
    [401, server.call('POST', '/auth/login', { email: owner.email, password: PASSWORD })],
    [401, server.call('POST', '/auth/refresh', { refreshToken: owner.refreshToken })],
    [401, owner.call('GET', '/account')],
    [401, server.as(token.secret).call('GET', '/vaults')],
    [401, dav('GET')],
    [410, server.call('POST', `/shared/${link.token}`, {})],
    [404, server.call('GET', `/profiles/${WORD}`)],
    [404, server.call('GET', `/@${WORD}/${note.id}`)],
    [404, neighbour.call('GET', `/documents/${note.id}`)],
  ];
  for (const [at, [status, answer]] of refusals.entries()) assert.equal((await answer).status, status, `request ${at}`);
  await Promise.all(sockets.map(({ closed }) => closed));

  await server.restart();
  await server.app.jobs.drain();
  await eventually(async () => assert.deepEqual(await placesOf(server, traces), []));
  assert.equal((await neighbour.ok('GET', `/documents/${theirs.id}`)).body, 'Typed. A better plan.');
  assert.equal((await neighbour.ok('GET', `/documents/${theirs.id}/versions`))[0].authorId, null);
});

test('a running server erases at once, and the e-mail then starts a new, empty account', async (t) => {
  const server = await start(t);
  const { owner, vault, note } = await settleIn(server);
  await owner.ok('DELETE', '/account', { password: PASSWORD });
  await eventually(async () => assert.deepEqual(await placesOf(server, [WORD, owner.user.id, vault.id, note.id]), []));
  assert.deepEqual(await (await server.signUp({ email: owner.email })).ok('GET', '/vaults'), []);
});

test("every table's rows go with a user, so that a new table cannot be missed", async (t) => {
  const { db } = (await start(t)).app;
  const cascades =
    db.getExecutor().adapter instanceof SqliteAdapter
      ? sql`select name as child, "table" as parent from sqlite_master, pragma_foreign_key_list(name)
          where type = 'table' and on_delete = 'CASCADE'`
      : sql`select child.relname as child, parent.relname as parent from pg_constraint
          join pg_class child on child.oid = conrelid join pg_class parent on parent.oid = confrelid where confdeltype = 'c'`;
  const { rows } = await cascades.execute(db);
  const reached = new Set(['users']);
  for (const table of reached) for (const { child, parent } of rows) if (parent === table) reached.add(child);

  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  assert.deepEqual(tables.filter((name) => !reached.has(name)).sort(), IMPERSONAL);
});
