import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useRef } from 'react';

import { linkingFor, placeToReopen } from './App.linking';
import { PUBLIC, SHEETS, SIGNED_IN, SIGNED_OUT } from './App.routes';
import { style } from './App.style';
import { VaultTabs } from './App.Tabs';
import { Boundary, Toast } from './components';
import { useApp, useSyncNews } from './contexts';
import { settledPlace, WORDS } from './modules';
import { token } from './theme';

const Stack = createNativeStackNavigator();

const QUIET_AFTER_MS = 1500;
const DOCUMENT_TITLE = { formatter: () => WORDS.appName };

const navigationTheme = (theme) => ({
  ...DefaultTheme,
  dark: theme === 'dark',
  colors: {
    ...DefaultTheme.colors,
    background: token('$colorBase'),
    border: token('$colorBorder'),
    card: token('$colorBase'),
    primary: token('$colorContent'),
    text: token('$colorContent'),
  },
});

const screensOf = (screens) =>
  Object.entries(screens).map(([name, component]) => <Stack.Screen component={component} key={name} name={name} />);

export const Navigator = () => {
  const { lastPlace, memory, session, theme } = useApp();
  const navigation = useNavigationContainerRef();
  const place = useRef(placeToReopen(lastPlace));
  const signedIn = Boolean(session);
  const linking = useMemo(() => linkingFor(signedIn ? 'Vaults' : 'SignIn'), [signedIn]);
  const colors = useMemo(() => navigationTheme(theme), [theme]);

  useSyncNews(navigation);

  const handleStateChange = () => {
    if (!navigation.isReady()) return;
    place.current = settledPlace(navigation.getRootState());
    memory?.write('place', place.current);

    const { name, params } = place.current.routes.at(-1);
    if (name === 'Editor') memory.write('lastNote', { noteId: params.noteId, vaultId: params.vaultId });
  };

  useEffect(() => {
    if (!signedIn) return undefined;
    // Fetched in a quiet moment, so that neither the launch nor the first note waits for the editor.
    const timer = setTimeout(() => SIGNED_IN.Editor.preload().catch(() => {}), QUIET_AFTER_MS);

    return () => clearTimeout(timer);
  }, [signedIn]);

  return (
    // Mounted components keep the styles that they were drawn with, so a new theme starts the screens afresh.
    <NavigationContainer
      documentTitle={DOCUMENT_TITLE}
      initialState={place.current}
      key={theme}
      linking={linking}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
      ref={navigation}
      theme={colors}
    >
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenLayout={({ children }) => <Boundary>{children}</Boundary>}>
          {screensOf(signedIn ? { ...SIGNED_IN, Vault: VaultTabs } : SIGNED_OUT)}
          {screensOf(PUBLIC)}
        </Stack.Group>
        <Stack.Group
          screenLayout={({ children }) => <Boundary sheet>{children}</Boundary>}
          // A Sheet moves itself. iOS would drop a share sheet that was opened while this one was still leaving.
          screenOptions={{ animation: 'none', contentStyle: style.sheet, presentation: 'containedTransparentModal' }}
        >
          {screensOf(SHEETS)}
        </Stack.Group>
      </Stack.Navigator>
      <Toast />
    </NavigationContainer>
  );
};
