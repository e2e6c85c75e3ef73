import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  head: { gap: '$spaceS', paddingTop: '$spaceM' },
  avatar: {
    alignItems: 'center',
    backgroundColor: '$colorAccent',
    borderRadius: '$pillRadius',
    height: 64,
    justifyContent: 'center',
    marginBottom: '$spaceS',
    width: 64,
  },
  byline: { columnGap: '$spaceS', flexWrap: 'wrap' },
});
