import { Platform } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  header: { left: 0, position: 'absolute', right: 0, top: 0, zIndex: 1 },
  fill: { bottom: 0, left: 0, position: 'absolute', right: 0, top: 0 },
  // Android draws no blur here, so text would show through a veil.
  veil: { backgroundColor: Platform.OS === 'android' ? '$colorBase' : '$colorVeil' },
  bar: { height: '$headerHeight', paddingHorizontal: 10 },
  // Both sides start from room for two buttons, which centres the middle unless one of them needs more.
  side: { flexGrow: 1, flexShrink: 0, minWidth: '$touchSize' },
  middle: { flexShrink: 1, paddingHorizontal: '$spaceXS' },
  actions: { justifyContent: 'flex-end' },
});
