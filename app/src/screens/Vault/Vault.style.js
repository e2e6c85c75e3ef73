import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  gutter: { marginHorizontal: '$viewOffset' },
  columns: { flex: 1, flexDirection: 'row' },
  side: {
    borderColor: '$colorBorder',
    borderRightWidth: '$borderWidth',
    flexBasis: 380,
    flexGrow: 0,
    marginRight: '$spaceS',
  },
  rows: { paddingBottom: '$buttonLargeHeight + $spaceXL' },
  find: { marginBottom: '$spaceXS', marginHorizontal: '$viewOffset' },
  chipRow: { marginBottom: '-1 * $spaceXS', marginHorizontal: '-1 * $viewOffset' },
  chips: { gap: 6, paddingHorizontal: '$viewOffset' },
  edge: { marginRight: -10 },
  headingAction: { marginRight: -10, marginVertical: -9 },
  treeRow: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: '$spaceS', minHeight: '$touchSize' },
  treeIcon: {
    alignItems: 'center',
    borderRadius: '$borderRadius',
    height: '$spaceXL',
    justifyContent: 'center',
    width: '$spaceXL',
  },
  openFolder: { backgroundColor: '$colorAccent' },
});
