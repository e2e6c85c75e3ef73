import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  sheet: { backgroundColor: 'transparent' },
  tabBar: { backgroundColor: '$colorBase', borderColor: '$colorBorder', elevation: 0 },
  tabIcon: { alignItems: 'center', borderRadius: '$pillRadius', height: 28, justifyContent: 'center', width: 52 },
  tabIconFocused: { backgroundColor: '$colorAccent' },
});
