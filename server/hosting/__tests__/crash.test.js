import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertHolds, enrol, followFeed, startWriting, withoutModel } from './load.js';
import { serve } from '../../../cli/__tests__/command.js';
import { makeStorage } from '../../__tests__/harness.js';

test('no acknowledged write is lost when the server is killed or stopped under load', async (t) => {
  const storage = await makeStorage();
  let server = await serve(withoutModel(storage.env));
  t.after(() => server.stop().then(storage.remove));
  const { vault, at } = await enrol(server);
  const acknowledged = new Map();

  for (const [round, [signal, writes]] of [
    ['SIGKILL', 40],
    ['SIGKILL', 150],
    ['SIGTERM', 60],
    ['SIGKILL', 90],
  ].entries()) {
    const load = startWriting(at(server), vault, `Round ${round}`);
    await load.reach(writes);
    const { code, log } = await server.stop(signal);
    await load.stop();
    if (signal === 'SIGTERM') assert.deepEqual([code, log.match(/^\{.*/gm)], [0, null]);
    for (const [id, body] of load.acknowledged) acknowledged.set(id, body);

    server = await serve(withoutModel(storage.env));
    const bodies = await followFeed(vault).catchUp(at(server));
    assertHolds(bodies, acknowledged);
    assert.equal((await at(server).getVault({ id: vault.id })).documentCount, bodies.size);
    assert.ok((await at(server).search({ vaultId: vault.id, query: `words path:"Round ${round}"` })).length > 0);
  }
});
