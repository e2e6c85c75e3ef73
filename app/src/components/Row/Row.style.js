import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  body: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 12, minHeight: 56, paddingVertical: '$spaceS' },
  settings: { gap: '$spaceM', paddingVertical: 10 },
  badge: {
    alignItems: 'center',
    backgroundColor: '$colorBorder',
    borderRadius: '$pillRadius',
    height: '$spaceXXL',
    justifyContent: 'center',
    width: '$spaceXXL',
  },
  tile: { borderRadius: '$borderRadius', height: 36, width: 36 },
  accent: { backgroundColor: '$colorAccent' },
  rule: {
    backgroundColor: '$colorBorder',
    bottom: 0,
    height: '$borderWidth',
    left: 52,
    position: 'absolute',
    right: 0,
  },
  line: { gap: '$spaceS' },
  title: { flex: 1 },
});
