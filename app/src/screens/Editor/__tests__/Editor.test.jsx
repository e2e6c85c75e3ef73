import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { launch, press, seed, setAirplaneMode, type } from '../../../__tests__/phone';

let mockPage;

// The web view cannot run here. This one speaks its protocol, a tick late as a phone's would.
jest.mock('../surface/Surface', () => {
  const { useEffect, useState } = require('react');
  const { createPage } = require('./support');

  return function Surface({ onMessage, ref, ...props }) {
    const [page] = useState(() => createPage((message) => queueMicrotask(() => onMessage(message))));
    // As Expo's wrapper does: it fills an empty ref, and never clears it.
    ref.current ??= { deliver: page.deliver };
    useEffect(() => page.greet(), [page]);
    mockPage = Object.assign(page, { props });
    return null;
  };
});

const open = async (notes) => {
  mockPage = undefined;
  const seeded = await seed(notes);
  const [[path, note]] = Object.entries(seeded.documents);
  await launch(seeded.session);
  await press(/^Notes/);
  await press(new RegExp(`^${path.replace('.md', '')}`));
  await waitFor(() => expect(mockPage?.text()).toBe(note.body));

  const read = () => seeded.client.getDocument({ id: note.id });
  return {
    holds: (body) => waitFor(async () => expect((await read()).body).toBe(body)),
    rewrite: async (body) => seeded.client.updateDocument({ ...(await read()), body }),
  };
};

const write = (text) => act(async () => mockPage.type(text));
const report = (event) => act(async () => mockPage.report(event));

test('typing is saved, and the title says how far it has got', async () => {
  const { holds } = await open({ 'Soil.md': 'pH' });
  await setAirplaneMode(true);
  await write(' 6.5');
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await screen.findByText('Saved on this device');

  await setAirplaneMode(false);
  await holds('pH 6.5');
  await screen.findByText('Saved');
  expect(JSON.stringify(mockPage.props)).not.toContain('pH');
});

test('going to the background saves without waiting for the pause', async () => {
  const { holds } = await open({ 'Soil.md': 'pH' });
  const { setTimeout: realTimeout } = globalThis;
  const neverPause = jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((work, ms) => realTimeout(ms === 1000 ? () => {} : work, ms));
  await write(' 7');
  neverPause.mockRestore();

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  await holds('pH 7');
});

test('a full device says "Not saved", and the text is saved on a retry', async () => {
  const { holds } = await open({ 'Soil.md': 'pH' });
  const { multiSet } = AsyncStorage;
  AsyncStorage.multiSet = () => Promise.reject(new Error('database or disk is full (code 13 SQLITE_FULL)'));
  await write(' 5');
  await screen.findByText('Not saved');

  AsyncStorage.multiSet = multiSet;
  await press(/^Not saved\./);
  await holds('pH 5');
});

test('a web view that the system ended is replaced, and the new one has the unsaved text', async () => {
  const { holds } = await open({ 'Soil.md': 'pH' });
  const ended = mockPage;
  await write(' 6');
  await act(async () => ended.props.dom.onRenderProcessGone());
  await waitFor(() => expect(mockPage !== ended && mockPage.text()).toBe('pH 6'));

  await write('.5');
  await holds('pH 6.5');
});

test('the formatting bar takes the toolbar’s place while typing, and sends its commands', async () => {
  await open({ 'Soil.md': 'pH' });
  await report({ status: { canUndo: false, isTyping: true }, type: 'status' });
  expect(screen.queryByRole('button', { name: 'History' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();

  await press('Bold');
  expect(mockPage.received.at(-1).command).toEqual({ argument: 'bold', name: 'format' });
});

test('find passes its text to the web view and shows the count', async () => {
  await open({ 'Soil.md': 'pH' });
  await press('More');
  await press('Find in note');
  await type('Find in note', 'ph');
  expect(mockPage.props.search).toBe('ph');

  await report({ matches: { current: 1, total: 2 }, type: 'matches' });
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('backlinks, the graph and history open from a note', async () => {
  const { rewrite } = await open({ 'Soil.md': 'old words', 'Diary.md': 'Tested the [[Soil]] today' });
  await press('Backlinks 1');
  expect(await screen.findByText('Tested the Soil today')).toBeOnTheScreen();

  await rewrite('newer words');
  await setAirplaneMode(false);
  await waitFor(() => expect(mockPage.text()).toBe('newer words'));
  await press('History');
  await press(/9 B$/);
  expect(await screen.findByText('old words')).toBeOnTheScreen();
  await press('Back');
  await press('Back');

  await press('More');
  await press('Show in graph');
  expect(await screen.findByText('2 notes, 1 link around Soil')).toBeOnTheScreen();
});
