import { createClient, createMemoryStorage, openReplica } from 'markdown-vault/sdk';

import { rescue } from '../rescue.web';

const methods = {
  getItem: (key) => localStorage[key],
  removeItem: (key) => delete localStorage[key],
  setItem: (key, value) => (localStorage[key] = value),
};

test('what a closed page left behind goes back only to the account that typed it', async () => {
  const device = { client: createClient({ url: process.env.EXPO_PUBLIC_MANAGED_URL }), storage: createMemoryStorage() };
  const [ann, bob] = await Promise.all(['ann', 'bob'].map((account) => openReplica({ ...device, account })));
  const recovered = async (replica) => {
    await rescue.recover(replica, 'vault', 'note');
    return replica.vault('vault').readBodies(['note']);
  };

  globalThis.localStorage = Object.create(methods);
  window.addEventListener = (_name, handleUnload) => handleUnload();
  jest.useFakeTimers();
  rescue.guard(ann, () => ({ base: '', body: 'Dear diary', id: 'note' }));
  jest.useRealTimers();

  expect(await recovered(bob)).toEqual([undefined]);
  rescue.clear(bob);
  expect(await recovered(ann)).toEqual(['Dear diary']);
  await Promise.all([ann.close(), bob.close()]);
});
