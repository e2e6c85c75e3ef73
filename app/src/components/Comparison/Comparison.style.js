import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  legend: { flexWrap: 'wrap', gap: '$spaceS', marginTop: '$spaceM' },
  key: { borderRadius: '$pillRadius', paddingHorizontal: 12, paddingVertical: '$spaceXS' },

  hunk: { marginBottom: '$spaceXS', marginTop: '$spaceM' },
  line: { flexDirection: 'row', paddingHorizontal: '$spaceS', paddingVertical: 3 },
  sign: { minWidth: 18 },
  text: { flex: 1 },
  changed: { textDecorationLine: 'underline' },

  added: { backgroundColor: '$colorAdded' },
  removed: { backgroundColor: '$colorRemoved' },
});
