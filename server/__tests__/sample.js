// A sample is a database as one release stored it, with what that release answered from it. To add the current
// format's, run this file once as it is and once with MDVAULT_TEST_DATABASE_URL. A released sample never changes.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { PASSWORD, startServer } from './harness.js';
import { SQLITE_FILE } from '../database/open.js';
import { joinNote } from '../realtime/__tests__/support.js';

export const SAMPLES = join(import.meta.dirname, 'samples');
export const DATABASE = process.env.MDVAULT_TEST_DATABASE_URL ? 'postgres' : 'sqlite';
export const SOIL =
  '\uFEFF---\r\ntitle: Soil\r\ntags: [garden]\r\n---\r\nThe beds have a pH of 6.2. See [[Plan]] 🌱 土壤';

const SETTINGS = {
  MDVAULT_ALLOW_HOSTS: '127.0.0.1',
  MDVAULT_EMBED_DELAY_MS: '0',
  MDVAULT_PUBLIC_URL: 'http://127.0.0.1:4321',
  MDVAULT_SECRET_KEY: 'the key of the stored sample databases',
};

const FILES = {
  sqlite: {
    dump: ({ MDVAULT_DATA }) => readFileSync(join(MDVAULT_DATA, SQLITE_FILE)),
    load: ({ MDVAULT_DATA }, bytes) => writeFileSync(join(MDVAULT_DATA, SQLITE_FILE), bytes),
  },
  postgres: {
    dump: ({ MDVAULT_DATABASE_URL }) => execFileSync('pg_dump', ['--no-owner', MDVAULT_DATABASE_URL]),
    load({ MDVAULT_DATABASE_URL }, input) {
      const empty = 'set client_min_messages = warning; drop schema public cascade; create schema public';
      execFileSync('psql', ['-v', 'ON_ERROR_STOP=1', '-c', empty, '-f', '-', MDVAULT_DATABASE_URL], { input });
    },
  },
}[DATABASE];

export const davAs =
  (server, { email, appPassword, vaultId }) =>
  (method, path, bytes) =>
    server.call(method, `/dav/${vaultId}/${path}`, bytes, {
      authorization: `Basic ${btoa(`${email}:${appPassword}`)}`,
    });

const useEverything = async (server) => {
  const owner = await server.signUp({ plan: 'pro', email: 'owner@example.com' });
  const guest = await server.signUp({ email: 'guest@example.com' });
  const vault = await owner.addVault();
  const soil = await owner.save(await owner.addNote(vault, 'Garden/Soil.md', 'A first draft.'), SOIL);
  const plan = await owner.addNote(vault, 'Plan.md', 'Dig in March. #todo');
  await owner.ok('DELETE', `/documents/${(await owner.addNote(vault, 'Old.md', 'In the trash.')).id}`);
  await owner.ok('POST', `/vaults/${vault.id}/folders`, { path: 'Empty' });
  await owner.ok('PUT', `/documents/${soil.id}/published`, { published: true });
  await owner.ok('POST', `/documents/${plan.id}/collaborators`, { email: guest.email, role: 'edit' });
  await (await joinNote(server, guest, plan)).insert(0, 'Sow in April. ');

  const keys = {
    email: owner.email,
    refreshToken: owner.refreshToken,
    token: (await owner.ok('POST', '/tokens', { label: 'Scripts' })).secret,
    appPassword: (await owner.ok('POST', '/app-passwords', { label: 'Laptop' })).secret,
    link: (await owner.ok('POST', `/documents/${soil.id}/share-links`, { password: PASSWORD })).token,
    vaultId: vault.id,
    liveNoteId: plan.id,
  };
  await davAs(server, keys)('PUT', 'Garden/beds.png', Buffer.from([137, 80, 0, 255]));
  await server.app.jobs.drain();
  await owner.ok('POST', `/vaults/${vault.id}/chat`, { content: 'How acid is the soil?' });
  await owner.ok('POST', '/webhooks', { url: `${server.url}/hook`, events: ['document.published'], secret: PASSWORD });

  const under = (parent, parts) => parts.map((part) => parent + part);
  const answers = {};
  for (const path of [
    ...['/account', '/vaults', '/webhooks', '/sync/heads', `/profiles/${owner.user.handle}`],
    ...under(`/vaults/${vault.id}/`, ['changes', 'documents', 'folders', 'files', 'tags', 'trash', 'chat']),
    ...under(`/documents/${soil.id}`, ['', '/versions', '/links', '/share-links']),
    ...under(`/documents/${plan.id}`, ['', '/versions', '/backlinks', '/collaborators']),
  ])
    answers[path] = await owner.ok('GET', path);
  return { keys, answers };
};

/** A server on a sample's database, with its clock at the time that the sample was made. */
export const openSample = async (name) => {
  const sample = JSON.parse(readFileSync(join(SAMPLES, `${name}.json`)));
  const server = await startServer(SETTINGS);
  await server.app.close();
  FILES.load(server.storage.env, gunzipSync(readFileSync(join(SAMPLES, `${name}.gz`))));
  server.travel(Date.parse(sample.madeAt) - Date.now());
  await server.restart();
  return { ...sample, server };
};

if (process.argv[1] === import.meta.filename) {
  const server = await startServer(SETTINGS);
  const sample = { ...(await useEverything(server)), madeAt: server.app.timestamp() };
  const format = (await server.app.db.selectFrom('kysely_migration').select('name').execute()).length;
  await server.app.close();
  const file = join(SAMPLES, `${DATABASE}-${format}`);
  writeFileSync(`${file}.gz`, gzipSync(FILES.dump(server.storage.env)));
  writeFileSync(`${file}.json`, `${JSON.stringify(sample)}\n`);
  await server.close();
}
