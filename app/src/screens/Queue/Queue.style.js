import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  header: { paddingTop: '$spaceS' },
  card: { marginTop: '$spaceS' },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: '$spaceS', padding: '$viewOffset' },
  button: { flexGrow: 1 },
});
