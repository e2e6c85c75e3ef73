import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  header: { gap: '$spaceS' },
  footer: { gap: '$spaceS', padding: '$viewOffset', paddingTop: '$spaceS' },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: '$spaceS' },
  choice: { flexGrow: 1 },
});
