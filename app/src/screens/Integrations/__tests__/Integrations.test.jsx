import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { launch, press, seed, SERVER, type } from '../../../__tests__/phone';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const openIntegrations = async () => {
  const seeded = await seed({ 'Soil.md': 'pH 6.5' });
  await launch(seeded.session);
  await press('Settings');
  await press(/Integrations/);

  return seeded;
};

const copyWith = async (name) => {
  await press(name);

  return setStringAsync.mock.lastCall[0];
};

test('the copied address, user name and app password open the vault until it is revoked', async () => {
  const { vault } = await openIntegrations();
  await press(/Open a vault in any editor/);
  await press('Create an app password');
  await type('Name', 'Laptop');
  await press('Create');

  const password = await copyWith('Copy');
  const address = await copyWith('Copy the address of Notes');
  const authorization = `Basic ${btoa(`${await copyWith('Copy user name')}:${password}`)}`;
  const read = () => fetch(`${address}Soil.md`, { headers: { authorization } });
  expect(address).toBe(`${SERVER}/dav/${vault.id}/`);
  expect(await (await read()).text()).toBe('pH 6.5');

  await press('Revoke Laptop');
  await screen.findByText('Revoke “Laptop”?');
  await press('Revoke');
  await screen.findByText('“Laptop” was revoked.');
  expect(screen.queryByText(password)).toBeNull();
  expect((await read()).status).toBe(401);
});

test('each kind of drive asks for its own credentials, and words a fault as the server does', async () => {
  const { client } = await openIntegrations();
  await press(/Connect a drive/);

  for (const [provider, kind] of Object.entries({ driveA: 'WebDAV', driveB: 'S3', driveC: 'SFTP' })) {
    const { message } = await client.browseDrive({ credentials: {}, provider }).catch((error) => error);
    await press(kind, 'radio');
    await press('Choose a folder');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Port (optional)')).toHaveProp('inputMode', 'numeric');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  expect(screen.queryByLabelText('Bucket')).toBeNull();
});
