import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  field: { gap: '$spaceXS' },
  box: {
    backgroundColor: '$colorBorder',
    borderColor: '$colorBorder',
    borderRadius: '$borderRadius',
    borderWidth: '$borderWidth',
  },
  focused: { backgroundColor: '$colorBase', borderColor: '$colorContent' },
  invalid: { borderColor: '$colorError' },
  icon: { marginLeft: 12, marginRight: -6 },
  input: {
    color: '$colorContent',
    flex: 1,
    fontFamily: '$fontText',
    fontSize: '$fontSizeBody',
    minHeight: '$buttonHeight',
    minWidth: 0,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
});
