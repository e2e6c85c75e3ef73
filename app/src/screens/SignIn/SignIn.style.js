import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  form: { alignSelf: 'center', gap: '$spaceM', maxWidth: 420, width: '100%' },
  sample: { alignSelf: 'flex-start', marginBottom: '$spaceM', marginLeft: '$spaceS', marginTop: '$spaceM', width: 250 },
  under: { height: '100%', left: 14, position: 'absolute', top: 4, transform: [{ rotate: '4deg' }] },
  note: { transform: [{ rotate: '-2deg' }] },
  marked: { backgroundColor: '$colorAccent' },
  intro: { gap: '$spaceS', marginBottom: '$spaceS' },
  group: { gap: '$spaceXS' },
  checked: { marginRight: 12 },
  submit: { marginTop: '$spaceS' },
});
