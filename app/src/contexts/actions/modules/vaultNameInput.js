import { LIMITS } from 'markdown-vault/core/limits.js';

export const VAULT_NAME_INPUT = { maxLength: LIMITS.vaultNameLength };
