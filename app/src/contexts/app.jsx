import PropTypes from 'prop-types';
import { createContext, Fragment, useContext, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useToast } from './notices';
import { useAccount } from './useAccount';
import { useDeviceMemory } from './useDeviceMemory';
import { WORDS } from '../modules';
import { HostService } from '../services';
import { applyTheme, token } from '../theme';

const AppContext = createContext();

const useTheme = (choice) => {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = choice === 'system' ? system : choice;

  // Styles must be recomputed before the children draw, which an effect would be too late for.
  useMemo(() => applyTheme(theme), [theme]);
  useEffect(() => {
    HostService.paintBackdrop(token('$colorBase'), theme);
  }, [theme]);
  useEffect(() => {
    HostService.followTheme(choice);
  }, [choice]);

  return theme;
};

/** Shows its children once the stored session and its notes are open, afresh for each account. */
export const AppProvider = ({ children, renderFailure }) => {
  const { actions, session, settings } = useDeviceMemory();
  const { account, error, retry } = useAccount(session, actions);
  const { toast } = useToast();
  const theme = useTheme(settings?.theme ?? 'system');

  useEffect(() => {
    HostService.keepForOffline((update) => toast(WORDS.updateReady, { label: WORDS.reload, onPress: update }));
  }, [toast]);

  useEffect(
    () => account?.billing.onChange((plan) => actions.updateSession(session, { user: { ...session.user, plan } })),
    [account, actions, session],
  );

  const value = useMemo(
    () => ({
      ...account,
      changeSettings: actions.changeSettings,
      session,
      settings,
      setUser: (user) => actions.updateSession(session, { user }),
      startSession: actions.startSession,
      theme,
      user: session?.user,
    }),
    [account, actions, session, settings, theme],
  );

  if (error) return renderFailure({ error, retry });
  if (!settings || (session && !account)) return null;

  return (
    <AppContext value={value}>
      <Fragment key={session?.refreshToken}>{children}</Fragment>
    </AppContext>
  );
};

AppProvider.propTypes = { children: PropTypes.node, renderFailure: PropTypes.func.isRequired };

/**
 * `theme`, `settings`, `changeSettings(changes)` and `startSession({ server, accessToken, refreshToken, user })`.
 * When signed in, also `session`, `user`, `client`, `replica`, `billing`, `memory`, `setUser(user)`, and `signOut()`
 * and `deleteAccount(password)`, which both erase the account's notes from this device.
 */
export const useApp = () => useContext(AppContext);
