import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { createClient } from 'markdown-vault/sdk';

import { App } from '../App';
import { MemoryService } from '../services';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: () => {} })) }));

export const SERVER = process.env.EXPO_PUBLIC_MANAGED_URL;
export const PASSWORD = 'correct horse battery';

const realFetch = globalThis.fetch;

beforeEach(async () => {
  // A real server answers in its own time, so React is left to draw as it does on a phone, and not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  globalThis.fetch = realFetch;
  await AsyncStorage.clear();
});

/** An account with one vault that holds `notes`, and a client that stands for another of its devices. */
export const seed = async (notes = {}) => {
  const client = createClient({ fetch: realFetch, url: SERVER });
  const session = await client.signUp({ email: `${randomUUID()}@example.com`, password: PASSWORD });
  const vault = await client.createVault({ name: 'Notes' });
  const documents = {};
  for (const [path, body] of Object.entries(notes))
    documents[path] = await client.createDocument({ body, id: vault.id, path });

  return { client, documents, session, vault };
};

/** Starts the whole app on the phone's own services, signed in when `session` is given. */
export const launch = async (session) => {
  if (session) await MemoryService.write('session', { ...session, server: SERVER });
  render(<App />);
};

export const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const setAirplaneMode = (on) => {
  globalThis.fetch = on ? () => Promise.reject(new TypeError('Network request failed')) : realFetch;

  return act(async () => addNetworkStateListener.mock.calls.at(-1)[0]({ isConnected: !on }));
};
