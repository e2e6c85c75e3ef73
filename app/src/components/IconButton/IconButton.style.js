import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  target: {
    alignItems: 'center',
    borderRadius: '$pillRadius',
    justifyContent: 'center',
    minHeight: '$touchSize',
    minWidth: '$touchSize',
  },
  disabled: { opacity: 0.4 },
  disc: {
    alignItems: 'center',
    borderRadius: '$pillRadius',
    height: '$spaceXL',
    justifyContent: 'center',
    width: '$spaceXL',
  },

  accent: { backgroundColor: '$colorAccent' },
  floating: { backgroundColor: '$colorAccent', height: '$buttonLargeHeight', width: '$buttonLargeHeight' },
  primary: { backgroundColor: '$colorContent' },
  quiet: { backgroundColor: '$colorBorder' },
});
