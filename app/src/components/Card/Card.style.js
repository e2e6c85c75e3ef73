import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  card: { gap: '$spaceS' },
});
