import { Platform } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  header: { left: 0, position: 'absolute', right: 0, top: 0, zIndex: 1 },
  fill: { bottom: 0, left: 0, position: 'absolute', right: 0, top: 0 },
  // Android draws no blur here, so text would show through a veil.
  veil: { backgroundColor: Platform.OS === 'android' ? '$colorBase' : '$colorVeil' },
  bar: { height: '$headerHeight', paddingHorizontal: 10 },
  side: { flexGrow: 1, minWidth: '$touchSize' },
  actions: { justifyContent: 'flex-end' },
  // Equal sides centre the title. When room is short, the left one gives way first.
  balanced: { flexBasis: '$touchSize * 2', flexShrink: 10_000 },
  twoButtons: { minWidth: '$touchSize * 2' },
  title: { flexShrink: 1, paddingHorizontal: '$spaceXS' },
});
