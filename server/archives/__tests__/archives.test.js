import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { LIMITS, PLANS } from '../../../core/limits.js';
import { startServer } from '../../__tests__/harness.js';

const server = await startServer();
after(() => server.close());
const owner = await server.signUp({ plan: 'pro' });

const zipOf = (files, options) =>
  Buffer.from(
    zipSync(Object.fromEntries(Object.entries(files).map(([path, data]) => [path, Buffer.from(data)])), options),
  );

const inNewVault = async (account = owner) => {
  const { id } = await account.addVault();
  return {
    send: (zip) => account.call('POST', `/vaults/${id}/import`, zip, { 'content-type': 'application/zip' }),
    list: () => account.ok('GET', `/vaults/${id}/documents`),
    async exported() {
      const files = Object.entries(unzipSync((await account.call('GET', `/vaults/${id}/export`)).bytes));
      return Object.fromEntries(files.map(([path, bytes]) => [path, Buffer.from(bytes).toString('latin1')]));
    },
  };
};

/** Calls `change(offset)` for each entry of a zip's central directory. */
const editDirectory = (zip, change) => {
  for (let at = zip.indexOf('PK\x01\x02'); at >= 0; at = zip.indexOf('PK\x01\x02', at + 4)) change(at);
  return zip;
};

it('exports what was imported, byte for byte, with empty folders and dates', async () => {
  const files = {
    '日记/': '',
    '日记/🌱 #1 100%.md': '\uFEFF---\r\ntags: [x]\r\n---\r\n',
    'Todo: today.md': '',
    'empty/': '',
    'picture.png': Buffer.from([0x89, 0, 0xff]),
  };
  const vault = await inNewVault();
  const { body } = await vault.send(zipOf(files, { mtime: new Date(2020, 4, 15, 12) }));
  assert.deepEqual(body, { imported: 2, files: 1, unchanged: 0, skipped: [] });
  const expected = Object.entries(files).map(([path, data]) => [path, Buffer.from(data).toString('latin1')]);
  assert.deepEqual(await vault.exported(), Object.fromEntries(expected));
  const notes = (await vault.list()).map(({ tags, updatedAt }) => [tags, updatedAt.slice(0, 10)]);
  assert.deepEqual(notes, [
    [[], '2020-05-15'],
    [['x'], '2020-05-15'],
  ]);
});

it("reads Finder's and Windows's zips like clean ones", async () => {
  const finder = zipOf({ 'Notes/Café.md': 'text', 'Notes/.DS_Store': 'x', '__MACOSX/Notes/._Café.md': 'x' });
  editDirectory(finder, (at) => finder.writeUInt16LE(0, at + 8));
  const windows = zipOf({ 'Notes\\CafX.md': Buffer.from('\uFEFFtext', 'utf16le'), 'Notes\\Thumbs.db': 'x' });
  windows[windows.lastIndexOf('X.md')] = 0x82;
  for (const zip of [finder, windows]) {
    const vault = await inNewVault();
    assert.deepEqual((await vault.send(zip)).body.skipped, []);
    const exported = await vault.exported();
    assert.deepEqual(Object.keys(exported), ['Notes/', 'Notes/Café.md']);
    assert.match(exported['Notes/Café.md'], /text$/);
  }
});

it('makes no duplicates and overwrites nothing on a second import', async () => {
  const vault = await inNewVault();
  await vault.send(zipOf({ 'a.md': 'one', 'b.md': 'two' }));
  const { body } = await vault.send(zipOf({ 'a.md': 'one', 'B.md': 'changed' }));
  assert.deepEqual([body.imported, body.unchanged, body.skipped.map(({ code }) => code)], [0, 1, ['path_taken']]);
  assert.deepEqual(await vault.exported(), { 'a.md': 'one', 'b.md': 'two' });
});

it('skips what it cannot take, with the cause, and takes the rest', async () => {
  const files = {
    '../escape.md': 'x',
    'legacy.md': Buffer.from('caf\xe9', 'latin1'),
    'huge.md': 'x'.repeat(LIMITS.noteBytes + 1),
    'damaged.md': 'original text',
    'good.md': 'kept',
  };
  const zip = zipOf(files, { level: 0 });
  zip.write('0', zip.indexOf('original text'));
  const vault = await inNewVault();
  const codes = (await vault.send(zip)).body.skipped.map(({ code }) => code);
  assert.deepEqual(codes, ['invalid_path', 'unsupported_encoding', 'note_too_large', 'unreadable_entry']);
  assert.deepEqual(await vault.exported(), { 'good.md': 'kept' });
});

it('fills a Free account to its limit and lists the rest', async () => {
  const names = Array.from({ length: PLANS.free.documents + 2 }, (_, n) => [`${n}.md`, '']);
  const { body } = await (await inNewVault(await server.signUp())).send(zipOf(Object.fromEntries(names)));
  assert.equal(body.imported, PLANS.free.documents);
  assert.deepEqual(
    body.skipped.map(({ code }) => code),
    ['document_limit', 'document_limit'],
  );
});

it('refuses a broken zip, and one that would unpack past the limit', async () => {
  const vault = await inNewVault();
  const zip = zipOf({ 'a.md': 'one', 'b.md': 'two' });
  for (const bytes of [Buffer.alloc(0), Buffer.from('not a zip'), zip.subarray(0, -30)]) {
    assert.equal((await vault.send(bytes)).body.code, 'broken_zip');
  }
  const bomb = editDirectory(zip, (at) => zip.writeUInt32LE(LIMITS.importBytes - 1, at + 24));
  assert.equal((await vault.send(bomb)).status, 413);
  assert.deepEqual(await vault.exported(), {});
});

it('never fails or stores altered text, wherever a zip is damaged', () => {
  const zip = zipOf({ 'a/one.md': 'one '.repeat(50), 'two.md': 'two' });
  return fc.assert(
    fc.asyncProperty(fc.nat(zip.length - 1), fc.integer({ min: 1, max: 255 }), async (at, flip) => {
      const damaged = Buffer.from(zip);
      damaged[at] ^= flip;
      const vault = await inNewVault();
      assert.ok((await vault.send(damaged)).status < 500);
      for (const text of Object.values(await vault.exported()))
        assert.ok(['', 'two', 'one '.repeat(50)].includes(text));
    }),
    { seed: 11, numRuns: 80 },
  );
});
