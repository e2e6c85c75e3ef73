import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';

import fc from 'fast-check';
import * as Y from 'yjs';

import { base64, joinNote, openSocket, shareNote } from './support.js';
import { captureUpdate, liveText } from '../../../core/live.js';
import { eventually } from '../../__tests__/eventually.js';
import { PASSWORD, startServer } from '../../__tests__/harness.js';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

const pairOn = async (body, options) => {
  const shared = await shareNote(server, body, options);
  const ann = await joinNote(server, shared.owner, shared.note);
  return { ...shared, ann, bob: await joinNote(server, shared.guest, shared.note) };
};

test('only the owner and collaborators can connect', async () => {
  const { note, address } = await shareNote(server, 'text');
  const stranger = await server.signUp();
  await assert.rejects(openSocket(server, stranger, note), /404/);
  await assert.rejects(openSocket(server, { accessToken: 'mdv_wrong' }, note), /401/);
  assert.equal((await stranger.call('POST', `${address}/live`, {})).status, 404);
});

test('a note that was never shared has no live session', async () => {
  const owner = await server.signUp();
  const note = await owner.addNote(await owner.addVault(), 'Mine.md', 'text');
  assert.equal((await owner.call('POST', `/documents/${note.id}/live`, {})).status, 404);
  assert.equal((await owner.ok('GET', `/documents/${note.id}`)).crdtEpoch, null);
});

test('a viewer follows the text but cannot change it, until given the edit role', async () => {
  const { ann, bob, guest, address, invite, read } = await pairOn('text', { role: 'view' });
  assert.equal(bob.joined.role, 'view');
  const update = bob.change((text) => text.insert(4, '!'));
  assert.equal((await bob.push(update)).code, 'forbidden');
  assert.equal((await guest.call('POST', `${address}/live`, { ...bob.position, update: base64(update) })).status, 403);

  await ann.insert(0, 'more ');
  await bob.shows('more text!');
  assert.equal((await read()).body, 'more text');

  await invite(guest, 'edit');
  assert.equal((await bob.heard('role')).role, 'edit');
  assert.equal((await bob.push(update)).type, 'ack');
});

test('a removed collaborator is disconnected before the next edit, and what they typed stays', async () => {
  const { ann, bob, owner, guest, address, read } = await pairOn('text');
  await bob.insert(0, 'bob ');
  await owner.ok('DELETE', `${address}/collaborators/${guest.user.id}`);
  await ann.insert(-1, ' private');

  await bob.closed;
  assert.equal(bob.messages.at(-1).type, 'removed');
  assert.equal(bob.text(), 'bob text');
  assert.equal((await read()).body, 'bob text private');
  await ann.heard('leave');
});

test('an update is refused even when the notice of a removal was lost', async () => {
  const { bob, guest, read } = await pairOn('text');
  await server.app.db.deleteFrom('collaborators').where('userId', '=', guest.user.id).execute();
  assert.equal((await bob.insert(0, 'late ')).type, 'closed');
  assert.equal((await read()).body, 'text');
});

test('signing out closes that session’s socket, and not the account’s others', async () => {
  const { bob, guest, note } = await pairOn('text');
  const other = await joinNote(server, await server.signIn(guest.email), note);
  await guest.ok('POST', '/auth/logout');

  assert.equal(await bob.closed, 1008);
  assert.equal((await bob.heard('error')).code, 'unauthorized');
  assert.equal((await other.insert(0, 'still ')).type, 'ack');
});

for (const [what, remove] of Object.entries({
  note: ({ owner, address }) => owner.ok('DELETE', address),
  vault: ({ owner, vault }) => owner.ok('DELETE', `/vaults/${vault.id}`),
  'owner’s account': ({ owner }) => owner.ok('DELETE', '/account', { password: PASSWORD }),
})) {
  test(`deleting the ${what} ends the session and takes the note off the guest’s list`, async () => {
    const shared = await pairOn('text');
    await remove(shared);
    await shared.bob.heard('removed');
    assert.deepEqual((await shared.guest.ok('GET', '/sync/heads')).shared, []);
  });
}

