import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: '$spaceS', paddingBottom: '$spaceXS', paddingHorizontal: '$viewOffset' },
  indexing: { gap: '$spaceXS' },
  problem: {
    backgroundColor: '$colorBorder',
    borderRadius: '$borderRadius',
    gap: '$spaceS',
    marginTop: '$spaceXS',
    paddingLeft: 12,
    paddingVertical: '$spaceXS',
  },

  suggestionRow: { flexGrow: 0, flexShrink: 0 },
  suggestions: { gap: 6, paddingHorizontal: '$viewOffset' },

  state: { flexGrow: 1, paddingBottom: '$spaceL', paddingHorizontal: '$viewOffset' },
  recent: { columnGap: 6, flexWrap: 'wrap', marginTop: '-1 * $spaceXS' },
  headingAction: { marginRight: -10, marginVertical: -9 },

  count: { paddingBottom: '$spaceXS', paddingTop: '$spaceS' },
  result: { borderBottomWidth: '$borderWidth', borderColor: '$colorBorder', gap: '$spaceXS', paddingVertical: 12 },
  place: { gap: '$spaceXS' },
  mark: { backgroundColor: '$colorAccent', borderRadius: '$spaceXXS', color: '$colorOnAccent' },
  end: { paddingTop: '$spaceM' },
});
