import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  group: {
    backgroundColor: '$colorBorder',
    borderRadius: '$borderRadius',
    flexDirection: 'row',
    paddingHorizontal: '$spaceXXS',
  },
  target: {
    flex: 1,
    minHeight: '$touchSize',
    minWidth: '$touchSize',
    paddingHorizontal: '$spaceXXS',
    paddingVertical: '$spaceXS',
  },
  option: { borderRadius: 6, flexGrow: 1, justifyContent: 'center', paddingHorizontal: '$spaceXS' },
  chosen: { backgroundColor: '$colorContent' },
});
