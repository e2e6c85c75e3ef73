import { existsSync, readdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { format, resolveConfig } from 'prettier';

import { declare } from './declarations.js';
import { buildServer, readSettings } from '../../server/index.js';

const ROOT = join(import.meta.dirname, '../..');
const SCHEMA_FILES = ['present.js', 'schemas.js', 'routes.js'];
const NOTICE = "// Generated from the server's routes by `npm run generate`.";

const readRoutes = async () => {
  const scratch = await mkdtemp(join(tmpdir(), 'mdvault-'));
  const app = await buildServer(readSettings({ MDVAULT_DATA: scratch, MDVAULT_DATABASE_URL: ':memory:' }));
  await app.ready();
  await app.close();
  await rm(scratch, { recursive: true });
  return app.routeList
    .filter(({ schema }) => schema.operationId)
    .sort((a, b) => a.schema.operationId.localeCompare(b.schema.operationId, 'en'));
};

/** A schema that a feature exports under a capitalised name becomes a type of that name. */
const readNamedSchemas = async () => {
  const files = readdirSync(join(ROOT, 'server'))
    .sort()
    .flatMap((feature) => SCHEMA_FILES.map((file) => join(ROOT, 'server', feature, file)))
    .filter(existsSync);
  const exported = (await Promise.all(files.map((file) => import(file)))).flatMap(Object.entries);
  return Object.fromEntries(exported.filter(([name, value]) => /^[A-Z][a-z]/.test(name) && value.type));
};

/** The SDK's generated files, as `{ filepath, text }`. */
export const generateSdk = async () => {
  const routes = await readRoutes();
  const table = Object.fromEntries(
    routes.map(({ schema, method, url }) => [schema.operationId, { method, path: url }]),
  );
  const sources = {
    'operations.js': `export const operations = ${JSON.stringify(table)};`,
    'operations.d.ts': declare(routes, await readNamedSchemas()),
  };
  const write = async ([name, source]) => {
    const filepath = join(ROOT, 'sdk', name);
    return { filepath, text: await format(`${NOTICE}\n${source}`, { ...(await resolveConfig(filepath)), filepath }) };
  };
  return Promise.all(Object.entries(sources).map(write));
};
