import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';

import { zipSync } from 'fflate';

import { startServer } from './harness.js';
import { NO_EMBEDDING } from './settings.js';

const SECRET = 'marmalade';
const server = await startServer({ MDVAULT_ALLOW_HOSTS: '127.0.0.1', ...NO_EMBEDDING });
after(() => server.close());

/** An account with one of everything, each holding `word`, and the ids by the names that routes give them. */
const furnish = async (word) => {
  const account = await server.signUp({ plan: 'pro' });
  const { ok, addNote } = account;
  const vault = await account.addVault(word);
  const note = await addNote(vault, `${word}/${word}.md`, `#${word} ![[${word}.png]]`);
  const trashed = await ok('DELETE', `/documents/${(await addNote(vault, `${word}.md`, word)).id}`);
  await ok('POST', `/vaults/${vault.id}/import`, Buffer.from(zipSync({ [`${word}.png`]: Buffer.from(word) })));
  const guest = await server.signUp();
  await ok('POST', `/documents/${note.id}/collaborators`, { email: guest.email, role: 'edit' });
  const password = await ok('POST', '/app-passwords', { label: word });
  const credentials = {
    url: `${server.url}/dav/${(await account.addVault()).id}/`,
    username: account.email,
    password: password.secret,
  };
  const idOf = async (...request) => [await ok(...request)].flat()[0].id;
  const ids = {
    vaults: vault.id,
    dav: vault.id,
    documents: note.id,
    tokens: await idOf('POST', '/tokens', { label: word }),
    'app-passwords': password.id,
    webhooks: await idOf('POST', '/webhooks', { url: `${server.url}/${word}`, events: ['document.published'] }),
    connectors: await idOf('POST', '/connectors', {
      vaultId: (await account.addVault()).id,
      provider: 'driveA',
      credentials,
    }),
    versionId: await idOf('GET', `/documents/${note.id}/versions`),
    linkId: await idOf('POST', `/documents/${note.id}/share-links`, {}),
    fileId: await idOf('GET', `/vaults/${vault.id}/files`),
    entryId: trashed.id,
    userId: guest.user.id,
  };
  await server.app.jobs.drain();
  return { ...account, ids, credentials, note };
};

const owner = await furnish(SECRET);
const stranger = await furnish('other');

/** A valid value for each field that some route requires. */
const FIELDS = {
  vaultId: owner.ids.vaults,
  docId: owner.ids.documents,
  body: 'replaced',
  changes: [],
  content: 'what is it?',
  credentials: stranger.credentials,
  cursors: [],
  email: stranger.email,
  fromPath: SECRET,
  name: 'renamed',
  path: 'moved.md',
  provider: 'driveA',
  published: true,
  query: SECRET,
  role: 'edit',
  runs: [],
  target: `${SECRET}.png`,
};
const fill = (schema) => Object.fromEntries((schema?.required ?? []).map((name) => [name, FIELDS[name]]));

const routes = server.app.routeList.filter(({ config }) => typeof config.access === 'string');
const guarded = routes.filter(({ config }) => config.access !== 'public');
const namesSomething = ({ url, config }) => url.includes(':') || /vault|document/.test(config.access);

/** Calls a route on the owner's things. `holder` owns the one in `:id`. */
const request = (caller, { method, url, schema }, holder = owner) => {
  const path = url.replace(/:(\w+)/g, (_, name) => (name === 'id' ? holder.ids[url.split('/')[1]] : owner.ids[name]));
  assert.doesNotMatch(path, /undefined/, `${url} needs an id in this test`);
  const query = new URLSearchParams(fill(schema.querystring));
  return caller.call(method, `${path}?${query}`, schema.body && fill(schema.body), { 'if-match': '*' });
};

const readable = guarded.filter(
  ({ method, websocket, url }) => method === 'GET' && !websocket && !/related|index/.test(url),
);
const everythingTheOwnerSees = async () => {
  const seen = {};
  for (const route of readable) seen[route.url] = (await request(owner, route)).bytes.toString('latin1');
  return seen;
};
const before = await everythingTheOwnerSees();

describe('without a token', () => {
  for (const route of guarded) {
    it(`${route.method} ${route.url} is refused`, async () => assert.equal((await request(server, route)).status, 401));
  }
});

describe('a second account', () => {
  for (const route of guarded.filter((each) => each.method === 'GET' || namesSomething(each))) {
    it(`gets nothing from ${route.method} ${route.url}`, async () => {
      const { status, bytes } = await request(stranger, route);
      if (namesSomething(route)) assert.equal(status, 404);
      assert.ok(!bytes.includes(SECRET) && !bytes.includes(owner.ids.vaults) && !bytes.includes(owner.ids.documents));
    });
  }

  for (const route of guarded.filter(({ url }) => url.match(/:/g)?.length > 1)) {
    it(`gets nothing from ${route.method} ${route.url} by way of its own`, async () => {
      const { status, bytes } = await request(stranger, route, stranger);
      assert.ok([204, 404].includes(status) && !bytes.includes(SECRET));
    });
  }

  it("cannot reach the owner's note by replaying changes in its own vault", async () => {
    const change = {
      docId: owner.note.id,
      kind: 'note',
      path: 'taken.md',
      from: owner.note.path,
      etag: owner.note.etag,
    };
    const changes = ['create', 'update', 'move', 'delete'].map((op) => ({
      ...change,
      id: randomUUID(),
      op,
      body: 'x',
    }));
    const { status, bytes } = await stranger.call('POST', `/vaults/${stranger.ids.vaults}/changes`, { changes });
    assert.ok(status === 200 && !bytes.includes(SECRET));
  });

  it('gets nothing over WebDAV', async () => {
    const authorization = `Basic ${btoa(`${stranger.email}:${stranger.credentials.password}`)}`;
    for (const method of server.app.routeList.find(({ url }) => url === '/dav/:id/*').method) {
      const { status } = await server.call(method, `/dav/${owner.ids.vaults}/${owner.note.path}`, undefined, {
        authorization,
      });
      assert.equal(status, 404, method);
    }
  });

  it('finds no unpublished note on the public pages', async () => {
    const { handle } = owner.user;
    const { documents: id, fileId } = owner.ids;
    for (const path of [
      `/profiles/${handle}/documents/${id}`,
      `/@${handle}/${id}`,
      `/@${handle}/${id}/images/${fileId}`,
    ]) {
      assert.equal((await stranger.call('GET', path)).status, 404);
    }
    for (const path of [`/profiles/${handle}`, `/@${handle}`])
      assert.ok(!(await stranger.call('GET', path)).bytes.includes(SECRET));
  });

  it("has changed nothing of the owner's", async () => {
    assert.ok(Object.values(before).filter((answer) => answer.includes(SECRET)).length > 10);
    assert.deepEqual(await everythingTheOwnerSees(), before);
  });
});
