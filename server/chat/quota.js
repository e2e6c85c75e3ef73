import { dayIn } from './midnight.js';
import { VaultError } from '../../core/errors.js';
import { PLANS } from '../../core/limits.js';
import { lockRow } from '../documents/queries.js';

/** The daily count of chat messages. A day that has begun keeps its end, so a change of zone gives no fresh quota. */
export const createQuota = (app) => {
  const usageOf = async (db, user) => {
    const last = await db.selectFrom('aiUsage').selectAll().where('userId', '=', user.id).executeTakeFirst();
    if (last?.resetsAt > app.timestamp()) return last;
    const { date, endsAt } = dayIn(user.timeZone, app.now());
    // After a move west the date that was counted can still be running, or come round again.
    const carried = last?.date >= date ? { date: last.date, count: last.count } : { date, count: 0 };
    return { userId: user.id, ...carried, resetsAt: new Date(endsAt).toISOString() };
  };

  const quotaOf = (user, { count, resetsAt }) => {
    const limit = PLANS[user.plan].chatMessagesPerDay;
    return { limit, used: count, remaining: Math.max(0, limit - count), resetsAt };
  };

  const take = (user) =>
    app.db.transaction().execute(async (trx) => {
      await lockRow(trx, 'users', user.id);
      const usage = await usageOf(trx, user);
      const quota = quotaOf(user, usage);
      if (quota.remaining === 0) {
        const retryAfter = Math.ceil((Date.parse(quota.resetsAt) - app.now()) / 1000);
        const message = `You have sent today's ${quota.limit} messages. You can send more after midnight.`;
        throw new VaultError(429, 'chat_quota_reached', message, { quota, retryAfter });
      }
      const next = { ...usage, count: usage.count + 1 };
      const insert = trx.insertInto('aiUsage').values(next);
      await insert.onConflict((conflict) => conflict.column('userId').doUpdateSet(next)).execute();
      return next;
    });

  return {
    of: async (user) => quotaOf(user, await usageOf(app.db, user)),

    /**
     * Counts one message before it is answered, so that parallel ones cannot slip past the limit.
     * @returns {Promise<() => Promise<unknown>>} gives the message back
     * @throws {VaultError} 429 at the limit
     */
    async take(user) {
      const { date } = await take(user);
      const refund = app.db.updateTable('aiUsage').set((eb) => ({ count: eb('count', '-', 1) }));
      return () => refund.where('userId', '=', user.id).where('date', '=', date).execute();
    },
  };
};
