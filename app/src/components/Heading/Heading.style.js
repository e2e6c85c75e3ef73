import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  heading: { gap: '$spaceS', marginBottom: '$spaceS' },
  section: { marginTop: '$spaceM' },
  text: { flex: 1 },
});
