import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  link: { backgroundColor: '$colorAccent' },
});
