import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { writeZip } from '../writeZip';

const zipOf = async (entries) => {
  const parts = [];
  const counts = await writeZip(
    entries,
    (bytes) => parts.push(bytes),
    () => {},
  );
  const files = Object.entries(unzipSync(new Uint8Array(Buffer.concat(parts))));

  return { counts, texts: Object.fromEntries(files.map(([path, bytes]) => [path, Buffer.from(bytes).toString()])) };
};

test('any text comes out of the zip as it went in, whatever its date', async () => {
  const note = fc.record({ body: fc.string({ unit: 'binary' }), updatedAt: fc.date({ noInvalidDate: true }) });

  await fc.assert(
    fc.asyncProperty(note, async ({ body, updatedAt }) => {
      const { texts } = await zipOf([{ body: `\ufeff${body}`, kind: 'note', path: '日记/é 🌱.md', updatedAt }]);
      expect(texts).toEqual({ '日记/é 🌱.md': `\ufeff${body}` });
    }),
    { seed: 1 },
  );
});

test('empty folders and both texts of one path are kept, and absent attachments are counted', async () => {
  const { counts, texts } = await zipOf([
    { kind: 'folder', path: 'Empty' },
    { body: 'one', kind: 'note', path: 'Plan.md' },
    { body: 'two', kind: 'note', path: 'plan.md' },
    { kind: 'file', missing: true, path: 'photo.png' },
  ]);

  expect(texts).toEqual({ 'Empty/': '', 'plan 2.md': 'two', 'Plan.md': 'one' });
  expect(counts).toEqual({ missing: 1, notes: 2 });
});
