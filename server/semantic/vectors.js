const LARGEST_BYTE = 127;

/** The dot product of two vectors of one width. */
export const dot = (a, b) => {
  let sum = 0;
  for (let i = 0; i < a.length; i += 1) sum += a[i] * b[i];
  return sum;
};

/** The vector scaled to length 1. */
export const unit = (vector) => {
  const length = Math.sqrt(dot(vector, vector)) || 1;
  const scaled = vector.slice();
  for (let i = 0; i < scaled.length; i += 1) scaled[i] /= length;
  return scaled;
};

/** A vector's direction as one signed byte for each dimension, which is how it is stored. */
export const quantize = (vector) => {
  const largest = vector.reduce((most, value) => Math.max(most, Math.abs(value)), 0) || 1;
  return new Uint8Array(Int8Array.from(vector, (value) => Math.round((value * LARGEST_BYTE) / largest)).buffer);
};

/** The vector of length 1 that stored bytes stand for. */
export const restore = (bytes) => unit(new Float32Array(new Int8Array(bytes)));
