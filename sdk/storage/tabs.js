/**
 * How replicas that share one storage take turns and tell each other of changes.
 * @typedef {object} Tabs
 * @property {<T>(name: string, work: () => Promise<T>) => Promise<T>} lock
 * @property {(name: string, listener: (message: object) => void) => { post: Function, close: Function }} join
 */

/** Named locks within one JavaScript process, granted in the order asked. */
export const createLocks = () => {
  const tails = new Map();
  return (name, work) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(work);
    const tail = result.catch(() => {}).then(() => tails.get(name) === tail && tails.delete(name));
    tails.set(name, tail);
    return result;
  };
};

/** @returns {Tabs} */
export const createBrowserTabs = () => ({
  lock: (name, work) => navigator.locks.request(name, work),
  join(name, listener) {
    const channel = new BroadcastChannel(name);
    channel.onmessage = ({ data }) => listener(data);
    return { post: (message) => channel.postMessage(message), close: () => channel.close() };
  },
});
