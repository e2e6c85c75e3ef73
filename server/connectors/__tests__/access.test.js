import assert from 'node:assert/strict';
import { mkdirSync } from 'node:fs';
import { after, before, describe, it } from 'node:test';

import ssh2 from 'ssh2';

import { connect, DRIVE_PASSWORD, startDrive } from './drives.js';
import { startServer } from '../../__tests__/harness.js';
import { needs } from '../../webdav/__tests__/programs.js';

const server = await startServer({ MDVAULT_ALLOW_HOSTS: '127.0.0.1' });
after(() => server.close());

const refusal = ({ status, body }) => [status, body.code];

for (const provider of ['driveA', 'driveB', 'driveC']) {
  describe(`connecting to ${provider}`, needs('rclone'), () => {
    let drive;
    before(async () => (drive = await startDrive(provider)));
    after(() => drive.close());

    it('lists the folders to choose from, and refuses wrong or incomplete credentials', async () => {
      const owner = await server.signUp();
      const folder = drive.addFolder();
      for (const path of ['日记/a.md', 'Work/Deep/b.md', 'c.md']) folder.write(path, '');
      const browse = (choices) =>
        owner.call('POST', '/connectors/browse', { provider, credentials: drive.credentials(), ...choices });
      assert.deepEqual((await browse()).body.folders, [{ id: folder.id, name: folder.id }]);
      const inner = (await browse({ folder: `${folder.id}/` })).body.folders.map(({ id }) => id);
      assert.deepEqual(inner, [`${folder.id}/Work`, `${folder.id}/日记`]);
      assert.deepEqual(refusal(await browse({ credentials: drive.credentials('wrong') })), [422, 'drive_refused']);
      assert.deepEqual(refusal(await browse({ credentials: {} })), [400, 'invalid_field']);
      assert.deepEqual(refusal(await browse({ folder: '../other' })), [400, 'invalid_path']);
    });

    it('reaches no host that the operator has not allowed', async (t) => {
      const strict = await startServer();
      t.after(() => strict.close());
      const answer = await (
        await strict.signUp()
      ).call('POST', '/connectors/browse', { provider, credentials: drive.credentials() });
      assert.deepEqual(refusal(answer), [400, 'address_not_allowed']);
    });

    it('reports a drive that is down, disconnects when refused, and resumes with new credentials', async () => {
      const link = await connect(server, drive, { files: { 'a.md': 'A' } });
      await drive.stop();
      const down = await link.sync();
      assert.deepEqual([down.status, down.lastSyncAt], ['error', link.first.lastSyncAt]);
      await drive.restart('a new password');
      assert.equal((await link.sync()).status, 'disconnected');
      link.folder.write('b.md', 'B');
      await link.owner.ok('PATCH', `/connectors/${link.id}`, { credentials: drive.credentials('a new password') });
      assert.deepEqual([(await link.settled()).status, await link.texts()], ['idle', { 'a.md': 'A', 'b.md': 'B' }]);
      await drive.restart();
    });
  });
}

describe('an SFTP connector', needs('rclone'), () => {
  let drive;
  before(async () => (drive = await startDrive('driveC')));
  after(() => drive.close());

  it('never gives its credentials out, and is hidden from other accounts', async () => {
    const link = await connect(server, drive);
    const stored = await server.app.db.selectFrom('connectors').selectAll().execute();
    assert.ok(
      !JSON.stringify([stored, link.first, await link.owner.ok('GET', '/connectors')]).includes(DRIVE_PASSWORD),
    );
    const stranger = await server.signUp();
    const path = `/connectors/${link.id}`;
    assert.deepEqual(await stranger.ok('GET', '/connectors'), []);
    for (const request of [
      ['GET', path],
      ['POST', `${path}/sync`],
      ['PATCH', path, { credentials: drive.credentials() }],
      ['DELETE', path],
      ['POST', '/connectors', link.choices],
    ]) {
      assert.equal((await stranger.call(...request)).status, 404);
    }
    assert.deepEqual(refusal(await link.owner.call('POST', '/connectors', link.choices)), [409, 'already_connected']);
  });

  it('polls every fifteen minutes, across a restart, until it is disconnected', async () => {
    const link = await connect(server, drive);
    const notesAfter = async (minutes) => {
      server.travel(minutes * 60_000);
      await server.app.jobs.drain();
      return (await link.list()).length;
    };
    link.folder.write('a.md', 'A');
    await server.restart();
    assert.deepEqual([await notesAfter(10), await notesAfter(5)], [0, 1]);
    await link.owner.ok('DELETE', `/connectors/${link.id}`);
    link.folder.write('b.md', 'B');
    assert.equal(await notesAfter(15), 1);
  });

  it('deletes nothing when its folder is gone', async () => {
    const link = await connect(server, drive, { files: { 'a.md': 'A' } });
    link.folder.remove('');
    assert.match((await link.sync()).lastError, /no folder/);
    mkdirSync(link.folder.fileAt(''));
    assert.deepEqual([(await link.sync()).pendingDeletions, await link.texts()], [1, { 'a.md': 'A' }]);
  });

  it('signs in with a private key', async () => {
    const owner = await server.signUp();
    const { password: _password, ...host } = drive.credentials();
    const browse = (key) =>
      owner.call('POST', '/connectors/browse', { provider: 'driveC', credentials: { ...host, ...key } });
    assert.equal((await browse(drive.userKey)).status, 200);
    assert.match((await browse({ ...drive.userKey, passphrase: 'wrong' })).body.message, /private key cannot be read/);

    const slow = ssh2.utils.generateKeyPairSync('ecdsa', {
      bits: 256,
      passphrase: 'p',
      cipher: 'aes256-ctr',
      rounds: 33,
    });
    assert.match((await browse({ privateKey: slow.private, passphrase: 'p' })).body.message, /over 32 rounds/);
    assert.match((await browse({ privateKey: slow.public })).body.message, /public key/);
    assert.equal((await browse({})).body.code, 'invalid_field');
  });

  it('pins the host key on first use', async () => {
    const link = await connect(server, drive);
    assert.match(link.first.hostKey, /^SHA256:[\w+/]{43}$/);
    drive.changeHostKey();
    await drive.restart();
    const { status, lastError } = await link.sync();
    assert.deepEqual([status, lastError.includes(link.first.hostKey)], ['disconnected', true]);
    const again = await link.owner.call('PATCH', `/connectors/${link.id}`, { credentials: drive.credentials() });
    assert.deepEqual(refusal(again), [422, 'host_key_changed']);
  });
});
