/** Settings under which Pro accounts do not start the model. */
export const NO_EMBEDDING = { MDVAULT_EMBED_DELAY_MS: '86400000' };
