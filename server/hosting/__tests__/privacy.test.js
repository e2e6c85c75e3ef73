import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import Database from 'better-sqlite3';

import { enrol } from './load.js';
import { mdvault, scratchFolder, serve } from '../../../cli/__tests__/command.js';
import { eventually } from '../../__tests__/eventually.js';
import { PASSWORD } from '../../__tests__/harness.js';
import { needs } from '../../webdav/__tests__/programs.js';

const WORD = 'quokkaberry';

/** Uses the features that handle notes and secrets, and gives what must stay private. */
const useEverything = async (server) => {
  const { session, vault, at } = await enrol(server, `${WORD}@example.com`);
  const client = at(server);
  const body = `The ${WORD} likes acid soil. ![](${server.url}/picture.png)`;
  const note = await client.createDocument({ id: vault.id, path: `${WORD}.md`, body });
  const link = await client.createShareLink({ id: note.id });
  const { secret } = await client.createToken({ label: 'Script' });
  assert.match(await (await fetch(link.url)).text(), /<html/);
  await fetch(`${server.url}/no/such/${WORD}?token=${secret}`);
  await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{${WORD}`,
  });
  await client.exportVault({ id: vault.id }, { as: 'bytes' });

  await eventually(async () => assert.equal((await client.getIndexStatus({ id: vault.id })).semanticPending, 0));
  const run = async (...words) =>
    (await mdvault(words, { env: { MDVAULT_URL: server.url, MDVAULT_TOKEN: secret } })).stdout;
  assert.match(await run('search', 'Notes', '--semantic', 'which earth suits the plant?'), /^quokkaberry\.md/);
  assert.match(await run('ask', 'Notes', `What soil does the ${WORD} like?`), /\n\[1\] quokkaberry\.md\n$/);
  return { client, note, secrets: [WORD, PASSWORD, session.accessToken, session.refreshToken, secret, link.token] };
};

test('the log holds no secret and no note, even of a failure, at its most talkative', async (t) => {
  const MDVAULT_DATA = scratchFolder(t);
  const server = await serve({ MDVAULT_DATA, MDVAULT_LOG: 'info', MDVAULT_EMBED_DELAY_MS: '0' });
  t.after(() => server.stop());
  const { client, note, secrets } = await useEverything(server);

  const database = new Database(join(MDVAULT_DATA, 'vault.db'));
  database
    .exec("create trigger fault before insert on contents begin select raise(abort, 'planted fault'); end")
    .close();
  await assert.rejects(client.updateDocument({ id: note.id, etag: '*', body: WORD }), { code: 'server_error' });

  const { code, log } = await server.stop();
  assert.equal(code, 0);
  assert.match(log, /planted fault/);
  assert.deepEqual(
    secrets.filter((secret) => log.includes(secret)),
    [],
  );
});

// System calls are traced, since native libraries do not go through Node's network code.
test('once it has its model, the server contacts no one', needs('strace'), async (t) => {
  const folder = scratchFolder(t);
  const env = (name) => ({ MDVAULT_DATA: join(folder, name), MDVAULT_EMBED_DELAY_MS: '0' });
  const downloading = await serve(env('first'));
  await useEverything(downloading).finally(downloading.stop);

  const trace = join(folder, 'trace');
  const calls = 'trace=bind,connect,sendto,sendmsg,sendmmsg';
  const server = await serve(env('second'), {
    under: ['strace', '-D', '-f', '--seccomp-bpf', '-e', calls, '-o', trace],
  });
  await useEverything(server).finally(server.stop);

  const addressed = readFileSync(trace, 'utf8').match(/^.*AF_INET.*$/gm);
  assert.equal(addressed.length, 1, addressed.join('\n'));
  assert.match(addressed[0], /bind\(.*"127\.0\.0\.1"/);
});
