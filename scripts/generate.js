import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { format, resolveConfig } from 'prettier';

import { buildServer, readSettings } from '../server/index.js';

const app = await buildServer(readSettings({ MDVAULT_DATA: tmpdir(), MDVAULT_DATABASE_URL: ':memory:' }));
await app.ready();
const operations = app.routeList
  .filter(({ schema }) => schema.operationId)
  .map(({ schema, method, url }) => [schema.operationId, { method, path: url }])
  .sort(([a], [b]) => a.localeCompare(b));
await app.close();

const filepath = 'sdk/operations.js';
const source = `// Generated from the server's routes by \`npm run generate\`.
export const operations = ${JSON.stringify(Object.fromEntries(operations))};`;
writeFileSync(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
