import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';

import { launch, PASSWORD, press, seed, setAirplaneMode, type } from './phone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const openVault = async (notes) => {
  const seeded = await seed(notes);
  await launch(seeded.session);
  await press(/^Notes/);
  await screen.findByText('Recent');

  return seeded;
};

test('the form names what is missing, then signs in', async () => {
  const { session } = await seed();
  await launch();

  await press('Sign in');
  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();

  await type('E-mail', ` ${session.user.email} `);
  await type('Password', PASSWORD);
  await press('Sign in');
  expect(await screen.findByText('My vaults')).toBeOnTheScreen();
});

test('a change made in airplane mode outlasts a relaunch, and is sent on reconnecting', async () => {
  const { client, documents } = await openVault({ 'Soil.md': 'pH 6.5' });
  await setAirplaneMode(true);

  await press('Actions for Soil');
  await press('Rename');
  await type('Name', 'Earth');
  await press('Rename');
  await screen.findByText('Offline · 1 queued change');

  screen.unmount();
  await launch();
  expect(await screen.findByRole('button', { name: 'Actions for Earth' })).toBeOnTheScreen();

  await setAirplaneMode(false);
  await waitFor(() => expect(screen.queryByText(/queued change/)).toBeNull());
  // The banner goes as soon as the server answers, a moment before the change has arrived.
  const { id } = documents['Soil.md'];
  await waitFor(async () =>
    expect(await client.getDocument({ id })).toMatchObject({ body: 'pH 6.5', path: 'Earth.md' }),
  );
});

test('a picked file is imported, and the export reaches the share sheet as a zip', async () => {
  await openVault({ 'Soil.md': 'pH 6.5' });
  const picked = new File(Paths.cache, 'picked');
  picked.create();
  picked.write('Sow in März\r\n');
  getDocumentAsync.mockResolvedValue({
    assets: [{ lastModified: Date.UTC(2020, 0, 1), name: 'Peas.txt', uri: picked.uri }],
  });

  await press('Actions for Notes');
  await press('Import notes');
  await press('Choose files');
  await screen.findByText('Imported 1 note.');
  expect(picked.exists).toBe(false);
  await press('Done');

  await press('Actions for Notes');
  await press('Export as a zip');
  await screen.findByText('Exported 2 notes.');
  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  const files = unzipSync(await new File(uri).bytes());
  expect(mimeType).toBe('application/zip');
  expect(Object.keys(files).sort()).toEqual(['Peas.md', 'Soil.md']);
  expect(strFromU8(files['Peas.md'])).toBe('Sow in März\r\n');
});

test('a deleted note comes back with Undo', async () => {
  await openVault({ 'Peas.md': '', 'Soil.md': '' });

  await press('Actions for Soil');
  await press('Delete');
  await screen.findByText('“Soil” moved to the trash.');
  expect(screen.queryByRole('button', { name: 'Actions for Soil' })).toBeNull();

  await press('Undo');
  expect(await screen.findByRole('button', { name: 'Actions for Soil' })).toBeOnTheScreen();
});
