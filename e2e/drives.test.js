import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventually, seedVault, setStage } from './support/index.js';
import { DRIVE_PASSWORD, startDrive } from '../server/connectors/__tests__/drives.js';
import { needs } from '../server/webdav/__tests__/programs.js';

const KINDS = { driveA: 'WebDAV', driveB: 'S3', driveC: 'SFTP' };
const LABELS = {
  accessKeyId: 'Access key ID',
  bucket: 'Bucket',
  endpoint: 'Endpoint',
  host: 'Host',
  passphrase: 'Passphrase (optional)',
  password: 'Password',
  port: 'Port (optional)',
  privateKey: 'Private key',
  secretAccessKey: 'Secret access key',
  url: 'WebDAV address',
  username: 'User name',
};

const stage = setStage({ MDVAULT_ALLOW_HOSTS: '127.0.0.1' });

const fill = async (device, credentials) => {
  for (const [name, value] of Object.entries(credentials)) await device.field(LABELS[name]).fill(String(value));
};

const synced = (device) => device.text(/^Synced /).waitFor();

const prepare = async (t, provider, notes) => {
  const drive = await startDrive(provider);
  t.after(drive.close);
  return { ...(await seedVault(stage.server, notes)), drive, folder: drive.addFolder() };
};

for (const [provider, kind] of Object.entries(KINDS)) {
  test(`${kind}: a drive is connected, synced, given new credentials and disconnected`, needs('rclone'), async (t) => {
    const { account, drive, folder, serverHolds } = await prepare(t, provider, { 'Mine.md': 'From the vault' });
    folder.write('Work/Theirs.md', 'From the drive');
    const device = await stage.device({ account, path: 'settings/integrations' });
    await device.row('Connect a drive').click();
    await device.radio(kind).click();
    await fill(device, drive.credentials('a wrong password'));
    await device.button('Choose a folder').click();
    await device.text('The drive refused these credentials.').waitFor();
    await device.assertAccessible();

    await fill(device, drive.credentials());
    await device.button('Choose a folder').click();
    await device.row(folder.id).click();
    await device.row('Work').click();
    await device.text('There are no folders inside this one.').waitFor();
    await device.row('Up one folder').click();
    await device.row('Work').waitFor();
    await device.assertAccessible();
    await device.button('Sync this folder').click();
    await synced(device);
    await device.assertAccessible();
    const both = { 'Mine.md': 'From the vault', 'Work/Theirs.md': 'From the drive' };
    await serverHolds(both);
    assert.deepEqual(folder.texts(), both);

    await drive.restart('a new password');
    await device.button('Sync now').click();
    await device.text('Disconnected').waitFor();
    await device.text('The drive refused these credentials.').waitFor();
    folder.write('Later.md', 'Written meanwhile');
    await device.button('Enter new credentials').click();
    // The address is filled in already.
    await fill(device, Object.fromEntries(Object.entries(drive.credentials('a new password')).slice(-2)));
    await device.button('Save and sync').click();
    await synced(device);
    await serverHolds({ ...both, 'Later.md': 'Written meanwhile' });

    await device.button('Back').click();
    await device.row(`${kind} · ${folder.id}`).click();
    await device.row('Disconnect').click();
    await device.choose('Disconnect');
    await device.heading('Integrations').waitFor();
    await device.row(`${kind} · ${folder.id}`).waitFor({ state: 'detached' });
    assert.deepEqual(await account.ok('GET', '/connectors'), []);
  });
}

test('SFTP signs in with a key, and one of several vaults must be chosen', needs('rclone'), async (t) => {
  const { account, drive, folder } = await prepare(t, 'driveC', { 'Private.md': 'Not for the drive' });
  await account.addNote(await account.addVault('Work'), 'Report.md', 'For the drive');
  const device = await stage.device({ account, path: 'settings/drive-setup' });
  const { host, port, username } = drive.credentials();

  await device.radio('SFTP').click();
  await fill(device, { host: `${host}:${port}`, password: DRIVE_PASSWORD, port: 70_000, username });
  await device.radio('With a key').click();
  await device.button('Choose a folder').click();
  for (const fault of ['without a port', 'A port is a number', 'Enter the private key'])
    await device.page.getByText(fault).waitFor();

  await fill(device, { host, port, ...drive.userKey });
  await device.field('Folder (optional)').fill(folder.id);
  await device.page.keyboard.press('Enter');
  await device.page.getByText('Host key SHA256:').waitFor();
  await device.button('Choose a vault').click();
  await device.choose('Work');
  await device.button('Sync this folder').click();
  await synced(device);
  assert.deepEqual(folder.texts(), { 'Report.md': 'For the drive' });
});

test('a mass delete on the drive waits to be undone or confirmed', needs('rclone'), async (t) => {
  const notes = { 'A.md': 'a', 'Old/B.md': 'b', 'Old/C.md': 'c' };
  const { account, drive, folder, onServer, serverHolds, vault } = await prepare(t, 'driveA', notes);
  const choices = {
    credentials: drive.credentials(),
    provider: 'driveA',
    remoteFolderId: folder.id,
    vaultId: vault.id,
  };
  const { id } = await account.ok('POST', '/connectors', choices);
  const device = await stage.device({ account, path: `settings/drives/${id}` });

  const loseFiles = async () => {
    await synced(device);
    folder.remove('Old');
    await device.button('Sync now').click();
    await device.page.getByText('2 files went missing').waitFor();
    assert.deepEqual(await onServer(), notes);
  };

  await loseFiles();
  await device.assertAccessible();
  await device.button('Copy back to the drive').click();
  await eventually(() => assert.deepEqual(folder.texts(), notes));

  await loseFiles();
  await device.button('Delete 2 notes too').click();
  await device.choose('Move to the trash');
  await serverHolds({ 'A.md': 'a' });
  await synced(device);
});
