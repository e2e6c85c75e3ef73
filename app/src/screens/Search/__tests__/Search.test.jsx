import { screen, within } from '@testing-library/react-native';

import { launch, press, seed, setAirplaneMode, type } from '../../../__tests__/phone';
import { createMemoryBilling } from '../../../services/__tests__/memoryBilling';
import { BillingService } from '../../../services/BillingService';

const openSearch = async () => {
  const { session } = await seed({ 'Shed.md': 'Oil the shears #tools', 'Work/Goals.md': 'The quarterly plan is due.' });
  await launch(session);
  await press(/^Notes/);
  await screen.findByText('Recent');
  await type('Find a note', 'quarterly');
  await press(/^Search for/);
  await screen.findByText('1 match');
};

test('in airplane mode, keywords and a suggested tag find their notes', async () => {
  await openSearch();
  expect(within(screen.getByTestId('snippet')).getByTestId('match')).toHaveTextContent('quarterly');
  expect(screen.getByText('Work/Goals.md')).toBeOnTheScreen();

  await setAirplaneMode(true);
  await type('Search this vault', 'zeppelin');
  await screen.findByText('No matches');
  await type('Search this vault', 'tag:to');
  await press('tools');
  expect(await screen.findByText('Oil the shears #tools')).toBeOnTheScreen();
});

test('the semantic mode opens with Pro, and gives keyword results in airplane mode', async () => {
  await openSearch();
  await press('Meaning · Pro', 'radio');
  await press('Get Pro');
  expect(await screen.findByRole('radio', { checked: true, name: 'Meaning' })).toBeOnTheScreen();

  await setAirplaneMode(true);
  await screen.findByText(/^You are offline/);
  expect(await screen.findByText('1 keyword match')).toBeOnTheScreen();
});

test('Free makes no semantic request, and a plan that only the device believes in is refused by the server', async () => {
  jest.spyOn(BillingService, 'open').mockImplementationOnce(createMemoryBilling);
  const fetch = jest.spyOn(globalThis, 'fetch');
  const hasAsked = () => fetch.mock.calls.some(([url]) => url.includes('/search'));
  await openSearch();

  await press('Meaning · Pro', 'radio');
  await screen.findByText('Upgrade to Pro');
  expect(hasAsked()).toBe(false);

  await press('Get Pro');
  await screen.findByText('Search by meaning is part of Pro.', { includeHiddenElements: true });
  expect(hasAsked()).toBe(true);
});
