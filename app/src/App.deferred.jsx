import { useEffect, useState } from 'react';

import { WORDS } from './modules';

/**
 * A screen whose code is fetched when it is first opened, or by `preload()`. React.lazy would not do: it holds back
 * even a fetched screen for 300 ms, and never tries again after a failure.
 * @param {string} name the screen's export
 * @param {() => Promise<object>} load
 */
export const deferred = (name, load) => {
  let Loaded;
  const preload = async () => (Loaded = (await load())[name]);

  const Deferred = (props) => {
    const [{ error, Screen }, setState] = useState({ Screen: Loaded });

    useEffect(() => {
      if (Screen) return;
      preload().then(
        () => setState({ Screen: Loaded }),
        (cause) => setState({ error: new Error(WORDS.errors.notFetched, { cause }) }),
      );
    }, [Screen]);

    if (error) throw error;

    return Screen ? <Screen {...props} /> : null;
  };

  return Object.assign(Deferred, { preload });
};
