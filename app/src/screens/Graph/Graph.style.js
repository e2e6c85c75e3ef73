import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  reach: {
    alignSelf: 'center',
    gap: '$spaceXS',
    maxWidth: '$sheetWidth',
    paddingHorizontal: '$viewOffset',
    width: '100%',
  },
});
