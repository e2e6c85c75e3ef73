import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: '$spaceL', paddingHorizontal: '$viewOffset' },
});
