import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  footer: { borderColor: '$colorRule', borderTopWidth: '$borderWidth', gap: '$spaceS', padding: '$viewOffset' },
  header: { paddingTop: '$spaceS' },
  noFolders: { paddingVertical: '$spaceS' },
});
