import { createLocks } from '../../storage/tabs.js';

/** What Web Locks and BroadcastChannel give the tabs of one browser, within this process. */
export const createTabs = () => {
  const members = new Set();
  return {
    lock: createLocks(),
    join(name, listener) {
      const self = { name, listener };
      members.add(self);
      const post = (message) => {
        for (const other of members)
          if (other !== self && other.name === name) queueMicrotask(() => other.listener(message));
      };
      return { post, close: () => members.delete(self) };
    },
  };
};
