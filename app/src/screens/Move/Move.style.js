import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  field: { marginBottom: '$spaceS', marginHorizontal: '$viewOffset' },
});
