import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, it } from 'node:test';

import pLimit from 'p-limit';

import { mount } from './client.js';
import { WEBHOOK_EVENTS } from '../../../core/integrations.js';
import { LIMITS, PLANS } from '../../../core/limits.js';
import { startServer } from '../../__tests__/harness.js';
import { NO_EMBEDDING } from '../../__tests__/settings.js';
import { startReceiver } from '../../outbound/__tests__/receiver.js';

// No note is embedded while these tests run.
const server = await startServer({ MDVAULT_ALLOW_HOSTS: '127.0.0.1', ...NO_EMBEDDING });
after(() => server.close());

/** Gives a function for the events that have been delivered so far, oldest first. */
const listen = async (t, { owner }) => {
  const { id } = await owner.ok('POST', '/webhooks', { url: (await startReceiver(t)).url, events: WEBHOOK_EVENTS });
  return async () => {
    await server.app.jobs.drain();
    return (await owner.ok('GET', `/webhooks/${id}/deliveries`)).map(({ event }) => event).reverse();
  };
};

const startPut = ({ url, authorization }, path, headers) =>
  request(url + path, { method: 'PUT', agent: false, headers: { authorization, ...headers } }).on('error', () => {});
const statusOf = async (put) => (await once(put, 'response'))[0].resume().statusCode;

it('shows a note that was put with an app password, and delivers document.created', async (t) => {
  const dav = await mount(server);
  const events = await listen(t, dav);
  const { secret } = await dav.account.ok('POST', '/app-passwords', { label: 'Editor' });
  const authorization = `Basic ${btoa(`${dav.account.email}:${secret}`)}`;
  assert.equal(await dav.put('Hello.md', 'From an editor #idea', { authorization }), 201);
  const [note] = await dav.notes();
  assert.deepEqual([note.path, note.tags], ['Hello.md', ['idea']]);
  assert.deepEqual(await dav.history(note), ['webdav: From an editor #idea']);
  assert.deepEqual(await events(), ['document.created']);
});

it('makes one document of an empty PUT, a LOCK and the real PUT', async (t) => {
  const dav = await mount(server);
  const events = await listen(t, dav);
  await dav.put('a.md', '');
  assert.equal(await dav.put('a.md', 'real', { if: `(${await dav.lock('a.md')})` }), 204);
  assert.deepEqual([(await dav.notes()).length, await dav.read('a.md')], [1, 'real']);
  assert.deepEqual(await events(), ['document.created', 'document.updated']);
});

it("keeps the app's unversioned text when a client empties or overwrites the file", async () => {
  const dav = await mount(server);
  const note = await dav.account.save(await dav.account.addNote(dav.vault, 'a.md', 'first'), 'typed just now');
  await dav.put('a.md', '');
  assert.deepEqual(await dav.history(note), ['webdav: ', 'app: typed just now', 'app: first']);
});

it('stores a chunked upload whole, and refuses one past the limit while it is still being sent', async () => {
  const dav = await mount(server);
  const chunked = startPut(dav, 'a.md');
  chunked.write('one ');
  assert.equal(await statusOf(chunked.end('two')), 201);

  const endless = startPut(dav, 'a.md');
  endless.write(Buffer.alloc(LIMITS.noteBytes + 1, 'x'));
  assert.equal(await statusOf(endless), 413);
  endless.destroy();
  assert.equal(await dav.read('a.md'), 'one two');
});

it('keeps the old text when an upload is cut short, partial or compressed', async () => {
  const dav = await mount(server);
  await dav.put('a.md', 'old');
  const cut = startPut(dav, 'a.md', { 'content-length': 100, expect: '100-continue' });
  await once(cut, 'continue');
  await new Promise((sent) => cut.write('half', sent));
  cut.destroy();

  const short = startPut(dav, 'a.md', { 'x-expected-entity-length': 100 });
  short.write('half');
  assert.equal(await statusOf(short.end()), 400);
  assert.equal(await dav.put('a.md', 'x', { 'content-range': 'bytes 0-0/3' }), 400);
  assert.equal(await dav.put('a.md', 'x', { 'content-encoding': 'gzip' }), 415);
  assert.deepEqual(await dav.history((await dav.notes())[0]), ['webdav: old']);
});

it('reads clutter back, but neither counts, finds nor announces it', async (t) => {
  const dav = await mount(server);
  const events = await listen(t, dav);
  for (const path of ['.DS_Store', '._Note.md', '.Note.md.swp']) {
    await dav.put(path, 'zebra \0');
    assert.equal(await dav.read(path), 'zebra \0');
  }
  assert.deepEqual(await dav.owner.ok('POST', '/search', { vaultId: dav.vault.id, query: 'zebra' }), []);
  assert.equal((await dav.owner.ok('GET', `/vaults/${dav.vault.id}`)).documentCount, 0);
  assert.deepEqual(await events(), []);
});

