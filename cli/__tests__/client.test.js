import assert from 'node:assert/strict';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';

import { mdvault, scratchFolder } from './command.js';
import { PASSWORD, startServer } from '../../server/__tests__/harness.js';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

const setUp = async (notes = {}) => {
  const owner = await server.signUp();
  const vault = await owner.addVault('Notes');
  for (const [path, body] of Object.entries(notes)) await owner.addNote(vault, path, body);
  const env = { MDVAULT_URL: server.url, MDVAULT_TOKEN: (await owner.ok('POST', '/tokens', { label: 'Test' })).secret };
  return { owner, vault, env, run: (words, input) => mdvault(words, { env, input }) };
};

test('login saves a private token and no password, and logout revokes it', async (t) => {
  const owner = await server.signUp();
  const env = { XDG_CONFIG_HOME: scratchFolder(t) };
  const login = (input) => mdvault(['login', `${server.url}/app/`, '--email', owner.email], { env, input });
  assert.equal((await login('a wrong one\n')).code, 3);
  assert.equal((await login(`${PASSWORD}\r\n`)).stdout, `Signed in to ${server.url} as ${owner.email}.\n`);

  const file = join(env.XDG_CONFIG_HOME, 'markdown-vault/login.json');
  assert.equal(statSync(file).mode & 0o777, 0o600);
  assert.ok(!readFileSync(file, 'utf8').includes(PASSWORD));
  assert.match(
    (await mdvault(['vaults', '--create', 'Journal'], { env })).stdout,
    /^[\w-]{36} {2}0 notes {2}Journal\n$/,
  );
  const elsewhere = await mdvault(['vaults'], { env: { ...env, MDVAULT_URL: `${server.url}/other` } });
  assert.match(elsewhere.stderr, /Not signed in/);

  await mdvault(['logout'], { env });
  assert.deepEqual(await owner.ok('GET', '/tokens'), []);
  assert.equal((await mdvault(['vaults'], { env })).code, 3);
});

test('a token that the user brought to login outlives logout', async (t) => {
  const { owner, env: given } = await setUp();
  const env = { XDG_CONFIG_HOME: scratchFolder(t) };
  assert.equal((await mdvault(['login', server.url, '--with-token'], { env, input: given.MDVAULT_TOKEN })).code, 0);
  await mdvault(['logout'], { env });
  assert.equal((await owner.ok('GET', '/tokens')).length, 1);
});

test('put and cat keep every byte, and a replaced text stays as a version', async () => {
  const { owner, run } = await setUp();
  const body = '\uFEFF# Café 🌱\r\n\r\nNo final newline';
  const { id, etag } = JSON.parse((await run(['put', 'notes', './Garden/Soil.md', '--json'], body)).stdout);
  assert.deepEqual((await run(['cat', 'Notes', 'garden/soil.md'])).bytes, Buffer.from(body));

  assert.equal(
    (await run(['put', 'Notes', 'Garden/Soil.md', '--if-match', etag], 'new')).stdout,
    'Updated Garden/Soil.md\n',
  );
  assert.equal((await run(['put', 'Notes', 'Garden/Soil.md', '--if-match', etag], 'stale')).code, 5);
  const versions = await owner.ok('GET', `/documents/${id}/versions`);
  assert.deepEqual(
    versions.map(({ source }) => source),
    ['api', 'api'],
  );
  assert.equal((await owner.ok('GET', `/documents/${id}`)).body, 'new');
});

test('put reads UTF-16, and refuses a legacy encoding or an outsize note with the cause', async (t) => {
  const { run } = await setUp();
  const file = join(scratchFolder(t), 'note.txt');
  writeFileSync(file, '\uFEFFCafé', 'utf16le');
  await run(['put', 'Notes', 'a.md', file]);
  assert.match((await run(['put', 'Notes', 'a.md'], Buffer.from('Café!', 'latin1'))).stderr, /legacy encoding/);
  assert.match((await run(['put', 'Notes', 'a.md'], Buffer.alloc(12e6, 'a'))).stderr, /at most 5 MiB/);
  assert.equal((await run(['cat', 'Notes', 'a.md'])).stdout, 'Café');
});

