import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  card: { marginVertical: '$spaceS' },
  well: {
    backgroundColor: '$colorBase',
    borderRadius: '$borderRadius',
    gap: '$spaceS',
    padding: '$spaceS',
    paddingLeft: 12,
  },
  secret: { flex: 1, minWidth: 0 },
});
