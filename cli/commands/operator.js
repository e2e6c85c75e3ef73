import { randomBytes } from 'node:crypto';

import { operate } from '../../server/hosting/operator.js';
import { readSettings } from '../../server/settings.js';
import { readSecret } from '../input.js';
import { table } from '../output.js';

const RANDOM_PASSWORD_BYTES = 12;

const asOperator = (work) => operate(readSettings(), work);

export const commands = {
  async users() {
    const users = await asOperator((server) => server.listUsers());
    return { result: users, lines: table(users.map(({ email, plan, createdAt }) => [email, plan, createdAt])) };
  },

  async invite({ days }) {
    const invite = await asOperator((server) => server.invite(days));
    return { result: invite, lines: [invite.code] };
  },

  async 'set-plan'(email, plan) {
    const user = await asOperator((server) => server.setPlan(email, plan));
    return { result: user, lines: [`${user.email} is on the ${user.plan} plan.`] };
  },

  async 'reset-password'(email, { choose }) {
    const password = choose ? await readSecret('Password') : randomBytes(RANDOM_PASSWORD_BYTES).toString('hex');
    const user = await asOperator((server) => server.resetPassword(email, password));
    return choose
      ? { result: { email: user.email }, lines: [`${user.email} has the new password.`] }
      : { result: { email: user.email, password }, lines: [password] };
  },
};