test('ls, mv and rm work on notes and folders', async () => {
  const { owner, vault, run } = await setUp({ 'a.md': '', 'Old/b.md': '', 'Old/Deep/c.md': '' });
  assert.equal((await run(['mv', 'Notes', 'a.md', 'Old/'])).stdout, 'Moved a.md to Old/a.md\n');
  assert.equal((await run(['mv', 'Notes', 'Old/a.md', 'Old/b.md'])).code, 5);
  await run(['mv', vault.id, 'Old/', 'New']);
  assert.equal((await run(['ls', 'Notes'])).stdout, 'New/a.md\nNew/b.md\nNew/Deep/c.md\n');
  assert.equal((await run(['rm', 'Notes', 'New/Deep'])).code, 2);
  await run(['rm', 'Notes', 'New/Deep', '-r']);
  await run(['rm', 'Notes', 'New/a.md']);
  assert.match((await run(['ls', 'Notes', 'New', '--long'])).stdout, /^0 {2}\S+Z {2}New\/b\.md\n$/);
  assert.ok((await owner.ok('GET', `/vaults/${vault.id}/trash`)).some(({ path }) => path === 'New/a.md'));
});

test('search takes words or standard input, and a note cannot steer the terminal', async () => {
  const { run } = await setUp({ 'Plan.md': 'The quarterly \x1b[2J plan', 'Other.md': 'Nothing' });
  const { stdout } = await run(['search', 'Notes', 'quarterly', 'plan']);
  assert.match(stdout, /^Plan\.md\n {2}The quarterly/);
  assert.ok(!stdout.includes('\x1b'));
  assert.equal(JSON.parse((await run(['search', 'Notes', '--json'], 'quarterly\n')).stdout)[0].path, 'Plan.md');
  assert.equal((await run(['search', 'Notes', 'zebra'])).stderr, 'No matches\n');
});

test('each kind of failure has its exit code, and with --json its own code', async () => {
  const { env } = await setUp();
  const stopped = await startServer();
  await stopped.close();
  const cases = [
    [['cat', 'Notes', 'missing.md'], {}, 4, 'not_found'],
    [['ls', 'Missing'], {}, 4, 'not_found'],
    [['ls', 'Notes', 'Missing'], {}, 4, 'not_found'],
    [['put', 'Notes', 'a.md', 'missing-file'], {}, 4, 'ENOENT'],
    [['put', 'Notes', '../a.md'], {}, 1, 'invalid_path'],
    [['search', 'Notes', '--semantic', 'soil'], {}, 3, 'pro_required'],
    [['vaults'], { MDVAULT_TOKEN: 'wrong' }, 3, 'unauthorized'],
    [['vaults'], { MDVAULT_URL: stopped.url }, 6, 'offline'],
    [['vaults'], { MDVAULT_URL: 'ftp://127.0.0.1' }, 2, 'usage'],
  ];
  for (const [words, changes, exitCode, errorCode] of cases) {
    const { code, stdout, stderr } = await mdvault([...words, '--json'], { env: { ...env, ...changes } });
    assert.deepEqual([code, stdout, JSON.parse(stderr).code], [exitCode, '', errorCode]);
  }
  assert.equal((await mdvault(['ls'])).code, 2);
  assert.match((await mdvault(['put', '--help'])).stdout, /--if-match[^]*--json/);
});

test('a client command loads nothing of the server', async () => {
  const { env } = await setUp();
  const { code, stderr } = await mdvault(['ls', 'Notes'], { env: { ...env, NODE_DEBUG: 'esm' } });
  assert.equal(code, 0);
  assert.match(stderr, /sdk\/client\.js/);
  assert.doesNotMatch(stderr, /\/server\/\w+\.js|fastify|sqlite/);
});
