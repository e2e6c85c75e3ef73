import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { devNull } from 'node:os';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

export const runProgram = promisify(execFile);

/** Options for a test that needs a program on PATH. Without it the test is skipped, except in CI, where it fails. */
export const needs = (program) => ({
  skip: process.env.CI !== 'true' && Boolean(spawnSync(program, ['--version']).error) && `${program} is not on PATH`,
});

export const rclone = (...args) => runProgram('rclone', ['--config', devNull, ...args], { maxBuffer: Infinity });

/** The flags that point rclone's `:webdav:` at a server. */
export const webdavFlags = async (url, user, password) => [
  `--webdav-url=${url}`,
  `--webdav-user=${user}`,
  `--webdav-pass=${(await rclone('obscure', password)).stdout.trim()}`,
  '--webdav-pacer-min-sleep=0',
];

/** Runs `rclone serve` on a loopback port. */
export const serveWithRclone = async (protocol, folder, flags, port = 0) => {
  const args = ['--config', devNull, 'serve', protocol, folder, '--addr', `127.0.0.1:${port}`, ...flags];
  const child = spawn('rclone', args, { stdio: ['ignore', 'ignore', 'pipe'] });
  const exit = once(child, 'exit');
  const listening = new Promise((resolve, reject) => {
    const log = [];
    createInterface(child.stderr).on('line', (line) => {
      log.push(line);
      const found = line.match(/(?:start|listening).* on .*127\.0\.0\.1:(\d+)/i);
      if (found) resolve(Number(found[1]));
    });
    exit.then(() => reject(new Error(`rclone did not start: ${log.join('\n')}`)), reject);
  });
  return { port: await listening, pid: child.pid, stop: () => child.kill('SIGKILL') && exit };
};
