import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { Agent, fetch as fetchWith } from 'undici';

import { mdvault, scratchFolder } from '../../../cli/__tests__/command.js';
import { eventually } from '../../__tests__/eventually.js';
import { PASSWORD, startServer } from '../../__tests__/harness.js';

const BEHIND_PROXY = { MDVAULT_PUBLIC_URL: 'https://vault.example.com/notes/', MDVAULT_SIGNUP: 'open' };

const start = async (t, env) => {
  const server = await startServer(env);
  t.after(server.close);
  return server;
};

const issueCertificate = (folder) => {
  const [MDVAULT_TLS_CERT, MDVAULT_TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=vault -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', MDVAULT_TLS_CERT, '-keyout', MDVAULT_TLS_KEY], {
    stdio: 'pipe',
  });
  return { MDVAULT_TLS_CERT, MDVAULT_TLS_KEY, MDVAULT_HOST: '127.0.0.1' };
};

test('with a certificate the server speaks HTTPS only, and takes up a renewed one', async (t) => {
  const folder = scratchFolder(t);
  const env = issueCertificate(folder);
  const server = await start(t, env);
  const visit = (path, init) => {
    const dispatcher = new Agent({ connect: { ca: readFileSync(env.MDVAULT_TLS_CERT) }, pipelining: 0 });
    return fetchWith(server.url + path, { ...init, dispatcher }).then((response) => response.json());
  };
  assert.equal((await visit('/health')).service, 'markdown-vault');
  await assert.rejects(fetch(`${server.url.replace('https', 'http')}/health`));

  issueCertificate(folder);
  const body = JSON.stringify({ email: 'owner@example.com', password: PASSWORD });
  const headers = { 'content-type': 'application/json' };
  const { accessToken } = await eventually(() => visit('/auth/signup', { method: 'POST', body, headers }));

  const login = { MDVAULT_URL: server.url, MDVAULT_TOKEN: accessToken };
  assert.match((await mdvault(['vaults'], { env: login })).stderr, /certificate/);
  const trusting = { env: { ...login, NODE_EXTRA_CA_CERTS: env.MDVAULT_TLS_CERT } };
  await mdvault(['vaults', '--create', 'Notes'], trusting);
  assert.match(
    (await mdvault(['import', 'Notes', env.MDVAULT_TLS_CERT], trusting)).stdout,
    /1 other file; 0 unchanged, 0/,
  );
});

test('a certificate that is missing or not of the key stops start-up', async (t) => {
  const [one, other] = [issueCertificate(scratchFolder(t)), issueCertificate(scratchFolder(t))];
  const refusal = async (env) =>
    (await mdvault(['serve'], { env: { ...one, MDVAULT_DATA: scratchFolder(t), ...env } })).stderr;
  assert.match(await refusal({ MDVAULT_TLS_KEY: other.MDVAULT_TLS_KEY }), /not a PEM certificate and its key/);
  assert.match(await refusal({ MDVAULT_TLS_KEY: 'missing.pem' }), /MDVAULT_TLS_KEY cannot be read/);
});

test('behind a proxy, a path prefix works whether or not the proxy cuts it off', async (t) => {
  const server = await start(t, BEHIND_PROXY);
  for (const prefix of ['', '/notes']) {
    assert.equal((await server.call('GET', `${prefix}/health`)).status, 200);
    assert.equal((await server.call('GET', prefix)).headers.get('location'), '/notes/app/');
  }
  const owner = await server.signUp();
  const note = await owner.addNote(await owner.addVault(), 'a.md');
  const { url } = await owner.ok(
    'POST',
    `/notes/documents/${note.id}/share-links`,
    {},
    { 'x-forwarded-host': 'a.example' },
  );
  assert.match(url, /^https:\/\/vault\.example\.com\/notes\/shared\//);

  const overHttp = await server.call('GET', '/health', undefined, { 'x-forwarded-proto': 'http' });
  assert.equal(overHttp.body.code, 'https_required');
  assert.equal(overHttp.headers.get('strict-transport-security'), 'max-age=31536000');
});

test("a prefix that is one of the server's own paths stops start-up", async (t) => {
  const env = {
    MDVAULT_PUBLIC_URL: 'https://vault.example.com/sync',
    MDVAULT_DATA: scratchFolder(t),
    MDVAULT_PORT: '0',
  };
  assert.match((await mdvault(['serve'], { env })).stderr, /^mdvault: MDVAULT_PUBLIC_URL has a path/);
});

test('behind a proxy, guesses count by the address that the proxy saw', async (t) => {
  const server = await start(t, BEHIND_PROXY);
  const { email } = await server.signUp();
  const signIn = async (password, address) =>
    (await server.call('POST', '/auth/login', { email, password }, { 'x-forwarded-for': address })).status;
  // The addresses are only text in a header. The first is the client's own claim, the last the proxy's.
  for (let count = 0; count < 10; count += 1) await signIn('a wrong guess', `192.0.2.${count}, 198.51.100.1`);
  assert.deepEqual([await signIn(PASSWORD, '198.51.100.1'), await signIn(PASSWORD, '198.51.100.2')], [429, 200]);
});

test('answers carry security headers, and pages of any origin may call the API but not WebDAV', async (t) => {
  const web = join(scratchFolder(t), 'web');
  mkdirSync(web);
  writeFileSync(join(web, 'index.html'), '<script src="/app/main.js"></script>');
  writeFileSync(join(web, '../outside.txt'), 'private');
  const server = await start(t, { ...BEHIND_PROXY, MDVAULT_WEB: web });

  const { headers } = await server.call('GET', '/vaults');
  assert.match(headers.get('content-security-policy'), /default-src 'none'.*frame-ancestors 'none'/);
  const wanted = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' };
  for (const [name, value] of Object.entries(wanted)) assert.equal(headers.get(name), value);

  const page = await server.call('GET', '/app/vaults/1');
  assert.equal(page.bytes.toString(), '<script src="/notes/app/main.js"></script>');
  assert.match(page.headers.get('content-security-policy'), /^default-src 'self';/);
  assert.notEqual((await server.call('GET', '/app/..%2Foutside.txt')).status, 200);

  const asking = { origin: 'https://app.example.com', 'access-control-request-method': 'PUT' };
  const preflight = (path) =>
    server.call('OPTIONS', path, undefined, { ...asking, 'access-control-request-headers': 'if-match' });
  const allowed = (await preflight('/documents/1')).headers;
  assert.deepEqual(
    [allowed.get('access-control-allow-origin'), allowed.get('access-control-allow-headers')],
    ['*', 'if-match'],
  );
  assert.equal(allowed.get('access-control-allow-credentials'), null);
  assert.equal((await preflight('/dav/1/')).headers.get('access-control-allow-origin'), null);
});

test('the OpenAPI description has every operation, with who may call it', async (t) => {
  const server = await start(t);
  const { servers, paths } = (await server.call('GET', '/openapi.json')).body;
  const described = Object.values(paths).flatMap(Object.values);
  const routes = server.app.routeList.map(({ schema }) => schema.operationId).filter(Boolean);
  assert.deepEqual(described.map(({ operationId }) => operationId).sort(), routes.sort());
  assert.deepEqual(servers, [{ url: server.url }]);
  assert.deepEqual([paths['/health'].get.security, paths['/vaults'].get.security], [[], [{ bearer: [] }]]);
  assert.ok(paths['/vaults/{id}/import'].post.requestBody.content['application/zip']);
  assert.ok(paths['/account'].delete.requestBody.content['application/json'].schema.properties.password);
});
