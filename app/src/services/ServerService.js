import { createClient, openReplica } from 'markdown-vault/sdk';
import { createLive } from 'markdown-vault/sdk/live/index.js';

import { BillingService } from './BillingService';
import { MemoryService } from './MemoryService';
import { CLIENT_PARTS, createReplicaParts } from './platform';
import { WORDS } from '../modules';

const HEALTH_TIMEOUT_MS = 10_000;

export const ServerService = {
  /** A client for the routes that need no account. */
  visit: (server) => createClient({ ...CLIENT_PARTS, url: server }),

  /** The server's health answer. Throws, naming the address, unless a Markdown Vault answers there. */
  async check(server) {
    const health = await ServerService.visit(server)
      .getHealth({}, { timeout: HEALTH_TIMEOUT_MS })
      .catch(() => undefined);
    if (health?.service !== 'markdown-vault') throw new Error(WORDS.signIn.noServer(server));

    return health;
  },

  /** Opens an account's client and its notes on this device, without touching the network. */
  async open({ server, ...session }, onSession) {
    const client = createClient({ ...CLIENT_PARTS, onSession, session, url: server });
    const replica = await openReplica({
      ...createReplicaParts(),
      account: session.user.email,
      client,
      live: createLive,
    });
    const billing = BillingService.open({ client, replica });
    const memory = MemoryService.within(replica.cache('app'));

    return { billing, client, lastPlace: await memory.read('place'), memory, replica };
  },
};
