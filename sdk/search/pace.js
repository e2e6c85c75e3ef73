const SLICE_MS = 6;

/** Gives a function to await between small pieces of work. After a few milliseconds of them it lets the screen draw. */
export const createPace = (signal) => {
  let since = Date.now();
  return async () => {
    if (Date.now() - since >= SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      since = Date.now();
    }
    if (signal.aborted) throw new Error('Indexing was stopped.');
  };
};
