import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  create: { marginTop: '$spaceM' },
  revoke: { marginLeft: '$spaceS' },
});
