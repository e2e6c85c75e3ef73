import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  people: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: '$touchSize',
    minWidth: '$touchSize',
    paddingLeft: '$spaceS',
  },
  avatar: {
    alignItems: 'center',
    backgroundColor: '$colorBorder',
    borderColor: '$colorBase',
    borderRadius: '$pillRadius',
    borderWidth: 2,
    height: '$spaceXL',
    justifyContent: 'center',
    marginLeft: -8,
    width: '$spaceXL',
  },
  initial: { color: '#FFFFFF' },
});
