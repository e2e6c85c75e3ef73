import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  fill: { flex: 1 },
  thread: { flexGrow: 1, gap: '$spaceL', paddingHorizontal: '$viewOffset', paddingVertical: '$spaceS' },
  exchange: { gap: 12 },
  question: {
    alignSelf: 'flex-end',
    backgroundColor: '$colorContent',
    borderBottomRightRadius: '$spaceXS',
    borderRadius: 20,
    marginLeft: '$spaceXXL',
    paddingHorizontal: '$spaceM',
    paddingVertical: 10,
  },
  waiting: { gap: '$spaceS' },
  answer: { gap: '$spaceS' },
  source: {
    alignItems: 'center',
    backgroundColor: '$colorBorder',
    borderRadius: '$borderRadius',
    flexDirection: 'row',
    gap: 10,
    minHeight: '$touchSize',
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  number: { backgroundColor: '$colorAccent', borderRadius: '$pillRadius', minWidth: 25, padding: 3 },
  composer: { gap: '$spaceS', paddingHorizontal: '$viewOffset', paddingVertical: '$spaceS' },
});
