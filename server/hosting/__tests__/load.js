import assert from 'node:assert/strict';

import { createClient, isOffline } from '../../../sdk/client.js';
import { eventually } from '../../__tests__/eventually.js';
import { PASSWORD } from '../../__tests__/harness.js';
import { NO_EMBEDDING } from '../../__tests__/settings.js';

const MOST_WRITES = 2000;
const PADDING = 'Some more words. '.repeat(200);

/** A new Pro account with a vault. `at(server)` is its client for any server on the same storage. */
export const enrol = async ({ url }, email = 'owner@example.com') => {
  const client = createClient({ url });
  const session = await client.signUp({ email, password: PASSWORD });
  await client.setPlan({ plan: 'pro' });
  const vault = await client.createVault({ name: 'Notes' });
  return { session, vault, at: (server) => createClient({ url: server.url, session }) };
};

/** The settings of a server whose Pro accounts should not start the model. */
export const withoutModel = (env) => ({ ...env, ...NO_EMBEDDING });

/**
 * Has several writers create and extend notes until they are stopped or the server goes. Each text is a prefix of the
 * note's later ones, so a write that was stored but not acknowledged is told from one that was lost.
 */
export const startWriting = (client, vault, name, { writers = 8 } = {}) => {
  const acknowledged = new Map();
  let writes = 0;
  let stopped = false;

  const write = async (writer) => {
    let note;
    for (let step = 0; !stopped && writes < MOST_WRITES; step += 1) {
      note = await (step % 3 === 0
        ? client.createDocument({ id: vault.id, path: `${name}/${writer}-${step}.md`, body: PADDING })
        : client.updateDocument({ id: note.id, etag: note.etag, body: `${note.body}step ${step}\n` }));
      acknowledged.set(note.id, note.body);
      writes += 1;
    }
  };
  const tolerant = (writer) => write(writer).catch((error) => isOffline(error) || error.status === 503 || error);
  const running = Promise.all(Array.from({ length: writers }, (_, writer) => tolerant(writer)));

  return {
    acknowledged,
    reach: (count) => eventually(() => assert.ok(writes >= count)),
    async stop() {
      stopped = true;
      assert.ifError((await running).find((outcome) => outcome instanceof Error));
    },
  };
};

/** Follows a vault's change feed as a device does. */
export const followFeed = (vault) => {
  const bodies = new Map();
  let cursor;
  return {
    bodies,
    async catchUp(client) {
      for (let more = true; more;) {
        const page = await client.getChanges({ id: vault.id, cursor });
        for (const { id, kind, body } of page.changes) if (kind === 'note') bodies.set(id, body);
        ({ cursor, more } = page);
      }
      return bodies;
    },
  };
};

export const assertHolds = (bodies, acknowledged) => {
  assert.ok(acknowledged.size > 0);
  const lost = [...acknowledged].filter(([id, body]) => !bodies.get(id)?.startsWith(body));
  assert.deepEqual(
    lost.map(([id]) => id),
    [],
  );
};
