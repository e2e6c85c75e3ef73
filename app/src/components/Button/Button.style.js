import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: '$pillRadius',
    flexDirection: 'row',
    gap: '$spaceS',
    justifyContent: 'center',
    minHeight: '$buttonHeight',
    paddingHorizontal: '$spaceL',
    paddingVertical: '$spaceS',
  },
  small: { minHeight: '$touchSize', paddingHorizontal: '$spaceM' },
  label: { flexShrink: 1 },

  accent: { backgroundColor: '$colorAccent' },
  danger: { backgroundColor: '$colorError' },
  outlined: { borderColor: '$colorContent', borderWidth: '$borderWidth' },
  plain: { backgroundColor: 'transparent' },
  primary: { backgroundColor: '$colorContent' },
  quiet: { backgroundColor: '$colorBorder' },
});