it('serves any file byte for byte, whatever type the client declared', async () => {
  const dav = await mount(server);
  await dav.send('MKCOL', '.obsidian');
  for (const [path, bytes, type] of [
    ['photo.png', Buffer.from([0x89, 0, 0xff, 0xfe]), 'image/png'],
    ['.obsidian/app.json', Buffer.from('{  "spacing" :1.0 }'), 'application/json'],
    ['marks.md', Buffer.from('\uFEFF---\r\ntags: [é\r\n---\r\nno final newline'), 'no type'],
  ]) {
    assert.equal(await dav.put(path, bytes, { 'content-type': type }), 201);
    assert.deepEqual((await dav.send('GET', path)).bytes, bytes);
    assert.equal((await dav.list(path))[0].get('getcontentlength'), String(bytes.length));
  }
});

it('refuses a note in a legacy encoding, and names the cause', async () => {
  const dav = await mount(server);
  const { status, body } = await dav.send('PUT', 'a.md', Buffer.from('caf\xe9', 'latin1'));
  assert.equal(status, 422);
  assert.match(body.message, /not valid UTF-8/);
  assert.deepEqual(await dav.names(), []);
});

it('matches an etag that a proxy changed, and refuses a stale one', async () => {
  const dav = await mount(server);
  let etag = (await dav.send('PUT', 'a.md', 'v0')).headers.get('etag');
  for (const [at, disguise] of [(tag) => `W/${tag}`, (tag) => tag.replace(/"$/, '-gzip"')].entries()) {
    const answer = await dav.send('PUT', 'a.md', `v${at + 1}`, { 'if-match': disguise(etag) });
    assert.equal(answer.status, 204);
    assert.notEqual(answer.headers.get('etag'), etag, 'an edit of the same size in the same second');
    assert.equal(await dav.put('a.md', 'stale', { 'if-match': disguise(etag) }), 412);
    etag = answer.headers.get('etag');
  }
  assert.equal(await dav.put('gone.md', 'stale', { 'if-match': etag }), 412);
  assert.equal(await dav.read('a.md'), 'v2');
});

it('lets one of several simultaneous conditional uploads win', async () => {
  const dav = await mount(server);
  const put = (_, n) => dav.put('a.md', `text ${n}`, { 'if-none-match': '*' });
  const statuses = await Promise.all(Array.from({ length: 8 }, put));
  assert.deepEqual(statuses.toSorted(), [201, ...Array(7).fill(412)]);
  assert.equal(await dav.read('a.md'), `text ${statuses.indexOf(201)}`);
});

it("reports a client's modification time, which decides nothing", async () => {
  const dav = await mount(server);
  const listedTime = async () => (await dav.list('a.md'))[0].get('getlastmodified');
  await dav.put('a.md', 'from the future', { 'x-oc-mtime': '4102444800' });
  assert.equal(await listedTime(), 'Fri, 01 Jan 2100 00:00:00 GMT');
  await dav.put('a.md', 'from the past', { 'x-oc-mtime': '0' });
  assert.deepEqual([await dav.read('a.md'), await listedTime()], ['from the past', 'Thu, 01 Jan 1970 00:00:00 GMT']);

  const time = 'Sun, 02 Feb 2020 02:02:02 GMT';
  const property = `<Win32LastModifiedTime xmlns="urn:schemas-microsoft-com:">${time}</Win32LastModifiedTime>`;
  await dav.send(
    'PROPPATCH',
    'a.md',
    `<propertyupdate xmlns="DAV:"><set><prop>${property}</prop></set></propertyupdate>`,
  );
  assert.equal(await listedTime(), time);
  assert.equal(await dav.put('a.md', 'no usable time', { 'x-oc-mtime': '1e30' }), 204);
});

it('changes nothing when the same bytes are put a hundred times', async (t) => {
  const dav = await mount(server);
  await dav.put('a.md', 'same');
  const events = await listen(t, dav);
  const head = () => server.app.db.selectFrom('vaults').select('seq').where('id', '=', dav.vault.id).execute();
  const before = await head();
  await Promise.all(Array.from({ length: 100 }, () => dav.put('a.md', 'same')));
  assert.deepEqual(
    [await head(), await events(), await dav.history((await dav.notes())[0])],
    [before, [], ['webdav: same']],
  );
});

it('takes thousands of files sixteen at a time, and refuses only the notes past the Free limit', async () => {
  const dav = await mount(server);
  const paths = Array.from({ length: 1600 }, (_, n) => `${n}.${n % 3 ? 'png' : 'md'}`);
  const statuses = await pLimit(16).map(paths, (path) => dav.put(path, path));
  const stored = paths.filter((_, at) => statuses[at] === 201);
  assert.deepEqual(new Set(statuses), new Set([201, 403]));
  assert.equal(stored.length, paths.filter((path) => path.endsWith('.png')).length + PLANS.free.documents);
  assert.deepEqual((await dav.names()).sort(), stored.sort());
});
