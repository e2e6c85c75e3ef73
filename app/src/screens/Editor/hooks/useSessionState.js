import { useSyncExternalStore } from 'react';

/** One value of an open note's state. Each part of the screen takes only its own, so a keystroke redraws little. */
export const useSessionState = (session, select) =>
  useSyncExternalStore(session.subscribe, () => select(session.getState()));
