import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  screen: { backgroundColor: '$colorBase', flex: 1 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { alignSelf: 'center', maxWidth: '$columnWidth', width: '100%' },
  wide: { maxWidth: '$wideColumnWidth' },
  content: { flexGrow: 1, paddingBottom: '$spaceL', paddingHorizontal: '$viewOffset', paddingTop: '$spaceS' },
  clearOfFloating: { paddingBottom: '$buttonLargeHeight + $spaceXL' },
  floating: { bottom: '$viewOffset', position: 'absolute', right: '$viewOffset' },
});
