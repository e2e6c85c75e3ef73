import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { it } from 'node:test';

import { startReceiver, withStatus } from './receiver.js';
import { createOutbound, withDeadline } from '../outbound.js';
import { createSecrets, SECRET_KEY_FILE } from '../secrets.js';

const outboundFor = (t, allowHosts) => {
  const outbound = createOutbound(allowHosts);
  t.after(outbound.close);
  return outbound;
};

it('opens no connection to loopback, by address or by a name that resolves to it', async (t) => {
  const receiver = await startReceiver(t);
  const outbound = outboundFor(t, ['127.0.0.1:1']);
  for (const host of ['127.0.0.1', 'localhost']) {
    const refusal = { code: 'address_not_allowed' };
    await assert.rejects(outbound.request(`https://${host}:${receiver.port}/`, { method: 'GET' }), refusal);
    await assert.rejects(outbound.connect(host, receiver.port), refusal);
  }
  assert.equal(receiver.connections, 0);
});

it('reaches a listed host, and follows no redirect from it', async (t) => {
  const elsewhere = await startReceiver(t);
  const receiver = await startReceiver(t, withStatus(307, { location: elsewhere.url }));
  const answer = await outboundFor(t, ['localhost', '127.0.0.1']).request(`http://localhost:${receiver.port}/`, {
    method: 'GET',
  });
  assert.deepEqual([answer.statusCode, receiver.connections, elsewhere.connections], [307, 1, 0]);
});

it('gives up on a host that never answers', async (t) => {
  const { url } = await startReceiver(t, () => {});
  const ask = (signal) => outboundFor(t, ['127.0.0.1']).request(url, { method: 'GET', signal });
  await assert.rejects(withDeadline(50, undefined, ask), /No answer within/);
});

it('seals a secret so that only the same key and row open it', (t) => {
  const dataFolder = mkdtempSync(join(tmpdir(), 'mdvault-'));
  t.after(() => rmSync(dataFolder, { recursive: true }));
  const sealed = createSecrets({ dataFolder }).seal('row', { password: 'pässword' });
  assert.deepEqual(readdirSync(dataFolder), [SECRET_KEY_FILE]);
  assert.equal(statSync(join(dataFolder, SECRET_KEY_FILE)).mode & 0o077, 0);
  assert.deepEqual(createSecrets({ dataFolder }).unseal('row', sealed), { password: 'pässword' });
  assert.throws(() => createSecrets({ dataFolder }).unseal('another row', sealed), { code: 'secret_unreadable' });
  assert.throws(() => createSecrets({ dataFolder, secretKey: 'another key' }).unseal('row', sealed), /key has changed/);
});
