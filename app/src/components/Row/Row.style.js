import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  body: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 12, minHeight: 56, paddingVertical: '$spaceS' },
  settings: { gap: '$spaceM' },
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
  line: { gap: '$spaceS' },
  title: { flex: 1 },
});
