import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  empty: { margin: '$viewOffset' },
  header: { paddingVertical: '$spaceS' },
  restore: { marginLeft: '$spaceS' },
});
