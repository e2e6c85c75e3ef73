import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 260, minHeight: '$touchSize', minWidth: '$touchSize' },
  chip: {
    backgroundColor: '$colorBorder',
    borderRadius: '$pillRadius',
    gap: '$spaceXS',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 7,
  },
  selected: { backgroundColor: '$colorAccent' },
  label: { flexShrink: 1 },
});
