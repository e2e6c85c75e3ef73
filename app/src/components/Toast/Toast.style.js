import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  stage: {
    alignItems: 'center',
    left: '$viewOffset',
    pointerEvents: 'box-none',
    position: 'absolute',
    right: '$viewOffset',
    top: '$headerHeight',
  },
  toast: {
    backgroundColor: '$colorContent',
    borderRadius: '$borderRadius',
    maxWidth: '$sheetWidth',
    paddingLeft: '$spaceM',
    width: '100%',
  },
  icon: { marginRight: '$spaceS' },
  text: { flex: 1, paddingVertical: 12 },
  button: { alignItems: 'center', justifyContent: 'center', minHeight: '$buttonHeight', minWidth: '$touchSize' },
  action: { paddingHorizontal: '$spaceS', textDecorationLine: 'underline' },
});
