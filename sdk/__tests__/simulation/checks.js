import assert from 'node:assert/strict';

import { changesIn } from './network.js';
import { entriesOf, readEntry, withBytes } from '../../../server/documents/queries.js';
import { parsePage } from '../../replica/pages.js';

const quote = JSON.stringify;

/** Every text that the server has for a vault: in notes, conflict copies, versions and the trash. */
export const textsOnServer = async ({ server, vaultId }) => {
  const { db } = server.app;
  const current = await withBytes(entriesOf(db, vaultId)).where('entries.etag', 'is not', null).execute();
  const versions = await db
    .selectFrom('versions')
    .innerJoin('entries', 'entries.id', 'versions.docId')
    .innerJoin('contents', (join) =>
      join.onRef('entryId', '=', 'versions.docId').onRef('contents.etag', '=', 'versions.etag'),
    )
    .select('bytes')
    .where('vaultId', '=', vaultId)
    .execute();
  return new Set([...current, ...versions].map(({ bytes }) => bytes.toString()));
};

const textsOfNote = async ({ db }, id) =>
  (await db.selectFrom('contents').select('bytes').where('entryId', '=', id).execute()).map(({ bytes }) => `${bytes}`);

/**
 * Watches a request reach the server. A conflict copy needs two texts of which neither was typed from the other, and a
 * live text is replaced only by one that was typed from it. A restore from backup makes two histories, and ends both rules.
 */
export const watchRequest = async (world, { request }, send) => {
  const { ledger, server, stats } = world;
  if (request.method !== 'POST' || !request.url.includes(`${world.vaultId}/changes?`)) return send();
  const changes = changesIn(request);
  const before = await Promise.all(changes.map(({ docId }) => readEntry(server.app.db, docId)));
  const histories = await Promise.all(changes.map(({ docId, forGood }) => forGood && textsOfNote(server.app, docId)));
  const reply = await send();
  if (reply.statusCode !== 200) return reply;

  for (const [at, { outcome, docId, originalId }] of parsePage(reply.payload).results.entries()) {
    const { id, op, body: mine } = changes[at];
    const theirs = before[at]?.deletedAt ? undefined : before[at]?.bytes?.toString();
    if (histories[at]?.length > 0 && !(await readEntry(server.app.db, docId)).etag) {
      assert(
        ledger.isCondemned(`${before[at].bytes}`),
        `erased: no one saw ${quote(`${before[at].bytes}`)} in the trash`,
      );
      histories[at].forEach(ledger.excuse);
      stats.erased = (stats.erased ?? 0) + 1;
    }
    const isFirst = !world.answered.has(`${id} ${outcome}`);
    world.answered.add(`${id} ${outcome}`);
    if (!isFirst) continue;
    stats[outcome] = (stats[outcome] ?? 0) + 1;
    if (world.restores > 0 || !ledger.isKnown(mine) || before[at]?.crdtEpoch) continue;

    if (outcome === 'conflict') {
      const hasGuests = world.devices.some(({ user }) => user !== world.owner);
      assert(
        world.writers.length > 1 || hasGuests,
        `false conflict: only one device writes, yet ${quote(mine)} became a copy`,
      );
      if (op === 'create' && originalId !== changes[at].docId) continue;
      // A text that two devices typed alike is not one that either got from the other.
      const builtOn = (text, earlier) => ledger.descends(text, earlier) && ledger.hasOneAuthor(earlier);
      const isConcurrent = mine !== theirs && !builtOn(mine, theirs) && !builtOn(theirs, mine);
      assert(isConcurrent, `false conflict: ${quote(mine)} became a copy beside ${quote(theirs)}`);
    } else if (theirs !== undefined && ledger.isKnown(theirs)) {
      const now = (await readEntry(server.app.db, docId ?? before[at].id)).bytes.toString();
      // Edits only add lines.
      const keeps = (line) => now.includes(line);
      assert(theirs.split('\n').every(keeps), `overwritten: ${quote(theirs)} was replaced by ${quote(now)}`);
    }
  }
  return reply;
};

const sorted = (items) => items.map(({ kind, path, body }) => quote([kind, path, body])).sort();

/** After the run has settled: each device equals the server, and no owed text is gone. */
export const checkOutcome = async (world) => {
  const { server, vaultId, devices, ledger, owner } = world;
  await server.app.writer.settle(vaultId);
  const live = await withBytes(entriesOf(server.app.db, vaultId)).where('deletedAt', 'is', null).execute();
  const expected = sorted(live.map((entry) => ({ ...entry, body: entry.bytes?.toString() })));

  for (const { name, replicas } of devices.filter(({ user }) => user === owner)) {
    for (const replica of replicas) {
      const items = [];
      for await (const item of replica.vault(vaultId).contents()) items.push(item);
      assert.deepEqual(sorted(items), expected, `diverged: ${name} differs from the server`);
      assert.deepEqual(replica.queue, [], `stuck: ${name} still has changes`);
      const { noteCount, state } = replica.vaults.find(({ id }) => id === vaultId);
      assert.deepEqual([noteCount, state], [live.filter(({ kind }) => kind === 'note').length, 'synced']);
    }
  }

  const kept = await textsOnServer(world);
  assert.deepEqual(
    ledger.owed().filter((text) => !kept.has(text)),
    [],
    'lost: saved texts are nowhere in the vault',
  );
};
