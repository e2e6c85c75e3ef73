import { useCallback, useEffect, useRef, useState } from 'react';

import { useLoad } from '../../../contexts';

/**
 * `useLoad` for a question that changes as it is typed: `ask(signal)` is cancelled by the next, and the last answer or
 * error stays until the next one is in, so that the screen does not blink.
 */
export const useAnswer = (ask) => {
  const asking = useRef();
  const [last, setLast] = useState({});

  const load = useCallback(() => {
    asking.current?.abort();
    asking.current = new AbortController();

    return ask(asking.current.signal);
  }, [ask]);
  const { data, error, loading, reload } = useLoad(load);

  useEffect(() => () => asking.current?.abort(), []);
  if (!loading && (data !== last.data || error !== last.error)) setLast({ data, error });

  return { ...last, loading, reload };
};
