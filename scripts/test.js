// Runs the Node tests under the folders given. Node 20's runner takes no patterns, and would run helpers as tests.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

const BROWSER_TESTS = 'e2e';
const FILE_TIMEOUT_MS = 15 * 60_000;
// A browser test keeps two cores busy: one with the server, one with the page.
const CORES_PER_FILE = { browser: 2, node: 1 };

const folders = process.argv.slice(2);
const kind = folders.includes(BROWSER_TESTS) ? 'browser' : 'node';

if (kind === 'browser') {
  const { findChromium } = await import('../e2e/support/browser.js');
  try {
    findChromium();
  } catch (error) {
    console.warn(`\nSKIPPED the browser tests. ${error.message} On Debian: apt-get install chromium\n`);
    process.exit();
  }
}

const files = folders
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
  .filter((file) => file.endsWith('.test.js'));
const concurrency = Math.ceil(availableParallelism() / CORES_PER_FILE[kind]);
const options = ['--test-reporter=spec', `--test-concurrency=${concurrency}`, `--test-timeout=${FILE_TIMEOUT_MS}`];

process.exitCode = spawnSync(process.execPath, ['--test', ...options, ...files], { stdio: 'inherit' }).status ?? 1;
