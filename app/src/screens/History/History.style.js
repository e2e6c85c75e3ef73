import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: 360 },
  fill: { flex: 1, minWidth: 0 },
  footer: { gap: '$spaceS', padding: '$viewOffset', paddingTop: '$spaceS' },
  rule: { marginTop: '$spaceM' },
});
