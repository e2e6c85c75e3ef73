import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_FOLDER = fileURLToPath(new URL('..', import.meta.url));

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo export` without contacting Expo's services. */
export const expoExport = (options, env = {}) =>
  execFileSync(process.execPath, [CLI, 'export', ...options], {
    cwd: APP_FOLDER,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
