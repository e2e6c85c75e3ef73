import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import fc from 'fast-check';

import { VaultError } from '../../../core/errors.js';
import { folderOf } from '../../../core/paths.js';
import { startServer } from '../../__tests__/harness.js';
import { noteContent } from '../content.js';
import { entriesOf, withBytes } from '../queries.js';

const server = await startServer();
after(() => server.close());
const owner = await server.signUp({ plan: 'pro' });
const write = (vault, work) => server.app.writer.write({ userId: owner.user.id, source: 'api' }, vault.id, work);
const rowsOf = (vault) => withBytes(entriesOf(server.app.db, vault.id)).execute();

const path = fc
  .array(fc.constantFrom('a', 'A', 'b', 'n.md', 'N.md', 'm.md'), { minLength: 1, maxLength: 3 })
  .map((names) => names.join('/'));
const step = fc.record({
  action: fc.constantFrom('create', 'create', 'update', 'move', 'move', 'remove'),
  from: path,
  to: path,
  text: fc.constantFrom('x', 'y', 'z'),
});

const apply = async (draft, { action, from, to, text }) => {
  const entry = await draft.byPath(from);
  const content = noteContent(text);
  try {
    if (action === 'create')
      await draft.create(to.endsWith('.md') ? { path: to, content } : { kind: 'folder', path: to });
    else if (action === 'update' && entry?.kind === 'note') await draft.update(entry, content);
    else if (action === 'move') await draft.move(entry, to);
    else if (action === 'remove') await draft.remove(entry);
  } catch (error) {
    if (!(error instanceof VaultError)) throw error;
  }
};

it('stores a batch as it would the same changes one by one, and keeps the tree whole', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.array(step, { maxLength: 12 }), { minLength: 3, maxLength: 3 }), async (batches) => {
      const [batched, single] = [await owner.addVault(), await owner.addVault()];
      for (const steps of batches) {
        await write(batched, async (draft) => {
          for (const each of steps) await apply(draft, each);
        });
        for (const each of steps) await write(single, (draft) => apply(draft, each));
      }
      const shape = (rows) =>
        rows.map((row) => `${row.path} ${row.bytes} ${row.versionNumber} ${!row.deletedAt}`).sort();
      const rows = await rowsOf(batched);
      assert.deepEqual(shape(rows), shape(await rowsOf(single)));

      const live = rows.filter(({ deletedAt }) => !deletedAt);
      const folders = new Set(['', ...live.filter(({ kind }) => kind === 'folder').map((row) => row.path)]);
      assert.ok(live.every((row) => folders.has(folderOf(row.path))));
      assert.equal(new Set(rows.map(({ seq }) => seq)).size, rows.length);
      const { documentCount } = await owner.ok('GET', `/vaults/${batched.id}`);
      assert.equal(documentCount, live.filter(({ kind }) => kind === 'note').length);
    }),
    { seed: 7, numRuns: 60 },
  ));

it('stores nothing when the work throws', async () => {
  const vault = await owner.addVault();
  const failing = write(vault, async (draft) => {
    await draft.create({ path: 'a/b.md', content: noteContent('text') });
    throw new Error('stopped');
  });
  await assert.rejects(failing, /stopped/);
  assert.deepEqual(await rowsOf(vault), []);
});

it('refuses an actor who does not own the vault', async () => {
  const vault = await owner.addVault();
  const note = await owner.addNote(vault, 'a.md', 'mine');
  const stranger = { userId: (await server.signUp()).user.id, source: 'api' };
  for (const work of [
    (draft) => draft.create({ path: 'b.md', content: noteContent('') }),
    async (draft) => draft.update(await draft.byId(note.id), noteContent('theirs')),
    async (draft) => draft.move(await draft.byId(note.id), 'b.md'),
    async (draft) => draft.remove(await draft.byId(note.id)),
  ]) {
    await assert.rejects(server.app.writer.write(stranger, vault.id, work), { status: 404 });
  }
});
