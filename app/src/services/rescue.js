/** A phone tells an app that it is leaving and gives it time to save, so there is nothing to rescue. */
export const rescue = { clear: () => {}, guard: () => () => {}, recover: async () => {} };
