import { useEffect, useMemo, useRef, useState } from 'react';

import { useToast } from './notices';
import { HostService, MemoryService } from '../services';

const DEFAULT_SETTINGS = { theme: 'system' };

/** The stored session and settings, and the only ways to change them. `settings` is undefined until they are read. */
export const useDeviceMemory = () => {
  const { toastError } = useToast();
  const [state, setState] = useState({});
  const latest = useRef(state);

  useEffect(() => {
    const load = async () => {
      const [session, settings] = await Promise.all(['session', 'settings'].map(MemoryService.read));
      latest.current = { session, settings: { ...DEFAULT_SETTINGS, ...settings } };
      setState(latest.current);
    };
    load();

    return HostService.onOtherWindow(load);
  }, []);

  const actions = useMemo(() => {
    const set = (name, value) => {
      latest.current = { ...latest.current, [name]: value };
      setState(latest.current);
      MemoryService.write(name, value).catch(toastError);
    };
    const changeSettings = (changes) => set('settings', { ...latest.current.settings, ...changes });
    // An answer for an earlier session may arrive late, and must not touch the one that followed it.
    const isCurrent = ({ refreshToken }) => latest.current.session?.refreshToken === refreshToken;

    return {
      changeSettings,
      startSession: (session) => {
        changeSettings({ expiredEmail: undefined, server: session.server });
        set('session', session);
      },
      updateSession: (session, changes) => {
        const next = { ...latest.current.session, ...changes };
        if (isCurrent(session) && JSON.stringify(next) !== JSON.stringify(latest.current.session)) set('session', next);
      },
      endSession: (session, { expired = false } = {}) => {
        if (!isCurrent(session)) return;
        if (expired) changeSettings({ expiredEmail: session.user.email, server: session.server });
        set('session', undefined);
      },
    };
  }, [toastError]);

  return { ...state, actions };
};
