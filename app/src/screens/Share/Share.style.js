import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  content: { flexGrow: 1, gap: '$spaceM', paddingBottom: '$spaceM', paddingHorizontal: '$viewOffset' },
  hidden: { display: 'none' },
  line: { flexWrap: 'wrap', gap: '$spaceS' },
  grow: { flexGrow: 1 },
  edge: { marginRight: -8 },
  day: { gap: '$spaceXS' },
  dayButton: { borderRadius: '$borderRadius', flex: 1, justifyContent: 'flex-start', paddingHorizontal: 14 },
  dayBox: {
    backgroundColor: '$colorBorder',
    borderRadius: '$borderRadius',
    borderWidth: 0,
    color: '$colorContent',
    fontFamily: '$fontText',
    fontSize: '$fontSizeBody',
    minHeight: '$buttonHeight',
    paddingHorizontal: 14,
  },
});
