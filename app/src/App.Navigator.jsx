import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useRef } from 'react';

import { linking, placeToReopen } from './App.linking';
import { PUBLIC, SHEETS, SIGNED_IN, SIGNED_OUT } from './App.routes';
import { style } from './App.style';
import { VaultTabs } from './App.Tabs';
import { Boundary, Toast } from './components';
import { useApp } from './contexts';
import { settledPlace, WORDS } from './modules';
import { MemoryService } from './services';
import { token } from './theme';

const Stack = createNativeStackNavigator();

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
  const { lastPlace, session, theme } = useApp();
  const place = useRef({ session: session?.refreshToken, state: placeToReopen(lastPlace) });
  const colors = useMemo(() => navigationTheme(theme), [theme]);

  const handleStateChange = (state) => {
    if (!session || !state) return;
    place.current = { session: session.refreshToken, state: settledPlace(state) };
    MemoryService.write('place', place.current.state).catch(() => {});
  };

  return (
    // Mounted components keep the styles that they were drawn with, so a new theme starts the screens afresh.
    <NavigationContainer
      documentTitle={DOCUMENT_TITLE}
      initialState={session && place.current.session === session.refreshToken ? place.current.state : undefined}
      key={`${theme} ${session?.user.id}`}
      linking={linking}
      onStateChange={handleStateChange}
      theme={colors}
    >
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenLayout={({ children }) => <Boundary>{children}</Boundary>}>
          {screensOf(session ? { ...SIGNED_IN, Vault: VaultTabs } : SIGNED_OUT)}
          {screensOf(PUBLIC)}
        </Stack.Group>
        <Stack.Group
          screenLayout={({ children }) => <Boundary sheet>{children}</Boundary>}
          screenOptions={{ animation: 'fade', contentStyle: style.sheet, presentation: 'containedTransparentModal' }}
        >
          {screensOf(SHEETS)}
        </Stack.Group>
      </Stack.Navigator>
      <Toast />
    </NavigationContainer>
  );
};
