import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { launch, press, seed, SERVER, setAirplaneMode, type } from '../../../__tests__/phone';
import { ServerService } from '../../../services';

let mockCalendar;

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@react-native-community/datetimepicker', () => (props) => void (mockCalendar = props));
jest.mock('../../Editor/surface/Surface', () => () => null);

const openSheet = async (button) => {
  const { client, documents, session } = await seed({ 'Soil.md': 'pH 6.5' });
  await launch(session);
  await press(/^Notes/);
  await press(/^Soil/);
  await press(button);

  return { client, id: documents['Soil.md'].id };
};

test('a person is invited, given another role and removed', async () => {
  const guest = await seed();
  await guest.client.updateAccount({ displayName: 'Guest' });
  const { client, id } = await openSheet('Collaborators');

  await type('E-mail', guest.session.user.email);
  await press('Invite');
  await press('Actions for Guest');
  await screen.findByText('Remove');
  await press('Can view');
  await screen.findByText('Guest can now view this note');
  expect(await client.listCollaborators({ id })).toMatchObject([{ role: 'view' }]);

  await press('Actions for Guest');
  await press('Remove');
  await screen.findByText('Remove Guest?');
  await press('Remove');
  await waitFor(async () => expect(await client.listCollaborators({ id })).toEqual([]));
});

test('a link takes its day from the system’s calendar, and keeps its form through a lost connection', async () => {
  const { client, id } = await openSheet('Share');
  await type('Password', 'pw1');
  await type('View limit', '3');
  await press('Expiry date: None');
  await act(async () => mockCalendar.onValueChange({}, new Date(2099, 2, 1, 0, 30)));

  await setAirplaneMode(true);
  await press('Create link');
  await screen.findByText(/^The server cannot be reached/);
  await setAirplaneMode(false);
  await press('Create link');
  await press('Copy link');
  await screen.findByText('Link copied');

  const [link] = await client.listShareLinks({ id });
  const expiresAt = new Date(2099, 2, 1, 23, 59, 59, 999).toISOString();
  expect(link).toMatchObject({ expiresAt, hasPassword: true, maxViews: 3 });
  expect(setStringAsync).toHaveBeenCalledWith(link.url);
});

test('a note is published and taken off again', async () => {
  const { client, id } = await openSheet('Share');
  await press('Publish', 'radio');
  await press('Publish');
  await screen.findByText('Published');
  expect((await client.getDocument({ id })).published).toBe(true);

  await press('Unpublish');
  await screen.findByRole('button', { name: 'Publish' });
  expect((await client.getDocument({ id })).published).toBe(false);
});

test('a note made offline can be shared as soon as it has synced', async () => {
  await launch((await seed({ 'Soil.md': 'pH 6.5' })).session);
  await press(/^Notes/);
  await screen.findByText('Recent');
  await setAirplaneMode(true);
  await press('New note');
  await press('Share');
  await screen.findByText('Not on your server yet');

  await setAirplaneMode(false);
  expect(await screen.findByText('Create link')).toBeOnTheScreen();
});

test('a note whose last edit the server has not taken is shown to no one new', async () => {
  const { client, documents, session, vault } = await seed({ 'Soil.md': 'pH 6.5, and a secret' });
  const { body: base, id } = documents['Soil.md'];
  const { replica } = await ServerService.open({ ...session, server: SERVER });
  await replica.sync();
  await replica.vault(vault.id).saveNote(id, { base, body: 'pH 6.5' });
  await replica.close();
  const { fetch } = globalThis;
  const isUpload = (url, { method }) => method === 'POST' && url.includes('/changes');
  globalThis.fetch = (...request) =>
    isUpload(...request) ? Promise.reject(new TypeError('Reset')) : fetch(...request);

  await launch(session);
  await press(/^Notes/);
  await press(/^Soil/);
  await press('Share');
  await press('Publish', 'radio');
  await press('Publish');
  await screen.findByText(/^Your latest edits have not reached the server/);
  expect((await client.getDocument({ id })).published).toBe(false);

  globalThis.fetch = fetch;
  await press('Publish');
  await screen.findByText('Published');
  expect(await client.getDocument({ id })).toMatchObject({ body: 'pH 6.5', published: true });
});
