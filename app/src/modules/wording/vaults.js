export const vaults = {};
