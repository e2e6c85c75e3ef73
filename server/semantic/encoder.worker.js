import { workerData } from 'piscina';

import { loadEncoder } from './encoder.js';

let encoder;

/** A pool gives a thread one task at a time. */
export default async ({ method, input, scale }) => {
  encoder ??= await loadEncoder(workerData).catch((error) => {
    throw new Error(error.message, { cause: 'load' });
  });
  return encoder[method](input, scale);
};
