import { readFileSync } from 'node:fs';

import { startServer } from '../../__tests__/harness.js';

export const EMBED_DELAY_MS = 30_000;
export const household = JSON.parse(readFileSync(new URL('./household.json', import.meta.url), 'utf8'));

const SUBJECTS = ['The committee', 'Our supplier', 'The auditor', 'A visitor', 'The chair', 'Each branch', 'The clerk'];
const DEEDS = ['reviewed', 'postponed', 'approved', 'questioned', 'filed'];
const THINGS = ['the agenda', 'the seating plan', 'an invoice', 'the minutes', 'the parking rota', 'a memo'];

/** Dull sentences, no two alike, about nothing that a test asks for. */
export const filler = (count, from = 0) =>
  Array.from({ length: count }, (_, at) => from + at)
    .map(
      (n) => `${SUBJECTS[n % SUBJECTS.length]} ${DEEDS[n % DEEDS.length]} ${THINGS[n % THINGS.length]} in week ${n}.`,
    )
    .join(' ');

/** A server with the real model. Changes to `env` apply at its next restart. */
export const startSemanticServer = async (env = {}) => {
  const server = await startServer(Object.assign(env, { MDVAULT_EMBED_THREADS: '1' }));

  /** Lets some time pass, by default the wait after a save, and runs every job that is then due. */
  const embed = async (ms = EMBED_DELAY_MS) => {
    server.travel(ms);
    const jobs = server.app.db.selectFrom('jobs').select('key');
    do await server.app.jobs.drain();
    while (await jobs.where('runAt', '<=', server.app.timestamp()).executeTakeFirst());
  };

  /** A new account whose vault holds `notes`, given as bodies by path. They are not embedded yet. */
  const vaultWith = async (bodies, plan = 'pro') => {
    const owner = await server.signUp({ plan });
    const vault = await owner.addVault();
    const notes = {};
    for (const [path, body] of Object.entries(bodies)) notes[path] = await owner.addNote(vault, path, body);
    const search = (query) => owner.ok('POST', '/search/semantic', { vaultId: vault.id, query });
    return {
      owner,
      vault,
      notes,
      search,
      pathsFor: async (query) => (await search(query)).map(({ path }) => path),
      status: () => owner.ok('GET', `/vaults/${vault.id}/index`),
      ask: (content) => owner.ok('POST', `/vaults/${vault.id}/chat`, { content }),
      remove: (note) => owner.ok('DELETE', `/documents/${note.id}`, undefined, { 'if-match': note.etag }),
      chunksOf: ({ id }) => server.app.db.selectFrom('embeddings').selectAll().where('docId', '=', id).execute(),
    };
  };

  const embeddedVaultWith = async (bodies) => {
    const made = await vaultWith(bodies);
    await embed();
    return made;
  };

  return Object.assign(server, { embed, vaultWith, embeddedVaultWith });
};
