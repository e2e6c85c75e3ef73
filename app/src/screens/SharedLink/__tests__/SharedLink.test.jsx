import { act, screen } from '@testing-library/react-native';
import { addEventListener, getLinkingURL, openURL } from 'expo-linking';

import { launch, press, seed, SERVER, type } from '../../../__tests__/phone';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  addEventListener: jest.fn(() => ({ remove: () => {} })),
  getLinkingURL: jest.fn(),
  openURL: jest.fn(),
}));

const ON_SERVER = `server=${encodeURIComponent(SERVER)}`;

const shareNote = async (terms) => {
  const { client, documents, session } = await seed({
    'Soil.md': 'Sour beds. %%private%%\n\n[Lab](https://example.com/)',
  });
  const { id } = documents['Soil.md'];
  const { token, url } = await client.createShareLink({ id, ...terms });

  return { client, id, session, token, url };
};

const launchAt = (url, session) => {
  getLinkingURL.mockReturnValue(url);

  return launch(session);
};

const follow = (url) => act(async () => addEventListener.mock.calls.at(-1)[1]({ url }));

const enter = async (password) => {
  await type('Password', password);
  await press('Open note');
};

test('a link starts the app with no account, asks for its password, and is used up by its one view', async () => {
  const { token, url } = await shareNote({ maxViews: 1, password: 'pw1' });
  await launchAt(`mdvault://shared/${token}?${ON_SERVER}`);
  await enter('wrong');
  await screen.findByText('The password is wrong.');
  await enter('pw1');
  await screen.findByText('Sour beds.');

  await press('Lab', 'link');
  expect(openURL).toHaveBeenCalledWith('https://example.com/');

  await press('Back');
  await screen.findByLabelText('E-mail');
  await follow(url);
  expect(await screen.findByText('Link expired')).toBeOnTheScreen();
});

test('a link with a view limit waits for a tap, and one without opens by itself', async () => {
  const { client, id, session, url } = await shareNote({ maxViews: 2 });
  await launchAt(url, session);
  await screen.findByText('Open note');
  expect(await client.listShareLinks({ id })).toMatchObject([{ views: 0 }]);

  await follow((await client.createShareLink({ id })).url);
  expect(await screen.findByText('Sour beds.')).toBeOnTheScreen();
});

test('a link that is locked while its form is open says for how long', async () => {
  const { client, token, url } = await shareNote({ password: 'pw1' });
  await launchAt(url);
  await screen.findByLabelText('Password');
  await Promise.allSettled(Array.from({ length: 5 }, () => client.openSharedLink({ password: 'guess', token })));

  await enter('pw1');
  await screen.findByText('Link locked');
  expect(screen.getByText('Too many wrong passwords. Try again in 10 min.')).toBeOnTheScreen();
});

test('a link to a server without HTTPS is refused before any request', async () => {
  globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  await launchAt('mdvault://shared/abc?server=http%3A%2F%2Fnotes.example');

  await screen.findByText(/does not name a server/);
  expect(fetch).not.toHaveBeenCalledWith(expect.stringContaining('notes.example'), expect.anything());
});

test('the address of a published note opens it, and leads to its author’s profile', async () => {
  const { client, id } = await shareNote();
  await client.updateAccount({ bio: 'Grows beans.', displayName: 'Gardener' });
  await launchAt((await client.setPublished({ id, published: true })).url);
  await screen.findByText('Sour beds.');

  await press('By Gardener');
  await screen.findByText('Grows beans.');
  await client.setPublished({ id, published: false });
  await press(/^Soil/);
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
