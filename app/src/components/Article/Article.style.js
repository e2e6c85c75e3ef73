import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  head: { gap: '$spaceXS', paddingBottom: '$spaceS', paddingTop: '$spaceM' },
  block: { flexDirection: 'row', paddingVertical: '$spaceS' },
  item: { paddingVertical: 3 },
  marker: { minWidth: '$spaceL', paddingRight: '$spaceXS' },
  task: { paddingTop: 3, width: 28 },
  prose: { lineHeight: 26 },
  heading: { marginTop: '$spaceS' },
  listing: { backgroundColor: '$colorBorder', borderRadius: '$borderRadius', overflow: 'hidden', padding: '$spaceM' },
  picture: { borderRadius: '$borderRadius', width: '100%' },
  rule: { backgroundColor: '$colorRule', height: '$borderWidth', marginVertical: '$spaceS' },

  quote: { borderColor: '$colorRule', borderLeftWidth: 3, paddingLeft: '$spaceM' },
  callout: {
    backgroundColor: '$colorBorder',
    borderColor: '$colorUnderline',
    borderLeftWidth: 3,
    paddingHorizontal: '$spaceM',
  },
  frameStart: { marginTop: '$spaceS' },
  frameEnd: { marginBottom: '$spaceS' },

  // A wide table runs off the screen, which shows that there is more of it.
  toEdge: { marginRight: -16 },
  table: { paddingRight: '$viewOffset' },
  headRow: { backgroundColor: '$colorBorder' },
  row: { borderBottomWidth: '$borderWidth', borderColor: '$colorRule', flexDirection: 'row' },
  cell: { paddingHorizontal: '$spaceS', paddingVertical: '$spaceS' },
  right: { textAlign: 'right' },

  code: {
    backgroundColor: '$colorBorder',
    color: '$colorContent',
    fontFamily: '$fontCode',
    fontSize: '$fontSizeCaption',
  },
  done: { color: '$colorContentLight' },
  em: { fontStyle: 'italic' },
  label: { color: '$colorContentLight' },
  link: { textDecorationLine: 'underline' },
  mark: { backgroundColor: '$colorAccent', color: '$colorOnAccent' },
  s: { textDecorationLine: 'line-through' },
  strong: { fontFamily: '$fontTextBold' },
  tag: { color: '$colorContentLight', fontFamily: '$fontTextBold' },
});
