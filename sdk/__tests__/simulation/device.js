import { SERVER_URL } from './network.js';
import { createAsyncStorage, createClient, openReplica } from '../../index.js';
import { createPhoneStore } from '../support/phoneStore.js';
import { createTabs } from '../support/tabs.js';

const YEAR_MS = 365 * 24 * 60 * 60_000;

/** Timers that fire only when the run says so. */
const createTimers = () => {
  const due = new Set();
  return {
    due,
    setTimeout: (work) => due.add(work) && work,
    clearTimeout: (work) => due.delete(work),
  };
};

/**
 * The real replica on a phone's storage, with a clock that may be years wrong. With two `tabs` it is a browser.
 * `settings` go to `openReplica`.
 */
export const createDevice = async (world, { name, user, tabs: tabCount = 1, settings }) => {
  const { random, server, network } = world;
  const phone = createPhoneStore({ shuffle: random.shuffle });
  const skewMs = random.pick([0, 0, YEAR_MS, -YEAR_MS]);
  let session = await server.signIn(user);

  const device = {
    name,
    user,
    phone,
    isOnline: true,

    /** Starts the app. `editors` are the notes that are open, each with the text that it shows. */
    async launch() {
      const life = { isOver: false, timers: createTimers() };
      const connection = phone.connect(() => {
        life.isOver = true;
        network.cut((each) => each.life === life);
      });
      const storage = createAsyncStorage(connection);
      const tabs = tabCount > 1 ? createTabs() : undefined;
      const onSession = (next) => (session = next);
      const replicas = [];
      while (replicas.length < tabCount) {
        const client = createClient({ url: SERVER_URL, session, onSession, ...network.connect(device, life) });
        const now = () => Date.now() + skewMs;
        replicas.push(
          await openReplica({ client, storage, tabs, now, timers: life.timers, account: user.email, ...settings }),
        );
      }
      Object.assign(device, { life, replicas, replica: replicas[0], editors: [], undos: [], kill: connection.kill });
      for (const replica of replicas) replica.start({ index: false });
    },
  };
  await device.launch();
  return device;
};
