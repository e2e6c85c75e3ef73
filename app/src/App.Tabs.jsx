import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DEFERRED_TABS } from './App.routes';
import { style } from './App.style';
import { Boundary, Icon, Text } from './components';
import { useWide } from './contexts';
import { GLYPHS, WORDS } from './modules';
import { Vault } from './screens';

const Tabs = createBottomTabNavigator();

const SCREENS = { Notes: Vault, ...DEFERRED_TABS };
const ICONS = { Chat: GLYPHS.chat, Graph: GLYPHS.graph, Notes: GLYPHS.notes, Search: GLYPHS.search };
const BAR_HEIGHT = 60;
const LABEL_FONT_SCALE = 1.3;

const optionsFor = (name) => ({
  title: WORDS.tabs[name],
  tabBarAccessibilityLabel: WORDS.tabs[name],
  tabBarIcon: ({ focused }) => (
    <View style={[style.tabIcon, focused && style.tabIconFocused]}>
      <Icon color={focused ? 'onAccent' : 'muted'} name={ICONS[name]} />
    </View>
  ),
  tabBarLabel: ({ focused }) => (
    <Text bold color={focused ? 'content' : 'muted'} maxFontSizeMultiplier={LABEL_FONT_SCALE} size="tiny">
      {WORDS.tabs[name]}
    </Text>
  ),
});

/** One vault's tabs: along the bottom on a phone, down the left side on a wide window. */
export const VaultTabs = ({ route }) => {
  const { vaultId } = route.params;
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();

  return (
    <Tabs.Navigator
      key={vaultId}
      screenLayout={({ children }) => <Boundary>{children}</Boundary>}
      screenOptions={{
        headerShown: false,
        tabBarActiveBackgroundColor: 'transparent',
        tabBarLabelPosition: 'below-icon',
        tabBarPosition: wide ? 'left' : 'bottom',
        tabBarStyle: [style.tabBar, !wide && { height: BAR_HEIGHT + bottom }],
        tabBarVariant: wide ? 'material' : 'uikit',
      }}
    >
      {Object.entries(SCREENS).map(([name, component]) => (
        <Tabs.Screen
          component={component}
          initialParams={{ vaultId }}
          key={name}
          name={name}
          options={optionsFor(name)}
        />
      ))}
    </Tabs.Navigator>
  );
};

VaultTabs.propTypes = { route: PropTypes.object.isRequired };
