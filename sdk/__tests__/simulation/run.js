import assert from 'node:assert/strict';
import { setImmediate as turn } from 'node:timers/promises';

import { checkOutcome, textsOnServer, watchRequest } from './checks.js';
import { createDevice } from './device.js';
import { createLedger } from './ledger.js';
import { MISHAPS, PROGRESS, SERVER_MISHAPS } from './mishaps.js';
import { createNetwork } from './network.js';
import { PEOPLE } from './people.js';
import { createRandom } from './random.js';
import { startSimulatedServer } from './server.js';
import { createVault } from '../../../server/vaults/vaults.js';

const STEPS = 300;
const MOST_RESTARTS = 2;
const SETTLING_ROUNDS = 8;
const RUNS_PER_SERVER = 500;

/**
 * Adds to a run. Every hook is optional and gets the world.
 * @typedef {object} Extension
 * @property {number} [steps] in each run
 * @property {object} [settings] for every device's `openReplica`
 * @property {(world: object) => Promise<void>} [setUp] may call `world.addDevice({ user })`
 * @property {{ weight: number, run: (world: object) => unknown }[]} [actions] the others weigh about 250 together
 * @property {(world: object) => Promise<void>} [check] after the run has settled
 */

/** The texts that devices show, in notes and in the trash. */
const textsOnDevices = async ({ devices, vaultId, owner }) => {
  const texts = [];
  for (const { replica } of devices.filter(({ user }) => user === owner)) {
    const vault = replica.vault(vaultId);
    await vault.load();
    texts.push(...(await vault.readBodies([...vault.entries(), ...vault.trash()].map(({ id }) => id))));
  }
  return new Set(texts);
};

const createWorld = async (seed, server, { settings }, log) => {
  const random = createRandom(seed);
  const owner = await server.addUser();
  const { id: vaultId } = await createVault(server.app, owner.id, { name: 'Notes' });
  const world = { seed, server, random, owner, vaultId, log, ledger: createLedger(), devices: [] };
  let backedUp;

  /** Lets everything run that waits for no packet or timer, and relaunches the devices that were killed. */
  const rest = async () => {
    await turn();
    for (const device of world.devices) {
      if (!device.life.isOver) continue;
      log(`${device.name} died, and starts again`);
      world.stats.kills += 1;
      await device.launch();
      await turn();
    }
  };

  return Object.assign(world, {
    stats: { kills: 0 },
    answered: new Set(),
    restarts: 0,
    restores: 0,
    network: createNetwork(world, (packet, send) => watchRequest(world, packet, send)),
    rest,

    async addDevice({ user = owner, tabs } = {}) {
      const device = await createDevice(world, { name: 'ABCDEFGH'[world.devices.length], user, tabs, settings });
      world.devices.push(device);
      return device;
    },

    /** Delivers every packet, in order and unharmed, until none is left. */
    async flush() {
      for (await rest(); world.network.packets.length > 0; await rest())
        await world.network.deliver(world.network.packets[0]);
    },

    recover({ replica }) {
      // It fails when the network does, and is offered again.
      for (const { id, state } of replica.vaults) if (state === 'lost') replica.recoverVault(id).catch(() => {});
    },

    async backUp() {
      if (backedUp) return;
      log('the server is backed up');
      await server.backUp();
      backedUp = true;
    },

    async restart({ fromBackup }) {
      if (world.restarts >= MOST_RESTARTS || (fromBackup && !backedUp)) return;
      log(fromBackup ? 'the server is restored from its backup' : 'the server restarts');
      world.restarts += 1;
      world.network.cut();
      await rest();
      if (fromBackup) {
        // No one can bring back a text that only the server had.
        const held = await textsOnDevices(world);
        const before = await textsOnServer(world);
        await server.restart({ fromBackup });
        const after = await textsOnServer(world);
        for (const text of before) if (!held.has(text) && !after.has(text)) world.ledger.excuse(text);
        world.restores += 1;
      } else await server.restart();
      world.network.listen();
    },
  });
};

/** Ends every mishap, and syncs until the devices have nothing left to say. */
const settle = async (world) => {
  world.log('all is well again');
  for (const device of world.devices) {
    Object.assign(device.phone, { fuse: Infinity, capacity: Infinity });
    device.isOnline = true;
  }
  const replicas = () => world.devices.flatMap((device) => device.replicas);
  const isQuiet = ({ status, vaults }) =>
    status.queued === 0 && !status.error && vaults.every(({ state }) => state !== 'lost');
  const heads = async () =>
    JSON.stringify(await world.server.app.db.selectFrom('vaults').select('seq').orderBy('id').execute());
  // What one device sends late in a round reaches the others only in the next.
  for (let round = 0, quiet = 0, before; quiet < 2 || before !== (await heads()); round += 1) {
    before = await heads();
    assert(round < SETTLING_ROUNDS, `stuck: ${JSON.stringify(replicas().map(({ status }) => status))}`);
    world.devices.forEach(world.recover);
    await world.flush();
    for (const replica of replicas()) replica.sync();
    await world.flush();
    quiet = replicas().every(isQuiet) ? quiet + 1 : 0;
  }
};

const runSeed = async (seed, server, extension, log) => {
  const world = await createWorld(seed, server, extension, log);
  const { random, devices } = world;
  try {
    for (let count = 3 + random.below(3); devices.length < count;)
      await world.addDevice({ tabs: random.chance(0.2) ? 2 : 1 });
    world.writers = random.chance(0.2) ? devices.slice(0, 1) : [...devices];
    await world.flush();
    await extension.setUp?.(world);

    const actions = [
      ...PEOPLE,
      ...PROGRESS,
      ...MISHAPS,
      ...(random.chance(0.15) ? SERVER_MISHAPS : []),
      ...(extension.actions ?? []),
    ];
    for (let step = 0; step < (extension.steps ?? STEPS); step += 1) {
      await random.weighted(actions).run(world);
      await world.rest();
    }
    await settle(world);
    await checkOutcome(world);
    // What is stored must be as right as what is in memory, also once the spare blobs have been cleared away.
    for (const device of devices) await device.replica.tidy().then(device.kill);
    await world.flush();
    await checkOutcome(world);
    await extension.check?.(world);
    return { ...world.stats, restarts: world.restarts - world.restores, restores: world.restores };
  } finally {
    for (const device of devices) device.kill();
    world.network.close();
    await server.clear(world.vaultId);
  }
};

/**
 * Runs seeds one after another, on the real replica and the real server.
 * @param {number[]} seeds
 * @param {{ extension?: Extension, onStep?: (line: string) => void, onRun?: (seed: number, error?: Error) => void,
 *   stopAtFirst?: boolean }} [options]
 * @returns {Promise<{ failures: { seed: number, error: Error }[], totals: Record<string, number> }>}
 */
export const simulate = async (
  seeds,
  { extension = {}, onStep = () => {}, onRun = () => {}, stopAtFirst = false } = {},
) => {
  const failures = [];
  const totals = {};
  for (let at = 0; at < seeds.length && !(stopAtFirst && failures.length > 0); at += RUNS_PER_SERVER) {
    const server = await startSimulatedServer();
    for (const seed of seeds.slice(at, at + RUNS_PER_SERVER)) {
      try {
        const stats = await runSeed(seed, server, extension, onStep);
        for (const [name, count] of Object.entries(stats)) totals[name] = (totals[name] ?? 0) + count;
        onRun(seed);
      } catch (error) {
        onRun(seed, error);
        failures.push({ seed, error });
        if (stopAtFirst) break;
      }
    }
    await server.close();
  }
  return { failures, totals };
};
