import { createMemoryBilling } from './memoryBilling';
import { seed, SERVER } from '../../__tests__/phone';
import { ServerService } from '../ServerService';

let account;

const openOnServer = async () => {
  const { client, session } = await seed();
  account = await ServerService.open({ ...session, server: SERVER });

  return { billing: account.billing, elsewhere: client };
};

afterEach(async () => {
  await account?.replica.close();
  account = undefined;
});

test.each([
  ['in memory', () => ({ billing: createMemoryBilling() })],
  ['on the server', openOnServer],
])('%s, a listener hears of each change of plan once, until it stops listening', async (_, open) => {
  const { billing } = await open();
  const listener = jest.fn();
  const stop = billing.onChange(listener);
  expect(billing.getPlan()).toBe('free');

  expect(await billing.purchasePro()).toBe('pro');
  expect(await billing.restore()).toBe('pro');
  expect(billing.getPlan()).toBe('pro');
  stop();
  expect(await billing.cancelPro()).toBe('free');
  expect(listener.mock.calls).toEqual([['pro']]);
});

test('a plan that was changed elsewhere comes with the next sync, or on restoring', async () => {
  const { billing, elsewhere } = await openOnServer();

  await elsewhere.setPlan({ plan: 'pro' });
  await account.replica.sync();
  expect(billing.getPlan()).toBe('pro');

  await elsewhere.setPlan({ plan: 'free' });
  expect(await billing.restore()).toBe('free');
});
