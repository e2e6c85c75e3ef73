import { useCallback, useEffect, useState } from 'react';

/**
 * Loads something for a screen, and again whenever `load` changes, so wrap it in useCallback.
 * `reload` keeps the old data on screen meanwhile. A late answer to an older call is dropped.
 * @returns {{ data?: any, error?: Error, loading: boolean, reload: () => void }}
 */
export const useLoad = (load) => {
  const [round, setRound] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!load) return undefined;
    let current = true;
    Promise.resolve()
      .then(load)
      .then(
        (data) => current && setResult({ data, load, round }),
        (error) => current && setResult({ error, load, round }),
      );

    return () => {
      current = false;
    };
  }, [load, round]);

  const reload = useCallback(() => setRound((last) => last + 1), []);
  const { data, error, round: answered } = result.load === load ? result : {};
  const loading = answered !== round;

  return { data, error: loading ? undefined : error, loading, reload };
};
