import assert from 'node:assert/strict';
import { once } from 'node:events';

import WebSocket from 'ws';
import * as Y from 'yjs';

import { captureUpdate, liveText } from '../../../core/live.js';
import { eventually } from '../../__tests__/eventually.js';

export const base64 = (bytes) => Buffer.from(bytes).toString('base64');

/** An owner's note, shared with a guest. */
export const shareNote = async (server, body, { role = 'edit', path = 'Private/Plan.md' } = {}) => {
  const [owner, guest] = await Promise.all([server.signUp(), server.signUp()]);
  const vault = await owner.addVault();
  const note = await owner.addNote(vault, path, body);
  const address = `/documents/${note.id}`;
  const invite = (account, as = 'edit') =>
    owner.ok('POST', `${address}/collaborators`, { email: account.email, role: as });
  await invite(guest, role);
  return { owner, guest, vault, note, address, invite, read: () => owner.ok('GET', address) };
};

/** An open socket that has not joined yet. */
export const openSocket = async ({ url }, { accessToken }, { id }) => {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/realtime?docId=${id}`, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  await once(socket, 'open');
  return socket;
};

/** A bare client of the live protocol, written from docs/sharing.md. `from` is an earlier peer to carry on from. */
export const joinNote = async (server, account, note, from) => {
  const socket = await openSocket(server, account, note);
  const doc = from?.doc ?? new Y.Doc();
  const answers = new Map();
  let lastId = 0;

  const peer = {
    socket,
    doc,
    messages: [],
    position: from?.position,
    closed: once(socket, 'close').then(([code]) => code),
    text: () => liveText(doc).toString(),
    send: (message) => socket.send(JSON.stringify(message)),

    /** Sends an update, and gives the server's answer, or how the socket closed. */
    push: (update) =>
      new Promise((resolve) => {
        answers.set((lastId += 1), resolve);
        peer.send({ type: 'update', id: lastId, update: base64(update) });
      }),
    change: (edit) => captureUpdate(doc, () => edit(liveText(doc))),
    insert: (at, text) => peer.push(peer.change((body) => body.insert(at < 0 ? body.length : at, text))),
    remove: (at, length) => peer.push(peer.change((body) => body.delete(at, length))),

    /** The first message of this type, once it has come. */
    heard: (type) =>
      eventually(() => peer.messages.find((message) => message.type === type) ?? assert.fail(`No ${type}`)),
    shows: (text) => eventually(() => assert.equal(peer.text(), text)),
  };
  socket.on('message', (data) => {
    const message = JSON.parse(data);
    peer.messages.push(message);
    if (message.update && !message.reset) Y.applyUpdate(doc, Buffer.from(message.update, 'base64'));
    if (message.seq) peer.position = { seq: message.seq, branch: message.branch };
    answers.get(message.id)?.(message);
    answers.delete(message.id);
  });
  peer.closed.then((code) => answers.forEach((resolve) => resolve({ type: 'closed', code })));

  peer.send({ type: 'join', ...peer.position, stateVector: base64(Y.encodeStateVector(doc)) });
  peer.joined = await peer.heard('joined');
  return peer;
};

const BACKED_UP = 'vaults commits entries contents versions collaborators liveDocuments crdtUpdates crdtBranches';

/** Copies a vault's rows, on either database. The function that it gives puts them back and restarts the server. */
export const backUp = async (server, vault) => {
  const tables = [];
  const entries = server.app.db.selectFrom('entries').select('id').where('vaultId', '=', vault.id);
  const OWNERS = { vaults: 'id', commits: 'vaultId', entries: 'vaultId', contents: 'entryId' };
  for (const table of BACKED_UP.split(' ')) {
    const column = OWNERS[table] ?? 'docId';
    const rows = server.app.db.selectFrom(table).selectAll();
    tables.push([
      table,
      await rows.where(column, 'in', /^(id|vaultId)$/.test(column) ? [vault.id] : entries).execute(),
    ]);
  }
  return async () => {
    await server.app.db.transaction().execute(async (trx) => {
      await trx.deleteFrom('vaults').where('id', '=', vault.id).execute();
      for (const [table, rows] of tables) if (rows.length > 0) await trx.insertInto(table).values(rows).execute();
    });
    await server.restart();
  };
};
