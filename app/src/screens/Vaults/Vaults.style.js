import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: '$spaceS' },
  shortcut: { flex: 1, justifyContent: 'space-between', minHeight: 104 },
  label: { gap: 6 },
  shrink: { flexShrink: 1 },
  offer: { marginTop: '$spaceM' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: '$spaceXS' },
  vault: { flexGrow: 1 },
  add: {
    alignItems: 'center',
    backgroundColor: '$colorBase',
    borderColor: '$colorRule',
    borderStyle: 'dashed',
    borderWidth: '$borderWidth',
    justifyContent: 'center',
  },
  menu: { position: 'absolute', right: '$spaceS', top: 10 },
});
