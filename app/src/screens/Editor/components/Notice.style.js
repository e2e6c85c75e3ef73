import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  notice: { marginHorizontal: '$viewOffset', marginVertical: '$spaceXS' },
});
