import { useFonts } from 'expo-font';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigator } from './App.Navigator';
import { ErrorState } from './components';
import { AppProvider, NoticeProvider } from './contexts';
import { WORDS } from './modules';
import { applyTheme, FONTS } from './theme';

applyTheme('light');

const renderFailure = ({ error, retry }) => <ErrorState error={error} onRetry={retry} title={WORDS.sync.cannotOpen} />;

export const App = () => {
  // With a font missing, the system's own is better than no notes.
  const [fontsLoaded, fontError] = useFonts(FONTS);

  return (
    <SafeAreaProvider>
      <NoticeProvider>
        <AppProvider renderFailure={renderFailure}>{(fontsLoaded || fontError) && <Navigator />}</AppProvider>
      </NoticeProvider>
    </SafeAreaProvider>
  );
};
