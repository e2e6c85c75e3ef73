import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { promisify } from 'node:util';

import { FAULTS } from './simulation/faults.js';

const COMMAND = join(import.meta.dirname, 'simulation/command.js');
const SEEDS = 200;
const SYMPTOMS = {
  'fold-after-send': /false conflict/,
  'root-first': /lost|stuck|diverged|missing from/,
  'last-write-wins': /overwritten/,
};

const simulate = (...options) =>
  promisify(execFile)(process.execPath, [COMMAND, ...options]).catch((failure) => failure);

describe('devices under dropped, repeated and delayed messages, kills, full storage and restores', () => {
  it(`agree with the server, lose no text and make no false conflict in ${SEEDS} seeded runs`, async () => {
    const { stdout, stderr } = await simulate(`--seeds=${SEEDS}`, '--jobs=2');
    assert.match(stdout, new RegExp(`^${SEEDS} seeds passed`), stdout + stderr);
    const totals = JSON.parse(stdout.split('\n')[1]);
    for (const event of ['applied', 'conflict', 'skipped', 'erased', 'kills', 'restarts', 'restores'])
      assert(totals[event] > 0, event);
  });

  it('take the same steps when a seed is replayed', async () => {
    const [first, second] = await Promise.all([simulate('--seed=7'), simulate('--seed=7')]);
    assert(first.stdout.split('\n').length > 100);
    assert.equal(first.stdout, second.stdout);
  });

  for (const [name, { summary }] of Object.entries(FAULTS)) {
    it(`are found at fault when ${summary}`, async () => {
      const { code, stdout, stderr } = await simulate(`--seeds=${SEEDS}`, `--fault=${name}`);
      assert.equal(code, 1);
      assert.match(stdout, SYMPTOMS[name], stdout + stderr);
    });
  }
});
