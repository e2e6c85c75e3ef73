// Runs in a folder where the package is installed, with nothing of the checkout at hand.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { createClient } from 'markdown-vault/sdk';

const COMMAND = 'node_modules/.bin/mdvault';
const PATIENCE = { timeout: 5 * 60_000 };

const server = spawn(COMMAND, ['serve', '--json'], {
  env: { ...process.env, MDVAULT_PORT: '0', MDVAULT_EMBED_DELAY_MS: '0' },
  stdio: ['ignore', 'pipe', 'inherit'],
  ...PATIENCE,
});

/** Fetches a page, and every script and style sheet that it names. */
const load = async (url) => {
  const page = await fetch(url);
  const parts = [...(await page.text()).matchAll(/<(?:script|link)\b[^>]* (?:src|href)="([^"]+\.(?:js|css)[^"]*)"/g)];
  assert.ok(page.ok && parts.length > 0, `${url} is not a page`);
  for (const [, part] of parts) assert.ok((await fetch(new URL(part, page.url))).ok, `${part} is missing`);
};

try {
  const { address: url } = JSON.parse(await once(createInterface(server.stdout), 'line'));
  await load(url);
  assert.ok(existsSync('node_modules/markdown-vault/sdk/index.d.ts'));

  const client = createClient({ url });
  await client.signUp({ email: 'owner@example.com', password: 'correct horse battery' });
  await client.setPlan({ plan: 'pro' });
  const vault = await client.createVault({ name: 'Notes' });
  const body = 'The garden soil has a pH of 6.2, so the beds need some lime.';
  const note = await client.createDocument({ id: vault.id, path: 'Garden.md', body });
  await load((await client.createShareLink({ id: note.id })).url);

  const { secret } = await client.createToken({ label: 'Install check' });
  const env = { ...process.env, MDVAULT_URL: url, MDVAULT_TOKEN: secret };
  const mdvault = (...words) => execFileSync(COMMAND, words, { env, encoding: 'utf8', ...PATIENCE });
  assert.equal(mdvault('cat', 'Notes', 'Garden.md'), body);
  assert.match(mdvault('search', 'Notes', 'lime'), /^Garden\.md/);

  for (let status = { semanticPending: 1 }; status.semanticPending > 0; await sleep(200)) {
    status = await client.getIndexStatus({ id: vault.id });
    assert.equal(status.modelError, null);
  }
  assert.match(mdvault('search', 'Notes', '--semantic', 'how acidic is the earth?'), /^Garden\.md/);
} finally {
  server.kill();
}
assert.deepEqual(await once(server, 'exit'), [0, null]);
console.log('The installed package serves the web app, the API, both searches and shared pages.');
