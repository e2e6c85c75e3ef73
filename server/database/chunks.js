const ROWS_PER_STATEMENT = 200;

/** Splits rows or keys into runs that fit one statement. */
export const inChunks = (items, size = ROWS_PER_STATEMENT) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));

/** Splits items into runs of about `bytes`, going by each one's `size`. */
export const inBatches = (items, bytes, count = Infinity) => {
  const batches = [];
  let room = 0;
  for (const item of items) {
    if (room <= 0 || batches.at(-1).length >= count) {
      batches.push([]);
      room = bytes;
    }
    batches.at(-1).push(item);
    room -= item.size;
  }
  return batches;
};
