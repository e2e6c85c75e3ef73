import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 100;
export const PATIENCE_MS = 60_000;

/** Repeats `check` until its assertions hold, and gives its result. */
export const eventually = async (check) => {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(POLL_MS);
    }
  }
};
