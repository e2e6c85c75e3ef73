import { useFonts } from 'expo-font';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigator } from './App.Navigator';
import { AppProvider, NoticeProvider } from './contexts';
import { applyTheme, FONTS } from './theme';

applyTheme('light');

export const App = () => {
  // With a font missing, the system's own is better than no notes.
  const [fontsLoaded, fontError] = useFonts(FONTS);

  return (
    <SafeAreaProvider>
      <NoticeProvider>
        <AppProvider>{(fontsLoaded || fontError) && <Navigator />}</AppProvider>
      </NoticeProvider>
    </SafeAreaProvider>
  );
};
