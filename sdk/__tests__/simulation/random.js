import { createCipheriv, hash } from 'node:crypto';

const BLOCK = Buffer.alloc(4096);

/** Every choice of a run comes from here, so a seed decides the run. */
export const createRandom = (seed) => {
  const stream = createCipheriv('aes-256-ctr', hash('sha256', String(seed), 'buffer'), Buffer.alloc(16));
  let [block, used] = [undefined, BLOCK.length];
  const next = () => {
    if (used === BLOCK.length) [block, used] = [stream.update(BLOCK), 0];
    return block.readUInt32LE((used += 4) - 4) / 2 ** 32;
  };
  const below = (limit) => Math.floor(next() * limit);
  return {
    below,
    chance: (probability) => next() < probability,
    pick: (items) => items[below(items.length)],
    shuffle: (items) =>
      items
        .map((item) => [next(), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item),
    /** One of the items, each as likely as its `weight`. */
    weighted(items) {
      let left = next() * items.reduce((sum, { weight }) => sum + weight, 0);
      return items.find(({ weight }) => (left -= weight) < 0);
    },
  };
};
