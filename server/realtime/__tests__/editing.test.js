import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { unzipSync } from 'fflate';
import * as Y from 'yjs';

import { backUp, base64, joinNote, shareNote } from './support.js';
import { LIMITS } from '../../../core/limits.js';
import { eventually } from '../../__tests__/eventually.js';
import { startServer } from '../../__tests__/harness.js';
import { startReceiver } from '../../outbound/__tests__/receiver.js';
import { COMPACT_EVERY } from '../log.js';

let server;
before(async () => (server = await startServer({ MDVAULT_ALLOW_HOSTS: '127.0.0.1' })));
after(() => server.close());

const pairOn = async (body) => {
  const shared = await shareNote(server, body);
  const [ann, bob] = await Promise.all([shared.owner, shared.guest].map((who) => joinNote(server, who, shared.note)));
  return { ...shared, ann, bob };
};
const rowsOf = ({ id }) => server.app.db.selectFrom('crdtUpdates').selectAll().where('docId', '=', id).execute();

test('two invitations and two clients at once show the text once', async () => {
  const [owner, ...guests] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const note = await owner.addNote(await owner.addVault(), 'Plan.md', 'Once.');
  const address = `/documents/${note.id}`;
  await Promise.all(guests.map(({ email }) => owner.ok('POST', `${address}/collaborators`, { email, role: 'edit' })));
  const peers = await Promise.all(guests.map((guest) => joinNote(server, guest, note)));

  assert.deepEqual(
    peers.map((peer) => peer.text()),
    ['Once.', 'Once.'],
  );
  assert.equal((await owner.ok('GET', address)).crdtEpoch, peers[0].joined.epoch);
});

test('concurrent typing converges, and every read reflects what was acknowledged', async () => {
  const { ann, bob, owner, vault, read } = await pairOn('middle');
  await Promise.all([ann.insert(0, 'quarterly '), bob.insert(-1, ' #later')]);

  const stored = await read();
  assert.equal(stored.body, 'quarterly middle #later');
  assert.deepEqual(stored.tags, ['later']);
  await Promise.all([ann.shows(stored.body), bob.shows(stored.body)]);

  await bob.insert(-1, ' zebra');
  const [hit] = await owner.ok('POST', '/search', { vaultId: vault.id, query: 'zebra' });
  assert.equal(hit.docId, stored.id);
  await bob.insert(-1, '!');
  const { changes } = await owner.ok('GET', `/vaults/${vault.id}/changes`);
  assert.equal(changes.find(({ id }) => id === stored.id).body, 'quarterly middle #later zebra!');
});

test('an export and a WebDAV client see acknowledged edits, and a WebDAV write reaches the session', async () => {
  const { ann, bob, owner, vault } = await pairOn('text');
  const { secret } = await owner.ok('POST', '/app-passwords', { label: 'editor' });
  const authorization = `Basic ${base64(`${owner.email}:${secret}`)}`;
  const dav = (method, body, headers) =>
    server.call(method, `/dav/${vault.id}/Private/Plan.md`, body, { authorization, ...headers });

  await bob.insert(0, 'exported ');
  const files = unzipSync((await owner.call('GET', `/vaults/${vault.id}/export`)).bytes);
  assert.equal(Buffer.from(files['Private/Plan.md']).toString(), 'exported text');
  await bob.insert(0, 'mounted ');
  const { bytes, headers } = await dav('GET');
  assert.equal(String(bytes), 'mounted exported text');

  await bob.insert(0, 'newer ');
  assert.equal((await dav('PUT', Buffer.from('stale'), { 'if-match': headers.get('etag') })).status, 412);
  await dav('PUT', Buffer.from('replaced text'));
  await Promise.all([ann.shows('replaced text'), bob.shows('replaced text')]);
});

test('the body follows by itself, under the name of whoever typed last', async () => {
  const { bob, guest, note } = await pairOn('a');
  await bob.insert(1, 'b');
  const entry = server.app.db.selectFrom('entries').select(['size', 'authorId']).where('id', '=', note.id);
  await eventually(async () =>
    assert.deepEqual({ ...(await entry.executeTakeFirst()) }, { size: 2, authorId: guest.user.id }),
  );
});

test('a guest’s typing fires the owner’s webhook', async (t) => {
  const { bob, owner, note } = await pairOn('a');
  const { url, requests } = await startReceiver(t);
  await owner.ok('POST', '/webhooks', { url, events: ['document.updated'], secret: 'a secret of the receiver' });
  await bob.insert(1, 'b');
  await eventually(() =>
    assert.deepEqual(
      requests.map(({ body }) => JSON.parse(body).documentId),
      [note.id],
    ),
  );
});

