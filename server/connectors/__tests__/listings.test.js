import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import { connect, startDrive } from './drives.js';
import { PLANS } from '../../../core/limits.js';
import { startServer } from '../../__tests__/harness.js';
import { startReceiver } from '../../outbound/__tests__/receiver.js';
import { mount } from '../../webdav/__tests__/client.js';
import { needs } from '../../webdav/__tests__/programs.js';
import { withDrive } from '../drives/index.js';

const THREE = { 'a.md': 'A', 'b.md': 'B', 'c.md': 'C' };

const server = await startServer({ MDVAULT_ALLOW_HOSTS: '127.0.0.1' });
after(() => server.close());

const driveFor = async (t, provider) => {
  const drive = await startDrive(provider);
  t.after(() => drive.close());
  return drive;
};

/** A WebDAV drive behind a proxy, which passes each answer through `tamper(request, { status, text })`. */
const behindProxy = async (t) => {
  const drive = await driveFor(t, 'driveA');
  const { origin, pathname } = new URL(drive.credentials().url);
  const proxied = { ...drive, credentials: () => ({ ...drive.credentials(), url: proxy.url + pathname }) };
  const proxy = await startReceiver(t, async (request, response) => {
    const { authorization, depth = '0' } = request.headers;
    const real = await fetch(origin + request.url, {
      method: request.method,
      headers: { authorization, depth },
      body: request.body || undefined,
    });
    const answer = { status: real.status, text: await real.text() };
    const { status, text } = { ...answer, ...proxied.tamper?.(request, answer) };
    response.writeHead(status).end(text);
  });
  return proxied;
};

describe('listings', needs('rclone'), () => {
  for (const provider of ['driveB', 'driveC']) {
    it(`are read to their last page on ${provider}`, async (t) => {
      const drive = await driveFor(t, provider);
      const folder = drive.addFolder();
      const names = Array.from({ length: 1100 }, (_, n) => `${n}.md`);
      for (const name of names) folder.write(name, '');
      const opening = { provider, credentials: drive.credentials(), limitMs: 120_000 };
      const items = await withDrive(server.app, opening, ({ list }) => list(folder.id));
      assert.deepEqual(items.map(({ name }) => name).sort(), names.sort());
    });
  }

  it('delete nothing when they are empty, partial, cut off, failing or a portal page', async (t) => {
    const drive = await behindProxy(t);
    const files = { ...THREE, 'deep/d.md': 'D' };
    const link = await connect(server, drive, { files });
    const without = (names) => (text) => ({
      text: text.replace(/<D:response>.*?<\/D:response>/gs, (response) => (names.test(response) ? '' : response)),
    });
    for (const [status, spoil] of [
      ['idle', without(/\.md<|deep\/</)],
      ['idle', without(/a\.md</)],
      ['error', without(/./)],
      ['error', (text) => ({ text: text.slice(0, text.lastIndexOf('<D:response>')) })],
      ['error', (_text, url) => url.endsWith('deep/') && { status: 500 }],
      ['error', () => ({ status: 200, text: '<html>Sign in to this network</html>' })],
    ]) {
      drive.tamper = ({ method, url }, { text }) => method === 'PROPFIND' && spoil(text, url);
      const outcome = await link.sync();
      assert.deepEqual([outcome.status, outcome.pendingDeletions], [status, 0], String(spoil));
      assert.deepEqual([await link.texts(), link.folder.texts()], [files, files]);
    }
  });

  it('show an upload whose answer was lost, which is then not made twice', async (t) => {
    const drive = await behindProxy(t);
    drive.tamper = ({ method }) => method === 'PUT' && { status: 502 };
    const link = await connect(server, drive, { notes: THREE });
    assert.equal(link.first.status, 'error');
    drive.tamper = undefined;
    assert.equal((await link.sync()).status, 'idle');
    assert.deepEqual([await link.texts(), link.folder.texts(), await link.history('a.md')], [THREE, THREE, ['api: A']]);
  });

  it('past the Free limit are taken as far as it goes', async (t) => {
    const files = Object.fromEntries(
      Array.from({ length: PLANS.free.documents + 5 }, (_, n) => [`${n % 25}/${n}.md`, '']),
    );
    const link = await connect(server, await driveFor(t, 'driveA'), { files });
    assert.match(link.first.lastError, /^5 files could not be synced.*Free plan/);
    assert.equal((await link.list()).length, PLANS.free.documents);
  });
});

it('deletes nothing when the second page of an S3 listing fails', async (t) => {
  let secondPage = 200;
  const bucket = await startReceiver(t, ({ url }, response) => {
    if (!url.includes('?')) return response.writeHead(secondPage === 200 ? 200 : 404).end(url);
    const [key, more] = url.includes('continuation-token=next') ? ['b.md', false] : ['a.md', true];
    const page = `<IsTruncated>${more}</IsTruncated><NextContinuationToken>next</NextContinuationToken><Contents><Key>${key}</Key></Contents>`;
    return response.writeHead(more ? 200 : secondPage).end(`<ListBucketResult>${page}</ListBucketResult>`);
  });
  const credentials = () => ({ endpoint: bucket.url, bucket: 'b', accessKeyId: 'id', secretAccessKey: 'key' });
  const link = await connect(server, { provider: 'driveB', credentials, addFolder: () => ({ id: '' }) });
  secondPage = 503;
  assert.match((await link.sync()).lastError, /status 503/);
  assert.deepEqual(Object.keys(await link.texts()), ['a.md', 'b.md']);
});

it('syncs with another vault as its WebDAV drive, which honours conditional writes', async () => {
  const other = await mount(server);
  await other.put('theirs.md', 'one');
  const credentials = () => ({ url: other.url, username: other.account.email, password: other.secret });
  const link = await connect(
    server,
    { provider: 'driveA', credentials, addFolder: () => ({ id: '' }) },
    { notes: { 'a/ours.md': 'two' } },
  );
  await link.edit('theirs.md', 'three');
  assert.equal((await link.sync()).status, 'idle');
  assert.deepEqual([await other.read('theirs.md'), await other.read('a/ours.md')], ['three', 'two']);
});
