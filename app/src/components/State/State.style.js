import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    flexGrow: 1,
    gap: '$spaceS',
    justifyContent: 'center',
    maxWidth: 400,
    paddingHorizontal: '$spaceM',
    paddingVertical: '$spaceXL',
    width: '100%',
  },
  badge: {
    alignItems: 'center',
    backgroundColor: '$colorAccent',
    borderRadius: '$pillRadius',
    height: 64,
    justifyContent: 'center',
    marginBottom: '$spaceS',
    width: 64,
  },
  actions: { gap: '$spaceS', marginTop: '$spaceM' },
});
