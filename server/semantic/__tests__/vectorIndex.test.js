import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createVectorIndex } from '../vectorIndex.js';
import { dot, quantize, restore, unit } from '../vectors.js';

const randomVectors = (count, width, seed) => {
  let state = seed;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647 - 0.5;
  // A shared lean, as the notes of one vault have.
  const lean = Float32Array.from({ length: width }, next);
  return Array.from({ length: count }, () => unit(lean.map((value) => value + next())));
};
const chunkOf = (vectors, chunkIndex = 0) => ({ chunkIndex, vector: Buffer.concat(vectors.map(quantize)) });
const closest = (query, vectors) => Math.max(...vectors.map((vector) => dot(query, restore(quantize(vector)))));

test('after any puts and removals it agrees with a plain search', () => {
  const [query, ...pool] = randomVectors(200, 20, 1);
  const put = fc.tuple(fc.nat(6), fc.array(fc.constantFrom(...pool), { maxLength: 30, size: 'max' }));
  fc.assert(
    fc.property(fc.array(put, { maxLength: 40, size: 'max' }), (puts) => {
      const index = createVectorIndex(20);
      const held = new Map();
      for (const [docId, vectors] of puts) {
        index.put(docId, 1, vectors.length > 0 ? [chunkOf(vectors)] : []);
        held.set(docId, vectors);
      }
      const found = index.nearest(query, 10);
      assert.equal(found.length, [...held.values()].filter(({ length }) => length > 0).length);
      for (const { docId, similarity } of found)
        assert.ok(Math.abs(similarity - closest(query, held.get(docId))) < 1e-5);
    }),
    { seed: 5, numRuns: 100 },
  );
});

for (const width of [384, 100]) {
  test(`a large index ${width} wide finds what a full scan finds, also after it has grown and changed`, () => {
    const vectors = randomVectors(8020, width, 2);
    const queries = vectors.splice(0, 20);
    const index = createVectorIndex(width);
    const recall = () => {
      const idsOf = (...request) => index.nearest(...request).map(({ docId }) => docId);
      const agreed = queries.flatMap((query) => {
        const exact = idsOf(query, 10, () => true);
        return idsOf(query, 10).filter((docId) => exact.includes(docId));
      });
      return agreed.length / (queries.length * 10);
    };
    for (const [from, to] of [
      [0, 3000],
      [3000, 3100],
      [3100, 8000],
    ]) {
      for (let row = from; row < to; row += 1) index.put(row % 5000, 1, [chunkOf([vectors[row]])]);
      assert.ok(recall() >= 0.98, `recall ${recall()} at ${to}`);
    }
  });
}

test('one note that fills the shortlist does not crowd out the others', () => {
  const [query, ...others] = randomVectors(40, 64, 3);
  const index = createVectorIndex(64);
  index.put('log', 1, [chunkOf(Array(3000).fill(query))]);
  others.forEach((vector, at) => index.put(at, 1, [chunkOf([vector])]));
  assert.equal(index.nearest(query, 10).length, 10);
});

test('windows are named by their chunk and place in it', () => {
  const [a, b, c] = randomVectors(3, 32, 4);
  const index = createVectorIndex(32);
  index.put('note', 7, [chunkOf([a], 2), chunkOf([b, c], 0)]);
  const best = index.windowsOf('note', c).find(({ similarity }) => similarity > 0.999);
  assert.deepEqual([best.chunkIndex, best.window, best.revision], [0, 1, 7]);
});

test('memory stays level while one note is rewritten again and again', () => {
  const chunk = chunkOf(randomVectors(50, 32, 5));
  const index = createVectorIndex(32);
  index.put('note', 0, [chunk]);
  const first = index.bytes();
  for (let revision = 1; revision < 500; revision += 1) index.put('note', revision, [chunk]);
  assert.equal(index.bytes(), first);
});

test('noise is what most decoys find, and follows the notes as they come and go', () => {
  const index = createVectorIndex(3);
  const decoys = [0, 1, 2].map((axis) => new Float32Array(3).fill(1, axis, axis + 1));
  const put = (docId, vector) => index.put(docId, 1, [{ chunkIndex: 0, vector: quantize(vector) }]);
  assert.equal(index.noiseOf(decoys), 0);
  put('answers one', decoys[0]);
  assert.equal(index.noiseOf(decoys), 0);
  put('answers another', decoys[1]);
  assert.equal(index.noiseOf(decoys).toFixed(3), '1.000');
  index.put('answers another', 2, []);
  assert.equal(index.noiseOf(decoys), 0);
});
