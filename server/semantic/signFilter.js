const WORD_BITS = 32;
const BYTE_VALUES = 256;
/** Estimates are whole numbers under this, so that counting them finds the best without a sort. */
const LEVELS = 4096;
const CENTRE_SAMPLE = 2000;

/** For each byte of signs and each of its 256 values, the sum of the query over the bits that are set. */
const tableFor = (query, words) => {
  const scale = (LEVELS - 1) / (query.reduce((sum, value) => sum + Math.abs(value), 0) || 1);
  const table = new Int16Array(words * 4 * BYTE_VALUES);
  let lowest = 0;
  for (let i = 0; i < query.length; i += 1) {
    const weight = Math.trunc(query[i] * scale);
    const base = (i >> 3) * BYTE_VALUES;
    const bit = 1 << (i & 7);
    for (let byte = 0; byte < bit; byte += 1) table[base + bit + byte] = table[base + byte] + weight;
    lowest += Math.min(weight, 0);
  }
  return { table, lowest };
};

const estimate = ({ table, lowest }, signs, words, count) => {
  const estimates = new Uint16Array(count);
  const tableLength = words * 4 * BYTE_VALUES;
  for (let row = 0, at = 0; row < count; row += 1) {
    let sum = -lowest;
    for (let base = 0; base < tableLength; base += 4 * BYTE_VALUES) {
      const word = signs[at++];
      sum +=
        table[base | (word & 255)] +
        table[base | 256 | ((word >>> 8) & 255)] +
        table[base | 512 | ((word >>> 16) & 255)] +
        table[base | 768 | (word >>> 24)];
    }
    estimates[row] = sum;
  }
  return estimates;
};

const bestRows = (estimates, wanted) => {
  const counts = new Int32Array(LEVELS);
  for (let row = 0; row < estimates.length; row += 1) counts[estimates[row]] += 1;
  let least = LEVELS;
  for (let taken = 0; taken < wanted && least > 0;) taken += counts[--least];
  const rows = [];
  for (let row = 0; row < estimates.length; row += 1) if (estimates[row] >= least) rows.push(row);
  return rows;
};

/**
 * Narrows a search to the rows worth scoring in full. It keeps one bit for each dimension: whether the row lies above
 * the vault's average there. A query is weighed against eight bits at a time through a table.
 * @param {number} width
 */
export const createSignFilter = (width) => {
  const words = Math.ceil(width / WORD_BITS);
  const centre = new Float32Array(width);
  let signs = new Int32Array(0);
  let signed = 0;

  const recentre = (values, inverseLengths, count) => {
    const step = Math.ceil(count / CENTRE_SAMPLE);
    const share = 1 / Math.ceil(count / step);
    centre.fill(0);
    for (let row = 0; row < count; row += step) {
      for (let i = 0; i < width; i += 1) centre[i] += values[row * width + i] * inverseLengths[row] * share;
    }
    signs = new Int32Array(inverseLengths.length * words);
    signed = 0;
  };

  const sign = (values, inverseLengths, count) => {
    for (; signed < count; signed += 1) {
      const scale = inverseLengths[signed];
      for (let i = 0, at = signed * width; i < width; i += 1, at += 1) {
        signs[signed * words + (i >> 5)] |= (values[at] * scale > centre[i]) << (i & 31);
      }
    }
  };

  return {
    /** About `wanted` of the first `count` rows, the likeliest to be near `query`. Rows may only be added. */
    shortlist(query, values, inverseLengths, count, wanted) {
      if (count * words > signs.length) recentre(values, inverseLengths, count);
      sign(values, inverseLengths, count);
      return bestRows(estimate(tableFor(query, words), signs, words, count), wanted);
    },
  };
};
