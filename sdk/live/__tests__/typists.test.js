import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { openDevice, reaches, shows } from './support.js';
import { startServer } from '../../../server/__tests__/harness.js';
import { shareNote } from '../../../server/realtime/__tests__/support.js';
import { createRandom } from '../../__tests__/simulation/random.js';

const SEEDS = Number(process.env.MDVAULT_SEEDS ?? 3);
const STEPS = 400;
const FIRST_LETTER = 0x4e00;

let server;
before(async () => (server = await startServer()));
after(() => server.close());

// Every key is a letter of its own, so the final text shows any that was lost, doubled or brought back.
const STEP_KINDS = [
  {
    weight: 70,
    run({ session: { text } }, { random, letters, step }) {
      const letter = String.fromCodePoint(FIRST_LETTER + step);
      text.insert(random.below(text.length + 1), letter);
      letters.add(letter);
    },
  },
  {
    weight: 20,
    run({ session: { text } }, { random, letters }) {
      const at = random.below(text.length);
      letters.delete(text.toString()[at]);
      text.delete(at, Math.min(1, text.length));
    },
  },
  { weight: 2, run: ({ device }) => device.setOffline(true) },
  { weight: 2, run: ({ device }) => void device.replica.sync() },
  {
    weight: 6,
    run({ device, session }) {
      device.setOffline(false);
      session.wake();
    },
  },
  {
    weight: 1,
    async run(typist, { random }) {
      await typist.session.flush();
      typist.device = await typist.device.restart({ isOffline: random.chance(0.5) });
      typist.session = await typist.device.open();
    },
  },
];

for (let seed = 1; seed <= SEEDS; seed += 1) {
  test(`three typists on sockets that drop, in apps that are killed, keep every letter once (seed ${seed})`, async (t) => {
    const [random, letters] = [createRandom(seed), new Set()];
    const { owner, guest, note, read } = await shareNote(server, '');
    const typists = [];
    for (const account of [owner, guest, guest]) {
      const device = await openDevice(t, server, account, note);
      typists.push({ device, session: await device.join() });
    }

    for (let step = 0; step < STEPS; step += 1) {
      await random.weighted(STEP_KINDS).run(random.pick(typists), { random, letters, step });
      await sleep(random.below(8));
    }

    for (const { device, session } of typists) {
      device.setOffline(false);
      session.wake();
      await reaches(session, { status: 'live', unsent: false });
    }
    const { body } = await read();
    assert.deepEqual([...body].sort(), [...letters]);
    for (const { session } of typists) await shows(session, body);
  });
}
