import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  intro: { gap: '$spaceXS' },
  skipped: {
    borderColor: '$colorBorder',
    borderTopWidth: '$borderWidth',
    gap: '$spaceXXS',
    paddingVertical: '$spaceS',
  },
});
