import { setImmediate as breathe, setTimeout as sleep } from 'node:timers/promises';

import { openView } from './view.js';
import { VaultError } from '../../core/errors.js';

const BATCH_WRITES = 200;
const ENOUGH_WRITES = 8;
const LINGER_MS = 1;

/** Waits while uploads keep arriving. A commit holds up every other request, so fuller ones win. */
const gather = async (queue) => {
  for (let seen = 0; seen < queue.length && queue.length < ENOUGH_WRITES;) {
    seen = queue.length;
    await sleep(LINGER_MS);
    await breathe();
  }
};

/**
 * Lets the uploads that one client has in flight share a commit, and so one wait for the disk.
 * @returns {(request: object, path: string, work: (view: object) => Promise<T>) => Promise<T>} resolves once stored.
 *   The others go on when `work` is refused, so it must refuse before it changes anything.
 * @template T
 */
export const createBatches = (app) => {
  const queues = new Map();

  const attempt = async (draft, batch) => {
    const view = await openView(draft);
    await draft.load({ paths: batch.map(({ path }) => path).filter(Boolean) });
    const answers = [];
    for (const { work, resolve, reject } of batch) {
      try {
        const value = await work(view);
        answers.push(() => resolve(value));
      } catch (error) {
        if (!(error instanceof VaultError)) throw error;
        answers.push(() => reject(error));
      }
    }
    return answers;
  };

  const drain = async (key, { actor, vault }) => {
    const queue = queues.get(key);
    for (await breathe(); queue.length > 0; await breathe()) {
      await gather(queue);
      const batch = queue.splice(0, BATCH_WRITES);
      await app.writer
        .write(actor, vault.id, (draft) => attempt(draft, batch))
        .then(
          (answers) => answers.forEach((answer) => answer()),
          (error) => batch.forEach(({ reject }) => reject(error)),
        );
    }
    queues.delete(key);
  };

  return (request, path, work) =>
    new Promise((resolve, reject) => {
      const key = `${request.vault.id} ${request.actor.deviceId}`;
      if (!queues.has(key)) {
        queues.set(key, []);
        drain(key, request);
      }
      queues.get(key).push({ path, work, resolve, reject });
    });
};
