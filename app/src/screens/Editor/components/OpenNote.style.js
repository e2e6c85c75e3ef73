import StyleSheet from 'react-native-extended-stylesheet';

export const style = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  beside: { flexDirection: 'row' },
  aside: { marginLeft: '$spaceM', width: 300 },
  drawer: { borderColor: '$colorRule', borderTopWidth: '$borderWidth', flexGrow: 0, maxHeight: 300 },
});
