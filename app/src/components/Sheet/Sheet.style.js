import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  veil: { backgroundColor: '$colorVeil', flex: 1, overflow: 'hidden' },
  stage: { flex: 1, justifyContent: 'flex-end', paddingTop: '$spaceL' },
  centred: { alignItems: 'center', justifyContent: 'center', paddingBottom: '$spaceL' },
  outside: { bottom: 0, left: 0, position: 'absolute', right: 0, top: 0 },
  sheet: {
    backgroundColor: '$colorBase',
    borderColor: '$colorRule',
    borderTopWidth: '$borderWidth',
    flexShrink: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  dialog: {
    borderRadius: '$spaceM',
    borderWidth: '$borderWidth',
    paddingHorizontal: '$spaceS',
    paddingBottom: '$spaceS',
    width: '$sheetWidth',
  },
  tall: { flexBasis: 600 },
  close: { alignSelf: 'center' },
  gutter: { paddingHorizontal: '$viewOffset' },
  scroller: { flexGrow: 0 },
  content: { paddingBottom: '$spaceM', paddingHorizontal: '$viewOffset' },
  footer: { gap: '$spaceS', padding: '$viewOffset', paddingTop: '$spaceS' },
});
