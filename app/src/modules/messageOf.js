import { WORDS } from './wording';

/** The sentence to show for an error. The server's and core's refusals already name their cause. */
export const messageOf = (error) =>
  error?.code === 'offline' ? WORDS.errors.offline : error?.message || WORDS.errors.unknown;
