import { useRef, useState } from 'react';

/**
 * Tracks something that a user starts. `run` never rejects, and ignores a second tap while it is busy.
 * @returns {{ busy: boolean, error?: Error, reset: () => void, run: (...input) => Promise<any> }}
 */
export const useTask = (task) => {
  const [state, setState] = useState({ busy: false });
  const running = useRef(false);

  const run = async (...input) => {
    if (running.current) return undefined;
    running.current = true;
    setState({ busy: true });
    try {
      const result = await task(...input);
      setState({ busy: false });

      return result;
    } catch (error) {
      setState({ busy: false, error });

      return undefined;
    } finally {
      running.current = false;
    }
  };

  return { ...state, reset: () => setState(({ busy }) => ({ busy })), run };
};