test('an update that is sent twice is stored once', async () => {
  const { ann, note, read } = await pairOn('');
  const update = ann.change((text) => text.insert(0, 'once'));
  const answers = [await ann.push(update), await ann.push(update)];
  assert.deepEqual(
    answers.map(({ type, seq }) => `${type} ${seq}`),
    ['ack 2', 'ack 2'],
  );
  assert.equal((await rowsOf(note)).length, 2);
  assert.equal((await read()).body, 'once');
});

test('after a restart clients get only what they lack, and nothing doubles', async () => {
  const { ann, bob, owner, guest, note, read } = await pairOn('long text '.repeat(1000));
  bob.socket.close();
  await bob.closed;
  await ann.insert(0, 'new ');
  await server.restart();

  const [annAgain, bobAgain] = [await joinNote(server, owner, note, ann), await joinNote(server, guest, note, bob)];
  assert.ok(bobAgain.joined.update.length < 100);
  await bobAgain.insert(0, 'newer ');
  await annAgain.shows(`newer new ${'long text '.repeat(1000)}`);
  assert.equal((await read()).body, annAgain.text());
});

for (const [size, body] of [
  ['short', 'start'],
  ['long', 'start'.padEnd(200_000, '.')],
]) {
  test(`the log of a ${size} note is compacted, and a client from before that still converges`, async () => {
    const { ann, bob, guest, note, read } = await pairOn(body);
    bob.socket.close();
    await bob.closed;
    const offline = bob.change((text) => text.insert(0, 'bob '));
    for (let round = 0; round < 2; round += 1) {
      await Promise.all(Array.from({ length: COMPACT_EVERY }, (_, at) => ann.insert(5, String(at % 10))));
      await read();
    }
    assert.deepEqual(new Set((await rowsOf(note)).map(({ kind }) => kind)), new Set(['folded']));
    await server.restart();

    const back = await joinNote(server, guest, note, bob);
    await back.push(offline);
    assert.equal(back.text(), `bob ${ann.text()}`);
    assert.equal((await read()).body, back.text());
  });
}

test('a client from before a restore is told to start over, even when the log has grown past it', async () => {
  const { ann, owner, guest, vault, note, address, read } = await pairOn('old');
  const restore = await backUp(server, vault);
  await ann.insert(3, ' lost');
  await restore();
  const bob = await joinNote(server, guest, note);
  for (const letter of 'new') await bob.insert(-1, letter);

  const update = base64(ann.change((text) => text.insert(0, 'unsent ')));
  assert.equal((await owner.ok('POST', `${address}/live`, { ...ann.position, update })).reset, true);
  assert.equal((await joinNote(server, owner, note, ann)).joined.reset, true);
  assert.equal((await read()).body, 'oldnew');
});

test('line ends and the byte-order mark stay, and opening a note rewrites nothing', async () => {
  const body = '\ufeffone\r\ntwo\r\n';
  const { ann, note, owner, address, read } = await pairOn(body);
  assert.equal(ann.text(), body);
  assert.equal((await read()).etag, note.etag);
  assert.equal((await owner.ok('GET', `${address}/versions`)).length, 1);

  await ann.insert(body.indexOf('two') + 3, '!');
  assert.equal((await read()).body, '\ufeffone\r\ntwo!\r\n');
});

test('an emoji that replaces another, with typing beside it, splits no pair', async () => {
  const { ann, bob, owner, read } = await pairOn('a😀b');
  const typed = bob.change((text) => text.insert(3, '🙂'));
  await owner.save(await read(), 'a😁b');
  await bob.push(typed);

  const { body } = await read();
  assert.deepEqual([...body].sort(), [...'ab😁🙂'].sort());
  await Promise.all([ann.shows(body), bob.shows(body)]);
});

test('a write with a stale etag is refused, and an accepted one enters as a diff after the live text is versioned', async () => {
  const { ann, bob, owner, note, address, read } = await pairOn('one\ntwo\nthree\n');
  const script = server.as((await owner.ok('POST', '/tokens', { label: 'script' })).secret);
  await bob.insert(0, 'live ');
  assert.equal((await script.call('PUT', address, { body: 'stale' }, { 'if-match': note.etag })).status, 412);

  const unsent = ann.change((text) => text.insert(text.length - 1, ' unsent'));
  await script.save(await read(), 'live one\n2\nthree\n');
  await ann.push(unsent);

  await bob.shows('live one\n2\nthree unsent\n');
  const versions = await owner.ok('GET', `${address}/versions`);
  assert.deepEqual(
    versions.map(({ source, body }) => [source, body]),
    [
      ['api', 'live one\n2\nthree\n'],
      ['app', 'live one\ntwo\nthree\n'],
      ['app', 'one\ntwo\nthree\n'],
    ],
  );
});

