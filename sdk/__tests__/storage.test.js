import 'fake-indexeddb/auto';

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';
import * as idb from 'idb-keyval';

import { createAsyncStorage, createIndexedStorage, createMemoryStorage } from '../index.js';
import { createPhoneStore } from './support/phoneStore.js';
import { scopeStorage } from '../storage/scoped.js';

const LARGE = 'é語😀'.repeat(600_000);

const IMPLEMENTATIONS = {
  memory: () => createMemoryStorage(),
  AsyncStorage: () => createAsyncStorage(createPhoneStore().connect()),
  IndexedDB: () => createIndexedStorage(idb, crypto.randomUUID()),
  'a scope': () => scopeStorage(createMemoryStorage(new Map([['outside', 'x']])), 'inside/'),
};

for (const [name, create] of Object.entries(IMPLEMENTATIONS)) {
  describe(`storage on ${name}`, () => {
    it('reads back any text, in the order asked', async () => {
      const storage = create();
      const texts = ['', '\ufeffmark', 'nul\0nul', '["a"]', '"quoted"', '=', 'a\r\nb', LARGE, `x${LARGE}`];
      await storage.write(texts.map((text, at) => [`key ${at}`, text]));
      const read = await storage.read(['missing', ...texts.map((_, at) => `key ${at}`)]);
      assert([undefined, ...texts].every((text, at) => text === read[at]));
    });

    it('takes thousands of keys in one call', async () => {
      const storage = create();
      const keys = Array.from({ length: 2500 }, (_, at) => `many/${at}`);
      await storage.write([...keys.map((key) => [key, key]), ['other', LARGE]]);
      assert.deepEqual([await storage.read(keys), (await storage.keys('many/')).length], [keys, 2500]);
      await storage.remove(keys);
      assert.deepEqual(await storage.keys(), ['other']);
    });

    it('behaves as a map does', () => {
      const step = fc.tuple(
        fc.constantFrom('a', 'a/b', 'c'),
        fc.option(fc.string({ unit: 'grapheme' }), { nil: undefined }),
      );
      const matches = async (steps) => {
        const [storage, model] = [create(), new Map()];
        for (const [key, text] of steps) {
          await (text === undefined ? storage.remove([key]) : storage.write([[key, text]]));
          if (text === undefined) model.delete(key);
          else model.set(key, text);
        }
        assert.deepEqual((await storage.keys()).sort(), [...model.keys()].sort());
        assert.deepEqual(await storage.read([...model.keys()]), [...model.values()]);
      };
      return fc.assert(fc.asyncProperty(fc.array(step), matches), { seed: 1, numRuns: 40 });
    });
  });
}

it('leaves the old or the new large value on a phone that is killed at any point, and no stray parts', async () => {
  for (let fuse = 0, survived = false; !survived; fuse += 1) {
    const phone = createPhoneStore();
    const [before, after] = ['a'.repeat(700_000), 'b'.repeat(1_000_000)];
    await createAsyncStorage(phone.connect()).write([['key', before]]);
    phone.fuse = fuse;
    survived = await createAsyncStorage(phone.connect())
      .write([['key', after]])
      .then(
        () => true,
        () => false,
      );
    phone.fuse = Infinity;

    const storage = createAsyncStorage(phone.connect());
    const [value] = await storage.read(['key']);
    assert(value === after || (value === before && !survived));
    await storage.remove(await storage.keys());
    assert.equal(phone.values.size, 0);
  }
});
