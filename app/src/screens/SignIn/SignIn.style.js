import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  form: { alignSelf: 'center', flexGrow: 1, gap: '$spaceM', justifyContent: 'center', maxWidth: 420, width: '100%' },
  intro: { gap: '$spaceS', marginBottom: '$spaceS' },
  group: { gap: '$spaceXS' },
  checked: { marginRight: 12 },
  submit: { marginTop: '$spaceS' },
});
