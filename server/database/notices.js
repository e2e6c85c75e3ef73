import { EventEmitter } from 'node:events';

/** Notices inside this process. `forward` sends one on to the others, which `deliver` it. */
export const createNotices = (forward) => {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    deliver: (topic, payload) => emitter.emit(topic, payload),
    publish(topic, payload) {
      emitter.emit(topic, payload);
      forward?.(topic, payload);
    },
    /** @returns {() => void} ends the subscription */
    subscribe(topic, listener) {
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },
  };
};
