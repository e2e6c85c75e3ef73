import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  title: { justifyContent: 'center', minHeight: '$touchSize', minWidth: 120 },
});
