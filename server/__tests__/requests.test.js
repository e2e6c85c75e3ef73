import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startServer } from './harness.js';

const server = await startServer();
after(server.close);
const owner = await server.signUp();
const documents = `/vaults/${(await owner.addVault()).id}/documents`;

test('a time is taken in any zone, and refused by name when it cannot be stored', async () => {
  const create = (updatedAt) => owner.call('POST', documents, { path: 'a.md', body: '', updatedAt });
  for (const time of ['2016-12-31T23:59:60Z', '9999-12-31T23:59:59-05:00', '2020-02-30T00:00:00Z', 'Monday']) {
    const { status, body } = await create(time);
    assert.equal(status, 400, time);
    assert.match(body.message, /updatedAt/);
  }
  assert.equal((await create('2020-01-01T00:30:00+01:00')).body.updatedAt, '2019-12-31T23:30:00.000Z');
});

test('a number past every bound is refused', async () => {
  for (const limit of ['1e400', '-1e400', 'NaN'])
    assert.equal((await owner.call('GET', `${documents}?limit=${limit}`)).status, 400, limit);
});
