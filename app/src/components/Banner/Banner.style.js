import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: '$colorBorder',
    borderRadius: '$borderRadius',
    flexDirection: 'row',
    gap: '$spaceS',
    minHeight: '$touchSize',
    paddingHorizontal: 12,
    paddingVertical: '$spaceS',
  },
  accent: { backgroundColor: '$colorAccent' },
  text: { flex: 1 },
});
