import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { launch, PASSWORD, press, seed, setAirplaneMode, type } from '../../../__tests__/phone';

const openAccount = async () => {
  const seeded = await seed({ 'Diary.md': 'Hidden words' });
  await launch(seeded.session);
  await screen.findByText('1 note');
  await press('Settings');
  await press(/Account and profile/);

  return seeded;
};

test('a profile that could not be saved stays in the form, and is saved once back online', async () => {
  const { client } = await openAccount();
  await type('Bio', 'Soil, mostly.');
  await setAirplaneMode(true);
  await press('Save profile');
  await screen.findByText(/The server cannot be reached/);

  await client.updateAccount({ displayName: 'From the laptop' });
  await setAirplaneMode(false);
  await screen.findByDisplayValue('From the laptop');
  await press('Save profile');
  await screen.findByText('Your profile was saved.');
  expect(await client.getAccount()).toMatchObject({ bio: 'Soil, mostly.', displayName: 'From the laptop' });
});

test('deleting the account leaves nothing of it on the phone', async () => {
  const { client } = await openAccount();
  await press('Delete account');
  await type('Password', PASSWORD);
  await press('Delete my account');

  await screen.findByText('Your account was deleted.');
  await expect(client.getAccount()).rejects.toMatchObject({ status: 401 });
  expect(await AsyncStorage.getAllKeys()).toEqual(['mdvault.settings']);
  expect(JSON.parse(await AsyncStorage.getItem('mdvault.settings'))).toEqual({ theme: 'system' });
});
