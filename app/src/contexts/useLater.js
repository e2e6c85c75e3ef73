import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Runs `work` once `isDue` has held for `ms` with the screen in view. Due whenever a load has ended, it polls. */
export const useLater = (isDue, ms, work) => {
  const isWaiting = useIsFocused() && Boolean(isDue);
  const handleTime = useEffectEvent(work);

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => handleTime(), ms);

    return () => clearTimeout(timer);
  }, [isWaiting, ms]);
};
