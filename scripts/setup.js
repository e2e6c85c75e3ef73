// Installs the packages and builds the web app, each only when it is out of date. Needs nothing but Node and npm.
import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

process.chdir(join(import.meta.dirname, '..'));

const APP_SOURCES = ['app/src', 'app/public', 'app/assets', 'core', 'sdk'];

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const filesIn = (folder) =>
  changedAt(folder) ? readdirSync(folder, { recursive: true }).map((name) => join(folder, name)) : [];
const isStale = (product, sources) => sources.some((source) => changedAt(source) > changedAt(product));

const npm = (command) => {
  // The model runs on the CPU, so its runtime need not download GPU files.
  const env = { ...process.env, ONNXRUNTIME_NODE_INSTALL: 'skip' };
  const { status } = spawnSync(`npm ${command}`, { env, shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
};

if (isStale('node_modules/.package-lock.json', ['package-lock.json'])) npm('ci --include=dev');
if (isStale('app/dist/index.html', ['package-lock.json', ...APP_SOURCES.flatMap(filesIn)])) npm('run build -w app');
