import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  regular: { fontFamily: '$fontText' },
  bold: { fontFamily: '$fontTextBold' },
  serif: { fontFamily: '$fontSerif' },
  serifBold: { fontFamily: '$fontSerifBold' },
  code: { fontFamily: '$fontCode' },

  display: { fontSize: 32, lineHeight: 38 },
  title: { fontSize: '$fontSizeTitle', lineHeight: 31 },
  subtitle: { fontSize: '$fontSizeSubtitle', lineHeight: 26 },
  body: { fontSize: '$fontSizeBody', lineHeight: 23 },
  caption: { fontSize: '$fontSizeCaption', lineHeight: 19 },
  tiny: { fontSize: '$fontSizeTiny', lineHeight: 15 },

  base: { color: '$colorBase' },
  content: { color: '$colorContent' },
  error: { color: '$colorError' },
  muted: { color: '$colorContentLight' },
  onAccent: { color: '$colorOnAccent' },
  success: { color: '$colorSuccess' },

  center: { textAlign: 'center' },
});
