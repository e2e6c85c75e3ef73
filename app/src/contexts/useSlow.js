import { useState } from 'react';

import { useLater } from './useLater';

const SLOW_MS = 250;

/** Whether a wait has lasted long enough for a spinner to be more than a flicker. */
export const useSlow = () => {
  const [isSlow, setIsSlow] = useState(false);
  useLater(!isSlow, SLOW_MS, () => setIsSlow(true));

  return isSlow;
};
