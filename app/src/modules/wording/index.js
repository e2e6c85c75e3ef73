import { account } from './account';
import { common } from './common';
import { editor } from './editor';
import { finding } from './finding';
import { integrations } from './integrations';
import { sharing } from './sharing';
import { sync } from './sync';
import { vaults } from './vaults';

/** Everything that the app says to a user, grouped by screen. */
export const WORDS = { ...common, ...account, ...vaults, ...sync, ...editor, ...finding, ...sharing, ...integrations };
