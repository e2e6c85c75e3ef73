import { useEffect, useState } from 'react';

import { LoadingState, Screen } from '../../../components';

const PATIENCE_MS = 250;

/** A note is usually read within a few frames, and a spinner for that long would only flicker and delay it. */
export const Opening = () => {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  return isSlow ? (
    <Screen>
      <LoadingState />
    </Screen>
  ) : null;
};
