import { Platform } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  canvas: {
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    position: 'absolute',
    right: 0,
    top: 0,
    ...Platform.select({ web: { cursor: 'grab', touchAction: 'none', userSelect: 'none' } }),
  },
  label: { alignItems: 'center', position: 'absolute' },
  tag: {
    backgroundColor: '$colorVeil',
    borderRadius: '$pillRadius',
    maxWidth: '100%',
    paddingHorizontal: 5,
    paddingVertical: 1,
  },
  marked: { backgroundColor: '$colorAccent' },
  controls: { bottom: '$spaceS', position: 'absolute', right: 10 },
});
