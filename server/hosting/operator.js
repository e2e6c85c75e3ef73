import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { VaultError } from '../../core/errors.js';
import { createInvite } from '../accounts/admission.js';
import { setPassword } from '../accounts/passwords.js';
import { userOf } from '../accounts/present.js';
import { changeUser, liveUsers, userByEmail } from '../accounts/users.js';
import { openDatabase, SQLITE_FILE } from '../database/open.js';
import { createJobs } from '../jobs/jobs.js';

const DAY_MS = 24 * 60 * 60_000;

/** A command run in the wrong folder must not quietly make a second, empty server there. */
export const requireData = ({ databaseUrl, dataFolder }) => {
  if (databaseUrl || existsSync(join(dataFolder, SQLITE_FILE))) return;
  throw new VaultError(
    404,
    'no_data',
    `No server keeps its data in ${dataFolder}. Set MDVAULT_DATA as the server has it.`,
  );
};

/** Runs `work` with what an operator can do, straight on the database, whether or not the server is running. */
export const operate = async (settings, work) => {
  requireData(settings);
  const { db, close } = await openDatabase(settings, console);
  const timestamp = (aheadMs = 0) => new Date(Date.now() + aheadMs).toISOString();
  const jobs = createJobs({ db, timestamp, log: console });

  const change = async (email, topic, apply) => {
    const user = await userByEmail(db, email);
    if (!user) throw new VaultError(404, 'not_found', `No account has the e-mail ${email}.`);
    const changed = await apply(user.id);
    await jobs.enqueue(db, [{ kind: 'announce', key: `${topic} ${user.id}`, ownerId: user.id, payload: { topic } }]);
    return userOf(changed);
  };

  try {
    return await work({
      listUsers: async () => (await liveUsers(db).orderBy('createdAt').execute()).map(userOf),
      invite: (days) => createInvite(db, timestamp(days * DAY_MS)),
      setPlan: (email, plan) => change(email, 'account', (id) => changeUser(db, id, { plan })),
      resetPassword: (email, password) => change(email, 'revoked', (id) => setPassword(db, id, password)),
    });
  } finally {
    await close();
  }
};
