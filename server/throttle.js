import { hash } from 'node:crypto';

import { VaultError } from '../core/errors.js';

const SWEEP_MS = 60 * 60_000;

/** Limits on guessing, counted in the database so that they hold across restarts and server processes. */
export const createThrottle = (app) => {
  const { db } = app;

  const count = (key, windowMs) => {
    const resetAt = app.timestamp(windowMs);
    const ifOver = (eb, fresh, kept) =>
      eb.case().when('attempts.resetAt', '<=', app.timestamp()).then(fresh).else(kept).end();
    return db
      .insertInto('attempts')
      .values({ key, count: 1, resetAt })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((eb) => ({
          count: ifOver(eb, 1, eb('attempts.count', '+', 1)),
          resetAt: ifOver(eb, eb.val(resetAt), eb.ref('attempts.resetAt')),
        })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  };

  const refund = (keys) =>
    db
      .updateTable('attempts')
      .set((eb) => ({ count: eb('count', '-', 1) }))
      .where('key', 'in', keys)
      .execute();

  app.jobs.every('sweep-attempts', SWEEP_MS, () =>
    db.deleteFrom('attempts').where('resetAt', '<', app.timestamp()).execute(),
  );

  const spend = async (limits) => {
    const keys = [];
    for (const { key, max, windowMs } of limits) {
      const used = await count(hash('sha256', key), windowMs);
      keys.push(used.key);
      if (used.count <= max) continue;
      await refund(keys);
      const retryAfter = Math.ceil((Date.parse(used.resetAt) - app.now()) / 1000);
      const message = `Too many attempts. Try again in ${Math.ceil(retryAfter / 60)} min.`;
      throw new VaultError(429, 'too_many_attempts', message, { retryAfter });
    }
    return keys;
  };

  return {
    /**
     * Counts one use of each limit, or throws 429 if one is used up.
     * @param {{ key: string, max: number, windowMs: number }[]} limits
     */
    spend,

    /**
     * Runs `attempt` unless one of the limits is used up. It is counted first, so that parallel guesses cannot slip
     * past, and given back unless it throws.
     */
    async guard(limits, attempt) {
      const keys = await spend(limits);
      const result = await attempt();
      await refund(keys);
      return result;
    },
  };
};
