import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  benefits: { gap: '$spaceM' },
  tile: {
    alignItems: 'center',
    backgroundColor: '$colorAccent',
    borderRadius: '$borderRadius',
    height: 36,
    justifyContent: 'center',
    width: 36,
  },
  actions: { gap: '$spaceS' },
});
