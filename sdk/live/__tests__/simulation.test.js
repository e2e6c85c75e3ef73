import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sharedNotes } from './simulation.js';
import { simulate } from '../../__tests__/simulation/run.js';

const SEEDS = Number(process.env.MDVAULT_SEEDS ?? 12);

test('shared notes converge and lose no line on a bad network, with kills, full disks and restores', async () => {
  const seeds = Array.from({ length: SEEDS }, (_, at) => at + 1);
  const { failures } = await simulate(seeds, { extension: sharedNotes });
  assert.deepEqual(failures, []);
});
