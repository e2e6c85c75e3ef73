import { useCallback, useEffect, useRef, useState } from 'react';

import { useApp } from './app';

/**
 * Like useState, but kept for the account between launches. A key that starts with a vault's id is erased with the
 * vault. The key must not change. A value that is set after the screen has closed is still kept.
 */
export const useRemembered = (key, initial) => {
  const { memory } = useApp();
  const [value, setValue] = useState(initial);
  const latest = useRef({ isSet: false, value });

  useEffect(() => {
    memory.read(key).then((stored) => {
      if (stored !== undefined && !latest.current.isSet) setValue((latest.current.value = stored));
    });
  }, [key, memory]);

  const remember = useCallback(
    (next) => {
      latest.current = { isSet: true, value: typeof next === 'function' ? next(latest.current.value) : next };
      setValue(latest.current.value);
      memory.write(key, latest.current.value);
    },
    [key, memory],
  );

  return [value, remember];
};
