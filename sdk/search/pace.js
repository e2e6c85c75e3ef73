const SLICE_MS = 6;
const HOLD_MS = 700;

/**
 * Gives a function to await between small pieces of work. After a few milliseconds of them it lets the screen draw, and
 * for a moment after each call of its `hold` it waits.
 */
export const createPace = (signal) => {
  let since = performance.now();
  let heldUntil = 0;

  const pace = async () => {
    for (let now; (now = performance.now()) < heldUntil || now - since >= SLICE_MS; since = performance.now())
      await new Promise((resolve) => setTimeout(resolve, Math.max(0, heldUntil - now)));
    if (signal.aborted) throw new Error('Indexing was stopped.');
  };
  return Object.assign(pace, { hold: () => void (heldUntil = performance.now() + HOLD_MS) });
};
