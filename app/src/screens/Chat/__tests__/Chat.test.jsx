import { fireEvent, screen } from '@testing-library/react-native';

import { launch, press, seed, setAirplaneMode, type } from '../../../__tests__/phone';

const QUESTION = 'what soil acidity did I note?';

const openChat = async () => {
  const { session } = await seed({ 'Garden.md': 'The garden soil pH is 6.2, which is slightly acidic.' });
  await launch(session);
  await press(/^Notes/);
  fireEvent.press(await screen.findByLabelText('Chat'));
  await screen.findByText('20 of 20 messages left today');
};

test('a question typed in airplane mode outlasts a relaunch, and is answered with its source', async () => {
  await openChat();
  await setAirplaneMode(true);
  await type('Ask about your notes', QUESTION);
  await screen.findByText('Chat needs your server');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  screen.unmount();
  await launch();
  await screen.findByDisplayValue(QUESTION);
  await setAirplaneMode(false);
  await screen.findByText('20 of 20 messages left today');
  await press('Send');

  expect(await screen.findByRole('button', { name: 'Source 1: Garden' })).toBeOnTheScreen();
  expect(screen.getByText('19 of 20 messages left today')).toBeOnTheScreen();
});

test('a question past the limit is kept whole, with the reason beside it', async () => {
  await openChat();
  await type('Ask about your notes', 'a'.repeat(1001));

  expect(await screen.findByText(/^A question can be at most/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a'.repeat(1001))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
