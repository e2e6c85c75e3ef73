import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  create: { marginVertical: '$spaceS' },
  revoke: { marginLeft: '$spaceS' },
});