test('typing that is acknowledged while outside writes wait for the lock survives them', async () => {
  const { ann, bob, owner, vault, note, read } = await pairOn('one\ntwo\n');
  await bob.insert(0, 'typed ');
  const actor = { userId: owner.user.id, source: 'app', deviceId: 'phone' };
  for (const body of ['one\ntwo\nthree\n', 'one\n2\nthree\n']) {
    const content = await server.app.prepareNote(body);
    const write = async (draft) => draft.update(await draft.byId(note.id), content);
    await server.app.writer.write(actor, vault.id, write, { settled: true });
  }
  assert.equal((await read()).body, 'typed one\n2\nthree\n');
  await ann.shows('typed one\n2\nthree\n');
});

test('typing leaves no versions, but a passage that someone deletes is kept in one', async () => {
  const { ann, bob, owner, address, read } = await pairOn('');
  const passage = 'Written in the last minute. '.repeat(5);
  await ann.insert(0, `${passage}typo`);
  await read();
  await ann.remove(passage.length, 4);
  await read();
  await bob.shows(passage);
  await bob.remove(0, passage.length);

  const versions = await owner.ok('GET', `${address}/versions`);
  assert.deepEqual(
    versions.map(({ body }) => body),
    [passage, ''],
  );
});

test('a restored version reaches everyone, and the text that it displaces is versioned', async () => {
  const { ann, bob, owner, address } = await pairOn('first');
  await bob.insert(-1, ' second');
  const [first] = await owner.ok('GET', `${address}/versions`);
  await owner.ok('POST', `${address}/versions/${first.id}/restore`);

  await Promise.all([ann.shows('first'), bob.shows('first')]);
  const versions = await owner.ok('GET', `${address}/versions`);
  assert.deepEqual(
    versions.map(({ body }) => body),
    ['first', 'first second', 'first'],
  );
});

test('a passage deleted before an invitation reaches the guest by no route', async () => {
  const { ann, note, address, invite } = await pairOn('seeded-secret public');
  await ann.insert(-1, ' typed-secret');
  await ann.remove(20, 13);
  await ann.remove(0, 14);
  const queued = [ann.change((text) => text.insert(0, 'queued-secret')), ann.change((text) => text.delete(0, 13))];
  const late = await server.signUp();
  await invite(late);

  const peer = await joinNote(server, late, note, { doc: new Y.Doc(), position: { ...ann.position, seq: 1 } });
  await ann.push(Y.mergeUpdates(queued));
  await peer.heard('update');
  const updates = [...peer.messages, await late.ok('POST', `${address}/live`, { seq: 0 })].map(({ update }) => update);
  const received = updates.map((update) => Buffer.from(update ?? '', 'base64')).join();
  assert.match(received, /public/);
  assert.doesNotMatch(received, /secret/);
  assert.equal((await late.call('GET', `${address}/versions`)).status, 403);
});

test('two edits that merge past the size limit are both kept, and further growth is refused', async () => {
  const { ann, bob, read } = await pairOn('');
  const half = LIMITS.noteBytes * 0.6;
  const updates = [ann, bob].map((peer, at) => peer.change((text) => text.insert(0, 'ab'[at].repeat(half))));
  await Promise.all([ann.push(updates[0]), bob.push(updates[1])]);
  assert.equal((await read()).size, 2 * half);
  await eventually(() => assert.equal(ann.text().length, 2 * half));

  const more = ann.change((text) => text.insert(0, 'more'));
  const refusal = await ann.push(more);
  assert.equal(refusal.code, 'note_too_large');
  assert.match(refusal.message, /5 MiB/);
  assert.equal((await ann.push(Y.mergeUpdates([more, ann.change((text) => text.delete(4, half))]))).type, 'ack');
  assert.equal((await read()).size, half + 4);
});

test('queued updates drain over HTTP, and reach open sockets and the body', async () => {
  const { ann, bob, guest, address, read } = await pairOn('keep drop');
  const update = base64(bob.change((text) => text.delete(4, 5)));
  const answer = await guest.ok('POST', `${address}/live`, { ...bob.position, update });

  await ann.shows('keep');
  assert.equal(answer.etag, (await read()).etag);
  assert.equal((await guest.call('POST', `${address}/live`, { update })).status, 400);
});

test('an update that cannot be stored is neither acknowledged nor shown to anyone', async (t) => {
  const { ann, bob, guest, note, read } = await pairOn('safe');
  const failing = t.mock.method(server.app.jobs, 'enqueue', () => Promise.reject(new Error('The disk is full.')));
  t.mock.method(server.app.log, 'error', () => {});
  const update = bob.change((text) => text.insert(0, 'retried '));
  assert.deepEqual(await bob.push(update), { type: 'closed', code: 1011 });
  failing.mock.restore();
  assert.equal((await joinNote(server, guest, note)).text(), 'safe');
  assert.equal(ann.text(), 'safe');

  await (await joinNote(server, guest, note, bob)).push(update);
  await ann.shows('retried safe');
  assert.equal((await read()).body, 'retried safe');
});
