import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buffer, text } from 'node:stream/consumers';

const COMMAND = join(import.meta.dirname, '../mdvault.js');

// The settings and the login of whoever runs the tests must play no part.
const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('MDVAULT_')));

const start = (words, { env, cwd, under = [] }) => {
  const [program, ...rest] = [...under, process.execPath, COMMAND, ...words];
  return spawn(program, rest, { cwd, env: { ...inherited, XDG_CONFIG_HOME: import.meta.dirname, ...env } });
};

/** A folder that goes when the test ends. */
export const scratchFolder = (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'mdvault-'));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
};

/** Runs `mdvault` to its end. `under` is a program to run it with, such as a tracer. */
export const mdvault = async (words, { input = '', ...options } = {}) => {
  const child = start(words, options);
  // A command that refuses early does not read its input.
  child.stdin.on('error', () => {}).end(input);
  const [bytes, stderr, [code]] = await Promise.all([buffer(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { code, bytes, stdout: bytes.toString(), stderr };
};

/** Runs `mdvault serve` on a free port. `stop` gives its exit code and all that it logged. */
export const serve = async (env, options) => {
  const child = start(['serve', '--json'], { ...options, env: { MDVAULT_PORT: '0', ...env } });
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[code], log]) => ({ code, log }));
  const [line] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    ended.then(({ log }) => Promise.reject(new Error(`The server did not start: ${log}`))),
  ]);
  return {
    url: JSON.parse(line).address,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
};
