import { writeChanges } from './file.js';

/** An SQLite error loses its code on the way out of a thread, so a failure is returned as plain data. */
export default (batch) => {
  try {
    return writeChanges(batch);
  } catch ({ code, message }) {
    return { code, message };
  }
};
