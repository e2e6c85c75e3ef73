import { applyDeletions } from './deletions.js';
import { pull } from './pull.js';
import { push } from './push.js';
import { startRun } from './run.js';
import { walk } from './walk.js';

/**
 * Syncs a vault and a drive's folder both ways. It can be cut off at any point and run again.
 * @returns {Promise<{ pendingDeletions: number, problems: { path: string, reason: string }[] }>}
 */
export const syncDrive = async (app, connector, drive) => {
  const run = await startRun(app, connector, drive);
  const { files, folders } = await walk(run);
  const waiting = await applyDeletions(run, await pull(run, files), connector);
  // Until the user has answered, this may be the wrong drive to write to.
  if (waiting.length === 0) await push(run, folders);
  return { pendingDeletions: waiting.length, problems: [...run.problems.values()] };
};
