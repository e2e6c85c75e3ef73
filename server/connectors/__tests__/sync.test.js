import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import fc from 'fast-check';

import { connect, startDrive } from './drives.js';
import { LIMITS } from '../../../core/limits.js';
import { startServer } from '../../__tests__/harness.js';
import { needs } from '../../webdav/__tests__/programs.js';

const [LONG_AGO, FAR_AHEAD] = [new Date('2001-01-01'), new Date('2099-01-01')];
const THREE = { 'a.md': 'A', 'b.md': 'B', 'c.md': 'C' };

const server = await startServer({ MDVAULT_ALLOW_HOSTS: '127.0.0.1' });
after(() => server.close());

const assertBoth = async (link, expected) => {
  assert.deepEqual(await link.texts(), expected);
  assert.deepEqual(link.folder.texts(), expected);
};

for (const provider of ['driveA', 'driveB', 'driveC']) {
  describe(`syncing with ${provider}`, needs('rclone'), () => {
    let drive;
    before(async () => (drive = await startDrive(provider)));
    after(() => drive.close());
    const start = (options) => connect(server, drive, options);

    it('copies both ways byte for byte, whatever the names', async () => {
      const files = { "深/层/50% & #1 + it's? 🌱.md": '\uFEFFBOM\r\nCRLF', 'empty.md': '' };
      const notes = {
        'Plans/Q1 a%20b+(c)=d;e.md': 'no final newline',
        '深/long.md': 'é'.repeat(100_000),
        'blank.md': '',
      };
      const link = await start({ files, notes });
      assert.deepEqual([link.first.status, link.first.lastError], ['idle', null]);
      assert.ok(link.first.lastSyncAt);
      await assertBoth(link, { ...files, ...notes });
      assert.deepEqual(await link.history('empty.md'), ['connector: ']);
    });

    it('takes only .md and .txt, and keeps a.txt apart from a.md', async () => {
      const files = { 'a.txt': 'text', 'a.md': 'markdown', 'b.txt': 'alone', 'c.png': 'image', '._a.md': 'clutter' };
      const link = await start({ files });
      assert.deepEqual(await link.texts(), { 'a.md': 'markdown', 'a 2.md': 'text', 'b.md': 'alone' });
      await link.edit('a 2.md', 'edited');
      await link.move('b.md', 'd.md');
      await link.sync();
      const { 'b.txt': renamed, ...others } = files;
      assert.deepEqual(link.folder.texts(), { ...others, 'a.txt': 'edited', 'd.txt': renamed });
    });

    it('writes nothing when the drive echoes our upload', async () => {
      const link = await start({ notes: { 'a.md': 'ours' } });
      const before = await link.owner.ok('GET', `/vaults/${link.vault.id}`);
      await link.sync();
      link.folder.write('a.md', 'ours', FAR_AHEAD);
      await link.sync();
      assert.deepEqual(await link.owner.ok('GET', `/vaults/${link.vault.id}`), before);
      assert.deepEqual(await link.history('a.md'), ['api: ours']);
    });

    it("carries an edit on one side across, however wrong the drive's clock is", async () => {
      const link = await start({ files: THREE });
      link.folder.write('a.md', 'from the past', LONG_AGO);
      link.folder.write('b.md', 'B', FAR_AHEAD);
      link.folder.write('c.md', 'D');
      await link.edit('b.md', 'from the vault');
      await link.sync();
      await assertBoth(link, { 'a.md': 'from the past', 'b.md': 'from the vault', 'c.md': 'D' });
    });

    it('gives a conflict to the newer side and keeps the loser as a version', async () => {
      const link = await start({ files: THREE });
      for (const path of ['a.md', 'b.md', 'c.md']) await link.edit(path, 'vault');
      link.folder.write('a.md', 'newer drive', FAR_AHEAD);
      link.folder.write('b.md', 'older drive', LONG_AGO);
      link.folder.write('c.md', 'vault', LONG_AGO);
      await link.sync();
      await assertBoth(link, { 'a.md': 'newer drive', 'b.md': 'vault', 'c.md': 'vault' });
      assert.deepEqual(await link.history('a.md'), ['connector: newer drive', 'api: vault', 'connector: A']);
      assert.deepEqual(await link.history('b.md'), ['connector: older drive', 'api: vault', 'connector: B']);
      assert.deepEqual(await link.history('c.md'), ['api: vault', 'connector: C']);
    });

    it('overwrites no edit that the listing failed to show', async () => {
      const link = await start({ files: THREE });
      link.folder.write('a.md', 'X', LONG_AGO);
      await link.sync();
      link.folder.write('a.md', 'Y', LONG_AGO);
      await link.edit('a.md', 'vault');
      await link.sync();
      await link.sync();
      assert.equal(link.folder.texts()['a.md'], 'vault');
      assert.ok((await link.history('a.md')).includes('connector: Y'));
    });

    it('deletes on both sides, into the trash', async () => {
      const link = await start({ files: THREE });
      link.folder.remove('a.md');
      await link.remove('b.md');
      await link.sync();
      await assertBoth(link, { 'c.md': 'C' });
      assert.deepEqual((await link.trash()).sort(), ['a.md', 'b.md']);
    });

    it('lets an edit outlive a deletion on the other side', async () => {
      const link = await start({ files: THREE });
      await link.edit('a.md', 'edited in the vault');
      link.folder.remove('a.md');
      const { id } = await link.remove('b.md');
      link.folder.write('b.md', 'edited on the drive', FAR_AHEAD);
      await link.sync();
      await assertBoth(link, { 'a.md': 'edited in the vault', 'b.md': 'edited on the drive', 'c.md': 'C' });
      assert.equal((await link.note('b.md')).id, id);
    });

    it('follows renames on either side, with the same note', async () => {
      const link = await start({ files: { 'old/a.md': 'A', 'old/b.md': 'B', 'c.md': 'C', 'd.md': 'D' } });
      const ids = (await link.list()).map(({ id }) => id).sort();
      link.folder.rename('old', 'new');
      await link.edit('old/a.md', 'edited meanwhile');
      await link.move('c.md', 'moved/c.md');
      link.folder.write('c.md', 'edited there');
      link.folder.rename('d.md', 'D.md');
      assert.equal((await link.sync()).status, 'idle');
      await assertBoth(link, {
        'new/a.md': 'edited meanwhile',
        'new/b.md': 'B',
        'moved/c.md': 'edited there',
        'D.md': 'D',
      });
      assert.deepEqual((await link.list()).map(({ id }) => id).sort(), ids);
    });

    it('finishes a rename that was cut off after the upload', async () => {
      const link = await start({ files: THREE });
      await link.move('a.md', 'z.md');
      link.folder.write('z.md', 'A');
      await link.sync();
      await assertBoth(link, { 'z.md': 'A', 'b.md': 'B', 'c.md': 'C' });
    });

    it('waits for an answer before a mass delete', async () => {
      const link = await start({ files: { ...THREE, 'd.md': 'D' } });
      const lose = (...paths) => paths.forEach(link.folder.remove);
      lose('a.md', 'b.md', 'c.md', 'd.md');
      const waiting = await link.sync();
      assert.deepEqual([waiting.status, waiting.pendingDeletions], ['error', 4]);
      assert.match(waiting.lastError, /4 files went missing/);
      assert.equal((await link.sync({ deletions: 'keep' })).pendingDeletions, 0);
      await assertBoth(link, { ...THREE, 'd.md': 'D' });

      lose('a.md', 'b.md', 'c.md');
      await link.sync();
      lose('d.md');
      assert.equal((await link.sync({ deletions: 'confirm' })).pendingDeletions, 4, 'the answer was about three');
      assert.equal((await link.sync({ deletions: 'confirm' })).status, 'idle');
      assert.equal((await link.trash()).length, 4);
    });

    it('names the files that it cannot take, leaves them alone and syncs the rest', async () => {
      const link = await start({ files: THREE });
      link.folder.write('a.md', Buffer.from('caf\xe9', 'latin1'));
      const before = link.folder.texts()['a.md'];
      await link.edit('a.md', 'ours');
      await link.edit('b.md', 'synced');
      assert.match((await link.sync()).lastError, /^1 file could not be synced. "a.md": .*legacy encoding/);
      assert.deepEqual(link.folder.texts(), { 'a.md': before, 'b.md': 'synced', 'c.md': 'C' });
      link.folder.write('a.md', 'x'.repeat(LIMITS.noteBytes + 1));
      assert.match((await link.sync()).lastError, /"a.md": A note may be at most 5 MiB/);
    });

    it('makes no duplicates when it is connected again', async () => {
      const link = await start({ files: { 'a.md': 'one', 'a.txt': 'two' }, notes: { 'b.md': 'three' } });
      const before = [await link.list(), link.folder.texts()];
      await link.owner.ok('DELETE', `/connectors/${link.id}`);
      await link.owner.ok('POST', '/connectors', link.choices);
      await server.app.jobs.drain();
      assert.deepEqual([await link.list(), link.folder.texts()], before);
    });

    it('converges after any edits on both sides, and loses no text', () => {
      const path = fc.constantFrom('a.md', 'b.md', 'c.md', 'd/a.md');
      const step = fc.record({
        side: fc.boolean(),
        action: fc.constantFrom('write', 'write', 'move', 'remove'),
        path,
        to: path,
      });
      const property = async (rounds) => {
        const link = await start({ files: THREE });
        const mustSurvive = new Set();
        let count = 0;
        for (const steps of rounds) {
          for (const { side: onDrive, action, path, to } of steps) {
            const texts = onDrive ? link.folder.texts() : await link.texts();
            const text = `text ${(count += 1)}`;
            if (action === 'write' && onDrive)
              link.folder.write(path, text, count % 2 ? undefined : new Date(count * 1e9));
            else if (action === 'write')
              await (path in texts ? link.edit(path, text) : link.owner.addNote(link.vault, path, text));
            else if (action === 'remove' && path in texts) await (onDrive ? link.folder : link).remove(path);
            else if (path in texts && !(to in texts)) await (onDrive ? link.folder.rename : link.move)(path, to);
          }
          for (const text of Object.values({ ...link.folder.texts() }).concat(Object.values(await link.texts())))
            mustSurvive.add(text);
          if ((await link.sync()).pendingDeletions > 0) await link.sync({ deletions: 'confirm' });
          const sorted = (texts) => Object.values(texts).sort();
          assert.deepEqual(sorted(await link.texts()), sorted(link.folder.texts()));
        }
        const stored = await server.app.db
          .selectFrom('contents')
          .innerJoin('entries', 'entries.id', 'contents.entryId')
          .select('bytes')
          .where('vaultId', '=', link.vault.id)
          .execute();
        stored.forEach(({ bytes }) => mustSurvive.delete(bytes.toString()));
        assert.deepEqual([...mustSurvive], []);
      };
      const rounds = fc.array(fc.array(step, { minLength: 3, maxLength: 8 }), { minLength: 3, maxLength: 3 });
      return fc.assert(fc.asyncProperty(rounds, property), { seed: provider.charCodeAt(5), numRuns: 3 });
    });
  });
}