test('what a guest typed stays when their account is erased', async () => {
  const { bob, guest, read } = await pairOn('text');
  await bob.insert(0, 'bob ');
  await guest.ok('DELETE', '/account', { password: PASSWORD });
  await bob.closed;
  await server.app.jobs.drain();
  await server.restart();
  assert.equal((await read()).body, 'bob text');
});

test('cursors are relayed under the name that the server knows', async () => {
  const { ann, bob, guest } = await pairOn('text');
  bob.send({ type: 'awareness', cursor: { at: 2 }, clientId: ann.joined.clientId, user: { name: 'Someone else' } });

  const user = { id: guest.user.id, name: guest.user.displayName };
  const { clientId } = bob.joined;
  assert.deepEqual(await ann.heard('join'), { type: 'join', clientId, user });
  assert.deepEqual(await ann.heard('awareness'), { type: 'awareness', clientId, user, cursor: { at: 2 } });
  bob.send({ type: 'ping' });
  await bob.heard('pong');
  bob.send({ type: 'leave' });
  assert.deepEqual(await ann.heard('leave'), { type: 'leave', clientId });
});

const updateOf = (change, doc = new Y.Doc()) =>
  JSON.stringify({ type: 'update', update: base64(captureUpdate(doc, () => change(doc))) });
const afterGap = () => {
  const doc = new Y.Doc();
  liveText(doc).insert(0, 'never sent');
  return updateOf(() => liveText(doc).insert(3, 'x'), doc);
};

for (const [what, data, code = 1008] of [
  ['text that is not JSON', 'hello'],
  ['null', 'null'],
  ['an unknown type', '{"type":"constructor"}'],
  ['a second join', '{"type":"join"}'],
  ['an update with no bytes', '{"type":"update"}'],
  ['an update that is not Yjs', '{"type":"update","update":"////////"}'],
  ['an update to another field', updateOf((doc) => doc.getText('other').insert(0, 'x'))],
  ['an embedded object', updateOf((doc) => liveText(doc).insertEmbed(0, { a: 1 }))],
  ['formatting', updateOf((doc) => liveText(doc).insert(0, 'x', { bold: true }))],
  ['an update that builds on unknown edits', afterGap()],
  ['an oversized cursor', JSON.stringify({ type: 'awareness', cursor: { at: 'x'.repeat(2000) } })],
  ['an oversized message', 'x'.repeat(21 * 1024 * 1024), 1009],
]) {
  test(`${what} closes that socket and harms no one else`, async () => {
    const { ann, bob, read } = await pairOn('text');
    bob.socket.send(data);
    assert.equal(await bob.closed, code);
    assert.equal((await ann.insert(0, 'more ')).type, 'ack');
    assert.equal((await read()).body, 'more text');
  });
}

test('a socket that sends before it joins, or floods, is closed', async () => {
  const { bob, guest, note } = await pairOn('text');
  const early = await openSocket(server, guest, note);
  early.send('{"type":"ping"}');
  assert.equal((await once(early, 'close'))[0], 1008);

  for (let sent = 0; sent < 12_000; sent += 1) bob.send({ type: 'ping' });
  assert.equal((await bob.heard('error')).code, 'too_many_messages');
});

test('a damaged update is either refused or leaves every copy equal', async () => {
  const { ann, bob, guest, note, address, read } = await pairOn('some text to damage');
  const damaged = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(damaged, async (flips) => {
      const doc = new Y.Doc();
      Y.applyUpdate(doc, Y.encodeStateAsUpdate(ann.doc));
      const update = captureUpdate(doc, () =>
        liveText(doc).applyDelta([{ retain: 2 }, { insert: 'ab' }, { delete: 1 }]),
      );
      for (const [at, value] of flips) update[at % update.length] = value;
      const { status } = await guest.call('POST', `${address}/live`, { ...bob.position, update: base64(update) });
      assert.ok([200, 400, 409].includes(status), `${status}`);
    }),
    { seed: 7, numRuns: 200 },
  );
  const { body } = await read();
  await eventually(() => assert.equal(ann.text(), body));
  await server.restart();
  assert.equal((await joinNote(server, guest, note)).text(), body);
});
