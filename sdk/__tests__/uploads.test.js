import assert from 'node:assert/strict';
import { it } from 'node:test';

import fc from 'fast-check';

import { isReplay, useRig } from './support/rig.js';
import { VaultError } from '../../core/errors.js';
import { FEED_BATCH, FEED_TYPE } from '../../core/feed.js';
import { EMPTY_OUTBOX, readOutbox, writeOutbox } from '../replica/stored.js';

const rig = useRig();

/** A device with `count` notes that it has not sent. */
const withQueue = async (count) => {
  const scene = await rig.scene({}, { plan: 'pro' });
  const phone = await scene.device();
  const notes = Array.from({ length: count }, (_, at) => ({ path: `${at}.md`, body: `text ${at}` }));
  const { created } = await phone.vault.createNotes(notes);
  return { ...scene, phone, created, expected: Object.fromEntries(notes.map(({ path, body }) => [path, body])) };
};

it('reads back a queue after any run of changes to it', () => {
  const splice = fc.tuple(fc.nat(600), fc.nat(200), fc.nat(300));
  const property = fc.asyncProperty(fc.array(splice), async (splices) => {
    const blobs = [''];
    const put = (value) => blobs.push(JSON.stringify(value)) - 1;
    let [outbox, id] = [EMPTY_OUTBOX, 0];
    for (const [at, removed, length] of splices) {
      const changes = outbox.changes.toSpliced(at, removed, ...Array.from({ length }, () => ({ id: (id += 1) })));
      const written = writeOutbox({ ...outbox, changes }, put);
      const read = await readOutbox(async (tokens) => tokens.map((token) => blobs[token]), written.token);
      assert.deepEqual(read.outbox.changes, changes);
      ({ outbox } = written);
    }
  });
  return fc.assert(property, { seed: 1, numRuns: 30 });
});

it('saves behind a long queue without writing that again, and keeps all of it through a tidying', async () => {
  const { phone, created, expected, device } = await withQueue(2000);
  const before = phone.phone.written;
  await phone.edit(created[700].id, 'edited');
  assert(phone.phone.written - before < before / 10);

  await phone.replica.tidy();
  await phone.launch();
  await phone.sync();
  assert.deepEqual(await (await device()).notes(), { ...expected, '700.md': 'edited' });
  assert(![...phone.phone.values.values()].some((value) => value.includes('"attempts"')));
});

it('sets every unsent text aside when one part of a long queue cannot be read', async () => {
  const { phone, expected } = await withQueue(300);
  const { values } = phone.phone;
  const [key, part] = [...values].find(([, value]) => value.includes('"200.md"'));
  values.set(key, part.slice(0, -9));
  await phone.launch();
  assert.equal(phone.replica.status.storageError.code, 'queue_unreadable');
  const texts = (await phone.replica.exportChanges()).map(({ body }) => body);
  assert.deepEqual(texts.sort(), Object.values(expected).sort());
});

it('sends one batch at a time, and repeats nothing when killed with a reply unstored and the next under way', async () => {
  const { phone, expected, device } = await withQueue(2.2 * FEED_BATCH);
  const replies = [];
  let [open, mostOpen] = [0, 0];
  phone.intercept = (url, init, send) => {
    if (!isReplay(url, init)) return send();
    mostOpen = Math.max(mostOpen, (open += 1));
    if (replies.push(send().finally(() => (open -= 1))) === 2) phone.phone.fuse = 0;
    return replies.at(-1);
  };
  await phone.sync();
  await Promise.all(replies);
  await phone.launch();
  assert.deepEqual([replies.length, phone.replica.status.queued], [2, 2.2 * FEED_BATCH]);

  await phone.sync();
  assert.deepEqual([await phone.notes(), await (await device()).notes(), mostOpen], [expected, expected, 1]);
});

it('gets through a line that is too slow for a whole batch', async () => {
  const { phone, expected, onServer } = await withQueue(40);
  const timeOut = () => Promise.reject(new VaultError(0, 'timeout', 'The server took too long to answer.'));
  phone.intercept = (_, init, send) => (init.body?.length > 4000 ? timeOut() : send());
  for (let round = 0; round < 3; round += 1) await phone.sync();
  assert.deepEqual(await onServer(), expected);
});

it('carries any text up and down unchanged', async () => {
  const { device } = await rig.scene();
  const bodies = ['', '\n', '\ufeffmark\r\n', 'a\0b', '"quoted"', '😀 日記', '\n\n{"changes":[]}\n'];
  const phone = await device();
  await phone.vault.createNotes(bodies.map((body, at) => ({ path: `${at}.md`, body })));
  await phone.sync();
  assert.deepEqual(Object.values(await (await device()).notes()), bodies);
});

it('has a batch that is cut short or malformed refused whole', async () => {
  const { phone, vaultId, onServer } = await withQueue(2);
  phone.intercept = (url, init, send) => (isReplay(url, init) ? Promise.reject(new TypeError('reset')) : send());
  await phone.sync();
  phone.intercept = undefined;
  const whole = Buffer.from(phone.requests.at(-1).body).toString();

  const cuts = [0, 20, whole.indexOf('text 1'), whole.indexOf('text 1') + 4, -1].map((end) => whole.slice(0, end));
  for (const data of [...cuts, `${whole}more`, 'null\n', whole.replace('"create"', '"erase"')]) {
    await assert.rejects(phone.client.replayChanges({ id: vaultId, data }, { type: FEED_TYPE }), { status: 400 });
  }
  assert.deepEqual(await onServer(), {});
});

it('takes the same changes as JSON', async () => {
  const { device, vaultId } = await rig.scene();
  const change = { id: crypto.randomUUID(), docId: crypto.randomUUID(), op: 'create', kind: 'note', path: 'A.md' };
  const { client } = await device();
  const { results, changes } = await client.replayChanges({ id: vaultId, changes: [{ ...change, body: 'words' }] });
  assert.deepEqual([results[0].outcome, changes[0].body], ['applied', 'words']);
});
