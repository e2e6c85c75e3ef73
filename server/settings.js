import { availableParallelism, homedir } from 'node:os';
import { join, resolve } from 'node:path';

import envSchema from 'env-schema';

const SETTINGS = {
  port: ['MDVAULT_PORT', { type: 'integer', minimum: 0, maximum: 65535, default: 4321 }],
  dataFolder: ['MDVAULT_DATA', { type: 'string', minLength: 1, default: 'data' }],
  databaseUrl: ['MDVAULT_DATABASE_URL', { type: 'string' }],
  publicUrl: ['MDVAULT_PUBLIC_URL', { type: 'string' }],
  webFolder: ['MDVAULT_WEB', { type: 'string', default: resolve(import.meta.dirname, '../app/dist') }],
  plans: ['MDVAULT_PLANS', { enum: ['self', 'operator'], default: 'self' }],
  model: ['MDVAULT_MODEL', { type: 'string' }],
  modelCache: ['MDVAULT_MODEL_CACHE', { type: 'string', default: join(homedir(), '.cache/markdown-vault/models') }],
  embedThreads: [
    'MDVAULT_EMBED_THREADS',
    { type: 'integer', minimum: 1, default: Math.min(4, availableParallelism()) },
  ],
  embedDelayMs: ['MDVAULT_EMBED_DELAY_MS', { type: 'integer', minimum: 0, default: 30_000 }],
  chatUrl: ['MDVAULT_CHAT_URL', { type: 'string' }],
  chatModel: ['MDVAULT_CHAT_MODEL', { type: 'string' }],
  chatKey: ['MDVAULT_CHAT_KEY', { type: 'string' }],
  allowHosts: ['MDVAULT_ALLOW_HOSTS', { type: 'string', separator: ',', default: '' }],
  logLevel: ['MDVAULT_LOG', { enum: ['silent', 'error', 'warn', 'info'], default: 'warn' }],
};

/** Reads the server's settings from environment variables; a wrong one throws an error that names it. */
export const readSettings = (env = process.env) => {
  const schema = { type: 'object', properties: Object.fromEntries(Object.values(SETTINGS)) };
  const values = envSchema({ schema, data: env, env: false });
  return Object.fromEntries(Object.entries(SETTINGS).map(([name, [variable]]) => [name, values[variable]]));
};
